import { readdir, utimes } from 'node:fs/promises';
import path from 'node:path';
import { DateTime } from 'luxon';
import { describe, expect, it } from 'vitest';
import { pruneStorage, unpublishBook, type Library } from '../../src/curator/library';
import { isContentStored } from '../../src/curator/storedContent';
import { AGPEYA_ROW, createTestCurator, HEADER, REVISED_PDF } from '../support/createTestCurator';
import { writeFiles } from '../support/writeFiles';

async function setStorageAge({ storage }: Library, days: number) {
  const time = DateTime.now().minus({ days }).toJSDate();
  for (const name of await readdir(storage.directory)) await utimes(path.join(storage.directory, name), time, time);
}

/** Publishes a book, and replaces its PDF a year later. */
async function replaceOldPdf() {
  const curator = await createTestCurator();
  await curator.publishLines([HEADER, AGPEYA_ROW]);
  const replacedBook = await curator.getOnlyBook();
  await setStorageAge(curator, 365);
  await curator.writeSourceFiles({ 'agpeya.pdf': REVISED_PDF });
  await curator.publishLines([HEADER, AGPEYA_ROW]);
  return { curator, replacedBook, currentBook: await curator.getOnlyBook() };
}

describe('pruneStorage', () => {
  it('keeps old files that were just replaced', async () => {
    const { curator, replacedBook } = await replaceOldPdf();

    await pruneStorage(curator);

    expect(isContentStored(curator.storage, replacedBook)).toBe(true);
  });

  it('keeps old files whose book was just unpublished', async () => {
    const { curator, currentBook } = await replaceOldPdf();
    await setStorageAge(curator, 365);
    await unpublishBook(curator, currentBook.id);

    await pruneStorage(curator);

    expect(isContentStored(curator.storage, currentBook)).toBe(true);
  });

  it.each([
    ['keeps', 29, true],
    ['removes', 31, false],
  ])('%s a PDF that was replaced %i days ago', async (_description, days, isExpectedToExist) => {
    const { curator, replacedBook } = await replaceOldPdf();
    await setStorageAge(curator, days);

    await pruneStorage(curator);

    expect(curator.storage.hasFile(replacedBook.pdfHash, 'book.pdf')).toBe(isExpectedToExist);
  });

  it('keeps the files of a published book at any age', async () => {
    const { curator, currentBook } = await replaceOldPdf();
    await setStorageAge(curator, 365);

    await pruneStorage(curator);

    expect(isContentStored(curator.storage, currentBook)).toBe(true);
  });

  it.each([
    ['removes', '.temporary-1', false],
    ['keeps', 'notes.txt', true],
  ])('%s the old file %s', async (_description, fileName, isExpectedToExist) => {
    const { curator } = await replaceOldPdf();
    await writeFiles(curator.storage.directory, { [fileName]: '' });
    await setStorageAge(curator, 31);

    await pruneStorage(curator);

    expect((await readdir(curator.storage.directory)).includes(fileName)).toBe(isExpectedToExist);
  });

  it('refuses to run against an empty database', async () => {
    const curator = await createTestCurator();

    await expect(pruneStorage(curator)).rejects.toThrow('Check DATABASE_URL');
  });
});
