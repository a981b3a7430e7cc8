import { randomBytes } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { loadConfig } from '../../src/config';
import {
  createDatabaseIfMissing,
  MAINTENANCE_DATABASE_NAME,
  migrateDatabase,
  replaceDatabaseName,
  runWithDatabase,
} from '../../src/database/administration';

interface TemporaryDatabase {
  databaseUrl: string;
  dropDatabase: () => Promise<void>;
}

/** Creates a migrated database with a random name on the server in DATABASE_URL. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const serverUrl = loadConfig(process.env).databaseUrl;
  const name = `pijom_test_${randomBytes(8).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(serverUrl, name);
  await createDatabaseIfMissing(databaseUrl);
  await runWithDatabase(databaseUrl, migrateDatabase);

  const dropDatabase = () =>
    runWithDatabase(replaceDatabaseName(serverUrl, MAINTENANCE_DATABASE_NAME), async (database) => {
      await database.execute(sql`drop database ${sql.identifier(name)} with (force)`);
    });
  return { databaseUrl, dropDatabase };
}
