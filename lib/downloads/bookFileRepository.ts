import { shallow } from 'zustand/vanilla/shallow';

import type { Database } from '@/lib/database/database';
import type { SqlReader, SqlValue } from '@/lib/database/sqlConnection';

import type { StoredBookFile } from './bookFile';

type BookFileRow = Omit<StoredBookFile, 'book' | 'isDownload'> & { book: string; isDownload: number };

const SAVE_FILE_SQL = `
  INSERT OR REPLACE INTO bookFiles (id, book, isDownload, status, errorCode, etag, sequenceNumber)
  VALUES (?, ?, ?, ?, ?, ?, ?)`;

function getColumnValues(file: StoredBookFile): SqlValue[] {
  const { id, book, isDownload, status, errorCode, etag, sequenceNumber } = file;
  return [id, JSON.stringify(book), Number(isDownload), status, errorCode, etag, sequenceNumber];
}

function hasSameRow(file: StoredBookFile, savedFile: StoredBookFile | undefined): boolean {
  if (!savedFile) return false;
  return file === savedFile || shallow(getColumnValues(file), getColumnValues(savedFile));
}

export async function listBookFiles(database: SqlReader): Promise<StoredBookFile[]> {
  const rows = await database.runQuery<BookFileRow>('SELECT * FROM bookFiles ORDER BY sequenceNumber');
  return rows.map((row) => ({ ...row, book: JSON.parse(row.book), isDownload: row.isDownload === 1 }));
}

/** Writes the difference between `savedFiles` and `files` in one transaction, if there is any. */
export async function saveBookFiles(
  database: Database,
  savedFiles: StoredBookFile[],
  files: StoredBookFile[],
): Promise<void> {
  const savedFilesById = new Map(savedFiles.map((file) => [file.id, file]));
  const changedFiles = files.filter((file) => !hasSameRow(file, savedFilesById.get(file.id)));
  if (changedFiles.length === 0 && files.length === savedFiles.length) return;

  await database.runTransaction(['downloads'], async (transaction) => {
    const fileIds = JSON.stringify(files.map((file) => file.id));
    await transaction.runQuery('DELETE FROM bookFiles WHERE id NOT IN (SELECT value FROM json_each(?))', [fileIds]);
    for (const file of changedFiles) await transaction.runQuery(SAVE_FILE_SQL, getColumnValues(file));
  });
}
