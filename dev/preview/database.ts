import { wrap } from 'comlink';

import type { DatabaseName, SqlConnection } from '@/lib/database/sqlConnection';
import type { PlatformServices } from '@/lib/platform/platformServices';

// expo-sqlite's web build has no FTS5, so the preview runs SQLite's own WebAssembly build in a worker.
const openWorkerDatabase = wrap<PlatformServices['openDatabase']>(
  new Worker('/vendor/databaseWorker.js', { type: 'module' }),
);

export async function openDatabase(name: DatabaseName): Promise<SqlConnection> {
  const connection = await openWorkerDatabase(name);
  return {
    runScript: (sql) => connection.runScript(sql),
    runQuery: (sql, parameters) => connection.runQuery(sql, parameters),
  };
}
