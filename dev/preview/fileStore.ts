import { bytesToHex } from '@noble/hashes/utils.js';

import type { FileStore } from '@/lib/downloads/fileStore';
import { sumBytes } from '@/lib/sumBytes';
import { BYTES_PER_MEGABYTE } from '@/lib/units';

import { deviceStore } from './deviceStore';

// Chromium has both methods, but TypeScript's DOM library does not declare them.
declare global {
  interface FileSystemFileHandle {
    move(newName: string): Promise<void>;
  }
  interface FileSystemDirectoryHandle {
    keys(): AsyncIterable<string>;
  }
}

/** Chromium's temporary copy of a file that is being written. */
const SWAP_FILE_EXTENSION = '.crswap';

/** Stores files in the origin private file system, and keeps a snapshot and a blob URL of each. */
export async function createFileStore(): Promise<FileStore> {
  const directory = await (await navigator.storage.getDirectory()).getDirectoryHandle('books', { create: true });
  const snapshots = new Map<string, { file: File; url: string }>();
  const getSize = (fileName: string) => snapshots.get(fileName)?.file.size ?? 0;
  const readFile = async (fileName: string) => (await directory.getFileHandle(fileName)).getFile();

  function deleteSnapshot(fileName: string): boolean {
    URL.revokeObjectURL(snapshots.get(fileName)?.url ?? '');
    return snapshots.delete(fileName);
  }

  async function refreshSnapshot(fileName: string): Promise<void> {
    const file = await readFile(fileName);
    deleteSnapshot(fileName);
    snapshots.set(fileName, { file, url: URL.createObjectURL(file) });
  }

  for await (const fileName of directory.keys()) {
    if (!fileName.endsWith(SWAP_FILE_EXTENSION)) await refreshSnapshot(fileName);
  }

  return {
    listFileNames: async () => [...snapshots.keys()],
    getFileSize: async (fileName) => getSize(fileName),
    async appendBytes(fileName, bytes) {
      const handle = await directory.getFileHandle(fileName, { create: true });
      const stream = await handle.createWritable({ keepExistingData: true });
      await stream.write({ type: 'write', position: getSize(fileName), data: bytes });
      await stream.close();
      await refreshSnapshot(fileName);
    },
    async readFirstBytes(fileName, byteCount) {
      const file = await readFile(fileName);
      return new Uint8Array(await file.slice(0, byteCount).arrayBuffer());
    },
    async computeSha256(fileName) {
      const file = await readFile(fileName);
      return bytesToHex(new Uint8Array(await crypto.subtle.digest('SHA-256', await file.arrayBuffer())));
    },
    async renameFile(fileName, newFileName) {
      await (await directory.getFileHandle(fileName)).move(newFileName);
      await refreshSnapshot(newFileName);
      deleteSnapshot(fileName);
    },
    async deleteFile(fileName) {
      if (deleteSnapshot(fileName)) await directory.removeEntry(fileName);
    },
    getUri: (fileName) => snapshots.get(fileName)?.url ?? '',
    async getFreeByteCount() {
      const usedBytes = sumBytes([...snapshots.keys()], getSize);
      return Math.max(0, deviceStore.getState().freeMegabytes * BYTES_PER_MEGABYTE - usedBytes);
    },
  };
}
