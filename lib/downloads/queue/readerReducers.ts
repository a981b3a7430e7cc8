import { hasSamePdf, type Book } from '@/lib/catalog/book';

import { createBookFile, findOpenFile, type BookFile } from '../bookFile';
import { appendFile, REQUEUED, updateFile } from './fileList';
import type { QueueState } from './queueTypes';

function findFileToRead({ files, connection }: QueueState, book: Book): BookFile | undefined {
  const versions = files.filter((file) => file.book.id === book.id);
  const isReadableDownload = (file: BookFile) => file.isDownload && file.isReadable;
  // Offline, an outdated version in the cache is better than none.
  const isUsable = (file: BookFile) => hasSamePdf(file.book, book) || (connection === 'offline' && file.isReadable);
  return findOpenFile(files, book.id) ?? versions.find(isReadableDownload) ?? versions.find(isUsable);
}

/** A download keeps its position in the queue. A cached file becomes the most recently used. */
function recordUse(files: BookFile[], file: BookFile): BookFile[] {
  return file.isDownload ? updateFile(files, file.id, file) : appendFile(files, file);
}

export function addReader(state: QueueState, book: Book, createId: () => string): BookFile[] {
  const file = findFileToRead(state, book) ?? createBookFile(createId(), book);
  const changes = file.status === 'failed' ? REQUEUED : { isBackingOff: false };
  return recordUse(state.files, { ...file, ...changes, readerCount: file.readerCount + 1 });
}

export function removeReader(files: BookFile[], bookId: string): BookFile[] {
  const file = findOpenFile(files, bookId);
  return file ? recordUse(files, { ...file, readerCount: file.readerCount - 1 }) : files;
}
