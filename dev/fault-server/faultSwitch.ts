import type { IncomingMessage, ServerResponse } from 'node:http';
import { URL } from 'node:url';

import { number, object, string, ValidationError } from 'yup';

import type { Fault, FaultRules } from './faults';

export const FAULT_SWITCH_PATH = '/faults';

const FAULT_TYPES: Fault['type'][] = [
  'delay',
  'throttle',
  'unavailable',
  'notFound',
  'truncatedBody',
  'stall',
  'ignoredRange',
  'changedByte',
  'htmlPage',
];

const querySchema = object({
  type: string().required().oneOf(FAULT_TYPES),
  delayMs: number().min(0).default(5000),
  bytesPerSecond: number().positive().default(50_000),
  latencyMs: number().min(0).default(100),
  pathPattern: string(),
  count: number().integer().positive(),
});

/** `POST /faults?type=…` sets a fault, and `DELETE /faults` clears them all. */
export function handleFaultSwitch(faultRules: FaultRules, request: IncomingMessage, response: ServerResponse): void {
  if (request.method === 'DELETE') {
    faultRules.clearFaults();
    response.writeHead(204).end();
    return;
  }
  if (request.method !== 'POST') {
    response.writeHead(405, { Allow: 'POST, DELETE' }).end();
    return;
  }
  try {
    const { searchParams } = new URL(request.url ?? '', 'http://localhost');
    const { pathPattern, count, ...fault } = querySchema.validateSync(Object.fromEntries(searchParams));
    faultRules.setFault(fault, { pathPattern, count });
    response.writeHead(204).end();
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    response.writeHead(400, { 'Content-Type': 'text/plain' }).end(`${error.message}\n`);
  }
}
