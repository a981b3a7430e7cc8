import { getResumePage, type ReadingState } from '@/lib/reading/readingState';

import type { Book } from './book';

export const NEWLY_ADDED_LIMIT = 20;
const CONTINUE_READING_LIMIT = 10;
const RECENTLY_VIEWED_LIMIT = 20;

export interface ReadingPosition {
  page: number;
  pageCount: number;
}

export interface BookInProgress {
  book: Book;
  position: ReadingPosition;
}

interface HistoryShelves {
  continueReading: BookInProgress[];
  recentlyViewed: Book[];
}

/** Returns where the Reader reopens this version of a book, or `null` if that is its last page. */
export function getUnfinishedPosition(state: ReadingState, { pageCount }: Book): ReadingPosition | null {
  const page = getResumePage(state, pageCount);
  return page < pageCount ? { page, pageCount } : null;
}

/**
 * `states` is ordered most recently read first. A book that is not in `publishedBooks` is on neither shelf, and one
 * in `installedBooks` continues in that version.
 */
export function selectHistoryShelves(
  states: ReadingState[],
  publishedBooks: Book[],
  installedBooks: Book[],
): HistoryShelves {
  const booksById = new Map(publishedBooks.map((book) => [book.id, book]));
  const installedBooksById = new Map(installedBooks.map((book) => [book.id, book]));
  const history = states.flatMap((state) => {
    const book = booksById.get(state.bookId);
    return book ? [{ book, state }] : [];
  });

  return {
    continueReading: history
      .flatMap(({ book, state }) => {
        const position = getUnfinishedPosition(state, installedBooksById.get(book.id) ?? book);
        return position ? [{ book, position }] : [];
      })
      .slice(0, CONTINUE_READING_LIMIT),
    recentlyViewed: history
      .flatMap(({ book, state: { lastOpenedAt } }) => (lastOpenedAt === null ? [] : [{ book, lastOpenedAt }]))
      .sort((first, second) => second.lastOpenedAt - first.lastOpenedAt)
      .slice(0, RECENTLY_VIEWED_LIMIT)
      .map(({ book }) => book),
  };
}
