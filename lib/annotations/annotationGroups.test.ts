import { createBook } from '@/test/factories/book';

import { groupAnnotationsByBook } from './annotationGroups';

const annotatedBooks = [
  { id: 'first', title: 'First title', author: 'St Cyril' },
  { id: 'second', title: 'Second title', author: 'St Cyril' },
];
const createNote = (bookId, updatedAt = 1) => ({ kind: 'note', bookId, updatedAt });

it('puts the most recently annotated book first', () => {
  const groups = groupAnnotationsByBook([createNote('first', 1), createNote('second', 2)], annotatedBooks, []);

  expect(groups.map((group) => group.book.id)).toEqual(['second', 'first']);
});

it('shows the current title of a published book', () => {
  const groups = groupAnnotationsByBook([createNote('first')], annotatedBooks, [
    createBook({ id: 'first', title: 'Corrected' }),
  ]);

  expect(groups).toMatchObject([{ book: { title: 'Corrected' }, isPublished: true }]);
});

it('keeps the recorded title of a book that left the catalog', () => {
  const groups = groupAnnotationsByBook([createNote('first')], annotatedBooks, []);

  expect(groups).toMatchObject([{ book: { title: 'First title' }, isPublished: false }]);
});
