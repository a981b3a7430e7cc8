import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { getErrorCode } from '../errorDetails';
import { runWithAdvisoryLock } from './advisoryLock';
import { closeDatabase, connectDatabase, type Database } from './connection';
import { UNDEFINED_DATABASE_CODE, unwrapQueryError } from './databaseErrors';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Every PostgreSQL server has this database, so it is the one to connect to when creating or dropping another. */
export const MAINTENANCE_DATABASE_NAME = 'postgres';

/** Opens a connection pool for the duration of one command. */
export async function runWithDatabase<Result>(
  databaseUrl: string,
  runCommand: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = connectDatabase(databaseUrl, {
    onConnectionError: (error) => {
      console.error(`Database connection lost: ${error.message}`);
    },
  });
  try {
    return await runCommand(database);
  } finally {
    await closeDatabase(database);
  }
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Returns whether the database had to be created. */
export async function createDatabaseIfMissing(databaseUrl: string): Promise<boolean> {
  try {
    await runWithDatabase(databaseUrl, (database) => database.execute(sql`select 1`));
    return false;
  } catch (error) {
    if (getErrorCode(unwrapQueryError(error)) !== UNDEFINED_DATABASE_CODE) throw error;
  }
  const databaseName = sql.identifier(getDatabaseName(databaseUrl));
  await runWithDatabase(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME), (database) =>
    database.execute(sql`create database ${databaseName} encoding 'UTF8' template template0`),
  );
  return true;
}

/** Applies pending migrations. The lock lets several instances do so at start-up. */
export async function migrateDatabase(database: Database): Promise<void> {
  await runWithAdvisoryLock(database, { name: 'migrations' }, () =>
    migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY }),
  );
}
