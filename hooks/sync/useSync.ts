import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import type { SyncState } from '@/lib/sync/syncStatus';

export function useSyncState(): SyncState {
  return useStore(useServices().sync.state);
}

/** Runs a command of the sync service, then announces the resulting status. */
export function useSyncCommand(commandName: 'syncNow' | 'enableSync' | 'acceptAccountKey' | 'eraseSyncedData') {
  const { t } = useTranslation('sync');
  const { sync, logger } = useServices();
  const showToast = useToast();

  return useMutation({
    mutationFn: () => sync[commandName](),
    onSuccess(status) {
      const message = t(`status.${status}`);
      // The other commands change the screen, whereas a sync can end in the status that it began with.
      if (commandName === 'syncNow') showToast({ message });
      else AccessibilityInfo.announceForAccessibility(message);
    },
    onError(error) {
      logger.warn(`Sync command ${commandName} failed`, error);
      showToast({ message: commandName === 'eraseSyncedData' ? t('erase.failed') : t('accountUnreachable') });
    },
  });
}
