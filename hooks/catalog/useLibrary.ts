import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useDebounce } from 'use-debounce';

import { useLocale } from '@/hooks/useLocale';
import { useServices } from '@/hooks/useServices';
import { listBooks } from '@/lib/catalog/catalogRepository';
import { createSelection, type FacetSelection } from '@/lib/catalog/facets';
import {
  createLibraryEntries,
  filterEntries,
  sortEntries,
  type LibraryEntry,
  type SortOrder,
} from '@/lib/catalog/libraryIndex';

const QUERY_DEBOUNCE_MS = 150;

const NO_ENTRIES: LibraryEntry[] = [];

export type Library = ReturnType<typeof useLibrary>;

function useLibraryEntries(): LibraryEntry[] {
  const { libraryDatabase } = useServices();
  const { data = NO_ENTRIES } = useQuery({
    queryKey: ['catalog', 'libraryEntries'],
    queryFn: async () => createLibraryEntries(await listBooks(libraryDatabase)),
    // A new book shifts every index, so a deep comparison with the previous list would find nothing to share.
    structuralSharing: false,
  });
  return data;
}

/** The Library's search text, filters and sort order, and the books that result from them. */
export function useLibrary(initialSelection: FacetSelection) {
  const { language } = useLocale();
  const entries = useLibraryEntries();
  const [searchText, setSearchText] = useState('');
  const [selection, setSelection] = useState(initialSelection);
  const [sortOrder, setSortOrder] = useState<SortOrder>('addedAt');

  const [query] = useDebounce(searchText, QUERY_DEBOUNCE_MS);
  const filter = useMemo(() => ({ query, selection }), [query, selection]);
  const sortedEntries = useMemo(() => sortEntries(entries, sortOrder, language), [entries, sortOrder, language]);
  const books = useMemo(() => filterEntries(sortedEntries, filter).map(({ book }) => book), [sortedEntries, filter]);

  function clearFilters() {
    setSearchText('');
    setSelection(createSelection());
  }

  return { entries, books, filter, searchText, sortOrder, setSearchText, setSelection, setSortOrder, clearFilters };
}
