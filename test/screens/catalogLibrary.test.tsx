import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import type { FaultServer } from '@/dev/fault-server';
import { pressButton, pressControl } from '@/test/support/pressControl';
import { renderApp } from '@/test/support/renderApp';

import { ALL_TITLES, expectTitles, startCatalogServer } from './catalogSteps';

let server: FaultServer;

beforeAll(async () => {
  server = await startCatalogServer();
});

afterAll(() => server.close());

async function renderLibrary(options = {}) {
  await renderApp({ path: '/library', serverUrl: server.url, ...options });
  await expectTitles(ALL_TITLES);
}

it.each([
  ['priere', ['La prière du cœur']],
  ['pharos', ['The Life of Antony']],
])('finds books by title or author for %j', async (query, expectedTitles) => {
  await renderLibrary();

  fireEvent.changeText(screen.getByLabelText('Title or author'), query);

  await expectTitles(expectedTitles);
});

it('restores every book from "No books match"', async () => {
  await renderLibrary();
  fireEvent.changeText(screen.getByLabelText('Title or author'), 'pachomios');
  await screen.findByRole('heading', { name: 'No books match' });

  await pressButton('Clear filters');

  await expectTitles(ALL_TITLES);
});

it('sorts by title, ignoring articles', async () => {
  await renderLibrary();

  await pressButton('Sort by: Date added');
  await pressControl('radio', 'Title');

  await expectTitles(['Coptic Icons', 'The Life of Antony', 'On the Incarnation', 'La prière du cœur']);
});

it('lists each category once, translated and counted', async () => {
  await renderLibrary({ settings: { uiLanguage: 'nl' } });

  await pressButton('Categorie');

  const options = await screen.findAllByRole('checkbox');
  expect(options).toHaveLength(3);
  expect(options[2]).toHaveTextContent(/Kerkvaders.*2 boeken/);
});

it('filters by the options that are checked in a sheet', async () => {
  await renderLibrary();

  await pressButton('Author');
  await pressControl('checkbox', 'Pharos Press');
  await pressControl('checkbox', 'Scetis Press');
  await pressButton('Show 2 books');

  await expectTitles(['The Life of Antony', 'Coptic Icons']);
});

it('searches the list of authors', async () => {
  await renderLibrary();
  await pressButton('Author');

  fireEvent.changeText(await screen.findByLabelText('Search authors'), 'NITR');

  expect(screen.getByRole('checkbox')).toHaveTextContent(/Nitria Press/);
});

it('removes a filter through its chip', async () => {
  await renderApp({ path: '/library?language=fr', serverUrl: server.url });
  await expectTitles(['La prière du cœur']);

  await pressButton('Remove filter French');

  await expectTitles(ALL_TITLES);
});

it.each([
  [390, 1, 3],
  [390, 1.5, 2],
  [320, 2, 1],
  [1180, 1, 6],
])('at %i dp and font scale %d, has %i columns', async (width, fontScale, expectedColumnCount) => {
  await renderLibrary({ window: { width, fontScale } });

  expect(screen.UNSAFE_getByType(FlatList).props.numColumns).toBe(expectedColumnCount);
});
