import type { Book } from '@/lib/catalog/book';
import type { Database } from '@/lib/database/database';
import type { SqlReader } from '@/lib/database/sqlConnection';

import { getResumePage, type ReadingState } from './readingState';

/** `pageCount` is that of the opened file, which can be an older version than the catalog's. */
type OpenedBook = Pick<Book, 'id' | 'pageCount'>;

/** Returns every reading state, most recently read first. */
export function listReadingStates(database: SqlReader): Promise<ReadingState[]> {
  return database.runQuery<ReadingState>(
    `SELECT bookId, lastPage, pageCount, updatedAt, lastOpenedAt FROM readingStates
     ORDER BY MAX(updatedAt, IFNULL(lastOpenedAt, 0)) DESC, bookId`,
  );
}

export async function readResumePage(database: SqlReader, book: OpenedBook): Promise<number> {
  const [state] = await database.runQuery<ReadingState>('SELECT * FROM readingStates WHERE bookId = ?', [book.id]);
  return state ? getResumePage(state, book.pageCount) : 1;
}

/** Changes only `lastOpenedAt` of a stored state, whose page can come from a longer version on another device. */
export function recordBookOpened(database: Database, book: OpenedBook, now = Date.now()): Promise<void> {
  return database.runTransaction(['readingStates'], async (transaction) => {
    await transaction.runQuery(
      `INSERT INTO readingStates (bookId, lastPage, pageCount, updatedAt, lastOpenedAt) VALUES (?, 1, ?, 0, ?)
       ON CONFLICT (bookId) DO UPDATE SET lastOpenedAt = excluded.lastOpenedAt`,
      [book.id, book.pageCount, now],
    );
  });
}

/** Raises `updatedAt` even if the clock is behind it. Saving the stored page again changes nothing. */
export function saveLastPage(database: Database, book: OpenedBook, page: number, now = Date.now()): Promise<void> {
  return database.runTransaction(['readingStates'], async (transaction) => {
    await transaction.runQuery(
      `INSERT INTO readingStates (bookId, lastPage, pageCount, updatedAt, lastOpenedAt) VALUES (?, ?, ?, ?, ?)
       ON CONFLICT (bookId) DO UPDATE
       SET lastPage = excluded.lastPage, pageCount = excluded.pageCount,
           updatedAt = MAX(excluded.updatedAt, updatedAt + 1)
       WHERE lastPage != excluded.lastPage`,
      [book.id, page, book.pageCount, now, now],
    );
  });
}
