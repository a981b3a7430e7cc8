import type { UiLanguage } from '@/lib/i18n/languages';
import { foldText } from '@/lib/search/foldText';

import type { Book } from './book';
import { createSortText, getSortTitle, sortAlphabetically } from './collation';
import { FACETS, getOptionId, type Facet, type FacetSelection } from './facets';
import { forEachInBatches } from './forEachInBatches';

export const SORT_ORDERS = ['addedAt', 'title'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

/** A book with its text folded once, so that a keystroke or a sort only compares strings. */
export interface LibraryEntry {
  book: Book;
  searchText: string;
  sortText: string;
  optionIds: Record<Facet, string>;
}

export interface LibraryFilter {
  query: string;
  selection: FacetSelection;
}

export async function createLibraryEntries(books: Book[]): Promise<LibraryEntry[]> {
  const entries: LibraryEntry[] = [];
  await forEachInBatches(books, (book) => {
    const author = getOptionId('author', book.author);
    const optionIds = { category: getOptionId('category', book.category), language: book.language, author };
    const searchText = `${foldText(book.title)} ${author}`;
    entries.push({ book, searchText, sortText: createSortText(getSortTitle(book)), optionIds });
  });
  return entries;
}

/** `entries` is in the catalog's order, which is by date added. */
export function sortEntries(entries: LibraryEntry[], sortOrder: SortOrder, language: UiLanguage): LibraryEntry[] {
  return sortOrder === 'title' ? sortAlphabetically(entries, language) : entries;
}

/** Returns a predicate for folded text that contains every word of `query`, in any order. */
export function createQueryMatcher(query: string): (foldedText: string) => boolean {
  const words = foldText(query).split(' ');
  return (foldedText) => words.every((word) => foldedText.includes(word));
}

export function filterEntries(entries: LibraryEntry[], { query, selection }: LibraryFilter): LibraryEntry[] {
  const matchesQuery = createQueryMatcher(query);
  const activeFacets = FACETS.filter((facet) => selection[facet].length > 0);

  return entries.filter(
    ({ searchText, optionIds }) =>
      activeFacets.every((facet) => selection[facet].includes(optionIds[facet])) && matchesQuery(searchText),
  );
}

/** Counts, by option id, the books that each option of `facet` matches under the rest of the filter. */
export function countOptionMatches(entries: LibraryEntry[], filter: LibraryFilter, facet: Facet): Map<string, number> {
  const bookCounts = new Map<string, number>();
  const selection = { ...filter.selection, [facet]: [] };
  for (const { optionIds } of filterEntries(entries, { ...filter, selection })) {
    bookCounts.set(optionIds[facet], (bookCounts.get(optionIds[facet]) ?? 0) + 1);
  }
  return bookCounts;
}
