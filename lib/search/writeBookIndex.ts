import type { Book } from '@/lib/catalog/book';
import type { Database } from '@/lib/database/database';

import type { PageText } from './fetchPageTexts';
import { foldText } from './foldText';
import { findEntryKey } from './indexRepository';
import { getPageKey } from './pageKeys';

type IndexedBook = Pick<Book, 'id' | 'version' | 'sha256' | 'textPath'>;

/**
 * Characters per transaction, about 16 pages. It bounds both the folding between two turns of the event loop and the
 * time that a search waits for the database.
 */
const BATCH_TEXT_LENGTH = 30_000;

function* splitIntoBatches(pages: PageText[]): Generator<PageText[]> {
  let batch: PageText[] = [];
  let textLength = 0;
  for (const page of pages) {
    batch.push(page);
    textLength += page.text.length;
    if (textLength < BATCH_TEXT_LENGTH) continue;
    yield batch;
    batch = [];
    textLength = 0;
  }
  if (batch.length > 0) yield batch;
}

async function createEntry(database: Database, { id, version, sha256, textPath }: IndexedBook): Promise<number> {
  const [row] = await database.runQuery<{ entryKey: number }>(
    'INSERT INTO indexEntries (bookId, version, sha256, textPath) VALUES (?, ?, ?, ?) RETURNING entryKey',
    [id, version, sha256 ?? null, textPath],
  );
  if (!row) throw new Error(`Inserting the index entry of book ${id} returned no entryKey`);
  return row.entryKey;
}

function writeBatch(database: Database, entryKey: number, pages: PageText[]): Promise<void> {
  // SQLite's bindings end a string at NUL.
  const textRows = pages.map(({ page, text }) => [getPageKey(entryKey, page), text.replaceAll('\0', ' ')] as const);
  // The trailing space completes a trigram for the last two characters of the page.
  const indexRows = textRows.map(([pageKey, text]) => [pageKey, `${foldText(text)} `] as const);

  return database.runTransaction([], async ({ runQuery }) => {
    const selectRows = 'SELECT value ->> 0, value ->> 1 FROM json_each(?)';
    await runQuery(`INSERT INTO pageTexts (pageKey, text) ${selectRows}`, [JSON.stringify(textRows)]);
    await runQuery(`INSERT INTO pageIndex (rowid, foldedText) ${selectRows}`, [JSON.stringify(indexRows)]);
    const characters = new Set(indexRows.map(([, foldedText]) => foldedText).join(''));
    await runQuery('INSERT OR IGNORE INTO indexedCharacters SELECT value FROM json_each(?)', [
      JSON.stringify([...characters]),
    ]);
  });
}

async function completeEntry(database: Database, entryKey: number, bookId: string): Promise<void> {
  const replacedKey = await findEntryKey(database, bookId);
  // A first entry invalidates no hit, so results on screen are not reordered after every book.
  await database.runTransaction(replacedKey === null ? [] : ['searchIndex'], async ({ runQuery }) => {
    await runQuery("UPDATE indexEntries SET state = 'obsolete' WHERE entryKey = ?", [replacedKey]);
    await runQuery("UPDATE indexEntries SET state = 'complete' WHERE entryKey = ?", [entryKey]);
  });
}

/**
 * Indexes `pages` in short transactions, then atomically makes them searchable in place of any earlier text of `book`.
 * If it fails, searches see no change.
 */
export async function writeBookIndex(database: Database, book: IndexedBook, pages: PageText[]): Promise<void> {
  const entryKey = await createEntry(database, book);
  try {
    for (const batch of splitIntoBatches(pages)) {
      await writeBatch(database, entryKey, batch);
    }
    await completeEntry(database, entryKey, book.id);
  } catch (error) {
    await database.runQuery("UPDATE indexEntries SET state = 'obsolete' WHERE entryKey = ?", [entryKey]);
    throw error;
  }
}
