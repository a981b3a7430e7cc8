import type { BookFile } from '../bookFile';
import { REQUEUED, updateFiles } from './fileList';
import type { TransferEvent } from './queueTypes';
import { isTransient, type TransferErrorCode } from '../transfer/transferError';

/** Any progress resets the count, so a connection that keeps dropping still finishes the book. */
const MAX_ATTEMPT_COUNT = 3;

function failAttempt(file: BookFile, errorCode: TransferErrorCode): BookFile {
  const failedAttemptCount = file.failedAttemptCount + 1;
  if (isTransient(errorCode) && failedAttemptCount < MAX_ATTEMPT_COUNT) {
    return { ...file, failedAttemptCount, isBackingOff: true };
  }
  // Only a corrupt partial file is deleted.
  return { ...file, status: 'failed', errorCode, storedBytes: errorCode === 'corrupt' ? 0 : file.storedBytes };
}

export function applyTransferEvent(file: BookFile, event: TransferEvent): BookFile {
  switch (event.type) {
    case 'transferProgressed':
      return { ...file, ...event.progress, failedAttemptCount: 0 };
    case 'pdfVerified':
      return { ...file, isReadable: true, storedBytes: file.book.fileSize };
    case 'transferSucceeded':
      return { ...file, ...event.images, status: 'done' };
    case 'transferFailed':
      return failAttempt(file, event.errorCode);
    case 'backoffElapsed':
      return { ...file, isBackingOff: false };
  }
}

/** Gives a new series of attempts to each transfer that the network has interrupted. */
export function retryTransientFailures(files: BookFile[]): BookFile[] {
  const isInterrupted = (file: BookFile) =>
    isTransient(file.errorCode) || (file.status === 'queued' && file.failedAttemptCount > 0);
  return updateFiles(files, isInterrupted, REQUEUED);
}
