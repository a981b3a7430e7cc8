import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { startBackgroundActivity, type QueueSummary } from '@/lib/downloads/backgroundActivity';
import type { BookFile } from '@/lib/downloads/bookFile';

/** Announces each download's outcome, and runs the background task with a translated notification. */
export function useDownloadNotifications(): void {
  const { t } = useTranslation('downloads');
  const services = useServices();
  const showToast = useToast();

  const announceOutcome = useEffectEvent(({ status, book: { title } }: BookFile) => {
    if (status === 'done') AccessibilityInfo.announceForAccessibility(t('outcome.done', { title }));
    else showToast({ message: t('outcome.failed', { title }) });
  });

  const createNotification = useEffectEvent(
    ({ bookCount, bookTitle, phase, isTransferring, percent }: QueueSummary) => ({
      title: t('notificationTitle', { count: bookCount }),
      message: isTransferring ? bookTitle : t(`phase.${phase}`),
      percent,
    }),
  );

  useEffect(() => {
    const { queue } = services.downloads;
    const subscription = queue.on('downloadSettled', ({ file }) => announceOutcome(file));
    const stopBackgroundActivity = startBackgroundActivity(services, queue, (summary) => createNotification(summary));
    return () => {
      subscription.unsubscribe();
      stopBackgroundActivity();
    };
  }, [services]);
}
