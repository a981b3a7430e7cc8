import { Database } from 'node-sqlite3-wasm';

import type { SqlConnection, SqlValue } from '@/lib/database/sqlConnection';

/** Opens real SQLite, with FTS5, for tests and benchmarks under Node. Without `filePath` it is in memory. */
export function openNodeDatabase(filePath?: string): SqlConnection & { close(): void } {
  const database = new Database(filePath);
  // This build has no shared memory, so it supports write-ahead logging only under an exclusive lock.
  database.exec('PRAGMA locking_mode = EXCLUSIVE');

  return {
    runScript: async (sql) => database.exec(sql),
    runQuery: async <Row>(sql: string, parameters?: SqlValue[]) => database.all(sql, parameters) as Row[],
    close: () => database.close(),
  };
}
