import pLimit from 'p-limit';
import { listBooks, saveBook } from '../../catalog/catalogRepository';
import type { BookRecord } from '../../catalog/catalogTables';
import type { Library } from '../library';
import type { PdfWorkerClient } from '../PdfWorkerClient';
import { RowErrorCollector, type RowError } from '../RowError';
import { listContentHashes, type StoredContent } from '../storedContent';
import type { OcrMode } from '../text/runWithTextExtractor';
import { BookMatcher } from './BookMatcher';
import { checkPlan, type CheckedPlan } from './checkPlan';
import { listStorageWarnings } from './listStorageWarnings';
import { loadSourceBooks } from './loadSourceBooks';
import { planBook } from './planBook';
import { ProgressTracker, type PublishProgress } from './ProgressTracker';
import { unifySpellings } from './unifySpellings';

export interface PublishOptions extends Library {
  pdfWorkers: PdfWorkerClient;
  spreadsheetPath: string;
  ocrMode: OcrMode;
  isDryRun: boolean;
  onProgress: (progress: PublishProgress) => void;
}

export interface PublishReport {
  books: CheckedPlan[];
  errors: RowError[];
  warnings: string[];
}

/** Publishes every valid row. Each book is committed on its own, so an interrupted run keeps the finished ones. */
export async function publishSpreadsheet(options: PublishOptions): Promise<PublishReport> {
  const collector = new RowErrorCollector();
  const existingBooks = await listBooks(options.database);
  const warnings = listStorageWarnings(options.storage, existingBooks);
  const plans = await planSpreadsheet(options, existingBooks, collector);
  if (options.isDryRun) return { books: plans, errors: collector.errors, warnings };

  // A long book that started last would leave the other threads idle.
  const longestFirst = plans.toSorted((first, second) => second.pendingPageCount - first.pendingPageCount);
  const tracker = new ProgressTracker(plans, options.onProgress);
  // Commits contend for the catalog's version row, and too many at once would time out waiting for a connection.
  const serializeCommits = pLimit(1);
  const books = await collector.mapRows(longestFirst, async (plan) => {
    if (plan.action === 'unchanged') return plan;
    const content = plan.reusableContent ?? (await importContent(plan, options, tracker));
    await serializeCommits(() => commitBook(plan, content, options));
    return { ...plan, textStatus: content.textStatus };
  });
  return { books, errors: collector.errors, warnings };
}

async function planSpreadsheet(
  options: PublishOptions,
  books: BookRecord[],
  collector: RowErrorCollector,
): Promise<CheckedPlan[]> {
  const { storage, pdfWorkers, spreadsheetPath, ocrMode } = options;
  const startedAt = new Date();
  const sources = await loadSourceBooks(spreadsheetPath, collector);
  const matcher = new BookMatcher(sources, books);
  const matches = await collector.mapRows(sources, (source) => matcher.matchBook(source));
  const plans = unifySpellings(matches, books).map((match) => planBook(match, { storage, ocrMode, startedAt }));
  return collector.mapRows(plans, (plan) => checkPlan(plan, pdfWorkers));
}

async function importContent(plan: CheckedPlan, options: PublishOptions, tracker: ProgressTracker) {
  const { source } = plan;
  const request = {
    pdfFile: source.pdfFile,
    coverImagePath: source.coverFile?.path,
    language: source.language,
    allowTextExtraction: source.allowTextExtraction,
    ocrMode: plan.ocrMode,
    storageDirectory: options.storage.directory,
  };
  try {
    return await options.pdfWorkers.importPdf(source, request, (completedPageCount) => {
      tracker.recordProgress(plan, completedPageCount);
    });
  } finally {
    tracker.recordProgress(plan, plan.pendingPageCount);
  }
}

async function commitBook(plan: CheckedPlan, content: StoredContent, { database, storage }: Library): Promise<void> {
  if (plan.existingBook) await storage.markUsed(listContentHashes(plan.existingBook));
  await saveBook(database, { ...content, ...plan.metadata });
}
