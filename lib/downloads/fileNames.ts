import { getThumbnailSheetPaths } from '@/lib/reading/thumbnails';

import type { BookFile, StoredBookFile } from './bookFile';

/** A file on the server and the name of its copy in the file store. */
export interface Asset {
  serverPath: string;
  fileName: string;
}

export function getPdfName(file: StoredBookFile): string {
  return `${file.id}.pdf`;
}

/** The marker is written last. It shows that a transfer finished even if a kill prevented the commit of its row. */
export function getCompletionMarkerName(file: StoredBookFile): string {
  return `${file.id}.done`;
}

function getCoverAsset(file: BookFile): Asset {
  return { serverPath: file.book.coverPath, fileName: `${file.id}.cover.webp` };
}

function getThumbnailAssets(file: BookFile): Asset[] {
  return getThumbnailSheetPaths(file.book).map((serverPath, sheetIndex) => ({
    serverPath,
    fileName: `${file.id}.thumbnails-${sheetIndex}.webp`,
  }));
}

export function getImageAssets(file: BookFile): Asset[] {
  return [getCoverAsset(file), ...getThumbnailAssets(file)];
}

export function getStoredCoverName(file: BookFile): string | undefined {
  const { fileName } = getCoverAsset(file);
  return file.imageNames.includes(fileName) ? fileName : undefined;
}

/** Returns every sheet or none, because a sheet's index decides which pages it shows. */
export function getStoredThumbnailNames(file: BookFile): string[] {
  const fileNames = getThumbnailAssets(file).map((asset) => asset.fileName);
  return fileNames.every((fileName) => file.imageNames.includes(fileName)) ? fileNames : [];
}

/** A file has this name until it is complete. */
export function getPartialName(fileName: string): string {
  return `${fileName}.part`;
}

/** Returns the id of the `BookFile` that `fileName` belongs to. */
export function getFileId(fileName: string): string {
  return fileName.replace(/\..*/, '');
}
