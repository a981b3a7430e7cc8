import { truncate } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, it, vi } from 'vitest';
import { listBooks } from '../../src/catalog/catalogRepository';
import { createPdf } from '../createPdf';
import {
  AGPEYA_PDF,
  AGPEYA_ROW,
  createTestCurator,
  HEADER,
  pdfWorkers,
  PSALMS_ROW,
  REVISED_PDF,
} from '../support/createTestCurator';

const SOURCE_FILES = {
  'damaged.pdf': 'not a PDF',
  'empty.pdf': '',
  'locked.pdf': await createPdf({ password: 'secret' }),
  'directory.pdf/notes.txt': '',
};

describe('a row with an error', () => {
  it.each([
    ['missing.pdf,Title,Author,en,Prayer', 'column "file", missing.pdf: The file was not found.'],
    ['directory.pdf,Title,Author,en,Prayer', 'column "file", directory.pdf: The file was not found.'],
    ['damaged.pdf,Title,Author,en,Prayer', 'column "file", damaged.pdf: The file is damaged'],
    ['empty.pdf,Title,Author,en,Prayer', 'column "file", empty.pdf: The file is damaged'],
    ['locked.pdf,Title,Author,en,Prayer', 'column "file", locked.pdf: The PDF is password-protected.'],
    [',Title,Author,en,Prayer', 'column "file": The cell is empty.'],
    ['agpeya.pdf, ,Author,en,Prayer', 'column "title", agpeya.pdf: The cell is empty.'],
    ['agpeya.pdf,???????,Author,ar,Prayer', 'column "title", agpeya.pdf: Letters were saved as question marks.'],
    ['agpeya.pdf,Title,#N/A,en,Prayer', 'column "author", agpeya.pdf: The cell holds a formula error.'],
    ['agpeya.pdf,#DIV/0!,Author,en,Prayer', 'column "title", agpeya.pdf: The cell holds a formula error.'],
    ['agpeya.pdf,Title,Author,Greek,Prayer', 'column "language", agpeya.pdf: "Greek" is not a known language.'],
    [`${AGPEYA_ROW},../book`, 'column "id", agpeya.pdf: Use up to 64 of the characters'],
    [`${AGPEYA_ROW},,03/04/2024`, 'column "addedAt", agpeya.pdf: "03/04/2024" can mean two days. Write 2024-04-03 or'],
    [`${AGPEYA_ROW},,soon`, 'column "addedAt", agpeya.pdf: "soon" is not a date'],
    [`${AGPEYA_ROW},,,missing.png`, 'column "cover", agpeya.pdf: The file was not found.'],
    [`${AGPEYA_ROW},,,damaged.pdf`, 'column "cover", agpeya.pdf: The picture cannot be opened'],
    [`${AGPEYA_ROW},,,,Hymns`, 'agpeya.pdf: "Hymns" is beyond the last column.'],
  ])('fails alone, with its cause: %s', async (row, expectedMessage) => {
    const curator = await createTestCurator(SOURCE_FILES);

    const { output } = await curator.publishLines([`${HEADER},id,addedAt,cover`, '', row, PSALMS_ROW]);

    expect(output).toContain(`Row 3, ${expectedMessage}`);
    expect((await curator.getOnlyBook()).title).toBe('Psalms');
  });

  it('has a message for each of its invalid cells', async () => {
    const curator = await createTestCurator();

    const { errors } = await curator.publishLines([`${HEADER},addedAt`, 'agpeya.pdf,,Author,Greek,Prayer,soon']);

    expect(errors.map(({ column }) => column)).toEqual(['title', 'language', 'addedAt']);
  });

  it('counts as one failure if it has several invalid cells', async () => {
    const curator = await createTestCurator();

    const { output } = await curator.publishLines([HEADER, 'agpeya.pdf,,Author,Greek,Prayer']);

    expect(output).toMatch(/^Failed +1$/m);
  });

  it('fails together with the row that has the same id', async () => {
    const curator = await createTestCurator();

    const { output } = await curator.publishLines([`${HEADER},id`, `${AGPEYA_ROW},book`, `${PSALMS_ROW},Book`]);

    expect(output).toContain('Row 2, column "id", agpeya.pdf: Row 3 also has the id "book".');
    expect(await listBooks(curator.database)).toEqual([]);
  });

  it('fails together with the row that has the same PDF', async () => {
    const curator = await createTestCurator({ 'psalms.pdf': AGPEYA_PDF });

    const { output } = await curator.publishLines([HEADER, AGPEYA_ROW, PSALMS_ROW]);

    expect(output).toContain('Row 3, column "file", psalms.pdf: Row 2 has the same PDF.');
    expect(await listBooks(curator.database)).toEqual([]);
  });

  it('is refused if its file exceeds 1 GB', async () => {
    const curator = await createTestCurator();
    await truncate(path.join(curator.sourceDirectory, 'agpeya.pdf'), 1_000_000_001);

    const { output } = await curator.publishLines([HEADER, AGPEYA_ROW], { isDryRun: true });

    expect(output).toContain('The file is larger than 1 GB.');
  });

  it('is refused if its PDF exceeds 10,000 pages', async () => {
    const pages = Array.from({ length: 10_001 }, () => '');
    const curator = await createTestCurator({ 'agpeya.pdf': await createPdf({ pages }) });

    const { output } = await curator.publishLines([HEADER, AGPEYA_ROW], { isDryRun: true });

    expect(output).toContain('The PDF has more than 10,000 pages.');
  });

  it('is refused by a dry run if its PDF opens but lacks a page', async () => {
    const damagedPdf = Buffer.from(
      AGPEYA_PDF.toString('latin1').replace('/Pages\n/Count 2', '/Pages\n/Count 3'),
      'latin1',
    );
    const curator = await createTestCurator({ 'agpeya.pdf': damagedPdf });

    const { output } = await curator.publishLines([HEADER, AGPEYA_ROW], { isDryRun: true });

    expect(output).toContain('agpeya.pdf: The file is damaged');
  });

  it('is not published if its PDF is overwritten during the run', async () => {
    const curator = await createTestCurator();
    vi.spyOn(pdfWorkers, 'inspectPdf').mockImplementationOnce(async () => {
      await curator.writeSourceFiles({ 'agpeya.pdf': REVISED_PDF });
      return { pageCount: 2, isCopyRestricted: false };
    });

    const { output } = await curator.publishLines([HEADER, AGPEYA_ROW]);

    expect(output).toContain('changed while it was being read');
    expect(await listBooks(curator.database)).toEqual([]);
  });
});
