export interface ProgressNotification {
  title: string;
  message: string;
  /** An integer from 0 to 100. */
  percent: number;
}

/** Keeps the app running after it leaves the foreground, for as long as the platform allows. */
export interface BackgroundTask {
  /** Starts the task, or updates the notification of the running one. */
  runTask(notification: ProgressNotification): Promise<void>;
  stopTask(): Promise<void>;
}
