import type { BookSummary } from '@/lib/catalog/book';
import type { CoreServices } from '@/lib/coreServices';
import type { Database } from '@/lib/database/database';
import type { SqlConnection, SqlReader } from '@/lib/database/sqlConnection';

import { saveAnnotatedBook } from './annotatedBookRepository';
import { noteTextSchema, type Note } from './annotation';

/** A note as an editor last read or saved it. */
export type NoteRevision = Pick<Note, 'id' | 'text'>;

interface NoteInput {
  book: BookSummary;
  page: number;
  text: string;
  /** The revision that `text` replaces. Without it, the note is new. */
  baseRevision?: NoteRevision;
}

/** Lists the notes of one book, or of every book without `bookId`. */
export function listNotes(database: SqlReader, bookId?: string): Promise<Note[]> {
  return database.runQuery(
    `SELECT 'note' AS kind, id, bookId, page, text, createdAt, updatedAt FROM notes
     WHERE NOT deleted ${bookId === undefined ? '' : 'AND bookId = ?'} ORDER BY page, createdAt`,
    bookId === undefined ? [] : [bookId],
  );
}

/** Returns false if the stored text is no longer that of `baseRevision`. */
async function replaceText(transaction: SqlConnection, baseRevision: NoteRevision, text: string): Promise<boolean> {
  const changedRows = await transaction.runQuery<{ id: string }>(
    'UPDATE notes SET text = ?, deleted = 0, updatedAt = MAX(?, updatedAt + 1) WHERE id = ? AND text = ? RETURNING id',
    [text, Date.now(), baseRevision.id, baseRevision.text],
  );
  return changedRows.length > 0;
}

/** If sync changed the note while it was being edited, the edit becomes a separate note and both texts are kept. */
export async function saveNote(
  { userDatabase, createUuid }: Pick<CoreServices, 'userDatabase' | 'createUuid'>,
  { book, page, text: typedText, baseRevision }: NoteInput,
): Promise<NoteRevision> {
  const text = noteTextSchema.validateSync(typedText);

  return userDatabase.runTransaction(['notes', 'annotatedBooks'], async (transaction) => {
    await saveAnnotatedBook(transaction, book);
    if (baseRevision && (await replaceText(transaction, baseRevision, text))) return { id: baseRevision.id, text };

    const id = createUuid();
    const now = Date.now();
    await transaction.runQuery(
      'INSERT INTO notes (id, bookId, page, text, createdAt, updatedAt) VALUES (?, ?, ?, ?, ?, ?)',
      [id, book.id, page, text, now, now],
    );
    return { id, text };
  });
}

export async function setNoteDeleted(database: Database, noteId: string, isDeleted: boolean): Promise<void> {
  await database.runTransaction(['notes'], (transaction) =>
    transaction.runQuery('UPDATE notes SET deleted = ?, updatedAt = MAX(?, updatedAt + 1) WHERE id = ?', [
      Number(isDeleted),
      Date.now(),
      noteId,
    ]),
  );
}
