import { THEME_COLORS } from './colors';

const TEXT_COLORS = ['textPrimary', 'textSecondary', 'accent', 'error', 'success'];
const BACKGROUND_COLORS = ['background', 'surface', 'surfaceVariant', 'accentContainer'];
const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap((textColor) => BACKGROUND_COLORS.map((backgroundColor) => [textColor, backgroundColor])),
  ['textPrimary', 'highlight'],
  ['onAccent', 'accent'],
  ['onAccent', 'error'],
];

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexValue) => {
    const value = parseInt(hexValue, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each(Object.entries(THEME_COLORS))('gives all text in the %s theme a contrast of 4.5', (_themeName, colors) => {
  const lowContrastPairs = COLOR_PAIRS.filter((pair) => getContrastRatio(pair.map((name) => colors[name])) < 4.5);

  expect(lowContrastPairs).toEqual([]);
});
