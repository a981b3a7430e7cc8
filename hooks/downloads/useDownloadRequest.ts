import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '@/hooks/useServices';
import type { Book } from '@/lib/catalog/book';
import { findPendingDownload } from '@/lib/downloads/bookFile';
import { getDownloadPhase } from '@/lib/downloads/downloadPhase';
import type { StorageShortage } from '@/lib/downloads/storageRules';

/** Queues downloads or updates. The mutation's data is the shortage of a refused request. */
export function useDownloadRequest(): UseMutationResult<StorageShortage | null, Error, Book[]> {
  const { t } = useTranslation('downloads');
  const { queue, requestDownloads } = useServices().downloads;

  // The pressed button disappears, so a screen reader has nothing else to read.
  function announcePhase([firstBook]: Book[]) {
    const { files, connection } = queue.getSnapshot().context;
    const file = firstBook && findPendingDownload(files, firstBook.id);
    if (file) AccessibilityInfo.announceForAccessibility(t(`phase.${getDownloadPhase(file, connection)}`));
  }

  return useMutation({ mutationFn: requestDownloads, onSuccess: (_shortage, books) => announcePhase(books) });
}
