import { setUpDownloadHarness } from '@/test/support/downloadHarness';
import { waitUntil } from '@/test/support/waitUntil';

import { findOpenFile } from '../bookFile';
import { findUpdates } from '../findUpdates';
import { listInstalledBooks } from '../installedBookRepository';

const app = setUpDownloadHarness();

describe('a newer version of a downloaded book', () => {
  let oldBook;
  let newBook;

  beforeEach(async () => {
    oldBook = await app.publishBook({ pageTexts: ['First edition'], pageCount: 40 });
    await app.downloadBook(oldBook);
    newBook = await app.publishUpdate(oldBook, { pageTexts: ['Second edition'], pageCount: 60 });
  });

  it('is offered as an update', () => {
    expect(findUpdates(app.getFiles(), [newBook])).toEqual([newBook]);
  });

  it('is offered when only its hash differs', () => {
    const restoredBook = { ...newBook, version: oldBook.version };

    expect(findUpdates(app.getFiles(), [restoredBook])).toEqual([restoredBook]);
  });

  it('is withdrawn when the curator publishes the installed PDF again', async () => {
    const revertedBook = await app.publishBook();

    expect(findUpdates(app.getFiles(), [revertedBook])).toEqual([]);
  });

  it('stops downloading when the curator publishes the installed PDF again', async () => {
    await app.stallMidTransfer(newBook);

    const revertedBook = await app.publishBook();
    await waitUntil(() => !app.getFile(newBook));

    expect(app.getFiles()).toMatchObject([{ book: revertedBook, status: 'done' }]);
  });

  it('is not offered once it is in the queue', async () => {
    await app.stallMidTransfer(newBook);

    expect(findUpdates(app.getFiles(), [newBook])).toEqual([]);
  });

  it('leaves exactly one version on the device', async () => {
    const file = await app.downloadBook(newBook);

    const { rows, fileNames } = await app.getStoredState();
    expect(rows).toMatchObject([{ book: newBook, status: 'done' }]);
    expect(fileNames).toEqual([`${file.id}.pdf`, ...file.imageNames, `${file.id}.done`]);
  });

  it('opens the old version, with its own manifest entry, while it downloads', async () => {
    await app.stallMidTransfer(newBook);

    app.downloads.openBook(newBook);

    expect(findOpenFile(app.getFiles(), newBook.id)).toMatchObject({ book: oldBook, status: 'done' });
  });

  it('keeps the old version when it fails verification', async () => {
    app.server.setFault({ type: 'changedByte' }, { count: 1 });

    await app.downloadBook(newBook);

    expect(await listInstalledBooks(app.services.libraryDatabase)).toEqual([oldBook]);
    expect(await app.getStoredPdfHashes()).toEqual([oldBook.sha256]);
  });

  it('keeps the old version when it is cancelled', async () => {
    await app.stallMidTransfer(newBook);

    await app.downloads.sendCommand({ type: 'cancel', bookId: newBook.id });

    expect(await listInstalledBooks(app.services.libraryDatabase)).toEqual([oldBook]);
    expect(await app.getStoredPdfHashes()).toEqual([oldBook.sha256]);
  });

  it('keeps the old file while it is open', async () => {
    app.downloads.openBook(oldBook);

    await app.downloadBook(newBook);

    expect(await listInstalledBooks(app.services.libraryDatabase)).toEqual([newBook]);
    expect(await app.getStoredPdfHashes()).toEqual([oldBook.sha256, newBook.sha256]);
  });

  it('deletes the old file when its Reader closes', async () => {
    const closeBook = app.downloads.openBook(oldBook);
    await app.downloadBook(newBook);

    closeBook();
    await app.downloads.stopService();

    expect(await app.getStoredPdfHashes()).toEqual([newBook.sha256]);
  });

  it('replaces an unreadable old version, with the bytes that it has', async () => {
    await app.stallMidTransfer(newBook);
    const { id } = app.getFile(newBook);
    app.downloads.openBook(newBook);

    await app.downloads.sendCommand({ type: 'replaceOpenFile', book: newBook });

    expect(app.getFiles()).toMatchObject([{ id, readerCount: 1 }]);
  });
});

it('restarts with a version that is published mid-transfer', async () => {
  const oldBook = await app.publishBook();
  await app.stallMidTransfer(oldBook);

  const newBook = await app.publishUpdate(oldBook);
  await app.waitUntilSettled(newBook);

  expect(app.getRequestOffsets(newBook)[0]).toBe(0);
  expect(await app.getStoredPdfHashes()).toEqual([newBook.sha256]);
});

it('keeps and opens a verified PDF when a version is published before its thumbnails arrive', async () => {
  const oldBook = await app.publishBook();
  await app.stallAtThumbnails(oldBook);

  app.downloads.openBook(await app.publishUpdate(oldBook));
  app.server.clearFaults();

  expect(await app.waitUntilSettled(oldBook)).toMatchObject({ status: 'done', readerCount: 1 });
});

it('keeps a download paused when its book gets a new version', async () => {
  const oldBook = await app.publishBook();
  await app.stallMidTransfer(oldBook);
  await app.downloads.sendCommand({ type: 'pause' });

  const newBook = await app.publishUpdate(oldBook);
  await waitUntil(() => app.getFile(newBook));

  expect(app.getFiles()).toMatchObject([{ status: 'paused', storedBytes: 0 }]);
});

it('takes over a corrected title without offering an update', async () => {
  await app.downloadBook(await app.publishBook({ title: 'Pslams' }));

  const book = await app.publishBook({ title: 'Psalms' });
  await waitUntil(() => app.getFile(book).book.title === 'Psalms');

  expect(findUpdates(app.getFiles(), [book])).toEqual([]);
});

it('keeps the download of an unpublished book', async () => {
  const book = await app.publishBook();
  await app.downloadBook(book);

  app.server.unpublishBook(book.id);
  await app.refreshCatalog();
  await app.relaunchApp();

  expect(app.getPhase(book)).toBe('done');
  expect(await app.getStoredPdfHashes()).toEqual([book.sha256]);
});
