import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import type { CloudAccount } from '@/lib/sync/cloudAccount';

import { deviceStore } from './deviceStore';

/** An account whose name starts with this has never used sync, so the app creates its key. */
const EMPTY_ACCOUNT_PREFIX = 'new';

function getAccountName(): string {
  return deviceStore.getState().cloudAccount;
}

function getStorageKey(): string {
  return `preview.cloudAccount.${getAccountName()}`;
}

/** Browser contexts share no storage. Deriving the secret from the name gives those with one account the same key. */
function getInitialSecret(): string | null {
  const accountName = getAccountName();
  return accountName.startsWith(EMPTY_ACCOUNT_PREFIX) ? null : bytesToHex(sha256(utf8ToBytes(accountName)));
}

/** A secret that the app writes stays in this browser context, as it does on an Android device. */
export const cloudAccount: CloudAccount = {
  isAvailable: async () => getAccountName() !== '',
  readSecret: async () => localStorage.getItem(getStorageKey()) ?? getInitialSecret(),
  writeSecret: async (secret) => localStorage.setItem(getStorageKey(), secret),
  subscribe: (listener) =>
    deviceStore.subscribe((settings, previousSettings) => {
      if (settings.cloudAccount !== previousSettings.cloudAccount) listener();
    }),
};
