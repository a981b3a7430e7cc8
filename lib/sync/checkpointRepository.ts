import type { SqlConnection, SqlReader } from '@/lib/database/sqlConnection';

/** How far this device has synced. It is stored beside the records, so that a backup restores both together. */
interface SyncCheckpoint {
  keyId: string | null;
  cursor: string | null;
  lastSyncedAt: number | null;
  /** When this device learned that the synced data was deleted. `null` again once it has reopened the store. */
  erasedAt: number | null;
}

export async function getCheckpoint(database: SqlReader): Promise<SyncCheckpoint> {
  const [checkpoint] = await database.runQuery<SyncCheckpoint>('SELECT * FROM syncCheckpoint');
  if (!checkpoint) throw new Error('Expected one row in table syncCheckpoint, found none');
  return checkpoint;
}

export async function updateCheckpoint(database: SqlConnection, changes: Partial<SyncCheckpoint>): Promise<void> {
  const assignments = Object.keys(changes).map((column) => `${column} = ?`);
  await database.runQuery(`UPDATE syncCheckpoint SET ${assignments.join(', ')}`, Object.values(changes));
}
