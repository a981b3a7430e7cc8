import { PageSizes, PDFDocument } from 'pdf-lib';

const PAGE_MARGIN = 48;

/** Returns a valid PDF with one page for each text. Its built-in font covers only Western European letters. */
export async function createPdf(pageTexts: string[]): Promise<Uint8Array> {
  // Without timestamps in the metadata, equal texts give equal bytes.
  const document = await PDFDocument.create({ updateMetadata: false });
  for (const text of pageTexts) {
    const page = document.addPage(PageSizes.A5);
    page.drawText(text, {
      x: PAGE_MARGIN,
      y: page.getHeight() - 2 * PAGE_MARGIN,
      maxWidth: page.getWidth() - 2 * PAGE_MARGIN,
      size: 18,
    });
  }
  return document.save();
}
