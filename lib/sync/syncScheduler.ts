import type { CoreServices } from '@/lib/coreServices';
import { MILLISECONDS_PER_MINUTE, MILLISECONDS_PER_SECOND } from '@/lib/units';

import { listPendingRecords } from './recordRepository';

/** Collects a burst of edits or page turns into one push. */
export const CHANGE_DELAY_MS = 3 * MILLISECONDS_PER_SECOND;

export const FIRST_RETRY_DELAY_MS = 10 * MILLISECONDS_PER_SECOND;
const MAX_RETRY_DELAY_MS = 15 * MILLISECONDS_PER_MINUTE;

type SchedulerServices = Pick<
  CoreServices,
  'cloudAccount' | 'lifecycle' | 'logger' | 'network' | 'settings' | 'userDatabase'
>;

interface SyncScheduler {
  /** Doubles the delay with each failure. If the server sent `retryAfterMs`, no trigger shortens the delay. */
  scheduleRetry(retryAfterMs: number): void;
  resetBackoff(): void;
  stopScheduler(): void;
}

/** Calls `requestSync` on return to the foreground, on reconnect, after an account change and after a local change. */
export function startSyncScheduler(services: SchedulerServices, requestSync: () => void): SyncScheduler {
  const { cloudAccount, lifecycle, logger, network, settings, userDatabase } = services;
  let changeTimer: ReturnType<typeof setTimeout> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isRateLimited = false;

  function requestSyncUnlessRateLimited() {
    if (!isRateLimited) requestSync();
  }

  // Merging a pull and opening a book also write to the database, but leave nothing to push.
  async function requestSyncIfPending() {
    if (failureCount > 0) return;
    try {
      if ((await listPendingRecords(userDatabase, 1)).length > 0) requestSync();
    } catch (error) {
      logger.warn('Listing the pending sync records failed', error);
    }
  }

  function handleChange() {
    if (!settings.getState().syncEnabled) return;
    clearTimeout(changeTimer);
    const { isForeground } = lifecycle.getState();
    // Timers stop in the background, so a change made while leaving the app is pushed at once.
    if (isForeground) changeTimer = setTimeout(() => void requestSyncIfPending(), CHANGE_DELAY_MS);
    else void requestSyncIfPending();
  }

  const subscriptions = [
    lifecycle.subscribe(({ isForeground }) => (isForeground ? requestSyncUnlessRateLimited() : handleChange())),
    network.subscribe(requestSyncUnlessRateLimited),
    cloudAccount.subscribe(requestSync),
    userDatabase.subscribe(handleChange),
  ];

  return {
    scheduleRetry(retryAfterMs) {
      const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
      failureCount++;
      isRateLimited = retryAfterMs > 0;
      clearTimeout(retryTimer);
      retryTimer = setTimeout(requestSync, Math.max(backoffMs, retryAfterMs));
    },
    resetBackoff() {
      failureCount = 0;
      isRateLimited = false;
      clearTimeout(retryTimer);
    },
    stopScheduler() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      clearTimeout(changeTimer);
      clearTimeout(retryTimer);
    },
  };
}
