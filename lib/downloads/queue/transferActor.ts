import { fromCallback, type EventObject } from 'xstate';

import type { BookFile } from '../bookFile';
import type { QueueStorage } from '../queueStorage';
import { STORAGE_MARGIN_BYTES } from '../storageRules';
import type { TransferEvent } from './queueTypes';
import type { TransferProgress } from '../transfer/downloadFile';
import { transferBook, type TransferServices } from '../transfer/transferBook';
import { TransferError, type TransferErrorCode } from '../transfer/transferError';

/** However fast ranges arrive, a row renders at most four times a second. */
const PROGRESS_INTERVAL_MS = 250;

/** Any other error comes from the disk. Each platform words a full disk differently, so free space decides. */
async function getErrorCode({ fileStore, logger }: TransferServices, error: unknown): Promise<TransferErrorCode> {
  if (error instanceof TransferError) return error.code;
  try {
    if ((await fileStore.getFreeByteCount()) < STORAGE_MARGIN_BYTES) return 'notEnoughStorage';
  } catch (freeSpaceError) {
    logger.warn('Reading the free space failed', freeSpaceError);
  }
  return 'writeFailed';
}

/** Returns the logic of an actor that makes one attempt at one file. Stopping the actor aborts the attempt. */
export function createTransferActor(services: TransferServices, storage: QueueStorage) {
  return fromCallback<EventObject, BookFile>(({ input: file, sendBack }) => {
    const sendEvent: (event: TransferEvent) => void = sendBack;
    const controller = new AbortController();
    const { signal } = controller;
    let unsentProgress: TransferProgress | null = null;

    function flushProgress() {
      if (unsentProgress) sendEvent({ type: 'transferProgressed', fileId: file.id, progress: unsentProgress });
      unsentProgress = null;
    }

    function onVerified() {
      flushProgress();
      sendEvent({ type: 'pdfVerified', fileId: file.id });
    }

    async function runAttempt(): Promise<TransferEvent> {
      const onProgress = (progress: TransferProgress) => (unsentProgress = progress);
      try {
        const images = await storage.runTransfer(file.id, () =>
          transferBook(services, { file, signal, onProgress, onVerified }),
        );
        return { type: 'transferSucceeded', fileId: file.id, images };
      } catch (error) {
        if (!signal.aborted) services.logger.warn(`Transfer of book ${file.book.id} failed`, error);
        return { type: 'transferFailed', fileId: file.id, errorCode: await getErrorCode(services, error) };
      }
    }

    const progressTimer = setInterval(flushProgress, PROGRESS_INTERVAL_MS);
    // XState discards the events of a stopped actor, so an aborted attempt reports nothing.
    void runAttempt().then((outcome) => {
      flushProgress();
      sendEvent(outcome);
    });

    return () => {
      clearInterval(progressTimer);
      controller.abort();
    };
  });
}
