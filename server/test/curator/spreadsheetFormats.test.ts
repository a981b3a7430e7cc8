import { describe, expect, it } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { listBooks } from '../../src/catalog/catalogRepository';
import {
  AGPEYA_PDF,
  AGPEYA_ROW,
  createTestCurator,
  HEADER,
  PSALMS_PDF,
  REVISED_PDF,
} from '../support/createTestCurator';

/** The names on disk are decomposed, as macOS stores them. */
const SOURCE_FILES = {
  ['arabic/الأجبية.pdf'.normalize('NFD')]: AGPEYA_PDF,
  ['Prières.PDF'.normalize('NFD')]: PSALMS_PDF,
};

const HEADINGS = ['file', 'title', 'author', 'language', 'category', 'addedAt'];
const ARABIC_CELLS = ['arabic/الأجبية.pdf', 'الأجبية', 'Traditional', 'ar', 'Prayer', '2024-03-04'];
const FRENCH_CELLS = ['prières.pdf', 'Prières; psaumes', 'David, roi', 'fr', 'Bible', '2024-03-04'];
const ROWS = [HEADINGS, ARABIC_CELLS, FRENCH_CELLS];

function formatCsv(rows: string[][], delimiter = ',', newline = '\n') {
  const quoteCell = (cell: string) => (cell.includes(delimiter) || cell.includes('\n') ? `"${cell}"` : cell);
  return rows.map((cells) => cells.map(quoteCell).join(delimiter)).join(newline);
}

function mapCells<Cell>(mapCell: (cell: string) => Cell) {
  return ROWS.map((cells) => cells.map(mapCell));
}

const DATE_CELL = { value: new Date('2024-03-04'), type: Date, format: 'dd/mm/yyyy' };
const WORKBOOK_ROWS = mapCells((cell) => (cell === '2024-03-04' ? DATE_CELL : cell));

async function runDryRun(fileName: string, content: string | Buffer) {
  const curator = await createTestCurator({ ...SOURCE_FILES, [fileName]: content });
  return (await curator.publishFile(fileName, { isDryRun: true })).output;
}

describe('the ways of saving a spreadsheet', () => {
  const expectedOutput = new RegExp(
    String.raw`^To add:
  book-\w{8}: الأجبية \| Traditional \| ar \| Prayer \| 2024-03-04
  prieres-psaumes-\w{8}: Prières; psaumes \| David, roi \| fr \| Bible \| 2024-03-04

This was a dry run`,
  );

  it.each([
    ['commas', formatCsv(ROWS)],
    ['a byte order mark, semicolons and CRLF', `\uFEFF${formatCsv(ROWS, ';', '\r\n')}`],
    ['tabs and CR', formatCsv(ROWS, '\t', '\r')],
    ['a title above the header', formatCsv([['Books, by title, 2024'], [], ...ROWS], ';')],
    ['blank rows', formatCsv([HEADINGS, [], ARABIC_CELLS, ['', ' ', ''], FRENCH_CELLS, []])],
    ['an optional column filled down past the last book', formatCsv([...ROWS, ['', '', '', '', '', '2024-03-04']])],
    ['a repeated header', formatCsv([HEADINGS, ARABIC_CELLS, HEADINGS, FRENCH_CELLS])],
    ['extra columns', formatCsv(ROWS.map((cells) => ['', ...cells, 'notes']))],
    ['another column order', formatCsv(ROWS.map((cells) => cells.toReversed()))],
    ['other headings', formatCsv(ROWS.with(0, ['FILE', 'Title', 'Author:', 'Language', 'Category', 'Added at']))],
    ['stray spaces and direction marks', formatCsv(mapCells((cell) => ` \u200F${cell.replace(' ', '  ')}\u00A0`))],
    ['line breaks in cells', formatCsv(mapCells((cell) => cell.replace(' ', '\n')))],
    ['Windows path separators', formatCsv(mapCells((cell) => cell.replace('arabic/', '.\\Arabic\\')))],
    ['decomposed letters', formatCsv(ROWS).normalize('NFD')],
    ['language names', formatCsv([HEADINGS, ARABIC_CELLS.with(3, 'العربية'), FRENCH_CELLS.with(3, 'French')])],
  ])('give the same dry run for CSV with %s', async (_description, content) => {
    expect(await runDryRun('books.csv', content)).toMatch(expectedOutput);
  });

  it('give the same dry run for a workbook with date cells on its second sheet', async () => {
    const sheets = [
      { sheet: 'Instructions', data: [['Fill in the next sheet']] },
      { sheet: 'Books', data: WORKBOOK_ROWS },
    ];

    expect(await runDryRun('books.xlsx', await writeExcelFile(sheets).toBuffer())).toMatch(expectedOutput);
  });

  it('count the blank rows of a workbook in row numbers', async () => {
    const workbook = await writeExcelFile([[null], HEADINGS, [null], FRENCH_CELLS.with(3, 'Greek')]).toBuffer();

    expect(await runDryRun('books.xlsx', workbook)).toContain('Row 4, column "language"');
  });
});

