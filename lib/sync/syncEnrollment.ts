/** Decides which key this device syncs with. */
import type { CoreServices } from '@/lib/coreServices';

import { getCheckpoint, updateCheckpoint } from './checkpointRepository';
import { importRecords } from './exchangeRecords';
import { markAllRecordsPending } from './recordRepository';
import { getKeyId, readSyncKey, SYNC_KEY_BYTES, writeSyncKey } from './syncKey';
import type { KeyProblem } from './syncStatus';
import type { SyncStoreFactory } from './syncStore';

type EnrollmentServices = Pick<CoreServices, 'cloudAccount' | 'getRandomBytes' | 'settings' | 'userDatabase'>;

/** Returns the account's key, provided that it is the one that the reader agreed to sync with. */
export async function readEnrolledKey(
  services: EnrollmentServices,
): Promise<{ syncKey: Uint8Array } | { problem: KeyProblem }> {
  const syncKey = await readSyncKey(services.cloudAccount);
  if (syncKey === null) return { problem: 'keyMissing' };
  const { keyId } = await getCheckpoint(services.userDatabase);
  return keyId === getKeyId(syncKey) ? { syncKey } : { problem: 'keyChanged' };
}

export async function requireEnrolledKey(services: EnrollmentServices): Promise<Uint8Array> {
  const result = await readEnrolledKey(services);
  if ('problem' in result) throw new Error(`The cloud account does not hold the enrolled key: ${result.problem}`);
  return result.syncKey;
}

async function enrollWithKeyId({ userDatabase, settings }: EnrollmentServices, keyId: string): Promise<void> {
  await userDatabase.runTransaction([], async (transaction) => {
    if ((await getCheckpoint(transaction)).keyId === keyId) return;
    await markAllRecordsPending(transaction);
    await updateCheckpoint(transaction, { keyId, cursor: null, lastSyncedAt: null, erasedAt: null });
  });
  await settings.updateSettings({ syncEnabled: true });
}

/** Turns sync on with `syncKey`, which replaces the account's key. */
async function enrollWithKey(services: EnrollmentServices, syncKey: Uint8Array): Promise<void> {
  await writeSyncKey(services.cloudAccount, syncKey);
  await enrollWithKeyId(services, getKeyId(syncKey));
}

/** Turns sync on with another device's key. Records under the replaced key become unreachable, so they are merged first. */
export async function enrollWithLinkedKey(
  services: EnrollmentServices,
  linkedKey: Uint8Array,
  connectStore: SyncStoreFactory,
): Promise<void> {
  const accountKey = await readSyncKey(services.cloudAccount);
  const { keyId } = await getCheckpoint(services.userDatabase);
  // A key that has changed since enrollment may be another person's.
  if (accountKey !== null && (keyId === null || keyId === getKeyId(accountKey))) {
    await importRecords(services.userDatabase, connectStore(accountKey));
  }
  await enrollWithKey(services, linkedKey);
}

/** Turns sync on with the account's key. Creates one only if a successful read shows that there is none. */
export async function enrollWithAccountKey(services: EnrollmentServices): Promise<void> {
  const syncKey = await readSyncKey(services.cloudAccount);
  if (syncKey === null) await enrollWithKey(services, services.getRandomBytes(SYNC_KEY_BYTES));
  else await enrollWithKeyId(services, getKeyId(syncKey));
}

/** Turns sync on with the key of the last enrollment, so that sync pauses if the account has changed since then. */
export async function enrollDevice(services: EnrollmentServices): Promise<void> {
  const { keyId } = await getCheckpoint(services.userDatabase);
  if (keyId === null) await enrollWithAccountKey(services);
  else await enrollWithKeyId(services, keyId);
}

/** Turns sync off because the server's copy was deleted, by this device or another. */
export async function endEnrollmentAfterErase({ userDatabase, settings }: EnrollmentServices): Promise<void> {
  await settings.updateSettings({ syncEnabled: false });
  await updateCheckpoint(userDatabase, { lastSyncedAt: null, erasedAt: Date.now() });
}
