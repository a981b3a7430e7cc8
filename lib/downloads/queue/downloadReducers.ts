import type { Book } from '@/lib/catalog/book';

import {
  createBookFile,
  findFileByPdf,
  findPendingDownload,
  isOpen,
  isQueuedDownload,
  type BookFile,
} from '../bookFile';
import { appendFile, REQUEUED, updateFiles } from './fileList';
import { isTransient } from '../transfer/transferError';

/** An undefined `bookId` matches every book. */
function matchesBook(file: BookFile, bookId: string | undefined): boolean {
  return bookId === undefined || file.book.id === bookId;
}

/** Drops the selected files. One that is open moves to the cache instead. */
function discardFiles(files: BookFile[], isSelected: (file: BookFile) => boolean): BookFile[] {
  const remainingFiles = files.filter((file) => isOpen(file) || !isSelected(file));
  return updateFiles(remainingFiles, isSelected, { isDownload: false });
}

/** A cached file of the same version becomes the download, with the bytes that it has. */
function addDownload(files: BookFile[], book: Book, createId: () => string): BookFile[] {
  if (findPendingDownload(files, book.id)) return resumeDownloads(files, book.id);

  const file = findFileByPdf(files, book) ?? createBookFile(createId(), book);
  if (file.isDownload) return files;
  return appendFile(files, { ...file, ...(file.status !== 'done' && REQUEUED), isDownload: true });
}

export function addDownloads(files: BookFile[], books: Book[], createId: () => string): BookFile[] {
  return books.reduce((result, book) => addDownload(result, book, createId), files);
}

/** Pauses transient failures too, which would otherwise restart on the next reconnect. */
export function pauseDownloads(files: BookFile[], bookId?: string): BookFile[] {
  const canStart = (file: BookFile) => isQueuedDownload(file) || (file.isDownload && isTransient(file.errorCode));
  const isSelected = (file: BookFile) => canStart(file) && matchesBook(file, bookId);
  return updateFiles(files, isSelected, { status: 'paused', errorCode: null });
}

/** Retries failed transfers too. */
export function resumeDownloads(files: BookFile[], bookId?: string): BookFile[] {
  const isStopped = (file: BookFile) => file.status === 'paused' || file.status === 'failed';
  return updateFiles(files, (file) => isStopped(file) && matchesBook(file, bookId), REQUEUED);
}

/** Leaves the installed version, if the download is an update. */
export function cancelDownload(files: BookFile[], bookId: string): BookFile[] {
  const download = findPendingDownload(files, bookId);
  return discardFiles(files, (file) => file === download);
}

export function removeFiles(files: BookFile[], bookId?: string): BookFile[] {
  return discardFiles(files, (file) => matchesBook(file, bookId));
}

export function clearCache(files: BookFile[]): BookFile[] {
  return discardFiles(files, (file) => !file.isDownload);
}
