/** Byte order marks, zero-width spaces and the direction marks that come along when Arabic is pasted. */
const INVISIBLE_CHARACTERS = /[\uFEFF\u200B\p{Bidi_Control}]/gu;

/** Composes accents, removes invisible characters, and reduces white space to single inner spaces. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** Is equal for names that differ only in case, spacing, periods or apostrophes, like "St. Mary" and "st mary". */
export function getSpellingKey(name: string): string {
  return name
    .normalize('NFKC')
    .replace(/[ .'’]/g, '')
    .toLowerCase();
}
