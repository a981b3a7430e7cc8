import { UNKNOWN_CHARACTER } from '../pdf/readGlyphs';
import { ARABIC_LETTER } from './scripts';

const WORD = /[\p{L}\p{M}\ufffd]+/gu;
const UNKNOWN_BETWEEN_LETTERS = /\p{L}\ufffd+\p{L}/u;
/** Unmapped glyphs, private-use symbols such as bullets and music notes, lone surrogates and control characters. */
const UNPRINTABLE = /(?!\s)[\ufffd\p{Co}\p{Cs}\p{Cc}\p{Cf}\p{Noncharacter_Code_Point}]/gu;

/** Removes what a snippet cannot show, and leaves one space between words and one line feed between lines. */
export function cleanText(text: string): string {
  return text
    .replace(WORD, (word) => (isIncompleteWord(word) ? '' : word))
    .replace(/\u00ad\s*\n/g, '-\n')
    .replace(UNPRINTABLE, '')
    .normalize()
    .replace(/(\p{M})\1+/gu, '$1')
    .replace(/\s+/g, (whitespace) => (whitespace.includes('\n') ? '\n' : ' '))
    .trim();
}

/** An unmapped glyph at the edge of a Latin word is usually a bullet or a note sign, and not one of its letters. */
function isIncompleteWord(word: string): boolean {
  return word.includes(UNKNOWN_CHARACTER) && (ARABIC_LETTER.test(word) || UNKNOWN_BETWEEN_LETTERS.test(word));
}
