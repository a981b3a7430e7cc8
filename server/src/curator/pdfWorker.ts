/** The tasks that run in a worker thread. `PdfWorkerClient` calls them. */
import { FileStorage } from '../files/FileStorage';
import { inspectPdf, type PdfSummary } from './pdf/inspectPdf';
import { PdfError, type PdfErrorCode } from './pdf/PdfError';
import { processPdf, type ProcessPdfOptions } from './pdf/processPdf';
import type { SourceFile } from './publishing/loadSourceBooks';
import { storeContent, type StoredContent } from './storedContent';
import type { WorkerTask } from './WorkerPool';

export interface ImportRequest extends Omit<ProcessPdfOptions, 'pdfPath' | 'onProgress'> {
  pdfFile: SourceFile;
  storageDirectory: string;
}

/** An error loses its `code` when it is cloned to another thread, so a `PdfError` is returned as a value. */
export type PdfTaskResult<Value> = { value: Value } | { errorCode: PdfErrorCode };

export function runInspection({ input }: WorkerTask<string>): Promise<PdfTaskResult<PdfSummary>> {
  return catchPdfError(() => inspectPdf(input));
}

export function runImport({ input, heartbeatPort }: WorkerTask<ImportRequest>): Promise<PdfTaskResult<StoredContent>> {
  const { pdfFile, storageDirectory, ...options } = input;
  return catchPdfError(async () => {
    const pdf = await processPdf({
      ...options,
      pdfPath: pdfFile.path,
      onProgress: (completedPageCount) => {
        heartbeatPort.postMessage(completedPageCount);
      },
    });
    return storeContent(new FileStorage(storageDirectory), pdfFile, pdf);
  });
}

async function catchPdfError<Value>(runTask: () => Promise<Value>): Promise<PdfTaskResult<Value>> {
  try {
    return { value: await runTask() };
  } catch (error) {
    if (error instanceof PdfError) return { errorCode: error.code };
    // Any other error can leave PDFium's memory corrupt for the next book. Thrown outside the task's promise, it
    // ends this thread, and the pool rejects the task with it.
    return new Promise(() => {
      setImmediate(() => {
        throw error;
      });
    });
  }
}
