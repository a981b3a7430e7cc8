/** Each function creates a resource for the current test, and removes it when that test ends. */
import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { onTestFinished, vi } from 'vitest';
import { catalogSchema } from '../../src/catalog/catalogSchemas';
import { loadConfig } from '../../src/config';
import { closeDatabase, connectDatabase } from '../../src/database/connection';
import { FileStorage } from '../../src/files/FileStorage';
import { createLogger } from '../../src/http/logging';
import { startServer } from '../../src/server';
import { createTemporaryDatabase } from './temporaryDatabase';

export async function createTestDirectory(): Promise<string> {
  const directory = await mkdtemp(path.join(os.tmpdir(), 'pijom-'));
  onTestFinished(() => rm(directory, { recursive: true, force: true }));
  return directory;
}

/** An empty database and storage directory, and the environment variables that select them. */
export async function createTestLibrary() {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  const database = connectDatabase(databaseUrl, { onConnectionError: vi.fn() });
  onTestFinished(async () => {
    await closeDatabase(database);
    await dropDatabase();
  });
  const storage = new FileStorage(await createTestDirectory());
  return { database, storage, environment: { DATABASE_URL: databaseUrl, STORAGE_DIRECTORY: storage.directory } };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts the real HTTP server on a free loopback port. */
export async function startTestServer(environment: NodeJS.ProcessEnv) {
  const logLines: string[] = [];
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  const server = await startServer(loadConfig({ ...environment, PORT: '0' }), logger);
  onTestFinished(server.stop);

  const origin = `http://127.0.0.1:${server.port}`;
  const sendRequest = (urlPath: string, options?: RequestInit) => fetch(origin + urlPath, options);
  const fetchCatalog = async () => catalogSchema.parse(await (await sendRequest('/v1/catalog')).json());
  return { origin, logLines, sendRequest, fetchCatalog };
}
