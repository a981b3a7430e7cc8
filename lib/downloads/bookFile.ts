import { hasSamePdf, type Book } from '@/lib/catalog/book';

import type { TransferErrorCode } from './transfer/transferError';

/** The fields of a `BookFile` that are stored in SQLite. */
export interface StoredBookFile {
  /** Prefix of its file names. It is never reused, so bytes of different versions cannot meet in one file. */
  id: string;
  /** The manifest entry of this version, which outlives the catalog's. */
  book: Book;
  /** A download stays until the user removes it. Any other file belongs to the reading cache. */
  isDownload: boolean;
  status: 'queued' | 'paused' | 'failed' | 'done';
  /** Set while `status` is `failed`. */
  errorCode: TransferErrorCode | null;
  /** ETag of the bytes in the partial PDF. */
  etag: string | null;
  /** Orders downloads by time of request, and cached files by time of last use. */
  sequenceNumber: number;
}

/** One version of one book on this device, complete or not: its PDF, cover and thumbnail sheets. */
export interface BookFile extends StoredBookFile {
  /** Bytes of the PDF that are on disk. */
  storedBytes: number;
  /** The PDF is verified. `status` becomes `done` only after the images have arrived too. */
  isReadable: boolean;
  imageNames: string[];
  imageBytes: number;
  /** Number of Reader screens that show the file or wait for it. */
  readerCount: number;
  /** Separate from `status`, because a paused download is transferred while a Reader waits for it. */
  isTransferring: boolean;
  bytesPerSecond: number | null;
  /** Consecutive attempts that failed without progress. */
  failedAttemptCount: number;
  isBackingOff: boolean;
}

export function createBookFile(id: string, book: Book): BookFile {
  return {
    id,
    book,
    isDownload: false,
    status: 'queued',
    errorCode: null,
    etag: null,
    sequenceNumber: 0,
    storedBytes: 0,
    isReadable: false,
    imageNames: [],
    imageBytes: 0,
    readerCount: 0,
    isTransferring: false,
    bytesPerSecond: null,
    failedAttemptCount: 0,
    isBackingOff: false,
  };
}

export function isInstalled(file: BookFile): boolean {
  return file.isDownload && file.status === 'done';
}

export function isPendingDownload(file: BookFile): boolean {
  return file.isDownload && file.status !== 'done';
}

/** True for a download that is running or will start by itself. */
export function isQueuedDownload(file: BookFile): boolean {
  return file.isDownload && file.status === 'queued';
}

export function isOpen(file: BookFile): boolean {
  return file.readerCount > 0;
}

export function getRemainingBytes(file: BookFile): number {
  return file.book.fileSize - file.storedBytes;
}

export function getUsedBytes(file: BookFile): number {
  return file.storedBytes + file.imageBytes;
}

export function findFileByPdf(files: BookFile[], book: Book): BookFile | undefined {
  return files.find((file) => hasSamePdf(file.book, book));
}

export function findOpenFile(files: BookFile[], bookId: string): BookFile | undefined {
  return files.find((file) => file.book.id === bookId && isOpen(file));
}

export function findInstalledFile(files: BookFile[], bookId: string): BookFile | undefined {
  return files.find((file) => file.book.id === bookId && isInstalled(file));
}

export function findPendingDownload(files: BookFile[], bookId: string): BookFile | undefined {
  return files.find((file) => file.book.id === bookId && isPendingDownload(file));
}
