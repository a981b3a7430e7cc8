import { OpenAPIHono } from '@hono/zod-openapi';
import { cors } from 'hono/cors';
import type { Logger } from 'pino';
import { createCatalogRoutes } from './catalog/catalogRoutes';
import type { Config } from './config';
import type { Database } from './database/connection';
import { createFileRoutes } from './files/fileRoutes';
import { createHealthRoutes } from './health/healthRoutes';
import { createErrorHandler, handleNotFound, rejectInvalidRequest } from './http/errors';
import { logRequests } from './http/logging';
import { createSyncRoutes } from './sync/syncRoutes';

/** The longest time for which Chromium caches a preflight response. */
const PREFLIGHT_MAX_AGE_SECONDS = 7200;

interface AppDependencies {
  config: Config;
  database: Database;
  logger: Logger;
}

export function createApp({ config, database, logger }: AppDependencies): OpenAPIHono {
  const app = new OpenAPIHono({ defaultHook: rejectInvalidRequest });

  app.use(logRequests(logger));
  if (config.corsOrigins.length > 0) app.use(allowOrigins(config.corsOrigins));

  app.route('/', createCatalogRoutes(database));
  app.route('/', createFileRoutes(config.storageDirectory));
  app.route('/', createHealthRoutes(database));
  app.route('/', createSyncRoutes(database, config));

  app.notFound(handleNotFound);
  app.onError(createErrorHandler(logger));
  return app;
}

function allowOrigins(origins: string[]) {
  return cors({
    origin: origins,
    allowMethods: ['GET', 'HEAD', 'POST', 'DELETE'],
    allowHeaders: ['Authorization', 'Content-Type', 'If-None-Match', 'If-Range', 'Range'],
    exposeHeaders: ['Accept-Ranges', 'Content-Length', 'Content-Range', 'ETag', 'Retry-After'],
    maxAge: PREFLIGHT_MAX_AGE_SECONDS,
  });
}
