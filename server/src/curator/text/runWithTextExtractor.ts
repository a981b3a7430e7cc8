import type { BookLanguage } from '../../catalog/bookLanguage';
import type { PdfDocument, PdfPage } from '../pdf/document';
import { extractPageText, type PageText } from './extractPageText';
import { measureArabicAccuracy } from './ocr/measureArabicAccuracy';
import { OcrEngine } from './ocr/OcrEngine';

export const OCR_MODES = ['auto', 'off'] as const;

export type OcrMode = (typeof OCR_MODES)[number];

export type TextExtractor = (page: PdfPage) => Promise<PageText>;

interface TextExtractorOptions {
  language: BookLanguage;
  ocrMode: OcrMode;
  onPageSampled?: () => void;
}

/** Measures the accuracy of the book's text layer once, and gives `callback` an extractor for its pages. */
export async function runWithTextExtractor<T>(
  document: PdfDocument,
  { language, ocrMode, onPageSampled }: TextExtractorOptions,
  callback: (extractText: TextExtractor) => Promise<T>,
): Promise<T> {
  if (ocrMode === 'off') return callback((page) => extractPageText(page));

  const engine = new OcrEngine();
  try {
    const arabicAccuracy = await measureArabicAccuracy(document, { engine, language, onPageSampled });
    return await callback((page) => extractPageText(page, { engine, language, arabicAccuracy }));
  } finally {
    await engine.close();
  }
}
