import { sql } from 'drizzle-orm';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { closeDatabase, connectDatabase, runInTransaction } from '../../src/database/connection';
import { isDatabaseUnavailable } from '../../src/database/databaseErrors';
import { startDatabaseProxy } from '../support/startDatabaseProxy';
import { createTestLibrary, startTestServer } from '../support/testResources';

async function startServerBehindProxy() {
  const { environment } = await createTestLibrary();
  const proxy = await startDatabaseProxy(environment.DATABASE_URL);
  const server = await startTestServer({ ...environment, DATABASE_URL: proxy.databaseUrl });
  await server.fetchCatalog();
  return { ...proxy, ...server };
}

describe('database outage', () => {
  it.each(['/v1/health', '/v1/catalog'])('makes %s answer 503 with Retry-After', async (urlPath) => {
    const { startOutage, sendRequest } = await startServerBehindProxy();
    startOutage();

    const response = await sendRequest(urlPath);

    expect(response.status).toBe(503);
    expect(response.headers.get('Retry-After')).toBe('5');
    expect(await response.json()).toMatchObject({ error: { code: 'database-unavailable' } });
  });

  it.each(['/v1/health', '/v1/catalog'])('lets %s recover without a restart', async (urlPath) => {
    const { startOutage, endOutage, sendRequest } = await startServerBehindProxy();
    startOutage();
    await sendRequest(urlPath);
    await endOutage();

    const response = await sendRequest(urlPath);

    expect(response.status).toBe(200);
  });

  it('leaks no pool client when it interrupts the start of a transaction', async () => {
    const { environment } = await createTestLibrary();
    const { databaseUrl, startOutage } = await startDatabaseProxy(environment.DATABASE_URL);
    const database = connectDatabase(databaseUrl, { onConnectionError: vi.fn() });
    onTestFinished(() => closeDatabase(database));
    database.$client.once('acquire', startOutage);

    const transaction = runInTransaction(database, (executor) => executor.execute(sql`select 1`));

    await expect(transaction).rejects.toSatisfy(isDatabaseUnavailable);
    expect(database.$client.totalCount).toBe(0);
  });
});

describe('unexpected error', () => {
  it('answers 500 without its details', async () => {
    const { database, environment } = await createTestLibrary();
    const { sendRequest } = await startTestServer(environment);
    await database.execute(sql`drop table books`);

    const response = await sendRequest('/v1/catalog');

    expect(response.status).toBe(500);
    expect(await response.json()).toEqual({ error: { code: 'internal-error', message: 'Internal server error' } });
  });

  it('is not cached with the catalog', async () => {
    const { database, environment } = await createTestLibrary();
    const { sendRequest } = await startTestServer(environment);
    await database.execute(sql`alter table books rename to missing_books`);
    await sendRequest('/v1/catalog');
    await database.execute(sql`alter table missing_books rename to books`);

    const response = await sendRequest('/v1/catalog');

    expect(response.status).toBe(200);
  });
});
