import { createHash, createHmac, randomBytes } from 'node:crypto';
import { getConnInfo } from '@hono/node-server/conninfo';
import type { MiddlewareHandler } from 'hono';
import { rateLimiter } from 'hono-rate-limiter';
import { bodyLimit } from 'hono/body-limit';
import { ApiError } from '../http/errors';
import { getClientNetwork } from './clientNetwork';
import { MAX_BODY_BYTES } from './syncLimits';

const AUTHORIZATION_PATTERN = /^Bearer ([0-9a-f]{64})$/i;
const HMAC_KEY_BYTES = 32;

export interface SyncEnvironment {
  Variables: { tokenHash: string };
}

/** Any well-formed token is accepted: it selects a namespace, and its 256 bits cannot be guessed. */
export const requireToken: MiddlewareHandler<SyncEnvironment> = async (context, next) => {
  const token = AUTHORIZATION_PATTERN.exec(context.req.header('Authorization') ?? '')?.[1];
  if (!token) {
    context.header('WWW-Authenticate', 'Bearer');
    throw new ApiError(401, 'invalid-token', 'Expected a bearer token of 64 hexadecimal digits');
  }
  context.set('tokenHash', createHash('sha256').update(token, 'hex').digest('hex'));
  context.header('Cache-Control', 'no-store');
  await next();
};

export const limitBodySize = bodyLimit({
  maxSize: MAX_BODY_BYTES,
  onError: () => {
    throw new ApiError(413, 'body-too-large', `The request body exceeds ${MAX_BODY_BYTES} bytes`);
  },
});

/** Counts each client's requests in memory, under a hash of its address whose key ends with the process. */
export function limitRequestRate(limit: number, windowMs: number): MiddlewareHandler {
  const hmacKey = randomBytes(HMAC_KEY_BYTES);
  return rateLimiter({
    limit,
    windowMs,
    keyGenerator: (context) => {
      const peerAddress = getConnInfo(context).remote.address ?? '';
      const network = getClientNetwork(peerAddress, context.req.header('X-Forwarded-For'));
      return createHmac('sha256', hmacKey).update(network).digest('base64');
    },
    handler: () => {
      throw new ApiError(429, 'rate-limited', `Exceeded ${limit} requests in ${windowMs} ms`);
    },
  });
}
