import type { Book } from '@/lib/catalog/book';
import { sumBytes } from '@/lib/sumBytes';
import { BYTES_PER_MEGABYTE } from '@/lib/units';

import { findFileByPdf, getRemainingBytes, getUsedBytes, isPendingDownload, type BookFile } from './bookFile';

/** Free space that must remain for the databases and for other apps. */
export const STORAGE_MARGIN_BYTES = 50 * BYTES_PER_MEGABYTE;

/** Above this size, the reading cache evicts its least recently used books. */
export const MAX_CACHE_BYTES = 200 * BYTES_PER_MEGABYTE;

export interface StorageShortage {
  requiredBytes: number;
  freeBytes: number;
}

export function getDownloadBytes(files: BookFile[]): number {
  return sumBytes(files, (file) => (file.isDownload ? getUsedBytes(file) : 0));
}

export function getCacheBytes(files: BookFile[]): number {
  return sumBytes(files, (file) => (file.isDownload ? 0 : getUsedBytes(file)));
}

/** Returns the bytes that a request for `book` adds to what the queue has left to fetch. */
function getAdditionalBytes(files: BookFile[], book: Book): number {
  const file = findFileByPdf(files, book);
  if (!file) return book.fileSize;
  return file.isDownload ? 0 : getRemainingBytes(file);
}

/** Returns `null` if `books` fit beside the margin and the rest of the queue, or need no more space. */
export function findStorageShortage(files: BookFile[], books: Book[], freeBytes: number): StorageShortage | null {
  const additionalBytes = sumBytes(books, (book) => getAdditionalBytes(files, book));
  const reservedBytes = sumBytes(files.filter(isPendingDownload), getRemainingBytes);
  const requiredBytes = additionalBytes + reservedBytes + STORAGE_MARGIN_BYTES;
  return additionalBytes > 0 && freeBytes < requiredBytes ? { requiredBytes, freeBytes } : null;
}
