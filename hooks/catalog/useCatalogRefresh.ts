import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { refreshCatalog } from '@/lib/catalog/refreshCatalog';
import { MILLISECONDS_PER_HOUR } from '@/lib/units';

/** A phone can keep the app suspended for days, so a return to the foreground after this long counts as a launch. */
const MAX_CATALOG_AGE_MS = MILLISECONDS_PER_HOUR;

/** The app's only catalog request. It runs on `startRefresh`, which joins a request that is already running. */
export function useCatalogRefresh() {
  const services = useServices();
  const {
    refetch,
    isFetching,
    isError,
    data: refreshedAt = 0,
  } = useQuery({
    queryKey: ['catalogRefresh'],
    async queryFn({ signal }) {
      try {
        await refreshCatalog(services, signal);
        return Date.now();
      } catch (error) {
        const isExpected = signal.aborted || !services.network.getState().isConnected;
        if (!isExpected) services.logger.warn('Refreshing the catalog failed', error);
        throw error;
      }
    },
    enabled: false,
    throwOnError: false,
  });

  return {
    startRefresh: () => refetch({ cancelRefetch: false }),
    isFetching,
    hasFailed: isError && !isFetching,
    refreshedAt,
  };
}

/** Refreshes at launch, and again on reconnecting or returning to the foreground if that refresh failed or is old. */
export function useAutomaticCatalogRefresh(): void {
  const { network, lifecycle } = useServices();
  const { startRefresh, hasFailed, refreshedAt } = useCatalogRefresh();

  const refreshIfStale = useEffectEvent(() => {
    if (hasFailed || Date.now() - refreshedAt > MAX_CATALOG_AGE_MS) void startRefresh();
  });

  useEffect(() => {
    refreshIfStale();
    const subscriptions = [
      network.subscribe(({ isConnected }) => isConnected && refreshIfStale()),
      lifecycle.subscribe(({ isForeground }) => isForeground && refreshIfStale()),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [network, lifecycle]);
}

/** A refresh that the user asks for. A toast reports its failure. */
export function useManualCatalogRefresh(): { isRefreshing: boolean; requestRefresh: () => void } {
  const { t } = useTranslation('catalog');
  const { network } = useServices();
  const { startRefresh } = useCatalogRefresh();
  const showToast = useToast();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function runRefresh() {
    setIsRefreshing(true);
    const { isError } = await startRefresh();
    setIsRefreshing(false);
    if (isError) showToast({ message: network.getState().isConnected ? t('refresh.failed') : t('refresh.offline') });
  }

  return { isRefreshing, requestRefresh: () => void runRefresh() };
}
