import { openFileAccess } from './fileAccess';
import { PdfError } from './PdfError';
import { pdfium, readString } from './pdfium';

export const MAX_PAGE_COUNT = 10_000;

const FPDF_ERR_PASSWORD = 4;
/** Bit 5 of the user access permissions (ISO 32000-1, table 22). */
const COPY_PERMISSION = 1 << 4;

export interface PdfDocument {
  handle: number;
  pageCount: number;
  hasOutline: boolean;
  allowsCopying: boolean;
  /** Whether the viewer preferences declare a right-to-left binding. */
  declaresRightToLeft: boolean;
}

/** `width` and `height` are in points, after the page's own rotation. */
export interface PdfPage {
  handle: number;
  pageNumber: number;
  width: number;
  height: number;
}

/** Opens the PDF for the duration of `callback`. Throws a PdfError if it cannot be published. */
export async function runWithDocument<T>(
  pdfPath: string,
  callback: (document: PdfDocument) => T | Promise<T>,
): Promise<T> {
  const fileAccess = openFileAccess(pdfPath);
  const handle = pdfium.FPDF_LoadCustomDocument(fileAccess.pointer, '');
  try {
    if (handle === 0) throw createLoadError(pdfPath);
    return await callback(describeDocument(handle, pdfPath));
  } finally {
    pdfium.FPDF_CloseDocument(handle);
    fileAccess.close();
  }
}

/** Loads the page with the 1-based `pageNumber` for the duration of `callback`. */
export async function runWithPage<T>(
  document: PdfDocument,
  pageNumber: number,
  callback: (page: PdfPage) => T | Promise<T>,
): Promise<T> {
  const handle = pdfium.FPDF_LoadPage(document.handle, pageNumber - 1);
  if (handle === 0) throw new PdfError('unreadable', `Cannot load page ${pageNumber} of ${document.pageCount}`);
  try {
    const width = pdfium.FPDF_GetPageWidthF(handle);
    const height = pdfium.FPDF_GetPageHeightF(handle);
    return await callback({ handle, pageNumber, width, height });
  } finally {
    pdfium.FPDF_ClosePage(handle);
  }
}

function createLoadError(pdfPath: string): PdfError {
  const errorCode = pdfium.FPDF_GetLastError();
  return errorCode === FPDF_ERR_PASSWORD
    ? new PdfError('password-protected', `${pdfPath} requires a password`)
    : new PdfError('unreadable', `Cannot parse ${pdfPath}: PDFium error code ${errorCode}`);
}

function describeDocument(handle: number, pdfPath: string): PdfDocument {
  const pageCount = pdfium.FPDF_GetPageCount(handle);
  if (pageCount === 0) throw new PdfError('unreadable', `${pdfPath} has no pages`);
  if (pageCount > MAX_PAGE_COUNT) {
    throw new PdfError('too-many-pages', `${pdfPath} has ${pageCount} pages; the limit is ${MAX_PAGE_COUNT}`);
  }

  const direction = readString((pointer, size) => pdfium.FPDF_VIEWERREF_GetName(handle, 'Direction', pointer, size));
  return {
    handle,
    pageCount,
    hasOutline: pdfium.FPDFBookmark_GetFirstChild(handle, 0) !== 0,
    allowsCopying: (pdfium.FPDF_GetDocUserPermissions(handle) & COPY_PERMISSION) !== 0,
    declaresRightToLeft: direction === 'R2L',
  };
}
