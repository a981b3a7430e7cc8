import type { CoreServices } from '@/lib/coreServices';

import type { BookFile } from '../bookFile';
import { getImageAssets, getPartialName, getPdfName, type Asset } from '../fileNames';
import { STORAGE_MARGIN_BYTES } from '../storageRules';
import { downloadFile, type TransferProgress } from './downloadFile';
import { INITIAL_RANGE_BYTES, MIN_RANGE_BYTES } from './rangeSizing';
import { hasErrorCode, TransferError } from './transferError';
import { verifyPdf } from './verifyPdf';

export type TransferServices = Pick<CoreServices, 'httpClient' | 'fileStore' | 'logger'>;

interface Transfer {
  file: BookFile;
  signal: AbortSignal;
  /** Called after each range that is written. */
  onProgress(progress: TransferProgress): void;
}

/** A retry starts small, in case the previous attempt timed out on a slow connection. */
function getFirstRangeLength(file: BookFile): number {
  return file.failedAttemptCount > 0 ? MIN_RANGE_BYTES : INITIAL_RANGE_BYTES;
}

async function downloadPdf(services: TransferServices, { file, signal, onProgress }: Transfer): Promise<void> {
  const { pdfPath: serverPath, fileSize } = file.book;
  const partialName = getPartialName(getPdfName(file));

  const requiredBytes = fileSize - (await services.fileStore.getFileSize(partialName)) + STORAGE_MARGIN_BYTES;
  const freeBytes = await services.fileStore.getFreeByteCount();
  if (freeBytes < requiredBytes) {
    throw new TransferError('notEnoughStorage', `Required ${requiredBytes} free bytes, found ${freeBytes}`);
  }

  const firstRangeLength = getFirstRangeLength(file);
  await downloadFile(services, {
    serverPath,
    partialName,
    fileSize,
    etag: file.etag,
    firstRangeLength,
    signal,
    onProgress,
  });
}

async function downloadImage(services: TransferServices, transfer: Transfer, asset: Asset): Promise<void> {
  if ((await services.fileStore.getFileSize(asset.fileName)) > 0) return;
  const { file, signal, onProgress } = transfer;
  const partialName = getPartialName(asset.fileName);

  await downloadFile(services, {
    serverPath: asset.serverPath,
    partialName,
    fileSize: null,
    etag: null,
    firstRangeLength: getFirstRangeLength(file),
    signal,
    // Progress is measured in bytes of the PDF, which is complete by now.
    onProgress: () => onProgress({ storedBytes: file.book.fileSize, etag: null, bytesPerSecond: null }),
  });
  await services.fileStore.renameFile(partialName, asset.fileName);
}

/** Returns the names of the stored images. An image that the server cannot supply does not fail the book. */
async function downloadImages(services: TransferServices, transfer: Transfer): Promise<string[]> {
  const imageNames: string[] = [];
  for (const asset of getImageAssets(transfer.file)) {
    try {
      await downloadImage(services, transfer, asset);
      imageNames.push(asset.fileName);
    } catch (error) {
      if (!hasErrorCode(error, 'notFound') && !hasErrorCode(error, 'corrupt')) throw error;
      services.logger.warn(`Skipped the image at ${asset.serverPath}`, error);
    }
  }
  return imageNames;
}

/**
 * Fetches whatever `transfer.file` still lacks, and returns the names of its images.
 * The PDF gets its final name last, so that name proves that the book is complete and verified.
 */
export async function transferBook(services: TransferServices, transfer: Transfer): Promise<string[]> {
  const { fileStore } = services;
  const pdfName = getPdfName(transfer.file);
  const partialName = getPartialName(pdfName);

  // Verification cannot be aborted, so a transfer that was paused during it has finished.
  if ((await fileStore.getFileSize(pdfName)) > 0) return downloadImages(services, transfer);

  try {
    await downloadPdf(services, transfer);
    const imageNames = await downloadImages(services, transfer);
    await verifyPdf(fileStore, partialName, transfer.file.book);
    await fileStore.renameFile(partialName, pdfName);
    return imageNames;
  } catch (error) {
    if (hasErrorCode(error, 'corrupt')) await fileStore.deleteFile(partialName);
    throw error;
  }
}
