import { normalizeText } from './cellText';
import { findColumn, REQUIRED_COLUMNS, type Column } from './columns';
import { readTables, SAVE_AS_REMEDY, type Table } from './readTables';

/** A row with this many known headings is the header, even if it lacks a required one. */
const MIN_HEADING_COUNT = 3;

/** What a UTF-8 decoder substitutes for bytes of another encoding. */
const REPLACEMENT_CHARACTER = '\uFFFD';
const ENCODING_MESSAGE = `The text is not UTF-8. ${SAVE_AS_REMEDY}`;

export interface SpreadsheetRow {
  rowNumber: number;
  /** Empty cells are absent. */
  cells: Partial<Record<Column, string>>;
  /** Text to the right of the header's last cell, which an unquoted comma in a CSV row pushes there. */
  overflowText: string;
}

/** Returns the rows below the header. Throws if the file as a whole cannot be used. */
export async function readSpreadsheet(spreadsheetPath: string): Promise<SpreadsheetRow[]> {
  const table = selectBookTable(await readTables(spreadsheetPath));
  const headerIndex = table.rows.findIndex(isHeader);
  const columns = table.rows[headerIndex]?.map(findColumn) ?? [];
  checkHeader(columns, headerIndex + 1);

  const rows = table.rows
    .flatMap((texts, index) => (index <= headerIndex || isHeader(texts) ? [] : createRow(texts, columns, index + 1)))
    // Serial numbers and unticked checkboxes are often filled down past the last book.
    .filter(({ cells }) => REQUIRED_COLUMNS.some((column) => cells[column]));
  if (rows.length === 0) throw new Error('The spreadsheet has no books below its header.');
  rows.forEach(checkEncoding);
  return rows;
}

function isHeader(texts: string[]): boolean {
  return new Set(texts.map(findColumn).filter(Boolean)).size >= MIN_HEADING_COUNT;
}

function selectBookTable(tables: Table[]): Table {
  // The byte order mark of UTF-16 is invalid as UTF-8.
  if (tables[0]?.rows[0]?.[0]?.startsWith(REPLACEMENT_CHARACTER)) {
    throw new Error(`Row 1, first column: ${ENCODING_MESSAGE}`);
  }
  const [table, secondTable] = tables.filter(({ rows }) => rows.some(isHeader));
  if (!table) {
    throw new Error(`The spreadsheet has no header. Add a row with the headings ${REQUIRED_COLUMNS.join(', ')}.`);
  }
  if (secondTable) {
    throw new Error(`Both "${table.name}" and "${secondTable.name}" list books. Keep one list in each file.`);
  }
  if (table.malformedRowNumber) {
    throw new Error(`Row ${table.malformedRowNumber}: A quotation mark is unmatched or misplaced. ${SAVE_AS_REMEDY}`);
  }
  return table;
}

function checkHeader(columns: (Column | undefined)[], rowNumber: number): void {
  const missingColumn = REQUIRED_COLUMNS.find((column) => !columns.includes(column));
  if (missingColumn) throw new Error(`Row ${rowNumber}: The header has no "${missingColumn}" column. Add one.`);

  const repeatedColumn = columns.find((column, index) => column && columns.indexOf(column) < index);
  if (repeatedColumn) throw new Error(`Row ${rowNumber}: The header has two "${repeatedColumn}" columns. Rename one.`);
}

function createRow(texts: string[], columns: (Column | undefined)[], rowNumber: number): SpreadsheetRow {
  const cells: SpreadsheetRow['cells'] = {};
  for (const [index, column] of columns.entries()) {
    const text = normalizeText(texts[index] ?? '');
    if (column && text) cells[column] = text;
  }
  return { rowNumber, cells, overflowText: normalizeText(texts.slice(columns.length).join(' ')) };
}

function checkEncoding({ rowNumber, cells }: SpreadsheetRow): void {
  for (const [column, text] of Object.entries(cells)) {
    if (text.includes(REPLACEMENT_CHARACTER)) {
      throw new Error(`Row ${rowNumber}, column "${column}": ${ENCODING_MESSAGE}`);
    }
  }
}
