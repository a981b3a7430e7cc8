import type { Direction } from './languages';

const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';
const DIRECTION_MARKS = { ltr: '\u200E', rtl: '\u200F' };

const ISOLATED_TEXT_PATTERN = /\u2068[^\u2069]*\u2069/g;
const STRONG_CHARACTER_PATTERN = /[\p{L}\u200E\u200F]/u;
/** The Hebrew, Arabic and Syriac blocks, their presentation forms, and the right-to-left mark. */
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC\u200F]/;

/** Returns the direction of the first letter or direction mark outside any isolate, or `null` if `text` has none. */
export function getTextDirection(text: string): Direction | null {
  const firstCharacter = STRONG_CHARACTER_PATTERN.exec(text.replace(ISOLATED_TEXT_PATTERN, ''))?.[0];
  if (firstCharacter === undefined) return null;
  return RIGHT_TO_LEFT_PATTERN.test(firstCharacter) ? 'rtl' : 'ltr';
}

/** Keeps `text` from reordering the sentence around it. Text that cannot do so is returned unchanged. */
export function isolateText(text: string, sentenceDirection: Direction): string {
  if (sentenceDirection === 'ltr' && !RIGHT_TO_LEFT_PATTERN.test(text)) return text;
  return FIRST_STRONG_ISOLATE + text + POP_DIRECTIONAL_ISOLATE;
}

/** Android takes a paragraph's direction from its first letter, so `text` gets a mark if that letter disagrees. */
export function forceTextDirection(text: string, direction: Direction): string {
  return (getTextDirection(text) ?? direction) === direction ? text : DIRECTION_MARKS[direction] + text;
}
