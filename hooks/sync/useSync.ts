import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import type { SyncState } from '@/lib/sync/syncStatus';

export function useSyncState(): SyncState {
  return useStore(useServices().sync.state);
}

/** Announces each new result of a sync to screen readers, while the calling screen is focused. */
export function useSyncAnnouncements(): void {
  const { t } = useTranslation('sync');
  const { sync } = useServices();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return;
    let previousStatus = sync.state.getState().status;
    return sync.state.subscribe(({ status }) => {
      if (status === 'syncing' || status === previousStatus) return;
      previousStatus = status;
      const willShowToast = queryClient.isMutating({ mutationKey: ['syncNow'] }) > 0;
      if (!willShowToast) AccessibilityInfo.announceForAccessibility(t(`status.${status}`));
    });
  }, [isFocused, sync, queryClient, t]);
}

/** Runs a command of the sync service, and reports its failure in a toast. */
export function useSyncCommand(commandName: 'syncNow' | 'enableSync' | 'acceptAccountKey' | 'eraseSyncedData') {
  const { t } = useTranslation('sync');
  const { sync, logger } = useServices();
  const showToast = useToast();

  return useMutation({
    mutationKey: [commandName],
    mutationFn: () => sync[commandName](),
    onSuccess(status) {
      // The other commands change the screen. An interrupted sync resolves with `syncing`, and has no result to show.
      if (commandName === 'syncNow' && status !== 'syncing') showToast({ message: t(`status.${status}`) });
    },
    onError(error) {
      logger.warn(`Sync command ${commandName} failed`, error);
      showToast({ message: commandName === 'eraseSyncedData' ? t('erase.failed') : t('accountUnreachable') });
    },
  });
}
