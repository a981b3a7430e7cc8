import { getExtent, projectBox, type Extent } from '../../pdf/box';
import type { Glyph } from '../../pdf/readGlyphs';
import { isWordGap } from '../lineLayout';
import { splitBetween } from '../splitBetween';
import { createLine, type TextLine } from '../textLines';
import { foldArabic } from '../textQuality';
import type { OcrWord } from './OcrEngine';

/** Captures the letters of a recognized word. The text layer is more reliable for digits and punctuation. */
const ARABIC_OCR_WORD = /^[^\p{L}\p{M}]*([\u0621-\u0652]{2,})[^\p{L}\p{M}]*$/u;
/** Letters, unmapped glyphs, and glyphs whose text was cleared. */
const WORD_GLYPH = /^$|[\p{L}\ufffd]/u;
/** A height above the baseline that the box of every Arabic word includes. */
const STROKE_HEIGHT_EM = 0.2;
/** Tesseract's boxes are inexact, so two words match when they share this much of their widths. */
const MIN_OVERLAP_RATIO = 0.6;
const MAX_DROPPED_LETTER_COUNT = 2;
const HAMZA = '\u0621';

/** A word as both the text layer and OCR read it. */
export interface AlignedWord {
  glyphs: Glyph[];
  layerText: string;
  ocrText: string;
  confidence: number;
  isEqual: boolean;
}

/** Pairs the words of a text layer line with the Arabic words that OCR found at the same position. */
export function alignWords(line: TextLine, ocrWords: OcrWord[]): AlignedWord[] {
  const candidates = selectWordsOnLine(line, ocrWords);
  const words = splitWords(line.glyphs).map((glyphs) => ({ glyphs, ocrWord: findEnclosingWord(glyphs, candidates) }));

  // A faulty text layer can split one printed word into several.
  return splitBetween(words, (previous, next) => previous.ocrWord !== next.ocrWord).flatMap((fragments) => {
    const glyphs = fragments.flatMap((fragment) => fragment.glyphs);
    const { ocrWord } = fragments[0];
    const ocrText = ocrWord?.text.match(ARABIC_OCR_WORD)?.[1];
    if (!ocrWord || !ocrText || getOverlapRatio(ocrWord.box, getExtent(glyphs)) < MIN_OVERLAP_RATIO) return [];

    const layerText = createLine(glyphs).text;
    return { glyphs, layerText, ocrText, confidence: ocrWord.confidence, isEqual: isSameWord(layerText, ocrText) };
  });
}

/** Returns the words with their boxes on the line's axes, narrowest first. */
function selectWordsOnLine({ glyphs }: TextLine, ocrWords: OcrWord[]): OcrWord[] {
  const middleGlyph = glyphs[Math.floor(glyphs.length / 2)];
  if (!middleGlyph) return [];

  const height = middleGlyph.baseline + STROKE_HEIGHT_EM * middleGlyph.run.fontSize;
  return ocrWords
    .map((word) => ({ ...word, box: projectBox(word.box, middleGlyph.run.angle) }))
    .filter(({ box }) => box.bottom <= height && height <= box.top)
    .sort((first, second) => first.box.right - first.box.left - (second.box.right - second.box.left));
}

function splitWords(line: Glyph[]): Glyph[][] {
  const isWordGlyph = ({ text }: Glyph) => WORD_GLYPH.test(text);
  const isBoundary = (previous: Glyph, next: Glyph) =>
    !isWordGlyph(previous) || !isWordGlyph(next) || isWordGap(previous, next);
  return splitBetween(line, isBoundary).filter(([glyph]) => isWordGlyph(glyph));
}

function findEnclosingWord(glyphs: Glyph[], ocrWords: OcrWord[]): OcrWord | undefined {
  const extent = getExtent(glyphs);
  return ocrWords.find(({ box }) => getOverlapRatio(extent, box) >= MIN_OVERLAP_RATIO);
}

/** The fraction of `extent` that `other` covers. */
function getOverlapRatio(extent: Extent, other: Extent): number {
  return (Math.min(extent.right, other.right) - Math.max(extent.left, other.left)) / (extent.right - extent.left);
}

/** Allows for Tesseract's systematic errors: it drops letters at a word's edge, and reads the Arabic comma as a hamza. */
function isSameWord(layerText: string, ocrText: string): boolean {
  const layerWord = foldArabic(layerText);
  const ocrWord = foldArabic(ocrText);
  return `${layerWord}${HAMZA}`.includes(ocrWord) && layerWord.length - ocrWord.length <= MAX_DROPPED_LETTER_COUNT;
}
