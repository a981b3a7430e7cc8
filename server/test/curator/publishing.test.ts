import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';
import { getCatalogVersion, listBooks } from '../../src/catalog/catalogRepository';
import { serializeBook } from '../../src/catalog/serializeBook';
import { hashContent } from '../../src/files/contentHash';
import { FileStorage } from '../../src/files/FileStorage';
import { createPdf } from '../createPdf';
import { AGPEYA_PDF, AGPEYA_ROW, createTestCurator, HEADER, PSALMS_ROW } from '../support/createTestCurator';
import { scanPage } from '../support/testPdfs';
import { createTestDirectory, startTestServer } from '../support/testResources';

async function publishAndServe() {
  const curator = await createTestCurator();
  await curator.publishLines([HEADER, AGPEYA_ROW]);
  return { book: serializeBook(await curator.getOnlyBook()), ...(await startTestServer(curator.environment)) };
}

describe('a new book', () => {
  it('has the properties of its PDF', async () => {
    const { book } = await publishAndServe();

    expect(book).toMatchObject({
      version: 1,
      pageCount: 2,
      hasOutline: true,
      fileSize: AGPEYA_PDF.length,
      sha256: hashContent(AGPEYA_PDF),
      pageDirection: 'ltr',
      isSearchable: true,
    });
  });

  it('serves its PDF unchanged', async () => {
    const { book, sendRequest } = await publishAndServe();

    const response = await sendRequest(book.pdfPath);

    expect(Buffer.from(await response.arrayBuffer())).toEqual(AGPEYA_PDF);
  });

  it.each(['identity', 'gzip', 'br'])('serves the text of each page with the encoding %s', async (encoding) => {
    const { book, sendRequest } = await publishAndServe();

    const response = await sendRequest(book.textPath, { headers: { 'Accept-Encoding': encoding } });

    expect(response.headers.get('Content-Encoding') ?? 'identity').toBe(encoding);
    expect(await response.json()).toEqual([
      { page: 1, text: 'The first hour' },
      { page: 2, text: 'The third hour' },
    ]);
  });

  it('serves its cover and its first thumbnail sheet as WebP', async () => {
    const { book, sendRequest } = await publishAndServe();

    const responses = await Promise.all([sendRequest(book.coverPath), sendRequest(`${book.thumbnailPath}/0.webp`)]);

    expect(responses.map(({ headers }) => headers.get('Content-Type'))).toEqual(['image/webp', 'image/webp']);
  });
});

describe('optional columns', () => {
  it.each([
    ['id', 'Hours', 'hours'],
    ['addedAt', '25/03/2021', '2021-03-25T00:00:00.000Z'],
    ['pageDirection', 'RTL', 'rtl'],
  ])('take %s from the cell %j', async (column, cell, expectedValue) => {
    const curator = await createTestCurator();

    await curator.publishLines([`${HEADER},${column}`, `${AGPEYA_ROW},${cell}`]);

    expect(serializeBook(await curator.getOnlyBook())).toHaveProperty(column, expectedValue);
  });

  it('take the cover from a picture', async () => {
    const picture = sharp({ create: { width: 60, height: 90, channels: 3, background: '#f80808' } });
    const curator = await createTestCurator({ 'covers/red.png': await picture.png().toBuffer() });

    await curator.publishLines([`${HEADER},cover`, `${AGPEYA_ROW},covers/red.png`]);

    expect((await curator.getOnlyBook()).coverColor).toBe('#f80808');
  });
});

describe('a book without usable text', () => {
  it.each([
    ['has no text', { pages: [''] }, 'agpeya.pdf: No readable text'],
    ['forbids copying', { isCopyRestricted: true }, 'write "yes" in the allowTextExtraction column'],
  ])('is published as not searchable if its PDF %s', async (_description, pdfOptions, expectedMessage) => {
    const curator = await createTestCurator({ 'agpeya.pdf': await createPdf(pdfOptions) });

    const { output } = await curator.publishLines([HEADER, AGPEYA_ROW]);

    expect(output).toContain(expectedMessage);
    expect(serializeBook(await curator.getOnlyBook()).isSearchable).toBe(false);
  });

  it('becomes searchable in the same version once allowTextExtraction is set', async () => {
    const curator = await createTestCurator({ 'agpeya.pdf': await createPdf({ isCopyRestricted: true }) });
    await curator.publishLines([HEADER, AGPEYA_ROW]);

    await curator.publishLines([`${HEADER},allowTextExtraction`, `${AGPEYA_ROW},yes`]);

    expect(await curator.getOnlyBook()).toMatchObject({ version: 1, textStatus: 'searchable' });
  });
});

