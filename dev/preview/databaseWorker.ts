import initializeSqlite from '@sqlite.org/sqlite-wasm';
import { expose, proxy } from 'comlink';

import type { DatabaseName, SqlConnection, SqlValue } from '@/lib/database/sqlConnection';

/** One file for each database, its journal and SQLite's temporary files. */
const POOL_FILE_COUNT = 12;

// SQLite warns that its other OPFS driver, which the preview does not use, needs cross-origin isolation.
Object.assign(globalThis, { sqlite3ApiConfig: { warn: console.debug } });

const filePool = initializeSqlite().then((sqlite) =>
  sqlite.installOpfsSAHPoolVfs({ initialCapacity: POOL_FILE_COUNT }),
);

async function openDatabase(name: DatabaseName): Promise<SqlConnection> {
  const { OpfsSAHPoolDb } = await filePool;
  const database = new OpfsSAHPoolDb(`/${name}.db`);
  // Without shared memory, SQLite supports the write-ahead log only under an exclusive lock.
  database.exec('PRAGMA locking_mode = EXCLUSIVE');

  return proxy({
    runScript: async (sql: string) => void database.exec(sql),
    runQuery: async <Row>(sql: string, parameters?: SqlValue[]) =>
      database.selectObjects(sql, parameters?.length ? parameters : undefined) as Row[],
  });
}

expose(openDatabase);
