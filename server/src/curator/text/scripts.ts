/** Excludes tatweel (U+0640), which Unicode classifies as a modifier letter. */
export const ARABIC_LETTER = /(?=\p{Lo})\p{Script=Arabic}/u;
export const RIGHT_TO_LEFT_LETTER = /(?=\p{L})[\p{Script_Extensions=Arabic}\p{Script=Hebrew}]/u;
export const LEFT_TO_RIGHT_LETTER = /(?![\p{Script_Extensions=Arabic}\p{Script=Hebrew}])\p{L}/u;
export const LETTER = /\p{L}/u;

/** Counts the characters of `text` that match the single-character `pattern`. */
export function countCharacters(text: string, pattern: RegExp): number {
  return text.split(pattern).length - 1;
}

/** Whether `text` consists of combining marks alone, such as tashkeel or the Coptic jinkim. */
export function isMark(text: string): boolean {
  return /^\p{M}+$/u.test(text);
}
