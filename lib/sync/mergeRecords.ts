import type { SqlConnection } from '@/lib/database/sqlConnection';

import { findLocalRecords, NEVER_SYNCED, saveRecords, type LocalRecord } from './recordRepository';
import { getRecordKey, serializeRecord, type SyncRecord } from './syncRecord';

export interface MergeOptions {
  /** Whether this device has yet to complete a sync with the store. */
  isFirstSync?: boolean;
}

/** The later version wins. Content breaks a tie, so that every device chooses the same version. */
function isLaterVersion(record: SyncRecord, otherRecord: SyncRecord): boolean {
  if (record.updatedAt !== otherRecord.updatedAt) return record.updatedAt > otherRecord.updatedAt;
  return serializeRecord(record) > serializeRecord(otherRecord);
}

function sortVersions<Version extends SyncRecord>(local: Version, remote: Version): [earlier: Version, later: Version] {
  return isLaterVersion(local, remote) ? [remote, local] : [local, remote];
}

/** Whether `later` would remove a favorite, a bookmark or a label that another device added separately. */
function removesSeparateAddition(earlier: SyncRecord, later: SyncRecord): boolean {
  if (earlier.type === 'favorites' && later.type === 'favorites' && earlier.addedAt !== later.addedAt) {
    return !earlier.deleted && later.deleted === 1;
  }
  if (earlier.type === 'bookmarks' && later.type === 'bookmarks' && earlier.id !== later.id) {
    return !earlier.deleted && (later.deleted === 1 || (earlier.label !== null && later.label === null));
  }
  return false;
}

function selectVersion(local: LocalRecord | undefined, remote: SyncRecord, { isFirstSync }: MergeOptions): LocalRecord {
  if (!local) return { ...remote, syncedUpdatedAt: remote.updatedAt };
  const [earlier, later] = sortVersions<SyncRecord>(local, remote);
  // Adding a device deletes nothing. The raised `updatedAt` makes the kept version win on the other devices too.
  if (isFirstSync && removesSeparateAddition(earlier, later)) {
    return { ...earlier, updatedAt: later.updatedAt + 1, syncedUpdatedAt: NEVER_SYNCED };
  }
  return { ...later, syncedUpdatedAt: later === remote ? remote.updatedAt : NEVER_SYNCED };
}

/** If two devices edited a note without seeing each other's edit, returns the earlier text as a separate note. */
function createConflictCopy(local: LocalRecord | undefined, remote: SyncRecord): LocalRecord | null {
  if (local?.type !== 'notes' || remote.type !== 'notes' || local.updatedAt === local.syncedUpdatedAt) return null;
  const [earlier, later] = sortVersions(local, remote);
  if (earlier.deleted || earlier.text === later.text) return null;

  // After a lost push response or a server restore, both versions look changed although one derives from the other.
  const [revisionId = ''] = earlier.revisionIds.split(' ');
  if (later.revisionIds.includes(revisionId)) return null;

  // The revision id replaces the UUID's last group, so every device that finds this conflict creates the same copy.
  const id = earlier.id.slice(0, -revisionId.length) + revisionId;
  return { ...earlier, id, syncedUpdatedAt: NEVER_SYNCED };
}

async function pairWithLocalVersions<Version extends SyncRecord>(transaction: SqlConnection, records: Version[]) {
  const localRecords = await findLocalRecords(transaction, records);
  const localRecordsByKey = new Map(localRecords.map((record) => [getRecordKey(record), record]));
  return records.map((record) => ({ record, local: localRecordsByKey.get(getRecordKey(record)) }));
}

/** Merges pulled records into the user database. Whatever the store lacks afterwards is pending. */
export async function mergeRecords(
  transaction: SqlConnection,
  remoteRecords: SyncRecord[],
  options: MergeOptions,
): Promise<void> {
  const pairs = await pairWithLocalVersions(transaction, remoteRecords);
  const selectedVersions = pairs.map(({ local, record }) => selectVersion(local, record, options));
  await saveRecords(transaction, selectedVersions);

  const copies = pairs.flatMap(({ local, record }) => createConflictCopy(local, record) ?? []);
  const copyPairs = await pairWithLocalVersions(transaction, copies);
  const newCopies = copyPairs.filter(({ local }) => !local).map(({ record }) => record);
  await saveRecords(transaction, newCopies);
}
