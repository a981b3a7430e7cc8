import { useMemo } from 'react';

import { mergeAnnotations, type Annotation } from '@/lib/annotations/annotation';

import { useBookmarks } from './useBookmarks';
import { useNotes } from './useNotes';

/** Returns the bookmarks and notes of one book, or of every book, in page order; `undefined` while they load. */
export function useAnnotations(bookId?: string): Annotation[] | undefined {
  const { data: bookmarks } = useBookmarks(bookId);
  const { data: notes } = useNotes(bookId);
  return useMemo(() => bookmarks && notes && mergeAnnotations(bookmarks, notes), [bookmarks, notes]);
}
