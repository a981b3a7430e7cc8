import { openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseName, SqlConnection } from '@/lib/database/sqlConnection';

import { getFilePath, prepareLibraryDirectory } from './libraryDirectory';

/** By default, closing a connection that used FTS5 frees its statements twice. */
const OPEN_OPTIONS = { finalizeUnusedStatementsBeforeClosing: false };

export async function openDatabase(name: DatabaseName): Promise<SqlConnection> {
  // The user database stays in expo-sqlite's default directory, which device backups include.
  const directory = name === 'user' ? undefined : getFilePath((await prepareLibraryDirectory()).uri);
  const database = await openDatabaseAsync(`${name}.db`, OPEN_OPTIONS, directory);

  return {
    runScript: (sql) => database.execAsync(sql),
    runQuery: (sql, parameters = []) => database.getAllAsync(sql, parameters),
  };
}
