import { Command } from 'commander';
import { raiseCatalogVersion } from '../catalog/catalogRepository';
import { runProgram } from '../commandLine';
import { loadConfig } from '../config';
import { rotateSyncGenerations } from '../sync/namespaceRepository';
import { createDatabaseIfMissing, getDatabaseName, migrateDatabase, runWithDatabase } from './administration';
import { runInTransaction, type Database } from './connection';

/** Makes apps accept a restored database, although they have seen a later state. */
async function finishRestore(database: Database): Promise<void> {
  await runInTransaction(database, async (transaction) => {
    await raiseCatalogVersion(transaction);
    await rotateSyncGenerations(transaction);
  });
}

const program = new Command('database')
  .description('Administers the database named in DATABASE_URL')
  .showHelpAfterError();

program
  .command('create')
  .description('create the database if it is missing')
  .action(async () => {
    const { databaseUrl } = loadConfig(process.env);
    if (await createDatabaseIfMissing(databaseUrl)) console.log(`Created database ${getDatabaseName(databaseUrl)}.`);
  });

program
  .command('migrate')
  .description('apply pending migrations')
  .action(async () => {
    await runWithDatabase(loadConfig(process.env).databaseUrl, migrateDatabase);
    console.log('The database schema is up to date.');
  });

program
  .command('after-restore')
  .description('make apps accept a database that was restored from a backup')
  .action(async () => {
    await runWithDatabase(loadConfig(process.env).databaseUrl, finishRestore);
    console.log('The restored database is ready to serve.');
  });

await runProgram(program);
