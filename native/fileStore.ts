import { Directory, File, FileMode, type FileHandle } from 'expo-file-system';
import { getFreeDiskStorageAsync } from 'expo-file-system/legacy';
import ReactNativeBlobUtil from 'react-native-blob-util';

import type { FileStore } from '@/lib/downloads/fileStore';

import { getFilePath, LIBRARY_DIRECTORY } from './libraryDirectory';

function runWithHandle<Result>(file: File, mode: FileMode, operation: (handle: FileHandle) => Result): Result {
  const handle = file.open(mode);
  try {
    return operation(handle);
  } finally {
    handle.close();
  }
}

export function createFileStore(): FileStore {
  const directory = new Directory(LIBRARY_DIRECTORY, 'books');
  const getFile = (fileName: string) => new File(directory, fileName);

  return {
    listFileNames: async () => (directory.exists ? directory.list().map((entry) => entry.name) : []),
    async getFileSize(fileName) {
      const file = getFile(fileName);
      return file.exists ? file.size : 0;
    },
    async appendBytes(fileName, bytes) {
      const file = getFile(fileName);
      if (!file.exists) file.create({ intermediates: true });
      // On iOS, `File.write` appends through an API that raises an Objective-C exception when the disk is full.
      runWithHandle(file, FileMode.Append, (handle) => handle.writeBytes(bytes));
    },
    readFirstBytes: async (fileName, byteCount) =>
      runWithHandle(getFile(fileName), FileMode.ReadOnly, (handle) => handle.readBytes(byteCount)),
    computeSha256: (fileName) => ReactNativeBlobUtil.fs.hash(getFilePath(getFile(fileName).uri), 'sha256'),
    renameFile: (fileName, newFileName) => getFile(fileName).move(getFile(newFileName)),
    async deleteFile(fileName) {
      const file = getFile(fileName);
      if (file.exists) file.delete();
    },
    getUri: (fileName) => getFile(fileName).uri,
    // Unlike `Paths.availableDiskSpace`, this includes the space that iOS frees on demand.
    getFreeByteCount: getFreeDiskStorageAsync,
  };
}
