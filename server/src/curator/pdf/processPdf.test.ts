import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';
import { createPdf, type TestPage } from '../../../test/createPdf';
import { processTestPdf, writeTestFile } from '../../../test/support/testPdfs';
import { MAX_PAGE_COUNT } from './document';
import { inspectPdf } from './inspectPdf';

function createFilledPage(color: string): TestPage {
  return (document) => document.rect(0, 0, document.page.width, document.page.height).fill(color);
}

async function isDarkPixel(image: Buffer | undefined, left: number, top: number) {
  const pixel = await sharp(image).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  return pixel.every((channel) => channel < 128);
}

describe('document', () => {
  it.each([true, false])('reports hasOutline as %s', async (hasOutline) => {
    const pdf = await createPdf({ hasOutline });

    expect(await processTestPdf(pdf)).toMatchObject({ hasOutline });
  });

  it.each([
    ['ar', 'rtl'],
    ['cop', 'ltr'],
  ] as const)('gives a book in %s the page direction %s', async (language, pageDirection) => {
    expect(await processTestPdf(await createPdf(), { language })).toMatchObject({ pageDirection });
  });

  it('reports progress after each page', async () => {
    const onProgress = vi.fn();

    await processTestPdf(await createPdf({ pages: ['One', 'Two'] }), { onProgress });

    expect(onProgress.mock.calls).toEqual([[1], [2]]);
  });

  it('reports progress while it samples pages', async () => {
    const onProgress = vi.fn();

    await processTestPdf(await createPdf(), { onProgress, ocrMode: 'auto' });

    expect(onProgress).toHaveBeenNthCalledWith(1, 0);
  });

  it.each([
    ['an empty file', 'unreadable', () => Buffer.alloc(0)],
    ['a web page', 'unreadable', () => Buffer.from('<html>Not found</html>')],
    ['a truncated PDF', 'unreadable', async () => (await createPdf()).subarray(0, 200)],
    ['a PDF without pages', 'unreadable', () => createPdf({ pages: [] })],
    ['a PDF with a password', 'password-protected', () => createPdf({ password: 'secret' })],
    [
      'a PDF over the page limit',
      'too-many-pages',
      () => createPdf({ pages: Array<string>(MAX_PAGE_COUNT + 1).fill('') }),
    ],
  ])('rejects %s as %s', async (_name, code, createFile) => {
    await expect(processTestPdf(await createFile())).rejects.toMatchObject({ name: 'PdfError', code });
  });

  it('can be inspected without being processed', async () => {
    const pdfPath = await writeTestFile(await createPdf({ pages: ['One', 'Two'], isCopyRestricted: true }));

    expect(await inspectPdf(pdfPath)).toEqual({ pageCount: 2, isCopyRestricted: true });
  });
});

describe('text', () => {
  it('lists the pages that have text under their physical page numbers', async () => {
    const result = await processTestPdf(await createPdf({ pages: ['Matins', '', 'Vespers'] }));

    expect(result).toMatchObject({ pageCount: 3, textStatus: 'searchable' });
    expect(result.pages).toEqual([
      { page: 1, text: 'Matins' },
      { page: 3, text: 'Vespers' },
    ]);
  });

  it('does not count page numbers as text', async () => {
    const pdf = await createPdf({ pages: ['1', '- 2 -'] });

    expect(await processTestPdf(pdf)).toMatchObject({ pages: [], textStatus: 'no-text' });
  });

  it('is withheld from a PDF that forbids copying', async () => {
    const pdf = await createPdf({ isCopyRestricted: true });

    expect(await processTestPdf(pdf)).toMatchObject({ pages: [], textStatus: 'copy-restricted' });
  });

  it('is extracted from a PDF that forbids copying when allowTextExtraction is set', async () => {
    const pdf = await createPdf({ pages: ['Matins'], isCopyRestricted: true });

    const result = await processTestPdf(pdf, { allowTextExtraction: true });

    expect(result).toMatchObject({ pages: [{ text: 'Matins' }], textStatus: 'searchable' });
  });
});

describe('cover', () => {
  it.each([
    [400, 800, { width: 450, height: 900 }],
    [800, 400, { width: 600, height: 300 }],
  ])('keeps the aspect ratio of a %i by %i page', async (pageWidth, pageHeight, expectedSize) => {
    const { cover } = await processTestPdf(await createPdf({ pageSize: [pageWidth, pageHeight] }));

    expect(await sharp(cover.image).metadata()).toMatchObject({ format: 'webp', ...expectedSize });
  });

  it('takes its color from page 1', async () => {
    const pdf = await createPdf({ pages: [createFilledPage('#881828'), createFilledPage('blue')] });

    expect((await processTestPdf(pdf)).cover.color).toBe('#881828');
  });

  it('is made from coverImagePath when that is given', async () => {
    const image = sharp({ create: { width: 60, height: 90, channels: 3, background: '#184878' } });
    const coverImagePath = await writeTestFile(await image.png().toBuffer());

    const { cover } = await processTestPdf(await createPdf(), { coverImagePath });

    expect(cover.color).toBe('#184878');
  });
});

describe('thumbnails', () => {
  it('start a second full-size sheet at page 51', async () => {
    const { thumbnailSheets } = await processTestPdf(await createPdf({ pages: Array<string>(51).fill('') }));

    const fullSheet = { format: 'webp', width: 1200, height: 800 };
    expect(await Promise.all(thumbnailSheets.map((sheet) => sharp(sheet).metadata()))).toMatchObject([
      fullSheet,
      fullSheet,
    ]);
  });

  it('put page 13 in the third column of the second row', async () => {
    const pdf = await createPdf({ pages: [...Array<string>(12).fill(''), createFilledPage('black')] });

    const { thumbnailSheets } = await processTestPdf(pdf);

    expect(await isDarkPixel(thumbnailSheets[0], 300, 240)).toBe(true);
  });

  it('center a landscape page in its tile, on white', async () => {
    const pdf = await createPdf({ pages: [createFilledPage('black')], pageSize: [800, 400] });

    const { thumbnailSheets } = await processTestPdf(pdf);

    const column = await Promise.all([45, 55, 105, 115].map((top) => isDarkPixel(thumbnailSheets[0], 60, top)));
    expect(column).toEqual([false, true, true, false]);
  });
});
