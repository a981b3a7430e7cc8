import { getRemainingBytes, type BookFile } from './bookFile';
import type { Connection } from './queue/queueTypes';

/** A file's `status`, refined by what it is doing or waiting for. */
export type DownloadPhase =
  BookFile['status'] | 'downloading' | 'finishing' | 'retrying' | 'waitingForConnection' | 'waitingForWifi';

export function getDownloadPhase(file: BookFile, connection: Connection): DownloadPhase {
  if (file.isTransferring) return getRemainingBytes(file) > 0 ? 'downloading' : 'finishing';
  if (file.status !== 'queued') return file.status;
  if (connection === 'offline') return 'waitingForConnection';
  if (file.isBackingOff) return 'retrying';
  return connection === 'restricted' ? 'waitingForWifi' : 'queued';
}
