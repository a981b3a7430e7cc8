import { assertEvent, assign, enqueueActions, raise, setup, type ActorRefFrom } from 'xstate';

import type { BookFile } from '../bookFile';
import { pruneFiles } from './pruneFiles';
import type { DownloadSettledEvent, QueueEvent, QueueState } from './queueTypes';
import { reduceFiles } from './reduceFiles';
import { scheduleTransfers } from './scheduleTransfers';
import type { createTransferActor } from './transferActor';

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

/** Every change to the queue is one synchronous event, so no two changes can interleave. */
export function createQueueMachine({ transferActor, createId, initialBackoffMs }: QueueOptions) {
  return setup({
    types: {} as { context: QueueState; input: QueueState; events: QueueEvent; emitted: DownloadSettledEvent },
    actors: { transfer: transferActor },
    actions: {
      /** Computes the next file list, then stops and starts transfer actors to match it. */
      applyEvent: enqueueActions(({ context, event, enqueue }) => {
        const files = scheduleTransfers(pruneFiles(reduceFiles(context, event, createId)), context.connection);
        enqueue.assign({ files });
        for (const file of subtractTransfers(context.files, files)) enqueue.stopChild(file.id);
        for (const file of subtractTransfers(files, context.files)) {
          enqueue.spawnChild('transfer', { id: file.id, input: file });
        }
      }),

      /** Schedules the next attempt, or reports the outcome if there will be none. */
      finishAttempt: enqueueActions(({ context, event, enqueue }) => {
        assertEvent(event, ['transferSucceeded', 'transferFailed']);
        const { fileId } = event;
        const file = context.files.find(({ id }) => id === fileId);
        if (file?.isBackingOff) {
          const delay = initialBackoffMs * 2 ** (file.failedAttemptCount - 1);
          // A reconnect ends a backoff early and leaves its timer running.
          enqueue.cancel(fileId);
          enqueue.raise({ type: 'backoffElapsed', fileId }, { id: fileId, delay });
        } else if (file?.isDownload) {
          enqueue.emit({ type: 'downloadSettled', file });
        }
      }),
    },
  }).createMachine({
    id: 'downloadQueue',
    context: ({ input }) => input,
    entry: raise({ type: 'launched' }),
    on: {
      connectionChanged: { actions: [assign({ connection: ({ event }) => event.connection }), 'applyEvent'] },
      transferSucceeded: { actions: ['applyEvent', 'finishAttempt'] },
      transferFailed: { actions: ['applyEvent', 'finishAttempt'] },
      '*': { actions: 'applyEvent' },
    },
  });
}
