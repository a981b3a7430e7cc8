import { createBook } from '@/test/factories/book';
import { createTestServices } from '@/test/fakes/platform';
import { seedCatalog } from '@/test/support/seedCatalog';

import { getBook, getBooks, listBooks } from './catalogRepository';

const OLDEST_BOOK = createBook({ id: 'oldest', addedAt: '2027-01-04' });
const MIDDLE_BOOK = createBook({ id: 'middle', addedAt: '2027-01-04T10:00:00+02:00' });
const NEWEST_BOOK = createBook({ id: 'newest', addedAt: '2027-01-04T09:00:00Z' });

async function createSeededDatabase() {
  const { libraryDatabase } = await createTestServices();
  await seedCatalog(libraryDatabase, [MIDDLE_BOOK, OLDEST_BOOK, NEWEST_BOOK]);
  return libraryDatabase;
}

it('lists the newest books by instant, whatever the format of their dates', async () => {
  const database = await createSeededDatabase();

  expect(await listBooks(database, 2)).toEqual([NEWEST_BOOK, MIDDLE_BOOK]);
});

it('lists the newest books from an index, without sorting the table', async () => {
  const database = await createSeededDatabase();
  const runQuery = jest.spyOn(database, 'runQuery');

  await listBooks(database, 2);

  const [sql, parameters] = runQuery.mock.calls[0];
  expect(await database.runQuery(`EXPLAIN QUERY PLAN ${sql}`, parameters)).toMatchObject([
    { detail: 'SCAN books USING INDEX booksByAddedAt' },
  ]);
});

it('returns books in the requested order and omits unknown ids', async () => {
  const database = await createSeededDatabase();

  expect(await getBooks(database, ['oldest', 'unknown', 'middle'])).toEqual([OLDEST_BOOK, MIDDLE_BOOK]);
});

it('returns null for an unknown id', async () => {
  const database = await createSeededDatabase();

  expect(await getBook(database, 'unknown')).toBeNull();
});
