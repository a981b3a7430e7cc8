import { createBook } from '@/test/factories/book';

import { createSelection } from './facets';
import { createLibraryEntries, type LibraryEntry } from './libraryEntries';
import { countOptionMatches, filterEntries } from './libraryFilter';

const BOOKS = [
  createBook({ id: 'incarnation', title: 'On the Incarnation', author: 'St Athanasius', category: 'Patristics' }),
  createBook({ id: 'antony', title: 'The Life of Antony', author: 'St. Athanasius', category: 'Saints' }),
  createBook({ id: 'coeur', title: 'La prière du cœur', author: 'Macaire', category: 'Prayer', language: 'fr' }),
  createBook({ id: 'faith', title: 'حَيَاةُ الإيمان', author: 'البابا شنودة', category: 'آبائيات', language: 'ar' }),
  createBook({
    id: 'euchologion',
    title: 'Ⲡⲓϫⲱⲙ ⲛ̀ⲧⲉ Ⲛⲓⲉⲩⲭⲏ',
    author: 'Traditional',
    category: 'Prayer',
    language: 'cop',
  }),
];

let entries: LibraryEntry[];

beforeAll(async () => {
  entries = await createLibraryEntries(BOOKS);
});

const listMatchingIds = (filter) => filterEntries(entries, filter).map(({ book }) => book.id);
const createFilter = (query: string, selection = {}) => ({ query, selection: { ...createSelection(), ...selection } });

it.each([
  ['INCARN', ['incarnation']],
  ['priere du coeur', ['coeur']],
  ['athanasius', ['incarnation', 'antony']],
  ['athanasius life', ['antony']],
  ['حياه الايمان', ['faith']],
  ['ⲡⲓϫⲱⲙ ⲛⲧⲉ', ['euchologion']],
  ['pachomios', []],
  ['  ', BOOKS.map(({ id }) => id)],
])('finds the books for the query %j', (query, expectedIds) => {
  expect(listMatchingIds(createFilter(query))).toEqual(expectedIds);
});

it('combines options of one facet with OR', () => {
  const filter = createFilter('', { language: ['fr', 'ar'] });

  expect(listMatchingIds(filter)).toEqual(['coeur', 'faith']);
});

it('combines facets with AND', () => {
  const filter = createFilter('', { language: ['fr', 'ar'], category: ['prayers'] });

  expect(listMatchingIds(filter)).toEqual(['coeur']);
});

it.each([
  [{ category: 'Kirchenväter' }, ['incarnation', 'faith']],
  [{ author: 'St. Athanasius' }, ['incarnation', 'antony']],
])('matches every spelling of %j', (values, expectedIds) => {
  expect(listMatchingIds(createFilter('', createSelection(values)))).toEqual(expectedIds);
});

it("counts a facet's options under the other facets, ignoring its own selection", () => {
  const filter = createFilter('', { language: ['ar'], category: ['patristics', 'saints'] });

  expect(Object.fromEntries(countOptionMatches(entries, filter, 'language'))).toEqual({ en: 2, ar: 1 });
});
