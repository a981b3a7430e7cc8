import { setUpDownloadHarness } from '@/test/support/downloadHarness';
import { setFaultAfterFirstRange } from '@/test/support/downloadRequests';

import { getLocalBook } from '../localBook';
import { INITIAL_RANGE_BYTES } from '../transfer/rangeSizing';

const app = setUpDownloadHarness();

/** Passes the first response through `rewriteResponse`. */
function interceptFirstResponse(rewriteResponse) {
  jest
    .spyOn(app.platform, 'fetch')
    .mockImplementationOnce(async (url, options) => rewriteResponse(await fetch(url, options)));
}

describe.each([
  ['unavailable', 'unreachable'],
  ['truncatedBody', 'unreachable'],
  ['ignoredRange', 'unexpectedResponse'],
  ['htmlPage', 'unexpectedResponse'],
])('the transient fault %s', (type, errorCode) => {
  it('is retried from the same offset', async () => {
    const book = await app.publishBook();
    setFaultAfterFirstRange(app.server, book, { type }, 1);

    await app.downloadBook(book);

    expect(app.getRequestOffsets(book)).toEqual([0, INITIAL_RANGE_BYTES, INITIAL_RANGE_BYTES]);
    expect(await app.getStoredPdfHashes()).toEqual([book.sha256]);
  });

  it(`fails as ${errorCode} after three attempts, with nothing appended`, async () => {
    const book = await app.publishBook();
    setFaultAfterFirstRange(app.server, book, { type });

    const file = await app.downloadBook(book);

    expect(file).toMatchObject({ status: 'failed', errorCode });
    expect(app.getRequestOffsets(book)).toEqual([0, ...Array(3).fill(INITIAL_RANGE_BYTES)]);
    expect(await app.getPartialSize(book)).toBe(INITIAL_RANGE_BYTES);
  });
});

it.each([
  { type: 'delay', delayMs: 30 },
  { type: 'throttle', bytesPerSecond: 2_000_000, latencyMs: 20 },
])('completes without a retry under the fault $type', async (fault) => {
  const book = await app.publishBook();
  app.server.setFault(fault);

  await app.downloadBook(book);

  expect(app.getRequestOffsets(book)).toEqual([0, INITIAL_RANGE_BYTES]);
  expect(await app.getStoredPdfHashes()).toEqual([book.sha256]);
});

it('frees the slot of a stalled request when it times out', async () => {
  await app.relaunchApp({ timeoutMs: 100, initialBackoffMs: 60_000 });
  const books = await app.publishBooks(3);
  app.server.setFault({ type: 'stall' });

  await app.downloads.requestDownloads(books);
  await app.waitForPhase(books[2], 'retrying');

  expect(app.getFiles().map((file) => file.failedAttemptCount)).toEqual([1, 1, 1]);
});

it('fails at once on a 404', async () => {
  const book = await app.publishBook();
  app.server.setFault({ type: 'notFound' });

  const file = await app.downloadBook(book);

  expect(file).toMatchObject({ status: 'failed', errorCode: 'notFound' });
  expect(app.server.requests).toHaveLength(1);
});

it('fails as unreachable when the connection is refused', async () => {
  const book = await app.publishBook();
  await app.server.close();

  expect(await app.downloadBook(book)).toMatchObject({ status: 'failed', errorCode: 'unreachable' });
});

it('discards a file with a changed byte', async () => {
  const book = await app.publishBook();
  app.server.setFault({ type: 'changedByte' }, { count: 1 });

  const file = await app.downloadBook(book);

  expect(file).toMatchObject({ status: 'failed', errorCode: 'corrupt', storedBytes: 0 });
  expect(await app.getStoredPdfHashes()).toEqual([]);
});

it.each(['changedByte', 'notFound', 'unavailable'])(
  'completes on Retry after failing with the fault %s',
  async (type) => {
    const book = await app.publishBook();
    setFaultAfterFirstRange(app.server, book, { type });
    await app.downloadBook(book);
    app.server.clearFaults();

    await app.downloads.sendCommand({ type: 'resume', bookId: book.id });
    await app.waitForPhase(book, 'done');

    expect(await app.getStoredPdfHashes()).toEqual([book.sha256]);
  },
);

