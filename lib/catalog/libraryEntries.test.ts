import { createBook } from '@/test/factories/book';

import { createLibraryEntries, sortEntries } from './libraryEntries';

const BOOKS = [
  createBook({ id: 'incarnation', title: 'On the Incarnation' }),
  createBook({ id: 'faith', title: 'حَيَاةُ الإيمان', language: 'ar' }),
  createBook({ id: 'euchologion', title: 'Ⲡⲓϫⲱⲙ ⲛ̀ⲧⲉ Ⲛⲓⲉⲩⲭⲏ', language: 'cop' }),
  createBook({ id: 'coeur', title: 'La prière du cœur', language: 'fr' }),
  createBook({ id: 'antony', title: 'The Life of Antony' }),
];

it.each([
  ['addedAt', 'en', ['incarnation', 'faith', 'euchologion', 'coeur', 'antony']],
  ['title', 'en', ['antony', 'incarnation', 'coeur', 'euchologion', 'faith']],
  ['title', 'ar', ['faith', 'antony', 'incarnation', 'coeur', 'euchologion']],
] as const)('sorts by %s in the interface language %s', async (sortOrder, language, expectedIds) => {
  const entriesBySortOrder = sortEntries(await createLibraryEntries(BOOKS), language);

  expect(entriesBySortOrder[sortOrder].map(({ book }) => book.id)).toEqual(expectedIds);
});
