import type { BookSummary } from '@/lib/catalog/book';
import type { CoreServices } from '@/lib/coreServices';
import type { Database } from '@/lib/database/database';
import type { SqlConnection, SqlReader } from '@/lib/database/sqlConnection';

import { saveAnnotatedBook } from './annotatedBookRepository';
import { labelSchema, MAX_BOOKMARKS_PER_BOOK, type Bookmark } from './annotation';

export type BookmarkKey = Pick<Bookmark, 'bookId' | 'page'>;

/** Lists the bookmarks of one book, or of every book without `bookId`. */
export function listBookmarks(database: SqlReader, bookId?: string): Promise<Bookmark[]> {
  return database.runQuery(
    `SELECT 'bookmark' AS kind, id, bookId, page, label, createdAt, updatedAt FROM bookmarks
     WHERE NOT deleted ${bookId === undefined ? '' : 'AND bookId = ?'} ORDER BY page`,
    bookId === undefined ? [] : [bookId],
  );
}

async function updateDeleted(transaction: SqlConnection, { bookId, page }: BookmarkKey, isDeleted: boolean) {
  await transaction.runQuery(
    'UPDATE bookmarks SET deleted = ?, updatedAt = MAX(?, updatedAt + 1) WHERE bookId = ? AND page = ?',
    [Number(isDeleted), Date.now(), bookId, page],
  );
}

/** Deletes the page's bookmark, or adds one. A page that had a label gets it back, so a double tap loses nothing. */
export function toggleBookmark(
  { userDatabase, createUuid }: Pick<CoreServices, 'userDatabase' | 'createUuid'>,
  book: BookSummary,
  page: number,
): Promise<'added' | 'deleted' | 'limitReached'> {
  return userDatabase.runTransaction(['bookmarks', 'annotatedBooks'], async (transaction) => {
    const bookmarks = await listBookmarks(transaction, book.id);
    const existingBookmark = bookmarks.find((bookmark) => bookmark.page === page);
    if (existingBookmark) {
      await updateDeleted(transaction, existingBookmark, true);
      return 'deleted';
    }
    if (bookmarks.length >= MAX_BOOKMARKS_PER_BOOK) return 'limitReached';

    const now = Date.now();
    await transaction.runQuery(
      `INSERT INTO bookmarks (id, bookId, page, createdAt, updatedAt) VALUES (?, ?, ?, ?, ?)
       ON CONFLICT (bookId, page) DO UPDATE
       SET deleted = 0, createdAt = excluded.createdAt, updatedAt = MAX(excluded.updatedAt, updatedAt + 1)`,
      [createUuid(), book.id, page, now, now],
    );
    await saveAnnotatedBook(transaction, book);
    return 'added';
  });
}

/** A blank `label` restores the default one. */
export async function renameBookmark(database: Database, { bookId, page }: BookmarkKey, label: string): Promise<void> {
  const storedLabel = labelSchema.validateSync(label) || null;
  await database.runTransaction(['bookmarks'], (transaction) =>
    transaction.runQuery(
      'UPDATE bookmarks SET label = ?, updatedAt = MAX(?, updatedAt + 1) WHERE bookId = ? AND page = ?',
      [storedLabel, Date.now(), bookId, page],
    ),
  );
}

/** Restoring keeps the label, and is allowed at the limit so that Undo never fails. */
export function setBookmarkDeleted(database: Database, key: BookmarkKey, isDeleted: boolean): Promise<void> {
  return database.runTransaction(['bookmarks'], (transaction) => updateDeleted(transaction, key, isDeleted));
}