it("does not append Android's silently truncated body", async () => {
  const book = await app.publishBook();
  app.server.setFault({ type: 'truncatedBody' }, { count: 1 });
  interceptFirstResponse(async ({ status, headers, body }) => {
    const chunks = [];
    await Promise.allSettled([body.pipeTo(new WritableStream({ write: (chunk) => void chunks.push(chunk) }))]);
    return new Response(new Blob(chunks), { status, headers });
  });

  await app.downloadBook(book);

  expect(app.getRequestOffsets(book).slice(0, 2)).toEqual([0, 0]);
  expect(await app.getStoredPdfHashes()).toEqual([book.sha256]);
});

it('does not append a range other than the requested one', async () => {
  const book = await app.publishBook();
  const headers = { Range: `bytes=1-${INITIAL_RANGE_BYTES}` };
  interceptFirstResponse((response) => fetch(response.url, { headers }));

  await app.downloadBook(book);

  expect(await app.getStoredPdfHashes()).toEqual([book.sha256]);
});

it('finishes over a connection that drops twice after every request', async () => {
  const book = await app.publishBook();
  for (let requestIndex = 0; requestIndex < 3; requestIndex++) {
    app.server.setFault({ type: 'delay', delayMs: 0 }, { count: 1 });
    app.server.setFault({ type: 'truncatedBody' }, { count: 2 });
  }

  expect(await app.downloadBook(book)).toMatchObject({ status: 'done' });
});

describe('without a hash in the manifest', () => {
  it('rejects a file that lacks the PDF header', async () => {
    const pdfBytes = Buffer.from('<h1>Sign in</h1>');
    const book = await app.publishBook({ omitOptionalFields: true, pdfBytes, fileSize: pdfBytes.length });

    expect(await app.downloadBook(book)).toMatchObject({ status: 'failed', errorCode: 'corrupt' });
  });

  it('rejects a file of another size', async () => {
    const book = await app.publishBook({ omitOptionalFields: true });

    const file = await app.downloadBook({ ...book, fileSize: book.fileSize - 1 });

    expect(file).toMatchObject({ status: 'failed', errorCode: 'corrupt' });
  });

  it('restarts when the ETag at the same path changes', async () => {
    const book = await app.publishBook({ omitOptionalFields: true });
    const replacement = await app.publishBook({ id: 'replacement' });
    await app.stallMidTransfer(book);
    app.platform.fetch = (url, options) => fetch(url.replace(book.pdfPath, replacement.pdfPath), options);

    await app.relaunchApp();
    await app.waitUntilSettled(book);

    expect(app.getRequestOffsets(replacement)).toEqual([INITIAL_RANGE_BYTES, 0, INITIAL_RANGE_BYTES]);
    expect(await app.getStoredPdfHashes()).toEqual([replacement.sha256]);
  });
});

describe('images', () => {
  it('completes a book whose cover is missing', async () => {
    const book = await app.publishBook();
    app.server.setFault({ type: 'notFound' }, { pathPattern: book.coverPath });

    const file = await app.downloadBook(book);

    expect(file.status).toBe('done');
    expect(getLocalBook(app.fileStore, file).coverUri).toBeUndefined();
  });

  it('does not store a login page as the cover', async () => {
    const book = await app.publishBook();
    app.server.setFault({ type: 'htmlPage' }, { pathPattern: book.coverPath, count: 1 });

    const file = await app.downloadBook(book);

    expect(book.coverPath).toContain(await app.fileStore.computeSha256(`${file.id}.cover.webp`));
  });

  it('does not fetch the PDF again when a thumbnail sheet is retried', async () => {
    const book = await app.publishBook();
    app.server.setFault({ type: 'unavailable' }, { pathPattern: 'thumbnails', count: 1 });

    const file = await app.downloadBook(book);

    expect(getLocalBook(app.fileStore, file).thumbnailSheetUris).toHaveLength(1);
    expect(app.getRequestOffsets(book)).toEqual([0, INITIAL_RANGE_BYTES]);
  });
});
