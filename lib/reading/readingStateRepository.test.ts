import { createTestServices } from '@/test/fakes/platform';

import { listReadingStates, readResumePage, recordBookOpened, saveLastPage } from './readingStateRepository';

const book = { id: 'incarnation', pageCount: 240 };
let database;

beforeEach(async () => {
  database = (await createTestServices()).userDatabase;
});

it('resumes an unread book at page 1', async () => {
  expect(await readResumePage(database, book)).toBe(1);
});

it('resumes at the saved page', async () => {
  await saveLastPage(database, book, 37);

  expect(await readResumePage(database, book)).toBe(37);
});

it('resumes at page 1 in a version that ends before the saved page', async () => {
  await saveLastPage(database, book, 200);

  expect(await readResumePage(database, { ...book, pageCount: 100 })).toBe(1);
});

it('records a first opening without a page turn', async () => {
  await recordBookOpened(database, book, 1000);

  expect(await listReadingStates(database)).toEqual([
    { bookId: book.id, lastPage: 1, pageCount: 240, updatedAt: 0, lastOpenedAt: 1000 },
  ]);
});

it('changes only lastOpenedAt when a book is reopened', async () => {
  await saveLastPage(database, book, 37, 1000);

  await recordBookOpened(database, book, 2000);

  expect(await listReadingStates(database)).toMatchObject([{ lastPage: 37, updatedAt: 1000, lastOpenedAt: 2000 }]);
});

it('keeps the progress made in a longer version when a shorter version is opened', async () => {
  await saveLastPage(database, book, 200, 1000);

  await recordBookOpened(database, { ...book, pageCount: 100 }, 2000);

  expect(await listReadingStates(database)).toMatchObject([{ lastPage: 200, pageCount: 240, updatedAt: 1000 }]);
});

it.each([
  ['the current time', 9000, 9000],
  ['a later time than before when the clock is behind', 1000, 5001],
])('gives a page turn %s', async (_title, now, expectedUpdatedAt) => {
  await saveLastPage(database, book, 37, 5000);

  await saveLastPage(database, book, 38, now);

  expect(await listReadingStates(database)).toMatchObject([{ lastPage: 38, updatedAt: expectedUpdatedAt }]);
});

it('keeps updatedAt when the stored page is saved again', async () => {
  await saveLastPage(database, book, 37, 1000);

  await saveLastPage(database, book, 37, 2000);

  expect(await listReadingStates(database)).toMatchObject([{ updatedAt: 1000 }]);
});

it('lists states by their latest opening or page turn', async () => {
  await recordBookOpened(database, { ...book, id: 'turned' }, 1000);
  await recordBookOpened(database, { ...book, id: 'opened-earlier' }, 2000);
  await saveLastPage(database, { ...book, id: 'turned' }, 5, 3000);
  await recordBookOpened(database, { ...book, id: 'opened-later' }, 4000);

  const states = await listReadingStates(database);

  expect(states.map(({ bookId }) => bookId)).toEqual(['opened-later', 'turned', 'opened-earlier']);
});
