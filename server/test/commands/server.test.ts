import { describe, expect, it } from 'vitest';
import { startProcess, TYPESCRIPT_ARGUMENTS } from '../support/startProcess';
import { createTestLibrary } from '../support/testResources';

const SERVER_ARGUMENTS = [...TYPESCRIPT_ARGUMENTS, 'src/main.ts'];
const HASH = 'a'.repeat(64);

/** Larger than the socket buffers, so that the response is still in progress when the signal arrives. */
const FILE_SIZE = 32_000_000;

describe('server process', () => {
  it('finishes a download in progress before it exits on SIGTERM', async () => {
    const { storage, environment } = await createTestLibrary();
    await storage.writeFiles(HASH, { 'book.pdf': Buffer.alloc(FILE_SIZE) });
    const server = startProcess(SERVER_ARGUMENTS, { ...environment, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info' });
    const [, port] = await server.waitForOutput(/"port":(\d+)/);
    const response = await fetch(`http://127.0.0.1:${Number(port)}/v1/files/${HASH}/book.pdf`);

    server.child.kill('SIGTERM');
    await server.waitForOutput(/Server stopping/);

    expect((await response.arrayBuffer()).byteLength).toBe(FILE_SIZE);
    expect((await server.waitForExit()).exitCode).toBe(0);
  });

  it('refuses to start with an invalid configuration', async () => {
    const { exitCode, output } = await startProcess(SERVER_ARGUMENTS, { PORT: 'http' }).waitForExit();

    expect(output).toMatch(/Invalid configuration.*PORT/s);
    expect(exitCode).toBe(1);
  });
});
