import { writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { runWithDocument, runWithPage, type PdfPage } from '../../src/curator/pdf/document';
import { processPdf, type ProcessPdfOptions } from '../../src/curator/pdf/processPdf';
import { loadBitmap, renderPage } from '../../src/curator/pdf/renderPage';
import { createPdf, type TestPage } from '../createPdf';
import { createTestDirectory } from './testResources';

export const ARABIC_FONT_PATH = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/noto-naskh-arabic/400Regular/NotoNaskhArabic_400Regular.ttf',
);

export async function writeTestFile(content: Buffer): Promise<string> {
  const filePath = path.join(await createTestDirectory(), 'file');
  await writeFile(filePath, content);
  return filePath;
}

export async function processTestPdf(pdf: Buffer, options: Partial<ProcessPdfOptions> = {}) {
  const pdfPath = await writeTestFile(pdf);
  return processPdf({ pdfPath, language: 'en', ocrMode: 'off', allowTextExtraction: false, ...options });
}

export async function runWithTestPage<T>(page: TestPage, callback: (page: PdfPage) => T): Promise<T> {
  const pdfPath = await writeTestFile(await createPdf({ pages: [page] }));
  return runWithDocument(pdfPath, (document) => runWithPage(document, 1, callback));
}

/** Draws Arabic lines. The text layer holds `getStoredWord(word)` for each word, which need not be what is printed. */
export function drawArabicLines(
  document: PDFKit.PDFDocument,
  lines: string[],
  getStoredWord = (word: string) => word,
): void {
  document.font(ARABIC_FONT_PATH).fontSize(13);
  lines.forEach((line, lineIndex) => {
    let left = document.page.width - 30;
    for (const word of line.split(' ')) {
      left -= document.widthOfString(word) + 5;
      document.markContent('Span', { actual: getStoredWord(word) });
      document.text(word, left, 80 + 26 * lineIndex, { lineBreak: false }).endMarkedContent();
    }
  });
}

/** Returns a page that shows `page` as an image, with `stamp` as its only real text. */
export async function scanPage(page: TestPage, stamp = ''): Promise<TestPage> {
  const bitmap = await runWithTestPage(page, (loadedPage) => renderPage(loadedPage, { width: 1800, height: 1800 }));
  const image = await loadBitmap(bitmap).jpeg().toBuffer();
  return (document) => document.image(image, 0, 0, { width: document.page.width }).text(stamp, 36, 520);
}
