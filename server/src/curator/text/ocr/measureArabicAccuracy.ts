import type { BookLanguage } from '../../../catalog/bookLanguage';
import { runWithPage, type PdfDocument, type PdfPage } from '../../pdf/document';
import { readGlyphs } from '../../pdf/readGlyphs';
import { MIN_BODY_LETTER_COUNT } from '../scannedPages';
import { buildLines } from '../textLines';
import { countLetters, partitionArabicLines } from '../textQuality';
import { alignWords, type AlignedWord } from './alignWords';
import type { OcrEngine } from './OcrEngine';

/** Positions in the book, ordered so that the first few are already spread over it. */
const SAMPLE_POSITIONS = [4, 2, 6, 3, 5, 1, 7, 0].map((eighths) => eighths / 8);
const MAX_SAMPLE_PAGE_COUNT = 4;
/** Sampling stops early at this many words, which measure accuracy to about one percentage point. */
const SUFFICIENT_WORD_COUNT = 250;
/** With fewer words, a single OCR error would lower the accuracy by more than 0.1. */
const MIN_WORD_COUNT = 10;
/** Tesseract is rarely wrong about a word that it scores this high. */
const MIN_REFERENCE_CONFIDENCE = 0.85;

interface SamplingOptions {
  engine: OcrEngine;
  language: BookLanguage;
  onPageSampled?: () => void;
}

/** Returns the fraction of Arabic words on a few pages that the text layer has right, or 1 if it has none to check. */
export async function measureArabicAccuracy(document: PdfDocument, options: SamplingOptions): Promise<number> {
  const pageNumbers = new Set(SAMPLE_POSITIONS.map((position) => Math.floor(position * document.pageCount) + 1));
  const samples: AlignedWord[][] = [];

  for (const pageNumber of pageNumbers) {
    const sample = await runWithPage(document, pageNumber, (page) => samplePage(page, options));
    options.onPageSampled?.();
    if (sample) samples.push(sample);
    if (samples.length === MAX_SAMPLE_PAGE_COUNT || samples.flat().length >= SUFFICIENT_WORD_COUNT) break;
  }

  const words = samples.flat();
  return words.length < MIN_WORD_COUNT ? 1 : words.filter(({ isEqual }) => isEqual).length / words.length;
}

/** Returns undefined, without running OCR, if the page has too little text that is or should be Arabic. */
async function samplePage(page: PdfPage, { engine, language }: SamplingOptions): Promise<AlignedWord[] | undefined> {
  const lines = buildLines(readGlyphs(page));
  const { arabicLines, otherLines } = partitionArabicLines(lines, language);
  if (countLetters(arabicLines) < MIN_BODY_LETTER_COUNT) return undefined;

  const ocrWords = (await engine.recognizeArabicLines(page, otherLines)).flat();
  return arabicLines
    .flatMap((line) => alignWords(line, ocrWords))
    .filter(({ confidence }) => confidence >= MIN_REFERENCE_CONFIDENCE);
}
