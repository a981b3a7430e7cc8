import { createBookFile, type BookFile } from '@/lib/downloads/bookFile';

import { createBook } from './book';

/** A queued download. The file and its book have the same id. */
export function createDownload(id: string, overrides: Partial<BookFile> = {}): BookFile {
  return { ...createBookFile(id, createBook({ id })), isDownload: true, ...overrides };
}
