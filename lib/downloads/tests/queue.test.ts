import { setImmediate as waitForNextTurn } from 'node:timers/promises';

import { setUpDownloadHarness } from '@/test/support/downloadHarness';
import { setFaultAfterFirstRange } from '@/test/support/downloadRequests';
import { waitUntil } from '@/test/support/waitUntil';

import { listInstalledBooks } from '../installedBookRepository';
import { getLocalBook } from '../localBook';
import { INITIAL_RANGE_BYTES } from '../transfer/rangeSizing';

const app = setUpDownloadHarness();

describe('a finished download', () => {
  it('has the published bytes and is listed as installed', async () => {
    const book = await app.publishBook();

    await app.downloadBook(book);

    expect(await app.getStoredPdfHashes()).toEqual([book.sha256]);
    expect(await listInstalledBooks(app.services.libraryDatabase)).toEqual([book]);
  });

  it('comes with its cover and every thumbnail sheet', async () => {
    const book = await app.publishBook({ pageCount: 120 });

    const file = await app.downloadBook(book);

    const { coverUri, thumbnailSheetUris } = getLocalBook(app.fileStore, file);
    const storedUris = (await app.fileStore.listFileNames()).map(app.fileStore.getUri);
    expect(thumbnailSheetUris).toHaveLength(3);
    expect(storedUris.filter((uri) => uri.includes('.webp'))).toEqual([coverUri, ...thumbnailSheetUris]);
  });

  it('works from a manifest entry with only the required fields', async () => {
    const book = await app.publishBook({ omitOptionalFields: true });

    expect(await app.downloadBook(book)).toMatchObject({ status: 'done' });
  });
});

describe('order', () => {
  it('runs the first two downloads and holds the rest', async () => {
    const books = await app.publishBooks(4);
    app.server.setFault({ type: 'stall' });

    await app.downloads.requestDownloads(books);

    expect(app.getPhases(books)).toEqual(['downloading', 'downloading', 'queued', 'queued']);
  });

  it('gives a freed slot to the oldest waiting download', async () => {
    const books = await app.publishBooks(4);
    books.slice(1).forEach((book) => app.server.setFault({ type: 'stall' }, { pathPattern: book.pdfPath }));

    await app.downloads.requestDownloads(books);
    await app.waitUntilSettled(books[0]);

    expect(app.getPhases(books)).toEqual(['done', 'downloading', 'downloading', 'queued']);
  });

  it('queues a double tap once', async () => {
    const book = await app.publishBook();

    await Promise.all([app.downloadBook(book), app.downloadBook(book)]);

    expect(app.getFiles()).toHaveLength(1);
    expect(app.getRequestOffsets(book)).toEqual([0, INITIAL_RANGE_BYTES]);
  });

  it('reports when transfers start and end', async () => {
    const states = [];
    app.downloads.transferState.subscribe(({ isTransferring }) => states.push(isTransferring));

    await app.downloadBook(await app.publishBook());

    expect(states).toEqual([true, false]);
  });
});

describe('pause and resume', () => {
  it('continues from the stored offset', async () => {
    const book = await app.publishBook();
    await app.stallMidTransfer(book);
    await app.downloads.sendCommand({ type: 'pause', bookId: book.id });
    app.server.clearFaults();

    await app.downloads.sendCommand({ type: 'resume', bookId: book.id });
    await app.waitForPhase(book, 'done');

    expect(app.getRequestOffsets(book)).toEqual([0, INITIAL_RANGE_BYTES, INITIAL_RANGE_BYTES]);
  });

  it('pauses running and waiting downloads with Pause all', async () => {
    const books = await app.publishBooks(3);
    app.server.setFault({ type: 'stall' });
    await app.downloads.requestDownloads(books);

    await app.downloads.sendCommand({ type: 'pause' });

    expect(app.getPhases(books)).toEqual(['paused', 'paused', 'paused']);
  });

  it('keeps a failed download from restarting on reconnect after Pause all', async () => {
    const book = await app.publishBook();
    app.server.setFault({ type: 'unavailable' });
    await app.downloadBook(book);
    await app.downloads.sendCommand({ type: 'pause' });

    app.platform.network.setState({ isCellular: true });

    expect(app.getFile(book)).toMatchObject({ status: 'paused', isTransferring: false });
  });

  it('restores the order with Resume all', async () => {
    const books = await app.publishBooks(3);
    app.server.setFault({ type: 'stall' });
    await app.downloads.requestDownloads(books);
    await app.downloads.sendCommand({ type: 'pause' });

    await app.downloads.sendCommand({ type: 'resume' });

    expect(app.getPhases(books)).toEqual(['downloading', 'downloading', 'queued']);
  });
});

