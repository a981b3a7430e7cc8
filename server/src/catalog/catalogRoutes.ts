import { createRoute, OpenAPIHono } from '@hono/zod-openapi';
import type { Database } from '../database/connection';
import { selectContentEncoding } from '../http/contentEncoding';
import { isNotModified } from '../http/entityTag';
import { DATABASE_UNAVAILABLE_RESPONSE } from '../http/errors';
import { CatalogCache } from './CatalogCache';
import { catalogSchema } from './catalogSchemas';

const getCatalogRoute = createRoute({
  operationId: 'getCatalog',
  method: 'get',
  path: '/v1/catalog',
  summary: 'List every published book',
  description: 'Send the `ETag` of the previous response as `If-None-Match` to skip an unchanged catalog.',
  responses: {
    200: { description: 'The catalog', content: { 'application/json': { schema: catalogSchema } } },
    304: { description: 'The catalog matches `If-None-Match`' },
    503: DATABASE_UNAVAILABLE_RESPONSE,
  },
});

export function createCatalogRoutes(database: Database) {
  const cache = new CatalogCache(database);

  return new OpenAPIHono().openapi(getCatalogRoute, async (context) => {
    const { entityTag, bodies } = await cache.getCurrentCatalog();
    context.header('ETag', entityTag);
    context.header('Cache-Control', 'public, no-cache');
    context.header('Vary', 'Accept-Encoding');
    if (isNotModified(context, entityTag)) return context.body(null, 304);

    const encoding = selectContentEncoding(context);
    if (encoding !== 'identity') context.header('Content-Encoding', encoding);
    context.header('Content-Type', 'application/json');
    context.header('Content-Length', String(bodies[encoding].length));
    return context.body(bodies[encoding], 200);
  });
}
