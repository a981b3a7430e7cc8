import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { CoreServices } from '@/lib/coreServices';

import { IndexingJobs } from './indexingJobs';
import { estimateIndexingCost, getStopReason, selectQueue, type IndexingConditions } from './indexingPolicy';
import { INITIAL_INDEXING_STATUS } from './indexingStatus';
import {
  deleteAllEntries,
  deleteObsoleteBatch,
  discardUnfinishedEntries,
  getIndexByteCount,
  listIndexEntries,
  markBooksObsolete,
} from './indexRepository';
import { findIndexChanges, loadIndexTargets, type IndexTarget } from './indexTargets';

export type IndexerServices = Pick<
  CoreServices,
  'libraryDatabase' | 'userDatabase' | 'searchDatabase' | 'httpClient' | 'fileStore' | 'logger'
>;

type ExternalConditions = Omit<IndexingConditions, 'hasRepeatedErrors' | 'indexByteCount' | 'freeByteCount'>;

/**
 * Reconciles the index with the library. There is no stored queue: each update derives the work from the databases,
 * so a launch after a kill needs no recovery beyond discarding unfinished entries.
 */
export class Indexer {
  readonly status = createStore(() => INITIAL_INDEXING_STATUS);
  private readonly mutex = new Mutex();
  private readonly jobs: IndexingJobs;
  /** Null until the first `reloadTargets`. */
  private targets: IndexTarget[] | null = null;
  private areTargetsStale = false;
  private isUpdateQueued = false;
  private isStopped = false;

  constructor(
    private readonly services: IndexerServices,
    private readonly getConditions: () => ExternalConditions,
  ) {
    this.jobs = new IndexingJobs(services, () => this.requestUpdate());
  }

  /** Reads the library, unless a change to it has already caused that. */
  startIndexer(): void {
    if (this.targets === null) this.reloadTargets();
  }

  /** Reads the library again and retries the books that failed. */
  reloadTargets(): void {
    this.areTargetsStale = true;
    this.retryFailedBooks();
  }

  retryFailedBooks(): void {
    this.jobs.resetFailures();
    this.requestUpdate();
  }

  /** Requests that arrive during an update are merged into one further update. */
  requestUpdate(): void {
    if (this.isUpdateQueued) return;
    this.isUpdateQueued = true;
    this.mutex
      .runExclusive(() => this.runUpdate())
      .catch((error) => this.services.logger.warn('Updating the search index failed', error));
  }

  async clearIndex(): Promise<void> {
    await this.mutex.runExclusive(async () => {
      await this.jobs.abortJobs();
      await deleteAllEntries(this.services.searchDatabase);
    });
    this.reloadTargets();
  }

  stopIndexer(): Promise<void> {
    this.isStopped = true;
    return this.mutex.runExclusive(() => this.jobs.abortJobs());
  }

  private async runUpdate(): Promise<void> {
    const { searchDatabase } = this.services;
    this.isUpdateQueued = false;
    if (this.isStopped) return;

    if (this.areTargetsStale) {
      this.areTargetsStale = false;
      if (this.targets === null) await discardUnfinishedEntries(searchDatabase);
      this.targets = await loadIndexTargets(this.services);
    }
    if (this.targets === null) return;
    await this.reconcileIndex(this.targets);
    if (await deleteObsoleteBatch(searchDatabase)) this.requestUpdate();
  }

  private async reconcileIndex(targets: IndexTarget[]): Promise<void> {
    const { searchDatabase, fileStore } = this.services;
    this.jobs.releaseEndedJobs();
    const changes = findIndexChanges(targets, await listIndexEntries(searchDatabase));
    await markBooksObsolete(searchDatabase, changes.obsoleteBookIds);

    const conditions = {
      indexByteCount: await getIndexByteCount(searchDatabase),
      freeByteCount: await fileStore.getFreeByteCount(),
      hasRepeatedErrors: this.jobs.hasRepeatedErrors(),
      ...this.getConditions(),
    };
    const pendingTargets = changes.pendingTargets.filter(({ book }) => !this.jobs.failedBookIds.has(book.id));
    const queue = selectQueue(pendingTargets, conditions);
    this.jobs.scheduleJobs(queue.map(({ book }) => book));

    const nextTarget = queue[0] ?? pendingTargets[0];
    const { revision, indexedBooksById } = this.status.getState();
    const hasNewBook = [...changes.indexedBooksById.keys()].some((bookId) => !indexedBooksById.has(bookId));
    this.status.setState({
      phase: nextTarget ? (getStopReason(nextTarget, conditions) ?? 'indexing') : 'idle',
      bookCount: targets.length,
      pendingBookCount: pendingTargets.length,
      pendingCost: estimateIndexingCost(pendingTargets.map(({ book }) => book)),
      indexedBooksById: changes.indexedBooksById,
      revision: hasNewBook ? revision + 1 : revision,
      failedBookIds: new Set(this.jobs.failedBookIds),
      indexByteCount: conditions.indexByteCount,
    });
  }
}
