import type { Glyph } from '../../pdf/readGlyphs';
import { createLine, type TextLine } from '../textLines';
import { alignWords, type AlignedWord } from './alignWords';
import type { OcrWord } from './OcrEngine';

/** Spellings that no Arabic word has. Word often stores a mark in place of the second letter of a ligature. */
const IMPOSSIBLE_SPELLINGS = {
  unmappedGlyph: /\ufffd/,
  repeatedMark: /(\p{M})\1/u,
  tanweenInsideWord: /[\u064b-\u064d](?![\u0627\u0649])\p{Lo}/u,
};
/** Tesseract's confidence is biased low on Arabic: most words that it scores 0.7 are right. */
const CONFIDENCE_BIAS = 0.2;

/**
 * Replaces the words of `line` that OCR is more likely to have right than a text layer with `layerAccuracy` (0 to 1).
 * All else is kept, because Tesseract misreads tashkeel, digits and punctuation.
 */
export function correctLine(line: TextLine, ocrWords: OcrWord[], layerAccuracy: number): TextLine {
  const wrongWords = alignWords(line, ocrWords).filter(
    ({ isEqual, layerText, confidence }) =>
      !isEqual && (confidence + CONFIDENCE_BIAS > layerAccuracy || isMisspelled(layerText)),
  );
  return createLine(wrongWords.reduce(replaceWord, line.glyphs));
}

function isMisspelled(word: string): boolean {
  return Object.values(IMPOSSIBLE_SPELLINGS).some((pattern) => pattern.test(word));
}

function replaceWord(line: Glyph[], { glyphs, ocrText }: AlignedWord): Glyph[] {
  const [first] = glyphs;
  const last = glyphs.at(-1);
  if (!first || !last) return line;

  const word = { ...first, right: last.right, text: ocrText };
  return [...line.slice(0, line.indexOf(first)), word, ...line.slice(line.indexOf(last) + 1)];
}
