import type { components } from '@/lib/api/schema.generated';
import type { Direction } from '@/lib/i18n/languages';

export type Book = components['schemas']['Book'];

/** What is still known of a book that has left the catalog and has no download. */
export type BookSummary = Pick<Book, 'id' | 'title' | 'author'> & Partial<Book>;

export function getPageDirection(book: BookSummary): Direction {
  return book.pageDirection ?? (book.language === 'ar' ? 'rtl' : 'ltr');
}
