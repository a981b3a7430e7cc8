import { eq, sql } from 'drizzle-orm';
import { runInTransaction, type Database, type QueryExecutor } from '../database/connection';
import type { SyncCursor } from './syncCursor';
import { syncNamespaces, syncRecords, type SyncNamespace } from './syncTables';

async function saveNamespace(
  executor: QueryExecutor,
  values: typeof syncNamespaces.$inferInsert,
): Promise<SyncNamespace> {
  const [namespace] = await executor
    .insert(syncNamespaces)
    .values(values)
    .onConflictDoUpdate({ target: syncNamespaces.tokenHash, set: values })
    .returning();
  if (!namespace) throw new Error('Expected the upsert into "sync_namespaces" to return one row');
  return namespace;
}

/** Creates the namespace or reopens an erased one. Returns the cursor before its first record. */
export async function openNamespace(database: Database, tokenHash: string): Promise<SyncCursor> {
  const { generationId } = await saveNamespace(database, { tokenHash, isErased: false });
  return { generationId, sequence: 0 };
}

/** Keeps the namespace's row, which tells the reader's other devices not to upload their copies. */
export async function eraseNamespace(database: Database, tokenHash: string): Promise<void> {
  await runInTransaction(database, async (transaction) => {
    const { id } = await saveNamespace(transaction, {
      tokenHash,
      isErased: true,
      generationId: crypto.randomUUID(),
      lastSequence: 0,
      recordCount: 0,
    });
    await transaction.delete(syncRecords).where(eq(syncRecords.namespaceId, id));
  });
}

/** Expires every cursor, so that devices upload the records that a restored backup lacks. */
export async function rotateSyncGenerations(executor: QueryExecutor): Promise<void> {
  await executor.update(syncNamespaces).set({ generationId: sql`gen_random_uuid()` });
}
