import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { CoreServices } from '@/lib/coreServices';
import type { ReadonlyStore } from '@/lib/platform/readonlyStore';

import { getCheckpoint } from './checkpointRepository';
import { formatLinkCode } from './linkCode';
import { runSync } from './runSync';
import { createServerSyncStore } from './serverSyncStore';
import {
  endEnrollmentAfterErase,
  enrollDevice,
  enrollWithAccountKey,
  enrollWithLinkedKey,
  requireEnrolledKey,
} from './syncEnrollment';
import { startSyncScheduler } from './syncScheduler';
import type { SyncState, SyncStatus } from './syncStatus';
import { isRefusal } from './syncStore';

/** A command overtakes a queued sync, which would otherwise run with the previous setting or key. */
const COMMAND_PRIORITY = 1;

/** Each command resolves with the status after the sync that follows it, and rejects only if its own step fails. */
export interface SyncService {
  state: ReadonlyStore<SyncState>;
  syncNow(): Promise<SyncStatus>;
  enableSync(): Promise<SyncStatus>;
  /** Keeps the records on this device and on the server. */
  disableSync(): Promise<SyncStatus>;
  /** Ends a pause by merging this device's records with those of the account's current key. */
  acceptAccountKey(): Promise<SyncStatus>;
  linkDevice(syncKey: Uint8Array): Promise<SyncStatus>;
  /** Deletes the server's copy and turns sync off. */
  eraseSyncedData(): Promise<SyncStatus>;
  getLinkCode(): Promise<string>;
  stopService(): Promise<void>;
}

export function startSyncService(services: CoreServices): SyncService {
  const { logger, settings, userDatabase } = services;
  const initialStatus = settings.getState().syncEnabled ? 'syncing' : 'off';
  const state = createStore<SyncState>(() => ({ status: initialStatus, lastSyncedAt: null, hasEnrolled: false }));
  const scheduler = startSyncScheduler(services, () => void syncNow());
  const mutex = new Mutex();
  let syncController = new AbortController();
  let queuedSync: Promise<SyncStatus> | null = null;
  let hasNewEnrollment = false;
  let isStopped = false;

  function connectStore(syncKey: Uint8Array, signal?: AbortSignal) {
    return createServerSyncStore(services, syncKey, signal);
  }

  async function loadCheckpoint(): Promise<void> {
    const { keyId, lastSyncedAt } = await getCheckpoint(userDatabase);
    state.setState({ lastSyncedAt, hasEnrolled: keyId !== null });
  }

  async function syncAndUpdateState(): Promise<void> {
    const isNewEnrollment = hasNewEnrollment;
    hasNewEnrollment = false;
    syncController = new AbortController();
    try {
      await loadCheckpoint();
      const status = await runSync(services, {
        isNewEnrollment,
        connectStore(syncKey) {
          state.setState({ status: 'syncing' });
          return connectStore(syncKey, syncController.signal);
        },
      });
      await loadCheckpoint();
      state.setState({ status });
      scheduler.resetBackoff();
    } catch (error) {
      if (syncController.signal.aborted) return;
      logger.warn('Sync failed', error);
      state.setState({ status: settings.getState().syncEnabled ? 'failed' : 'off' });
      scheduler.scheduleRetry(isRefusal(error, 'rate-limited') ? error.retryAfterMs : 0);
    }
  }

  function enqueueSync(): Promise<SyncStatus> {
    return mutex.runExclusive(async () => {
      queuedSync = null;
      if (!isStopped) await syncAndUpdateState();
      return state.getState().status;
    });
  }

  /** Calls made during a sync share the one that follows it. */
  function syncNow(): Promise<SyncStatus> {
    queuedSync ??= enqueueSync();
    return queuedSync;
  }

  /** Interrupts the running sync, so that `command` does not wait for the network. Never interrupts another command. */
  async function runCommand(command: () => Promise<void>): Promise<SyncStatus> {
    syncController.abort();
    const [, status] = await Promise.all([mutex.runExclusive(command, COMMAND_PRIORITY), enqueueSync()]);
    return status;
  }

  function runEnrollment(enroll: () => Promise<void>): Promise<SyncStatus> {
    return runCommand(async () => {
      await enroll();
      hasNewEnrollment = true;
    });
  }

  void syncNow();

  return {
    state,
    syncNow,
    enableSync: () => runEnrollment(() => enrollDevice(services)),
    disableSync: () => runCommand(() => settings.updateSettings({ syncEnabled: false })),
    acceptAccountKey: () => runEnrollment(() => enrollWithAccountKey(services)),
    linkDevice: (syncKey) => runEnrollment(() => enrollWithLinkedKey(services, syncKey, connectStore)),
    eraseSyncedData: () =>
      runCommand(async () => {
        await connectStore(await requireEnrolledKey(services)).erase();
        await endEnrollmentAfterErase(services);
      }),
    getLinkCode: async () => formatLinkCode(await requireEnrolledKey(services)),
    async stopService() {
      isStopped = true;
      scheduler.stopScheduler();
      syncController.abort();
      await mutex.waitForUnlock();
    },
  };
}
