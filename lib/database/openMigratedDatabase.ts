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
  await migrateDatabase(database, MIGRATIONS[name]);
  return database;
}
