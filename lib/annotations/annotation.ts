import { string } from 'yup';

export const MAX_BOOKMARKS_PER_BOOK = 500;
export const MAX_LABEL_LENGTH = 60;
export const MAX_NOTE_LENGTH = 2000;

/** An empty label selects the default one. */
export const labelSchema = string().trim().max(MAX_LABEL_LENGTH).defined();
export const noteTextSchema = string().trim().max(MAX_NOTE_LENGTH).required();

interface AnnotationFields {
  id: string;
  bookId: string;
  page: number;
  createdAt: number;
  updatedAt: number;
}

export interface Bookmark extends AnnotationFields {
  kind: 'bookmark';
  /** `null` shows "Page n" in the interface language. */
  label: string | null;
}

export interface Note extends AnnotationFields {
  kind: 'note';
  text: string;
}

export type Annotation = Bookmark | Note;

/** Merges both kinds in page order. On one page the bookmark comes first, then the notes from the oldest. */
export function mergeAnnotations(bookmarks: Bookmark[], notes: Note[]): Annotation[] {
  const getSortKey = (annotation: Annotation) => (annotation.kind === 'bookmark' ? 0 : annotation.createdAt);
  return [...bookmarks, ...notes].sort(
    (first, second) => first.page - second.page || getSortKey(first) - getSortKey(second),
  );
}
