import type { Direction } from './languages';

const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

const ISOLATED_TEXT_PATTERN = /\u2068[^\u2069]*\u2069/g;
const LETTER_PATTERN = /\p{L}/u;
/** The Hebrew, Arabic and Syriac blocks, with their presentation forms. */
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** Returns the direction of the first letter outside any isolate, or `null` if `text` has none. */
export function getTextDirection(text: string): Direction | null {
  const firstLetter = LETTER_PATTERN.exec(text.replace(ISOLATED_TEXT_PATTERN, ''))?.[0];
  if (firstLetter === undefined) return null;
  return RIGHT_TO_LEFT_PATTERN.test(firstLetter) ? 'rtl' : 'ltr';
}

/** Keeps `text` from reordering the sentence around it. Text that cannot do so is returned unchanged. */
export function isolateText(text: string, sentenceDirection: Direction): string {
  if (sentenceDirection === 'ltr' && !RIGHT_TO_LEFT_PATTERN.test(text)) return text;
  return FIRST_STRONG_ISOLATE + text + POP_DIRECTIONAL_ISOLATE;
}
