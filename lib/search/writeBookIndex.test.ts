import { createTestServices } from '@/test/fakes/platform';
import { indexBook, listHits } from '@/test/support/searchIndex';

import { deleteAllEntries, deleteObsoleteBatch, getIndexByteCount, markBooksObsolete } from './indexRepository';
import { searchPages } from './searchPages';

/** Long enough for several batches, both to write and to delete. */
const LONG_BOOK = Array(300).fill('grace and peace '.repeat(50));

let database;

beforeEach(async () => {
  database = (await createTestServices()).searchDatabase;
});

it('answers searches while a book is written, with none or all of its pages', async () => {
  const pageCounts = [];

  const indexing = indexBook(database, 'book', LONG_BOOK);
  while (!pageCounts.at(-1)) pageCounts.push((await searchPages(database, 'grace')).totalPageCount);
  await indexing;

  expect(pageCounts.length).toBeGreaterThan(5);
  expect(pageCounts.at(-1)).toBe(300);
});

it('replaces the earlier text of a book', async () => {
  await indexBook(database, 'book', ['grace']);

  await indexBook(database, 'book', ['preface', 'grace']);

  expect(await listHits(database, 'grace')).toEqual(['book:2']);
});

it('keeps the earlier text when the disk fills up during a write', async () => {
  await indexBook(database, 'book', ['grace']);
  await database.runScript('PRAGMA max_page_count = 60');

  await expect(indexBook(database, 'book', LONG_BOOK)).rejects.toThrow('full');

  expect(await listHits(database, 'grace')).toEqual(['book:1']);
});

it('deletes every row of an obsolete book and no other', async () => {
  await indexBook(database, 'obsolete', LONG_BOOK);
  await indexBook(database, 'current', ['grace']);
  await markBooksObsolete(database, ['obsolete']);

  while (await deleteObsoleteBatch(database));

  for (const table of ['indexEntries', 'pageTexts', 'pageIndex']) {
    expect(await database.runQuery(`SELECT count(*) AS rowCount FROM ${table}`)).toEqual([{ rowCount: 1 }]);
  }
});

it('shrinks to its empty size when all entries are deleted', async () => {
  const emptyByteCount = await getIndexByteCount(database);
  await indexBook(database, 'book', LONG_BOOK);

  await deleteAllEntries(database);

  expect(await getIndexByteCount(database)).toBe(emptyByteCount);
});