describe('an unusable spreadsheet', () => {
  it.each([
    [
      'books.csv',
      'Row 2, column "file": The text is not UTF-8.',
      Buffer.from(formatCsv([HEADINGS, FRENCH_CELLS]), 'latin1'),
    ],
    ['books.csv', 'Row 1, first column: The text is not UTF-8.', Buffer.from(`\uFEFF${formatCsv(ROWS)}`, 'utf16le')],
    ['books.csv', 'The spreadsheet has no header.', AGPEYA_ROW],
    ['books.csv', 'The spreadsheet has no books below its header.', HEADER],
    ['books.csv', 'Row 1: The header has no "category" column.', 'file,title,author,language'],
    ['books.csv', 'Row 1: The header has two "title" columns.', `${HEADER},Title`],
    [
      'books.csv',
      'Row 3: A quotation mark is unmatched',
      `${HEADER}\n${AGPEYA_ROW}\npsalms.pdf,"Psalms,David,en,Bible`,
    ],
    ['books.xlsx', 'The workbook cannot be opened', HEADER],
    ['books.ods', 'books.ods is neither an .xlsx nor a .csv file.', ''],
  ])('named %s is refused with: %s', async (fileName, expectedMessage, content) => {
    await expect(runDryRun(fileName, content)).rejects.toThrow(expectedMessage);
  });

  it('is refused if two sheets list books', async () => {
    const workbook = await writeExcelFile(['Old', 'New'].map((sheet) => ({ sheet, data: ROWS }))).toBuffer();

    await expect(runDryRun('books.xlsx', workbook)).rejects.toThrow('Both "Old" and "New" list books.');
  });
});

describe('authors and categories that differ in case or spacing', () => {
  it('take their most frequent spelling', async () => {
    const curator = await createTestCurator({ 'revised.pdf': REVISED_PDF });

    await curator.publishLines([
      HEADER,
      'agpeya.pdf,First,عبدالمسيح,en,PRAYER.',
      'psalms.pdf,Second,عبد المسيح,en,Prayer',
      'revised.pdf,Third,عبد المسيح,en,Prayer',
    ]);

    expect((await listBooks(curator.database))[0]).toMatchObject({
      title: 'First',
      author: 'عبد المسيح',
      category: 'Prayer',
    });
  });

  it('take the spelling of a book from an earlier spreadsheet', async () => {
    const curator = await createTestCurator();
    await curator.publishLines([HEADER, AGPEYA_ROW]);

    await curator.publishLines([HEADER, 'psalms.pdf,Psalms,David,en,prayer']);

    expect(await listBooks(curator.database)).toMatchObject([{ category: 'Prayer' }, { category: 'Prayer' }]);
  });

  it('can be corrected in every row at once', async () => {
    const curator = await createTestCurator();
    await curator.publishLines([HEADER, 'agpeya.pdf,The Agpeya,Traditional,en,prayer']);

    await curator.publishLines([HEADER, AGPEYA_ROW]);

    expect((await curator.getOnlyBook()).category).toBe('Prayer');
  });
});
