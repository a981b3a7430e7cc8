import { isDeepStrictEqual } from 'node:util';
import type { BookRecord } from '../../catalog/catalogTables';
import { hashContent } from '../../files/contentHash';
import type { FileStorage } from '../../files/FileStorage';
import { EXTRACTOR_VERSION } from '../pdf/processPdf';
import { isContentStored, type StoredContent } from '../storedContent';
import type { OcrMode } from '../text/runWithTextExtractor';
import type { BookMatch } from './BookMatcher';
import type { SourceBook } from './loadSourceBooks';

/** The columns of a book that are known without processing its PDF. */
export type BookMetadata = Omit<BookRecord, keyof StoredContent>;

export interface BookPlan {
  action: 'added' | 'updated' | 'unchanged';
  source: SourceBook;
  existingBook?: BookRecord;
  ocrMode: OcrMode;
  metadata: BookMetadata;
  changedFields: (keyof BookMetadata)[];
  /** Absent if the PDF has to be processed. */
  reusableContent?: StoredContent;
}

interface PlanOptions {
  storage: FileStorage;
  ocrMode: OcrMode;
  /** The `addedAt` of a new book whose row has none. */
  startedAt: Date;
}

/** Compares a row with the book that it matches. */
export function planBook(match: BookMatch, options: PlanOptions): BookPlan {
  const { source, existingBook } = match;
  const ocrMode = wasProcessedWithOcr(match) ? 'auto' : options.ocrMode;
  const metadata = createMetadata(match, getProcessingKey(source, ocrMode), options.startedAt);
  if (!existingBook) return { action: 'added', source, ocrMode, metadata, changedFields: [] };

  const fields = Object.keys(metadata) as (keyof BookMetadata)[];
  const changedFields = fields.filter((field) => !isDeepStrictEqual(metadata[field], existingBook[field]));
  const isReusable = !changedFields.includes('processingKey') && isContentStored(options.storage, existingBook);
  const reusableContent = isReusable ? existingBook : undefined;
  const action = isReusable && changedFields.length === 0 ? 'unchanged' : 'updated';
  return { action, source, existingBook, ocrMode, metadata, changedFields, reusableContent };
}

/** A PDF that has had OCR keeps it, so that one quick run does not discard hours of recognized text. */
function wasProcessedWithOcr({ source, existingBook }: BookMatch): boolean {
  return existingBook?.pdfHash === source.pdfFile.hash && existingBook.processingKey.startsWith('auto:');
}

function createMetadata({ id, source, existingBook }: BookMatch, processingKey: string, startedAt: Date): BookMetadata {
  const previousVersion = existingBook?.version ?? 0;
  return {
    id,
    isPublished: true,
    version: existingBook?.pdfHash === source.pdfFile.hash ? previousVersion : previousVersion + 1,
    addedAt: source.addedAt ?? existingBook?.addedAt ?? startedAt,
    sourcePath: source.file,
    title: source.title,
    author: source.author,
    language: source.language,
    category: source.category,
    pageDirectionOverride: source.pageDirection ?? null,
    processingKey,
  };
}

function getProcessingKey({ pdfFile, coverFile, language, allowTextExtraction }: SourceBook, ocrMode: OcrMode): string {
  const inputs = [EXTRACTOR_VERSION, pdfFile.hash, coverFile?.hash, language, allowTextExtraction];
  return `${ocrMode}:${hashContent(JSON.stringify(inputs))}`;
}
