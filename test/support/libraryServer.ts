import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir, userInfo } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { Client, defaults } from 'pg';

import { prepareDatabase, publishSampleLibrary, runServerScript, SERVER_DIRECTORY } from '@/dev/scripts/serverCommands';

const HOST = '127.0.0.1';

// pg takes its default user from USER, which containers leave unset.
defaults.user ??= userInfo().username;

interface LibraryServerOptions {
  corsOrigins?: string[];
  /** Skips publishing the sample library. */
  isEmpty?: boolean;
}

export interface LibraryServer {
  url: string;
  databaseUrl: string;
  logLines: string[];
  unpublishBook(bookId: string): Promise<string>;
  /** Stops the server, and deletes its database and files. */
  close(): Promise<void>;
}

/** Starts the real server on a free port, with the sample library in a temporary database and storage directory. */
export async function startLibraryServer(options: LibraryServerOptions = {}): Promise<LibraryServer> {
  const databaseName = `pijom_test_${randomBytes(8).toString('hex')}`;
  const environment = {
    DATABASE_URL: getDatabaseUrl(databaseName),
    STORAGE_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'pijom-storage-')),
    CORS_ORIGINS: options.corsOrigins?.join(',') ?? '',
  };

  async function deleteLibrary(): Promise<void> {
    await rm(environment.STORAGE_DIRECTORY, { recursive: true });
    await dropDatabase(databaseName);
  }

  try {
    await prepareDatabase(environment);
    if (!options.isEmpty) await publishSampleLibrary(environment);
    const { url, logLines, stopProcess } = await startServerProcess(environment);
    return {
      url,
      databaseUrl: environment.DATABASE_URL,
      logLines,
      unpublishBook: (bookId) => runServerScript('curator', ['unpublish', bookId], environment),
      close: () => stopProcess().then(deleteLibrary),
    };
  } catch (error) {
    await deleteLibrary();
    throw error;
  }
}

async function startServerProcess(environment: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment, HOST, PORT: '0', LOG_LEVEL: 'info' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitEvent = once(child, 'exit');
  const logLines: string[] = [];
  const logReader = createInterface(child.stdout).on('line', (line) => logLines.push(line));

  // The first log line is a JSON object with the port.
  const [logLine] = await Promise.race([once(logReader, 'line'), exitEvent]);
  if (typeof logLine !== 'string') throw new Error(`The server exited at start-up with code ${child.exitCode}`);

  return {
    url: `http://${HOST}:${JSON.parse(logLine).port}`,
    logLines,
    async stopProcess() {
      child.kill();
      await exitEvent;
    },
  };
}

/** Returns the URL of another database on the PostgreSQL server that DATABASE_URL names. */
function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL || 'postgres://localhost:5432');
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function dropDatabase(databaseName: string): Promise<void> {
  const client = new Client(getDatabaseUrl('postgres'));
  await client.connect();
  try {
    await client.query(`DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`);
  } finally {
    await client.end();
  }
}
