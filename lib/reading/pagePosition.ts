/** A page that the Reader offers to open: the one before the latest jump, or the one reached on another device. */
export interface PageSuggestion {
  source: 'jump' | 'sync';
  page: number;
  /** The page on screen when the suggestion was made. */
  anchorPage: number;
}

export interface PagePosition {
  page: number;
  suggestion: PageSuggestion | null;
}

/** In pages. A fast scroll skips fewer between two events. A suggestion expires beyond it from its `anchorPage`. */
const MAX_NEARBY_DISTANCE = 5;

function isNearby(firstPage: number, secondPage: number): boolean {
  return Math.abs(firstPage - secondPage) <= MAX_NEARBY_DISTANCE;
}

export function applyJump(position: PagePosition, page: number): PagePosition {
  if (page === position.page) return position;
  return { page, suggestion: { source: 'jump', page: position.page, anchorPage: page } };
}

/** Applies a page change made in the viewer. A distant `page` comes from an internal link, and counts as a jump. */
export function applyPageTurn(position: PagePosition, page: number): PagePosition {
  if (!isNearby(position.page, page)) return applyJump(position, page);
  const { suggestion } = position;
  const isSuggestionValid = suggestion !== null && page !== suggestion.page && isNearby(suggestion.anchorPage, page);
  return { page, suggestion: isSuggestionValid ? suggestion : null };
}

/** Only suggests `syncedPage`, because the user may be reading or annotating the page on screen. */
export function applySyncedPage({ page }: PagePosition, syncedPage: number): PagePosition {
  return { page, suggestion: syncedPage === page ? null : { source: 'sync', page: syncedPage, anchorPage: page } };
}

/** Opening a book in progress at another `page`, such as a search hit, is a jump from `resumePage`. */
export function getInitialPosition(resumePage: number, page: number): PagePosition {
  return resumePage === 1 ? { page, suggestion: null } : applyJump({ page: resumePage, suggestion: null }, page);
}
