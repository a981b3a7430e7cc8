import type { BookFile } from '../bookFile';
import {
  addDownloads,
  cancelDownload,
  clearCache,
  pauseDownloads,
  removeFiles,
  resumeDownloads,
} from './downloadReducers';
import type { QueueEvent, QueueState } from './queueTypes';
import { addReader, removeReader } from './readerReducers';
import { applyTransferEvent, retryTransientFailures } from './transferReducers';
import { applyCatalog, replaceOpenFile } from './versionReducers';

/** Returns the file list after `event`, before it is pruned and scheduled. */
export function reduceFiles(state: QueueState, event: QueueEvent, createId: () => string): BookFile[] {
  const { files } = state;

  switch (event.type) {
    case 'downloadsAccepted':
      return addDownloads(files, event.books, createId);
    case 'pause':
      return pauseDownloads(files, event.bookId);
    case 'resume':
      return resumeDownloads(files, event.bookId);
    case 'cancel':
      return cancelDownload(files, event.bookId);
    case 'remove':
      return removeFiles(files, event.bookId);
    case 'clearCache':
      return clearCache(files);

    case 'readerOpened':
      return addReader(state, event.book, createId);
    case 'readerClosed':
      return removeReader(files, event.bookId);
    case 'replaceOpenFile':
      return replaceOpenFile(files, event.book, createId);

    case 'transferProgressed':
    case 'pdfVerified':
    case 'transferSucceeded':
    case 'transferFailed':
    case 'backoffElapsed':
      return files.map((file) => (file.id === event.fileId ? applyTransferEvent(file, event) : file));

    case 'catalogChanged':
      return applyCatalog(files, event.books, createId);
    case 'launched':
    case 'connectionChanged':
    case 'foregroundEntered':
      return retryTransientFailures(files);
  }
}
