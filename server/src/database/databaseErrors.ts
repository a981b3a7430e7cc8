import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { getErrorCode, getErrorMessage } from '../errorDetails';

export const UNDEFINED_DATABASE_CODE = '3D000';
export const UNDEFINED_TABLE_CODE = '42P01';

/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57)/;
const NETWORK_ERROR_CODE_PATTERN = /^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)$/;
/** pg reports lost connections and its own timeouts without a code. A missing Unix socket is "connect ENOENT". */
const DRIVER_MESSAGE_PATTERN =
  /^connect E|Connection terminated|when trying to connect|Query read timeout|is not queryable/;

/** Removes Drizzle's wrapper, whose message lists the query's parameters and must not be logged. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

/** Distinguishes an outage, after which the same query can succeed, from an invalid query. */
export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  const code = getErrorCode(cause) ?? '';
  if (cause instanceof pg.DatabaseError) return cause.severity === 'FATAL' || UNAVAILABLE_SQLSTATE_PATTERN.test(code);
  return NETWORK_ERROR_CODE_PATTERN.test(code) || DRIVER_MESSAGE_PATTERN.test(getErrorMessage(cause));
}
