import type { BookRecord } from '../../catalog/catalogTables';
import { groupByKey } from '../groupByKey';
import { getSpellingKey } from '../spreadsheet/cellText';
import type { BookMatch } from './BookMatcher';

/** Gives authors and categories that differ only in case or spacing one spelling, so that a filter lists each once. */
export function unifySpellings(matches: BookMatch[], books: BookRecord[]): BookMatch[] {
  const matchedIds = new Set(matches.map(({ id }) => id));
  const otherBooks = books.filter(({ id, isPublished }) => isPublished && !matchedIds.has(id));
  const createSelector = (field: 'author' | 'category') =>
    createSpellingSelector(
      matches.map(({ source }) => source[field]),
      otherBooks.map((book) => book[field]),
    );
  const selectAuthor = createSelector('author');
  const selectCategory = createSelector('category');

  return matches.map(({ source, ...match }) => ({
    ...match,
    source: { ...source, author: selectAuthor(source.author), category: selectCategory(source.category) },
  }));
}

/** Prefers a spelling in `fixedNames`, which this run cannot change, then the most frequent, then the first. */
function createSpellingSelector(names: string[], fixedNames: string[]): (name: string) => string {
  const namesByFrequency = [...groupByKey(names, (name) => name)]
    .sort(([, first], [, second]) => second.length - first.length)
    .map(([name]) => name);
  const spellingsByKey = groupByKey([...fixedNames, ...namesByFrequency], getSpellingKey);
  return (name) => spellingsByKey.get(getSpellingKey(name))?.[0] ?? name;
}
