import { buffer } from 'node:stream/consumers';

import PDFDocument from 'pdfkit';

/** A page's Latin text, or a function that draws the page. */
export type TestPage = string | ((document: PDFKit.PDFDocument) => unknown);

interface TestPdfOptions {
  pages?: TestPage[];
  /** Width and height in points. */
  pageSize?: [number, number];
  hasOutline?: boolean;
  /** The password required to open the PDF. */
  password?: string;
  isCopyRestricted?: boolean;
}

/** Generates a small PDF. Equal options give equal bytes, so tests can rely on content hashes. */
export function createPdf({
  pages = ['In the beginning was the Word'],
  pageSize = [420, 595],
  hasOutline = false,
  password,
  isCopyRestricted = false,
}: TestPdfOptions = {}): Promise<Buffer> {
  const document = new PDFDocument({
    autoFirstPage: false,
    info: { CreationDate: new Date(0) },
    userPassword: password,
    ...(isCopyRestricted && { ownerPassword: 'owner', permissions: { copying: false } }),
  });

  pages.forEach((page, index) => {
    document.addPage({ size: pageSize, margin: 36 }).font('Helvetica').fontSize(16);
    if (hasOutline) document.outline.addItem(`Chapter ${index + 1}`);
    if (typeof page === 'string') document.text(page);
    else page(document);
  });

  document.end();
  return buffer(document);
}
