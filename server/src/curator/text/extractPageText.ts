import type { BookLanguage } from '../../catalog/bookLanguage';
import type { PdfPage } from '../pdf/document';
import { readGlyphs } from '../pdf/readGlyphs';
import { correctLine } from './ocr/correctLine';
import { joinOcrLines } from './ocr/joinOcrLines';
import { OCR_MODELS, type OcrEngine, type OcrWord } from './ocr/OcrEngine';
import { isScannedPage, MIN_BODY_LETTER_COUNT } from './scannedPages';
import { buildLines, joinLines, type TextLine } from './textLines';
import { countLetters, isArabicLine, partitionArabicLines, selectReadableLines } from './textQuality';

/** A correct text layer measures just under 1, because OCR makes errors too. */
const MIN_ACCEPTABLE_ACCURACY = 0.98;
/** Below this, a word that OCR cannot confirm is more likely wrong than right. */
const MIN_CORRECTABLE_ACCURACY = 0.5;

interface OcrContext {
  engine: OcrEngine;
  language: BookLanguage;
  /** The fraction of the book's Arabic words that its text layer has right. */
  arabicAccuracy: number;
}

export interface PageText {
  page: number;
  text: string;
  isScanned: boolean;
  usedOcr: boolean;
}

interface TextLayer {
  lines: TextLine[];
  readableLines: TextLine[];
  isScanned: boolean;
}

/** Extracts the page's text layer and, given an `ocr` context, completes or corrects it where it needs that. */
export async function extractPageText(page: PdfPage, ocr?: OcrContext): Promise<PageText> {
  const layer = readTextLayer(page);
  const ocrText = ocr && (await applyOcr(page, layer, ocr));
  return {
    page: page.pageNumber,
    text: ocrText ?? joinLines(layer.readableLines),
    isScanned: layer.isScanned,
    usedOcr: ocrText !== undefined,
  };
}

function readTextLayer(page: PdfPage): TextLayer {
  const lines = buildLines(readGlyphs(page));
  const readableLines = selectReadableLines(lines);
  return { lines, readableLines, isScanned: isScannedPage(page, countLetters(readableLines)) };
}

/** Returns undefined if the page needs no OCR, or if there is no model for its language. */
async function applyOcr(page: PdfPage, layer: TextLayer, ocr: OcrContext): Promise<string | undefined> {
  const { lines, readableLines, isScanned } = layer;
  const arabicAccuracy = estimatePageAccuracy(layer, ocr);
  if (arabicAccuracy < MIN_CORRECTABLE_ACCURACY) return replaceArabicLines(page, layer, ocr);
  if (arabicAccuracy < MIN_ACCEPTABLE_ACCURACY && lines.some(isArabicLine)) return correctArabicWords(page, lines, ocr);

  const model = OCR_MODELS[ocr.language];
  const isIncomplete = isScanned || countLetters(lines) - countLetters(readableLines) >= MIN_BODY_LETTER_COUNT;
  if (!model || !isIncomplete) return undefined;
  return appendOcrLines(readableLines, await ocr.engine.recognizeScan(page, readableLines, model));
}

/** The book's accuracy applies unless the page has no Arabic body text, or has some that is unreadable. */
function estimatePageAccuracy({ lines, readableLines, isScanned }: TextLayer, ocr: OcrContext): number {
  if (lines.some(isArabicLine) && !readableLines.some(isArabicLine)) return 0;
  return isScanned || partitionArabicLines(lines, ocr.language).arabicLines.length === 0 ? 1 : ocr.arabicAccuracy;
}

async function replaceArabicLines(
  page: PdfPage,
  { lines, readableLines }: TextLayer,
  ocr: OcrContext,
): Promise<string> {
  const keptLines = selectReadableLines(partitionArabicLines(lines, ocr.language).otherLines);
  const text = appendOcrLines(keptLines, await ocr.engine.recognizeArabicLines(page, keptLines));
  // Where OCR finds no Arabic, the Latin letters in the text layer are real.
  return text || joinLines(readableLines.filter((line) => !isArabicLine(line)));
}

async function correctArabicWords(page: PdfPage, lines: TextLine[], ocr: OcrContext): Promise<string> {
  const otherLines = lines.filter((line) => !isArabicLine(line));
  const ocrWords = (await ocr.engine.recognizeArabicLines(page, otherLines)).flat();
  const correctedLines = lines.map((line) =>
    isArabicLine(line) ? correctLine(line, ocrWords, ocr.arabicAccuracy) : line,
  );
  return joinLines(selectReadableLines(correctedLines));
}

function appendOcrLines(keptLines: TextLine[], ocrLines: OcrWord[][]): string {
  return `${joinLines(keptLines)}\n${joinOcrLines(ocrLines)}`.trim();
}
