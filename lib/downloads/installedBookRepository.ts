import type { Book } from '@/lib/catalog/book';
import type { SqlReader } from '@/lib/database/sqlConnection';

/** Returns the manifest entry of each downloaded book, for the version that is on the device. */
export async function listInstalledBooks(database: SqlReader): Promise<Book[]> {
  const rows = await database.runQuery<{ book: string }>(
    "SELECT book FROM bookFiles WHERE isDownload AND status = 'done' ORDER BY sequenceNumber",
  );
  return rows.map((row) => JSON.parse(row.book));
}
