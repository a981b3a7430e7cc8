import type { BookSummary } from '@/lib/catalog/book';
import type { SqlConnection, SqlReader } from '@/lib/database/sqlConnection';

/** Records the title and author, which name the book's annotations after it has left the catalog. */
export async function saveAnnotatedBook(transaction: SqlConnection, { id, title, author }: BookSummary): Promise<void> {
  await transaction.runQuery(
    `INSERT INTO annotatedBooks (id, title, author) VALUES (?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET title = excluded.title, author = excluded.author`,
    [id, title, author],
  );
}

export function listAnnotatedBooks(database: SqlReader): Promise<BookSummary[]> {
  return database.runQuery('SELECT id, title, author FROM annotatedBooks');
}
