import type { Database } from '@/lib/database/database';
import type { SqlReader } from '@/lib/database/sqlConnection';

import { foldQuery } from './foldText';

export const MAX_RECENT_SEARCH_COUNT = 8;

/** Returns the queries as they were typed, latest first. */
export async function listRecentSearches(database: SqlReader): Promise<string[]> {
  const rows = await database.runQuery<{ query: string }>('SELECT query FROM recentSearches ORDER BY position DESC');
  return rows.map(({ query }) => query);
}

/** Moves `queries`, given latest first, to the top. Each replaces its other spellings; one too short is skipped. */
export function saveRecentSearches(database: Database, queries: string[]): Promise<void> {
  return database.runTransaction(['recentSearches'], async ({ runQuery }) => {
    for (const query of queries.toReversed()) {
      const foldedQuery = foldQuery(query);
      if (foldedQuery === null) continue;
      await runQuery('REPLACE INTO recentSearches (foldedQuery, query) VALUES (?, ?)', [foldedQuery, query.trim()]);
    }
    await runQuery(`
      DELETE FROM recentSearches WHERE position NOT IN (
        SELECT position FROM recentSearches ORDER BY position DESC LIMIT ${MAX_RECENT_SEARCH_COUNT}
      )`);
  });
}

export function deleteRecentSearches(database: Database): Promise<void> {
  return database.runTransaction(['recentSearches'], ({ runScript }) => runScript('DELETE FROM recentSearches'));
}
