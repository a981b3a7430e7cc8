import { useEffect } from 'react';

import { useNetworkState } from '@/hooks/useNetworkState';
import { useServices } from '@/hooks/useServices';
import type { BookSummary } from '@/lib/catalog/book';

import { useIndexingStatus } from './useIndexingStatus';

export type BookIndexState = 'indexed' | 'indexing' | 'unsearchable' | 'offline' | 'failed';

/** Returns whether `book` can be searched, and has it indexed at once if it is not. */
export function useBookIndexState(book: BookSummary): BookIndexState {
  const { indexing } = useServices();
  const { isConnected } = useNetworkState();
  const isIndexed = useIndexingStatus((status) => status.indexedBookIds.has(book.id));
  // An idle indexer that has not indexed the book does not have it in the library.
  const hasFailed = useIndexingStatus((status) => status.failedBookIds.has(book.id) || status.phase === 'idle');

  useEffect(() => (isIndexed ? undefined : indexing.requestBook(book.id)), [indexing, book.id, isIndexed]);

  if (isIndexed) return 'indexed';
  if (book.isSearchable === false) return 'unsearchable';
  if (!isConnected) return 'offline';
  return hasFailed ? 'failed' : 'indexing';
}
