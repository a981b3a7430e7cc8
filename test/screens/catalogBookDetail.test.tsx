import { fireEvent, screen } from '@testing-library/react-native';

import type { FaultServer } from '@/dev/fault-server';
import { saveLastPage } from '@/lib/reading/readingStateRepository';
import { createTestServices } from '@/test/fakes/platform';
import { pressButton, pressControl } from '@/test/support/pressControl';
import { renderApp } from '@/test/support/renderApp';

import { expectTitles, startCatalogServer } from './catalogSteps';

let server: FaultServer;

beforeEach(async () => {
  server = await startCatalogServer();
});

afterEach(() => server.close());

function renderBookDetail(bookId: string) {
  return renderApp({ path: `/book/${bookId}`, serverUrl: server.url });
}

it("shows the book's details", async () => {
  await renderBookDetail('incarnation');

  await screen.findByRole('heading', { name: 'On the Incarnation' });
  for (const text of ['Nitria Press', 'Church Fathers', 'English', '240', '84 KB', 'Jan 4, 2027']) {
    expect(screen.getByText(text)).toBeVisible();
  }
});

it.each([
  ['Nitria Press', ['On the Incarnation', 'La prière du cœur']],
  ['Church Fathers', ['On the Incarnation', 'The Life of Antony']],
])('opens the Library filtered by %s', async (linkName, expectedTitles) => {
  await renderBookDetail('incarnation');

  await pressControl('link', linkName);

  await expectTitles(expectedTitles);
});

it("replaces the Library's earlier search when the same author is pressed again", async () => {
  await renderBookDetail('incarnation');
  await pressControl('link', 'Nitria Press');
  fireEvent.changeText(await screen.findByLabelText('Title or author'), 'coeur');
  await expectTitles(['La prière du cœur']);
  await pressButton('La prière du cœur, Nitria Press');

  await pressControl('link', 'Nitria Press');

  await expectTitles(['On the Incarnation', 'La prière du cœur']);
});

it("replaces the Library's author filter when a category is pressed", async () => {
  await renderBookDetail('incarnation');
  await pressControl('link', 'Nitria Press');
  await expectTitles(['On the Incarnation', 'La prière du cœur']);
  await pressButton('On the Incarnation, Nitria Press');

  await pressControl('link', 'Church Fathers');

  await expectTitles(['On the Incarnation', 'The Life of Antony']);
});

it('shows the reading position within the current page count', async () => {
  const services = await createTestServices({ serverUrl: server.url });
  await saveLastPage(services.userDatabase, { ...server.books[0], pageCount: 100 }, 37);

  await renderApp({ ...services, path: '/book/incarnation' });

  expect(await screen.findByText('Page 37 of 240')).toBeVisible();
});

it('shows a notice when a book has no searchable text', async () => {
  await renderBookDetail('icons');

  expect(await screen.findByText('This book has no searchable text')).toBeVisible();
});

it('shows the unavailable state for a book outside the catalog', async () => {
  await renderBookDetail('withdrawn');

  expect(await screen.findByRole('heading', { name: 'Book no longer available' })).toBeVisible();
});

it('still offers to read an unpublished book that is downloaded', async () => {
  const platform = await renderBookDetail('incarnation');
  await pressButton('Download');
  await screen.findByRole('button', { name: 'Remove download' });
  screen.unmount();
  server.unpublishBook('incarnation');

  await renderApp({ ...platform, path: '/book/incarnation' });

  expect(await screen.findByText('Book no longer available')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Read' })).toBeEnabled();
});
