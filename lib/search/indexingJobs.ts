import type { Book } from '@/lib/catalog/book';
import type { CoreServices } from '@/lib/coreServices';

import { fetchPageTexts, TextFileError } from './fetchPageTexts';
import { writeBookIndex } from './writeBookIndex';

const MAX_CONCURRENT_JOBS = 2;

/** After this many connection, server or write errors in a row, the rest of the library is not requested. */
export const MAX_CONSECUTIVE_ERRORS = 5;

interface Job {
  book: Book;
  controller: AbortController;
  completion: Promise<void>;
}

/** Downloads and indexes up to two books at a time, and records which books failed. */
export class IndexingJobs {
  readonly failedBookIds = new Set<string>();
  private readonly jobsByBookId = new Map<string, Job>();
  private readonly endedBookIds: string[] = [];
  private consecutiveErrorCount = 0;

  constructor(
    private readonly services: Pick<CoreServices, 'httpClient' | 'searchDatabase' | 'logger'>,
    private readonly onJobEnd: () => void,
  ) {}

  hasRepeatedErrors(): boolean {
    return this.consecutiveErrorCount >= MAX_CONSECUTIVE_ERRORS;
  }

  resetFailures(): void {
    this.failedBookIds.clear();
    this.consecutiveErrorCount = 0;
  }

  /** Call it before reading the index: a job that ends during the read keeps its slot, and so is not started again. */
  releaseEndedJobs(): void {
    for (const bookId of this.endedBookIds.splice(0)) this.jobsByBookId.delete(bookId);
  }

  /** Aborts the requests of books that are not in `queue`, and fills the free slots from its head. */
  scheduleJobs(queue: Book[]): void {
    for (const { book, controller } of this.jobsByBookId.values()) {
      if (!queue.some(({ id, textPath }) => id === book.id && textPath === book.textPath)) controller.abort();
    }
    for (const book of queue) {
      if (this.jobsByBookId.size >= MAX_CONCURRENT_JOBS) return;
      if (this.jobsByBookId.has(book.id)) continue;
      const controller = new AbortController();
      this.jobsByBookId.set(book.id, { book, controller, completion: this.runJob(book, controller.signal) });
    }
  }

  /** Resolves when no job is using the network or the database. */
  async abortJobs(): Promise<void> {
    this.scheduleJobs([]);
    await Promise.all(Array.from(this.jobsByBookId.values(), (job) => job.completion));
  }

  /** `signal` covers only the request: text that has arrived is indexed even if the device then goes offline. */
  private async runJob(book: Book, signal: AbortSignal): Promise<void> {
    try {
      const pages = await fetchPageTexts(this.services.httpClient, book, signal);
      await writeBookIndex(this.services.searchDatabase, book, pages);
      this.consecutiveErrorCount = 0;
    } catch (error) {
      // An aborted book stays pending.
      if (!signal.aborted) this.recordFailure(book, error);
    }
    this.endedBookIds.push(book.id);
    this.onJobEnd();
  }

  private recordFailure(book: Book, error: unknown): void {
    this.services.logger.warn(`Indexing of book ${book.id} failed`, error);
    this.failedBookIds.add(book.id);
    if (!(error instanceof TextFileError)) this.consecutiveErrorCount += 1;
  }
}
