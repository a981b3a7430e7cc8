import { hasSamePdf, type Book } from '@/lib/catalog/book';

import { isInstalled, type BookFile } from './bookFile';

/** Returns those of `publishedBooks` that are installed in another version and have no update in the queue. */
export function findUpdates(files: BookFile[], publishedBooks: Book[]): Book[] {
  // A queued update comes after the installed version, and so replaces it in the map.
  const latestDownloads = new Map(files.filter((file) => file.isDownload).map((file) => [file.book.id, file]));
  return publishedBooks.filter((book) => {
    const file = latestDownloads.get(book.id);
    return file !== undefined && isInstalled(file) && !hasSamePdf(file.book, book);
  });
}
