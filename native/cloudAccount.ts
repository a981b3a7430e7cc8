import { Platform } from 'react-native';
import { CloudStorage } from 'react-native-cloud-storage';
import { ACCESSIBLE, getGenericPassword, setGenericPassword } from 'react-native-keychain';

import type { CloudAccount } from '@/lib/sync/cloudAccount';
import { requireBlockStore } from '@/modules/block-store';

const SECRET_NAME = 'app.pijom.reader.syncKey';

/** A call without `cloudSync` would address another item, which stays on the device. */
const KEYCHAIN_ITEM = { service: SECRET_NAME, cloudSync: true };

function createICloudAccount(): CloudAccount {
  const iCloud = new CloudStorage();
  return {
    isAvailable: () => iCloud.isCloudAvailable(),
    async readSecret() {
      const credentials = await getGenericPassword(KEYCHAIN_ITEM);
      return credentials === false ? null : credentials.password;
    },
    async writeSecret(secret) {
      await setGenericPassword(SECRET_NAME, secret, { ...KEYCHAIN_ITEM, accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK });
    },
    subscribe(listener) {
      iCloud.subscribeToCloudAvailability(listener);
      return () => iCloud.unsubscribeFromCloudAvailability(listener);
    },
  };
}

/** Android reports neither accounts nor sign-outs without a permission, so Block Store's presence stands for one. */
function createGoogleAccount(): CloudAccount {
  const blockStore = requireBlockStore();
  return {
    isAvailable: () => blockStore.isAvailableAsync(),
    readSecret: () => blockStore.readSecretAsync(SECRET_NAME),
    writeSecret: (secret) => blockStore.writeSecretAsync(SECRET_NAME, secret),
    subscribe: () => () => undefined,
  };
}

export function createCloudAccount(): CloudAccount {
  return Platform.OS === 'ios' ? createICloudAccount() : createGoogleAccount();
}
