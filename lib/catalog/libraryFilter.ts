import { foldText } from '@/lib/search/foldText';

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

/** Returns the entries that match the filter, in their order. An empty filter costs no pass over them. */
export function filterEntries(entries: LibraryEntry[], { query, selection }: LibraryFilter): LibraryEntry[] {
  let matches = entries;
  for (const facet of FACETS) {
    const selectedIds = selection[facet];
    if (selectedIds.length > 0) matches = matches.filter(({ optionIds }) => selectedIds.includes(optionIds[facet]));
  }
  if (query === '') return matches;

  const matchesQuery = createQueryMatcher(query);
  return matches.filter(({ foldedText }) => matchesQuery(foldedText));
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
