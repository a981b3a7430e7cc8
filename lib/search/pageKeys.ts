/** Each index entry owns this many consecutive page keys, so the pages of a book are one rowid range. */
export const PAGE_KEYS_PER_ENTRY = 65_536;

export const MAX_PAGE = PAGE_KEYS_PER_ENTRY - 1;

export function getPageKey(entryKey: number, page: number): number {
  return entryKey * PAGE_KEYS_PER_ENTRY + page;
}

/** Returns the first and last page key of an entry. */
export function getPageKeyRange(entryKey: number): [number, number] {
  return [getPageKey(entryKey, 0), getPageKey(entryKey, MAX_PAGE)];
}
