import type { Book } from '@/lib/catalog/book';

import { createBookFile, hasSamePdf, type BookFile } from '../bookFile';
import { findOpenFile } from './readerReducers';

/** Returns an empty file for `book` that takes over the role of `file`. */
function restartFile(file: BookFile, book: Book, createId: () => string): BookFile {
  const { isDownload, sequenceNumber, readerCount } = file;
  const status = file.status === 'paused' ? 'paused' : 'queued';
  return { ...createBookFile(createId(), book), isDownload, sequenceNumber, readerCount, status };
}

/** Takes over corrected metadata, and restarts each unverified file whose PDF has been replaced. */
export function applyCatalog(files: BookFile[], publishedBooks: Book[], createId: () => string): BookFile[] {
  const booksById = new Map(publishedBooks.map((book) => [book.id, book]));

  return files.map((file) => {
    const book = booksById.get(file.book.id);
    if (!book) return file;
    if (hasSamePdf(file.book, book)) return { ...file, book };
    return file.isReadable ? file : restartFile(file, book, createId);
  });
}

/** Replaces an open file that the viewer rejected. An update that has started is used in its place. */
export function replaceOpenFile(files: BookFile[], book: Book, createId: () => string): BookFile[] {
  const openFile = findOpenFile(files, book.id);
  if (!openFile) return files;

  const update = files.find((file) => file.book.id === book.id && file !== openFile);
  if (!update) return files.map((file) => (file === openFile ? restartFile(file, book, createId) : file));
  return files
    .filter((file) => file !== openFile)
    .map((file) => (file === update ? { ...file, readerCount: openFile.readerCount } : file));
}
