import { openTab } from '@/components/navigation/routes';
import type { Facet } from '@/lib/catalog/facets';

/** Shows the Library from its top, newest first, with only the given filters. */
export function openLibrary(facetValues: Partial<Record<Facet, string>> = {}): void {
  // The Library resets when its parameters change, and `openedAt` changes even if the filters do not.
  openTab('/library', { ...facetValues, openedAt: String(Date.now()) });
}
