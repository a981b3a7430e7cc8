import { Mutex } from 'async-mutex';
import { AppState, PermissionsAndroid, Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';

import { BRAND_COLORS } from '@/constants/colors';
import type { BackgroundTask, ProgressNotification } from '@/lib/downloads/backgroundTask';

/** Android 13. */
const NOTIFICATION_PERMISSION_API_LEVEL = 33;

function getNotificationOptions({ title, message, percent }: ProgressNotification) {
  return { taskTitle: title, taskDesc: message, progressBar: { max: 100, value: percent } };
}

function startService(notification: ProgressNotification): Promise<void> {
  // The library sometimes never calls the task function, so the queue runs outside it and the function only waits.
  return BackgroundService.start(() => new Promise(() => undefined), {
    ...getNotificationOptions(notification),
    taskName: 'downloads',
    taskIcon: { name: 'notification_icon', type: 'drawable' },
    color: BRAND_COLORS.burgundy,
    linkingURI: 'pijom://my-books?segment=downloaded',
    foregroundServiceType: ['dataSync'],
  });
}

/** A foreground service with a notification on Android, and a short extension of running time on iOS. */
export function createBackgroundTask(): BackgroundTask {
  // `isRunning` changes only when a call resolves, so calls must not overlap.
  const mutex = new Mutex();
  let shouldRequestPermission = Platform.OS === 'android' && Platform.Version >= NOTIFICATION_PERMISSION_API_LEVEL;
  // When iOS ends the task, the library still reports it as running.
  let hasExpired = false;
  BackgroundService.on('expiration', () => (hasExpired = true));

  async function startOrUpdateService(notification: ProgressNotification): Promise<void> {
    if (BackgroundService.isRunning() && !hasExpired) {
      await BackgroundService.updateNotification(getNotificationOptions(notification));
    } else if (AppState.currentState === 'active') {
      await startService(notification);
      hasExpired = false;
    }
  }

  return {
    async runTask(notification) {
      await mutex.runExclusive(() => startOrUpdateService(notification));
      // The service starts first: it runs without the permission, and the dialog takes the app out of the foreground.
      if (shouldRequestPermission && BackgroundService.isRunning()) {
        shouldRequestPermission = false;
        await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
      }
    },
    stopTask: () => mutex.runExclusive(() => BackgroundService.stop()),
  };
}
