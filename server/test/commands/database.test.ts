import { describe, expect, it, onTestFinished } from 'vitest';
import { getCatalogVersion } from '../../src/catalog/catalogRepository';
import { runWithDatabase } from '../../src/database/administration';
import { startDatabaseProxy } from '../support/startDatabaseProxy';
import { startProcess, TYPESCRIPT_ARGUMENTS } from '../support/startProcess';
import { createTemporaryDatabase } from '../support/temporaryDatabase';
import { createTestLibrary } from '../support/testResources';

function runCommand(command: string, databaseUrl: string) {
  const environment = { DATABASE_URL: databaseUrl, USER: undefined };
  return startProcess([...TYPESCRIPT_ARGUMENTS, 'src/database/cli.ts', command], environment).waitForExit();
}

describe('database commands', () => {
  it('create a missing database, which two instances can migrate at once', async () => {
    const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
    await dropDatabase();
    onTestFinished(dropDatabase);

    await runCommand('create', databaseUrl);
    const results = await Promise.all([runCommand('migrate', databaseUrl), runCommand('migrate', databaseUrl)]);

    expect(results).toMatchObject([{ exitCode: 0 }, { exitCode: 0 }]);
    expect(await runWithDatabase(databaseUrl, getCatalogVersion)).toBe(0);
  });

  it('leave an existing database alone', async () => {
    const { environment } = await createTestLibrary();

    expect(await runCommand('create', environment.DATABASE_URL)).toEqual({ exitCode: 0, output: '' });
  });

  it('raise the catalog version after a restore above any that was served before it', async () => {
    const { database, environment } = await createTestLibrary();
    const lostVersion = Date.now() / 1000 - 60;

    await runCommand('after-restore', environment.DATABASE_URL);

    expect(await getCatalogVersion(database)).toBeGreaterThan(lostVersion);
  });

  it('fail with one line when PostgreSQL is unreachable', async () => {
    const { environment } = await createTestLibrary();
    const { databaseUrl, startOutage } = await startDatabaseProxy(environment.DATABASE_URL);
    startOutage();

    const { exitCode, output } = await runCommand('create', databaseUrl);

    expect(output).toMatch(/^Cannot connect to PostgreSQL .* DATABASE_URL is correct\.\n$/);
    expect(exitCode).toBe(1);
  });
});
