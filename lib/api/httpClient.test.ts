import { startFaultServer } from '@/dev/fault-server';

import {
  createHttpClient,
  HttpStatusError,
  readJsonBody,
  RequestAbortedError,
  RequestTimeoutError,
} from './httpClient';

const CATALOG_PATH = '/v1/catalog';

let server;

beforeEach(async () => {
  server = await startFaultServer();
});

afterEach(() => server.close());

function requestCatalog({ timeoutMs, signal } = {}) {
  const httpClient = createHttpClient({ serverUrl: server.url, fetch, timeoutMs });
  return httpClient.sendRequest(CATALOG_PATH, { signal }, (response) => readJsonBody(response, CATALOG_PATH));
}

it('returns the parsed body', async () => {
  expect(await requestCatalog()).toHaveProperty('books');
});

it('rejects an error status', async () => {
  server.setFault({ type: 'unavailable' });

  await expect(requestCatalog()).rejects.toThrow(HttpStatusError);
});

it('times out while the body is stalled', async () => {
  server.setFault({ type: 'stall' });

  await expect(requestCatalog({ timeoutMs: 50 })).rejects.toThrow(RequestTimeoutError);
});

it('rejects when the caller aborts', async () => {
  const controller = new AbortController();

  const request = requestCatalog({ signal: controller.signal });
  controller.abort();

  await expect(request).rejects.toThrow(RequestAbortedError);
});

it('sends nothing for a signal that is already aborted', async () => {
  await expect(requestCatalog({ signal: AbortSignal.abort() })).rejects.toThrow(RequestAbortedError);

  expect(server.requests).toEqual([]);
});
