import { fireEvent, screen, within } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import { RefreshControl } from 'react-native';

import type { FaultServer } from '@/dev/fault-server';
import { refreshCatalog } from '@/lib/catalog/refreshCatalog';
import { saveLastPage } from '@/lib/reading/readingStateRepository';
import { createTestServices } from '@/test/fakes/platform';
import { pressButton } from '@/test/support/pressControl';
import { renderApp } from '@/test/support/renderApp';

import { ALL_TITLES, expectTitles, startCatalogServer } from './catalogSteps';

let server: FaultServer;
let services;

beforeEach(async () => {
  server = await startCatalogServer();
  services = await createTestServices({ serverUrl: server.url });
});

afterEach(async () => {
  jest.restoreAllMocks();
  await server.close();
});

function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
}

describe('on the first launch', () => {
  it('shows only the Newly Added shelf', async () => {
    await renderApp(services);

    await expectTitles(ALL_TITLES);
    expect(screen.queryByRole('heading', { name: /Continue Reading|Recently Viewed/ })).toBeNull();
  });

  it('loads automatically when an offline device reconnects', async () => {
    services.network.setState({ isConnected: false });
    await renderApp(services);
    await screen.findByRole('heading', { name: 'Connect once to load the library' });

    services.network.setState({ isConnected: true });

    await expectTitles(ALL_TITLES);
  });

  it('offers Retry when the server fails', async () => {
    server.setFault({ type: 'unavailable' }, { count: 1 });
    await renderApp(services);
    await screen.findByRole('heading', { name: "The library isn't responding" });

    await pressButton('Retry');

    await expectTitles(ALL_TITLES);
  });

  it('shows a skeleton while the catalog loads', async () => {
    server.setFault({ type: 'stall' });

    await renderApp(services);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  });

  it('shows the empty state when the catalog has no books', async () => {
    for (const { id } of [...server.books]) server.unpublishBook(id);

    await renderApp(services);

    expect(await screen.findByRole('heading', { name: 'The library has no books yet' })).toBeVisible();
  });
});

describe('with a cached catalog', () => {
  const NEW_BOOK = { id: 'psalmody', title: 'Psalmody', author: 'Nitria Press', addedAt: '2027-01-05' };

  beforeEach(() => refreshCatalog(services));

  it('shows the cache while the refresh is still running', async () => {
    server.publishBook(NEW_BOOK);
    server.setFault({ type: 'stall' });

    await renderApp(services);

    await expectTitles(ALL_TITLES);
  });

  it('adds a new book on pull-to-refresh', async () => {
    server.unpublishBook('icons');
    await renderApp(services);
    await expectTitles(ALL_TITLES.slice(0, -1));
    server.publishBook(NEW_BOOK);

    pullToRefresh();

    await expectTitles(['Psalmody', ...ALL_TITLES.slice(0, -1)]);
  });

  it('reports a failed pull-to-refresh and keeps the books', async () => {
    server.setFault({ type: 'unavailable' });
    await renderApp(services);
    await expectTitles(ALL_TITLES);

    pullToRefresh();

    expect(await screen.findByText(/The library couldn't be refreshed/)).toBeOnTheScreen();
    await expectTitles(ALL_TITLES);
  });

  it('repeats a failed refresh when the app returns to the foreground', async () => {
    server.publishBook(NEW_BOOK);
    server.setFault({ type: 'unavailable' });
    await renderApp(services);
    await expectTitles(ALL_TITLES);
    pullToRefresh();
    await screen.findByText(/The library couldn't be refreshed/);
    services.lifecycle.setState({ isForeground: false });
    server.clearFaults();

    services.lifecycle.setState({ isForeground: true });

    await expectTitles(['Psalmody', ...ALL_TITLES]);
  });

  it('opens the Reader from a Continue Reading card', async () => {
    await saveLastPage(services.userDatabase, server.books[0], 37);
    await renderApp(services);
    const navigate = jest.spyOn(router, 'navigate').mockImplementation();

    await pressButton('Continue reading On the Incarnation, page 37 of 240');

    expect(navigate).toHaveBeenCalledWith({ pathname: '/reader/[bookId]', params: { bookId: 'incarnation' } });
  });

  it.each([
    { lastPage: 200, pageCount: 100, expectedPosition: 'page 1 of 100' },
    { lastPage: 240, pageCount: 300, expectedPosition: 'page 240 of 300' },
  ])('continues at $expectedPosition after an update changes the page count', async (testCase) => {
    await saveLastPage(services.userDatabase, server.books[0], testCase.lastPage);
    server.publishBook({ id: 'incarnation', title: 'On the Incarnation', pageCount: testCase.pageCount });

    await renderApp(services);

    const name = `Continue reading On the Incarnation, ${testCase.expectedPosition}`;
    expect(await screen.findByRole('button', { name })).toBeVisible();
  });

  it('continues in the downloaded version of a shortened book', async () => {
    await saveLastPage(services.userDatabase, server.books[0], 200);
    await renderApp({ ...services, path: '/book/incarnation' });
    await pressButton('Download');
    await screen.findByRole('button', { name: 'Remove download' });
    screen.unmount();
    server.publishBook({ id: 'incarnation', title: 'Abridged', pageCount: 100 });

    await renderApp(services);

    expect(await screen.findByRole('button', { name: 'Continue reading Abridged, page 200 of 240' })).toBeVisible();
  });

  it('removes an unpublished book from Recently Viewed', async () => {
    await saveLastPage(services.userDatabase, server.books[0], 37);
    await saveLastPage(services.userDatabase, server.books[1], 1);
    server.unpublishBook('incarnation');

    await renderApp(services);

    await expectTitles(['La prière du cœur'], within(await screen.findByLabelText('Recently Viewed')));
  });

  it('typesets the title on a cover that fails to load', async () => {
    await renderApp(services);
    const tile = within(await screen.findByRole('button', { name: 'Coptic Icons, Scetis Press' }));

    fireEvent(tile.UNSAFE_getByType(Image), 'error', { error: 'Not found' });

    expect(tile.getAllByText('Coptic Icons', { includeHiddenElements: true })).toHaveLength(2);
  });
});
