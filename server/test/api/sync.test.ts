import { describe, expect, it } from 'vitest';
import { rotateSyncGenerations } from '../../src/sync/namespaceRepository';
import { MAX_BATCH_RECORD_COUNT, MAX_CIPHERTEXT_LENGTH } from '../../src/sync/syncLimits';
import { syncRecords } from '../../src/sync/syncTables';
import {
  createEncryptedRecord,
  createEncryptedRecords,
  createSyncClient,
  readCursor,
  startSyncServer,
  type SyncClient,
} from '../support/createSyncClient';
import { startTestServer } from '../support/testResources';

describe('sync records', () => {
  it('returns only the records written after the cursor', async () => {
    const { client, firstCursor } = await startSyncServer();
    const cursor = await readCursor(await client.push(createEncryptedRecords(2), firstCursor));
    const laterRecords = createEncryptedRecords(2);

    await client.push(laterRecords, cursor);

    expect((await client.pullAllPages(cursor)).records).toEqual(laterRecords);
  });

  it('keeps only the last version of a record', async () => {
    const { client, firstCursor } = await startSyncServer();
    const record = createEncryptedRecord();
    const cursor = await readCursor(await client.push([record], firstCursor));
    const replacement = { ...record, updatedAt: 2, ciphertext: 'BBBB' };

    await client.push([replacement], cursor);

    expect((await client.pullAllPages(firstCursor)).records).toEqual([replacement]);
  });

  it('refuses a push from a client that has not pulled the latest records', async () => {
    const { client, firstCursor } = await startSyncServer();
    const record = createEncryptedRecord();
    await client.push([record], firstCursor);

    const response = await client.push([{ ...record, updatedAt: 2 }], firstCursor);

    expect(response.status).toBe(409);
    expect((await client.pullAllPages(firstCursor)).records).toEqual([record]);
  });

  it.each([
    ['many small records', createEncryptedRecords(MAX_BATCH_RECORD_COUNT + 1)],
    ['a few large records', createEncryptedRecords(10, { ciphertext: 'A'.repeat(MAX_CIPHERTEXT_LENGTH) })],
  ])('splits %s into pages', async (_description, records) => {
    const { client, firstCursor } = await startSyncServer();
    const cursor = await readCursor(await client.push(records.slice(0, 1), firstCursor));
    await client.push(records.slice(1), cursor);

    expect(await client.pullAllPages(firstCursor)).toMatchObject({ pageCount: 2, records });
  });

  it('gives a reader every record that concurrent writers push through two instances', async () => {
    const variables = { SYNC_REQUESTS_PER_MINUTE: '1000000' };
    const { client, environment, firstCursor } = await startSyncServer(variables);
    const secondClient = createSyncClient(await startTestServer({ ...environment, ...variables }), client);
    const batches = Array.from({ length: 12 }, () => createEncryptedRecords(25));
    async function pushUntilAccepted(writer: SyncClient, batch: unknown[], since = firstCursor): Promise<void> {
      const response = await writer.push(batch, since);
      if (response.status === 409) await pushUntilAccepted(writer, batch, (await writer.pullAllPages(since)).cursor);
    }

    let activeWriterCount = batches.length;
    const writes = batches.map((batch, index) =>
      pushUntilAccepted(index % 2 ? client : secondClient, batch).finally(() => activeWriterCount--),
    );
    const pulledIds: string[] = [];
    for (let since = firstCursor, isLastPull = false; !isLastPull;) {
      isLastPull = activeWriterCount === 0;
      const { records, cursor } = await client.pullAllPages(since);
      pulledIds.push(...records.map(({ id }) => id));
      since = cursor;
    }
    await Promise.all(writes);

    const pushedIds = batches.flat().map(({ id }) => id);
    expect(pulledIds.sort()).toEqual(pushedIds.sort());
  });

  it('forbids caching of a pull', async () => {
    const { client, firstCursor } = await startSyncServer();

    expect((await client.pull(firstCursor)).headers.get('Cache-Control')).toBe('no-store');
  });
});

describe('sync namespaces', () => {
  it.each([undefined, 'Bearer short', `Basic ${'a'.repeat(64)}`])('refuses the authorization %j', async (value) => {
    const { server } = await startSyncServer();
    const headers = new Headers(value ? { Authorization: value } : {});

    const response = await server.sendRequest('/v1/sync/namespace', { method: 'POST', headers });

    expect(response.status).toBe(401);
  });

  it("refuses another token's cursor", async () => {
    const { server, client, firstCursor } = await startSyncServer();
    await client.push(createEncryptedRecords(1), firstCursor);
    const otherClient = createSyncClient(server);
    await otherClient.open();

    expect((await otherClient.pull(firstCursor)).status).toBe(412);
  });

  it("keeps a record through another token's push and erase of the same id", async () => {
    const { server, client, firstCursor } = await startSyncServer();
    const record = createEncryptedRecord();
    await client.push([record], firstCursor);
    const otherClient = createSyncClient(server);

    await otherClient.push([{ ...record, updatedAt: 2 }], await readCursor(await otherClient.open()));
    await otherClient.erase();

    expect((await client.pullAllPages(firstCursor)).records).toEqual([record]);
  });

  it('expires the cursor of an unknown namespace', async () => {
    const { server, firstCursor } = await startSyncServer();

    expect((await createSyncClient(server).pull(firstCursor)).status).toBe(412);
  });

  it.each([
    ['another generation', () => `${crypto.randomUUID()}.0`],
    ['a generation that is not a UUID', () => `${'-'.repeat(36)}.0`],
    ['a sequence that was never issued', (cursor: string) => cursor.replace(/0$/, '1')],
  ])('stores nothing from a push whose cursor has %s', async (_description, alterCursor) => {
    const { database, client, firstCursor } = await startSyncServer();

    const response = await client.push(createEncryptedRecords(1), alterCursor(firstCursor));

    expect(response.status).toBe(412);
    expect(await database.$count(syncRecords)).toBe(0);
  });

  it("stores nothing from a push with another token's cursor", async () => {
    const { database, server, firstCursor } = await startSyncServer();

    const response = await createSyncClient(server).push(createEncryptedRecords(1), firstCursor);

    expect(response.status).toBe(412);
    expect(await database.$count(syncRecords)).toBe(0);
  });

  it('expires every cursor after a restore', async () => {
    const { database, client, firstCursor } = await startSyncServer();

    await rotateSyncGenerations(database);

    expect((await client.pull(firstCursor)).status).toBe(412);
  });

  it('deletes the records on erase', async () => {
    const { database, client, firstCursor } = await startSyncServer();
    await client.push(createEncryptedRecords(3), firstCursor);

    await client.erase();

    expect(await database.$count(syncRecords)).toBe(0);
  });

  it('answers 410 to a pull and a push after an erase', async () => {
    const { client, firstCursor } = await startSyncServer();

    await client.erase();

    expect((await client.pull(firstCursor)).status).toBe(410);
    expect((await client.push(createEncryptedRecords(1), firstCursor)).status).toBe(410);
  });
});
