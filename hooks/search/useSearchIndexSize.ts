import { useIndexingStatus } from './useIndexingStatus';

/** Returns the size of the search database in bytes. */
export function useSearchIndexSize(): number {
  return useIndexingStatus((status) => status.indexByteCount);
}
