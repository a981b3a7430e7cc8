import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/hooks/useServices';
import type { ReadingState } from '@/lib/reading/readingState';
import { listReadingStates } from '@/lib/reading/readingStateRepository';

/** Every reading state, most recently read first. */
export function useReadingStates(): UseQueryResult<ReadingState[]> {
  const { userDatabase } = useServices();
  return useQuery({ queryKey: ['readingStates'], queryFn: () => listReadingStates(userDatabase) });
}
