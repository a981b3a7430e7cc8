import type { SyncRecord } from './syncRecord';

interface SyncPage {
  records: SyncRecord[];
  cursor: string;
  hasMore: boolean;
}

/** The remote copy of one reader's records. `since` is a cursor that the store issued, never a time. */
export interface SyncStore {
  /** Creates the remote copy, or reopens an erased one. Returns the cursor before its first record. */
  open(): Promise<string>;
  /** Returns one page of the records written after `since`. `null` starts at the first record. */
  pull(since: string | null): Promise<SyncPage>;
  /** Writes `records` atomically, provided that nothing was written after `since`. Returns the cursor after them. */
  push(records: SyncRecord[], since: string): Promise<string>;
  erase(): Promise<void>;
}

export type SyncStoreFactory = (syncKey: Uint8Array) => SyncStore;

/**
 * - `pull-required`: another device wrote after the cursor.
 * - `cursor-expired`: the store may have lost records, so both sides have to exchange all of theirs.
 * - `namespace-erased`: the reader deleted the synced data.
 */
export const REFUSAL_CODES = [
  'pull-required',
  'cursor-expired',
  'namespace-erased',
  'namespace-full',
  'rate-limited',
] as const;
type RefusalCode = (typeof REFUSAL_CODES)[number];

/** A refusal that sync handles by its `code`. */
export class SyncRefusalError extends Error {
  constructor(
    readonly code: RefusalCode,
    readonly retryAfterMs = 0,
  ) {
    super(`The sync store refused the request with code ${code}`);
  }
}

export function isRefusal(error: unknown, code: RefusalCode): error is SyncRefusalError {
  return error instanceof SyncRefusalError && error.code === code;
}
