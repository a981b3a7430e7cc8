import type { TextStyle } from 'react-native';

import type { Script } from '@/lib/i18n/scripts';

import type { FontFamily } from './fonts';

type Typeface = Record<Script, FontFamily>;

function createTypeface(latin: FontFamily, arabic: FontFamily): Typeface {
  return { latin, arabic, coptic: 'NotoSansCoptic_400Regular' };
}

const SANS = createTypeface('Inter_400Regular', 'IBMPlexSansArabic_400Regular');
const SANS_SEMIBOLD = createTypeface('Inter_600SemiBold', 'IBMPlexSansArabic_600SemiBold');
const SANS_BOLD = createTypeface('Inter_700Bold', 'IBMPlexSansArabic_700Bold');
const SANS_EXTRA_BOLD = createTypeface('Inter_800ExtraBold', 'IBMPlexSansArabic_700Bold');
const SERIF = createTypeface('Literata_400Regular', 'NotoNaskhArabic_400Regular');
const SERIF_SEMIBOLD = createTypeface('Literata_600SemiBold', 'NotoNaskhArabic_600SemiBold');

interface TextVariantStyle extends Pick<TextStyle, 'letterSpacing' | 'textTransform'> {
  typeface: Typeface;
  fontSize: number;
  lineHeight: number;
}

const TEXT_VARIANTS = {
  screenTitle: { typeface: SANS_EXTRA_BOLD, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  sheetTitle: { typeface: SANS_BOLD, fontSize: 20, lineHeight: 26 },
  sectionTitle: { typeface: SANS_BOLD, fontSize: 18, lineHeight: 24 },
  body: { typeface: SANS, fontSize: 15, lineHeight: 22 },
  bodyStrong: { typeface: SANS_SEMIBOLD, fontSize: 15, lineHeight: 21 },
  secondary: { typeface: SANS, fontSize: 13, lineHeight: 18 },
  secondaryStrong: { typeface: SANS_SEMIBOLD, fontSize: 13, lineHeight: 18 },
  caption: { typeface: SANS, fontSize: 12, lineHeight: 16 },
  label: { typeface: SANS_SEMIBOLD, fontSize: 11, lineHeight: 15 },
  overline: { typeface: SANS_BOLD, fontSize: 11, lineHeight: 15, letterSpacing: 0.8, textTransform: 'uppercase' },
  bookTitleLarge: { typeface: SERIF_SEMIBOLD, fontSize: 25, lineHeight: 33 },
  bookTitle: { typeface: SERIF_SEMIBOLD, fontSize: 16, lineHeight: 22 },
  bookTitleSmall: { typeface: SERIF_SEMIBOLD, fontSize: 13.5, lineHeight: 18 },
  bookText: { typeface: SERIF, fontSize: 15, lineHeight: 23 },
} satisfies Record<string, TextVariantStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Text in bars and headers scales only this far, so that large text leaves room for the content. */
export const MAX_BAR_FONT_SCALE = 1.25;
/** Beyond this, a heading's word such as "Incarnation" no longer fits on one line at 320 dp. */
export const MAX_HEADING_FONT_SCALE = 1.5;
/** A screen title is large already; beyond this, a German one breaks inside a word at 320 dp. */
export const MAX_SCREEN_TITLE_FONT_SCALE = 1.1;

/** Arabic letters look smaller than Latin ones of the same size. */
const ARABIC_SIZE_INCREASE = 1.5;
/** Line height, in ems, that leaves room for tashkeel. */
const ARABIC_LINE_HEIGHT_RATIO = 1.65;
/** Line height, in ems, that leaves room for a jinkim or an overline on a capital. */
const COPTIC_LINE_HEIGHT_RATIO = 1.5;

export function getFontFamily(variant: TextVariant, script: Script): FontFamily {
  return TEXT_VARIANTS[variant].typeface[script];
}

/** Returns the style of a paragraph that is set in `script`. `scale` multiplies the variant's size. */
export function getTextStyle(variant: TextVariant, script: Script, scale = 1): TextStyle {
  const { typeface, fontSize, lineHeight, ...latinStyle }: TextVariantStyle = TEXT_VARIANTS[variant];
  const createStyle = (size: number, height: number) => ({
    fontFamily: typeface[script],
    fontSize: size * scale,
    lineHeight: Math.round(height * scale),
  });

  if (script === 'latin') return { ...createStyle(fontSize, lineHeight), ...latinStyle };
  if (script === 'coptic') return createStyle(fontSize, fontSize * COPTIC_LINE_HEIGHT_RATIO);
  const arabicSize = fontSize + ARABIC_SIZE_INCREASE;
  return createStyle(arabicSize, arabicSize * ARABIC_LINE_HEIGHT_RATIO);
}
