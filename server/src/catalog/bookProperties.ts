/** Safe in a URL and as a file name. Lowercase, because some file systems ignore case. */
export const BOOK_ID_PATTERN = /^[a-z0-9][a-z0-9_-]{0,63}$/;

export const PAGE_DIRECTIONS = ['ltr', 'rtl'] as const;

export const TEXT_STATUSES = ['searchable', 'no-text', 'copy-restricted'] as const;
