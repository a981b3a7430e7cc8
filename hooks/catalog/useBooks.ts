import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/hooks/useServices';
import type { Book } from '@/lib/catalog/book';
import { getBook, getBooks, listBooks } from '@/lib/catalog/catalogRepository';

/** The data is `null` for a book that is not published. */
export function useBook(id: string): UseQueryResult<Book | null> {
  const { libraryDatabase } = useServices();
  return useQuery({ queryKey: ['catalog', 'book', id], queryFn: () => getBook(libraryDatabase, id) });
}

/**
 * The published books among `ids`, in that order. The query is pending while `ids` is undefined, and keeps its
 * previous data while it loads changed `ids`.
 */
export function useBooks(ids: string[] | undefined): UseQueryResult<Book[]> {
  const { libraryDatabase } = useServices();
  return useQuery({
    queryKey: ['catalog', 'books', ids],
    queryFn: ids ? () => getBooks(libraryDatabase, ids) : skipToken,
    placeholderData: keepPreviousData,
  });
}

export function useNewestBooks(limit: number): UseQueryResult<Book[]> {
  const { libraryDatabase } = useServices();
  return useQuery({ queryKey: ['catalog', 'newest', limit], queryFn: () => listBooks(libraryDatabase, limit) });
}
