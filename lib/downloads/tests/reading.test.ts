import { setUpDownloadHarness } from '@/test/support/downloadHarness';
import { waitUntil } from '@/test/support/waitUntil';

import { INITIAL_RANGE_BYTES } from '../transfer/rangeSizing';

const app = setUpDownloadHarness();

it('fetches a book into the cache for reading', async () => {
  const book = await app.publishBook();

  app.downloads.openBook(book);

  expect(await app.waitUntilSettled(book)).toMatchObject({ status: 'done', isDownload: false });
});

it('opens a downloaded book at once, with no transfer', async () => {
  const book = await app.publishBook();
  await app.downloadBook(book);
  app.server.setFault({ type: 'stall' });
  await app.relaunchApp();

  app.downloads.openBook(book);

  expect(app.getFiles()).toMatchObject([{ status: 'done', readerCount: 1, isTransferring: false }]);
});

it('fetches nothing for Download after Read', async () => {
  const book = await app.publishBook();
  const closeBook = app.downloads.openBook(book);
  await app.waitUntilSettled(book);
  closeBook();
  const requestCount = app.server.requests.length;

  const file = await app.downloadBook(book);

  expect(file).toMatchObject({ status: 'done', isDownload: true });
  expect(app.server.requests).toHaveLength(requestCount);
});

it('stops the transfer when the Reader closes', async () => {
  const book = await app.publishBook();
  const closeBook = await app.stallMidTransfer(book, () => app.downloads.openBook(book));

  closeBook();

  expect(app.getFile(book).isTransferring).toBe(false);
});

it('continues an abandoned Read as a download', async () => {
  const book = await app.publishBook();
  const closeBook = await app.stallMidTransfer(book, () => app.downloads.openBook(book));
  closeBook();
  app.server.clearFaults();

  await app.downloadBook(book);

  expect(app.getRequestOffsets(book)).toEqual([0, INITIAL_RANGE_BYTES, INITIAL_RANGE_BYTES]);
});

it('joins the running download of the same book', async () => {
  const book = await app.publishBook();
  await app.stallMidTransfer(book);

  app.downloads.openBook(book);
  app.server.clearFaults();
  await app.waitForPhase(book, 'done');

  expect(app.getRequestOffsets(book)).toEqual([0, INITIAL_RANGE_BYTES]);
});

it("takes the newest transfer's slot", async () => {
  const books = await app.publishBooks(4);
  app.server.setFault({ type: 'stall' });
  await app.downloads.requestDownloads(books.slice(0, 3));

  app.downloads.openBook(books[3]);

  expect(app.getPhases(books)).toEqual(['downloading', 'queued', 'queued', 'downloading']);
});

it('runs under Pause all', async () => {
  const books = await app.publishBooks(2);
  await app.downloads.requestDownloads(books);
  await app.downloads.sendCommand({ type: 'pause' });

  app.downloads.openBook(books[1]);
  await app.waitUntilSettled(books[1]);

  expect(app.getPhases(books)).toEqual(['paused', 'done']);
});

it('reports a backoff, not the pause, of a paused download that is open', async () => {
  await app.relaunchApp({ initialBackoffMs: 60_000 });
  const book = await app.publishBook();
  await app.downloads.requestDownloads([book]);
  await app.downloads.sendCommand({ type: 'pause' });
  app.server.setFault({ type: 'unavailable' });

  app.downloads.openBook(book);
  await waitUntil(() => app.getFile(book).isBackingOff);

  expect(app.getPhase(book)).toBe('retrying');
});

it('runs on mobile data under "Wi-Fi only"', async () => {
  const book = await app.publishBook();
  app.platform.network.setState({ isCellular: true });
  await app.services.settings.updateSettings({ wifiOnly: true });

  app.downloads.openBook(book);

  expect(await app.waitUntilSettled(book)).toMatchObject({ status: 'done' });
});

it('keeps fetching an open book whose download is cancelled', async () => {
  const book = await app.publishBook();
  await app.stallMidTransfer(book);
  app.downloads.openBook(book);

  await app.downloads.sendCommand({ type: 'cancel', bookId: book.id });
  app.server.clearFaults();

  expect(await app.waitUntilSettled(book)).toMatchObject({ status: 'done', isDownload: false });
  expect(app.getRequestOffsets(book)).toEqual([0, INITIAL_RANGE_BYTES]);
});

it('moves an open book to the cache when its download is removed', async () => {
  const book = await app.publishBook();
  await app.downloadBook(book);
  const closeBook = app.downloads.openBook(book);

  await app.downloads.sendCommand({ type: 'remove', bookId: book.id });
  closeBook();

  expect(app.getFile(book)).toMatchObject({ status: 'done', isDownload: false });
  expect(await app.getStoredPdfHashes()).toEqual([book.sha256]);
});

it('replaces a damaged download with Download again', async () => {
  const book = await app.publishBook();
  const damagedFile = await app.downloadBook(book);
  app.fileStore.contentsByName.get(`${damagedFile.id}.pdf`).fill(0);
  app.downloads.openBook(book);

  await app.downloads.sendCommand({ type: 'replaceOpenFile', book });

  expect(await app.waitUntilSettled(book)).toMatchObject({ status: 'done', isDownload: true, readerCount: 1 });
  expect(await app.getStoredPdfHashes()).toEqual([book.sha256]);
});
