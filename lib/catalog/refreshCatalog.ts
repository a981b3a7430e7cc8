import { array, number, object } from 'yup';

import { readJsonBody, type HttpClient } from '@/lib/api/httpClient';
import type { paths } from '@/lib/api/schema.generated';
import type { CoreServices } from '@/lib/coreServices';

import { getCatalogInfo, listSerializedBooks, recordCatalogFetch, saveCatalog } from './catalogRepository';
import { findCatalogChanges } from './findCatalogChanges';

const CATALOG_PATH = '/v1/catalog' satisfies keyof paths;

/** Entries are validated one by one afterwards, so that a bad one does not reject the rest. */
const manifestSchema = object({ version: number().integer().min(0).required(), books: array().required() })
  .required()
  .strict();

/** The manifest is `null` if the server's catalog still has `cachedEtag`. */
function fetchManifest(httpClient: HttpClient, cachedEtag: string | null, signal?: AbortSignal) {
  const headers = cachedEtag === null ? undefined : { 'If-None-Match': cachedEtag };

  return httpClient.sendRequest(CATALOG_PATH, { headers, signal }, async (response) => {
    if (response.status === 304 && cachedEtag !== null) return { etag: cachedEtag, manifest: null };
    const manifest = manifestSchema.validateSync(await readJsonBody(response, CATALOG_PATH));
    return { etag: response.headers.get('ETag'), manifest };
  });
}

/** Fetches the catalog and caches it if its version is newer. Any failure rejects and leaves the cache as it was. */
export async function refreshCatalog(
  { httpClient, libraryDatabase, logger }: Pick<CoreServices, 'httpClient' | 'libraryDatabase' | 'logger'>,
  signal?: AbortSignal,
): Promise<void> {
  const cachedInfo = await getCatalogInfo(libraryDatabase);
  const { etag, manifest } = await fetchManifest(httpClient, cachedInfo?.etag ?? null, signal);
  const fetchedAt = Date.now();

  if (manifest === null || (cachedInfo !== null && manifest.version <= cachedInfo.version)) {
    return recordCatalogFetch(libraryDatabase, { etag, fetchedAt });
  }

  const changes = await findCatalogChanges(manifest.books, await listSerializedBooks(libraryDatabase), logger);
  await saveCatalog(libraryDatabase, changes, { version: manifest.version, etag, fetchedAt });
}
