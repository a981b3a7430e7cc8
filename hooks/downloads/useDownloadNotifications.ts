import { useGlobalSearchParams, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { startBackgroundActivity, type QueueSummary } from '@/lib/downloads/backgroundActivity';
import type { BookFile } from '@/lib/downloads/bookFile';

import { useQueueCommand } from './useQueue';

/** Announces each download's outcome, and runs the background task with a translated notification. */
export function useDownloadNotifications(): void {
  const { t } = useTranslation(['downloads', 'common']);
  const services = useServices();
  const showToast = useToast();
  const sendCommand = useQueueCommand();
  const pathname = usePathname();
  const { segment } = useGlobalSearchParams();

  /** Book Detail, the Reader and the list of downloads show a failure themselves, and a toast would cover it. */
  function isFailureOnScreen(bookId: string): boolean {
    if (pathname === '/my-books') return segment === 'downloaded';
    return pathname === `/book/${bookId}` || pathname === `/reader/${bookId}`;
  }

  const announceOutcome = useEffectEvent(({ book: { id: bookId, title }, errorCode }: BookFile) => {
    if (!errorCode) return AccessibilityInfo.announceForAccessibility(t('outcome.done', { title }));

    const message = [t('outcome.failed', { title }), t(`error.${errorCode}`)].join('\n');
    const action = { label: t('common:actions.retry'), onPress: () => sendCommand({ type: 'resume', bookId }) };
    // A toast is announced too.
    if (isFailureOnScreen(bookId)) AccessibilityInfo.announceForAccessibility(message);
    else showToast({ message, action });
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
