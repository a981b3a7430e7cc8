import { useMutation, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useBooks } from '@/hooks/catalog/useBooks';
import { useServices } from '@/hooks/useServices';
import { listAnnotatedBooks } from '@/lib/annotations/annotatedBookRepository';
import { groupAnnotationsByBook, type AnnotationGroup } from '@/lib/annotations/annotationGroups';
import { formatAnnotationExport } from '@/lib/annotations/formatAnnotationExport';

import { useAnnotations } from './useAnnotations';

/** Returns every bookmark and note by book; `undefined` while they load. */
export function useAnnotationGroups(): AnnotationGroup[] | undefined {
  const { userDatabase } = useServices();
  const annotations = useAnnotations();
  const { data: annotatedBooks } = useQuery({
    queryKey: ['annotatedBooks'],
    queryFn: () => listAnnotatedBooks(userDatabase),
  });
  const { data: publishedBooks } = useBooks(annotatedBooks?.map((book) => book.id));

  return useMemo(
    () =>
      annotations &&
      annotatedBooks &&
      publishedBooks &&
      groupAnnotationsByBook(annotations, annotatedBooks, publishedBooks),
    [annotations, annotatedBooks, publishedBooks],
  );
}

export function useShareAnnotations(): (groups: AnnotationGroup[]) => void {
  const { t } = useTranslation('annotations');
  const { sharing } = useServices();

  return useMutation({
    mutationFn: (groups: AnnotationGroup[]) =>
      sharing.shareText(t('export.fileName'), formatAnnotationExport(groups, t)),
  }).mutate;
}
