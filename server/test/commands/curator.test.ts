import { exec } from 'node:child_process';
import { promisify } from 'node:util';
import { describe, expect, it, vi } from 'vitest';
import { listBooks } from '../../src/catalog/catalogRepository';
import { isContentStored } from '../../src/curator/storedContent';
import { createPdf } from '../createPdf';
import { AGPEYA_ROW, createTestCurator, HEADER, PSALMS_ROW } from '../support/createTestCurator';
import { SERVER_DIRECTORY, startProcess, TYPESCRIPT_ARGUMENTS, WAIT_OPTIONS } from '../support/startProcess';
import type { FileContents } from '../support/writeFiles';

const PUBLISH_ARGUMENTS = ['publish', 'books.csv', '--ocr', 'off'];

async function prepareCommand(rows: string[], extraFiles: FileContents = {}) {
  const curator = await createTestCurator({ 'books.csv': [`${HEADER},id`, ...rows].join('\n'), ...extraFiles });
  const environment = { ...curator.environment, INIT_CWD: curator.sourceDirectory };
  const startCommand = (commandArguments: string[]) =>
    startProcess([...TYPESCRIPT_ARGUMENTS, 'src/curator/cli.ts', ...commandArguments], environment);
  const runCommand = (commandArguments: string[]) => startCommand(commandArguments).waitForExit();
  return { ...curator, startCommand, runCommand };
}

describe('curator publish', () => {
  it('publishes a spreadsheet relative to where it was typed and ends with a table of counts', async () => {
    const { runCommand } = await prepareCommand([AGPEYA_ROW, PSALMS_ROW]);

    const { exitCode, output } = await runCommand(PUBLISH_ARGUMENTS);

    expect(output).toMatch(/Added +2\nUpdated +0\nUnchanged +0\nFailed +0\nNot searchable +0\n$/);
    expect(exitCode).toBe(0);
  });

  it('exits with 1 if a row fails', async () => {
    const { runCommand } = await prepareCommand([AGPEYA_ROW, PSALMS_ROW], { 'psalms.pdf': 'not a PDF' });

    const { exitCode, output } = await runCommand(PUBLISH_ARGUMENTS);

    expect(output).toMatch(/Failed +1\n/);
    expect(exitCode).toBe(1);
  });

  it('explains quotation marks when the path has a space', async () => {
    const { runCommand } = await prepareCommand([AGPEYA_ROW]);

    const { output } = await runCommand(['publish', 'Church', 'books.csv']);

    expect(output).toContain('Put quotation marks around a path that has spaces');
  });

  it('changes nothing when --dry-run is passed to npm without "--"', async () => {
    const { database, environment, sourceDirectory } = await prepareCommand([AGPEYA_ROW]);
    const command = `npm --prefix "${SERVER_DIRECTORY}" run curator publish books.csv --dry-run`;

    const { stdout } = await promisify(exec)(command, {
      cwd: sourceDirectory,
      env: { ...process.env, ...environment },
    });

    expect(stdout).toMatch(/To add +1/);
    expect(await listBooks(database)).toEqual([]);
  });

  it('adds each book once when two runs start together', async () => {
    const { runCommand } = await prepareCommand([AGPEYA_ROW, PSALMS_ROW]);

    const results = await Promise.all([runCommand(PUBLISH_ARGUMENTS), runCommand(PUBLISH_ARGUMENTS)]);

    expect(results.map(({ output }) => /^Added +(\d+)$/m.exec(output)?.[1]).sort()).toEqual(['0', '2']);
  });

  it('completes a killed run without repeating its finished books', async () => {
    const names = Array.from({ length: 20 }, (_, index) => `volume-${index}`);
    const files: FileContents = {};
    for (const name of names) files[`${name}.pdf`] = await createPdf({ pages: [name] });
    const rows = names.map((name) => `${name}.pdf,${name},Traditional,en,Prayer`);
    const { database, storage, startCommand, runCommand } = await prepareCommand(rows, files);
    const killedRun = startCommand(PUBLISH_ARGUMENTS);
    await vi.waitUntil(async () => (await listBooks(database)).length > 0, WAIT_OPTIONS);
    killedRun.child.kill('SIGKILL');

    const { output } = await runCommand(PUBLISH_ARGUMENTS);

    expect(output).toMatch(/Updated +0\nUnchanged +[1-9]/);
    expect((await listBooks(database)).filter((book) => isContentStored(storage, book))).toHaveLength(names.length);
  });
});

describe('curator list', () => {
  it('shows a book that was unpublished', async () => {
    const { publishFile, runCommand } = await prepareCommand([`${AGPEYA_ROW},agpeya`]);
    await publishFile('books.csv');
    await runCommand(['unpublish', 'agpeya']);

    const { output } = await runCommand(['list']);

    expect(output).toMatch(/^agpeya +unpublished +1 +2 +[\d-]{10} +en +The Agpeya$/m);
  });
});
