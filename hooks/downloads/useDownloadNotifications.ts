import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { startBackgroundActivity, type QueueSummary } from '@/lib/downloads/backgroundActivity';
import { isOpen, type BookFile } from '@/lib/downloads/bookFile';

import { useQueueCommand } from './useQueue';

/** Announces each download's outcome, and runs the background task with a translated notification. */
export function useDownloadNotifications(): void {
  const { t } = useTranslation(['downloads', 'common']);
  const services = useServices();
  const showToast = useToast();
  const sendCommand = useQueueCommand();

  const announceOutcome = useEffectEvent((file: BookFile) => {
    const { id: bookId, title } = file.book;
    const message = file.status === 'done' ? t('outcome.done', { title }) : t('outcome.failed', { title });
    const action = { label: t('common:actions.retry'), onPress: () => sendCommand({ type: 'resume', bookId }) };
    // The Reader shows the failure of an open book itself. A toast is announced too.
    if (file.status === 'failed' && !isOpen(file)) showToast({ message, action });
    else AccessibilityInfo.announceForAccessibility(message);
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
