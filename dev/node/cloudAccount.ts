import { createStore } from 'zustand/vanilla';

import type { CloudAccount } from '@/lib/sync/cloudAccount';

/** A signed-in account without a secret. Platforms that are given the same one share it. */
export function createMemoryCloudAccount(): CloudAccount & { setSignedIn(isSignedIn: boolean): void } {
  const signedInStore = createStore(() => true);
  let storedSecret: string | null = null;

  return {
    isAvailable: async () => signedInStore.getState(),
    readSecret: async () => storedSecret,
    async writeSecret(secret) {
      storedSecret = secret;
    },
    subscribe: signedInStore.subscribe,
    setSignedIn: signedInStore.setState,
  };
}
