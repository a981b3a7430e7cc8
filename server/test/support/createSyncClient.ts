import { randomBytes } from 'node:crypto';
import { syncPageSchema, syncPositionSchema, type EncryptedRecord } from '../../src/sync/syncContract';
import { createTestLibrary, startTestServer, type TestServer } from './testResources';

export function createEncryptedRecord(overrides: Partial<EncryptedRecord> = {}): EncryptedRecord {
  return { id: randomBytes(16).toString('hex'), updatedAt: 1, ciphertext: 'AAAA', ...overrides };
}

export function createEncryptedRecords(recordCount: number, overrides?: Partial<EncryptedRecord>): EncryptedRecord[] {
  return Array.from({ length: recordCount }, () => createEncryptedRecord(overrides));
}

export async function readCursor(response: Response): Promise<string> {
  return syncPositionSchema.parse(await response.json()).cursor;
}

export type SyncClient = ReturnType<typeof createSyncClient>;

export function createSyncClient(
  { sendRequest }: TestServer,
  { token = randomBytes(32).toString('hex'), address = '203.0.113.7' } = {},
) {
  const headers = { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json', 'X-Forwarded-For': address };
  const pull = (since: string) => sendRequest(`/v1/sync/records?since=${since}`, { headers });

  return {
    token,
    open: () => sendRequest('/v1/sync/namespace', { method: 'POST', headers }),
    pull,
    push: (records: unknown[], since: string) =>
      sendRequest('/v1/sync/records', { method: 'POST', headers, body: JSON.stringify({ since, records }) }),
    erase: () => sendRequest('/v1/sync/records', { method: 'DELETE', headers }),
    async pullAllPages(since: string) {
      const pages = [];
      let cursor = since;
      while (pages.at(-1)?.hasMore ?? true) {
        const page = syncPageSchema.parse(await (await pull(cursor)).json());
        pages.push(page);
        cursor = page.cursor;
      }
      return { cursor, pageCount: pages.length, records: pages.flatMap((page) => page.records) };
    },
  };
}

/** Starts a server with one open namespace. */
export async function startSyncServer(variables: NodeJS.ProcessEnv = {}) {
  const { database, environment } = await createTestLibrary();
  const server = await startTestServer({ ...environment, ...variables });
  const client = createSyncClient(server);
  return { database, environment, server, client, firstCursor: await readCursor(await client.open()) };
}
