import { useInstalledBooks } from '@/hooks/downloads/useInstalledBooks';
import { useReadingStates } from '@/hooks/reading/useReadingStates';
import { NEWLY_ADDED_LIMIT, selectHistoryShelves } from '@/lib/catalog/homeShelves';

import { useBooks, useNewestBooks } from './useBooks';

/** Reads only the newest books and those that were opened. Returns `null` until there is a book to show. */
export function useHomeShelves() {
  const { data: newlyAdded } = useNewestBooks(NEWLY_ADDED_LIMIT);
  const { data: states } = useReadingStates();
  const { data: openedBooks } = useBooks(states?.map(({ bookId }) => bookId));
  const installedBooks = useInstalledBooks();

  if (!newlyAdded?.length || !states || !openedBooks) return null;
  return { newlyAdded, ...selectHistoryShelves(states, openedBooks, installedBooks) };
}