describe('cancel', () => {
  const arrangements = {
    downloading: (book) => app.stallMidTransfer(book),
    async waitingForConnection(book) {
      await app.stallMidTransfer(book);
      app.platform.network.setState({ isConnected: false });
    },
    async paused(book) {
      await app.stallMidTransfer(book);
      await app.downloads.sendCommand({ type: 'pause' });
    },
    finishing: (book) => app.stallAtThumbnails(book),
    async retrying(book) {
      await app.relaunchApp({ initialBackoffMs: 60_000 });
      await arrangements.failed(book);
    },
    async failed(book) {
      setFaultAfterFirstRange(app.server, book, { type: 'unavailable' });
      await app.downloads.requestDownloads([book]);
    },
  };

  it.each(Object.keys(arrangements))('leaves no row or file of a download that is %s', async (phase) => {
    const book = await app.publishBook();
    await arrangements[phase](book);
    await app.waitForPhase(book, phase);

    await app.downloads.sendCommand({ type: 'cancel', bookId: book.id });

    expect(await app.getStoredState()).toEqual({ rows: [], fileNames: [] });
  });
});

describe('a command during a file operation', () => {
  /** The returned function finishes the operation, after and before all work that does not wait for I/O. */
  async function startAndSuspend(book, methodName) {
    const resumeOperation = app.suspendFileOperation(methodName);
    await app.downloads.requestDownloads([book]);
    await waitUntil(() => app.fileStore[methodName].mock.calls.length > 0);
    return () => waitForNextTurn().then(resumeOperation).then(waitForNextTurn);
  }

  const METHOD_NAMES = ['appendBytes', 'computeSha256', 'renameFile'];

  it.each(METHOD_NAMES)('leaves nothing behind when Cancel arrives during %s', async (methodName) => {
    const book = await app.publishBook();
    const finishOperation = await startAndSuspend(book, methodName);

    const cancellation = app.downloads.sendCommand({ type: 'cancel', bookId: book.id });
    await finishOperation();
    await cancellation;

    expect(await app.getStoredState()).toEqual({ rows: [], fileNames: [] });
  });

  it.each(METHOD_NAMES)('fetches each range once when Pause and Resume arrive during %s', async (methodName) => {
    const book = await app.publishBook();
    const finishOperation = await startAndSuspend(book, methodName);

    await app.downloads.sendCommand({ type: 'pause' });
    await app.downloads.sendCommand({ type: 'resume' });
    await finishOperation();
    await app.waitUntilSettled(book);

    expect(app.getRequestOffsets(book)).toEqual([0, INITIAL_RANGE_BYTES]);
    expect(await app.getStoredPdfHashes()).toEqual([book.sha256]);
  });
});

describe('network conditions', () => {
  it('waits offline and continues by itself on reconnect', async () => {
    const book = await app.publishBook();
    await app.stallMidTransfer(book);
    app.platform.network.setState({ isConnected: false });
    await app.waitForPhase(book, 'waitingForConnection');
    app.server.clearFaults();

    app.platform.network.setState({ isConnected: true });

    expect(await app.waitUntilSettled(book)).toMatchObject({ status: 'done' });
  });

  it('verifies a PDF whose last byte arrived just before the connection dropped', async () => {
    const book = await app.publishBook();
    const finishHashing = app.suspendFileOperation('computeSha256');
    await app.downloads.requestDownloads([book]);
    await app.waitForPhase(book, 'finishing');

    app.platform.network.setState({ isConnected: false });
    finishHashing();
    await app.waitForPhase(book, 'waitingForConnection');

    expect(app.getFile(book).isReadable).toBe(true);
  });

  it('stops when Wi-Fi gives way to mobile data under "Wi-Fi only"', async () => {
    const book = await app.publishBook();
    await app.services.settings.updateSettings({ wifiOnly: true });
    await app.stallMidTransfer(book);

    app.platform.network.setState({ isCellular: true });

    expect(app.getPhase(book)).toBe('waitingForWifi');
  });

  it('starts on mobile data when "Wi-Fi only" is turned off', async () => {
    const book = await app.publishBook();
    app.platform.network.setState({ isCellular: true });
    await app.services.settings.updateSettings({ wifiOnly: true });
    await app.downloads.requestDownloads([book]);

    await app.services.settings.updateSettings({ wifiOnly: false });

    expect(await app.waitUntilSettled(book)).toMatchObject({ status: 'done' });
  });

  it.each([
    ['unavailable', 'done'],
    ['notFound', 'failed'],
  ])('after the fault %s, a return to the foreground leaves the download %s', async (type, status) => {
    const book = await app.publishBook();
    app.server.setFault({ type });
    app.platform.lifecycle.setState({ isForeground: false });
    await app.downloadBook(book);
    app.server.clearFaults();

    app.platform.lifecycle.setState({ isForeground: true });

    expect(await app.waitUntilSettled(book)).toMatchObject({ status });
  });
});
