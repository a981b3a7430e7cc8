import type { Book } from '@/lib/catalog/book';
import { getBooks } from '@/lib/catalog/catalogRepository';
import type { CoreServices } from '@/lib/coreServices';
import { listInstalledBooks } from '@/lib/downloads/installedBookRepository';

import { searchPages, type BookHits, type SearchOptions, type SearchResult } from './searchPages';

export interface HitGroup extends BookHits {
  book: Book;
  /** False for a download that has left the catalog. */
  isPublished: boolean;
}

export interface LibrarySearchResult extends SearchResult {
  query: string;
  books: HitGroup[];
}

/** Runs `searchPages` and adds the record of each book, from the catalog or else from its download. */
export async function searchLibrary(
  { searchDatabase, libraryDatabase }: Pick<CoreServices, 'searchDatabase' | 'libraryDatabase'>,
  query: string,
  options?: SearchOptions,
): Promise<LibrarySearchResult> {
  const result = await searchPages(searchDatabase, query, options);
  const bookIds = result.books.map(({ bookId }) => bookId);
  const publishedBooks = await getBooks(libraryDatabase, bookIds);
  const installedBooks = publishedBooks.length < bookIds.length ? await listInstalledBooks(libraryDatabase) : [];
  const publishedById = new Map(publishedBooks.map((book) => [book.id, book]));

  const books = result.books.flatMap((bookHits) => {
    const book = publishedById.get(bookHits.bookId) ?? installedBooks.find(({ id }) => id === bookHits.bookId);
    return book ? [{ ...bookHits, book, isPublished: publishedById.has(book.id) }] : [];
  });
  return { ...result, query, books };
}
