import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { BookRow } from '@/components/catalog/BookRow';
import { listInstalledBooks } from '@/lib/downloads/installedBookRepository';
import { setFaultAfterFirstRange } from '@/test/support/downloadRequests';
import { pressButton } from '@/test/support/pressControl';

import { DOWNLOADS_PATH, setUpDownloadScreens } from './downloadsSteps';

// The real component, wrapped to count its renders.
jest.mock('@/components/catalog/BookRow', () => ({
  BookRow: jest.fn(jest.requireActual('@/components/catalog/BookRow').BookRow),
}));

const { app, renderScreen } = setUpDownloadScreens();

async function queuePausedBooks(count: number) {
  const books = await app.publishBooks(count);
  app.platform.network.setState({ isConnected: false });
  await app.downloads.requestDownloads(books);
  await app.downloads.sendCommand({ type: 'pause' });
  app.platform.network.setState({ isConnected: true });
  return books;
}

it('shows the empty state when there are no downloads', async () => {
  await renderScreen(DOWNLOADS_PATH);

  expect(await screen.findByRole('heading', { name: 'No downloads yet' })).toBeVisible();
});

it('shows the bytes, percent and time left of a running download', async () => {
  const [book] = await queuePausedBooks(1);
  setFaultAfterFirstRange(app.server, book, { type: 'stall' });
  await renderScreen(DOWNLOADS_PATH);

  await pressButton(`Resume ${book.title}`);

  expect(await screen.findByText('262 of 312 KB')).toBeVisible();
  expect(screen.getByText('84%')).toBeVisible();
  expect(screen.getByText(/^\d+ sec left$/)).toBeVisible();
});

it('renders only the row whose download has progressed', async () => {
  const [book] = await queuePausedBooks(2);
  await app.downloadBook(await app.publishBook());
  setFaultAfterFirstRange(app.server, book, { type: 'stall' });
  const finishWrite = app.suspendFileOperation('appendBytes');
  await renderScreen(DOWNLOADS_PATH);
  await pressButton(`Resume ${book.title}`);
  await screen.findByText('Downloading');
  await screen.findByText('Search index');
  BookRow.mockClear();

  finishWrite();
  await screen.findByText('84%');

  expect(new Set(BookRow.mock.calls.map(([props]) => props.book.id))).toEqual(new Set([book.id]));
});

it.each([
  ['Waiting for a connection', { isConnected: false }],
  ['Waiting for Wi-Fi', { isCellular: true }],
])('says "%s" on a row that cannot start', async (expectedText, networkState) => {
  await queuePausedBooks(1);
  app.platform.network.setState(networkState);
  await renderScreen(DOWNLOADS_PATH, { settings: { wifiOnly: true } });

  await pressButton('Resume all');

  expect(await screen.findByText(expectedText)).toBeVisible();
});

it.each([
  ['Pause Book book-0', 1],
  ['Pause all', 3],
])('"%s" pauses %d of three rows', async (buttonName, expectedCount) => {
  app.server.setFault({ type: 'stall' }, { pathPattern: '.pdf' });
  await app.downloads.requestDownloads(await app.publishBooks(3));
  await renderScreen(DOWNLOADS_PATH);

  await pressButton(buttonName);

  expect(await screen.findAllByText('Paused')).toHaveLength(expectedCount);
});

it.each([DOWNLOADS_PATH, '/book/psalms'])('completes a failed download with the Retry button at %s', async (path) => {
  const book = await app.publishBook();
  app.server.setFault({ type: 'changedByte' }, { count: 1 });
  await app.downloadBook(book);
  await renderScreen(path);
  await screen.findByText('The file arrived damaged');

  fireEvent.press(screen.getByText('Retry'));

  await waitFor(async () => expect(await listInstalledBooks(app.services.libraryDatabase)).toEqual([book]));
});

describe('with two downloaded books', () => {
  let books;

  beforeEach(async () => {
    books = await app.publishBooks(2);
    for (const book of books) await app.downloadBook(book);
  });

  it('shows the space that their PDFs and images use', async () => {
    await renderScreen(DOWNLOADS_PATH);

    expect(await screen.findByText('626 KB')).toBeVisible();
    expect(screen.getAllByText('313 KB')).toHaveLength(2);
  });

  it('removes one from its menu after confirmation', async () => {
    await renderScreen(DOWNLOADS_PATH);
    await pressButton(`More options for ${books[0].title}`);
    await pressButton('Remove download');

    await pressButton('Remove');

    await waitFor(() => expect(screen.queryAllByText(books[0].title)).toHaveLength(0));
    expect(await screen.findByText(books[1].title)).toBeVisible();
  });

  it('marks one that has been unpublished', async () => {
    app.server.unpublishBook(books[0].id);

    await renderScreen(DOWNLOADS_PATH);

    expect(await screen.findByText('Book no longer available')).toBeVisible();
  });

  it('shows the count and size of their updates', async () => {
    await Promise.all(books.map((book) => app.publishUpdate(book, { fileSize: 600_000 })));

    await renderScreen(DOWNLOADS_PATH);

    expect(await screen.findByText('2 updates')).toBeVisible();
    expect(screen.getByText('1.2 MB')).toBeVisible();
    expect(screen.getAllByText('Update available')).toHaveLength(2);
  });

  it('replaces both with Update all', async () => {
    const newBooks = await Promise.all(books.map((book) => app.publishUpdate(book)));
    await renderScreen(DOWNLOADS_PATH);

    await pressButton('Update all');

    const expectedHashes = new Set(newBooks.map((book) => book.sha256));
    await waitFor(async () => expect(new Set(await app.getStoredPdfHashes())).toEqual(expectedHashes));
  });
});
