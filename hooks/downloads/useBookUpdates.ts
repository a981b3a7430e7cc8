import { useBooks } from '@/hooks/catalog/useBooks';
import type { Book } from '@/lib/catalog/book';
import { findUpdates } from '@/lib/downloads/findUpdates';

import { useQueueSelector } from './useQueue';

/** Returns the catalog entries of those of `books` that can be updated. */
export function useBookUpdates(books: Book[]): Book[] {
  const { data: publishedBooks = [] } = useBooks(books.map((book) => book.id));
  return useQueueSelector(({ files }) => findUpdates(files, publishedBooks));
}
