import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/useServices';
import { useUndoToast } from '@/hooks/useToast';
import { deleteRecentSearches, listRecentSearches, saveRecentSearches } from '@/lib/search/recentSearchRepository';

export function useRecentSearches() {
  const { searchDatabase } = useServices();
  return useQuery({ queryKey: ['recentSearches'], queryFn: () => listRecentSearches(searchDatabase) });
}

export function useSaveRecentSearches() {
  const { searchDatabase } = useServices();
  return useMutation({ mutationFn: (queries: string[]) => saveRecentSearches(searchDatabase, queries) }).mutate;
}

/** Returns a function that deletes the recent searches and offers to restore the `queries` that it is given. */
export function useClearRecentSearches() {
  const { t } = useTranslation('search');
  const { searchDatabase } = useServices();
  const showUndoToast = useUndoToast();

  return useMutation({
    async mutationFn(queries: string[]) {
      await deleteRecentSearches(searchDatabase);
      showUndoToast(t('recent.cleared'), () => saveRecentSearches(searchDatabase, queries));
    },
  }).mutate;
}
