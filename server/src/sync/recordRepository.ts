import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import { runInTransaction, type Database, type QueryExecutor } from '../database/connection';
import { ApiError } from '../http/errors';
import type { EncryptedRecord } from './syncContract';
import type { SyncCursor } from './syncCursor';
import { MAX_BATCH_RECORD_COUNT, MAX_NAMESPACE_RECORD_COUNT, MAX_PAGE_CIPHERTEXT_LENGTH } from './syncLimits';
import { syncNamespaces, syncRecords, type SyncNamespace } from './syncTables';

interface PullRequest {
  tokenHash: string;
  since?: SyncCursor;
}

interface PushRequest extends Required<PullRequest> {
  records: EncryptedRecord[];
}

interface RecordPage {
  records: EncryptedRecord[];
  cursor: SyncCursor;
  hasMore: boolean;
}

export async function pullRecords(database: Database, request: PullRequest): Promise<RecordPage> {
  const [namespace] = await selectNamespace(database, request.tokenHash);
  assertNamespaceIsOpen(namespace);
  const since = request.since ?? { generationId: namespace.generationId, sequence: 0 };
  assertCursorIsValid(namespace, since);
  if (since.sequence === namespace.lastSequence) return { records: [], cursor: since, hasMore: false };

  const rows = await database
    .select()
    .from(syncRecords)
    .where(and(eq(syncRecords.namespaceId, namespace.id), gt(syncRecords.sequence, since.sequence)))
    .orderBy(syncRecords.sequence)
    .limit(MAX_BATCH_RECORD_COUNT);
  const pageRows = limitPageLength(rows);
  const sequence = pageRows.at(-1)?.sequence ?? namespace.lastSequence;
  return {
    records: pageRows.map(({ id, updatedAt, ciphertext }) => ({ id, updatedAt, ciphertext })),
    cursor: { ...since, sequence },
    hasMore: sequence < namespace.lastSequence,
  };
}

/** Stores `records` if nothing was written after `since`. Returns the cursor after them. */
export function pushRecords(database: Database, { tokenHash, since, records }: PushRequest): Promise<SyncCursor> {
  return runInTransaction(database, async (transaction) => {
    const [namespace] = await selectNamespace(transaction, tokenHash).for('update');
    assertNamespaceIsOpen(namespace);
    assertCursorIsValid(namespace, since);
    if (since.sequence < namespace.lastSequence) {
      throw new ApiError(409, 'pull-required', 'Records were written after the cursor in "since"');
    }

    const recordCount = namespace.recordCount + (await countNewRecords(transaction, namespace, records));
    if (recordCount > MAX_NAMESPACE_RECORD_COUNT) {
      throw new ApiError(413, 'namespace-full', `A namespace holds at most ${MAX_NAMESPACE_RECORD_COUNT} records`);
    }

    const lastSequence = namespace.lastSequence + records.length;
    await saveRecords(transaction, namespace, records);
    await transaction
      .update(syncNamespaces)
      .set({ lastSequence, recordCount })
      .where(eq(syncNamespaces.id, namespace.id));
    return { ...since, sequence: lastSequence };
  });
}

function selectNamespace(executor: QueryExecutor, tokenHash: string) {
  return executor.select().from(syncNamespaces).where(eq(syncNamespaces.tokenHash, tokenHash));
}

function assertNamespaceIsOpen(namespace: SyncNamespace | undefined): asserts namespace {
  if (!namespace) throw new ApiError(412, 'cursor-expired', 'The token has no namespace');
  if (namespace.isErased) throw new ApiError(410, 'namespace-erased', 'The namespace was erased');
}

function assertCursorIsValid(namespace: SyncNamespace, cursor: SyncCursor): void {
  if (namespace.generationId !== cursor.generationId || cursor.sequence > namespace.lastSequence) {
    throw new ApiError(412, 'cursor-expired', 'The cursor in "since" is not of this namespace and generation');
  }
}

function limitPageLength<Row extends EncryptedRecord>(rows: Row[]): Row[] {
  let totalLength = 0;
  return rows.filter(({ ciphertext }) => {
    totalLength += ciphertext.length;
    return totalLength <= MAX_PAGE_CIPHERTEXT_LENGTH;
  });
}

async function countNewRecords(executor: QueryExecutor, namespace: SyncNamespace, records: EncryptedRecord[]) {
  const ids = records.map(({ id }) => id);
  const isReplaced = and(eq(syncRecords.namespaceId, namespace.id), inArray(syncRecords.id, ids));
  return records.length - (await executor.$count(syncRecords, isReplaced));
}

async function saveRecords(executor: QueryExecutor, { id, lastSequence }: SyncNamespace, records: EncryptedRecord[]) {
  await executor
    .insert(syncRecords)
    .values(records.map((record, index) => ({ ...record, namespaceId: id, sequence: lastSequence + index + 1 })))
    .onConflictDoUpdate({
      target: [syncRecords.namespaceId, syncRecords.id],
      set: {
        sequence: sql`excluded.sequence`,
        updatedAt: sql`excluded.updated_at`,
        ciphertext: sql`excluded.ciphertext`,
      },
    });
}
