import type { MiddlewareHandler } from 'hono';
import { routePath } from 'hono/route';
import { pino, type DestinationStream, type Logger } from 'pino';
import { getErrorCode } from '../errorDetails';

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

/** Omits the other properties, in which pg attaches row values and its client's settings. */
function serializeError(error: Error) {
  return { type: error.name, code: getErrorCode(error), message: error.message, stack: error.stack };
}

/** Logs the route's pattern and no address, header or URL, so that logs show neither who reads nor what. */
export function logRequests(logger: Logger): MiddlewareHandler {
  return async (context, next) => {
    const startTime = performance.now();
    await next();
    const durationMs = Math.round(performance.now() - startTime);
    logger.info(
      { method: context.req.method, route: routePath(context, -1), status: context.res.status, durationMs },
      'Request handled',
    );
  };
}
