import { BYTES_PER_MEGABYTE } from '@/lib/units';
import { createBook } from '@/test/factories/book';
import { setUpDownloadHarness } from '@/test/support/downloadHarness';

import { listInstalledBooks } from '../installedBookRepository';
import { getDownloadBytes } from '../storageRules';
import { INITIAL_RANGE_BYTES } from '../transfer/rangeSizing';

const MARGIN_BYTES = 50 * BYTES_PER_MEGABYTE;

const app = setUpDownloadHarness();

it('refuses a book one byte short of the margin, and queues nothing', async () => {
  const book = await app.publishBook();
  const requiredBytes = book.fileSize + MARGIN_BYTES;
  app.fileStore.setFreeByteCount(requiredBytes - 1);

  const shortage = await app.downloads.requestDownloads([book]);

  expect(shortage).toEqual({ requiredBytes, freeBytes: requiredBytes - 1 });
  expect(app.getFiles()).toEqual([]);
});

it('downloads a book that fits exactly', async () => {
  const book = await app.publishBook();
  app.fileStore.setFreeByteCount(book.fileSize + MARGIN_BYTES);

  expect(await app.downloadBook(book)).toMatchObject({ status: 'done' });
});

it('refuses the third of three 100 MB books with 300 MB free, even when they are requested together', async () => {
  const books = ['first', 'second', 'third'].map((id) => createBook({ id, fileSize: 100 * BYTES_PER_MEGABYTE }));
  app.platform.network.setState({ isConnected: false });
  app.fileStore.setFreeByteCount(300 * BYTES_PER_MEGABYTE);

  const shortages = await Promise.all(books.map((book) => app.downloads.requestDownloads([book])));

  expect(shortages).toEqual([
    null,
    null,
    { requiredBytes: 350 * BYTES_PER_MEGABYTE, freeBytes: 300 * BYTES_PER_MEGABYTE },
  ]);
});

it('keeps a cached book as a download without needing space', async () => {
  const book = await app.publishBook();
  app.downloads.openBook(book);
  await app.waitUntilSettled(book);
  app.fileStore.setFreeByteCount(0);

  expect(await app.downloads.requestDownloads([book])).toBeNull();
});

it('counts the cover and thumbnails in the space that downloads use', async () => {
  const book = await app.publishBook({ pageCount: 120 });

  const { imageNames } = await app.downloadBook(book);

  const images = imageNames.map((fileName) => app.fileStore.contentsByName.get(fileName));
  expect(getDownloadBytes(app.getFiles())).toBe(book.fileSize + Buffer.concat(images).length);
});

it('checks again when the transfer starts', async () => {
  const book = await app.publishBook();
  app.platform.network.setState({ isConnected: false });
  await app.downloads.requestDownloads([book]);
  app.fileStore.setFreeByteCount(MARGIN_BYTES);

  app.platform.network.setState({ isConnected: true });

  expect(await app.waitUntilSettled(book)).toMatchObject({ status: 'failed', errorCode: 'notEnoughStorage' });
  expect(app.server.requests).toEqual([]);
});

it('needs no margin to verify a partial file that has every byte', async () => {
  const book = await app.publishBook();
  jest.spyOn(app.fileStore, 'computeSha256').mockRejectedValueOnce(new Error('I/O error'));
  await app.downloadBook(book);
  app.fileStore.setFreeByteCount(MARGIN_BYTES - 1);

  await app.downloads.sendCommand({ type: 'resume' });

  expect(await app.waitUntilSettled(book)).toMatchObject({ status: 'done' });
});

describe('a disk that fills mid-transfer', () => {
  const LAST_FREE_BYTES = 1000;

  async function fillDiskDuringDownload(book) {
    await app.stallMidTransfer(book);
    app.fileStore.setFreeByteCount(LAST_FREE_BYTES);
    app.server.clearFaults();
    return app.waitUntilSettled(book);
  }

  it('fails the download and leaves other books intact', async () => {
    const [installedBook, book] = await app.publishBooks(2);
    await app.downloadBook(installedBook);

    const file = await fillDiskDuringDownload(book);

    expect(file).toMatchObject({ status: 'failed', errorCode: 'notEnoughStorage' });
    expect(await listInstalledBooks(app.services.libraryDatabase)).toEqual([installedBook]);
    expect(await app.getStoredPdfHashes()).toContain(installedBook.sha256);
  });

  it('keeps the partial file, so Retry continues after its last byte', async () => {
    const book = await app.publishBook();
    await fillDiskDuringDownload(book);
    app.fileStore.setFreeByteCount(2 * MARGIN_BYTES);

    await app.downloads.sendCommand({ type: 'resume' });
    await app.waitForPhase(book, 'done');

    expect(app.getRequestOffsets(book).at(-1)).toBe(INITIAL_RANGE_BYTES + LAST_FREE_BYTES);
  });
});

it('reports any other write error as writeFailed', async () => {
  jest.spyOn(app.fileStore, 'appendBytes').mockRejectedValue(new Error('I/O error'));

  const file = await app.downloadBook(await app.publishBook());

  expect(file).toMatchObject({ status: 'failed', errorCode: 'writeFailed' });
});

describe('removal', () => {
  it('deletes one download and leaves the others', async () => {
    const [removedBook, otherBook] = await app.publishBooks(2);
    await Promise.all([app.downloadBook(removedBook), app.downloadBook(otherBook)]);

    await app.downloads.sendCommand({ type: 'remove', bookId: removedBook.id });

    expect(await listInstalledBooks(app.services.libraryDatabase)).toEqual([otherBook]);
    expect(await app.getStoredPdfHashes()).toEqual([otherBook.sha256]);
  });

  it('deletes finished and unfinished downloads with Remove all', async () => {
    const [installedBook, pendingBook] = await app.publishBooks(2);
    await app.downloadBook(installedBook);
    await app.stallMidTransfer(pendingBook);

    await app.downloads.sendCommand({ type: 'remove' });

    expect(await app.getStoredState()).toEqual({ rows: [], fileNames: [] });
  });

  it('clears the cache and leaves the downloads', async () => {
    const [cachedBook, installedBook] = await app.publishBooks(2);
    const closeBook = app.downloads.openBook(cachedBook);
    await Promise.all([app.waitUntilSettled(cachedBook), app.downloadBook(installedBook)]);
    closeBook();

    await app.downloads.sendCommand({ type: 'clearCache' });

    expect(await app.getStoredPdfHashes()).toEqual([installedBook.sha256]);
  });

  it('frees the space even when SQLite cannot commit, and reports the failure', async () => {
    const book = await app.publishBook();
    await app.downloadBook(book);
    await app.services.libraryDatabase.runScript('PRAGMA query_only = ON');

    await expect(app.downloads.sendCommand({ type: 'remove', bookId: book.id })).rejects.toThrow('readonly');

    expect(await app.fileStore.listFileNames()).toEqual([]);
  });
});
