import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { useDebouncedQuery } from '@/hooks/useDebouncedQuery';
import { useLocale } from '@/hooks/useLocale';
import { useServices } from '@/hooks/useServices';
import { listBooks } from '@/lib/catalog/catalogRepository';
import { createSelection, type FacetSelection } from '@/lib/catalog/facets';
import { createLibraryEntries, sortEntries, type LibraryEntry, type SortOrder } from '@/lib/catalog/libraryEntries';
import { filterEntries } from '@/lib/catalog/libraryFilter';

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

/** The Library's search text, filters and sort order, and the entries that match them. */
export function useLibrary(initialSelection: FacetSelection) {
  const { language } = useLocale();
  const entries = useLibraryEntries();
  const [searchText, setSearchText] = useState('');
  const [selection, setSelection] = useState(initialSelection);
  const [sortOrder, setSortOrder] = useState<SortOrder>('addedAt');

  const query = useDebouncedQuery(searchText);
  const filter = useMemo(() => ({ query, selection }), [query, selection]);
  const entriesBySortOrder = useMemo(() => sortEntries(entries, language), [entries, language]);
  const matches = useMemo(
    () => filterEntries(entriesBySortOrder[sortOrder], filter),
    [entriesBySortOrder, sortOrder, filter],
  );

  function clearFilters() {
    setSearchText('');
    setSelection(createSelection());
  }

  return { entries, matches, filter, searchText, sortOrder, setSearchText, setSelection, setSortOrder, clearFilters };
}
