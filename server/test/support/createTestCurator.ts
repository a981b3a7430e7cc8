import path from 'node:path';
import { afterAll, vi } from 'vitest';
import { listBooks } from '../../src/catalog/catalogRepository';
import { formatReport } from '../../src/curator/output/formatReport';
import { PdfWorkerClient } from '../../src/curator/PdfWorkerClient';
import { publishSpreadsheet, type PublishOptions } from '../../src/curator/publishing/publishSpreadsheet';
import { createPdf } from '../createPdf';
import { createTestDirectory, createTestLibrary } from './testResources';
import { writeFiles, type FileContents } from './writeFiles';

export const HEADER = 'file,title,author,language,category';
export const AGPEYA_ROW = 'agpeya.pdf,The Agpeya,Traditional,en,Prayer';
export const PSALMS_ROW = 'psalms.pdf,Psalms,David,en,Bible';

export const AGPEYA_PDF = await createPdf({ pages: ['The first hour', 'The third hour'], hasOutline: true });
export const PSALMS_PDF = await createPdf({ pages: ['Blessed is the man'] });
export const REVISED_PDF = await createPdf({ pages: ['The first hour', 'The third hour', 'The sixth hour'] });

/** Threads are slow to start, so the tests of one file share them. */
export const pdfWorkers = new PdfWorkerClient();
afterAll(() => pdfWorkers.destroy());

/** An empty library, and a source directory that holds agpeya.pdf, psalms.pdf and `extraFiles`. */
export async function createTestCurator(extraFiles: FileContents = {}) {
  const library = await createTestLibrary();
  const sourceDirectory = await createTestDirectory();
  const writeSourceFiles = (files: FileContents) => writeFiles(sourceDirectory, files);
  await writeSourceFiles({ 'agpeya.pdf': AGPEYA_PDF, 'psalms.pdf': PSALMS_PDF, ...extraFiles });

  async function publishFile(fileName: string, overrides: Partial<PublishOptions> = {}) {
    const spreadsheetPath = path.join(sourceDirectory, fileName);
    const defaults = { pdfWorkers, spreadsheetPath, ocrMode: 'off', isDryRun: false, onProgress: vi.fn() } as const;
    const options = { ...library, ...defaults, ...overrides };
    const report = await publishSpreadsheet(options);
    return { ...report, output: formatReport(report, options.isDryRun) };
  }

  async function publishLines(lines: string[], overrides?: Partial<PublishOptions>) {
    await writeSourceFiles({ 'books.csv': lines.join('\n') });
    return publishFile('books.csv', overrides);
  }

  async function getOnlyBook() {
    const books = await listBooks(library.database);
    if (!books[0] || books.length > 1) throw new Error(`Expected 1 book, found ${books.length}`);
    return books[0];
  }

  return { ...library, sourceDirectory, writeSourceFiles, publishFile, publishLines, getOnlyBook };
}
