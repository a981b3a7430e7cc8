import { Mutex } from 'async-mutex';

import type { CoreServices } from '@/lib/coreServices';

import type { StoredBookFile } from './bookFile';
import { saveBookFiles } from './bookFileRepository';
import { getFileId } from './fileNames';

/** Makes the database and the file store follow the queue, and orders their operations. */
export interface QueueStorage {
  /** Stores the rows of `files`, and deletes the rows and the contents of all others. */
  saveFiles(files: StoredBookFile[]): Promise<void>;
  /** Deletes whatever in the file store belongs to no file of the queue. */
  deleteOrphans(): Promise<void>;
  /** Runs `transfer` once the file's row is stored and its previous transfer has finished its last write. */
  runTransfer<Result>(fileId: string, transfer: () => Promise<Result>): Promise<Result>;
  waitUntilIdle(): Promise<void>;
}

export function createQueueStorage(
  { libraryDatabase, fileStore }: Pick<CoreServices, 'libraryDatabase' | 'fileStore'>,
  storedFiles: StoredBookFile[],
): QueueStorage {
  const commitMutex = new Mutex();
  const deletionMutex = new Mutex();
  const transferMutexes = new Map<string, Mutex>();
  let committedFiles = storedFiles;
  let latestFiles = storedFiles;

  const getLatestIds = () => new Set(latestFiles.map((file) => file.id));

  /** After a failure, the next commit includes the changes of this one. */
  function commitRows(): Promise<void> {
    return commitMutex.runExclusive(async () => {
      const files = latestFiles;
      await saveBookFiles(libraryDatabase, committedFiles, files);
      committedFiles = files;
    });
  }

  async function deleteOrphans(): Promise<void> {
    const fileNames = await fileStore.listFileNames();
    const latestIds = getLatestIds();
    for (const fileName of fileNames) {
      if (!latestIds.has(getFileId(fileName))) await fileStore.deleteFile(fileName);
    }
  }

  function deleteContents(removedFiles: StoredBookFile[]): Promise<void> {
    return deletionMutex.runExclusive(async () => {
      // The last write of an aborted transfer would create its file again.
      for (const { id } of removedFiles) {
        await transferMutexes.get(id)?.waitForUnlock();
        transferMutexes.delete(id);
      }
      await deleteOrphans();
    });
  }

  return {
    deleteOrphans,
    async saveFiles(files) {
      const previousFiles = latestFiles;
      latestFiles = files;
      const latestIds = getLatestIds();
      const removedFiles = previousFiles.filter((file) => !latestIds.has(file.id));
      // Contents go first: on a full disk, SQLite needs their space to commit.
      if (removedFiles.length > 0) await deleteContents(removedFiles);
      await commitRows();
    },
    runTransfer(fileId, transfer) {
      const mutex = transferMutexes.get(fileId) ?? new Mutex();
      transferMutexes.set(fileId, mutex);
      return mutex.runExclusive(async () => {
        await commitRows();
        return transfer();
      });
    },
    async waitUntilIdle() {
      for (const mutex of [...transferMutexes.values(), deletionMutex, commitMutex]) await mutex.waitForUnlock();
    },
  };
}
