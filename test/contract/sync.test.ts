/** Runs the app's sync code against the real server, and holds the in-memory store to the same behaviour. */
import { randomBytes } from 'node:crypto';

import { Client } from 'pg';

import { runServerScript } from '@/dev/scripts/serverCommands';
import { MAX_NOTE_LENGTH } from '@/lib/annotations/annotation';
import { listNotes, saveNote } from '@/lib/annotations/noteRepository';
import { exchangeRecords } from '@/lib/sync/exchangeRecords';
import { createServerSyncStore } from '@/lib/sync/serverSyncStore';
import { deriveKey } from '@/lib/sync/syncKey';
import { createBook } from '@/test/factories/book';
import { createNoteRecord } from '@/test/factories/syncRecord';
import { createTestServices } from '@/test/fakes/platform';
import { createMemorySyncStore } from '@/test/fakes/syncStore';
import { startLibraryServer } from '@/test/support/libraryServer';
import { waitUntil } from '@/test/support/waitUntil';

const book = createBook({ id: 'on-the-incarnation' });
let server;

beforeAll(async () => {
  server = await startLibraryServer({ isEmpty: true });
}, 300_000);

afterAll(() => server.close());

async function createDevice(syncKey = randomBytes(32)) {
  const services = await createTestServices({ serverUrl: server.url });
  const store = createServerSyncStore(services, syncKey);
  return { ...services, syncKey, store, syncRecords: () => exchangeRecords(services.userDatabase, store) };
}

async function queryServerDatabase(sql: string) {
  const client = new Client(server.databaseUrl);
  await client.connect();
  return (await client.query(sql).finally(() => client.end())).rows;
}

describe.each([
  { name: 'real server', createStore: async () => (await createDevice()).store },
  { name: 'in-memory store', createStore: async () => createMemorySyncStore() },
])('$name', ({ createStore }) => {
  const record = createNoteRecord();
  let store, firstCursor, latestCursor;

  beforeEach(async () => {
    store = await createStore();
    firstCursor = await store.open();
    latestCursor = await store.push([record], firstCursor);
  });

  it('returns the last version of a record', async () => {
    const editedRecord = createNoteRecord({ text: 'Edited', updatedAt: 3000 });

    const cursor = await store.push([editedRecord], latestCursor);

    expect(await store.pull(firstCursor)).toEqual({ records: [editedRecord], cursor, hasMore: false });
  });

  it('starts at the first record without a cursor', async () => {
    expect(await store.pull(null)).toEqual({ records: [record], cursor: latestCursor, hasMore: false });
  });

  it('returns nothing after the cursor of a push', async () => {
    expect(await store.pull(latestCursor)).toEqual({ records: [], cursor: latestCursor, hasMore: false });
  });

  it('refuses a push with an outdated cursor', async () => {
    await expect(store.push([record], firstCursor)).rejects.toMatchObject({ code: 'pull-required' });
  });

  it('refuses a pull after an erase', async () => {
    await store.erase();

    await expect(store.pull(latestCursor)).rejects.toMatchObject({ code: 'namespace-erased' });
  });

  it('starts an empty generation when it is opened after an erase', async () => {
    await store.erase();

    const cursor = await store.open();

    expect(await store.pull(cursor)).toMatchObject({ records: [] });
    await expect(store.pull(latestCursor)).rejects.toMatchObject({ code: 'cursor-expired' });
  });
});

it("leaves no note text, book, key or token in the server's database or log", async () => {
  const device = await createDevice();
  const note = await saveNote(device, { book, page: 5, text: 'A private confession' });
  const keys = [device.syncKey, deriveKey(device.syncKey, 'token')].map((key) => Buffer.from(key).toString('hex'));

  await device.syncRecords();
  await waitUntil(() => server.logLines.some((line) => line.includes('/v1/sync/records')));

  const rows = await queryServerDatabase(`
    SELECT namespace::text, record::text, encode(decode(ciphertext, 'base64'), 'escape') AS bytes
    FROM sync_namespaces AS namespace JOIN sync_records AS record ON record.namespace_id = namespace.id`);
  const serverText = JSON.stringify([rows, server.logLines]);
  expect(rows).not.toEqual([]);
  for (const secret of [note.text, note.id, book.id, book.title, ...keys]) {
    expect(serverText).not.toContain(secret);
  }
});

it('skips and logs an invalid record, and keeps the rest of its page', async () => {
  const { store, logger } = await createDevice();
  const firstCursor = await store.open();
  await store.push([createNoteRecord({ id: 'invalid', page: 0 }), createNoteRecord()], firstCursor);

  const { records } = await store.pull(firstCursor);

  expect(records).toEqual([createNoteRecord()]);
  expect(logger.warn).toHaveBeenCalledTimes(1);
});

it.each([
  ['Coptic', 'ⲁ', 130],
  ['escaped', '\u0001', 1],
])(
  "keeps notes of %s characters at the maximum length within the server's limits",
  async (_name, character, noteCount) => {
    const device = await createDevice();
    const secondDevice = await createDevice(device.syncKey);
    const text = character.repeat(MAX_NOTE_LENGTH);
    for (let page = 1; page <= noteCount; page++) await saveNote(device, { book, page, text });

    await device.syncRecords();
    await secondDevice.syncRecords();

    expect(await listNotes(secondDevice.userDatabase)).toEqual(await listNotes(device.userDatabase));
  },
);

it.each(['sync_records', 'sync_namespaces'])(
  'uploads a note again after a restore that lacks the rows of %s',
  async (table) => {
    const device = await createDevice();
    const secondDevice = await createDevice(device.syncKey);
    const note = await saveNote(device, { book, page: 5, text: 'Written after the backup' });
    await device.syncRecords();
    await queryServerDatabase(`DELETE FROM ${table}`);
    await runServerScript('db:after-restore', [], { DATABASE_URL: server.databaseUrl });

    await device.syncRecords();
    await secondDevice.syncRecords();

    expect(await listNotes(secondDevice.userDatabase)).toMatchObject([note]);
  },
);
