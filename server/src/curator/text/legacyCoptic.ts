import type { Glyph } from '../pdf/readGlyphs';

const ALPHABET = 'ⲁⲃⲅⲇⲉⲍⲏⲑⲓⲕⲗⲙⲛⲝⲟⲡⲣⲥⲧⲩⲫⲭⲯⲱϣϥϧϩϫϭϯ';
const JINKIM = '\u0300';
const JINKIM_DOT = '\u0307';
const OVERLINE = '\u0305';

/** A font with a symbol encoding reports character code n as U+F000 + n. */
const SYMBOL_CODE = /[\uf020-\uf0ff]/g;
const SYMBOL_CODE_OFFSET = 0xf000;

/** Fonts that draw Coptic letters for ASCII codes. The first match wins. Keys are listed in the order of ALPHABET. */
const LEGACY_FONTS = [
  {
    // The Coptic Standard family.
    namePattern: /\bCS[ _-]?(Avva|Copt|Kopt|New[ _-]?Athanasius|Pishoi)/i,
    characters: createCharacterMap({
      lowercaseKeys: "abgdezy;iklmnxoprctuv,'wsfqhj[]",
      uppercaseKeys: 'ABGDEZY:IKLMNXOPRCTUV<"WSFQHJ{}',
      signs: { '`': JINKIM, '=': OVERLINE, '^': 'ⲋ', '@': ':', '>': ',', '&': ';', '½': '⳧' },
    }),
  },
  {
    // The font is also distributed as "Athanasuis". "New Athanasius" has another layout.
    namePattern: /(^|\+)Athanas(ius|uis)/i,
    characters: createCharacterMap({
      lowercaseKeys: "abgdezhqiklmn[oprctuvxyw]f'\\js;",
      uppercaseKeys: 'ABGDEZHQIKLMN{OPRCTUVXYW}F"|JS:',
      signs: {
        ...{ '`': JINKIM, '~': JINKIM_DOT, '/': OVERLINE, '?': OVERLINE },
        ...{ ',': 'ⲋ', '<': 'Ⲋ', '=': '⳥', '+': '⳧', _: '⳪' },
        ...{ '>': ':', '%': ',', '^': ';', '&': '?', '!': '†', '#': '†', $: '†', '@': '†' },
      },
    }),
  },
  {
    // The variants of these fonts share their letters but not their signs.
    namePattern: /(^|\+)(Antonious|New[ _-]?Athanasius)/i,
    characters: createCharacterMap({
      lowercaseKeys: "abgdez/yiklmnxoprctuv,'wsfqhj[]",
      uppercaseKeys: 'ABGDEZ?YIKLMNXOPRCTUV<"WSFQHJ{}',
      signs: {},
    }),
  },
];

interface KeyboardLayout {
  lowercaseKeys: string;
  uppercaseKeys: string;
  signs: Record<string, string>;
}

function createCharacterMap({ lowercaseKeys, uppercaseKeys, signs }: KeyboardLayout): Map<string, string> {
  const letters = ALPHABET + ALPHABET.toUpperCase();
  const letterEntries = Array.from(
    lowercaseKeys + uppercaseKeys,
    (key, index) => [key, letters.charAt(index)] as const,
  );
  return new Map([...letterEntries, ...Object.entries(signs)]);
}

/** Converts a glyph of a legacy Coptic font to Unicode. A jinkim or overline becomes a combining mark. */
export function convertLegacyCoptic(glyph: Glyph): Glyph {
  const font = LEGACY_FONTS.find(({ namePattern }) => namePattern.test(glyph.run.fontName));
  if (!font) return glyph;

  const keys = glyph.text.replace(SYMBOL_CODE, (code) => String.fromCharCode(code.charCodeAt(0) - SYMBOL_CODE_OFFSET));
  return { ...glyph, text: Array.from(keys, (key) => font.characters.get(key) ?? key).join('') };
}
