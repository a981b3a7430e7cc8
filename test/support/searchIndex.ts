import { createBookFile } from '@/lib/downloads/bookFile';
import { saveBookFiles } from '@/lib/downloads/bookFileRepository';
import { searchPages } from '@/lib/search/searchPages';
import { writeBookIndex } from '@/lib/search/writeBookIndex';
import { createBook } from '@/test/factories/book';

/** Long enough for several batches, both to write and to delete. */
export const LONG_BOOK_TEXTS = Array(300).fill('grace and peace '.repeat(50));

/** Indexes `texts` as the pages of `bookId`, from page 1. */
export function indexBook(searchDatabase, bookId: string, texts: string[]) {
  const pages = texts.map((text, index) => ({ page: index + 1, text }));
  return writeBookIndex(searchDatabase, createBook({ id: bookId }), pages);
}

/** Returns the hits of `query` in their order, each as `bookId:page`. */
export async function listHits(searchDatabase, query: string, options?) {
  const { books } = await searchPages(searchDatabase, query, options);
  return books.flatMap(({ bookId, hits }) => hits.map(({ page }) => `${bookId}:${page}`));
}

/** Records `book` as the only download, without its file. */
export function seedInstalledBook(libraryDatabase, book) {
  return saveBookFiles(libraryDatabase, [], [{ ...createBookFile('file', book), isDownload: true, status: 'done' }]);
}
