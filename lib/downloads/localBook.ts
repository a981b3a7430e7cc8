import type { Book } from '@/lib/catalog/book';

import { getUsedBytes, type BookFile } from './bookFile';
import { getPdfName, getStoredCoverName, getStoredThumbnailNames } from './fileNames';
import type { FileStore } from './fileStore';

/** A readable book on this device, which can be shown with no request. */
export interface LocalBook {
  /** The manifest entry of the stored version. */
  book: Book;
  pdfUri: string;
  coverUri: string | undefined;
  thumbnailSheetUris: string[];
  /** Size of the PDF and its images. */
  usedBytes: number;
}

export function getLocalBook({ getUri }: FileStore, file: BookFile): LocalBook {
  const coverName = getStoredCoverName(file);
  return {
    book: file.book,
    pdfUri: getUri(getPdfName(file)),
    coverUri: coverName && getUri(coverName),
    thumbnailSheetUris: getStoredThumbnailNames(file).map(getUri),
    usedBytes: getUsedBytes(file),
  };
}
