const MAX_SLUG_LENGTH = 40;
const HASH_PREFIX_LENGTH = 8;

/** Is deterministic, so a library rebuilt from the same spreadsheet and PDFs has the same ids. */
export function generateBookId(title: string, pdfHash: string, usedIds: ReadonlySet<string>): string {
  const baseId = `${createSlug(title) || 'book'}-${pdfHash.slice(0, HASH_PREFIX_LENGTH)}`;
  let id = baseId;
  for (let suffix = 2; usedIds.has(id); suffix++) id = `${baseId}-${suffix}`;
  return id;
}

function createSlug(title: string): string {
  const words =
    title
      .normalize('NFKD')
      .replace(/\p{M}/gu, '')
      .toLowerCase()
      .match(/[a-z0-9]+/g) ?? [];
  while (words.join('-').length > MAX_SLUG_LENGTH) words.pop();
  return words.join('-');
}
