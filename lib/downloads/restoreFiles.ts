import { createBookFile, type BookFile, type StoredBookFile } from './bookFile';
import { getCompletionMarkerName, getPartialName, getPdfName } from './fileNames';
import type { FileStore } from './fileStore';
import { getStoredImages } from './storedImages';

async function restoreFile(
  fileStore: FileStore,
  fileNames: Set<string>,
  row: StoredBookFile,
): Promise<BookFile | null> {
  const file = { ...createBookFile(row.id, row.book), ...row };
  const pdfName = getPdfName(file);

  if (fileNames.has(pdfName)) {
    const storedBytes = await fileStore.getFileSize(pdfName);
    if (storedBytes !== file.book.fileSize) return null;
    const readableFile = { ...file, ...(await getStoredImages(fileStore, file)), storedBytes, isReadable: true };
    const isComplete = fileNames.has(getCompletionMarkerName(file));
    return isComplete ? { ...readableFile, status: 'done', errorCode: null } : readableFile;
  }

  if (file.status === 'done') return null;
  const storedBytes = await fileStore.getFileSize(getPartialName(pdfName));
  return file.isDownload || storedBytes > 0 ? { ...file, storedBytes } : null;
}

/** Matches rows with the disk at launch. A book whose PDF is missing or cut short is dropped, and so offered again. */
export async function restoreFiles(fileStore: FileStore, rows: StoredBookFile[]): Promise<BookFile[]> {
  const fileNames = new Set(await fileStore.listFileNames());
  const files = await Promise.all(rows.map((row) => restoreFile(fileStore, fileNames, row)));
  return files.filter((file) => file !== null);
}
