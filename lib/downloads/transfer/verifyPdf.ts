import type { Book } from '@/lib/catalog/book';

import type { FileStore } from '../fileStore';
import { TransferError } from './transferError';

const PDF_HEADER = '%PDF-';

function assertEqual<Value>(propertyName: string, actual: Value, expected: Value): void {
  if (actual !== expected) throw new TransferError('corrupt', `Expected ${propertyName} ${expected}, found ${actual}`);
}

/** Checks the size and the SHA-256, or the size and the PDF header when the manifest has no hash. */
export async function verifyPdf(fileStore: FileStore, fileName: string, book: Book): Promise<void> {
  assertEqual('fileSize', await fileStore.getFileSize(fileName), book.fileSize);

  if (book.sha256) {
    assertEqual('sha256', await fileStore.computeSha256(fileName), book.sha256);
  } else {
    const headerBytes = await fileStore.readFirstBytes(fileName, PDF_HEADER.length);
    assertEqual('header', String.fromCharCode(...headerBytes), PDF_HEADER);
  }
}
