import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/hooks/useServices';
import type { Book } from '@/lib/catalog/book';
import { getBook, getBooks, listBooks } from '@/lib/catalog/catalogRepository';

/** The data is `null` for a book that is not published. */
export function useBook(id: string): UseQueryResult<Book | null> {
  const { libraryDatabase } = useServices();
  return useQuery({ queryKey: ['catalog', 'book', id], queryFn: () => getBook(libraryDatabase, id) });
}

/** The published books among `ids`, in that order. When `ids` changes, the previous data stays until the next loads. */
export function useBooks(ids: string[]): UseQueryResult<Book[]> {
  const { libraryDatabase } = useServices();
  return useQuery({
    queryKey: ['catalog', 'books', ids],
    queryFn: () => getBooks(libraryDatabase, ids),
    placeholderData: keepPreviousData,
  });
}

/** The published books, most recently added first. */
export function useBookList(limit?: number): UseQueryResult<Book[]> {
  const { libraryDatabase } = useServices();
  return useQuery({
    queryKey: ['catalog', 'list', limit],
    queryFn: () => listBooks(libraryDatabase, limit),
    // A new book shifts every index, so comparing the old and new lists would find nothing to share.
    structuralSharing: false,
  });
}
