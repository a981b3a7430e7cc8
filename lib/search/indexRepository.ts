import type { Database } from '@/lib/database/database';
import type { SqlReader } from '@/lib/database/sqlConnection';

import { getPageKeyRange } from './pageKeys';

/** The version and text file from which a book was indexed. */
export interface IndexEntry {
  bookId: string;
  version: number;
  sha256: string | null;
  textPath: string;
}

/** Pages per transaction. Deleting a page only writes a tombstone, so it is much cheaper than indexing it. */
const DELETION_BATCH_PAGE_COUNT = 250;

/** Discards the entries that a kill left unfinished. Must not overlap `writeBookIndex`. */
export function discardUnfinishedEntries(database: Database): Promise<void> {
  return database.runScript("UPDATE indexEntries SET state = 'obsolete' WHERE state = 'writing'");
}

export function listIndexEntries(database: SqlReader): Promise<IndexEntry[]> {
  return database.runQuery("SELECT bookId, version, sha256, textPath FROM indexEntries WHERE state = 'complete'");
}

/** Returns the key of the searchable entry of `bookId`, or null if the book is not indexed. */
export async function findEntryKey(database: SqlReader, bookId: string): Promise<number | null> {
  const [row] = await database.runQuery<{ entryKey: number }>(
    "SELECT entryKey FROM indexEntries WHERE bookId = ? AND state = 'complete'",
    [bookId],
  );
  return row?.entryKey ?? null;
}

/** Removes `bookIds` from searches at once. `deleteObsoleteBatch` frees their pages later. */
export async function markBooksObsolete(database: Database, bookIds: string[]): Promise<void> {
  if (bookIds.length === 0) return;
  await database.runTransaction(['searchIndex'], ({ runQuery }) =>
    runQuery(
      "UPDATE indexEntries SET state = 'obsolete' WHERE state = 'complete' AND bookId IN (SELECT value FROM json_each(?))",
      [JSON.stringify(bookIds)],
    ),
  );
}

/** Deletes one batch of pages of an obsolete entry. Returns false if there is no such entry. */
export function deleteObsoleteBatch(database: Database): Promise<boolean> {
  return database.runTransaction([], async ({ runQuery }) => {
    const [entry] = await runQuery<{ entryKey: number }>(
      "SELECT entryKey FROM indexEntries WHERE state = 'obsolete' LIMIT 1",
    );
    if (!entry) return false;

    const selectBatch = `
      SELECT pageKey FROM pageTexts WHERE pageKey BETWEEN ? AND ? ORDER BY pageKey LIMIT ${DELETION_BATCH_PAGE_COUNT}`;
    const range = getPageKeyRange(entry.entryKey);
    await runQuery(`DELETE FROM pageIndex WHERE rowid IN (${selectBatch})`, range);
    const deletedRows = await runQuery(`DELETE FROM pageTexts WHERE pageKey IN (${selectBatch}) RETURNING 1`, range);
    if (deletedRows.length < DELETION_BATCH_PAGE_COUNT) {
      await runQuery('DELETE FROM indexEntries WHERE entryKey = ?', [entry.entryKey]);
    }
    return true;
  });
}

/** Returns the size of the database file. */
export async function getIndexByteCount(database: SqlReader): Promise<number> {
  const [row] = await database.runQuery<{ byteCount: number }>(
    'SELECT page_count * page_size AS byteCount FROM pragma_page_count, pragma_page_size',
  );
  return row?.byteCount ?? 0;
}

/** Deletes every entry and returns the space to the file system. Must not overlap `writeBookIndex`. */
export async function deleteAllEntries(database: Database): Promise<void> {
  await database.runTransaction(['searchIndex'], ({ runScript }) =>
    runScript(`
      INSERT INTO pageIndex (pageIndex) VALUES ('delete-all');
      DELETE FROM pageTexts;
      DELETE FROM indexedCharacters;
      DELETE FROM indexEntries;
    `),
  );
  await database.runScript('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);');
}
