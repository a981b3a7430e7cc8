import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { runInTransaction, type Database, type QueryExecutor } from '../../src/database/connection';
import { openNamespace } from '../../src/sync/namespaceRepository';
import { pullRecords, pushRecords } from '../../src/sync/recordRepository';
import { MAX_BATCH_RECORD_COUNT } from '../../src/sync/syncLimits';
import { createEncryptedRecords } from '../support/createSyncClient';
import { createTestLibrary } from '../support/testResources';

const tokenHash = 'large-namespace';

/** Fills one namespace after the planner has learned that each holds `typicalRecordCount` records. */
async function createLargeNamespace(typicalRecordCount: number) {
  const { database } = await createTestLibrary();
  await database.execute(sql`INSERT INTO sync_namespaces (token_hash) SELECT generate_series(1, 1000)`);
  await database.execute(sql`
    INSERT INTO sync_records SELECT id, md5(random()::text), sequence, 1, 'AAAA'
    FROM sync_namespaces, generate_series(1, ${typicalRecordCount}) AS sequence ORDER BY id`);
  await database.execute(sql`ANALYZE sync_namespaces, sync_records`);
  const since = await openNamespace(database, tokenHash);
  const records = createEncryptedRecords(4 * MAX_BATCH_RECORD_COUNT);
  return { database, cursor: await pushRecords(database, { tokenHash, since, records }) };
}

/** Returns the number of rows that `runQueries` reads from `sync_records`. */
function countReadRows(database: Database, runQueries: (executor: QueryExecutor) => Promise<unknown>): Promise<number> {
  return runInTransaction(database, async (transaction) => {
    async function readCounter() {
      const { rows } = await transaction.execute(sql`
        SELECT seq_tup_read + idx_tup_fetch AS count FROM pg_stat_xact_user_tables WHERE relname = 'sync_records'`);
      return Number(rows[0]?.count);
    }
    const initialCount = await readCounter();
    await runQueries(transaction);
    return (await readCounter()) - initialCount;
  });
}

describe.each([1, 15])('a large namespace among namespaces of %d records', (typicalRecordCount) => {
  it('is not scanned by a push', async () => {
    const { database, cursor } = await createLargeNamespace(typicalRecordCount);
    const request = { tokenHash, since: cursor, records: createEncryptedRecords(200) };

    const rowCount = await countReadRows(database, (executor) => pushRecords(executor, request));

    expect(rowCount).toBeLessThanOrEqual(2 * request.records.length);
  });

  it('is read one page at a time by a pull', async () => {
    const { database } = await createLargeNamespace(typicalRecordCount);

    const rowCount = await countReadRows(database, (executor) => pullRecords(executor, { tokenHash }));

    expect(rowCount).toBe(MAX_BATCH_RECORD_COUNT);
  });
});
