import { exec } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { beforeAll, describe, expect, it } from 'vitest';
import { AGPEYA_ROW, createTestCurator, HEADER } from '../support/createTestCurator';
import { SERVER_DIRECTORY, startProcess } from '../support/startProcess';
import { createTestLibrary } from '../support/testResources';

describe('production build', () => {
  beforeAll(() => promisify(exec)('npm run build', { cwd: SERVER_DIRECTORY }));

  it('finds the migrations', async () => {
    const { environment } = await createTestLibrary();

    const result = await startProcess(['dist/database/cli.js', 'migrate'], environment).waitForExit();

    expect(result).toEqual({ exitCode: 0, output: 'The database schema is up to date.\n' });
  });

  it('stops the server when "npm start" receives SIGTERM', async () => {
    const { environment } = await createTestLibrary();
    const npm = startProcess(['start'], { ...environment, PORT: '0', LOG_LEVEL: 'info' }, 'npm');
    await npm.waitForOutput(/Server listening/);

    npm.child.kill('SIGTERM');

    expect((await npm.waitForExit()).output).toContain('Server stopping');
  });

  it('publishes a book through its worker', async () => {
    const curator = await createTestCurator({ 'books.csv': `${HEADER}\n${AGPEYA_ROW}` });
    const spreadsheetPath = path.join(curator.sourceDirectory, 'books.csv');

    await startProcess(['dist/curator/cli.js', 'publish', spreadsheetPath], curator.environment).waitForExit();

    expect(await curator.getOnlyBook()).toMatchObject({ pageCount: 2, textStatus: 'searchable' });
  });
});
