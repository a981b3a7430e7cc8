import { MessageChannel, type MessagePort } from 'node:worker_threads';
import pLimit, { type LimitFunction } from 'p-limit';
import { Piscina } from 'piscina';

interface WorkerPoolOptions {
  workerUrl: URL;
  threadCount: number;
  /** A task that posts no heartbeat for this long is considered hung. */
  heartbeatTimeoutMs: number;
}

/** The argument of a function that a worker module exports. */
export interface WorkerTask<Input> {
  input: Input;
  /** Takes the count of completed work units. */
  heartbeatPort: MessagePort;
}

/** Runs tasks in threads. A task that hangs or crashes its thread is rejected, and the thread is replaced. */
export class WorkerPool {
  private readonly piscina: Piscina<WorkerTask<unknown>, unknown>;
  /** Queues tasks outside Piscina, so that a heartbeat timeout starts only when its task does. */
  private readonly limitConcurrency: LimitFunction;

  constructor(private readonly options: WorkerPoolOptions) {
    this.limitConcurrency = pLimit(options.threadCount);
    this.piscina = new Piscina({
      filename: options.workerUrl.href,
      minThreads: 0,
      maxThreads: options.threadCount,
      idleTimeout: Infinity,
    });
  }

  /** Calls the worker module's export `name`. */
  runTask(name: string, input: unknown, onHeartbeat?: (completedCount: number) => void): Promise<unknown> {
    return this.limitConcurrency(async () => {
      const { port1: receivingPort, port2: heartbeatPort } = new MessageChannel();
      const controller = new AbortController();
      const timeout = setTimeout(() => {
        controller.abort(new Error(`No progress for ${this.options.heartbeatTimeoutMs / 1000} s`));
      }, this.options.heartbeatTimeoutMs);
      receivingPort.on('message', (completedCount: number) => {
        timeout.refresh();
        onHeartbeat?.(completedCount);
      });

      try {
        return await this.piscina.run(
          { input, heartbeatPort },
          { name, transferList: [heartbeatPort], signal: controller.signal },
        );
      } catch (error) {
        controller.signal.throwIfAborted();
        throw error;
      } finally {
        clearTimeout(timeout);
        receivingPort.close();
      }
    });
  }

  async destroy(): Promise<void> {
    this.limitConcurrency.clearQueue();
    await this.piscina.destroy();
  }
}
