import type { Database } from '@/lib/database/database';
import type { SqlReader } from '@/lib/database/sqlConnection';

/** The most recently added comes first. */
export async function listFavoriteBookIds(database: SqlReader): Promise<string[]> {
  const rows = await database.runQuery<{ bookId: string }>(
    'SELECT bookId FROM favorites WHERE NOT deleted ORDER BY addedAt DESC',
  );
  return rows.map((row) => row.bookId);
}

/** A favorite that is removed and added again keeps its `addedAt`, so Undo restores its position. */
export async function setFavorite(database: Database, bookId: string, isFavorite: boolean): Promise<void> {
  const now = Date.now();
  await database.runTransaction(['favorites'], (transaction) =>
    transaction.runQuery(
      `INSERT INTO favorites (bookId, addedAt, updatedAt, deleted) VALUES (?, ?, ?, ?)
       ON CONFLICT (bookId) DO UPDATE
       SET deleted = excluded.deleted, updatedAt = MAX(excluded.updatedAt, updatedAt + 1)`,
      [bookId, now, now, Number(!isFavorite)],
    ),
  );
}
