import type { BackgroundTask, ProgressNotification } from '@/lib/downloads/backgroundTask';

/** Neither Node nor a browser tab is suspended, so this only records the notification of the running task. */
export function createRecordingBackgroundTask(): BackgroundTask & { getNotification(): ProgressNotification | null } {
  let currentNotification: ProgressNotification | null = null;
  return {
    getNotification: () => currentNotification,
    runTask: async (notification) => void (currentNotification = notification),
    stopTask: async () => void (currentNotification = null),
  };
}
