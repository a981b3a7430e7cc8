import type { UiLanguage } from '@/lib/i18n/languages';
import { foldText } from '@/lib/search/foldText';

import type { Book } from './book';
import { createSortText, getSortTitle, sortAlphabetically } from './collation';
import { getOptionId, type Facet } from './facets';
import { forEachInBatches } from './forEachInBatches';

export const SORT_ORDERS = ['addedAt', 'title'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

/** A book with its text folded once, so that a keystroke or a sort only compares strings. */
export interface LibraryEntry {
  book: Book;
  /** The title and the author. */
  foldedText: string;
  sortText: string;
  optionIds: Record<Facet, string>;
}

/** Many books share an author or a category, so each distinct value is folded once. */
function createOptionIdCache(facet: Facet): (book: Book) => string {
  const optionIdsByValue = new Map<string, string>();
  return (book) => {
    const value = book[facet];
    const optionId = optionIdsByValue.get(value) ?? getOptionId(facet, value);
    optionIdsByValue.set(value, optionId);
    return optionId;
  };
}

export async function createLibraryEntries(books: Book[]): Promise<LibraryEntry[]> {
  const entries: LibraryEntry[] = [];
  const getAuthorId = createOptionIdCache('author');
  const getCategoryId = createOptionIdCache('category');
  await forEachInBatches(books, (book) => {
    const author = getAuthorId(book);
    const optionIds = { category: getCategoryId(book), language: book.language, author };
    const foldedText = `${foldText(book.title)} ${author}`;
    entries.push({ book, foldedText, sortText: createSortText(getSortTitle(book)), optionIds });
  });
  return entries;
}

/** Returns every order at once, so that a change of order needs no sort. `entries` is ordered by date added. */
export function sortEntries(entries: LibraryEntry[], language: UiLanguage): Record<SortOrder, LibraryEntry[]> {
  return { addedAt: entries, title: sortAlphabetically(entries, language) };
}
