import { withDocument } from './document';

export interface PdfSummary {
  pageCount: number;
  isCopyRestricted: boolean;
}

/** Opens the PDF without loading any page. Throws the same PdfError as processPdf would on opening it. */
export function inspectPdf(pdfPath: string): Promise<PdfSummary> {
  return withDocument(pdfPath, ({ pageCount, allowsCopying }) => ({ pageCount, isCopyRestricted: !allowsCopying }));
}
