import type { Glyph } from '../pdf/readGlyphs';
import { isMark, LEFT_TO_RIGHT_LETTER, LETTER, RIGHT_TO_LEFT_LETTER } from './scripts';
import { splitBetween } from './splitBetween';

/** Wider than kerning and narrower than the tightest justified space. */
const MIN_WORD_GAP_EM = 0.15;
/** A typical gap above this separates single characters, as in a table of digits, and is not letter spacing. */
const MAX_LETTER_SPACING_EM = 0.4;
/** The padding of two adjacent table cells. */
const MIN_COLUMN_GAP_EM = 0.75;

const SINGLE_LETTER = /^\p{L}\p{M}*$/u;

/** Sorts by center, because a letter's stroke can overhang its neighbor on either side. */
export function sortLeftToRight(line: Glyph[]): Glyph[] {
  return line.toSorted((first, second) => getCenter(first) - getCenter(second));
}

/** Appends each combining mark to the letter that it is drawn on, whichever of the two was drawn first. */
export function attachMarks(line: Glyph[]): Glyph[] {
  const marks = line.filter(({ text }) => isMark(text));
  if (marks.length === 0) return line;

  const bases = line.filter(({ text }) => !isMark(text)).map((glyph) => ({ ...glyph }));
  const letters = bases.filter(({ text }) => LETTER.test(text));
  if (letters.length === 0) return bases;

  for (const mark of marks) {
    const getDistance = (letter: Glyph) =>
      Math.abs(mark.outlineCenter - getCenter(letter)) / (letter.right - letter.left);
    letters.reduce((nearest, letter) => (getDistance(letter) < getDistance(nearest) ? letter : nearest)).text +=
      mark.text;
  }
  return bases;
}

/** Splits a sorted line between table cells of different directions, and returns the cells in drawing order. */
export function splitColumns(line: Glyph[]): Glyph[][] {
  if (!hasRightToLeftLetter(line) || !line.some(({ text }) => LEFT_TO_RIGHT_LETTER.test(text))) return [line];

  const cells = splitBetween(line, (previous, next) => getGap(previous, next) >= MIN_COLUMN_GAP_EM);
  return splitBetween(cells, (previous, next) => hasRightToLeftLetter(previous) !== hasRightToLeftLetter(next))
    .map((sameDirectionCells) => sameDirectionCells.flat())
    .sort((first, second) => (first[0]?.run.drawIndex ?? 0) - (second[0]?.run.drawIndex ?? 0));
}

/** Returns the texts of a sorted line's glyphs, with a space wherever a gap exceeds the line's letter spacing. */
export function insertSpaces(line: Glyph[]): string[] {
  const letterSpacing = getLetterSpacing(line);
  return line.flatMap((glyph, index) => {
    const previous = line[index - 1];
    return previous && isWordGap(previous, glyph, letterSpacing) ? [' ', glyph.text] : glyph.text;
  });
}

export function isWordGap(previous: Glyph, next: Glyph, letterSpacing = 0): boolean {
  return getGap(previous, next) >= letterSpacing + MIN_WORD_GAP_EM;
}

/** The median gap between adjacent letters, in em. */
function getLetterSpacing(line: Glyph[]): number {
  const gaps = line.flatMap((glyph, index) => {
    const previous = line[index - 1];
    return previous && [previous, glyph].every(({ text }) => SINGLE_LETTER.test(text)) ? getGap(previous, glyph) : [];
  });
  const medianGap = gaps.sort((first, second) => first - second)[Math.floor((gaps.length - 1) / 2)] ?? 0;
  return medianGap > 0 && medianGap < MAX_LETTER_SPACING_EM ? medianGap : 0;
}

export function hasRightToLeftLetter(glyphs: Glyph[]): boolean {
  return glyphs.some(({ text }) => RIGHT_TO_LEFT_LETTER.test(text));
}

function getCenter({ left, right }: Glyph): number {
  return (left + right) / 2;
}

/** In em. */
function getGap(previous: Glyph, next: Glyph): number {
  return (next.left - previous.right) / Math.max(previous.run.fontSize, next.run.fontSize);
}
