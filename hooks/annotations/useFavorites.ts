import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/useServices';
import { useUndoToast } from '@/hooks/useToast';
import { listFavoriteBookIds, setFavorite } from '@/lib/annotations/favoriteRepository';

export function useFavoriteBookIds() {
  const { userDatabase } = useServices();
  return useQuery({ queryKey: ['favorites'], queryFn: () => listFavoriteBookIds(userDatabase) });
}

export function useSetFavorite(bookId: string) {
  const { userDatabase } = useServices();
  return useMutation({ mutationFn: (isFavorite: boolean) => setFavorite(userDatabase, bookId, isFavorite) }).mutate;
}

/** Returns a function that removes the favorite and offers Undo. */
export function useRemoveFavorite(bookId: string): () => void {
  const { t } = useTranslation('annotations');
  const { userDatabase } = useServices();
  const showUndoToast = useUndoToast();

  return useMutation({
    mutationFn: () => setFavorite(userDatabase, bookId, false),
    onSuccess: () => showUndoToast(t('favorite.removed'), () => setFavorite(userDatabase, bookId, true)),
  }).mutate;
}
