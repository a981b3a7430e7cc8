import { useEffect } from 'react';

import { useNetworkState } from '@/hooks/useNetworkState';
import { useServices } from '@/hooks/useServices';
import { hasSamePdf, type BookSummary } from '@/lib/catalog/book';

import { useIndexingStatus } from './useIndexingStatus';

/** `outdated` means that the book was updated while it was open, so the index has the pages of another version. */
type BookIndexState = 'indexed' | 'outdated' | 'indexing' | 'unsearchable' | 'offline' | 'failed';

/** Returns whether `book` can be searched, and requests its indexing. Without `book.version`, any entry matches. */
export function useBookIndexState(book: BookSummary): BookIndexState {
  const { indexing } = useServices();
  const { isConnected } = useNetworkState();
  const indexedBook = useIndexingStatus((status) => status.indexedBooksById.get(book.id));
  const isIndexed = indexedBook !== undefined;
  // If the indexer is idle, a book that is not indexed is not among its targets.
  const hasFailed = useIndexingStatus((status) => status.failedBookIds.has(book.id) || status.phase === 'idle');

  useEffect(() => (isIndexed ? undefined : indexing.requestBook(book.id)), [indexing, book.id, isIndexed]);

  if (isIndexed) return hasSamePdf(indexedBook, { ...indexedBook, ...book }) ? 'indexed' : 'outdated';
  if (book.isSearchable === false) return 'unsearchable';
  if (!isConnected) return 'offline';
  return hasFailed ? 'failed' : 'indexing';
}
