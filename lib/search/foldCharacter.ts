/** Characters that readers do not type. They are deleted, so they never split a word. */
const IGNORED_PATTERN = new RegExp(
  [
    '\\p{M}', // Combining marks: accents, tashkeel, hamza, jinkim, overlines.
    '\\p{Cf}', // Soft hyphens, bidi controls and zero-width controls.
    '[\\p{Sk}\\u02B9-\\u02DF\\u203E]', // Backticks, spacing accents and spacing overlines.
    "['\\u2018\\u2019\\u201B\\u2032]", // Apostrophes.
    '\\u0640', // Tatweel.
    '[\\uFC5E-\\uFC63\\uFE70-\\uFE7F]', // Isolated tashkeel, which NFKD would prefix with a space.
    '\\u2CFF', // The Coptic morphological divider, which many texts use as a jinkim.
  ].join('|'),
  'gu',
);

const SEPARATOR_PATTERN = /[^\p{L}\p{N}]/u;

/** Pairs each character of `sources` with the character of `targets` at the same index. */
function pairCharacters(sources: string, targets: string): [string, string][] {
  return Array.from(sources, (source, index) => [source, targets.charAt(index)]);
}

/** Spellings that readers treat as equal and that NFKD leaves distinct. */
const REPLACEMENTS = new Map([
  // Alef wasla, alef maqsura, Persian ya, Persian kaf, ta marbuta and two-eyed ha.
  ...pairCharacters('\u0671\u0649\u06CC\u06A9\u0629\u06BE', '\u0627\u064A\u064A\u0643\u0647\u0647'),
  ...pairCharacters('٠١٢٣٤٥٦٧٨٩', '0123456789'),
  ...pairCharacters('۰۱۲۳۴۵۶۷۸۹', '0123456789'),
  // Coptic was typed with Greek letters before it had a Unicode block of its own.
  ...pairCharacters('αβγδεϛζηθικλμνξοπρσςτυφχψω', 'ⲁⲃⲅⲇⲉⲋⲍⲏⲑⲓⲕⲗⲙⲛⲝⲟⲡⲣⲥⲥⲧⲩⲫⲭⲯⲱ'),
  ['⳪', 'ϭⲟⲓⲥ'],
  ['ß', 'ss'],
  ['œ', 'oe'],
  ['æ', 'ae'],
  ['ø', 'o'],
]);

/** `String.normalize` is a Java call on Android, so each code unit is folded once. */
const foldedCharacterCache = new Map<number, string>();

function replaceCharacter(character: string): string {
  return REPLACEMENTS.get(character) ?? (SEPARATOR_PATTERN.test(character) ? ' ' : character);
}

function computeFoldedCharacter(character: string): string {
  const decomposedText = character
    .replace(IGNORED_PATTERN, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_PATTERN, '');
  return decomposedText.split('').map(replaceCharacter).join('');
}

/**
 * Folds one UTF-16 code unit to zero or more letters, digits and spaces. A space stands for any
 * separator, a surrogate included.
 */
export function foldCharacter(codeUnit: number): string {
  let foldedCharacter = foldedCharacterCache.get(codeUnit);
  if (foldedCharacter === undefined) {
    foldedCharacter = computeFoldedCharacter(String.fromCharCode(codeUnit));
    foldedCharacterCache.set(codeUnit, foldedCharacter);
  }
  return foldedCharacter;
}
