import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useServices } from '@/hooks/useServices';
import { foldQuery } from '@/lib/search/foldText';
import { searchLibrary, type LibrarySearchResult } from '@/lib/search/searchLibrary';

interface PageSearchOptions {
  /** Searches only this book. */
  bookId?: string;
  /** The search is repeated whenever this value changes. */
  revision?: number;
}

/**
 * Returns the result of `query`, the previous result while it runs, or undefined if it is too short. Each query has its
 * own cache key, so the result of an earlier one cannot replace that of a later one.
 */
export function usePageSearch(query: string, { bookId, revision }: PageSearchOptions): LibrarySearchResult | undefined {
  const services = useServices();
  const { data } = useQuery({
    queryKey: ['searchIndex', query, bookId, revision],
    queryFn: ({ signal }) => (foldQuery(query) === null ? null : searchLibrary(services, query, { bookId, signal })),
    placeholderData: keepPreviousData,
    // A result holds the text of up to 200 pages, so those of earlier keystrokes are not kept.
    gcTime: 0,
  });
  return data ?? undefined;
}
