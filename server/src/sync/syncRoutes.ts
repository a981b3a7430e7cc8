import { OpenAPIHono } from '@hono/zod-openapi';
import type { Config } from '../config';
import type { Database } from '../database/connection';
import { ApiError } from '../http/errors';
import { eraseNamespace, openNamespace } from './namespaceRepository';
import { pullRecords, pushRecords } from './recordRepository';
import {
  eraseRecordsRoute,
  openNamespaceRoute,
  pullRecordsRoute,
  pushRecordsRoute,
  SECURITY_SCHEME_NAME,
  type EncryptedRecord,
} from './syncContract';
import { formatCursor } from './syncCursor';
import { MAX_BATCH_RECORD_COUNT, MAX_CIPHERTEXT_LENGTH } from './syncLimits';
import { limitBodySize, limitRequestRate, requireToken, type SyncEnvironment } from './syncMiddleware';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

export function createSyncRoutes(database: Database, config: Config) {
  const routes = new OpenAPIHono<SyncEnvironment>();
  routes.openAPIRegistry.registerComponent('securitySchemes', SECURITY_SCHEME_NAME, {
    type: 'http',
    scheme: 'bearer',
    description: "64 hexadecimal digits, derived from the reader's sync key.",
  });

  routes.use('/v1/sync/*', limitRequestRate(config.syncRequestsPerMinute, MINUTE_MS), requireToken);
  routes.post(pushRecordsRoute.path, limitBodySize);
  // Erasing an unknown namespace also creates its row.
  const limitNamespaceRate = limitRequestRate(config.syncNamespacesPerHour, HOUR_MS);
  routes.post(openNamespaceRoute.path, limitNamespaceRate);
  routes.delete(eraseRecordsRoute.path, limitNamespaceRate);

  return routes
    .openapi(openNamespaceRoute, async (context) => {
      const cursor = await openNamespace(database, context.var.tokenHash);
      return context.json({ cursor: formatCursor(cursor) }, 200);
    })
    .openapi(pullRecordsRoute, async (context) => {
      const { since } = context.req.valid('query');
      const page = await pullRecords(database, { tokenHash: context.var.tokenHash, since });
      return context.json({ ...page, cursor: formatCursor(page.cursor) }, 200);
    })
    .openapi(pushRecordsRoute, async (context) => {
      const { since, records } = context.req.valid('json');
      assertBatchIsWithinLimits(records);
      const cursor = await pushRecords(database, { tokenHash: context.var.tokenHash, since, records });
      return context.json({ cursor: formatCursor(cursor) }, 200);
    })
    .openapi(eraseRecordsRoute, async (context) => {
      await eraseNamespace(database, context.var.tokenHash);
      return context.body(null, 204);
    });
}

/** Checked outside the schema, whose violations are answered with 400. */
function assertBatchIsWithinLimits(records: EncryptedRecord[]): void {
  if (records.length > MAX_BATCH_RECORD_COUNT) {
    const message = `Expected at most ${MAX_BATCH_RECORD_COUNT} records, received ${records.length}`;
    throw new ApiError(413, 'batch-too-large', message);
  }
  const index = records.findIndex(({ ciphertext }) => ciphertext.length > MAX_CIPHERTEXT_LENGTH);
  if (index >= 0) {
    const message = `records.${index}.ciphertext exceeds ${MAX_CIPHERTEXT_LENGTH} characters`;
    throw new ApiError(413, 'record-too-large', message);
  }
}
