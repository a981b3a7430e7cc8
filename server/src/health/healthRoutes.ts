import { createRoute, OpenAPIHono, z } from '@hono/zod-openapi';
import { getCatalogVersion } from '../catalog/catalogRepository';
import type { Database } from '../database/connection';
import { DATABASE_UNAVAILABLE_RESPONSE } from '../http/errors';

const getHealthRoute = createRoute({
  operationId: 'getHealth',
  method: 'get',
  path: '/v1/health',
  summary: 'Check that this instance can read its database',
  responses: {
    200: {
      description: 'The instance is ready',
      content: { 'application/json': { schema: z.object({ status: z.literal('ok') }) } },
    },
    503: DATABASE_UNAVAILABLE_RESPONSE,
  },
});

export function createHealthRoutes(database: Database) {
  return new OpenAPIHono().openapi(getHealthRoute, async (context) => {
    await getCatalogVersion(database);
    context.header('Cache-Control', 'no-store');
    return context.json({ status: 'ok' as const }, 200);
  });
}
