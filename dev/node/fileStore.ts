import { Buffer } from 'node:buffer';
import { createHash } from 'node:crypto';

import type { FileStore } from '@/lib/downloads/fileStore';
import { sumBytes } from '@/lib/sumBytes';
import { BYTES_PER_GIGABYTE } from '@/lib/units';

interface MemoryFileStore extends FileStore {
  contentsByName: Map<string, Buffer>;
  /** Simulates other apps filling or freeing the disk. */
  setFreeByteCount(byteCount: number): void;
}

/** A simulated disk. A write that does not fit stores the bytes that do and then fails, as a real one does. */
export function createMemoryFileStore(): MemoryFileStore {
  const contentsByName = new Map<string, Buffer>();
  const getUsedBytes = () => sumBytes([...contentsByName.values()], (content) => content.length);
  let capacityBytes = 8 * BYTES_PER_GIGABYTE;

  function readFile(fileName: string): Buffer {
    const content = contentsByName.get(fileName);
    if (!content) throw new Error(`File ${fileName} does not exist`);
    return content;
  }

  return {
    contentsByName,
    setFreeByteCount: (byteCount) => void (capacityBytes = getUsedBytes() + byteCount),
    listFileNames: async () => [...contentsByName.keys()],
    getFileSize: async (fileName) => contentsByName.get(fileName)?.length ?? 0,
    async appendBytes(fileName, bytes) {
      const writtenBytes = bytes.subarray(0, capacityBytes - getUsedBytes());
      contentsByName.set(fileName, Buffer.concat([contentsByName.get(fileName) ?? Buffer.alloc(0), writtenBytes]));
      if (writtenBytes.length < bytes.length) throw new Error(`No space left on device for ${fileName}`);
    },
    readFirstBytes: async (fileName, byteCount) => readFile(fileName).subarray(0, byteCount),
    computeSha256: async (fileName) => createHash('sha256').update(readFile(fileName)).digest('hex'),
    async renameFile(fileName, newFileName) {
      if (contentsByName.has(newFileName)) throw new Error(`File ${newFileName} already exists`);
      contentsByName.set(newFileName, readFile(fileName));
      contentsByName.delete(fileName);
    },
    deleteFile: async (fileName) => void contentsByName.delete(fileName),
    getUri: (fileName) => `file:///library/books/${fileName}`,
    getFreeByteCount: async () => capacityBytes - getUsedBytes(),
  };
}