describe('a repeated run', () => {
  it('skips an unchanged book and keeps the catalog version', async () => {
    const curator = await createTestCurator();
    await curator.publishLines([HEADER, AGPEYA_ROW]);
    const previousVersion = await getCatalogVersion(curator.database);

    const { books } = await curator.publishLines([HEADER, AGPEYA_ROW]);

    expect(books).toMatchObject([{ action: 'unchanged', pendingPageCount: 0 }]);
    expect(await getCatalogVersion(curator.database)).toBe(previousVersion);
  });

  it.each([
    ['language', 'agpeya.pdf,The Agpeya,Traditional,de,Prayer', 'off'],
    ['OCR mode', AGPEYA_ROW, 'auto'],
  ] as const)('plans to process a book again when its %s changes', async (_description, row, ocrMode) => {
    const curator = await createTestCurator();
    await curator.publishLines([HEADER, AGPEYA_ROW]);

    const { books } = await curator.publishLines([HEADER, row], { ocrMode, isDryRun: true });

    expect(books).toMatchObject([{ action: 'updated', pendingPageCount: 2 }]);
  });

  it('keeps content that was made with OCR when OCR is off', async () => {
    const curator = await createTestCurator();
    await curator.publishLines([HEADER, AGPEYA_ROW], { ocrMode: 'auto' });

    const { books } = await curator.publishLines([HEADER, AGPEYA_ROW], { ocrMode: 'off' });

    expect(books).toMatchObject([{ action: 'unchanged' }]);
  });

  it('keeps OCR for a PDF that has had it when a run without OCR must process it again', async () => {
    const curator = await createTestCurator({
      'agpeya.pdf': await createPdf({ pages: [await scanPage('The first hour')] }),
    });
    await curator.publishLines([HEADER, AGPEYA_ROW], { ocrMode: 'auto' });

    const { books } = await curator.publishLines([`${HEADER},allowTextExtraction`, `${AGPEYA_ROW},yes`], {
      ocrMode: 'off',
    });

    expect(books).toMatchObject([{ action: 'updated', textStatus: 'searchable' }]);
  });

  it('writes a stored file again if it is missing', async () => {
    const curator = await createTestCurator();
    await curator.publishLines([HEADER, AGPEYA_ROW]);
    const { coverHash } = await curator.getOnlyBook();
    await rm(path.join(curator.storage.directory, coverHash), { recursive: true });

    await curator.publishLines([HEADER, AGPEYA_ROW]);

    expect(curator.storage.hasFile(coverHash, 'cover.webp')).toBe(true);
  });

  it('reports progress over the pages that it processes', async () => {
    const curator = await createTestCurator();
    await curator.publishLines([HEADER, PSALMS_ROW]);
    const onProgress = vi.fn();

    await curator.publishLines([HEADER, PSALMS_ROW, AGPEYA_ROW], { onProgress });

    const expectedProgress = {
      completedBookCount: 1,
      bookCount: 1,
      completedPageCount: 2,
      pageCount: 2,
      remainingMs: 0,
    };
    expect(onProgress).toHaveBeenLastCalledWith(expectedProgress);
  });
});

describe('a storage directory that cannot be written', () => {
  it('ends the run with its cause instead of failing each PDF', async () => {
    const curator = await createTestCurator({ 'not-a-directory': '' });
    const storage = new FileStorage(path.join(curator.sourceDirectory, 'not-a-directory'));

    const result = curator.publishLines([HEADER, AGPEYA_ROW], { storage });

    await expect(result).rejects.toThrow(/The books cannot be stored .* STORAGE_DIRECTORY/);
  });
});

describe('the warning about STORAGE_DIRECTORY', () => {
  it('is shown if the directory lacks a published book', async () => {
    const curator = await createTestCurator();
    await curator.publishLines([HEADER, AGPEYA_ROW]);
    const storage = new FileStorage(await createTestDirectory());

    const { output } = await curator.publishLines([HEADER, PSALMS_ROW], { storage });

    expect(output).toContain(`${storage.directory} lacked the files of 1 of the 1 published books.`);
  });

  it('is not shown for a new library or a complete one', async () => {
    const curator = await createTestCurator();

    const firstRun = await curator.publishLines([HEADER, AGPEYA_ROW]);
    const secondRun = await curator.publishLines([HEADER, PSALMS_ROW]);

    expect(firstRun.output + secondRun.output).not.toContain('STORAGE_DIRECTORY');
  });
});

describe('a dry run', () => {
  it('writes neither rows nor files', async () => {
    const curator = await createTestCurator();

    await curator.publishLines([HEADER, AGPEYA_ROW], { isDryRun: true });

    expect(await listBooks(curator.database)).toEqual([]);
    expect(await readdir(curator.storage.directory)).toEqual([]);
  });

  it('names the fields that would change', async () => {
    const curator = await createTestCurator();
    await curator.publishLines([HEADER, AGPEYA_ROW]);

    const { output } = await curator.publishLines([HEADER, 'agpeya.pdf,Hours,Unknown,en,Prayer'], { isDryRun: true });

    expect(output).toContain('Changes: title, author\n');
  });
});
