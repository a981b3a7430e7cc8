import { createActor } from 'xstate';
import { createStore } from 'zustand/vanilla';

import type { Book } from '@/lib/catalog/book';
import type { CoreServices } from '@/lib/coreServices';
import type { ReadonlyStore } from '@/lib/platform/readonlyStore';
import { MILLISECONDS_PER_SECOND } from '@/lib/units';

import { listBookFiles } from './bookFileRepository';
import { createQueueMachine, type QueueActor } from './queue/queueMachine';
import type { QueueCommand, QueueEvent } from './queue/queueTypes';
import { createTransferActor } from './queue/transferActor';
import { createQueueStorage } from './queueStorage';
import { restoreFiles } from './restoreFiles';
import { findStorageShortage, type StorageShortage } from './storageRules';
import type { TransferServices } from './transfer/transferBook';
import { getConnection, watchEnvironment, type EnvironmentServices } from './watchEnvironment';

/** Long enough for the system to report a lost connection before the attempts are used up. */
const INITIAL_BACKOFF_MS = 2 * MILLISECONDS_PER_SECOND;

type Dependencies = TransferServices & EnvironmentServices & Pick<CoreServices, 'createUuid'>;

export interface DownloadService {
  queue: Pick<QueueActor, 'getSnapshot' | 'subscribe' | 'on'>;
  transferState: ReadonlyStore<{ isTransferring: boolean }>;
  /** Queues all of `books` and returns `null`, or queues none and returns the reason. */
  requestDownloads(books: Book[]): Promise<StorageShortage | null>;
  /** Applies `command` at once and resolves when its result is stored. */
  sendCommand(command: QueueCommand): Promise<void>;
  /** Fetches the book if it is not on the device, and retains its file until the returned function is called. */
  openBook(book: Book): () => void;
  stopService(): Promise<void>;
}

function createTransferState(queue: QueueActor): DownloadService['transferState'] {
  const store = createStore(() => ({ isTransferring: false }));
  queue.subscribe(({ context }) => {
    const isTransferring = context.files.some((file) => file.isTransferring);
    if (isTransferring !== store.getState().isTransferring) store.setState({ isTransferring });
  });
  return store;
}

export async function startDownloadService(
  services: Dependencies,
  initialBackoffMs = INITIAL_BACKOFF_MS,
): Promise<DownloadService> {
  const { libraryDatabase, fileStore, logger, createUuid } = services;
  const rows = await listBookFiles(libraryDatabase);
  const files = await restoreFiles(fileStore, rows);
  const storage = createQueueStorage(services, rows);
  await storage.deleteOrphans().catch((error) => logger.warn('Deleting orphaned files failed', error));

  const transferActor = createTransferActor(services, storage);
  const machine = createQueueMachine({ transferActor, createId: createUuid, initialBackoffMs });
  const queue = createActor(machine, { input: { files, connection: getConnection(services) } });
  const transferState = createTransferState(queue);

  let latestSave = Promise.resolve();
  queue.subscribe(({ context }) => {
    latestSave = storage.saveFiles(context.files);
    latestSave.catch((error) => logger.warn('Saving the download queue failed', error));
  });
  queue.start();
  const stopWatching = watchEnvironment(services, queue);

  function sendAndSave(event: QueueEvent): Promise<void> {
    queue.send(event);
    return latestSave;
  }

  return {
    queue,
    transferState,
    sendCommand: sendAndSave,
    async requestDownloads(books) {
      const freeBytes = await fileStore.getFreeByteCount();
      // Nothing is awaited between the check and the event, so concurrent requests see each other's reservations.
      const shortage = findStorageShortage(queue.getSnapshot().context.files, books, freeBytes);
      if (!shortage) await sendAndSave({ type: 'downloadsAccepted', books });
      return shortage;
    },
    openBook(book) {
      queue.send({ type: 'readerOpened', book });
      return () => queue.send({ type: 'readerClosed', bookId: book.id });
    },
    async stopService() {
      stopWatching();
      queue.stop();
      await storage.waitUntilIdle();
    },
  };
}
