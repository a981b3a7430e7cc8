import { assign, createActor, createMachine } from 'xstate';

import { createRecordingBackgroundTask } from '@/dev/node/backgroundTask';
import { MILLISECONDS_PER_MINUTE } from '@/lib/units';
import { createBook } from '@/test/factories/book';
import { createDownload } from '@/test/factories/bookFile';

import { startBackgroundActivity } from './backgroundActivity';

const RUNNING_DOWNLOAD = createDownload('running', { isTransferring: true, storedBytes: createBook().fileSize / 2 });

/** Each notification is the summary that it was created from. */
function startActivity(files) {
  const machine = createMachine({
    context: { files, connection: 'unrestricted' },
    on: { change: { actions: assign(({ event }) => event.state) } },
  });
  const queue = createActor(machine).start();
  const backgroundTask = createRecordingBackgroundTask();
  const stopActivity = startBackgroundActivity({ backgroundTask, logger: console }, queue, (summary) => summary);
  return { ...backgroundTask, stopActivity, setQueueState: (state) => queue.send({ type: 'change', state }) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('shows the combined progress of the queued downloads', () => {
  const files = [RUNNING_DOWNLOAD, createDownload('queued'), createDownload('paused', { status: 'paused' })];

  expect(startActivity(files).getNotification()).toMatchObject({ bookCount: 2, percent: 25 });
});

it.each([
  ['a book that is only being read', { ...RUNNING_DOWNLOAD, isDownload: false }],
  ['a download that cannot start', createDownload('waiting')],
])('does not start for %s', (_description, file) => {
  expect(startActivity([file]).getNotification()).toBeNull();
});

it('stops shortly after the queue empties', () => {
  const activity = startActivity([RUNNING_DOWNLOAD]);

  activity.setQueueState({ files: [] });
  jest.advanceTimersByTime(2000);

  expect(activity.getNotification()).toBeNull();
});

it('keeps running when another download starts before it stops', () => {
  const activity = startActivity([RUNNING_DOWNLOAD]);
  activity.setQueueState({ files: [] });

  activity.setQueueState({ files: [RUNNING_DOWNLOAD] });
  jest.runAllTimers();

  expect(activity.getNotification()).toMatchObject({ percent: 50 });
});

it.each([
  [4, 'waitingForConnection'],
  [5, undefined],
])('after %d minutes offline, its notification has the phase %s', (minuteCount, expectedPhase) => {
  const activity = startActivity([RUNNING_DOWNLOAD]);

  activity.setQueueState({ files: [{ ...RUNNING_DOWNLOAD, isTransferring: false }], connection: 'offline' });
  jest.advanceTimersByTime(minuteCount * MILLISECONDS_PER_MINUTE);

  expect(activity.getNotification()?.phase).toBe(expectedPhase);
});

it('leaves no task or timer when it is stopped', () => {
  const activity = startActivity([RUNNING_DOWNLOAD]);
  activity.setQueueState({ files: [] });

  activity.stopActivity();

  expect(activity.getNotification()).toBeNull();
  expect(jest.getTimerCount()).toBe(0);
});
