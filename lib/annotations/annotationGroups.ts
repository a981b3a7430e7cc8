import type { BookSummary } from '@/lib/catalog/book';

import type { Annotation } from './annotation';

export interface AnnotationGroup {
  book: BookSummary;
  /** False once the book has left the catalog. */
  isPublished: boolean;
  annotations: Annotation[];
}

function getLatestUpdateTime({ annotations }: AnnotationGroup): number {
  return annotations.reduce((latestTime, { updatedAt }) => Math.max(latestTime, updatedAt), 0);
}

/** Groups annotations by book, the most recently annotated first. A published book shows its current title. */
export function groupAnnotationsByBook(
  annotations: Annotation[],
  annotatedBooks: BookSummary[],
  publishedBooks: BookSummary[],
): AnnotationGroup[] {
  const groups = new Map<string, AnnotationGroup>();
  for (const book of annotatedBooks) groups.set(book.id, { book, isPublished: false, annotations: [] });
  for (const book of publishedBooks) groups.set(book.id, { book, isPublished: true, annotations: [] });
  for (const annotation of annotations) groups.get(annotation.bookId)?.annotations.push(annotation);

  return [...groups.values()]
    .filter((group) => group.annotations.length > 0)
    .sort((first, second) => getLatestUpdateTime(second) - getLatestUpdateTime(first));
}
