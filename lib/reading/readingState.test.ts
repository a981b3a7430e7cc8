import { getResumePage } from './readingState';

it.each([
  ['keeps a page within the book', { lastPage: 37, pageCount: 240 }, 240, 37],
  ['keeps a page that a shortened book still has', { lastPage: 100, pageCount: 240 }, 100, 100],
  ['resets a page that a shortened book has lost', { lastPage: 101, pageCount: 240 }, 100, 1],
  ['clamps a page beyond the end of an unchanged book', { lastPage: 300, pageCount: 240 }, 240, 240],
  ['clamps a page below 1', { lastPage: 0, pageCount: 240 }, 240, 1],
])('getResumePage %s', (_title, state, pageCount, expectedPage) => {
  expect(getResumePage(state, pageCount)).toBe(expectedPage);
});
