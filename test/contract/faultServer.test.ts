/** The same assertions run against both servers, so that what passes on the fault server holds for the real one. */
import { createHash } from 'node:crypto';

import sharp from 'sharp';

import { type FaultServer, type ManifestEntry, startFaultServer } from '@/dev/fault-server';
import { type LibraryServer, startLibraryServer } from '@/test/support/libraryServer';

const ORIGIN = 'http://localhost:8082';

describe.each([
  { name: 'real server', startServer: () => startLibraryServer({ corsOrigins: [ORIGIN] }) },
  { name: 'fault server', startServer: () => startFaultServer() },
])('$name', ({ startServer }) => {
  let server: FaultServer | LibraryServer;
  let book: Required<ManifestEntry>;

  const fetchPath = (path: string, headers = {}, method = 'GET') => fetch(server.url + path, { headers, method });
  const fetchCatalog = async () => (await fetchPath('/v1/catalog')).json();
  const fetchEtag = async (path: string) => (await fetchPath(path, {}, 'HEAD')).headers.get('etag');
  const readBytes = async (response: Response) => Buffer.from(await response.arrayBuffer());

  beforeAll(async () => {
    server = await startServer();
    [book] = (await fetchCatalog()).books;
  }, 300_000);

  afterAll(() => server.close());

  describe('catalog', () => {
    it('lists a book with these fields and no others', () => {
      const filePath = expect.stringMatching(/^\/v1\/files\/[0-9a-f]{64}/);

      expect(book).toEqual({
        id: expect.any(String),
        title: expect.any(String),
        author: expect.any(String),
        language: expect.any(String),
        category: expect.any(String),
        pageCount: expect.any(Number),
        fileSize: expect.any(Number),
        pdfPath: `/v1/files/${book.sha256}/book.pdf`,
        textPath: filePath,
        coverPath: filePath,
        hasOutline: expect.any(Boolean),
        addedAt: new Date(book.addedAt).toISOString(),
        version: 1,
        sha256: expect.any(String),
        pageDirection: expect.stringMatching(/^(ltr|rtl)$/),
        thumbnailPath: filePath,
        coverColor: expect.stringMatching(/^#[0-9a-f]{6}$/),
        textFileSize: expect.any(Number),
        isSearchable: true,
      });
    });

    it('has a higher version and no longer lists a book after it is unpublished', async () => {
      const previous = await fetchCatalog();
      const previousEtag = await fetchEtag('/v1/catalog');

      await server.unpublishBook(previous.books.at(-1).id);

      const current = await (await fetchPath('/v1/catalog', { 'If-None-Match': previousEtag })).json();
      expect(current.version).toBeGreaterThan(previous.version);
      expect(current.books).toEqual(previous.books.slice(0, -1));
    });
  });

  describe('files', () => {
    it('serves the PDF with the listed hash', async () => {
      const response = await fetchPath(book.pdfPath);

      expect(response.headers.get('content-type')).toBe('application/pdf');
      const bytes = await readBytes(response);
      expect(createHash('sha256').update(bytes).digest('hex')).toBe(book.sha256);
    });

    it('answers HEAD with the listed size and a strong ETag', async () => {
      const { headers } = await fetchPath(book.pdfPath, {}, 'HEAD');

      expect(Object.fromEntries(headers)).toMatchObject({
        'content-length': `${book.fileSize}`,
        etag: `"${book.sha256}"`,
      });
    });

    it('serves the text as an array of pages with the listed size', async () => {
      const bytes = await readBytes(await fetchPath(book.textPath));

      expect(bytes).toHaveLength(book.textFileSize);
      expect(JSON.parse(bytes.toString())[0]).toEqual({ page: 1, text: expect.any(String) });
    });

    it('serves the cover as WebP', async () => {
      const bytes = await readBytes(await fetchPath(book.coverPath));

      expect(await sharp(bytes).metadata()).toMatchObject({ format: 'webp' });
    });

    it('serves thumbnail sheet 0 with 10 by 5 tiles of 120 by 160 pixels', async () => {
      const bytes = await readBytes(await fetchPath(`${book.thumbnailPath}/0.webp`));

      expect(await sharp(bytes).metadata()).toMatchObject({ format: 'webp', width: 1200, height: 800 });
    });

    it('answers 404 with the error shape for a missing file', async () => {
      const response = await fetchPath(`${book.thumbnailPath}/99.webp`);

      expect(response.status).toBe(404);
      expect(await response.json()).toEqual({ error: { code: 'not-found', message: expect.any(String) } });
    });
  });

  describe('conditional and Range requests', () => {
    it.each([
      { resource: 'catalog', getPath: () => '/v1/catalog' },
      { resource: 'PDF', getPath: () => book.pdfPath },
    ])('answers 304 for an unchanged $resource', async ({ getPath }) => {
      const response = await fetchPath(getPath(), { 'If-None-Match': await fetchEtag(getPath()) });

      expect(response.status).toBe(304);
    });

    it.each([
      { range: 'bytes=0-0', start: 0, end: 1 },
      { range: 'bytes=100-299', start: 100, end: 300 },
      { range: 'bytes=500-', start: 500 },
      { range: 'bytes=500-99999999', start: 500 },
    ])('answers $range with 206 and those bytes', async ({ range, start, end = book.fileSize }) => {
      const pdfBytes = await readBytes(await fetchPath(book.pdfPath));

      const response = await fetchPath(book.pdfPath, { Range: range });

      expect(response.status).toBe(206);
      expect(response.headers.get('content-range')).toBe(`bytes ${start}-${end - 1}/${book.fileSize}`);
      expect((await readBytes(response)).equals(pdfBytes.subarray(start, end))).toBe(true);
    });

    it('answers 416 with the file size for a range that starts at the end', async () => {
      const response = await fetchPath(book.pdfPath, { Range: `bytes=${book.fileSize}-` });

      expect(response.status).toBe(416);
      expect(response.headers.get('content-range')).toBe(`bytes */${book.fileSize}`);
    });

    it('honors the range when If-Range matches', async () => {
      const response = await fetchPath(book.pdfPath, { Range: 'bytes=0-9', 'If-Range': await fetchEtag(book.pdfPath) });

      expect(response.status).toBe(206);
    });

    it('sends the whole file when If-Range does not match', async () => {
      const response = await fetchPath(book.pdfPath, { Range: 'bytes=0-9', 'If-Range': '"stale"' });

      expect(response.status).toBe(200);
      expect(await readBytes(response)).toHaveLength(book.fileSize);
    });
  });

  describe('CORS', () => {
    it.each(['Content-Range', 'ETag'])('exposes %s', async (headerName) => {
      const { headers } = await fetchPath(book.pdfPath, { Origin: ORIGIN }, 'HEAD');

      expect([ORIGIN, '*']).toContain(headers.get('access-control-allow-origin'));
      expect(headers.get('access-control-expose-headers')?.split(',')).toContain(headerName);
    });

    it.each(['If-None-Match', 'If-Range', 'Range'])('allows %s in a preflight', async (headerName) => {
      const { headers } = await fetchPath(
        book.pdfPath,
        { Origin: ORIGIN, 'Access-Control-Request-Method': 'GET' },
        'OPTIONS',
      );

      expect(headers.get('access-control-allow-headers')?.split(',')).toContain(headerName);
    });
  });
});
