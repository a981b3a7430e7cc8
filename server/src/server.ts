import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import type { Logger } from 'pino';
import { createApp } from './app';
import type { Config } from './config';
import { closeDatabase, connectDatabase, REQUEST_QUERY_TIMEOUT_MS } from './database/connection';

/** Below the 10 s after which Docker kills a container. The app resumes an interrupted download. */
const SHUTDOWN_TIMEOUT_MS = 8_000;
const IDLE_CHECK_INTERVAL_MS = 50;
/** Above the usual 60 s of a reverse proxy, so that it never reuses a connection that this side is closing. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

interface RunningServer {
  port: number;
  /** Refuses new connections, lets requests in progress finish, and closes the database pool. */
  stop: () => Promise<void>;
}

export async function startServer(config: Config, logger: Logger): Promise<RunningServer> {
  await mkdir(config.storageDirectory, { recursive: true });
  const database = connectDatabase(config.databaseUrl, {
    queryTimeoutMs: REQUEST_QUERY_TIMEOUT_MS,
    onConnectionError: (error) => {
      logger.warn({ err: error }, 'Database connection lost');
    },
  });
  const handleRequest = getRequestListener(createApp({ config, database, logger }).fetch);
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, (request, response) => {
    void handleRequest(request, response);
  });
  await once(server.listen(config.port, config.host), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    stop: async () => {
      await drainConnections(server);
      await closeDatabase(database);
    },
  };
}

async function drainConnections(server: Server): Promise<void> {
  // `close` ends only the keep-alive connections that are idle at the time of the call.
  const idleCheck = setInterval(() => {
    server.closeIdleConnections();
  }, IDLE_CHECK_INTERVAL_MS);
  const timeout = setTimeout(() => {
    server.closeAllConnections();
  }, SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(idleCheck);
  clearTimeout(timeout);
}
