import type { Glyph } from '../pdf/readGlyphs';
import { mergeActualTextSpans } from './actualTextSpans';
import {
  clearMismappedKashida,
  clearMismappedSpace,
  removeKashidas,
  removeOverlaidSpaces,
  restoreLigatureOrder,
} from './arabicGlyphs';
import { orientBrackets } from './brackets';
import { cleanText } from './cleanText';
import { groupLines } from './groupLines';
import { convertLegacyCoptic } from './legacyCoptic';
import { attachMarks, hasRightToLeftLetter, insertSpaces, sortLeftToRight, splitColumns } from './lineLayout';
import { orderRightToLeft, restoreLogicalOrder } from './logicalOrder';
import { LETTER } from './scripts';

export interface TextLine {
  /** From left to right, with marks attached. */
  glyphs: Glyph[];
  /** In reading order. */
  text: string;
}

/** Rebuilds a page's lines from the geometry of its glyphs. */
export function buildLines(glyphs: Glyph[]): TextLine[] {
  const decodedGlyphs = mergeActualTextSpans(glyphs.map(restoreLigatureOrder)).map(convertLegacyCoptic);
  return groupLines(decodedGlyphs)
    .map(attachMarks)
    .map(sortLeftToRight)
    .flatMap(splitColumns)
    .map((line) => createLine(hasRightToLeftLetter(line) ? repairArabicLine(line) : line))
    .map(inheritDirection);
}

export function createLine(glyphs: Glyph[]): TextLine {
  const texts = insertSpaces(glyphs);
  const text = hasRightToLeftLetter(glyphs) ? removeKashidas(restoreLogicalOrder(texts).join('')) : texts.join('');
  return { glyphs, text };
}

/** Returns the text of a page's lines as it is published. */
export function joinLines(lines: TextLine[]): string {
  const text = cleanText(lines.map((line) => line.text).join('\n'));
  return lines.some(({ glyphs }) => hasRightToLeftLetter(glyphs)) ? orientBrackets(text) : text;
}

/** A line without letters, such as the end of a wrapped verse reference, reads in the direction of the previous one. */
function inheritDirection(line: TextLine, index: number, lines: TextLine[]): TextLine {
  if (LETTER.test(line.text) || !hasRightToLeftLetter(lines[index - 1]?.glyphs ?? [])) return line;
  return { ...line, text: orderRightToLeft(insertSpaces(line.glyphs)).join('') };
}

function repairArabicLine(line: Glyph[]): Glyph[] {
  return removeOverlaidSpaces(line.map(clearMismappedSpace).map(clearMismappedKashida));
}
