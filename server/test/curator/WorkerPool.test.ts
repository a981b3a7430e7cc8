import { EventEmitter, once } from 'node:events';
import { afterEach, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { WorkerPool } from '../../src/curator/WorkerPool';

const HEARTBEAT_TIMEOUT_MS = 60_000;

function createPool(threadCount = 1) {
  const workerUrl = new URL('../support/faultyWorker.ts', import.meta.url);
  const pool = new WorkerPool({ workerUrl, threadCount, heartbeatTimeoutMs: HEARTBEAT_TIMEOUT_MS });
  onTestFinished(() => pool.destroy());
  return pool;
}

/** Resolves once the task is running and blocked. */
async function startBlockedTask(pool: WorkerPool) {
  const counter = new Int32Array(new SharedArrayBuffer(Int32Array.BYTES_PER_ELEMENT));
  const events = new EventEmitter();
  const result = pool.runTask('followCounter', counter, () => events.emit('heartbeat'));
  await once(events, 'heartbeat');

  const setCounter = (value: number) => {
    Atomics.store(counter, 0, value);
    Atomics.notify(counter, 0);
  };
  const triggerHeartbeat = () => {
    setCounter(1);
    return once(events, 'heartbeat');
  };
  const finishTask = () => {
    setCounter(-1);
    return result;
  };
  return { result, triggerHeartbeat, finishTask };
}

describe('WorkerPool', () => {
  beforeEach(() => void vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] }));
  afterEach(() => void vi.useRealTimers());

  it('runs one task on each thread at the same time', async () => {
    const pool = createPool(2);

    const tasks = await Promise.all([startBlockedTask(pool), startBlockedTask(pool)]);

    expect(await Promise.all(tasks.map(({ finishTask }) => finishTask()))).toEqual(['finished', 'finished']);
  });

  it('rejects a task that hangs and runs the next', async () => {
    const pool = createPool();
    const { result } = await startBlockedTask(pool);
    const nextResult = pool.runTask('echoInput', 'next');

    vi.advanceTimersByTime(HEARTBEAT_TIMEOUT_MS);

    await expect(result).rejects.toThrow('No progress for 60 s');
    expect(await nextResult).toBe('next');
  });

  it('rejects a task that ends its thread and runs the next', async () => {
    const pool = createPool();

    const results = await Promise.allSettled([pool.runTask('exitThread', null), pool.runTask('echoInput', 'next')]);

    expect(results).toMatchObject([{ status: 'rejected' }, { value: 'next' }]);
  });

  it('restarts the timeout at each heartbeat', async () => {
    const { triggerHeartbeat, finishTask } = await startBlockedTask(createPool());

    vi.advanceTimersByTime(HEARTBEAT_TIMEOUT_MS - 1);
    await triggerHeartbeat();
    vi.advanceTimersByTime(HEARTBEAT_TIMEOUT_MS - 1);

    expect(await finishTask()).toBe('finished');
  });
});
