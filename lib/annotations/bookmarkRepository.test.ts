import { createBook } from '@/test/factories/book';
import { createTestServices } from '@/test/fakes/platform';

import { MAX_BOOKMARKS_PER_BOOK } from './annotation';
import { listBookmarks, renameBookmark, setBookmarkDeleted, toggleBookmark } from './bookmarkRepository';

const book = createBook({ pageCount: 700 });
const pageFiveKey = { bookId: book.id, page: 5 };

let services;

beforeEach(async () => {
  services = await createTestServices();
});

afterEach(() => jest.restoreAllMocks());

async function fillBookmarks() {
  for (let page = 1; page <= MAX_BOOKMARKS_PER_BOOK; page++) await toggleBookmark(services, book, page);
}

it('deletes the bookmark of a page that is toggled twice', async () => {
  for (const page of [5, 12, 5]) await toggleBookmark(services, book, page);

  expect(await listBookmarks(services.userDatabase, book.id)).toMatchObject([{ page: 12 }]);
});

it('refuses a bookmark beyond the limit', async () => {
  await fillBookmarks();

  const result = await toggleBookmark(services, book, 600);

  expect(result).toBe('limitReached');
  expect(await listBookmarks(services.userDatabase, book.id)).toHaveLength(MAX_BOOKMARKS_PER_BOOK);
});

it('applies the limit to each book separately', async () => {
  await fillBookmarks();

  expect(await toggleBookmark(services, createBook({ id: 'other' }), 1)).toBe('added');
});

describe('a labelled bookmark', () => {
  beforeEach(async () => {
    await toggleBookmark(services, book, 5);
    await renameBookmark(services.userDatabase, pageFiveKey, ' The Fall ');
  });

  it('keeps its label when it is deleted and restored', async () => {
    await setBookmarkDeleted(services.userDatabase, pageFiveKey, true);
    await setBookmarkDeleted(services.userDatabase, pageFiveKey, false);

    expect(await listBookmarks(services.userDatabase)).toMatchObject([{ label: 'The Fall' }]);
  });

  it('keeps its label when it is toggled off and on', async () => {
    await toggleBookmark(services, book, 5);
    await toggleBookmark(services, book, 5);

    expect(await listBookmarks(services.userDatabase)).toMatchObject([{ label: 'The Fall' }]);
  });

  it('returns to the default label when given a blank one', async () => {
    await renameBookmark(services.userDatabase, pageFiveKey, '  ');

    expect(await listBookmarks(services.userDatabase)).toMatchObject([{ label: null }]);
  });

  it('rejects a label of 61 characters', async () => {
    await expect(renameBookmark(services.userDatabase, pageFiveKey, 'x'.repeat(61))).rejects.toThrow('at most 60');
  });

  it('gets a later updatedAt even when the clock is behind', async () => {
    const [previous] = await listBookmarks(services.userDatabase);
    jest.spyOn(Date, 'now').mockReturnValue(1000);

    await renameBookmark(services.userDatabase, pageFiveKey, 'Creation');

    expect(await listBookmarks(services.userDatabase)).toMatchObject([{ updatedAt: previous.updatedAt + 1 }]);
  });
});
