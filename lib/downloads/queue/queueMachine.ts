import { assign, enqueueActions, setup, type ActorRefFrom } from 'xstate';

import type { BookFile } from '../bookFile';
import {
  addDownloads,
  cancelDownload,
  clearCache,
  pauseDownloads,
  removeFiles,
  resumeDownloads,
} from './downloadReducers';
import { updateFile } from './fileList';
import { pruneFiles } from './pruneFiles';
import type { DownloadSettledEvent, QueueEvent, QueueState } from './queueTypes';
import { addReader, removeReader } from './readerReducers';
import { scheduleTransfers } from './scheduleTransfers';
import type { createTransferActor } from './transferActor';
import { recordFailure, recordProgress, recordSuccess, retryTransientFailures } from './transferReducers';
import { applyCatalog, replaceOpenFile } from './versionReducers';

interface QueueOptions {
  transferActor: ReturnType<typeof createTransferActor>;
  createId: () => string;
  /** Doubles with each further attempt. */
  initialBackoffMs: number;
}

export type QueueActor = ActorRefFrom<ReturnType<typeof createQueueMachine>>;

/** Returns the files that are transferring in `files` but not in `otherFiles`. */
function subtractTransfers(files: BookFile[], otherFiles: BookFile[]): BookFile[] {
  const otherIds = otherFiles.filter((file) => file.isTransferring).map((file) => file.id);
  return files.filter((file) => file.isTransferring && !otherIds.includes(file.id));
}

function setUpQueue({ transferActor, initialBackoffMs }: QueueOptions) {
  return setup({
    types: {} as { context: QueueState; input: QueueState; events: QueueEvent; emitted: DownloadSettledEvent },
    actors: { transfer: transferActor },
    actions: {
      /** Prunes and schedules a reducer's result, then stops and starts transfer actors to match it. */
      setFiles: enqueueActions(({ context, enqueue }, reducedFiles: BookFile[]) => {
        const files = scheduleTransfers(pruneFiles(reducedFiles), context.connection);
        enqueue.assign({ files });
        for (const file of subtractTransfers(context.files, files)) enqueue.stopChild(file.id);
        for (const file of subtractTransfers(files, context.files)) {
          enqueue.spawnChild('transfer', { id: file.id, input: file });
        }
      }),

      /** Schedules the next attempt, or reports the outcome if there will be none. */
      finishAttempt: enqueueActions(({ context, enqueue }, fileId: string) => {
        const file = context.files.find(({ id }) => id === fileId);
        if (file?.isBackingOff) {
          const delay = initialBackoffMs * 2 ** (file.failedAttemptCount - 1);
          enqueue.cancel(fileId);
          enqueue.raise({ type: 'backoffElapsed', fileId }, { id: fileId, delay });
        } else if (file?.isDownload) {
          enqueue.emit({ type: 'downloadSettled', file });
        }
      }),
    },
  });
}

/** Each event passes the file list through one pure reducer, synchronously, so no two changes can interleave. */
export function createQueueMachine(options: QueueOptions) {
  const { createId } = options;

  return setUpQueue(options).createMachine({
    id: 'downloadQueue',
    context: ({ input }) => input,
    entry: { type: 'setFiles', params: ({ context }) => context.files },
    on: {
      downloadsAccepted: {
        actions: {
          type: 'setFiles',
          params: ({ context, event }) => addDownloads(context.files, event.books, createId),
        },
      },
      pause: {
        actions: { type: 'setFiles', params: ({ context, event }) => pauseDownloads(context.files, event.bookId) },
      },
      resume: {
        actions: { type: 'setFiles', params: ({ context, event }) => resumeDownloads(context.files, event.bookId) },
      },
      cancel: {
        actions: { type: 'setFiles', params: ({ context, event }) => cancelDownload(context.files, event.bookId) },
      },
      remove: {
        actions: { type: 'setFiles', params: ({ context, event }) => removeFiles(context.files, event.bookId) },
      },
      clearCache: {
        actions: { type: 'setFiles', params: ({ context }) => clearCache(context.files) },
      },

      readerOpened: {
        actions: { type: 'setFiles', params: ({ context, event }) => addReader(context, event.book, createId) },
      },
      readerClosed: {
        actions: { type: 'setFiles', params: ({ context, event }) => removeReader(context.files, event.bookId) },
      },
      replaceOpenFile: {
        actions: {
          type: 'setFiles',
          params: ({ context, event }) => replaceOpenFile(context.files, event.book, createId),
        },
      },

      transferProgressed: {
        actions: {
          type: 'setFiles',
          params: ({ context, event }) => recordProgress(context.files, event.fileId, event.progress),
        },
      },
      transferSucceeded: {
        actions: [
          {
            type: 'setFiles',
            params: ({ context, event }) => recordSuccess(context.files, event.fileId, event.imageNames),
          },
          { type: 'finishAttempt', params: ({ event }) => event.fileId },
        ],
      },
      transferFailed: {
        actions: [
          {
            type: 'setFiles',
            params: ({ context, event }) => recordFailure(context.files, event.fileId, event.errorCode),
          },
          { type: 'finishAttempt', params: ({ event }) => event.fileId },
        ],
      },
      backoffElapsed: {
        actions: {
          type: 'setFiles',
          params: ({ context, event }) => updateFile(context.files, event.fileId, { isBackingOff: false }),
        },
      },

      catalogChanged: {
        actions: {
          type: 'setFiles',
          params: ({ context, event }) => applyCatalog(context.files, event.books, createId),
        },
      },
      connectionChanged: {
        actions: [
          assign({ connection: ({ event }) => event.connection }),
          { type: 'setFiles', params: ({ context }) => retryTransientFailures(context.files) },
        ],
      },
      foregroundEntered: {
        actions: { type: 'setFiles', params: ({ context }) => retryTransientFailures(context.files) },
      },
    },
  });
}
