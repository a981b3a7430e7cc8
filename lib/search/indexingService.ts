import type { CoreServices } from '@/lib/coreServices';
import type { ReadonlyStore } from '@/lib/platform/readonlyStore';

import { Indexer, type IndexerServices } from './indexer';
import { INDEXING_SETTING_KEYS, type IndexingLimit } from './indexingPolicy';
import type { IndexingStatus } from './indexingStatus';

/** The indexer reads the whole catalog, so at launch it waits for the first screen's queries. */
const STARTUP_DELAY_MS = 1000;

export interface IndexingService {
  status: ReadonlyStore<IndexingStatus>;
  /** Consent to a large index is stored. Consent to mobile data or low storage lasts until the network changes. */
  liftLimit(limit: IndexingLimit): Promise<void>;
  retryFailedBooks(): void;
  /** Indexes `bookId` despite any pause or limit, until the returned function is called. */
  requestBook(bookId: string): () => void;
  /** Empties the index and pauses indexing, which would otherwise use the space again at once. */
  clearIndex(): Promise<void>;
  stopService(): Promise<void>;
}

/** Keeps the search index consistent with the catalog and the downloads, within the limits of `getStopReason`. */
export function startIndexingService(
  services: IndexerServices & Pick<CoreServices, 'network' | 'lifecycle' | 'settings'>,
  transferState: ReadonlyStore<{ isTransferring: boolean }>,
): IndexingService {
  const { libraryDatabase, network, lifecycle, settings } = services;
  const liftedLimits = new Set<IndexingLimit>();
  let requestedBookId: string | null = null;

  const indexer = new Indexer(services, () => ({
    ...network.getState(),
    ...settings.getState(),
    isTransferring: transferState.getState().isTransferring,
    liftedLimits,
    requestedBookId,
  }));
  const startupTimer = setTimeout(() => indexer.startIndexer(), STARTUP_DELAY_MS);
  const subscriptions = [
    libraryDatabase.subscribe((resource) => {
      if (resource === 'catalog' || resource === 'downloads') indexer.reloadTargets();
    }),
    network.subscribe(() => {
      liftedLimits.clear();
      indexer.retryFailedBooks();
    }),
    lifecycle.subscribe(({ isForeground }) => {
      if (isForeground) indexer.retryFailedBooks();
    }),
    transferState.subscribe(() => indexer.requestUpdate()),
    // An update reads every index entry, and a drag of the brightness slider changes the settings on each frame.
    settings.subscribe((values, previousValues) => {
      if (INDEXING_SETTING_KEYS.some((key) => values[key] !== previousValues[key])) indexer.requestUpdate();
    }),
  ];

  return {
    status: indexer.status,
    async liftLimit(limit) {
      if (limit === 'indexSize') return settings.updateSettings({ largeIndexAllowed: true });
      liftedLimits.add(limit);
      indexer.reloadTargets();
    },
    retryFailedBooks: () => indexer.retryFailedBooks(),
    requestBook(bookId) {
      requestedBookId = bookId;
      indexer.reloadTargets();
      return () => {
        requestedBookId = null;
      };
    },
    async clearIndex() {
      await settings.updateSettings({ indexingPaused: true, largeIndexAllowed: false });
      await indexer.clearIndex();
    },
    stopService() {
      clearTimeout(startupTimer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
      return indexer.stopIndexer();
    },
  };
}
