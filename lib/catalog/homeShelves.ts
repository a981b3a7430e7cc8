import type { ReadingState } from '@/lib/reading/readingState';

import type { Book } from './book';

export const NEWLY_ADDED_LIMIT = 20;
const CONTINUE_READING_LIMIT = 10;
const RECENTLY_VIEWED_LIMIT = 20;

export interface BookInProgress {
  book: Book;
  state: ReadingState;
}

interface HistoryShelves {
  continueReading: BookInProgress[];
  recentlyViewed: Book[];
}

export function isInProgress({ lastPage, pageCount }: ReadingState): boolean {
  return lastPage > 0 && lastPage < pageCount;
}

/** `states` is ordered most recently read first. A book that is not in `publishedBooks` is on neither shelf. */
export function selectHistoryShelves(states: ReadingState[], publishedBooks: Book[]): HistoryShelves {
  const booksById = new Map(publishedBooks.map((book) => [book.id, book]));
  const history = states.flatMap((state) => {
    const book = booksById.get(state.bookId);
    return book ? [{ book, state }] : [];
  });

  return {
    continueReading: history.filter(({ state }) => isInProgress(state)).slice(0, CONTINUE_READING_LIMIT),
    recentlyViewed: history
      .flatMap(({ book, state: { lastOpenedAt } }) => (lastOpenedAt === null ? [] : [{ book, lastOpenedAt }]))
      .sort((first, second) => second.lastOpenedAt - first.lastOpenedAt)
      .slice(0, RECENTLY_VIEWED_LIMIT)
      .map(({ book }) => book),
  };
}
