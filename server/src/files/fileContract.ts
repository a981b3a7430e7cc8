import { createRoute, z } from '@hono/zod-openapi';
import { describeErrorResponse } from '../http/errors';
import { CONTENT_HASH_PATTERN } from './contentHash';
import { FILES_URL_PREFIX, PUBLIC_FILE_NAME_PATTERN } from './filePaths';

const pageTextSchema = z
  .object({ page: z.int().min(1).describe('Page number, counted from 1.'), text: z.string() })
  .openapi('PageText');

const binarySchema = z.string().openapi({ format: 'binary' });

export const getFileRoute = createRoute({
  operationId: 'getFile',
  method: 'get',
  path: `${FILES_URL_PREFIX}/{contentHash}/{fileName}`,
  summary: 'Download a PDF, page text, cover or thumbnail sheet',
  description:
    'Take the path from a `Book`. The content at a path never changes. ' +
    'Supports `HEAD`, `If-None-Match`, a single `Range` and `If-Range`. A range is never compressed.',
  request: {
    params: z.object({
      contentHash: z.string().regex(CONTENT_HASH_PATTERN),
      fileName: z.string().regex(PUBLIC_FILE_NAME_PATTERN),
    }),
  },
  responses: {
    200: {
      description: 'The whole file',
      content: {
        'application/pdf': { schema: binarySchema },
        'application/json': { schema: z.array(pageTextSchema) },
        'image/webp': { schema: binarySchema },
      },
    },
    206: { description: 'The bytes named in `Content-Range`' },
    304: { description: 'The file matches `If-None-Match`' },
    404: describeErrorResponse('No such file'),
    416: describeErrorResponse('The range is outside the file, whose size is in `Content-Range`'),
  },
});
