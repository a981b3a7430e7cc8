import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/hooks/useServices';
import type { Book } from '@/lib/catalog/book';
import { readResumePage } from '@/lib/reading/readingStateRepository';

/** Reads the page to resume at, once per mount. A cached page could be from before the book was last read. */
export function useResumePage({ id, pageCount }: Book): number | undefined {
  const { userDatabase } = useServices();
  const { data, isFetchedAfterMount } = useQuery({
    queryKey: ['resumePage', id, pageCount],
    queryFn: () => readResumePage(userDatabase, { id, pageCount }),
    refetchOnMount: 'always',
  });
  return isFetchedAfterMount ? data : undefined;
}
