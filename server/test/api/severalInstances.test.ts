import { describe, expect, it } from 'vitest';
import { saveBook } from '../../src/catalog/catalogRepository';
import { serializeBook } from '../../src/catalog/serializeBook';
import { createBookRecord } from '../support/createBookRecord';
import { createTestLibrary, startTestServer } from '../support/testResources';

const BOOK = createBookRecord();

async function startTwoInstances() {
  const { database, storage, environment } = await createTestLibrary();
  await storage.writeFiles(BOOK.pdfHash, { 'book.pdf': Buffer.from('0123456789') });
  await saveBook(database, BOOK);
  return { database, first: await startTestServer(environment), second: await startTestServer(environment) };
}

describe('two instances on one database', () => {
  it("accept each other's catalog ETag", async () => {
    const { first, second } = await startTwoInstances();
    const entityTag = String((await first.sendRequest('/v1/catalog')).headers.get('ETag'));

    const response = await second.sendRequest('/v1/catalog', { headers: { 'If-None-Match': entityTag } });

    expect(response.status).toBe(304);
  });

  it('both serve a change on their next request', async () => {
    const { database, first, second } = await startTwoInstances();
    await Promise.all([first.fetchCatalog(), second.fetchCatalog()]);
    await saveBook(database, { ...BOOK, title: 'Hours' });

    const catalogs = await Promise.all([first.fetchCatalog(), second.fetchCatalog()]);

    expect(catalogs.map(({ books }) => books[0]?.title)).toEqual(['Hours', 'Hours']);
  });

  it("resume each other's download", async () => {
    const { first, second } = await startTwoInstances();
    const { pdfPath } = serializeBook(BOOK);
    const firstPart = await first.sendRequest(pdfPath, { headers: { Range: 'bytes=0-3' } });
    const headers = { Range: 'bytes=4-', 'If-Range': String(firstPart.headers.get('ETag')) };

    const secondPart = await second.sendRequest(pdfPath, { headers });

    expect((await firstPart.text()) + (await secondPart.text())).toBe('0123456789');
  });
});
