import { SyncRefusalError } from '@/lib/sync/syncStore';

import { createMemorySyncStore } from './syncStore';

const REFUSAL_STATUSES = {
  'pull-required': 409,
  'namespace-erased': 410,
  'cursor-expired': 412,
  'namespace-full': 413,
  'rate-limited': 429,
};

export function createRefusalResponse(code: keyof typeof REFUSAL_STATUSES, headers = {}) {
  return Response.json({ error: { code } }, { status: REFUSAL_STATUSES[code], headers });
}

async function handleRequest(store, url: URL, { method, body }) {
  if (url.pathname === '/v1/sync/namespace') return Response.json({ cursor: await store.open() });
  if (method === 'GET') return Response.json(await store.pull(url.searchParams.get('since')));
  if (method === 'DELETE') return new Response(await store.erase(), { status: 204 });
  const { records, since } = JSON.parse(body);
  return Response.json({ cursor: await store.push(records, since) });
}

/** Serves the sync routes from one in-memory store for each token. `handleSyncRequest` is a mock that sees only those. */
export function createFakeSyncServer() {
  const stores = {};

  const handleSyncRequest = jest.fn(async (url, options) => {
    const store = (stores[options.headers.Authorization] ??= createMemorySyncStore((record) => record.id));
    try {
      return await handleRequest(store, new URL(url, 'http://localhost'), options);
    } catch (error) {
      if (error instanceof SyncRefusalError) return createRefusalResponse(error.code);
      throw error;
    }
  });

  return {
    handleSyncRequest,
    countRecords: () => Object.values(stores).flatMap((store) => store.listRecords()).length,
    fetch: async (url, options) =>
      url.includes('/v1/sync/') ? handleSyncRequest(url, options) : new Response(null, { status: 404 }),
  };
}
