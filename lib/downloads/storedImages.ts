import type { BookFile } from './bookFile';
import { getImageAssets } from './fileNames';
import type { FileStore } from './fileStore';

export type StoredImages = Pick<BookFile, 'imageNames' | 'imageBytes'>;

/** Returns the names and the total size of those images of `file` that are complete on disk. */
export async function getStoredImages(fileStore: FileStore, file: BookFile): Promise<StoredImages> {
  const imageNames: string[] = [];
  let imageBytes = 0;
  for (const { fileName } of getImageAssets(file)) {
    const fileSize = await fileStore.getFileSize(fileName);
    if (fileSize > 0) imageNames.push(fileName);
    imageBytes += fileSize;
  }
  return { imageNames, imageBytes };
}
