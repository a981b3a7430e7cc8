import { existsSync } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import Papa from 'papaparse';
import readExcelFile from 'read-excel-file/node';
import { getErrorMessage } from '../../errorDetails';

/** Holds about 100,000 rows. */
const MAX_SPREADSHEET_MEGABYTES = 20;
const BYTES_PER_MEGABYTE = 1_000_000;

const TEXT_EXTENSIONS = ['.csv', '.tsv', '.txt'];
const DELIMITERS = [',', ';', '\t'];

export const SAVE_AS_REMEDY = 'Save the spreadsheet as "Excel Workbook (.xlsx)" or "CSV UTF-8".';

export interface Table {
  name: string;
  rows: string[][];
  /** The 1-based row in which a quoted CSV cell does not end properly. */
  malformedRowNumber?: number;
}

/**
 * Returns every table that could be the list of books: each sheet of a workbook, or a CSV file split by each
 * delimiter. Only the header can tell which it is, because a title above it misleads delimiter detection.
 */
export async function readTables(spreadsheetPath: string): Promise<Table[]> {
  if (!existsSync(spreadsheetPath)) throw new Error(`There is no spreadsheet at ${spreadsheetPath}.`);
  if ((await stat(spreadsheetPath)).size > MAX_SPREADSHEET_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new Error(`The spreadsheet is larger than ${MAX_SPREADSHEET_MEGABYTES} MB. Remove pictures or split it.`);
  }

  const extension = path.extname(spreadsheetPath).toLowerCase();
  if (extension === '.xlsx') return readWorkbookTables(spreadsheetPath);
  if (TEXT_EXTENSIONS.includes(extension)) return readDelimitedTables(spreadsheetPath);
  throw new Error(`${path.basename(spreadsheetPath)} is neither an .xlsx nor a .csv file. ${SAVE_AS_REMEDY}`);
}

async function readWorkbookTables(spreadsheetPath: string): Promise<Table[]> {
  try {
    const sheets = await readExcelFile(spreadsheetPath);
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data.map((cells) => cells.map(formatCell)) }));
  } catch (error) {
    throw new Error(`The workbook cannot be opened (${getErrorMessage(error)}). ${SAVE_AS_REMEDY}`, { cause: error });
  }
}

function formatCell(value: unknown): string {
  if (value instanceof Date) return value.toISOString();
  return typeof value === 'string' || typeof value === 'number' || typeof value === 'boolean' ? String(value) : '';
}

async function readDelimitedTables(spreadsheetPath: string): Promise<Table[]> {
  const text = (await readFile(spreadsheetPath, 'utf8')).replace(/\r\n?/g, '\n');
  return DELIMITERS.map((delimiter) => {
    const { data, errors } = Papa.parse<string[]>(text, { delimiter });
    const malformedRowIndex = errors[0]?.row;
    return {
      name: path.basename(spreadsheetPath),
      rows: data,
      malformedRowNumber: malformedRowIndex === undefined ? undefined : malformedRowIndex + 1,
    };
  });
}
