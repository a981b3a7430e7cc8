import { serveStatic } from '@hono/node-server/serve-static';
import { OpenAPIHono } from '@hono/zod-openapi';
import type { Context } from 'hono';
import { isNotModified } from '../http/entityTag';
import { ApiError, handleNotFound } from '../http/errors';
import { getFileRoute } from './fileContract';

/** One year. `no-transform` stops a proxy from recompressing a file, which would shift its byte offsets. */
const IMMUTABLE_CACHE_CONTROL = 'public, max-age=31536000, immutable, no-transform';

const BODY_HEADER_NAMES = ['Content-Encoding', 'Content-Length', 'Content-Range', 'Content-Type'];

export function createFileRoutes(storageDirectory: string) {
  return new OpenAPIHono().openapi(
    getFileRoute,
    async (context) => {
      const { contentHash, fileName } = context.req.valid('param');
      removeStaleRange(context.req.raw.headers, contentHash);

      const serveFile = serveStatic({
        root: storageDirectory,
        path: `${contentHash}/${fileName}`,
        // Android asks for compression even with Range, and cannot decode a part of a compressed file.
        precompressed: !context.req.raw.headers.has('Range'),
      });
      const response = await serveFile(context, () => Promise.resolve());
      if (!response) return handleNotFound(context);
      if (response.status === 416) throw new ApiError(416, 'range-not-satisfiable', 'Range is outside the file');
      return applyCaching(context, response, contentHash);
    },
    (validation, context) => (validation.success ? undefined : handleNotFound(context)),
  );
}

/** A strong tag identifies exact bytes, so each content encoding has its own. */
function getEntityTag(contentHash: string, contentEncoding?: string | null): string {
  return contentEncoding ? `"${contentHash}-${contentEncoding}"` : `"${contentHash}"`;
}

/** Implements If-Range: a client that holds part of another file gets the whole of this one. */
function removeStaleRange(requestHeaders: Headers, contentHash: string): void {
  const expectedTag = requestHeaders.get('If-Range');
  if (expectedTag !== null && expectedTag !== getEntityTag(contentHash)) requestHeaders.delete('Range');
}

/** Adds the validator and the 304 response that `serveStatic` lacks. */
async function applyCaching(context: Context, response: Response, contentHash: string): Promise<Response> {
  const cacheHeaders = {
    ETag: getEntityTag(contentHash, response.headers.get('Content-Encoding')),
    'Cache-Control': IMMUTABLE_CACHE_CONTROL,
    'Accept-Ranges': 'bytes',
    Vary: 'Accept-Encoding',
  };
  if (isNotModified(context, cacheHeaders.ETag)) {
    // Closes the file descriptor.
    await response.body?.cancel();
    for (const name of BODY_HEADER_NAMES) context.header(name, undefined);
    return context.body(null, 304, cacheHeaders);
  }
  for (const [name, value] of Object.entries(cacheHeaders)) response.headers.set(name, value);
  return response;
}
