import type { BookLanguage } from '../../catalog/bookLanguage';
import { createCover, type Cover } from './cover';
import { withDocument, withPage, type PdfPage } from './document';
import { pdfium } from './pdfium';
import type { Bitmap } from './renderPage';
import { createThumbnailSheet, renderThumbnail, TILES_PER_SHEET } from './thumbnails';

export { PdfError, type PdfErrorCode } from './PdfError';

/** Increment when the same PDF would give different output, so that the next publish processes every book again. */
export const EXTRACTOR_VERSION = 1;

export interface PdfProgress {
  completedPageCount: number;
  pageCount: number;
}

export interface ProcessPdfOptions {
  pdfPath: string;

  language: BookLanguage;
  ocrMode: 'auto' | 'off';
  /** Extracts the text even if the PDF forbids copying. */
  allowTextExtraction: boolean;
  coverImagePath?: string;
  onProgress?: (progress: PdfProgress) => void;
}

export interface ProcessedPdf {
  pageCount: number;
  hasOutline: boolean;
  pageDirection: 'ltr' | 'rtl';
  cover: Cover;
  thumbnailSheets: Buffer[];
  /** Pages without text are omitted. */
  pages: { page: number; text: string }[];
  textStatus: 'searchable' | 'no-text' | 'copy-restricted';
  ocrPageCount: number;
}

/** Derives everything that the catalog publishes about a PDF. Throws a PdfError if the PDF cannot be published. */
export function processPdf(options: ProcessPdfOptions): Promise<ProcessedPdf> {
  return withDocument(options.pdfPath, async (document) => {
    const { pageCount, hasOutline } = document;
    const canExtractText = document.allowsCopying || options.allowTextExtraction;
    const cover = await createCover(document, options.coverImagePath);
    const pages: ProcessedPdf['pages'] = [];
    const thumbnailSheets: Buffer[] = [];
    const thumbnails: Bitmap[] = [];

    for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
      await withPage(document, pageNumber, (page) => {
        thumbnails.push(renderThumbnail(page));
        const text = canExtractText ? readText(page) : '';
        if (text !== '') pages.push({ page: pageNumber, text });
      });
      if (thumbnails.length === TILES_PER_SHEET || pageNumber === pageCount) {
        thumbnailSheets.push(await createThumbnailSheet(thumbnails.splice(0)));
      }
      options.onProgress?.({ completedPageCount: pageNumber, pageCount });
    }

    const pageDirection = document.declaresRightToLeft || options.language === 'ar' ? 'rtl' : 'ltr';
    const textStatus = !canExtractText ? 'copy-restricted' : pages.length > 0 ? 'searchable' : 'no-text';
    return { pageCount, hasOutline, pageDirection, cover, thumbnailSheets, pages, textStatus, ocrPageCount: 0 };
  });
}

function readText(page: PdfPage): string {
  const textPage = pdfium.FPDFText_LoadPage(page.handle);
  const characters = Array.from({ length: pdfium.FPDFText_CountChars(textPage) }, (_, index) =>
    String.fromCodePoint(pdfium.FPDFText_GetUnicode(textPage, index)),
  );
  pdfium.FPDFText_ClosePage(textPage);
  return characters.join('').trim();
}
