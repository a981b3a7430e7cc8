import { createRoute, z } from '@hono/zod-openapi';
import { DATABASE_UNAVAILABLE_RESPONSE, describeErrorResponse } from '../http/errors';
import { cursorSchema } from './syncCursor';
import {
  MAX_BATCH_RECORD_COUNT,
  MAX_BODY_BYTES,
  MAX_CIPHERTEXT_LENGTH,
  MAX_NAMESPACE_RECORD_COUNT,
} from './syncLimits';

export const SECURITY_SCHEME_NAME = 'syncToken';

const encryptedRecordSchema = z
  .object({
    id: z
      .string()
      .regex(/^[0-9a-f]{32}$/)
      .describe('Keyed hash that is the same on every device.'),
    updatedAt: z.int().min(0).describe("Epoch milliseconds on the writing device's clock."),
    ciphertext: z.base64().min(1),
  })
  .openapi('EncryptedRecord');

export type EncryptedRecord = z.infer<typeof encryptedRecordSchema>;

export const syncPositionSchema = z.object({ cursor: z.string() }).openapi('SyncPosition');

export const syncPageSchema = z
  .object({ records: z.array(encryptedRecordSchema), cursor: z.string(), hasMore: z.boolean() })
  .openapi('SyncPage');

const syncBatchSchema = z
  .object({
    since: cursorSchema,
    records: z
      .array(encryptedRecordSchema)
      .min(1)
      .refine((records) => new Set(records.map(({ id }) => id)).size === records.length, 'Expected unique ids'),
  })
  .openapi('SyncBatch');

const security = [{ [SECURITY_SCHEME_NAME]: [] }];

const COMMON_RESPONSES = {
  401: describeErrorResponse('The bearer token is missing or malformed'),
  429: describeErrorResponse('The client exceeded a rate limit; see `Retry-After`'),
  503: DATABASE_UNAVAILABLE_RESPONSE,
};

const RECORD_RESPONSES = {
  ...COMMON_RESPONSES,
  400: describeErrorResponse('The request does not match its schema'),
  410: describeErrorResponse('`namespace-erased`: the namespace was erased and has not been opened since'),
  412: describeErrorResponse('`cursor-expired`: the namespace is unknown or of another generation; open it again'),
};

export const openNamespaceRoute = createRoute({
  operationId: 'openSyncNamespace',
  method: 'post',
  path: '/v1/sync/namespace',
  summary: "Create the token's namespace, or reopen it after an erase",
  security,
  responses: {
    200: {
      description: 'The cursor before the first record',
      content: { 'application/json': { schema: syncPositionSchema } },
    },
    ...COMMON_RESPONSES,
  },
});

export const pullRecordsRoute = createRoute({
  operationId: 'pullSyncRecords',
  method: 'get',
  path: '/v1/sync/records',
  summary: 'List the records written after a cursor, or from the first',
  security,
  request: { query: z.object({ since: cursorSchema.optional() }) },
  responses: {
    200: { description: 'One page, in write order', content: { 'application/json': { schema: syncPageSchema } } },
    ...RECORD_RESPONSES,
  },
});

export const pushRecordsRoute = createRoute({
  operationId: 'pushSyncRecords',
  method: 'post',
  path: '/v1/sync/records',
  summary: 'Write a batch of records atomically',
  description: 'Succeeds only if `since` is the latest cursor, so a client never replaces a record it has not merged.',
  security,
  request: { body: { required: true, content: { 'application/json': { schema: syncBatchSchema } } } },
  responses: {
    200: { description: 'The cursor after the batch', content: { 'application/json': { schema: syncPositionSchema } } },
    409: describeErrorResponse('`pull-required`: records were written after `since`'),
    413: describeErrorResponse(
      `A limit is exceeded: ${MAX_BODY_BYTES} bytes a body (\`body-too-large\`), ` +
        `${MAX_BATCH_RECORD_COUNT} records a batch (\`batch-too-large\`), ` +
        `${MAX_CIPHERTEXT_LENGTH} characters a ciphertext (\`record-too-large\`) ` +
        `or ${MAX_NAMESPACE_RECORD_COUNT} records a namespace (\`namespace-full\`)`,
    ),
    ...RECORD_RESPONSES,
  },
});

export const eraseRecordsRoute = createRoute({
  operationId: 'eraseSyncRecords',
  method: 'delete',
  path: '/v1/sync/records',
  summary: 'Delete every record, and answer 410 until the namespace is opened again',
  security,
  responses: { 204: { description: 'The records are deleted' }, ...COMMON_RESPONSES },
});
