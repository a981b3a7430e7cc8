/** Worker tasks for the tests of `WorkerPool`. */
import type { WorkerTask } from '../../src/curator/WorkerPool';

export function echoInput({ input }: WorkerTask<string>): string {
  return input;
}

export function exitThread(): never {
  process.exit(1);
}

/** Sends a heartbeat, then blocks until the test changes the shared counter. Returns when the counter is negative. */
export function followCounter({ input: counter, heartbeatPort }: WorkerTask<Int32Array>): string {
  for (let value = 0; value >= 0; value = Atomics.load(counter, 0)) {
    heartbeatPort.postMessage(value);
    Atomics.wait(counter, 0, value);
  }
  return 'finished';
}
