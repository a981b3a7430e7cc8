import type { Database } from '@/lib/database/database';

import { getCheckpoint, updateCheckpoint } from './checkpointRepository';
import { mergeRecords, type MergeOptions } from './mergeRecords';
import { listPendingRecords, markAllRecordsPending, markRecordsPushed } from './recordRepository';
import type { SyncRecord } from './syncRecord';
import { isRefusal, type SyncStore } from './syncStore';

/** Together these keep a request body under 300 KB: inside the server's limits, and quick on mobile data. */
const MAX_BATCH_RECORD_COUNT = 200;
const MAX_BATCH_JSON_LENGTH = 50_000;

/** Another device that is uploading many batches can refuse several attempts in a row. */
const MAX_ATTEMPT_COUNT = 5;

/** Starts from the store's first record. The pull then clears the pending mark of each record that the store holds. */
async function startFullExchange(database: Database, store: SyncStore): Promise<void> {
  const cursor = await store.open();
  await database.runTransaction([], async (transaction) => {
    await markAllRecordsPending(transaction);
    await updateCheckpoint(transaction, { cursor });
  });
}

/** Merges every page after `since`, and returns the cursor after the last. */
async function pullRecords(
  database: Database,
  store: SyncStore,
  since: string | null,
  options: MergeOptions,
): Promise<string> {
  for (let pageCursor = since; ;) {
    const { records, cursor, hasMore } = await store.pull(pageCursor);
    const changedResources = [...new Set(records.map((record) => record.type))];
    await database.runTransaction(changedResources, async (transaction) => {
      await mergeRecords(transaction, records, options);
      await updateCheckpoint(transaction, { cursor });
    });
    if (!hasMore) return cursor;
    pageCursor = cursor;
  }
}

async function readNextBatch(database: Database): Promise<SyncRecord[]> {
  const batch: SyncRecord[] = [];
  let jsonLength = 0;
  for (const record of await listPendingRecords(database, MAX_BATCH_RECORD_COUNT)) {
    batch.push(record);
    jsonLength += JSON.stringify(record).length;
    if (jsonLength >= MAX_BATCH_JSON_LENGTH) break;
  }
  return batch;
}

async function pushRecords(database: Database, store: SyncStore, since: string): Promise<void> {
  for (let cursor = since; ;) {
    const batch = await readNextBatch(database);
    if (batch.length === 0) return;
    cursor = await store.push(batch, cursor);
    await database.runTransaction([], async (transaction) => {
      await markRecordsPushed(transaction, batch);
      await updateCheckpoint(transaction, { cursor });
    });
  }
}

/** Merges whatever `store` holds, without opening it or writing to it. */
export async function importRecords(database: Database, store: SyncStore): Promise<void> {
  await database.runTransaction([], markAllRecordsPending);
  try {
    await pullRecords(database, store, null, { isFirstSync: true });
  } catch (error) {
    const isStoreEmpty = isRefusal(error, 'namespace-erased') || isRefusal(error, 'cursor-expired');
    if (!isStoreEmpty) throw error;
  }
}

/** Pulls, merges and pushes. Each step commits with its cursor, so an interrupted exchange resumes where it ended. */
export async function exchangeRecords(database: Database, store: SyncStore, options: MergeOptions = {}): Promise<void> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      const { cursor: since } = await getCheckpoint(database);
      const cursor = await pullRecords(database, store, since, options);
      return await pushRecords(database, store, cursor);
    } catch (error) {
      if (attemptCount === MAX_ATTEMPT_COUNT) throw error;
      if (isRefusal(error, 'cursor-expired')) await startFullExchange(database, store);
      else if (!isRefusal(error, 'pull-required')) throw error;
    }
  }
}
