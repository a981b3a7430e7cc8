import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { THEME_COLORS } from '@/constants/colors';
import { PDF_VIEWER_TEST_ID } from '@/test/fakes/pdfViewer';
import { createTestPlatform } from '@/test/fakes/platform';
import { pressButton } from '@/test/support/pressControl';
import { renderApp } from '@/test/support/renderApp';
import { waitUntil } from '@/test/support/waitUntil';

import { startSearchServer, typeQuery } from './searchSteps';

let server;

beforeEach(async () => {
  server = await startSearchServer();
});

afterEach(() => server.close());

const renderSearch = (options) => renderApp({ path: '/search', serverUrl: server.url, ...options });

describe('hits', () => {
  it('shows the book, the page and the highlighted original text', async () => {
    await renderSearch();

    await typeQuery('humility');

    expect(await screen.findByRole('button', { name: /Page 2/ })).toHaveTextContent(
      /He learned Humility in the desert/,
    );
    expect(screen.getByRole('button', { name: /Sayings/ })).toHaveTextContent(/Found on 1 page/);
    expect(screen.getByText('Humility')).toHaveStyle({ backgroundColor: THEME_COLORS.light.highlight });
  });

  it('opens the Reader at the page of a hit', async () => {
    await renderSearch();
    await typeQuery('humility');

    await pressButton(/Page 2/);

    expect(await screen.findByTestId(PDF_VIEWER_TEST_ID)).toHaveProp('page', 2);
  });

  it('shows the total count when the hit limits omit pages', async () => {
    await renderSearch();

    await typeQuery('mercy');

    expect(await screen.findByText(/^Showing 20 of 25 matching pages/)).toBeVisible();
  });

  it('expands the hits of a book', async () => {
    await renderSearch();
    await typeQuery('mercy');

    await pressButton('Show the first 20');

    expect(await screen.findByText('Page 5')).toBeVisible();
  });

  it.each([
    ['', 'Find a word or phrase'],
    ['رَّ', 'Keep typing'],
    ['xylophone', 'No pages match'],
  ])('shows for the query "%s" the state "%s"', async (query, expectedTitle) => {
    await renderSearch();

    await typeQuery(query);

    expect(await screen.findByRole('heading', { name: expectedTitle })).toBeVisible();
  });

  it('discards a slow query that a later one has replaced', async () => {
    let finishSlowQuery;
    const { openDatabase } = createTestPlatform();
    const connection = await openDatabase('search');
    const { runQuery } = connection;
    connection.runQuery = async (sql, parameters) => {
      if (parameters?.[0] === '"mercy"') await new Promise((resolve) => (finishSlowQuery = resolve));
      return runQuery(sql, parameters);
    };
    await renderSearch({ openDatabase });
    await screen.findByText('Find a word or phrase');
    await typeQuery('endures');
    await screen.findByText('Found on 25 pages');
    await typeQuery('mercy');
    await waitUntil(() => finishSlowQuery);
    await typeQuery('h');
    await screen.findByText('Keep typing');

    finishSlowQuery();
    await typeQuery('humility');

    expect(await screen.findByText(/^Found on/)).toHaveTextContent('Found on 1 page');
  });
});

describe('a book that is indexed while hits are being read', () => {
  beforeEach(async () => {
    const { textPath } = server.publishBook({ id: 'late', pageTexts: Array(30).fill('mercy') });
    server.setFault({ type: 'stall' }, { pathPattern: textPath });
    await renderSearch();
    await typeQuery('mercy');
    await pressButton('Show the first 20');
    server.clearFaults();
    await screen.findByText('More books can be searched now');
  });

  it('does not change the hits', () => {
    expect(screen.getByText(/^Showing 20 of 25/)).toBeVisible();
  });

  it('is included after "Update results"', async () => {
    await pressButton('Update results');

    expect(await screen.findByText(/^Showing 40 of 55/)).toBeVisible();
  });
});

describe('recent searches', () => {
  beforeEach(async () => {
    await renderSearch();
    await typeQuery('humility');
    await screen.findByText('Page 2');
    fireEvent(screen.getByRole('searchbox'), 'submitEditing');
    await pressButton('Clear text');
    await screen.findByText('Recent searches');
  });

  it('repeats a submitted query', async () => {
    await pressButton('humility');

    expect(await screen.findByText('Page 2')).toBeVisible();
  });

  it('clears them', async () => {
    await pressButton('Clear');

    expect(await screen.findByText('Find a word or phrase')).toBeVisible();
  });

  it('restores them with Undo', async () => {
    await pressButton('Clear');
    await screen.findByText('Find a word or phrase');

    await pressButton('Undo');

    expect(await screen.findByRole('button', { name: 'humility' })).toBeVisible();
  });
});

describe('Coptic letter panel', () => {
  const emitKeyboardEvent = (eventName) => void act(() => DeviceEventEmitter.emit(eventName, { endCoordinates: {} }));

  beforeEach(async () => {
    await renderSearch();
    await pressButton('Coptic letters');
  });

  afterEach(() => emitKeyboardEvent('keyboardDidHide'));

  it('types a query', async () => {
    for (const key of [...'ⲩϯⲁ', 'Delete a letter', 'Space', 'ⲛ']) await pressButton(key);

    expect(await screen.findByRole('button', { name: /Euchologion/ })).toBeVisible();
    expect(screen.getByRole('searchbox')).toHaveDisplayValue('ⲩϯ ⲛ');
  });

  it('inserts at the caret while the system keyboard is open', async () => {
    const field = screen.getByRole('searchbox');
    await typeQuery('ⲛϯ');
    fireEvent(field, 'focus');
    fireEvent(field, 'selectionChange', { nativeEvent: { selection: { start: 1, end: 1 } } });
    emitKeyboardEvent('keyboardDidShow');

    for (const letter of 'ⲟⲩ') await pressButton(letter);

    expect(field).toHaveDisplayValue('ⲛⲟⲩϯ');
  });
});
