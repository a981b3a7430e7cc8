import { getRemainingBytes, isOpen, type BookFile } from './bookFile';
import type { Connection } from './queue/queueTypes';

/** A file's `status`, refined by what it is doing or waiting for. */
export type DownloadPhase =
  BookFile['status'] | 'downloading' | 'finishing' | 'retrying' | 'waitingForConnection' | 'waitingForWifi';

/** Returns the phase of `file` while it has no slot. `queued` means that a slot is all it needs. */
export function getIdlePhase(file: BookFile, connection: Connection): DownloadPhase {
  if (file.status === 'done' || file.status === 'failed') return file.status;
  // A Reader is waiting for an open file, so neither a pause nor "Wi-Fi only" applies to it.
  if (file.status === 'paused' && !isOpen(file)) return 'paused';
  if (file.isBackingOff) return 'retrying';

  const needsOnlyVerification = !file.isReadable && getRemainingBytes(file) === 0;
  if (needsOnlyVerification) return 'queued';
  if (connection === 'offline') return 'waitingForConnection';
  return connection === 'restricted' && !isOpen(file) ? 'waitingForWifi' : 'queued';
}

export function getDownloadPhase(file: BookFile, connection: Connection): DownloadPhase {
  if (!file.isTransferring) return getIdlePhase(file, connection);
  return getRemainingBytes(file) > 0 ? 'downloading' : 'finishing';
}
