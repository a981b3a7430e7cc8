import { isOpen, isQueuedDownload, type BookFile } from '../bookFile';
import type { Connection } from './queueTypes';

const MAX_TRANSFER_COUNT = 2;

function canTransfer(file: BookFile, connection: Connection): boolean {
  if (connection === 'offline' || file.isBackingOff) return false;
  // Someone is waiting to read an open file, so neither a pause nor "Wi-Fi only" applies to it.
  if (isOpen(file)) return file.status === 'queued' || file.status === 'paused';
  return isQueuedDownload(file) && connection === 'unrestricted';
}

/** Sets `isTransferring`. Slots go to open files, then to running transfers, then to the queue in order. */
export function scheduleTransfers(files: BookFile[], connection: Connection): BookFile[] {
  const candidates = files.filter((file) => canTransfer(file, connection));
  const runningFiles = candidates.filter((file) => file.isTransferring);
  const filesByPriority = new Set([...candidates.filter(isOpen), ...runningFiles, ...candidates]);
  const scheduledFiles = [...filesByPriority].slice(0, MAX_TRANSFER_COUNT);

  return files.map((file) => {
    const isTransferring = scheduledFiles.includes(file);
    return isTransferring === file.isTransferring ? file : { ...file, isTransferring, bytesPerSecond: null };
  });
}
