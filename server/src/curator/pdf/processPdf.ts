import type { BookLanguage } from '../../catalog/bookLanguage';
import type { BookRecord } from '../../catalog/catalogTables';
import type { PageText } from '../text/extractPageText';
import { removeStamps } from '../text/scannedPages';
import { LETTER } from '../text/scripts';
import { runWithTextExtractor, type OcrMode, type TextExtractor } from '../text/runWithTextExtractor';
import { createCover, type Cover } from './cover';
import { runWithDocument, runWithPage, type PdfDocument } from './document';
import type { Bitmap } from './renderPage';
import { createThumbnailSheet, renderThumbnail, TILES_PER_SHEET } from './thumbnails';

/** Increment when the same PDF would give different output, so that the next publish processes every book again. */
export const EXTRACTOR_VERSION = 3;

export interface ProcessPdfOptions {
  pdfPath: string;
  language: BookLanguage;
  ocrMode: OcrMode;
  /** Extracts the text even if the PDF forbids copying. */
  allowTextExtraction: boolean;
  coverImagePath?: string;
  onProgress?: (completedPageCount: number) => void;
}

export interface ProcessedPdf {
  pageCount: number;
  hasOutline: boolean;
  pageDirection: BookRecord['detectedPageDirection'];
  cover: Cover;
  thumbnailSheets: Buffer[];
  /** Pages without text are omitted. */
  pages: { page: number; text: string }[];
  textStatus: BookRecord['textStatus'];
  ocrPageCount: number;
}

/** Derives everything that the catalog publishes about a PDF. Throws a PdfError if the PDF cannot be published. */
export function processPdf(options: ProcessPdfOptions): Promise<ProcessedPdf> {
  const { language, ocrMode, onProgress } = options;

  return runWithDocument(options.pdfPath, async (document) => {
    const { pageCount, hasOutline } = document;
    const reportProgress = (completedPageCount = 0) => onProgress?.(completedPageCount);
    const cover = await createCover(document, options.coverImagePath);

    const canExtractText = document.allowsCopying || options.allowTextExtraction;
    const { thumbnailSheets, pageTexts } = canExtractText
      ? await runWithTextExtractor(document, { language, ocrMode, onPageSampled: reportProgress }, (extractText) =>
          processPages(document, reportProgress, extractText),
        )
      : await processPages(document, reportProgress);

    const pages = selectPublishedText(pageTexts);
    const extractionStatus = pages.length > 0 ? 'searchable' : 'no-text';
    return {
      pageCount,
      hasOutline,
      pageDirection: document.declaresRightToLeft || language === 'ar' ? 'rtl' : 'ltr',
      cover,
      thumbnailSheets,
      pages,
      textStatus: canExtractText ? extractionStatus : 'copy-restricted',
      ocrPageCount: pageTexts.filter(({ usedOcr }) => usedOcr).length,
    };
  });
}

/** Loads each page once for both its thumbnail and its text, and holds the pixels of one sheet at a time. */
async function processPages(
  document: PdfDocument,
  onPageCompleted: (pageNumber: number) => void,
  extractText?: TextExtractor,
): Promise<{ thumbnailSheets: Buffer[]; pageTexts: PageText[] }> {
  const thumbnails: Bitmap[] = [];
  const thumbnailSheets: Buffer[] = [];
  const pageTexts: PageText[] = [];

  for (let pageNumber = 1; pageNumber <= document.pageCount; pageNumber++) {
    await runWithPage(document, pageNumber, async (page) => {
      thumbnails.push(renderThumbnail(page));
      if (extractText) pageTexts.push(await extractText(page));
    });
    if (thumbnails.length === TILES_PER_SHEET || pageNumber === document.pageCount) {
      thumbnailSheets.push(await createThumbnailSheet(thumbnails.splice(0)));
    }
    onPageCompleted(pageNumber);
  }
  return { thumbnailSheets, pageTexts };
}

function selectPublishedText(pageTexts: PageText[]): ProcessedPdf['pages'] {
  return removeStamps(pageTexts)
    .filter(({ text }) => LETTER.test(text))
    .map(({ page, text }) => ({ page, text }));
}
