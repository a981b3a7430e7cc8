import { startFaultServer, type FaultServer } from '@/dev/fault-server';
import { createHttpClient, RequestTimeoutError } from '@/lib/api/httpClient';
import type { CoreServices } from '@/lib/coreServices';
import { createBook } from '@/test/factories/book';
import { createTestServices } from '@/test/fakes/platform';

import { getBook, getCatalogInfo, listBooks } from './catalogRepository';
import { refreshCatalog } from './refreshCatalog';

let server: FaultServer;
let services: CoreServices;

beforeEach(async () => {
  server = await startFaultServer({ books: [{ id: 'agpeya' }, { id: 'synaxarium', omitOptionalFields: true }] });
  services = await createTestServices({ serverUrl: server.url });
});

afterEach(async () => {
  jest.restoreAllMocks();
  await server.close();
});

async function listCachedIds() {
  return (await listBooks(services.libraryDatabase)).map(({ id }) => id);
}

function refreshWithBody(body: unknown) {
  const httpClient = createHttpClient({ serverUrl: '', fetch: async () => Response.json(body) });
  return refreshCatalog({ ...services, httpClient });
}

describe('without a cache', () => {
  it('caches every entry, with or without the optional fields', async () => {
    await refreshCatalog(services);

    expect(await listBooks(services.libraryDatabase)).toEqual(server.books);
  });

  it('skips and logs an invalid entry, and keeps the others', async () => {
    server.publishBook({ id: 'invalid', pageCount: 0 });

    await refreshCatalog(services);

    expect(await listCachedIds()).toEqual(['agpeya', 'synaxarium']);
    expect(services.logger.warn).toHaveBeenCalledWith(expect.stringMatching(/entry 2 with id invalid: pageCount/));
  });

  it('records no catalog after a failure', async () => {
    server.setFault({ type: 'unavailable' });

    await expect(refreshCatalog(services)).rejects.toThrow('503');

    expect(await getCatalogInfo(services.libraryDatabase)).toBeNull();
  });

  it('records an empty catalog at version 0 as loaded', async () => {
    await refreshWithBody({ version: 0, books: [] });

    expect(await getCatalogInfo(services.libraryDatabase)).toMatchObject({ version: 0, hasBooks: false });
  });
});

describe('with a cache', () => {
  beforeEach(() => refreshCatalog(services));

  it('costs one 304 when the catalog is unchanged', async () => {
    await refreshCatalog(services);

    expect(server.requests.slice(1)).toMatchObject([{ status: 304, bytesSent: 0 }]);
  });

  it('records the time of a 304', async () => {
    const now = Date.now() + 60_000;
    jest.spyOn(Date, 'now').mockReturnValue(now);

    await refreshCatalog(services);

    expect(await getCatalogInfo(services.libraryDatabase)).toMatchObject({ fetchedAt: now });
  });

  it('reports no change to the books after a 304', async () => {
    const listener = jest.fn();
    services.libraryDatabase.subscribe(listener);

    await refreshCatalog(services);

    expect(listener.mock.calls).toEqual([['catalogInfo']]);
  });

  it('adds, updates and removes books for a newer version', async () => {
    server.publishBook({ id: 'agpeya', title: 'The Agpeya, revised' });
    server.publishBook({ id: 'psalmody' });
    server.unpublishBook('synaxarium');

    await refreshCatalog(services);

    expect(await listBooks(services.libraryDatabase)).toEqual(server.books);
  });

  it('updates a book whose sha256 changed while its version did not', async () => {
    const { sha256 } = server.publishBook({ id: 'agpeya', fileSize: 2000, version: 1 });

    await refreshCatalog(services);

    expect(await getBook(services.libraryDatabase, 'agpeya')).toMatchObject({ sha256, version: 1 });
  });

  it('keeps the last valid record of an entry that became invalid', async () => {
    const [validEntry] = server.books;
    server.publishBook({ id: 'agpeya', title: '' });

    await refreshCatalog(services);

    expect(await getBook(services.libraryDatabase, 'agpeya')).toEqual(validEntry);
  });

  it.each([
    ['an older', 1],
    ['the same', 2],
  ])('keeps the cache for %s version', async (_description, version) => {
    await refreshWithBody({ version, books: [createBook()] });

    expect(await listCachedIds()).toEqual(['agpeya', 'synaxarium']);
  });

  it.each(['unavailable', 'notFound', 'truncatedBody', 'htmlPage'] as const)(
    'keeps the cache under the fault %s',
    async (type) => {
      server.unpublishBook('agpeya');
      server.setFault({ type });

      await expect(refreshCatalog(services)).rejects.toThrow();

      expect(await listCachedIds()).toEqual(['agpeya', 'synaxarium']);
    },
  );

  it.each([[null], [[]], [{ version: 9 }], [{ version: '9', books: [] }], [{ version: 9, books: {} }]])(
    'keeps the cache for the body %j',
    async (body) => {
      await expect(refreshWithBody(body)).rejects.toThrow();

      expect(await listCachedIds()).toEqual(['agpeya', 'synaxarium']);
    },
  );

  it('times out on a stalled body', async () => {
    server.unpublishBook('agpeya');
    server.setFault({ type: 'stall' });
    const httpClient = createHttpClient({ ...services, timeoutMs: 50 });

    await expect(refreshCatalog({ ...services, httpClient })).rejects.toThrow(RequestTimeoutError);
  });
});
