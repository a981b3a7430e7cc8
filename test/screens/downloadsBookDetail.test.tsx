import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '@/test/support/pressControl';

import { DOWNLOADS_PATH, expectAnnouncement, setUpDownloadScreens } from './downloadsSteps';

const { app, renderScreen } = setUpDownloadScreens();
let book;

beforeEach(async () => {
  book = await app.publishBook({ title: 'Psalms' });
});

it('announces a finished download to screen readers', async () => {
  await renderScreen('/book/psalms');

  await pressButton('Download');

  await expectAnnouncement('“Psalms” is downloaded');
});

it('announces a download that completes at once from the reading cache', async () => {
  app.downloads.openBook(book);
  await app.waitUntilSettled(book);
  await renderScreen('/book/psalms');

  await pressButton('Download');

  await expectAnnouncement('“Psalms” is downloaded');
});

it('announces what a new download is waiting for', async () => {
  app.platform.network.setState({ isCellular: true });
  await renderScreen('/book/psalms', { settings: { wifiOnly: true } });

  await pressButton('Download');

  await expectAnnouncement('Waiting for Wi-Fi');
});

describe('a failed download', () => {
  const FAILURE_MESSAGE = "“Psalms” couldn't be downloaded\nThe file isn't in the library";

  beforeEach(() => app.server.setFault({ type: 'notFound' }, { pathPattern: book.pdfPath }));

  it('shows its reason and its remedy', async () => {
    await renderScreen('/book/psalms');

    await pressButton('Download');

    expect(await screen.findByText("The file isn't in the library")).toBeVisible();
    expect(screen.getByText('Refresh the library, then try again.')).toBeVisible();
  });

  it.each([
    ['/book/psalms', 0],
    [DOWNLOADS_PATH, 0],
    ['/library', 1],
  ])('is announced at %s with %d toasts', async (path, expectedToastCount) => {
    app.platform.network.setState({ isConnected: false });
    await app.downloads.requestDownloads([book]);
    await renderScreen(path);
    await screen.findAllByText('Psalms');

    app.platform.network.setState({ isConnected: true });

    await expectAnnouncement(FAILURE_MESSAGE);
    expect(screen.queryAllByText(FAILURE_MESSAGE)).toHaveLength(expectedToastCount);
  });
});

it('offers Download again after Cancel', async () => {
  await app.stallMidTransfer(book);
  await renderScreen('/book/psalms');

  await pressButton('Cancel download of Psalms');

  expect(await screen.findByRole('button', { name: 'Download' })).toBeVisible();
});

it('shows the needed, free and missing space of a refused download', async () => {
  app.fileStore.setFreeByteCount(31_000_000);
  await renderScreen('/book/psalms');

  await pressButton('Download');

  expect(await screen.findByRole('heading', { name: 'Not enough storage' })).toBeVisible();
  expect(screen.getByText('50.3 MB')).toBeVisible();
  expect(screen.getByText('31 MB')).toBeVisible();
  expect(screen.getByText('Free up 19.3 MB, then try again.')).toBeVisible();
});

it('leads from a refused download to the reading cache when that holds the space', async () => {
  const cachedBook = await app.publishBook({ id: 'cached' });
  app.downloads.openBook(cachedBook);
  await app.waitUntilSettled(cachedBook);
  app.fileStore.setFreeByteCount(0);
  await renderScreen('/book/psalms');
  await pressButton('Download');

  await pressButton('Manage downloads');

  expect(await screen.findByRole('button', { name: /Remove books read online/ })).toBeEnabled();
});

it('translates the background notification', async () => {
  await app.stallMidTransfer(book);

  await renderScreen('/book/psalms', { settings: { uiLanguage: 'de' } });

  const expectedNotification = { title: '1 Buch wird heruntergeladen', message: 'Psalms', percent: 83 };
  await waitFor(() => expect(app.platform.backgroundTask.getNotification()).toEqual(expectedNotification));
});

describe('a downloaded book', () => {
  beforeEach(() => app.downloadBook(book));

  it('stays when its removal is not confirmed', async () => {
    await renderScreen('/book/psalms');
    await pressButton('Remove download');

    await pressButton('Cancel');

    expect(await screen.findByRole('button', { name: 'Remove download' })).toBeVisible();
    expect(await app.getStoredPdfHashes()).toEqual([book.sha256]);
  });

  it('counts its images and its unfinished update in the space that removal frees', async () => {
    await app.stallMidTransfer(await app.publishUpdate(book));
    await renderScreen('/book/psalms');

    await pressButton('Remove download');

    expect(await screen.findByText(/^This frees 575 KB/)).toBeVisible();
  });

  it('is removed after confirmation', async () => {
    await renderScreen('/book/psalms');
    await pressButton('Remove download');

    await pressButton('Remove');

    expect(await screen.findByRole('button', { name: 'Download' })).toBeVisible();
  });

  it('is shared under its title', async () => {
    await renderScreen('/book/psalms');

    await pressButton('Share');

    const fileUri = app.fileStore.getUri(`${app.getFile(book).id}.pdf`);
    await waitFor(() => expect(app.platform.sharing.sharedItems).toEqual([{ title: 'Psalms', fileUri }]));
  });

  it('is updated from the "Update available" notice', async () => {
    const newBook = await app.publishUpdate(book);
    await renderScreen('/book/psalms');
    await screen.findByText('Update available');

    await pressButton('Update');

    await waitFor(async () => expect(await app.getStoredPdfHashes()).toEqual([newBook.sha256]));
    expect(screen.queryByText('Update available')).toBeNull();
  });
});
