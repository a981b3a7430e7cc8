import * as fc from 'fast-check';

import { createTestServices } from '@/test/fakes/platform';
import matchingCases from '@/test/fixtures/matchingCases.json';
import { indexBook, listHits } from '@/test/support/searchIndex';

import { findMatch } from './findMatch';
import { deleteAllEntries } from './indexRepository';
import { searchPages } from './searchPages';

let database;

beforeEach(async () => {
  database = (await createTestServices()).searchDatabase;
});

it.each(matchingCases)('$name', async ({ text, query, expectedHighlight }) => {
  await indexBook(database, 'book', [text]);

  expect(await listHits(database, query)).toEqual(expectedHighlight === null ? [] : ['book:1']);
});

it('finds the same pages as a scan with findMatch', async () => {
  const unit = fc.constantFrom(
    ...'abEéßsﬁi -\n."*\0\u00AD',
    ...'ياربأةهَّـﷲ',
    ...'ⲛⲞϯ⳪ν\u0300`',
    'Ж',
    '漢',
    '🙏',
    ' يا ',
  );
  const pageTexts = fc.array(fc.string({ unit, maxLength: 60, size: 'max' }), { minLength: 1, maxLength: 15 });
  const typedQueries = fc.array(fc.string({ unit, maxLength: 5 }));

  const property = fc.asyncProperty(pageTexts, typedQueries, fc.nat(20), async (texts, queries, offset) => {
    await deleteAllEntries(database);
    await indexBook(database, 'book', texts);
    const excerpts = texts.flatMap((text, index) => [text.slice(offset, offset + 2 + index), text.slice(-2)]);

    for (const query of [...queries, ...excerpts]) {
      const expectedHits = texts.flatMap((text, index) => (findMatch(text, query) ? [`book:${index + 1}`] : []));
      expect(await listHits(database, query)).toEqual(expectedHits);
    }
  });

  await fc.assert(property, { seed: 1743, numRuns: 100 });
});

it('returns the original text of a hit', async () => {
  await indexBook(database, 'book', ['Preface', 'وَبِالصَّلاَةِ 🙏']);

  const { books } = await searchPages(database, 'صلاة');

  expect(books).toEqual([{ bookId: 'book', matchingPageCount: 1, hits: [{ page: 2, text: 'وَبِالصَّلاَةِ 🙏' }] }]);
});

it('orders books by their number of matching pages', async () => {
  await indexBook(database, 'few', ['grace']);
  await indexBook(database, 'many', ['grace', 'law', 'grace']);

  expect(await listHits(database, 'grace')).toEqual(['many:1', 'many:3', 'few:1']);
});

it('returns the first 20 hits of a book and counts the rest', async () => {
  await indexBook(database, 'book', Array(30).fill('grace'));

  const [{ hits, matchingPageCount }] = (await searchPages(database, 'grace')).books;

  expect(hits.map(({ page }) => page)).toEqual(Array.from({ length: 20 }, (_value, index) => index + 1));
  expect(matchingPageCount).toBe(30);
});

it('returns 200 hits in total and counts the rest', async () => {
  for (let index = 0; index < 15; index++) await indexBook(database, `book-${index}`, Array(15).fill('grace'));

  const { books, totalPageCount } = await searchPages(database, 'grace');

  expect(books.map(({ hits }) => hits.length)).toEqual([...Array(13).fill(15), 5]);
  expect(totalPageCount).toBe(225);
});

describe('with more than 20,000 matching pages', () => {
  beforeEach(async () => {
    for (const bookId of ['a', 'b', 'c']) await indexBook(database, bookId, Array(7000).fill('amen'));
  });

  it('stops counting', async () => {
    expect(await searchPages(database, 'amen')).toMatchObject({ totalPageCount: 20_000, isCountPartial: true });
  });

  it('omits the book whose count is incomplete', async () => {
    const { books } = await searchPages(database, 'amen');

    expect(books.map(({ matchingPageCount }) => matchingPageCount)).toEqual([7000, 7000]);
  });
});

it.each(['grace', 'gr'])('searches only the given book for "%s"', async (query) => {
  for (const bookId of ['first', 'second', 'third']) await indexBook(database, bookId, ['grace']);

  expect(await listHits(database, query, { bookId: 'second' })).toEqual(['second:1']);
});

it('returns up to 200 hits within one book', async () => {
  await indexBook(database, 'book', Array(250).fill('grace'));

  expect(await listHits(database, 'grace', { bookId: 'book' })).toHaveLength(200);
});

it('finds nothing within a book that is not indexed', async () => {
  await indexBook(database, 'book', ['grace']);

  expect(await listHits(database, 'grace', { bookId: 'other' })).toEqual([]);
});

it('finds nothing for two characters in an empty index', async () => {
  expect(await listHits(database, 'gr')).toEqual([]);
});

it('skips a search that is aborted while it waits for the database', async () => {
  const controller = new AbortController();

  const search = searchPages(database, 'grace', { signal: controller.signal });
  controller.abort();

  await expect(search).rejects.toThrow('aborted');
});
