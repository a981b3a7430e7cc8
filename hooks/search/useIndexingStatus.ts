import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';
import type { IndexingStatus } from '@/lib/search/indexingStatus';

export function useIndexingStatus<Value>(selectValue: (status: IndexingStatus) => Value): Value {
  return useStore(useServices().indexing.status, selectValue);
}
