import type { CoreServices } from '@/lib/coreServices';

import type { BookFile } from '../bookFile';
import { fetchRange } from './fetchRange';
import { estimateSpeed, getRangeLength } from './rangeSizing';
import { hasErrorCode } from './transferError';

export type TransferProgress = Pick<BookFile, 'storedBytes' | 'etag' | 'bytesPerSecond'>;

type Dependencies = Pick<CoreServices, 'httpClient' | 'fileStore'>;

interface FileRequest {
  serverPath: string;
  partialName: string;
  /** `null` takes the size from the first response. */
  fileSize: number | null;
  /** ETag of the bytes that are already in the partial file. */
  etag: string | null;
  firstRangeLength: number;
  signal: AbortSignal;
  onProgress(progress: TransferProgress): void;
}

async function appendRemainingRanges({ httpClient, fileStore }: Dependencies, request: FileRequest): Promise<void> {
  const { serverPath, partialName, firstRangeLength, signal, onProgress } = request;
  let offset = await fileStore.getFileSize(partialName);
  let fileSize = request.fileSize;
  let etag = offset > 0 ? request.etag : null;
  let bytesPerSecond: number | null = null;

  while (fileSize === null || offset < fileSize) {
    const startTime = performance.now();
    const maxLength = bytesPerSecond === null ? firstRangeLength : getRangeLength(bytesPerSecond);
    const range = await fetchRange(httpClient, { serverPath, offset, maxLength, fileSize, etag, signal });
    await fileStore.appendBytes(partialName, range.bytes);

    offset += range.bytes.length;
    fileSize = range.fileSize;
    etag = range.etag;
    bytesPerSecond = estimateSpeed(bytesPerSecond, range.bytes.length, performance.now() - startTime);
    onProgress({ storedBytes: offset, etag, bytesPerSecond });
  }
}

/** Completes the partial file, resuming from its size. If the server's file has changed, it restarts once. */
export async function downloadFile(dependencies: Dependencies, request: FileRequest): Promise<void> {
  try {
    await appendRemainingRanges(dependencies, request);
  } catch (error) {
    if (!hasErrorCode(error, 'corrupt')) throw error;
    await dependencies.fileStore.deleteFile(request.partialName);
    await appendRemainingRanges(dependencies, request);
  }
}
