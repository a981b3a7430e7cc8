import type { BookRecord } from '../../catalog/catalogTables';
import type { FileStorage } from '../../files/FileStorage';
import { isContentStored } from '../storedContent';

/** Detects a storage directory that is not the server's. Not an error, because publishing also restores lost files. */
export function listStorageWarnings(storage: FileStorage, books: BookRecord[]): string[] {
  const publishedBooks = books.filter(({ isPublished }) => isPublished);
  const missingCount = publishedBooks.filter((book) => !isContentStored(storage, book)).length;
  if (missingCount === 0) return [];
  return [
    `${storage.directory} lacked the files of ${missingCount} of the ${publishedBooks.length} published books.`,
    "Ask your administrator whether that is the server's STORAGE_DIRECTORY. Readers cannot open books stored elsewhere.",
  ];
}
