import { createBook } from '@/test/factories/book';
import { createTestServices } from '@/test/fakes/platform';

import { listAnnotatedBooks } from './annotatedBookRepository';
import { listNotes, saveNote, setNoteDeleted } from './noteRepository';

const book = createBook();

let services;

beforeEach(async () => {
  services = await createTestServices();
});

const saveText = (text, baseRevision?) => saveNote(services, { book, page: 37, text, baseRevision });
const listTexts = async () => (await listNotes(services.userDatabase, book.id)).map((note) => note.text);

it.each(['x'.repeat(2000), "'); DROP TABLE notes; --", 'صَلاة\nⲪ̀ⲛⲟⲩϯ'])(
  'stores text as typed (case %#)',
  async (text) => {
    await saveText(text);

    expect(await listTexts()).toEqual([text]);
  },
);

it.each([
  ['blank text', ' \n '],
  ['2,001 characters', 'x'.repeat(2001)],
])('rejects %s', async (_description, text) => {
  await expect(saveText(text)).rejects.toMatchObject({ name: 'ValidationError' });
});

it('replaces the text of the revision that was edited', async () => {
  const revision = await saveText('First');

  await saveText('Second', revision);

  expect(await listTexts()).toEqual(['Second']);
});

it('keeps both texts when the note changed while it was being edited', async () => {
  const revision = await saveText('Original');
  await saveText('From another device', revision);

  await saveText('From this editor', revision);

  expect((await listTexts()).sort()).toEqual(['From another device', 'From this editor']);
});

it('omits a deleted note', async () => {
  const { id } = await saveText('Draft');

  await setNoteDeleted(services.userDatabase, id, true);

  expect(await listTexts()).toEqual([]);
});

it("records the title and author of the note's book", async () => {
  await saveText('For Sunday');

  expect(await listAnnotatedBooks(services.userDatabase)).toEqual([
    { id: book.id, title: book.title, author: book.author },
  ]);
});
