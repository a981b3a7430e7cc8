import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useSearchIndexSize } from '@/hooks/search/useSearchIndexSize';
import { useServices } from '@/hooks/useServices';
import { getCacheBytes, getDownloadBytes } from '@/lib/downloads/storageRules';

import { useQueueSelector } from './useQueue';

/** Other apps change the free space too, and the system sends no event for it. */
const FREE_SPACE_POLL_INTERVAL_MS = 5000;

/** Bytes on this device, by kind. */
interface StorageUsage {
  books: number;
  cache: number;
  searchIndex: number;
  total: number;
}

export function useStorageUsage(): StorageUsage {
  const books = useQueueSelector(({ files }) => getDownloadBytes(files));
  const cache = useQueueSelector(({ files }) => getCacheBytes(files));
  const searchIndex = useSearchIndexSize();
  return { books, cache, searchIndex, total: books + cache + searchIndex };
}

export function useFreeBytes(): number | undefined {
  const { fileStore } = useServices();
  return useQuery({
    queryKey: ['downloads', 'freeBytes'],
    queryFn: () => fileStore.getFreeByteCount(),
    refetchInterval: useIsFocused() && FREE_SPACE_POLL_INTERVAL_MS,
  }).data;
}
