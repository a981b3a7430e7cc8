import { z } from '@hono/zod-openapi';
import type { Context, ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type { Logger } from 'pino';
import { isDatabaseUnavailable, unwrapQueryError } from '../database/databaseErrors';

/** About the time that PostgreSQL takes to restart. */
const RETRY_AFTER_SECONDS = 5;

const errorResponseSchema = z
  .object({
    error: z.object({
      code: z.string().describe('Stable identifier of the cause, such as `not-found`.'),
      message: z.string().describe('Technical description in English.'),
    }),
  })
  .openapi('ErrorResponse');

/** Thrown by a handler or middleware to answer with the JSON error shape. */
export class ApiError extends Error {
  constructor(
    readonly status: ContentfulStatusCode,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** Declares an error response of an OpenAPI route. */
export function describeErrorResponse(description: string) {
  return { description, content: { 'application/json': { schema: errorResponseSchema } } };
}

export const DATABASE_UNAVAILABLE_RESPONSE = describeErrorResponse('The database is unavailable; see `Retry-After`');

function createErrorResponse(context: Context, { status, code, message }: ApiError): Response {
  return context.json({ error: { code, message } }, status, { 'Cache-Control': 'no-store' });
}

export function handleNotFound(context: Context): Response {
  return createErrorResponse(context, new ApiError(404, 'not-found', 'No resource matches this method and path'));
}

/** Validation hook that reports the first part of a request that does not match its route's schema. */
export function rejectInvalidRequest(result: { success: true } | { success: false; error: z.ZodError }): undefined {
  const issue = result.success ? undefined : result.error.issues[0];
  if (issue) throw new ApiError(400, 'invalid-request', `${issue.path.join('.') || 'request'}: ${issue.message}`);
}

export function createErrorHandler(logger: Logger): ErrorHandler {
  return (error, context) => {
    if (error instanceof ApiError) return createErrorResponse(context, error);
    if (error instanceof HTTPException) {
      return createErrorResponse(context, new ApiError(error.status, 'invalid-request', error.message));
    }

    logger.error({ err: unwrapQueryError(error) }, 'Request failed');
    if (isDatabaseUnavailable(error)) {
      context.header('Retry-After', String(RETRY_AFTER_SECONDS));
      return createErrorResponse(context, new ApiError(503, 'database-unavailable', 'The database is unavailable'));
    }
    return createErrorResponse(context, new ApiError(500, 'internal-error', 'Internal server error'));
  };
}
