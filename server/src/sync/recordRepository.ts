/** A pull and an accepted push are one statement each, so a request holds a pooled connection for one round trip. */
import { eq, sql, type SQL } from 'drizzle-orm';
import type { QueryExecutor } from '../database/connection';
import { ApiError } from '../http/errors';
import type { EncryptedRecord } from './syncContract';
import type { SyncCursor } from './syncCursor';
import { MAX_BATCH_RECORD_COUNT, MAX_NAMESPACE_RECORD_COUNT, MAX_PAGE_CIPHERTEXT_LENGTH } from './syncLimits';
import { syncNamespaces, type SyncNamespace } from './syncTables';

type NamespaceState = Pick<SyncNamespace, 'generationId' | 'lastSequence' | 'isErased'>;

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

export async function pullRecords(executor: QueryExecutor, { tokenHash, since }: PullRequest): Promise<RecordPage> {
  const [row] = await executor
    .select({
      generationId: syncNamespaces.generationId,
      lastSequence: syncNamespaces.lastSequence,
      isErased: syncNamespaces.isErased,
      records: sql<EncryptedRecord[]>`coalesce(page.records, '[]')`,
      sequence: sql`coalesce(page.sequence, last_sequence)`.mapWith(Number),
    })
    .from(syncNamespaces)
    .crossJoinLateral(sql`(${buildPageQuery(since?.sequence ?? 0)}) AS page`)
    .where(eq(syncNamespaces.tokenHash, tokenHash));
  assertNamespaceIsOpen(row);
  if (since) assertCursorIsValid(row, since);

  const { generationId, lastSequence, records, sequence } = row;
  return { records, cursor: { generationId, sequence }, hasMore: sequence < lastSequence };
}

/** Stores `records` if nothing was written after `since`. Returns the cursor after them. */
export async function pushRecords(executor: QueryExecutor, request: PushRequest): Promise<SyncCursor> {
  const { tokenHash, since, records } = request;
  const { rowCount } = await executor.execute(buildPushStatement(request));
  if (rowCount === records.length) return { ...since, sequence: since.sequence + records.length };

  const [namespace] = await executor.select().from(syncNamespaces).where(eq(syncNamespaces.tokenHash, tokenHash));
  assertNamespaceIsOpen(namespace);
  assertCursorIsValid(namespace, since);
  if (since.sequence < namespace.lastSequence) {
    throw new ApiError(409, 'pull-required', 'Records were written after the cursor in "since"');
  }
  throw new ApiError(413, 'namespace-full', `A namespace holds at most ${MAX_NAMESPACE_RECORD_COUNT} records`);
}

/**
 * Selects one page of the joined namespace's records as a JSON array, and the sequence of the last. With a constant
 * LIMIT, the planner would expect a namespace of average size and sort all of a large one for each page.
 */
function buildPageQuery(sinceSequence: number): SQL {
  return sql`
    SELECT
      json_agg(json_build_object('id', id, 'updatedAt', updated_at, 'ciphertext', ciphertext) ORDER BY sequence) AS records,
      max(sequence) AS sequence
    FROM (
      SELECT *, sum(octet_length(ciphertext)) OVER (ORDER BY sequence) AS total_length
      FROM (
        SELECT * FROM sync_records WHERE namespace_id = sync_namespaces.id AND sequence > ${sinceSequence}
        ORDER BY sequence LIMIT (SELECT ${MAX_BATCH_RECORD_COUNT}::integer)
      ) AS next_records
    ) AS measured_records
    WHERE total_length <= ${MAX_PAGE_CIPHERTEXT_LENGTH}`;
}

/**
 * Inserts every record or none. The UPDATE is a compare-and-swap on the cursor: after waiting for a concurrent writer's
 * row lock, PostgreSQL evaluates its condition again.
 */
function buildPushStatement({ tokenHash, since, records }: PushRequest): SQL {
  // ORDER BY selects the primary key. For an equality or a join, the planner can scan the whole namespace instead.
  const newRecordCount = sql`(
    SELECT count(*) FROM batch WHERE batch.id IS DISTINCT FROM (
      SELECT id FROM sync_records WHERE namespace_id = sync_namespaces.id AND id >= batch.id ORDER BY id LIMIT 1))`;
  const rows = records.map((record, index) => ({ ...record, sequence: since.sequence + index + 1 }));

  return sql`
    WITH batch AS (
      SELECT * FROM json_to_recordset(${JSON.stringify(rows)})
      AS (id text, sequence bigint, "updatedAt" bigint, ciphertext text)
    ), namespace AS (
      UPDATE sync_namespaces
      SET last_sequence = last_sequence + ${records.length}, record_count = record_count + ${newRecordCount}
      WHERE token_hash = ${tokenHash} AND NOT is_erased
        AND generation_id::text = ${since.generationId} AND last_sequence = ${since.sequence}
        AND record_count + ${newRecordCount} <= ${MAX_NAMESPACE_RECORD_COUNT}
      RETURNING id
    )
    INSERT INTO sync_records (namespace_id, id, sequence, updated_at, ciphertext)
    SELECT namespace.id, batch.id, sequence, "updatedAt", ciphertext FROM namespace, batch
    ON CONFLICT (namespace_id, id) DO UPDATE
    SET sequence = excluded.sequence, updated_at = excluded.updated_at, ciphertext = excluded.ciphertext`;
}

function assertNamespaceIsOpen(namespace: NamespaceState | undefined): asserts namespace {
  if (!namespace) throw new ApiError(412, 'cursor-expired', 'The token has no namespace');
  if (namespace.isErased) throw new ApiError(410, 'namespace-erased', 'The namespace was erased');
}

function assertCursorIsValid(namespace: NamespaceState, cursor: SyncCursor): void {
  if (namespace.generationId !== cursor.generationId || cursor.sequence > namespace.lastSequence) {
    throw new ApiError(412, 'cursor-expired', 'The cursor in "since" is not of this namespace and generation');
  }
}
