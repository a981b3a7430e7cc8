import { createTestServices } from '@/test/fakes/platform';

import { listRecentSearches, MAX_RECENT_SEARCH_COUNT, saveRecentSearches } from './recentSearchRepository';

let database;

beforeEach(async () => {
  database = (await createTestServices()).searchDatabase;
});

it('moves a repeated query to the top in its latest spelling', async () => {
  await saveRecentSearches(database, ['grace', 'verite']);

  await saveRecentSearches(database, [' Vérité ']);

  expect(await listRecentSearches(database)).toEqual(['Vérité', 'grace']);
});

it('skips a query that is too short', async () => {
  await saveRecentSearches(database, ['a']);

  expect(await listRecentSearches(database)).toEqual([]);
});

it('keeps only the latest queries', async () => {
  const queries = Array.from({ length: 20 }, (_, index) => `psalm ${index}`);

  await saveRecentSearches(database, queries);

  expect(await listRecentSearches(database)).toEqual(queries.slice(0, MAX_RECENT_SEARCH_COUNT));
});
