import { createTestServices } from '@/test/fakes/platform';
import { indexBook, listHits, LONG_BOOK_TEXTS } from '@/test/support/searchIndex';

import { searchPages } from './searchPages';

let database;

beforeEach(async () => {
  database = (await createTestServices()).searchDatabase;
});

it('answers searches while a book is written, with none or all of its pages', async () => {
  const pageCounts = [];

  const indexing = indexBook(database, 'book', LONG_BOOK_TEXTS);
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

  await expect(indexBook(database, 'book', LONG_BOOK_TEXTS)).rejects.toThrow('full');

  expect(await listHits(database, 'grace')).toEqual(['book:1']);
});
