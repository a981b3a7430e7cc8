import os from 'node:os';
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import { isDatabaseUnavailable } from './databaseErrors';

/** Together these stay below the app's 20 s request timeout, so that an unresponsive database gives a 503. */
const CONNECTION_TIMEOUT_MS = 5_000;
export const REQUEST_QUERY_TIMEOUT_MS = 10_000;

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The connection pool or an open transaction. */
export type QueryExecutor = PgDatabase<NodePgQueryResultHKT>;

interface ConnectionOptions {
  /** Called when an open connection is lost. The pool opens another for the next query. */
  onConnectionError: (error: Error) => void;
  queryTimeoutMs?: number;
}

export function connectDatabase(databaseUrl: string, options: ConnectionOptions): Database {
  const pool = new pg.Pool({
    connectionString: addDefaultUser(databaseUrl),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: options.queryTimeoutMs,
    keepAlive: true,
  });
  // An unhandled 'error' event ends the process, and the pool only listens to idle clients.
  pool.on('error', options.onConnectionError);
  pool.on('acquire', (client) => client.on('error', options.onConnectionError));
  pool.on('release', (_error, client) => client.off('error', options.onConnectionError));
  return drizzle(pool);
}

export async function closeDatabase(database: Database): Promise<void> {
  await database.$client.end();
}

/** Use instead of `database.transaction`, which never returns its client to the pool if BEGIN fails. */
export async function runInTransaction<Result>(
  database: Database,
  runQueries: (transaction: QueryExecutor) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  let shouldDestroyClient = false;
  try {
    return await drizzle(client).transaction(runQueries);
  } catch (error) {
    shouldDestroyClient = isDatabaseUnavailable(error);
    throw error;
  } finally {
    client.release(shouldDestroyClient);
  }
}

/** Defaults to the operating system account, as psql does. pg only reads USER, which containers leave unset. */
function addDefaultUser(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  if (url.username || url.searchParams.has('user') || process.env.PGUSER) return databaseUrl;
  url.searchParams.set('user', os.userInfo().username);
  return url.href;
}
