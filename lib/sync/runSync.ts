import type { CoreServices } from '@/lib/coreServices';

import { getCheckpoint, updateCheckpoint } from './checkpointRepository';
import { exchangeRecords } from './exchangeRecords';
import { endEnrollmentAfterErase, readEnrolledKey } from './syncEnrollment';
import type { SyncStatus } from './syncStatus';
import { isRefusal, type SyncStoreFactory } from './syncStore';

type RunServices = Pick<CoreServices, 'cloudAccount' | 'getRandomBytes' | 'network' | 'settings' | 'userDatabase'>;

interface RunOptions {
  connectStore: SyncStoreFactory;
  /** Whether the reader turned sync on immediately before this run. */
  isNewEnrollment: boolean;
}

/** Syncs once if the account, the setting, the key and the network allow it. Rejects if a retry could succeed. */
export async function runSync(
  services: RunServices,
  { connectStore, isNewEnrollment }: RunOptions,
): Promise<SyncStatus> {
  const { cloudAccount, network, settings, userDatabase } = services;
  if (!(await cloudAccount.isAvailable())) return settings.getState().syncEnabled ? 'signedOut' : 'noAccount';
  const { erasedAt, lastSyncedAt } = await getCheckpoint(userDatabase);
  if (!settings.getState().syncEnabled) return erasedAt === null ? 'off' : 'erased';

  const enrollment = await readEnrolledKey(services);
  if ('problem' in enrollment) return enrollment.problem;
  if (!network.getState().isConnected) return 'offline';

  const store = connectStore(enrollment.syncKey);
  try {
    // Opening undoes an erase, so the reader must be known to have turned sync on after it. An enrollment that had to
    // wait for the network or the account may be older than an erase on another device.
    if (isNewEnrollment || erasedAt !== null) {
      await store.open();
      await updateCheckpoint(userDatabase, { erasedAt: null });
    }
    await exchangeRecords(userDatabase, store, { isFirstSync: lastSyncedAt === null });
  } catch (error) {
    if (isRefusal(error, 'namespace-full')) return 'full';
    if (!isRefusal(error, 'namespace-erased')) throw error;
    await endEnrollmentAfterErase(services);
    return 'erased';
  }
  await updateCheckpoint(userDatabase, { lastSyncedAt: Date.now() });
  return 'synced';
}
