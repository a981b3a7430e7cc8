import type { IncomingHttpHeaders, IncomingMessage, ServerResponse } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';

import { createContent, readChunks } from './content';
import type { Fault, FaultRules } from './faults';
import type { Library } from './library';
import type { RateLimiter } from './rateLimiter';
import { createErrorReply, createReply, getReply, type Reply } from './replies';

const COMMON_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': 'If-None-Match,If-Range,Range',
  'Access-Control-Expose-Headers': 'Content-Range,ETag',
  // A browser's cache would hide requests from the log and keep faulty bodies.
  'Cache-Control': 'no-store',
};
const CAPTIVE_PORTAL_PAGE = createContent('<!doctype html><title>Wi-Fi login</title><h1>Sign in to continue</h1>');

export interface RecordedRequest {
  method: string;
  path: string;
  /** Names are in lower case. */
  headers: IncomingHttpHeaders;
  status: number;
  /** Body bytes written to the connection so far. */
  bytesSent: number;
}

export interface ServerState {
  library: Library;
  faultRules: FaultRules;
  rateLimiter: RateLimiter;
  requests: RecordedRequest[];
}

/** Answers and records one request. CORS preflights get no fault and are not recorded. */
export async function handleRequest(
  { library, faultRules, rateLimiter, requests }: ServerState,
  { method = 'GET', url: path = '/', headers }: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  if (method === 'OPTIONS') {
    response.writeHead(204, COMMON_HEADERS).end();
    return;
  }
  const fault = faultRules.takeFault(path);
  const reply = getReplyUnderFault(fault, library, path, headers);
  const record = { method, path, headers, status: reply.status, bytesSent: 0 };
  requests.push(record);

  async function sendChunks(chunks: Iterable<Uint8Array>): Promise<void> {
    for (const chunk of chunks) {
      if (fault?.type === 'throttle') await rateLimiter.waitForTransmission(chunk.length, fault.bytesPerSecond);
      if (response.destroyed) return;
      record.bytesSent += chunk.length;
      await new Promise((resolve) => response.write(chunk, resolve));
    }
  }

  async function sendBody({ content, range: { start, end } }: Reply): Promise<void> {
    const middle = Math.floor((start + end) / 2);
    await sendChunks(readChunks(content, start, middle));
    if (fault?.type === 'truncatedBody') response.destroy();
    if (fault?.type === 'stall') await faultRules.waitUntilCleared();
    const secondHalf = readChunks(content, middle, end);
    await sendChunks(fault?.type === 'changedByte' ? invertFirstByte(secondHalf) : secondHalf);
  }

  if (fault?.type === 'delay') await sleep(fault.delayMs, undefined, { ref: false });
  if (fault?.type === 'throttle') await sleep(fault.latencyMs, undefined, { ref: false });
  const contentLength = reply.range.end - reply.range.start;
  response.writeHead(reply.status, { ...COMMON_HEADERS, ...reply.headers, 'Content-Length': contentLength });
  if (method !== 'HEAD') await sendBody(reply);
  response.end();
}

function getReplyUnderFault(
  fault: Fault | undefined,
  library: Library,
  path: string,
  headers: IncomingHttpHeaders,
): Reply {
  switch (fault?.type) {
    case 'unavailable':
      return createErrorReply(503, 'database-unavailable', 'Injected fault: unavailable');
    case 'notFound':
      return createErrorReply(404, 'not-found', 'Injected fault: notFound');
    case 'htmlPage':
      return createReply(200, 'text/html', CAPTIVE_PORTAL_PAGE);
    case 'ignoredRange':
      return getReply(library, path, { ...headers, range: undefined });
    default:
      return getReply(library, path, headers);
  }
}

function* invertFirstByte(chunks: Generator<Uint8Array>): Generator<Uint8Array> {
  const first = chunks.next();
  if (!first.done) yield first.value.map((byte, index) => (index === 0 ? ~byte : byte));
  yield* chunks;
}
