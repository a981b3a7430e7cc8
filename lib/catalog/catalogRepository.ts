import type { Database } from '@/lib/database/database';
import type { SqlReader, SqlValue } from '@/lib/database/sqlConnection';

import type { Book } from './book';

/** SQLite's `LIMIT` value for all rows. */
const NO_LIMIT = -1;

interface CatalogFetch {
  etag: string | null;
  /** When the server last sent or confirmed the catalog, in epoch milliseconds. */
  fetchedAt: number;
}

interface CatalogInfo extends CatalogFetch {
  version: number;
  hasBooks: boolean;
}

export interface CatalogChanges {
  /** Books to insert or replace. */
  changedBooks: Book[];
  /** Every id in the manifest. A cached book with any other id is deleted. */
  publishedIds: string[];
}

async function queryBooks(database: SqlReader, sql: string, parameters: SqlValue[]): Promise<Book[]> {
  const rows = await database.runQuery<{ json: string }>(sql, parameters);
  return rows.map(({ json }): Book => JSON.parse(json));
}

/** Returns the published books among `ids`, in the order of `ids`. */
export function getBooks(database: SqlReader, ids: string[]): Promise<Book[]> {
  const sql = 'SELECT books.json FROM json_each(?) AS ids JOIN books ON books.id = ids.value ORDER BY ids.key';
  return queryBooks(database, sql, [JSON.stringify(ids)]);
}

export async function getBook(database: SqlReader, id: string): Promise<Book | null> {
  const [book] = await getBooks(database, [id]);
  return book ?? null;
}

/** Returns the published books, most recently added first. */
export function listBooks(database: SqlReader, limit = NO_LIMIT): Promise<Book[]> {
  return queryBooks(database, 'SELECT json FROM books ORDER BY addedAt DESC, id LIMIT ?', [limit]);
}

/** Returns each cached book as `JSON.stringify` wrote it. */
export async function listSerializedBooks(database: SqlReader): Promise<string[]> {
  const rows = await database.runQuery<{ json: string }>('SELECT json FROM books');
  return rows.map(({ json }) => json);
}

/** Returns `null` if no catalog has ever loaded. */
export async function getCatalogInfo(database: SqlReader): Promise<CatalogInfo | null> {
  const [row] = await database.runQuery<Omit<CatalogInfo, 'hasBooks'> & { hasBooks: number }>(
    'SELECT version, etag, fetchedAt, EXISTS (SELECT 1 FROM books) AS hasBooks FROM catalogInfo',
  );
  return row ? { ...row, hasBooks: row.hasBooks === 1 } : null;
}

export function saveCatalog(
  database: Database,
  { changedBooks, publishedIds }: CatalogChanges,
  { version, etag, fetchedAt }: Omit<CatalogInfo, 'hasBooks'>,
): Promise<void> {
  const rows = changedBooks.map((book) => [book.id, Date.parse(book.addedAt), JSON.stringify(book)]);

  return database.runTransaction(['catalog', 'catalogInfo'], async (transaction) => {
    await transaction.runQuery('DELETE FROM books WHERE id NOT IN (SELECT value FROM json_each(?))', [
      JSON.stringify(publishedIds),
    ]);
    await transaction.runQuery(
      'REPLACE INTO books (id, addedAt, json) SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)',
      [JSON.stringify(rows)],
    );
    await transaction.runQuery('REPLACE INTO catalogInfo (id, version, etag, fetchedAt) VALUES (1, ?, ?, ?)', [
      version,
      etag,
      fetchedAt,
    ]);
  });
}

/** Records a fetch that left the books unchanged. */
export async function recordCatalogFetch(database: Database, { etag, fetchedAt }: CatalogFetch): Promise<void> {
  await database.runTransaction(['catalogInfo'], (transaction) =>
    transaction.runQuery('UPDATE catalogInfo SET etag = ?, fetchedAt = ?', [etag, fetchedAt]),
  );
}
