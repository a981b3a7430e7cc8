import { createBook } from '@/test/factories/book';

import { selectHistoryShelves } from './homeShelves';

function createState(bookId: string, overrides = {}) {
  return { bookId, lastPage: 37, pageCount: 240, updatedAt: 1, lastOpenedAt: 1, ...overrides };
}

function selectShelfIds(states, publishedIds = states.map(({ bookId }) => bookId)) {
  const shelves = selectHistoryShelves(
    states,
    publishedIds.map((id) => createBook({ id, pageCount: states[0].pageCount })),
    [],
  );
  return {
    continueReading: shelves.continueReading.map(({ book }) => book.id),
    recentlyViewed: shelves.recentlyViewed.map(({ id }) => id),
  };
}

it.each([
  [1, 240, ['agpeya']],
  [239, 240, ['agpeya']],
  [240, 240, []],
  [1, 1, []],
])('at page %i of %i, Continue Reading holds %j', (lastPage, pageCount, expectedIds) => {
  expect(selectShelfIds([createState('agpeya', { lastPage, pageCount })]).continueReading).toEqual(expectedIds);
});

it('orders Recently Viewed by when each book was opened on this device', () => {
  const states = [
    createState('synced', { updatedAt: 9, lastOpenedAt: null }),
    createState('earlier', { updatedAt: 8, lastOpenedAt: 1 }),
    createState('later', { lastOpenedAt: 2 }),
  ];

  expect(selectShelfIds(states).recentlyViewed).toEqual(['later', 'earlier']);
});

it('caps the shelves at 10 and 20 books after removing unpublished ones', () => {
  const publishedIds = Array.from({ length: 25 }, (_value, index) => `book-${index}`);
  const states = ['unpublished', ...publishedIds].map((id) => createState(id));

  expect(selectShelfIds(states, publishedIds)).toEqual({
    continueReading: publishedIds.slice(0, 10),
    recentlyViewed: publishedIds.slice(0, 20),
  });
});
