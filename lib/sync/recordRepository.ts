/** Each statement takes its records as one JSON array, because every call to SQLite crosses into native code. */
import type { SqlConnection, SqlReader } from '@/lib/database/sqlConnection';

import { getSyncedColumns, KEY_COLUMNS, RECORD_TYPES, type RecordType, type SyncRecord } from './syncRecord';

/** The `syncedUpdatedAt` of a record that the store is not known to hold. */
export const NEVER_SYNCED = 0;

/** `syncedUpdatedAt` is the `updatedAt` of the version that was last pulled or pushed. */
export type LocalRecord = SyncRecord & { syncedUpdatedAt: number };

function buildSelectList(type: RecordType): string {
  const columns = getSyncedColumns(type).map((column) => `${type}.${column}`);
  return `'${type}' AS type, syncedUpdatedAt, ${columns.join(', ')}`;
}

function buildKeyCondition(type: RecordType): string {
  return KEY_COLUMNS[type].map((column) => `${type}.${column} = item.value ->> '${column}'`).join(' AND ');
}

/** Runs one statement for each type in `records`, with the records of that type as its parameter. */
async function runForEachType<Row>(
  database: SqlReader,
  records: SyncRecord[],
  buildStatement: (type: RecordType) => string,
): Promise<Row[]> {
  const rows: Row[] = [];
  for (const type of new Set(records.map((record) => record.type))) {
    const json = JSON.stringify(records.filter((record) => record.type === type));
    rows.push(...(await database.runQuery<Row>(buildStatement(type), [json])));
  }
  return rows;
}

/** Returns this device's version of each of `records` that it has. */
export function findLocalRecords(database: SqlReader, records: SyncRecord[]): Promise<LocalRecord[]> {
  return runForEachType(
    database,
    records,
    (type) => `SELECT ${buildSelectList(type)} FROM json_each(?) AS item JOIN ${type} ON ${buildKeyCondition(type)}`,
  );
}

export async function listPendingRecords(database: SqlReader, maxCount: number): Promise<LocalRecord[]> {
  const records: LocalRecord[] = [];
  for (const type of RECORD_TYPES) {
    const sql = `SELECT ${buildSelectList(type)} FROM ${type} WHERE updatedAt <> syncedUpdatedAt ORDER BY updatedAt LIMIT ?`;
    records.push(...(await database.runQuery<LocalRecord>(sql, [maxCount - records.length])));
  }
  return records;
}

export async function saveRecords(transaction: SqlConnection, records: LocalRecord[]): Promise<void> {
  await runForEachType(transaction, records, (type) => {
    const columns = [...getSyncedColumns(type), 'syncedUpdatedAt'];
    // Without a WHERE clause, SQLite would parse ON as part of a join.
    return `
      INSERT INTO ${type} (${columns.join(', ')})
      SELECT ${columns.map((column) => `value ->> '${column}'`).join(', ')} FROM json_each(?) WHERE true
      ON CONFLICT DO UPDATE SET ${columns.map((column) => `${column} = excluded.${column}`).join(', ')}`;
  });
}

/** Stores the `updatedAt` that was pushed, so that a record edited since then stays pending. */
export async function markRecordsPushed(transaction: SqlConnection, records: SyncRecord[]): Promise<void> {
  await runForEachType(
    transaction,
    records,
    (type) => `
      UPDATE ${type} SET syncedUpdatedAt = item.value ->> 'updatedAt'
      FROM json_each(?) AS item WHERE ${buildKeyCondition(type)}`,
  );
}

export async function markAllRecordsPending(transaction: SqlConnection): Promise<void> {
  for (const type of RECORD_TYPES) await transaction.runQuery(`UPDATE ${type} SET syncedUpdatedAt = ?`, [NEVER_SYNCED]);
}
