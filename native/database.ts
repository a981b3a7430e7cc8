import { openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseName, SqlConnection } from '@/lib/database/sqlConnection';
import type { PlatformServices } from '@/lib/platform/platformServices';

import { getFilePath, prepareLibraryDirectory } from './libraryDirectory';

/** By default, closing a connection that used FTS5 frees its statements twice. */
const OPEN_OPTIONS = { finalizeUnusedStatementsBeforeClosing: false };

async function openConnection(name: DatabaseName): Promise<SqlConnection> {
  // The user database stays in expo-sqlite's default directory, which device backups include.
  const directory = name === 'user' ? undefined : getFilePath((await prepareLibraryDirectory()).uri);
  const database = await openDatabaseAsync(`${name}.db`, OPEN_OPTIONS, directory);

  return {
    runScript: (sql) => database.execAsync(sql),
    runQuery: (sql, parameters = []) => database.getAllAsync(sql, parameters),
  };
}

/**
 * Opens each database once. Android can recreate the app's root without restarting JavaScript, and two handles share
 * one native database, which closes as soon as either is garbage-collected.
 */
export function createDatabaseOpener(): PlatformServices['openDatabase'] {
  const connections: Partial<Record<DatabaseName, SqlConnection>> = {};
  return async (name) => (connections[name] ??= await openConnection(name));
}
