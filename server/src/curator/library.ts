import { DateTime } from 'luxon';
import { findBook, listBooks, markBookUnpublished } from '../catalog/catalogRepository';
import type { BookRecord } from '../catalog/catalogTables';
import type { Database } from '../database/connection';
import type { FileStorage } from '../files/FileStorage';
import { listContentHashes } from './storedContent';

/** Time for a reader to resume an interrupted download of a file that has since been replaced. */
export const RETENTION_DAYS = 30;

export interface Library {
  database: Database;
  storage: FileStorage;
}

export async function unpublishBook({ database, storage }: Library, bookId: string): Promise<BookRecord> {
  const book = await findBook(database, bookId.toLowerCase());
  if (!book) throw new Error(`No book has the id "${bookId}". The "list" command shows every id.`);
  if (book.isPublished) {
    await storage.markUsed(listContentHashes(book));
    await markBookUnpublished(database, book.id);
  }
  return book;
}

/** Removes the content that no published book has referenced for the retention period, and returns its count. */
export async function pruneStorage({ database, storage }: Library): Promise<number> {
  const books = await listBooks(database);
  if (books.length === 0) {
    throw new Error('The database has no books, so every file would count as unused. Check DATABASE_URL.');
  }

  const referencedHashes = new Set(books.filter(({ isPublished }) => isPublished).flatMap(listContentHashes));
  const cutoff = DateTime.now().minus({ days: RETENTION_DAYS }).toJSDate();
  const expiredNames = (await storage.listEntriesUnusedSince(cutoff)).filter((name) => !referencedHashes.has(name));
  for (const name of expiredNames) await storage.removeEntry(name);
  return expiredNames.length;
}
