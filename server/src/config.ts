import path from 'node:path';
import { z } from 'zod';

const originListSchema = z
  .string()
  .transform((list) => list.split(/[\s,]+/).filter(Boolean))
  .pipe(z.array(z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin)));

const environmentSchema = z.object({
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/, error: 'Expected a URL such as postgres://user:password@host:5432/database' })
    .default('postgres://localhost:5432/pijom_dev'),
  STORAGE_DIRECTORY: z.string().default('storage'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  CORS_ORIGINS: originListSchema.default([]),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
  // For each client address and instance, and high enough for a congregation that shares one address.
  SYNC_REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(1200),
  SYNC_NAMESPACES_PER_HOUR: z.coerce.number().int().positive().default(200),
});

export type Config = ReturnType<typeof loadConfig>;

/** Validates the environment variables. An empty variable counts as unset. */
export function loadConfig(environment: NodeJS.ProcessEnv) {
  const setVariables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const { data, error } = environmentSchema.safeParse(setVariables);
  if (error) throw new Error(`Invalid configuration:\n${z.prettifyError(error)}`);

  return {
    databaseUrl: data.DATABASE_URL,
    storageDirectory: path.resolve(data.STORAGE_DIRECTORY),
    host: data.HOST,
    port: data.PORT,
    corsOrigins: data.CORS_ORIGINS,
    logLevel: data.LOG_LEVEL,
    syncRequestsPerMinute: data.SYNC_REQUESTS_PER_MINUTE,
    syncNamespacesPerHour: data.SYNC_NAMESPACES_PER_HOUR,
  };
}
