import { isOpen, type BookFile } from '../bookFile';
import { getIdlePhase } from '../downloadPhase';
import type { Connection } from './queueTypes';

const MAX_TRANSFER_COUNT = 2;

/** A file of the reading cache is fetched only while it is open. */
function canTransfer(file: BookFile, connection: Connection): boolean {
  return (file.isDownload || isOpen(file)) && getIdlePhase(file, connection) === 'queued';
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
