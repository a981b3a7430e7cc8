import { screen } from '@testing-library/react-native';

import { openNodeDatabase } from '@/dev/node/database';
import { listBookFiles } from '@/lib/downloads/bookFileRepository';
import { MILLISECONDS_PER_DAY } from '@/lib/units';
import { PDF_VIEWER_TEST_ID } from '@/test/fakes/pdfViewer';
import { createTestPlatform } from '@/test/fakes/platform';
import { pressButton } from '@/test/support/pressControl';
import { renderApp } from '@/test/support/renderApp';
import { waitUntil } from '@/test/support/waitUntil';

import { startSearchServer, typeQuery } from './searchSteps';

let server;
let network;

beforeEach(async () => {
  server = await startSearchServer();
  network = createTestPlatform().network;
});

afterEach(() => server.close());

const renderPath = (path, overrides) => renderApp({ path, serverUrl: server.url, network, ...overrides });
const setTextFault = (type) => server.setFault({ type }, { pathPattern: server.books[0].textPath });

function refreshStaleCatalog() {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + MILLISECONDS_PER_DAY);
  network.setState({ isConnected: true });
  clock.mockRestore();
}

/** Opens in-memory databases that report a file size of `byteCount`. */
function createSizedDatabaseOpener(byteCount) {
  return async () => {
    const { runScript, runQuery } = openNodeDatabase();
    return {
      runScript,
      runQuery: async (sql, parameters) =>
        sql.includes('pragma_page_count') ? [{ byteCount }] : runQuery(sql, parameters),
    };
  };
}

describe('Search tab', () => {
  it('shows the progress of indexing', async () => {
    setTextFault('stall');

    await renderPath('/search');

    expect(await screen.findByText('Indexing 3 of 3 books')).toBeVisible();
  });

  it('finishes indexing after Pause and Resume', async () => {
    setTextFault('stall');
    await renderPath('/search');
    await pressButton('Pause');
    await screen.findByText('Indexing is paused');
    server.clearFaults();

    await pressButton('Resume');
    await typeQuery('humility');

    expect(await screen.findByText('Page 2')).toBeVisible();
  });

  it('stops on mobile data and shows the download size', async () => {
    network.setState({ isCellular: true });

    await renderPath('/search');

    expect(await screen.findByText('3 more books need about 3 MB of mobile data.')).toBeVisible();
    expect(screen.getByRole('heading', { name: 'No books are indexed yet' })).toBeVisible();
  });

  it('indexes on mobile data after Continue', async () => {
    network.setState({ isCellular: true });
    await renderPath('/search');
    await typeQuery('humility');

    await pressButton('Continue');

    expect(await screen.findByText('Page 2')).toBeVisible();
  });

  it('stops above 500 MB of index and shows the remaining size', async () => {
    await renderPath('/search', { openDatabase: createSizedDatabaseOpener(501e6) });

    expect(await screen.findByText('The search index has reached 500 MB')).toBeVisible();
    expect(screen.getByText('3 more books need about 27 MB of storage.')).toBeVisible();
  });

  it('indexes beyond 500 MB after Continue', async () => {
    await renderPath('/search', { openDatabase: createSizedDatabaseOpener(501e6) });
    await typeQuery('humility');

    await pressButton('Continue');

    expect(await screen.findByText('Page 2')).toBeVisible();
  });

  it('continues after a full disk on return to the foreground with free space', async () => {
    const { fileStore, lifecycle } = createTestPlatform();
    fileStore.setFreeByteCount(0);
    await renderPath('/search', { fileStore, lifecycle });
    await screen.findByText('Free up storage to index more books');

    fileStore.setFreeByteCount(1e9);
    lifecycle.setState({ isForeground: true });
    await typeQuery('humility');

    expect(await screen.findByText('Page 2')).toBeVisible();
  });

  it('continues on Retry after the server was unreachable', async () => {
    for (const id of 'abcde') server.publishBook({ id });
    server.setFault({ type: 'unavailable' }, { pathPattern: 'text.json' });
    await renderPath('/search');
    await screen.findByText("The library can't be reached");
    server.clearFaults();

    await pressButton('Retry');
    await typeQuery('humility');

    expect(await screen.findByText('Page 2')).toBeVisible();
  });

  it('offers the hits of a new version that replaced those being read', async () => {
    await renderPath('/search');
    await typeQuery('es');
    await screen.findByRole('button', { name: /Sayings/ });
    await pressButton('Show the first 20');
    server.publishBook({ id: 'sayings', title: 'Sayings', fileSize: 2000, pageTexts: ['Desert', 'Stillness'] });

    refreshStaleCatalog();
    await pressButton('Update results');

    expect(await screen.findByText(/^Showing 22 of 27/)).toBeVisible();
  });

  it('indexes a failed book on Retry', async () => {
    setTextFault('notFound');
    await renderPath('/search');
    await screen.findByText("1 book couldn't be indexed");
    server.clearFaults();

    await pressButton('Retry');
    await typeQuery('humility');

    expect(await screen.findByText('Page 2')).toBeVisible();
  });

  it('shows how many books are searched offline', async () => {
    setTextFault('stall');
    await renderPath('/search');
    await screen.findByText('Indexing 3 of 3 books');

    network.setState({ isConnected: false });

    expect(await screen.findByText('Searching 2 of 3 books.')).toBeVisible();
  });
});

describe('Reader', () => {
  async function openBookSearch(bookId) {
    const platform = await renderPath(`/reader/${bookId}`);
    const libraryDatabase = await platform.openDatabase('library');
    // The end of a transfer retries failed books, which would race with a test's own steps.
    await waitUntil(async () => (await listBookFiles(libraryDatabase))[0]?.status === 'done');
    await pressButton('Search in this book');
  }

  it('indexes its book on mobile data and jumps to a hit', async () => {
    network.setState({ isCellular: true });
    await openBookSearch('sayings');
    await typeQuery('humility');

    await pressButton(/Page 2/);

    expect(screen.getByTestId(PDF_VIEWER_TEST_ID)).toHaveProp('page', 2);
  });

  it('shows the unsearchable state for a scanned book', async () => {
    server.publishBook({ id: 'scan', pageTexts: [''] });

    await openBookSearch('scan');

    expect(await screen.findByRole('heading', { name: 'This book has no searchable text' })).toBeVisible();
  });

  it('shows no hits of a new version in the old one that is still open', async () => {
    await openBookSearch('sayings');
    await screen.findByText('Find a word or phrase');
    server.publishBook({ id: 'sayings', fileSize: 2000, pageTexts: ['Humility'] });

    refreshStaleCatalog();

    expect(await screen.findByRole('heading', { name: 'This book was updated' })).toBeVisible();
  });

  it('retries a text file that failed', async () => {
    setTextFault('notFound');
    network.setState({ isCellular: true });
    await openBookSearch('sayings');
    await screen.findByText("This book couldn't be indexed");
    server.clearFaults();

    await pressButton('Retry');

    expect(await screen.findByText('Find a word or phrase')).toBeVisible();
  });
});

it('clears the index from the storage screen', async () => {
  const platform = await renderPath('/settings/storage');
  const connection = await platform.openDatabase('search');
  const countPages = async () => (await connection.runQuery('SELECT pageKey FROM pageTexts')).length;
  await waitUntil(countPages);

  await pressButton(/Clear search index/);
  await pressButton('Clear index');

  expect(await screen.findByText('Search index cleared')).toBeVisible();
  expect(await countPages()).toBe(0);
});
