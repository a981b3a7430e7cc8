import type { Book } from '@/lib/catalog/book';

import type { BookFile } from '../bookFile';
import type { StoredImages } from '../storedImages';
import type { TransferProgress } from '../transfer/downloadFile';
import type { TransferErrorCode } from '../transfer/transferError';

/** `restricted` is mobile data while "Download on Wi-Fi only" is on. */
export type Connection = 'offline' | 'restricted' | 'unrestricted';

export interface QueueState {
  /** Sorted by `sequenceNumber`. */
  files: BookFile[];
  connection: Connection;
}

/** What the user can ask for. Where `bookId` is optional, leaving it out selects every book. */
export type QueueCommand =
  | { type: 'pause'; bookId?: string }
  | { type: 'resume'; bookId?: string }
  | { type: 'cancel'; bookId: string }
  | { type: 'remove'; bookId?: string }
  | { type: 'clearCache' }
  | { type: 'replaceOpenFile'; book: Book };

export type TransferEvent =
  | { type: 'transferProgressed'; fileId: string; progress: TransferProgress }
  | { type: 'pdfVerified'; fileId: string }
  | { type: 'transferSucceeded'; fileId: string; images: StoredImages }
  | { type: 'transferFailed'; fileId: string; errorCode: TransferErrorCode }
  | { type: 'backoffElapsed'; fileId: string };

export type QueueEvent =
  | QueueCommand
  | TransferEvent
  | { type: 'launched' }
  | { type: 'downloadsAccepted'; books: Book[] }
  | { type: 'readerOpened'; book: Book }
  | { type: 'readerClosed'; bookId: string }
  | { type: 'catalogChanged'; books: Book[] }
  | { type: 'connectionChanged'; connection: Connection }
  | { type: 'foregroundEntered' };

/** Emitted when a download is done or has failed its last attempt. */
export interface DownloadSettledEvent {
  type: 'downloadSettled';
  file: BookFile;
}
