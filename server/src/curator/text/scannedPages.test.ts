import { describe, expect, it } from 'vitest';
import { scanPage, runWithTestPage } from '../../../test/support/testPdfs';
import { isScannedPage, MIN_BODY_LETTER_COUNT, removeStamps } from './scannedPages';

describe('isScannedPage', () => {
  it.each([
    [MIN_BODY_LETTER_COUNT - 1, true],
    [MIN_BODY_LETTER_COUNT, false],
  ])('for a full-page image with %i letters of text is %s', async (letterCount, expected) => {
    expect(await runWithTestPage(await scanPage('Amen'), (page) => isScannedPage(page, letterCount))).toBe(expected);
  });

  it.each([
    [1000, true],
    [10, false],
  ])('for a page with %i outlines and no text is %s', async (outlineCount, expected) => {
    const drawOutlines = (document: PDFKit.PDFDocument) => {
      for (let index = 0; index < outlineCount; index++) document.circle(index % 400, 100, 2).fill();
    };

    expect(await runWithTestPage(drawOutlines, (page) => isScannedPage(page, 0))).toBe(expected);
  });
});

describe('removeStamps', () => {
  const createPages = (isScanned: boolean) =>
    ['One', 'Two', 'Three'].map((body) => ({ text: `Amen\n${body}`, isScanned }));

  it('removes a line that the scanned pages share', () => {
    expect(removeStamps(createPages(true)).map(({ text }) => text)).toEqual(['One', 'Two', 'Three']);
  });

  it('keeps a refrain in a book that is not scanned', () => {
    expect(removeStamps(createPages(false))).toEqual(createPages(false));
  });
});
