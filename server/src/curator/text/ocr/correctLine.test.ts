import { expect, it } from 'vitest';
import { createGlyph, createGlyphs, reverseText } from '../../../../test/support/createGlyphs';
import { createLine } from '../textLines';
import { correctLine } from './correctLine';

const LAYER_ACCURACY = 0.85;

/** A recognized word whose box covers the second to fifth glyph from the left. */
function createOcrWord(text: string, confidence: number) {
  return { text, confidence, box: { left: 5, right: 25, bottom: -2, top: 8 } };
}

function createArabicLine(text: string, baseline = 0) {
  return createLine(createGlyphs(reverseText(text), { baseline }));
}

it.each([
  ['replaces a word that OCR confidently reads otherwise', 'كثاب', 'كتاب', 0.9, 'كتاب'],
  ['keeps a word that OCR doubts', 'كتاب', 'كثاب', 0.4, 'كتاب'],
  ['keeps the tashkeel of a word that OCR confirms', 'كِتَاب', 'كتاب', 0.9, 'كِتَاب'],
  ['keeps an initial alef that OCR drops', 'الرب', 'لرب', 0.9, 'الرب'],
  ['keeps a final letter that OCR drops', 'شمال', 'شما', 0.9, 'شمال'],
  ['ignores a comma that OCR reads as a hamza', 'ربنا', 'ربناء', 0.9, 'ربنا'],
  ['replaces a word with an unmapped glyph even in doubt', 'ك\ufffdاب', 'كتاب', 0.4, 'كتاب'],
  ['replaces a word with tanween inside even in doubt', 'سلًم', 'سلام', 0.4, 'سلام'],
])('%s', (_name, layerText, ocrText, confidence, expected) => {
  const line = createLine([createGlyph(layerText, { left: 5, width: 20 })]);

  expect(correctLine(line, [createOcrWord(ocrText, confidence)], LAYER_ACCURACY).text).toBe(expected);
});

it('keeps the punctuation and the other words of the text layer', () => {
  const line = createArabicLine('هذا كثاب،');

  expect(correctLine(line, [createOcrWord('كتاب»', 0.9)], LAYER_ACCURACY).text).toBe('هذا كتاب،');
});

it('joins a word that the text layer has split', () => {
  const line = createArabicLine('ك اب.');

  expect(correctLine(line, [createOcrWord('كتاب', 0.9)], LAYER_ACCURACY).text).toBe('كتاب.');
});

it('ignores a recognized word on another line', () => {
  const line = createArabicLine('سلام.', 12);

  expect(correctLine(line, [createOcrWord('كتاب', 0.9)], LAYER_ACCURACY).text).toBe('سلام.');
});
