import { describe, expect, it } from 'vitest';
import { saveBook } from '../../src/catalog/catalogRepository';
import { catalog, type BookRecord } from '../../src/catalog/catalogTables';
import { createBookRecord } from '../support/createBookRecord';
import { createTestLibrary, startTestServer } from '../support/testResources';

async function startCatalogServer(...books: BookRecord[]) {
  const { database, environment } = await createTestLibrary();
  for (const book of books) await saveBook(database, book);
  return { database, ...(await startTestServer(environment)) };
}

describe('GET /v1/catalog', () => {
  it('is empty before the first publication', async () => {
    const { fetchCatalog } = await startCatalogServer();

    expect(await fetchCatalog()).toEqual({ version: 0, books: [] });
  });

  it('serves the public fields of a book and no others', async () => {
    const record = createBookRecord({ title: 'الأجبية', language: 'ar', detectedPageDirection: 'rtl' });
    const { sendRequest } = await startCatalogServer(record);

    const response = await sendRequest('/v1/catalog');

    expect(await response.json()).toHaveProperty('books', [
      {
        id: 'agpeya',
        title: 'الأجبية',
        author: 'Traditional',
        language: 'ar',
        category: 'Prayer',
        pageCount: 12,
        fileSize: 1000,
        pdfPath: `/v1/files/${record.pdfHash}/book.pdf`,
        textPath: `/v1/files/${record.textHash}/text.json`,
        coverPath: `/v1/files/${record.coverHash}/cover.webp`,
        hasOutline: false,
        addedAt: '2024-03-25T00:00:00.000Z',
        version: 1,
        sha256: record.pdfHash,
        pageDirection: 'rtl',
        thumbnailPath: `/v1/files/${record.thumbnailHash}`,
        coverColor: '#7a1f2b',
        textFileSize: 200,
        isSearchable: true,
      },
    ]);
  });

  it('omits an unpublished book', async () => {
    const { fetchCatalog } = await startCatalogServer(createBookRecord({ isPublished: false }));

    expect((await fetchCatalog()).books).toEqual([]);
  });

  it('answers 304 to the ETag of an unchanged catalog', async () => {
    const { sendRequest } = await startCatalogServer(createBookRecord());
    const entityTag = String((await sendRequest('/v1/catalog')).headers.get('ETag'));

    const response = await sendRequest('/v1/catalog', { headers: { 'If-None-Match': entityTag } });

    expect(response.status).toBe(304);
    expect(response.headers.get('ETag')).toBe(entityTag);
  });

  it('serves a change on the next request', async () => {
    const { database, sendRequest } = await startCatalogServer(createBookRecord());
    const entityTag = String((await sendRequest('/v1/catalog')).headers.get('ETag'));
    await saveBook(database, createBookRecord({ title: 'The Book of Hours' }));

    const response = await sendRequest('/v1/catalog', { headers: { 'If-None-Match': entityTag } });

    expect(await response.json()).toMatchObject({ books: [{ title: 'The Book of Hours' }] });
  });

  it.each([
    ['gzip', 'gzip'],
    ['br, gzip', 'br'],
    ['gzip;q=0', null],
    ['identity', null],
  ])('answers Accept-Encoding %j with Content-Encoding %j', async (acceptEncoding, expectedEncoding) => {
    const { sendRequest } = await startCatalogServer(createBookRecord());

    const response = await sendRequest('/v1/catalog', { headers: { 'Accept-Encoding': acceptEncoding } });

    expect(response.headers.get('Content-Encoding')).toBe(expectedEncoding);
    expect(await response.json()).toMatchObject({ books: [{ id: 'agpeya' }] });
  });
});

describe('catalog version', () => {
  it('is at least the time of the change in epoch seconds', async () => {
    const earlierEpochSeconds = Date.now() / 1000 - 60;

    const { fetchCatalog } = await startCatalogServer(createBookRecord());

    expect((await fetchCatalog()).version).toBeGreaterThan(earlierEpochSeconds);
  });

  it('increases by one while it is ahead of the clock', async () => {
    const { database, fetchCatalog } = await startCatalogServer();
    await database.update(catalog).set({ version: 9_000_000_000 });

    await saveBook(database, createBookRecord());

    expect((await fetchCatalog()).version).toBe(9_000_000_001);
  });
});
