/** The account no longer holds the key that the reader agreed to sync with. */
export type KeyProblem = 'keyMissing' | 'keyChanged';

const DISABLED_STATUSES = ['off', 'noAccount', 'erased'] as const;
const ACTIVE_STATUSES = ['syncing', 'synced', 'offline', 'failed', 'full'] as const;

/** Sync is disabled, active, or paused until the reader signs in again or accepts another key. */
export type SyncStatus = (typeof DISABLED_STATUSES | typeof ACTIVE_STATUSES)[number] | 'signedOut' | KeyProblem;

export interface SyncState {
  status: SyncStatus;
  /** `null` if this device has never synced with its key, or the synced data has been deleted since. */
  lastSyncedAt: number | null;
  /** Whether sync has ever been on, in which case the server may hold this device's records. */
  hasEnrolled: boolean;
}

export function isSyncEnabled(status: SyncStatus): boolean {
  return !DISABLED_STATUSES.some((disabledStatus) => disabledStatus === status);
}

export function isSyncActive(status: SyncStatus): boolean {
  return ACTIVE_STATUSES.some((activeStatus) => activeStatus === status);
}

export function isKeyProblem(status: SyncStatus): status is KeyProblem {
  return status === 'keyMissing' || status === 'keyChanged';
}

export function hasCloudAccount(status: SyncStatus): boolean {
  return status !== 'noAccount' && status !== 'signedOut';
}
