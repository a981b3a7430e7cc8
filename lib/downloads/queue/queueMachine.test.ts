import { createActor } from 'xstate';

import { createDownload } from '@/test/factories/bookFile';

import { createQueueMachine } from './queueMachine';
import { createTransferActor } from './transferActor';
import { transferBook } from '../transfer/transferBook';
import { TransferError } from '../transfer/transferError';

jest.mock('../transfer/transferBook');

let queue;

function startQueue() {
  const storage = { runTransfer: (_fileId, transfer) => transfer() };
  const transferActor = createTransferActor({ logger: { warn: jest.fn() } }, storage);
  const machine = createQueueMachine({ transferActor, createId: jest.fn(), initialBackoffMs: 2000 });
  queue = createActor(machine, { input: { files: [createDownload('psalms')], connection: 'unrestricted' } }).start();
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => queue.stop());

it('doubles the backoff between its three attempts', async () => {
  const attemptTimes = [];
  transferBook.mockImplementation(async () => {
    attemptTimes.push(Date.now());
    throw new TransferError('unreachable', 'Connection refused');
  });

  startQueue();
  await jest.runAllTimersAsync();

  expect(attemptTimes).toEqual([0, 2000, 6000]);
});

it('publishes the latest of 100 progress reports four times a second', () => {
  transferBook.mockReturnValue(new Promise(() => undefined));
  startQueue();
  const { onProgress } = transferBook.mock.lastCall[1];
  const publishedByteCounts = [];
  queue.subscribe(({ context }) => publishedByteCounts.push(context.files[0].storedBytes));

  for (let storedBytes = 1; storedBytes <= 100; storedBytes++) {
    onProgress({ storedBytes });
    jest.advanceTimersByTime(10);
  }

  expect(publishedByteCounts).toEqual([25, 50, 75, 100]);
});

it.each([
  ['transferring', () => new Promise(() => undefined)],
  ['backing off', () => Promise.reject(new TransferError('unreachable', 'Connection refused'))],
])('leaves no request or timer when it is stopped while %s', async (_description, runAttempt) => {
  transferBook.mockImplementation(runAttempt);
  startQueue();
  await jest.advanceTimersByTimeAsync(1);

  queue.stop();

  expect(transferBook.mock.lastCall[1].signal.aborted).toBe(true);
  expect(jest.getTimerCount()).toBe(0);
});
