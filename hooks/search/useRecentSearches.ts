import { useMutation, useQuery } from '@tanstack/react-query';

import { useServices } from '@/hooks/useServices';
import { deleteRecentSearches, listRecentSearches, saveRecentSearches } from '@/lib/search/recentSearchRepository';

export function useRecentSearches() {
  const { searchDatabase } = useServices();
  return useQuery({ queryKey: ['recentSearches'], queryFn: () => listRecentSearches(searchDatabase) });
}

export function useSaveRecentSearches() {
  const { searchDatabase } = useServices();
  return useMutation({ mutationFn: (queries: string[]) => saveRecentSearches(searchDatabase, queries) }).mutate;
}

export function useDeleteRecentSearches() {
  const { searchDatabase } = useServices();
  return useMutation({ mutationFn: () => deleteRecentSearches(searchDatabase) }).mutate;
}
