import { bytesToHex } from '@noble/hashes/utils.js';

import { HttpStatusError, readJsonBody, type HttpResponse, type RequestOptions } from '@/lib/api/httpClient';
import type { components } from '@/lib/api/schema.generated';
import type { CoreServices } from '@/lib/coreServices';
import { MILLISECONDS_PER_SECOND } from '@/lib/units';

import { createRecordCipher, type EncryptedRecord } from './recordCipher';
import { deriveKey } from './syncKey';
import type { SyncRecord } from './syncRecord';
import { REFUSAL_CODES, SyncRefusalError, type SyncStore } from './syncStore';

const NAMESPACE_PATH = '/v1/sync/namespace';
const RECORDS_PATH = '/v1/sync/records';

type Schemas = components['schemas'];

async function readFailure(response: HttpResponse, path: string): Promise<Error> {
  // A proxy's error page is not JSON.
  const isJson = response.headers.get('Content-Type')?.startsWith('application/json');
  const body: Partial<Schemas['ErrorResponse']> = isJson ? JSON.parse(await response.text()) : {};
  const code = REFUSAL_CODES.find((refusalCode) => refusalCode === body.error?.code);
  if (!code) return new HttpStatusError(response.status, path);
  return new SyncRefusalError(code, Number(response.headers.get('Retry-After')) * MILLISECONDS_PER_SECOND);
}

/** Stores records on the Pijom server, encrypted with `syncKey`. `signal` aborts every request. */
export function createServerSyncStore(
  { httpClient, getRandomBytes, logger }: Pick<CoreServices, 'httpClient' | 'getRandomBytes' | 'logger'>,
  syncKey: Uint8Array,
  signal?: AbortSignal,
): SyncStore {
  const cipher = createRecordCipher(syncKey, getRandomBytes);
  const token = bytesToHex(deriveKey(syncKey, 'token'));
  const headers = { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' };

  function fetchJson<Body>(path: string, options: RequestOptions): Promise<Body> {
    return httpClient.sendRequest(path, { ...options, headers, signal }, async (response) => {
      if (response.status !== 200) throw await readFailure(response, path);
      return (await readJsonBody(response, path)) as Body;
    });
  }

  function decryptValidRecords(records: EncryptedRecord[]): SyncRecord[] {
    return records.flatMap((record) => {
      try {
        return cipher.decryptRecord(record);
      } catch (error) {
        // A validation error's properties hold the decrypted record, so only its message is logged.
        logger.warn(`Skipped sync record ${record.id}, which failed decryption or validation`, String(error));
        return [];
      }
    });
  }

  return {
    async open() {
      const { cursor } = await fetchJson<Schemas['SyncPosition']>(NAMESPACE_PATH, { method: 'POST' });
      return cursor;
    },
    async pull(since) {
      const path = since === null ? RECORDS_PATH : `${RECORDS_PATH}?since=${encodeURIComponent(since)}`;
      const page = await fetchJson<Schemas['SyncPage']>(path, { method: 'GET' });
      return { ...page, records: decryptValidRecords(page.records) };
    },
    async push(records, since) {
      const batch: Schemas['SyncBatch'] = { since, records: records.map(cipher.encryptRecord) };
      const body = JSON.stringify(batch);
      const { cursor } = await fetchJson<Schemas['SyncPosition']>(RECORDS_PATH, { method: 'POST', body });
      return cursor;
    },
    erase: () =>
      httpClient.sendRequest(RECORDS_PATH, { method: 'DELETE', headers, signal }, async (response) => {
        if (response.status !== 204) throw await readFailure(response, RECORDS_PATH);
      }),
  };
}
