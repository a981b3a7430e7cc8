import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '@/test/support/pressControl';

import { setUpDownloadScreens } from './downloadsSteps';

const { app, renderScreen } = setUpDownloadScreens();

it('starts a waiting download when "Download on Wi-Fi only" is turned off', async () => {
  const book = await app.publishBook();
  app.platform.network.setState({ isCellular: true });
  await app.services.settings.updateSettings({ wifiOnly: true });
  await app.downloads.requestDownloads([book]);
  await renderScreen('/settings');

  fireEvent.press(await screen.findByRole('switch', { name: 'Download on Wi-Fi only', checked: true }));

  await waitFor(async () => expect(await app.getStoredPdfHashes()).toEqual([book.sha256]));
});

it('removes all downloads and leaves notes, bookmarks and progress', async () => {
  const { userDatabase } = app.services;
  const readUserRecords = () =>
    Promise.all(
      ['notes', 'bookmarks', 'readingStates'].map((table) => userDatabase.runQuery(`SELECT * FROM ${table}`)),
    );
  await app.downloadBook(await app.publishBook());
  await userDatabase.runScript(`
    INSERT INTO notes (id, bookId, page, text, createdAt, updatedAt) VALUES ('note', 'psalms', 1, 'Selah', 1, 1);
    INSERT INTO bookmarks (id, bookId, page, createdAt, updatedAt) VALUES ('bookmark', 'psalms', 1, 1, 1);
    INSERT INTO readingStates (bookId, lastPage, pageCount, updatedAt) VALUES ('psalms', 1, 1, 1);`);
  const expectedRecords = await readUserRecords();
  await renderScreen('/settings');

  await pressButton('Remove all downloads');
  await pressButton('Remove');

  await waitFor(async () => expect(await app.getStoredState()).toEqual({ rows: [], fileNames: [] }));
  expect(await readUserRecords()).toEqual(expectedRecords);
});

it('warns before "Remove all downloads" deletes a book that cannot be downloaded again', async () => {
  const book = await app.publishBook();
  await app.downloadBook(book);
  app.server.unpublishBook(book.id);
  await renderScreen('/settings');

  await pressButton('Remove all downloads');

  expect(await screen.findByText(/^Some of these books have left the library/)).toBeVisible();
});

describe('with a downloaded book and a cached one', () => {
  let installedBook;

  beforeEach(async () => {
    installedBook = await app.publishBook({ id: 'installed', fileSize: 200_000 });
    const cachedBook = await app.publishBook({ id: 'cached', fileSize: 70_000 });
    app.downloads.openBook(cachedBook);
    await Promise.all([app.downloadBook(installedBook), app.waitUntilSettled(cachedBook)]);
  });

  it('shows storage by kind, images included', async () => {
    await renderScreen('/settings');

    await pressButton(/Storage used/);

    expect(await screen.findByText('201 KB')).toBeVisible();
    expect(screen.getByRole('button', { name: /Remove books read online/ })).toHaveTextContent(/70\.9 KB/);
  });

  it('clears only the cached book', async () => {
    await renderScreen('/settings/storage');

    await pressButton(/Remove books read online/);
    await pressButton('Remove');

    await waitFor(async () => expect(await app.getStoredPdfHashes()).toEqual([installedBook.sha256]));
  });
});
