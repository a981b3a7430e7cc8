import { AppState, PermissionsAndroid, Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';

import { createBackgroundTask } from './backgroundTask';

// As in the library, `isRunning` changes only after the native call resolves, and not on expiration.
jest.mock('react-native-background-actions', () => {
  const { EventEmitter } = jest.requireActual('node:events');
  let isRunning = false;
  return Object.assign(new EventEmitter(), {
    isRunning: () => isRunning,
    start: jest.fn(() => Promise.resolve().then(() => (isRunning = true))),
    stop: jest.fn(() => Promise.resolve().then(() => (isRunning = false))),
    updateNotification: jest.fn(),
  });
});

const NOTIFICATION = { title: 'Downloading 1 book', message: 'Psalms', percent: 10 };

const requestPermission = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
const getSystemVersion = jest.spyOn(Platform, 'Version', 'get');

beforeEach(async () => {
  await BackgroundService.stop();
  BackgroundService.removeAllListeners();
  jest.clearAllMocks();
  getSystemVersion.mockReturnValue(33);
  AppState.currentState = 'active';
});

it('starts a data sync service with the notification', async () => {
  await createBackgroundTask().runTask(NOTIFICATION);

  expect(BackgroundService.start.mock.lastCall[1]).toMatchObject({
    taskTitle: 'Downloading 1 book',
    taskDesc: 'Psalms',
    progressBar: { max: 100, value: 10 },
    foregroundServiceType: ['dataSync'],
  });
});

it('updates the notification of a service that is still starting', async () => {
  const task = createBackgroundTask();

  await Promise.all([task.runTask(NOTIFICATION), task.runTask({ ...NOTIFICATION, percent: 20 })]);

  expect(BackgroundService.start).toHaveBeenCalledTimes(1);
  expect(BackgroundService.updateNotification.mock.lastCall[0].progressBar.value).toBe(20);
});

it('stops a service that is still starting', async () => {
  const task = createBackgroundTask();

  await Promise.all([task.runTask(NOTIFICATION), task.stopTask()]);

  expect(BackgroundService.isRunning()).toBe(false);
});

it('does not start in the background', async () => {
  AppState.currentState = 'background';

  await createBackgroundTask().runTask(NOTIFICATION);

  expect(BackgroundService.start).not.toHaveBeenCalled();
});

it('starts again after the task has expired', async () => {
  const task = createBackgroundTask();
  await task.runTask(NOTIFICATION);
  BackgroundService.emit('expiration');

  await task.runTask(NOTIFICATION);

  expect(BackgroundService.start).toHaveBeenCalledTimes(2);
});

it.each([
  [32, 0],
  [33, Platform.OS === 'android' ? 1 : 0],
])('on system version %d, asks for the notification permission %d times', async (version, expectedCount) => {
  getSystemVersion.mockReturnValue(version);
  const task = createBackgroundTask();

  await task.runTask(NOTIFICATION);
  await task.runTask(NOTIFICATION);

  expect(requestPermission).toHaveBeenCalledTimes(expectedCount);
});
