import { shallow } from 'zustand/vanilla/shallow';

import type { CoreServices } from '@/lib/coreServices';
import { sumBytes } from '@/lib/sumBytes';
import { MILLISECONDS_PER_MINUTE, MILLISECONDS_PER_SECOND } from '@/lib/units';

import type { ProgressNotification } from './backgroundTask';
import { isQueuedDownload } from './bookFile';
import { getDownloadPhase, type DownloadPhase } from './downloadPhase';
import type { DownloadService } from './downloadService';
import type { QueueState } from './queue/queueTypes';

/** The task cannot restart in the background, so it outlasts a short outage. It holds a wake lock, hence the limit. */
const WAITING_STOP_DELAY_MS = 5 * MILLISECONDS_PER_MINUTE;
/** Android ends an app that stops a foreground service before the service has shown its notification. */
const IDLE_STOP_DELAY_MS = 2 * MILLISECONDS_PER_SECOND;

export interface QueueSummary {
  bookCount: number;
  /** Title and phase of the first running download, or of the first in the queue. */
  bookTitle: string;
  phase: DownloadPhase;
  isTransferring: boolean;
  percent: number;
}

function summarizeQueue({ files, connection }: QueueState): QueueSummary | null {
  const downloads = files.filter(isQueuedDownload);
  const firstFile = downloads.find((file) => file.isTransferring) ?? downloads[0];
  if (!firstFile) return null;

  const storedBytes = sumBytes(downloads, (file) => file.storedBytes);
  const totalBytes = sumBytes(downloads, (file) => file.book.fileSize);
  return {
    bookCount: downloads.length,
    bookTitle: firstFile.book.title,
    phase: getDownloadPhase(firstFile, connection),
    isTransferring: firstFile.isTransferring,
    percent: Math.floor((100 * storedBytes) / totalBytes),
  };
}

/** Runs the background task while the queue has work. The queue works without it. Returns a function that stops. */
export function startBackgroundActivity(
  { backgroundTask, logger }: Pick<CoreServices, 'backgroundTask' | 'logger'>,
  queue: DownloadService['queue'],
  createNotification: (summary: QueueSummary) => ProgressNotification,
): () => void {
  const logFailure = (error: unknown) => logger.warn('The background task failed', error);
  let isRunning = false;
  let previousSummary: QueueSummary | null = null;
  let stopTimer: ReturnType<typeof setTimeout> | undefined;

  function stopTask() {
    clearTimeout(stopTimer);
    if (isRunning) backgroundTask.stopTask().catch(logFailure);
    isRunning = false;
  }

  function updateTask() {
    const summary = summarizeQueue(queue.getSnapshot().context);
    if (shallow(summary, previousSummary)) return;
    previousSummary = summary;

    if (summary?.isTransferring) isRunning = true;
    if (!isRunning) return;
    if (summary) backgroundTask.runTask(createNotification(summary)).catch(logFailure);

    clearTimeout(stopTimer);
    if (!summary?.isTransferring)
      stopTimer = setTimeout(stopTask, summary ? WAITING_STOP_DELAY_MS : IDLE_STOP_DELAY_MS);
  }

  const subscription = queue.subscribe(updateTask);
  updateTask();
  return () => {
    subscription.unsubscribe();
    stopTask();
  };
}
