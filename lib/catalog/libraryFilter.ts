import { foldText } from '@/lib/search/foldText';

import type { Book } from './book';
import { FACETS, type Facet, type FacetSelection } from './facets';
import type { LibraryEntry } from './libraryEntries';

interface LibraryFilter {
  query: string;
  selection: FacetSelection;
}

/** Returns a predicate for folded text that contains every word of `query`, in any order. */
export function createQueryMatcher(query: string): (foldedText: string) => boolean {
  const words = foldText(query).split(' ');
  return (foldedText) => words.every((word) => foldedText.includes(word));
}

function filterEntries(entries: LibraryEntry[], { query, selection }: LibraryFilter): LibraryEntry[] {
  const matchesQuery = createQueryMatcher(query);
  const activeFacets = FACETS.filter((facet) => selection[facet].length > 0);

  return entries.filter(
    ({ foldedText, optionIds }) =>
      activeFacets.every((facet) => selection[facet].includes(optionIds[facet])) && matchesQuery(foldedText),
  );
}

/** Returns the books that match `filter`, in the order of `entries`. */
export function filterBooks(entries: LibraryEntry[], filter: LibraryFilter): Book[] {
  return filterEntries(entries, filter).map(({ book }) => book);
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
