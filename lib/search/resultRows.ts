import type { PageText } from './fetchPageTexts';
import type { HitGroup } from './searchLibrary';

/** Hits of a book before it is expanded, so that the first screen shows more than one book. */
const COLLAPSED_HIT_COUNT = 2;

/** `expand` reveals the book's other hits. `searchBook` leads to its pages beyond the hit limits. */
type RowContent = { type: 'book' | 'expand' | 'searchBook' } | { type: 'hit'; hit: PageText };

/** One row of the card of `group`: number `index` of `rowCount`. */
export type ResultRow = RowContent & { key: string; group: HitGroup; index: number; rowCount: number };

function listRowContents({ hits, matchingPageCount }: HitGroup, isExpanded: boolean): RowContent[] {
  // A single further hit is shown in place of the row that would reveal it.
  const isCollapsed = !isExpanded && hits.length > COLLAPSED_HIT_COUNT + 1;
  const visibleHits = isCollapsed ? hits.slice(0, COLLAPSED_HIT_COUNT) : hits;
  const contents: RowContent[] = [{ type: 'book' }, ...visibleHits.map((hit) => ({ type: 'hit', hit }) as const)];

  if (isCollapsed) contents.push({ type: 'expand' });
  else if (matchingPageCount > hits.length) contents.push({ type: 'searchBook' });
  return contents;
}

/** Flattens `groups` into the rows of one virtualized list. */
export function listResultRows(groups: HitGroup[], expandedBookIds: string[]): ResultRow[] {
  return groups.flatMap((group) => {
    const contents = listRowContents(group, expandedBookIds.includes(group.bookId));
    return contents.map((content, index) => {
      const key = `${group.bookId}/${content.type === 'hit' ? content.hit.page : content.type}`;
      return { ...content, key, group, index, rowCount: contents.length };
    });
  });
}
