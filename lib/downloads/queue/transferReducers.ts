import type { BookFile } from '../bookFile';
import { REQUEUED, updateFile, updateFiles } from './fileList';
import type { TransferProgress } from '../transfer/downloadFile';
import { isTransient, type TransferErrorCode } from '../transfer/transferError';

/** Any progress resets the count, so a connection that keeps dropping still finishes the book. */
const MAX_ATTEMPT_COUNT = 3;

export function recordProgress(files: BookFile[], fileId: string, progress: TransferProgress): BookFile[] {
  return updateFile(files, fileId, { ...progress, failedAttemptCount: 0 });
}

export function recordVerification(files: BookFile[], fileId: string): BookFile[] {
  return files.map((file) =>
    file.id === fileId ? { ...file, isReadable: true, storedBytes: file.book.fileSize } : file,
  );
}

function failAttempt(file: BookFile, errorCode: TransferErrorCode): BookFile {
  const failedAttemptCount = file.failedAttemptCount + 1;
  if (isTransient(errorCode) && failedAttemptCount < MAX_ATTEMPT_COUNT) {
    return { ...file, failedAttemptCount, isBackingOff: true };
  }
  // Only a corrupt partial file is deleted.
  return { ...file, status: 'failed', errorCode, storedBytes: errorCode === 'corrupt' ? 0 : file.storedBytes };
}

export function recordFailure(files: BookFile[], fileId: string, errorCode: TransferErrorCode): BookFile[] {
  return files.map((file) => (file.id === fileId ? failAttempt(file, errorCode) : file));
}

/** Gives a new series of attempts to each transfer that the network has interrupted. */
export function retryTransientFailures(files: BookFile[]): BookFile[] {
  const isInterrupted = (file: BookFile) =>
    isTransient(file.errorCode) || (file.status === 'queued' && file.failedAttemptCount > 0);
  return updateFiles(files, isInterrupted, REQUEUED);
}
