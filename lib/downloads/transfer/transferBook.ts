import type { CoreServices } from '@/lib/coreServices';

import type { BookFile } from '../bookFile';
import { getCompletionMarkerName, getImageAssets, getPartialName, getPdfName, type Asset } from '../fileNames';
import { STORAGE_MARGIN_BYTES } from '../storageRules';
import { getStoredImages, type StoredImages } from '../storedImages';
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
  /** Called when the PDF can be opened, which is before its images are fetched. */
  onVerified(): void;
}

/** A retry starts small, in case the previous attempt timed out on a slow connection. */
function getFirstRangeLength(file: BookFile): number {
  return file.failedAttemptCount > 0 ? MIN_RANGE_BYTES : INITIAL_RANGE_BYTES;
}

async function downloadPdf(services: TransferServices, { file, signal, onProgress }: Transfer): Promise<void> {
  const { pdfPath: serverPath, fileSize } = file.book;
  const partialName = getPartialName(getPdfName(file));
  const remainingBytes = fileSize - (await services.fileStore.getFileSize(partialName));
  if (remainingBytes <= 0) return;

  const requiredBytes = remainingBytes + STORAGE_MARGIN_BYTES;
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

/** An image that the server cannot supply does not fail the book. */
async function downloadImages(services: TransferServices, transfer: Transfer): Promise<void> {
  for (const asset of getImageAssets(transfer.file)) {
    try {
      await downloadImage(services, transfer, asset);
    } catch (error) {
      if (!hasErrorCode(error, 'notFound') && !hasErrorCode(error, 'corrupt')) throw error;
      services.logger.warn(`Skipped the image at ${asset.serverPath}`, error);
    }
  }
}

/** The PDF gets its final name only after verification, so a file with that name needs no further check. */
async function storeVerifiedPdf(services: TransferServices, transfer: Transfer): Promise<void> {
  const { fileStore } = services;
  const pdfName = getPdfName(transfer.file);
  const partialName = getPartialName(pdfName);
  if ((await fileStore.getFileSize(pdfName)) > 0) return;

  try {
    await downloadPdf(services, transfer);
    await verifyPdf(fileStore, partialName, transfer.file.book);
  } catch (error) {
    if (hasErrorCode(error, 'corrupt')) await fileStore.deleteFile(partialName);
    throw error;
  }
  await fileStore.renameFile(partialName, pdfName);
}

/** Fetches whatever `transfer.file` still lacks. */
export async function transferBook(services: TransferServices, transfer: Transfer): Promise<StoredImages> {
  await storeVerifiedPdf(services, transfer);
  transfer.onVerified();
  await downloadImages(services, transfer);
  await services.fileStore.appendBytes(getCompletionMarkerName(transfer.file), new Uint8Array(1));
  return getStoredImages(services.fileStore, transfer.file);
}
