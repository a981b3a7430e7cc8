import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/useServices';
import { useToast, useUndoToast } from '@/hooks/useToast';
import { MAX_BOOKMARKS_PER_BOOK } from '@/lib/annotations/annotation';
import {
  listBookmarks,
  setBookmarkDeleted,
  toggleBookmark,
  type BookmarkKey,
} from '@/lib/annotations/bookmarkRepository';
import type { BookSummary } from '@/lib/catalog/book';

/** Without `bookId`, reads the bookmarks of every book. */
export function useBookmarks(bookId?: string) {
  const { userDatabase } = useServices();
  return useQuery({ queryKey: ['bookmarks', bookId], queryFn: () => listBookmarks(userDatabase, bookId) });
}

function useRestoreToast(): (key: BookmarkKey) => void {
  const { t } = useTranslation('annotations');
  const { userDatabase } = useServices();
  const showUndoToast = useUndoToast();
  return (key) => showUndoToast(t('bookmark.deleted'), () => setBookmarkDeleted(userDatabase, key, false));
}

export function useDeleteBookmark(): (key: BookmarkKey) => void {
  const { userDatabase } = useServices();
  const showRestoreToast = useRestoreToast();

  return useMutation({
    mutationFn: (key: BookmarkKey) => setBookmarkDeleted(userDatabase, key, true),
    onSuccess: (_result, key) => showRestoreToast(key),
  }).mutate;
}

export function useToggleBookmark(book: BookSummary): (page: number) => void {
  const { t } = useTranslation('annotations');
  const services = useServices();
  const showToast = useToast();
  const showRestoreToast = useRestoreToast();

  return useMutation({
    mutationFn: (page: number) => toggleBookmark(services, book, page),
    onSuccess(result, page) {
      if (result === 'deleted') showRestoreToast({ bookId: book.id, page });
      if (result === 'limitReached') {
        showToast({ message: t('bookmark.limitReached', { limit: MAX_BOOKMARKS_PER_BOOK }) });
      }
    },
  }).mutate;
}
