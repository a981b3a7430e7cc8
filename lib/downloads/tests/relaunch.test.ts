import { setUpDownloadHarness } from '@/test/support/downloadHarness';
import { getPdfRequests } from '@/test/support/downloadRequests';

import { getPdfName } from '../fileNames';
import { getLocalBook } from '../localBook';
import { INITIAL_RANGE_BYTES } from '../transfer/rangeSizing';

const app = setUpDownloadHarness();

it('resumes from the size of the partial file, conditional on its ETag', async () => {
  const book = await app.publishBook();
  await app.stallMidTransfer(book);

  await app.relaunchApp();
  app.server.clearFaults();
  await app.waitForPhase(book, 'done');

  expect(app.getRequestOffsets(book)).toEqual([0, INITIAL_RANGE_BYTES, INITIAL_RANGE_BYTES]);
  expect(getPdfRequests(app.server, book)[2].headers['if-range']).toBe(`"${book.sha256}"`);
});

it('restores the order of the queue', async () => {
  const books = (await app.publishBooks(4)).reverse();
  app.server.setFault({ type: 'stall' });
  await app.downloads.requestDownloads(books);

  await app.relaunchApp();

  expect(app.getFiles().map((file) => file.book)).toEqual(books);
  expect(app.getPhases(books)).toEqual(['downloading', 'downloading', 'queued', 'queued']);
});

it('restores a paused download with its offset', async () => {
  const book = await app.publishBook();
  await app.stallMidTransfer(book);
  await app.downloads.sendCommand({ type: 'pause' });

  await app.relaunchApp();

  expect(app.getFile(book)).toMatchObject({
    status: 'paused',
    isTransferring: false,
    storedBytes: INITIAL_RANGE_BYTES,
  });
});

it('restores the reason for a failure', async () => {
  const book = await app.publishBook();
  app.server.setFault({ type: 'notFound' });
  await app.downloadBook(book);

  await app.relaunchApp();

  expect(app.getFile(book)).toMatchObject({ status: 'failed', errorCode: 'notFound' });
});

it('retries a download that the network had made fail', async () => {
  const book = await app.publishBook();
  app.server.setFault({ type: 'unavailable' }, { count: 3 });
  await app.downloadBook(book);
  await app.downloads.stopService();

  await app.relaunchApp();

  expect(await app.waitUntilSettled(book)).toMatchObject({ status: 'done' });
});

it('installs a complete file whose row was not committed, even offline', async () => {
  const book = await app.publishBook();
  const file = await app.downloadBook(book);
  await app.services.libraryDatabase.runScript("UPDATE bookFiles SET status = 'queued'");
  app.platform.network.setState({ isConnected: false });

  await app.relaunchApp();

  expect(app.getFile(book)).toEqual(file);
});

it('fetches the remaining thumbnails after a kill, and not the PDF', async () => {
  const book = await app.publishBook({ pageCount: 120 });
  await app.stallAtThumbnails(book);

  await app.relaunchApp();
  app.server.clearFaults();
  const file = await app.waitUntilSettled(book);

  expect(getLocalBook(app.fileStore, file).thumbnailSheetUris).toHaveLength(3);
  expect(app.getRequestOffsets(book)).toEqual([0, INITIAL_RANGE_BYTES]);
});

it.each([
  ['missing', (contents, fileName) => contents.delete(fileName)],
  ['cut short', (contents, fileName) => contents.set(fileName, Buffer.from('%PDF-'))],
])('offers a book again if its PDF is %s', async (_description, damageFile) => {
  const file = await app.downloadBook(await app.publishBook());
  damageFile(app.fileStore.contentsByName, getPdfName(file));

  await app.relaunchApp();
  await app.downloads.stopService();

  expect(await app.getStoredState()).toEqual({ rows: [], fileNames: [] });
});

it('deletes an orphan and keeps the files of a download', async () => {
  await app.downloadBook(await app.publishBook());
  const expectedFileNames = await app.fileStore.listFileNames();
  await app.fileStore.appendBytes('orphan.pdf.part', new Uint8Array(10));

  await app.relaunchApp();

  expect(await app.fileStore.listFileNames()).toEqual(expectedFileNames);
});

it('does not continue the transfer of a book that was only being opened', async () => {
  const book = await app.publishBook();
  await app.stallMidTransfer(book, () => app.downloads.openBook(book));

  await app.relaunchApp();

  expect(app.getFile(book)).toMatchObject({ isTransferring: false, storedBytes: INITIAL_RANGE_BYTES });
});
