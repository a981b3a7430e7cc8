import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import type { CloudAccount } from './cloudAccount';

export const SYNC_KEY_BYTES = 32;

type KeyPurpose = 'token' | 'encryption' | 'record-id' | 'key-id';

/** Derives an independent key for each purpose, so that the token reveals nothing about the others. */
export function deriveKey(syncKey: Uint8Array, purpose: KeyPurpose): Uint8Array {
  return hkdf(sha256, syncKey, undefined, utf8ToBytes(`pijom/sync/v1/${purpose}`), SYNC_KEY_BYTES);
}

/** Returns a value that identifies `syncKey` and is safe to store in a device backup. */
export function getKeyId(syncKey: Uint8Array): string {
  return bytesToHex(deriveKey(syncKey, 'key-id'));
}

/** Returns `null` only if the account holds no key. */
export async function readSyncKey(cloudAccount: CloudAccount): Promise<Uint8Array | null> {
  const secret = await cloudAccount.readSecret();
  if (secret === null) return null;
  const syncKey = hexToBytes(secret);
  if (syncKey.length !== SYNC_KEY_BYTES) {
    throw new Error(`Expected a sync key of ${SYNC_KEY_BYTES} bytes, received ${syncKey.length}`);
  }
  return syncKey;
}

export function writeSyncKey(cloudAccount: CloudAccount, syncKey: Uint8Array): Promise<void> {
  return cloudAccount.writeSecret(bytesToHex(syncKey));
}
