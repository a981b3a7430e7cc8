import type { Book } from '@/lib/catalog/book';

import type { IndexingCost, StopReason } from './indexingPolicy';

export interface IndexingStatus {
  /** `starting` lasts until the index was first compared with the catalog. `idle` means that no book is pending. */
  phase: 'starting' | 'idle' | 'indexing' | StopReason;
  /** The books that have searchable text. */
  bookCount: number;
  /** The books that remain to be indexed, without the failed ones. */
  pendingBookCount: number;
  pendingCost: IndexingCost;
  indexedBooksById: ReadonlyMap<string, Book>;
  /** Increases whenever a book becomes searchable, also in a new version. */
  revision: number;
  failedBookIds: ReadonlySet<string>;
  indexByteCount: number;
}

export const INITIAL_INDEXING_STATUS: IndexingStatus = {
  phase: 'starting',
  bookCount: 0,
  pendingBookCount: 0,
  pendingCost: { downloadByteCount: 0, storageByteCount: 0 },
  indexedBooksById: new Map(),
  revision: 0,
  failedBookIds: new Set(),
  indexByteCount: 0,
};
