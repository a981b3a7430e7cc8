import type { Book } from '@/lib/catalog/book';
import { saveCatalog } from '@/lib/catalog/catalogRepository';
import type { Database } from '@/lib/database/database';

/** Replaces the cached catalog with `books`. Its version is 0, so any server that has published a book replaces it. */
export function seedCatalog(libraryDatabase: Database, books: Book[]) {
  const changes = { changedBooks: books, publishedIds: books.map(({ id }) => id) };
  return saveCatalog(libraryDatabase, changes, { version: 0, etag: null, fetchedAt: Date.now() });
}
