import { useMutation, useQuery } from '@tanstack/react-query';

import { useServices } from '@/hooks/useServices';
import { listFavoriteBookIds, setFavorite } from '@/lib/annotations/favoriteRepository';

export function useFavoriteBookIds() {
  const { userDatabase } = useServices();
  return useQuery({ queryKey: ['favorites'], queryFn: () => listFavoriteBookIds(userDatabase) });
}

export function useSetFavorite(bookId: string) {
  const { userDatabase } = useServices();
  return useMutation({ mutationFn: (isFavorite: boolean) => setFavorite(userDatabase, bookId, isFavorite) }).mutate;
}
