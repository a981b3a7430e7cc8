export interface PagePosition {
  page: number;
  /** The latest jump, for as long as the Reader offers to undo it. */
  jump: { sourcePage: number; targetPage: number } | null;
}

/** A fast scroll skips fewer pages than this between two events, and reading on this far accepts a jump. */
const MAX_NEARBY_DISTANCE = 5;

function isNearby(firstPage: number, secondPage: number): boolean {
  return Math.abs(firstPage - secondPage) <= MAX_NEARBY_DISTANCE;
}

export function applyJump(position: PagePosition, page: number): PagePosition {
  return page === position.page ? position : { page, jump: { sourcePage: position.page, targetPage: page } };
}

/** Applies a page change made in the viewer. A distant `page` comes from an internal link, and counts as a jump. */
export function applyPageTurn(position: PagePosition, page: number): PagePosition {
  if (!isNearby(position.page, page)) return applyJump(position, page);
  const { jump } = position;
  return { page, jump: jump && page !== jump.sourcePage && isNearby(jump.targetPage, page) ? jump : null };
}

/** Opening a book in progress at another `page`, such as a search hit, is a jump from `resumePage`. */
export function getInitialPosition(resumePage: number, page: number): PagePosition {
  return resumePage === 1 ? { page, jump: null } : applyJump({ page: resumePage, jump: null }, page);
}
