import { runWithDocument, type PdfDocument } from './document';
import { PdfError } from './PdfError';
import { pdfium, readNumbers } from './pdfium';

export interface PdfSummary {
  pageCount: number;
  isCopyRestricted: boolean;
}

/** Opens the PDF without parsing the content of any page. Throws the same PdfError as processPdf would. */
export function inspectPdf(pdfPath: string): Promise<PdfSummary> {
  return runWithDocument(pdfPath, (document) => {
    for (let pageNumber = 1; pageNumber <= document.pageCount; pageNumber++) checkPageExists(document, pageNumber);
    return { pageCount: document.pageCount, isCopyRestricted: !document.allowsCopying };
  });
}

/** Reading a page's size is the cheapest call that fails if the page is missing. */
function checkPageExists({ handle, pageCount }: PdfDocument, pageNumber: number): void {
  readNumbers('float', (sizePointer) => {
    if (!pdfium.FPDF_GetPageSizeByIndexF(handle, pageNumber - 1, sizePointer)) {
      throw new PdfError('unreadable', `Page ${pageNumber} of ${pageCount} is missing`);
    }
  });
}
