import { createTestServices } from '@/test/fakes/platform';
import { indexBook, LONG_BOOK_TEXTS } from '@/test/support/searchIndex';

import { deleteAllEntries, deleteObsoleteBatch, getIndexByteCount, markBooksObsolete } from './indexRepository';

let database;

beforeEach(async () => {
  database = (await createTestServices()).searchDatabase;
});

async function deleteObsoleteBatches() {
  let hasDeletedBatch = true;
  while (hasDeletedBatch) hasDeletedBatch = await deleteObsoleteBatch(database);
}

it.each(['indexEntries', 'pageTexts', 'pageIndex'])("deletes only an obsolete book's rows from %s", async (table) => {
  await indexBook(database, 'obsolete', LONG_BOOK_TEXTS);
  await indexBook(database, 'current', ['grace']);

  await markBooksObsolete(database, ['obsolete']);
  await deleteObsoleteBatches();

  expect(await database.runQuery(`SELECT count(*) AS rowCount FROM ${table}`)).toEqual([{ rowCount: 1 }]);
});

it('shrinks to its empty size when all entries are deleted', async () => {
  const emptyByteCount = await getIndexByteCount(database);
  await indexBook(database, 'book', LONG_BOOK_TEXTS);

  await deleteAllEntries(database);

  expect(await getIndexByteCount(database)).toBe(emptyByteCount);
});
