import { describe, expect, it } from 'vitest';
import {
  MAX_BATCH_RECORD_COUNT,
  MAX_BODY_BYTES,
  MAX_CIPHERTEXT_LENGTH,
  MAX_NAMESPACE_RECORD_COUNT,
} from '../../src/sync/syncLimits';
import { syncNamespaces } from '../../src/sync/syncTables';
import {
  createEncryptedRecord,
  createEncryptedRecords,
  createSyncClient,
  readCursor,
  startSyncServer,
} from '../support/createSyncClient';

describe('sync limits', () => {
  it.each([
    ['body-too-large', createEncryptedRecords(1, { ciphertext: 'A'.repeat(MAX_BODY_BYTES) })],
    ['batch-too-large', createEncryptedRecords(MAX_BATCH_RECORD_COUNT + 1)],
    ['record-too-large', createEncryptedRecords(1, { ciphertext: 'A'.repeat(MAX_CIPHERTEXT_LENGTH + 4) })],
  ])('answers 413 with %s', async (code, records) => {
    const { client, firstCursor } = await startSyncServer();

    const response = await client.push(records, firstCursor);

    expect(response.status).toBe(413);
    expect(await response.json()).toMatchObject({ error: { code } });
  });

  it.each([
    ['no record', []],
    ['a repeated id', createEncryptedRecords(2, { id: 'a'.repeat(32) })],
    ['a NUL in an id', createEncryptedRecords(1, { id: '\0' })],
    ['a fractional time', createEncryptedRecords(1, { updatedAt: 1.5 })],
    ['a ciphertext that is not base64', createEncryptedRecords(1, { ciphertext: 'plain text' })],
  ])('answers 400 to a batch with %s', async (_description, records) => {
    const { client, firstCursor } = await startSyncServer();

    expect((await client.push(records, firstCursor)).status).toBe(400);
  });

  it('lets a full namespace replace a record, but not add one', async () => {
    const { database, client, firstCursor } = await startSyncServer();
    const record = createEncryptedRecord();
    await database.update(syncNamespaces).set({ recordCount: MAX_NAMESPACE_RECORD_COUNT - 1 });
    const cursor = await readCursor(await client.push([record], firstCursor));

    const addition = await client.push(createEncryptedRecords(1), cursor);
    const replacement = await client.push([record], cursor);

    expect([addition.status, replacement.status]).toEqual([413, 200]);
  });

  it('answers 429 with Retry-After above the request rate', async () => {
    const { client, firstCursor } = await startSyncServer({ SYNC_REQUESTS_PER_MINUTE: '1' });

    const response = await client.pull(firstCursor);

    expect(response.status).toBe(429);
    expect(Number(response.headers.get('Retry-After'))).toBeGreaterThan(0);
  });

  it('counts each client behind the proxy separately', async () => {
    const { server } = await startSyncServer({ SYNC_REQUESTS_PER_MINUTE: '1' });

    expect((await createSyncClient(server, { address: '198.51.100.1' }).open()).status).toBe(200);
  });

  it('neither logs nor stores the address that it limits', async () => {
    const { database, server } = await startSyncServer({ SYNC_REQUESTS_PER_MINUTE: '1' });
    const client = createSyncClient(server, { address: '198.51.100.1' });

    await client.open();
    await client.open();

    expect(server.logLines.join()).toContain('"status":429');
    expect(JSON.stringify([server.logLines, await database.select().from(syncNamespaces)])).not.toContain('198.51');
  });

  it.each(['open', 'erase'] as const)('limits the namespaces that one address creates with %s', async (operation) => {
    const { server, client, firstCursor } = await startSyncServer({ SYNC_NAMESPACES_PER_HOUR: '1' });

    const response = await createSyncClient(server)[operation]();

    expect(response.status).toBe(429);
    expect((await client.pull(firstCursor)).status).toBe(200);
  });
});
