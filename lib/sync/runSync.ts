import type { CoreServices } from '@/lib/coreServices';

import { getCheckpoint, updateCheckpoint } from './checkpointRepository';
import { exchangeRecords } from './exchangeRecords';
import { endEnrollmentAfterErase, readEnrolledKey } from './syncEnrollment';
import type { SyncStatus } from './syncStatus';
import { isRefusal, type SyncStoreFactory } from './syncStore';

type RunServices = Pick<CoreServices, 'cloudAccount' | 'getRandomBytes' | 'network' | 'settings' | 'userDatabase'>;

/** Syncs once if the account, the setting, the key and the network allow it. Rejects if a retry could succeed. */
export async function runSync(services: RunServices, connectStore: SyncStoreFactory): Promise<SyncStatus> {
  const { cloudAccount, network, settings, userDatabase } = services;
  if (!(await cloudAccount.isAvailable())) return settings.getState().syncEnabled ? 'signedOut' : 'noAccount';
  if (!settings.getState().syncEnabled) return (await getCheckpoint(userDatabase)).erasedAt === null ? 'off' : 'erased';

  const enrollment = await readEnrolledKey(services);
  if ('problem' in enrollment) return enrollment.problem;
  if (!network.getState().isConnected) return 'offline';

  try {
    await exchangeRecords(userDatabase, connectStore(enrollment.syncKey));
  } catch (error) {
    if (isRefusal(error, 'namespace-full')) return 'full';
    if (!isRefusal(error, 'namespace-erased')) throw error;
    await endEnrollmentAfterErase(services);
    return 'erased';
  }
  await updateCheckpoint(userDatabase, { lastSyncedAt: Date.now() });
  return 'synced';
}
