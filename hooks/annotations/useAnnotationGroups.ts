import { keepPreviousData, skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/useServices';
import { listAnnotatedBooks } from '@/lib/annotations/annotatedBookRepository';
import { groupAnnotationsByBook, type AnnotationGroup } from '@/lib/annotations/annotationGroups';
import { formatAnnotationExport } from '@/lib/annotations/formatAnnotationExport';
import type { BookSummary } from '@/lib/catalog/book';
import { getBooks } from '@/lib/catalog/catalogRepository';

import { useAnnotations } from './useAnnotations';

/** Both lists change together, so a book whose catalog entry is still loading does not count as unpublished. */
function useAnnotatedBooks() {
  const { userDatabase, libraryDatabase } = useServices();
  const { data: annotatedBooks } = useQuery({
    queryKey: ['annotatedBooks'],
    queryFn: () => listAnnotatedBooks(userDatabase),
  });

  async function loadBookLists(books: BookSummary[]) {
    const bookIds = books.map((book) => book.id);
    return { annotatedBooks: books, publishedBooks: await getBooks(libraryDatabase, bookIds) };
  }

  return useQuery({
    queryKey: ['catalog', 'annotatedBooks', annotatedBooks],
    queryFn: annotatedBooks ? () => loadBookLists(annotatedBooks) : skipToken,
    placeholderData: keepPreviousData,
  }).data;
}

/** Returns every bookmark and note by book; `undefined` while they load. */
export function useAnnotationGroups(): AnnotationGroup[] | undefined {
  const annotations = useAnnotations();
  const bookLists = useAnnotatedBooks();

  return useMemo(() => {
    if (!annotations || !bookLists) return undefined;
    return groupAnnotationsByBook(annotations, bookLists.annotatedBooks, bookLists.publishedBooks);
  }, [annotations, bookLists]);
}

export function useShareAnnotations(): (groups: AnnotationGroup[]) => void {
  const { t } = useTranslation('annotations');
  const { sharing } = useServices();

  return useMutation({
    mutationFn: (groups: AnnotationGroup[]) =>
      sharing.shareText(t('export.fileName'), formatAnnotationExport(groups, t)),
  }).mutate;
}
