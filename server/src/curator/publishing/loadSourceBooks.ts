import { stat } from 'node:fs/promises';
import path from 'node:path';
import pLimit from 'p-limit';
import { getErrorMessage } from '../../errorDetails';
import { hashFile } from '../../files/contentHash';
import { groupByKey } from '../groupByKey';
import { RowError, type RowErrorCollector } from '../RowError';
import { FileFinder } from '../spreadsheet/FileFinder';
import { parseBookRow, type BookRow } from '../spreadsheet/parseBookRow';
import { readSpreadsheet } from '../spreadsheet/readSpreadsheet';

const MAX_FILE_BYTES = 1_000_000_000;

/** The size of the thread pool in which Node.js reads files. */
const HASHING_CONCURRENCY = 4;

export interface SourceFile {
  path: string;
  size: number;
  hash: string;
}

/** A valid row with the files that it names. */
export interface SourceBook extends BookRow {
  pdfFile: SourceFile;
  coverFile?: SourceFile;
}

export async function loadSourceBooks(spreadsheetPath: string, collector: RowErrorCollector): Promise<SourceBook[]> {
  const finder = new FileFinder(path.dirname(spreadsheetPath));
  const limitConcurrency = pLimit(HASHING_CONCURRENCY);
  const rows = await readSpreadsheet(spreadsheetPath);
  const rowsById = groupByKey(rows, ({ cells }) => cells.id?.toLowerCase());
  const validRows = rows.flatMap((row) => parseBookRow(row, collector) ?? []);

  const sources = await collector.mapRows(validRows, (row) => {
    const duplicate = row.id && findOtherRow(row, rowsById.get(row.id));
    if (duplicate) {
      throw new RowError(row, 'id', `Row ${duplicate.rowNumber} also has the id "${row.id}". Give each book its own.`);
    }
    return limitConcurrency(() => loadFiles(row, finder));
  });

  const sourcesByPdfHash = groupByKey(sources, ({ pdfFile }) => pdfFile.hash);
  return collector.mapRows(sources, (source) => {
    const duplicate = findOtherRow(source, sourcesByPdfHash.get(source.pdfFile.hash));
    if (!duplicate || source.id) return source;
    throw new RowError(source, 'file', `Row ${duplicate.rowNumber} has the same PDF. Delete one of the two rows.`);
  });
}

function findOtherRow(row: BookRow, group: { rowNumber: number }[] = []) {
  return group.find(({ rowNumber }) => rowNumber !== row.rowNumber);
}

async function loadFiles(row: BookRow, finder: FileFinder): Promise<SourceBook> {
  const pdfFile = await loadFile(row, 'file', finder.findFiles(row.file));
  const coverFile = row.cover ? await loadFile(row, 'cover', finder.findFiles(row.cover)) : undefined;
  return { ...row, pdfFile, coverFile };
}

async function loadFile(row: BookRow, column: 'file' | 'cover', matchingPaths: string[]): Promise<SourceFile> {
  const [filePath, otherPath] = matchingPaths;
  if (!filePath) {
    const remedy = "Write its whole name, with the ending, starting from the spreadsheet's folder.";
    throw new RowError(row, column, `The file was not found. ${remedy}`);
  }
  if (otherPath) throw new RowError(row, column, `Both ${filePath} and ${otherPath} match. Rename one of them.`);

  const { size } = await stat(filePath);
  if (size > MAX_FILE_BYTES) throw new RowError(row, column, 'The file is larger than 1 GB. Compress or split it.');
  try {
    return { path: filePath, size, hash: await hashFile(filePath) };
  } catch (error) {
    throw new RowError(row, column, `The file cannot be read (${getErrorMessage(error)}). Check its permissions.`);
  }
}
