import { createBookFile, type BookFile, type StoredBookFile } from './bookFile';
import { getImageAssets, getPartialName, getPdfName } from './fileNames';
import type { FileStore } from './fileStore';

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
    const imageNames = getImageAssets(file)
      .map((asset) => asset.fileName)
      .filter((fileName) => fileNames.has(fileName));
    // The row still says `queued` if the app was killed between the rename and the commit.
    return { ...file, status: 'done', errorCode: null, storedBytes, imageNames };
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
