import type { components } from '@/lib/api/schema.generated';
import type { Direction } from '@/lib/i18n/languages';

export type Book = components['schemas']['Book'];

/** What is still known of a book that has left the catalog and has no download. */
export type BookSummary = Pick<Book, 'id' | 'title' | 'author'> & Partial<Book>;

export function getPageDirection(book: BookSummary): Direction {
  return book.pageDirection ?? (book.language === 'ar' ? 'rtl' : 'ltr');
}

type PdfIdentity = Pick<Book, 'id' | 'version' | 'sha256'>;

/** Hashes decide where both are known: a restored catalog can reuse a version, and a reverted PDF gets a new one. */
export function hasSamePdf(first: PdfIdentity, second: PdfIdentity): boolean {
  if (first.id !== second.id) return false;
  return first.sha256 && second.sha256 ? first.sha256 === second.sha256 : first.version === second.version;
}
