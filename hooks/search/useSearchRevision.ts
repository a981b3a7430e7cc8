import { useState } from 'react';
import { useDebounce } from 'use-debounce';

import { useIndexingStatus } from './useIndexingStatus';

/** While books are being indexed, a search is repeated at most this often. */
const REFRESH_INTERVAL_MS = 1000;

interface SearchRevision {
  revision: number;
  /** True if books were indexed since `freezeRevision`. */
  isOutdated: boolean;
  /** Keeps newly indexed books from reordering the hits that are being read, until the query changes. */
  freezeRevision(): void;
  unfreezeRevision(): void;
}

/** Returns a revision that changes as books become searchable, to repeat the search for `query`. */
export function useSearchRevision(query: string): SearchRevision {
  const indexRevision = useIndexingStatus((status) => status.revision);
  const [latestRevision] = useDebounce(indexRevision, REFRESH_INTERVAL_MS, {
    leading: true,
    maxWait: REFRESH_INTERVAL_MS,
  });
  const [frozenSearch, setFrozenSearch] = useState<{ query: string; revision: number } | null>(null);
  if (frozenSearch !== null && frozenSearch.query !== query) setFrozenSearch(null);
  const revision = frozenSearch?.revision ?? latestRevision;

  return {
    revision,
    isOutdated: latestRevision > revision,
    freezeRevision: () => setFrozenSearch(frozenSearch ?? { query, revision }),
    unfreezeRevision: () => setFrozenSearch(null),
  };
}
