import { existsSync, rmSync } from 'node:fs';

import ReactNativeBlobUtil from 'react-native-blob-util';

import { CONTAINER_DIRECTORY, File } from '@/test/fakes/expoFileSystem';

import { createFileStore } from './fileStore';

jest.mock('expo-file-system', () => jest.requireActual('@/test/fakes/expoFileSystem'));
jest.mock('expo-file-system/legacy', () => ({ getFreeDiskStorageAsync: async () => 123_000 }));
jest.mock('react-native-blob-util', () => ({ fs: { hash: jest.fn() } }));

const fileStore = createFileStore();

afterEach(() => {
  jest.restoreAllMocks();
  rmSync(CONTAINER_DIRECTORY, { recursive: true, force: true });
});

it('is empty before its directory exists', async () => {
  expect(await fileStore.listFileNames()).toEqual([]);
  expect(await fileStore.getFileSize('missing.pdf')).toBe(0);
});

it('creates a file and appends to it', async () => {
  await fileStore.appendBytes('book.pdf.part', Uint8Array.of(1, 2));

  await fileStore.appendBytes('book.pdf.part', Uint8Array.of(3, 4));

  expect(await fileStore.getFileSize('book.pdf.part')).toBe(4);
  expect([...(await fileStore.readFirstBytes('book.pdf.part', 3))]).toEqual([1, 2, 3]);
});

it('closes the file and rejects when a write fails', async () => {
  const writeBytes = () => {
    throw new Error('No space left on device');
  };
  const close = jest.fn();
  jest.spyOn(File.prototype, 'open').mockReturnValue({ writeBytes, close });

  await expect(fileStore.appendBytes('book.pdf.part', Uint8Array.of(1))).rejects.toThrow('No space left');

  expect(close).toHaveBeenCalled();
});

it('renames a file', async () => {
  await fileStore.appendBytes('book.pdf.part', Uint8Array.of(1));

  await fileStore.renameFile('book.pdf.part', 'book.pdf');

  expect(await fileStore.listFileNames()).toEqual(['book.pdf']);
});

it('deletes a file, and accepts a second deletion', async () => {
  await fileStore.appendBytes('book.pdf', Uint8Array.of(1));

  await fileStore.deleteFile('book.pdf');
  await fileStore.deleteFile('book.pdf');

  expect(await fileStore.listFileNames()).toEqual([]);
});

it('hashes natively, by plain path', async () => {
  await fileStore.appendBytes('book.pdf', Uint8Array.of(1));
  ReactNativeBlobUtil.fs.hash.mockImplementation(
    async (filePath, algorithm) => existsSync(filePath) && `${algorithm} digest`,
  );

  expect(await fileStore.computeSha256('book.pdf')).toBe('sha256 digest');
});

it('keeps files in the directory that backups exclude', () => {
  expect(fileStore.getUri('book.pdf')).toMatch(/^file:.*\/documents\/library\/books\/book\.pdf$/);
});

it('reports the free space that includes purgeable data', async () => {
  expect(await fileStore.getFreeByteCount()).toBe(123_000);
});
