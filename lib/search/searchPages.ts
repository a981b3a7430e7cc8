import type { Database } from '@/lib/database/database';
import type { SqlReader } from '@/lib/database/sqlConnection';

import type { PageText } from './fetchPageTexts';
import { foldQuery } from './foldText';
import { findEntryKey } from './indexRepository';
import { getPageKey, getPageKeyRange, PAGE_KEYS_PER_ENTRY } from './pageKeys';

export const MAX_HIT_COUNT = 200;
export const MAX_HITS_PER_BOOK = 20;

/** The `maxLength` of the search field. Each character adds a trigram lookup to the query. */
export const MAX_QUERY_LENGTH = 120;

/**
 * Counting stops after this many matching pages, so a query such as "th" costs the same in any library. Its books are
 * then ranked among those that were indexed first, which include the reader's own.
 */
export const MAX_COUNTED_PAGES = 20_000;

const TRIGRAM_LENGTH = 3;

export interface BookHits {
  bookId: string;
  /** Counts the pages beyond the hit limits too. */
  matchingPageCount: number;
  /** The first matching pages, in page order. */
  hits: PageText[];
}

export interface SearchResult {
  /** Most matching pages first. */
  books: BookHits[];
  /** Counts the pages beyond the hit limits too. */
  totalPageCount: number;
  /** True if counting stopped at `MAX_COUNTED_PAGES`. */
  isCountPartial: boolean;
}

export interface SearchOptions {
  /** Searches only this book, which may then have `MAX_HIT_COUNT` hits. */
  bookId?: string;
  /** Skips a search that is superseded while it waits for the database. */
  signal?: AbortSignal;
}

interface MatchRow extends Omit<BookHits, 'hits'>, Pick<SearchResult, 'totalPageCount'> {
  entryKey: number;
  pagesJson: string;
  /** The entry in which counting stopped, if it did. */
  partialEntryKey: number | null;
}

const EMPTY_RESULT: SearchResult = { books: [], totalPageCount: 0, isCountPartial: false };

/** FTS5 ignores a rowid limit that is not an INTEGER, and expo-sqlite may bind a number as a REAL. */
const MATCH_SQL = `
  WITH matches AS (
    SELECT pageKey / ${PAGE_KEYS_PER_ENTRY} AS entryKey, count(*) AS matchingPageCount,
      json_group_array(pageKey % ${PAGE_KEYS_PER_ENTRY}) AS pagesJson
    FROM (
      SELECT rowid AS pageKey FROM pageIndex
      WHERE pageIndex MATCH ? AND rowid BETWEEN CAST(? AS INTEGER) AND CAST(? AS INTEGER)
      ORDER BY rowid LIMIT ${MAX_COUNTED_PAGES}
    )
    GROUP BY entryKey
  )
  SELECT matches.*, bookId, sum(matchingPageCount) OVER () AS totalPageCount,
    (SELECT max(entryKey) FROM matches HAVING sum(matchingPageCount) = ${MAX_COUNTED_PAGES}) AS partialEntryKey
  FROM matches JOIN indexEntries USING (entryKey)
  WHERE state = 'complete'
  ORDER BY matchingPageCount DESC, bookId
  LIMIT ${MAX_HIT_COUNT}`;

/** Folded text holds no quotation mark, so quoting it disables all FTS5 syntax. */
async function createMatchExpression(database: SqlReader, foldedQuery: string): Promise<string> {
  if (foldedQuery.length >= TRIGRAM_LENGTH) return `"${foldedQuery}"`;
  const rows = await database.runQuery<{ character: string }>(
    "SELECT character FROM indexedCharacters UNION SELECT ' '",
  );
  return rows.map(({ character }) => `"${foldedQuery}${character}"`).join(' OR ');
}

async function findPageKeyRange(database: SqlReader, bookId?: string): Promise<[number, number] | null> {
  if (bookId === undefined) return [0, Number.MAX_SAFE_INTEGER];
  const entryKey = await findEntryKey(database, bookId);
  return entryKey === null ? null : getPageKeyRange(entryKey);
}

function selectPageKeys(rows: MatchRow[], maxHitsPerBook: number): number[] {
  const pageKeys: number[] = [];
  for (const { entryKey, pagesJson } of rows) {
    const hitCount = Math.min(maxHitsPerBook, MAX_HIT_COUNT - pageKeys.length);
    if (hitCount === 0) break;
    const pages: number[] = JSON.parse(pagesJson);
    pages.sort((first, second) => first - second);
    pageKeys.push(...pages.slice(0, hitCount).map((page) => getPageKey(entryKey, page)));
  }
  return pageKeys;
}

async function loadHits(database: SqlReader, rows: MatchRow[], maxHitsPerBook: number): Promise<BookHits[]> {
  const pageRows = await database.runQuery<PageText & { entryKey: number }>(
    `SELECT pageKey / ${PAGE_KEYS_PER_ENTRY} AS entryKey, pageKey % ${PAGE_KEYS_PER_ENTRY} AS page, text
     FROM pageTexts WHERE pageKey IN (SELECT value FROM json_each(?)) ORDER BY pageKey`,
    [JSON.stringify(selectPageKeys(rows, maxHitsPerBook))],
  );
  const booksByKey = new Map<number, BookHits>(
    rows.map(({ entryKey, bookId, matchingPageCount }) => [entryKey, { bookId, matchingPageCount, hits: [] }]),
  );
  for (const { entryKey, page, text } of pageRows) booksByKey.get(entryKey)?.hits.push({ page, text });
  return [...booksByKey.values()].filter(({ hits }) => hits.length > 0);
}

/** Finds the pages whose folded text contains the folded `query`. A query that is too short finds nothing. */
export async function searchPages(
  database: Database,
  query: string,
  { bookId, signal }: SearchOptions = {},
): Promise<SearchResult> {
  const foldedQuery = foldQuery(query);
  if (foldedQuery === null) return EMPTY_RESULT;

  // In one transaction, the search waits for the indexer once and not before each statement.
  return database.runTransaction([], async (transaction) => {
    if (signal?.aborted) throw new Error('Search was aborted');
    const pageKeyRange = await findPageKeyRange(transaction, bookId);
    if (pageKeyRange === null) return EMPTY_RESULT;

    const expression = await createMatchExpression(transaction, foldedQuery);
    const rows = await transaction.runQuery<MatchRow>(MATCH_SQL, [expression, ...pageKeyRange]);
    if (!rows[0]) return EMPTY_RESULT;

    const { totalPageCount, partialEntryKey } = rows[0];
    const countedRows = rows.length > 1 ? rows.filter(({ entryKey }) => entryKey !== partialEntryKey) : rows;
    const books = await loadHits(transaction, countedRows, bookId === undefined ? MAX_HITS_PER_BOOK : MAX_HIT_COUNT);
    return { books, totalPageCount, isCountPartial: partialEntryKey !== null };
  });
}
