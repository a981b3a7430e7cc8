import os from 'node:os';
import path from 'node:path';
import { getErrorCode, getErrorMessage } from '../errorDetails';
import { MAX_PAGE_COUNT } from './pdf/document';
import type { PdfSummary } from './pdf/inspectPdf';
import type { PdfErrorCode } from './pdf/PdfError';
import type { ImportRequest, PdfTaskResult } from './pdfWorker';
import { RowError, type RowReference } from './RowError';
import type { StoredContent } from './storedContent';
import { WorkerPool } from './WorkerPool';

/** The extension is .ts when run from source and .js in the build. */
const WORKER_URL = new URL(`./pdfWorker${path.extname(import.meta.url)}`, import.meta.url);

/** Far above the longest step between heartbeats: OCR of one page, or copying 1 GB to a slow volume. */
const HEARTBEAT_TIMEOUT_MS = 5 * 60_000;

const PDF_ERROR_MESSAGES: Record<PdfErrorCode, string> = {
  unreadable: 'The file is damaged or is not a PDF. Replace it with a copy that opens in a PDF reader.',
  'password-protected': 'The PDF is password-protected. Replace it with a copy that opens without a password.',
  'too-many-pages': `The PDF has more than ${MAX_PAGE_COUNT.toLocaleString('en')} pages. Split it into volumes.`,
};

/** A storage directory that is full or not writable would fail every book, so these errors end the run. */
const STORAGE_ERROR_CODE_PATTERN = /^E(NOSPC|DQUOT|ROFS|ACCES|NOTDIR)$/;

/** Processes PDFs on every core, and reports a PDF's failure as a `RowError` of the row that names it. */
export class PdfWorkerClient {
  private readonly pool = new WorkerPool({
    workerUrl: WORKER_URL,
    threadCount: os.availableParallelism(),
    heartbeatTimeoutMs: HEARTBEAT_TIMEOUT_MS,
  });

  inspectPdf(row: RowReference, pdfPath: string): Promise<PdfSummary> {
    return unwrapResult(row, this.pool.runTask('runInspection', pdfPath));
  }

  /** Derives the text, cover and thumbnails, and writes them to storage with the PDF. */
  importPdf(
    row: RowReference,
    request: ImportRequest,
    onProgress: (completedPageCount: number) => void,
  ): Promise<StoredContent> {
    return unwrapResult(row, this.pool.runTask('runImport', request, onProgress));
  }

  destroy(): Promise<void> {
    return this.pool.destroy();
  }
}

async function unwrapResult<Value>(row: RowReference, task: Promise<unknown>): Promise<Value> {
  const result = (await task.catch((error: unknown) => {
    if (STORAGE_ERROR_CODE_PATTERN.test(getErrorCode(error) ?? '')) {
      const remedy = 'Ask your administrator to check the free space and permissions of STORAGE_DIRECTORY.';
      throw new Error(`The books cannot be stored (${getErrorMessage(error)}). ${remedy}`, { cause: error });
    }
    const remedy = 'Publish again, and if that fails too, save a new copy from a PDF reader.';
    throw new RowError(row, 'file', `The PDF could not be processed (${getErrorMessage(error)}). ${remedy}`);
  })) as PdfTaskResult<Value>;
  if ('errorCode' in result) throw new RowError(row, 'file', PDF_ERROR_MESSAGES[result.errorCode]);
  return result.value;
}
