import { createHash } from 'node:crypto';

import { PDFDocument } from 'pdf-lib';

import { createPdf, type FaultServer, startFaultServer } from '.';

let server: FaultServer;

beforeEach(async () => {
  server = await startFaultServer();
});

afterEach(() => server.close());

const fetchPath = (path: string, init?: RequestInit) => fetch(server.url + path, init);
const fetchPdf = (init?: RequestInit) => fetchPath(server.books[0].pdfPath, init);
const fetchCatalogStatus = async () => (await fetchPath('/v1/catalog')).status;
const readBytes = async (response: Response) => new Uint8Array(await response.arrayBuffer());

describe('library', () => {
  it.each([0, 1])('serves a valid PDF with the listed page count for sample book %i', async (index) => {
    const book = server.books[index];

    const document = await PDFDocument.load(await readBytes(await fetchPath(book.pdfPath)));

    expect(document.getPageCount()).toBe(book.pageCount);
  });

  it('lists one sample book with only the required fields', () => {
    expect(Object.keys(server.books[1]).join()).toBe(
      'id,title,author,language,category,pageCount,fileSize,pdfPath,textPath,coverPath,hasOutline,addedAt,version',
    );
  });

  it('serves a synthetic file whose ranges add up to the listed hash', async () => {
    const book = server.publishBook({ id: 'large', fileSize: 2_500_000 });
    const hash = createHash('sha256');

    for (const range of ['bytes=0-1199999', 'bytes=1200000-']) {
      hash.update(await readBytes(await fetchPath(book.pdfPath, { headers: { range } })));
    }

    expect(hash.digest('hex')).toBe(book.sha256);
  });

  it.each([
    { text: 'First edition', expectedVersion: 1 },
    { text: 'Second edition', expectedVersion: 2 },
  ])('gives version $expectedVersion when "$text" replaces "First edition"', async ({ text, expectedVersion }) => {
    server.publishBook({ id: 'a', pdfBytes: await createPdf(['First edition']) });

    server.publishBook({ id: 'a', pdfBytes: await createPdf([text]) });

    expect(server.books.filter((book) => book.id === 'a')).toMatchObject([{ version: expectedVersion }]);
  });

  it('keeps serving the PDF of a replaced book', async () => {
    const { pdfPath } = server.publishBook({ id: 'a', fileSize: 100 });

    server.publishBook({ id: 'a', fileSize: 200 });

    expect(await readBytes(await fetchPath(pdfPath))).toHaveLength(100);
  });

  it('records each request', async () => {
    await readBytes(await fetchPdf({ headers: { range: 'bytes=10-109' } }));

    expect(server.requests).toMatchObject([
      { method: 'GET', path: server.books[0].pdfPath, headers: { range: 'bytes=10-109' }, status: 206, bytesSent: 100 },
    ]);
  });
});

describe('faults', () => {
  it.each([
    ['unavailable', 503, 'application/json'],
    ['notFound', 404, 'application/json'],
    ['htmlPage', 200, 'text/html'],
    ['ignoredRange', 200, 'application/pdf'],
  ] as const)('%s answers a Range request with %i and %s', async (type, status, contentType) => {
    server.setFault({ type });

    const response = await fetchPdf({ headers: { range: 'bytes=0-99' } });

    expect([response.status, response.headers.get('content-type')]).toEqual([status, contentType]);
  });

  it('truncatedBody closes the connection after half of the body', async () => {
    server.setFault({ type: 'truncatedBody' });

    const response = await fetchPdf({ headers: { range: 'bytes=0-99' } });

    await expect(response.arrayBuffer()).rejects.toThrow('terminated');
    expect(server.requests[0].bytesSent).toBe(50);
  });

  it('stall holds back half of the body until the faults are cleared', async () => {
    server.setFault({ type: 'stall' });
    const response = await fetchPdf({ headers: { range: 'bytes=0-99' } });
    const bytesSentWhileStalled = server.requests[0].bytesSent;

    server.clearFaults();

    expect(bytesSentWhileStalled).toBe(50);
    expect(await readBytes(response)).toHaveLength(100);
  });

  it('changedByte changes exactly one byte, in that response only', async () => {
    server.setFault({ type: 'changedByte' }, { count: 1 });

    const changed = await readBytes(await fetchPdf());
    const original = await readBytes(await fetchPdf());

    expect(original.filter((byte, index) => byte !== changed[index])).toHaveLength(1);
  });

  it.each([
    { type: 'delay', delayMs: 3_600_000 },
    { type: 'throttle', latencyMs: 3_600_000, bytesPerSecond: Infinity },
    { type: 'throttle', latencyMs: 0, bytesPerSecond: 0.1 },
  ] as const)('lets a later request finish first under %j', async (fault) => {
    server.setFault(fault, { pathPattern: '.pdf' });

    const first = await Promise.race([fetchPdf(), fetchCatalogStatus().then(() => 'catalog')]);

    expect(first).toBe('catalog');
  });

  it('applies counted faults in the order in which they were set', async () => {
    server.setFault({ type: 'unavailable' }, { count: 1 });
    server.setFault({ type: 'notFound' }, { count: 1 });

    const statuses = [await fetchCatalogStatus(), await fetchCatalogStatus(), await fetchCatalogStatus()];

    expect(statuses).toEqual([503, 404, 200]);
  });

  it('applies a fault only to paths that match pathPattern', async () => {
    server.setFault({ type: 'unavailable' }, { pathPattern: /\.pdf$/ });

    const statuses = [await fetchCatalogStatus(), (await fetchPdf()).status];

    expect(statuses).toEqual([200, 503]);
  });
});

describe('HTTP switch', () => {
  it('sets a fault on POST', async () => {
    await fetchPath('/faults?type=unavailable&count=1', { method: 'POST' });

    expect([await fetchCatalogStatus(), await fetchCatalogStatus()]).toEqual([503, 200]);
  });

  it('clears the faults on DELETE', async () => {
    server.setFault({ type: 'unavailable' });

    await fetchPath('/faults', { method: 'DELETE' });

    expect(await fetchCatalogStatus()).toBe(200);
  });

  it('lists the valid types when it refuses an unknown one', async () => {
    const response = await fetchPath('/faults?type=slow', { method: 'POST' });

    expect(response.status).toBe(400);
    expect(await response.text()).toContain('delay, throttle');
  });
});
