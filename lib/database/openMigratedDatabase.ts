import type { PlatformServices } from '@/lib/platform/platformServices';

import { createDatabase, type Database } from './database';
import { migrateDatabase } from './migrateDatabase';
import { MIGRATIONS } from './migrations';
import type { DatabaseName } from './sqlConnection';

export async function openMigratedDatabase(
  platform: Pick<PlatformServices, 'openDatabase'>,
  name: DatabaseName,
): Promise<Database> {
  const database = createDatabase(await platform.openDatabase(name));
  await database.runScript('PRAGMA journal_mode = WAL');
  // A power loss may undo the index's last commits, which the indexer then repeats, so they need no flush each.
  if (name === 'search') await database.runScript('PRAGMA synchronous = NORMAL');
  await migrateDatabase(database, MIGRATIONS[name]);
  return database;
}
