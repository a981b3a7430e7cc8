import { useQuery } from '@tanstack/react-query';

import { useNetworkState } from '@/hooks/useNetworkState';
import { useServices } from '@/hooks/useServices';
import { getCatalogInfo } from '@/lib/catalog/catalogRepository';

import { useCatalogRefresh } from './useCatalogRefresh';

/** `offline` and `failed` occur only until the first catalog is cached. */
type CatalogStatus = 'loading' | 'offline' | 'failed' | 'empty' | 'ready';

/** The data is `null` if no catalog has ever loaded. */
export function useCatalogInfo() {
  const { libraryDatabase } = useServices();
  return useQuery({ queryKey: ['catalogInfo'], queryFn: () => getCatalogInfo(libraryDatabase) });
}

export function useCatalogStatus(): CatalogStatus {
  const { data: info } = useCatalogInfo();
  const { hasFailed } = useCatalogRefresh();
  const { isConnected } = useNetworkState();

  if (info) return info.hasBooks ? 'ready' : 'empty';
  if (info === undefined || !hasFailed) return 'loading';
  return isConnected ? 'failed' : 'offline';
}
