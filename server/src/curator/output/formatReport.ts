import type { CheckedPlan } from '../publishing/checkPlan';
import type { BookMetadata } from '../publishing/planBook';
import type { PublishReport } from '../publishing/publishSpreadsheet';
import type { RowError } from '../RowError';
import { formatDate } from '../spreadsheet/dates';
import { formatTable } from './formatTable';

const CHANGE_LABELS: Record<keyof BookMetadata, string> = {
  id: 'id',
  isPublished: 'published again',
  version: 'new PDF',
  addedAt: 'date added',
  sourcePath: 'file name',
  title: 'title',
  author: 'author',
  language: 'language',
  category: 'category',
  pageDirectionOverride: 'page direction',
  processingKey: 'text and pictures',
};

const TEXT_PROBLEMS = {
  'no-text': 'No readable text was found. Scanned pages need "--ocr auto" and the right language.',
  'copy-restricted': 'The PDF forbids copying. If you have permission, write "yes" in the allowTextExtraction column.',
};

/** Lists each book that changed or needs attention, and ends with a table of counts. */
export function formatReport(report: PublishReport, isDryRun: boolean): string {
  const books = report.books.toSorted((first, second) => first.source.rowNumber - second.source.rowNumber);
  const errors = report.errors.toSorted((first, second) => first.row.rowNumber - second.row.rowNumber);
  const filterBooks = (action: CheckedPlan['action']) => books.filter((book) => book.action === action);

  const addedLines = filterBooks('added').map(describeBook);
  const updatedLines = filterBooks('updated').map((book) => `${describeBook(book)}\n    ${describeChanges(book)}`);
  const textProblemLines = books.flatMap(describeTextProblem);
  const addedLabel = isDryRun ? 'To add' : 'Added';
  const updatedLabel = isDryRun ? 'To update' : 'Updated';

  return [
    ...formatSection(addedLabel, addedLines),
    ...formatSection(updatedLabel, updatedLines),
    ...formatSection('Not searchable', textProblemLines),
    ...formatSection('Failed', errors.map(describeError)),
    ...formatSection('Warning', report.warnings),
    ...(isDryRun ? ['This was a dry run. Nothing was changed.'] : []),
    ...formatTable([
      [addedLabel, addedLines.length],
      [updatedLabel, updatedLines.length],
      ['Unchanged', filterBooks('unchanged').length],
      ['Failed', new Set(errors.map(({ row }) => row.rowNumber)).size],
      ['Not searchable', textProblemLines.length],
    ]),
  ].join('\n');
}

function formatSection(heading: string, lines: string[]): string[] {
  return lines.length === 0 ? [] : [`${heading}:`, ...lines.map((line) => `  ${line}`), ''];
}

function describeBook({ metadata, source }: CheckedPlan): string {
  const { id, title, author, language, category } = metadata;
  const optionalValues = [source.addedAt && formatDate(source.addedAt), source.pageDirection, source.cover];
  return `${id}: ${[title, author, language, category, ...optionalValues.filter(Boolean)].join(' | ')}`;
}

function describeChanges({ changedFields }: CheckedPlan): string {
  if (changedFields.length === 0) return 'Its stored files were missing.';
  return `Changes: ${changedFields.map((field) => CHANGE_LABELS[field]).join(', ')}`;
}

function describeTextProblem({ source, textStatus }: CheckedPlan): string[] {
  return textStatus && textStatus !== 'searchable' ? [`${source.file}: ${TEXT_PROBLEMS[textStatus]}`] : [];
}

function describeError({ row, column, message }: RowError): string {
  const location = [`Row ${row.rowNumber}`, column && `column "${column}"`, row.file].filter(Boolean).join(', ');
  return `${location}: ${message}`;
}
