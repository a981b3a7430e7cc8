import type { BookFile } from '../bookFile';

/** The changes that let a paused, failed or backing-off file start again. */
export const REQUEUED: Partial<BookFile> = {
  status: 'queued',
  errorCode: null,
  failedAttemptCount: 0,
  isBackingOff: false,
};

/** Other files keep their identity, so that their rows do not render again. */
export function updateFiles(
  files: BookFile[],
  isSelected: (file: BookFile) => boolean,
  changes: Partial<BookFile>,
): BookFile[] {
  return files.map((file) => (isSelected(file) ? { ...file, ...changes } : file));
}

export function updateFile(files: BookFile[], fileId: string, changes: Partial<BookFile>): BookFile[] {
  return updateFiles(files, (file) => file.id === fileId, changes);
}

/** Adds `file` at the end, or moves it there. The list stays sorted by `sequenceNumber`. */
export function appendFile(files: BookFile[], file: BookFile): BookFile[] {
  const sequenceNumber = (files.at(-1)?.sequenceNumber ?? 0) + 1;
  return [...files.filter(({ id }) => id !== file.id), { ...file, sequenceNumber }];
}
