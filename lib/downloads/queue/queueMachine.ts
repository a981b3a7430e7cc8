import { enqueueActions, raise, setup, type ActorRefFrom } from 'xstate';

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

const isTransferring = (file: BookFile) => file.isTransferring;
const isBackingOff = (file: BookFile) => file.isBackingOff;
const isSettledDownload = (file: BookFile) => file.isDownload && (file.status === 'done' || file.status === 'failed');

/** Returns the files that are selected in `files` but not in `otherFiles`. */
function subtractFiles(files: BookFile[], otherFiles: BookFile[], isSelected: (file: BookFile) => boolean): BookFile[] {
  const otherIds = new Set(otherFiles.filter(isSelected).map((file) => file.id));
  return files.filter((file) => isSelected(file) && !otherIds.has(file.id));
}

/** Every change to the queue is one synchronous event, so no two changes can interleave. */
export function createQueueMachine({ transferActor, createId, initialBackoffMs }: QueueOptions) {
  return setup({
    types: {} as { context: QueueState; input: QueueState; events: QueueEvent; emitted: DownloadSettledEvent },
    actors: { transfer: transferActor },
    actions: {
      /** Computes the next state. Every side effect follows from its difference to the previous one. */
      applyEvent: enqueueActions(({ context, event, enqueue }) => {
        const connection = event.type === 'connectionChanged' ? event.connection : context.connection;
        const previousFiles = context.files;
        const files = scheduleTransfers(pruneFiles(reduceFiles(context, event, createId)), connection);
        enqueue.assign({ files, connection });

        for (const file of subtractFiles(previousFiles, files, isTransferring)) enqueue.stopChild(file.id);
        for (const file of subtractFiles(files, previousFiles, isTransferring)) {
          enqueue.spawnChild('transfer', { id: file.id, input: file });
        }

        for (const file of subtractFiles(previousFiles, files, isBackingOff)) enqueue.cancel(file.id);
        for (const file of subtractFiles(files, previousFiles, isBackingOff)) {
          const delay = initialBackoffMs * 2 ** (file.failedAttemptCount - 1);
          enqueue.raise({ type: 'backoffElapsed', fileId: file.id }, { id: file.id, delay });
        }

        for (const file of subtractFiles(files, previousFiles, isSettledDownload)) {
          enqueue.emit({ type: 'downloadSettled', file });
        }
      }),
    },
  }).createMachine({
    id: 'downloadQueue',
    context: ({ input }) => input,
    entry: raise({ type: 'launched' }),
    on: { '*': { actions: 'applyEvent' } },
  });
}
