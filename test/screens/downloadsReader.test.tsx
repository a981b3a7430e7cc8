import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { listInstalledBooks } from '@/lib/downloads/installedBookRepository';
import { PDF_VIEWER_TEST_ID } from '@/test/fakes/pdfViewer';
import { pressButton } from '@/test/support/pressControl';
import { getViewer } from '@/test/support/renderReader';

import { expectAnnouncement, setUpDownloadScreens } from './downloadsSteps';

const { app, renderScreen } = setUpDownloadScreens();
const findViewer = () => screen.findByTestId(PDF_VIEWER_TEST_ID);
let book;

beforeEach(async () => {
  book = await app.publishBook();
});

it('shows the size of a book that it fetches over mobile data', async () => {
  app.platform.network.setState({ isCellular: true });
  app.server.setFault({ type: 'stall' }, { pathPattern: book.pdfPath });

  await renderScreen('/reader/psalms', { settings: { wifiOnly: true } });

  expect(await screen.findByText('Using mobile data for this 312 KB book')).toBeVisible();
});

it.each(['cover', 'thumbnails'])('opens a book while the request for its %s hangs', async (pathPattern) => {
  app.server.setFault({ type: 'stall' }, { pathPattern });

  await renderScreen('/reader/psalms');

  expect(await findViewer()).toBeVisible();
});

it('opens a download offline when only its thumbnails are missing', async () => {
  app.server.setFault({ type: 'unavailable' }, { pathPattern: 'thumbnails' });
  await app.downloadBook(book);
  app.platform.network.setState({ isConnected: false });

  await renderScreen('/reader/psalms');

  expect(await findViewer()).toBeVisible();
});

it('returns to Book Detail on Cancel', async () => {
  app.server.setFault({ type: 'stall' }, { pathPattern: book.pdfPath });
  await renderScreen('/book/psalms');
  await pressButton('Read');

  await pressButton('Cancel');

  expect(await screen.findByRole('button', { name: 'Download' })).toBeVisible();
});

it('announces why a book could not be fetched', async () => {
  app.fileStore.setFreeByteCount(0);

  await renderScreen('/reader/psalms');

  await expectAnnouncement('Not enough storage');
});

it('opens the book on Retry after a failure', async () => {
  app.server.setFault({ type: 'changedByte' }, { pathPattern: book.pdfPath, count: 1 });
  await renderScreen('/reader/psalms');
  await screen.findByRole('heading', { name: 'The file arrived damaged' });

  await pressButton('Retry');

  expect(await findViewer()).toBeVisible();
});

it('installs the book on reconnect after "Download when online"', async () => {
  app.platform.network.setState({ isConnected: false });
  await renderScreen('/reader/psalms');
  await screen.findByRole('heading', { name: "This book isn't downloaded" });
  await pressButton('Download when online');
  await screen.findByText('It will download when you are back online.');

  app.platform.network.setState({ isConnected: true });

  await waitFor(async () => expect(await listInstalledBooks(app.services.libraryDatabase)).toEqual([book]));
});

it('replaces a file that the viewer rejects with "Download again"', async () => {
  await app.downloadBook(book);
  await renderScreen('/reader/psalms');
  const viewer = await findViewer();
  const rejectedUri = viewer.props.uri;
  fireEvent(viewer, 'error', new Error('Load pdf failed'));
  await screen.findByRole('heading', { name: "This file can't be opened" });

  await pressButton('Download again');

  await waitFor(() => expect(getViewer().props.uri).not.toBe(rejectedUri));
});

it('opens the download of an unpublished book', async () => {
  await app.downloadBook(book);
  app.server.unpublishBook(book.id);
  await app.refreshCatalog();

  await renderScreen('/reader/psalms');

  expect(await findViewer()).toBeVisible();
});

it('shows that an unknown book is no longer available', async () => {
  await renderScreen('/reader/unknown');

  expect(await screen.findByRole('heading', { name: 'Book no longer available' })).toBeVisible();
});
