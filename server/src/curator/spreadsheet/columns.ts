export const REQUIRED_COLUMNS = ['file', 'title', 'author', 'language', 'category'] as const;

const COLUMNS = [...REQUIRED_COLUMNS, 'id', 'addedAt', 'pageDirection', 'cover', 'allowTextExtraction'] as const;

export type Column = (typeof COLUMNS)[number];

/** Ignores case, spaces and punctuation, so that "Added at" and "added_at" both name `addedAt`. */
export function findColumn(heading: string): Column | undefined {
  const key = heading.replace(/[^\p{L}\p{N}]/gu, '').toLowerCase();
  return COLUMNS.find((column) => column.toLowerCase() === key);
}
