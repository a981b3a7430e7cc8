import { hasSamePdf, type Book } from '@/lib/catalog/book';

import { createBookFile, findInstalledFile, findOpenFile, type BookFile } from '../bookFile';
import { updateFile } from './fileList';

/** Returns an empty file for `book` that takes over the role of `file`. */
function restartFile(file: BookFile, book: Book, createId: () => string): BookFile {
  const { isDownload, sequenceNumber, readerCount } = file;
  const status = file.status === 'paused' ? 'paused' : 'queued';
  return { ...createBookFile(createId(), book), isDownload, sequenceNumber, readerCount, status };
}

/** Takes over corrected metadata, and restarts each unverified file whose PDF has been replaced. */
export function applyCatalog(files: BookFile[], publishedBooks: Book[], createId: () => string): BookFile[] {
  const booksById = new Map(publishedBooks.map((book) => [book.id, book]));

  return files.flatMap((file) => {
    const book = booksById.get(file.book.id);
    if (book && hasSamePdf(file.book, book)) return { ...file, book };
    if (!book || file.isReadable) return file;

    const installedFile = findInstalledFile(files, book.id);
    const isUpdateWithdrawn = installedFile && hasSamePdf(installedFile.book, book);
    return isUpdateWithdrawn ? [] : restartFile(file, book, createId);
  });
}

/** Replaces an open file that the viewer rejected. An update that has started is used instead of a new file. */
export function replaceOpenFile(files: BookFile[], book: Book, createId: () => string): BookFile[] {
  const openFile = findOpenFile(files, book.id);
  if (!openFile) return files;

  const otherFiles = files.filter((file) => file !== openFile);
  const update = otherFiles.find((file) => file.book.id === book.id);
  if (update) return updateFile(otherFiles, update.id, { readerCount: openFile.readerCount });
  return updateFile(files, openFile.id, restartFile(openFile, book, createId));
}
