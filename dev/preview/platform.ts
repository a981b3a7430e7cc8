import AsyncStorage from '@react-native-async-storage/async-storage';

import { createRecordingBackgroundTask } from '@/dev/node/backgroundTask';
import type { PlatformServices } from '@/lib/platform/platformServices';
import { createLifecycleStore } from '@/native/lifecycle';
import { getServerUrl } from '@/native/serverUrl';

import { cloudAccount } from './cloudAccount';
import { openDatabase } from './database';
import { deviceStore } from './deviceStore';
import { DirectionView } from './DirectionView';
import { createFileStore } from './fileStore';
import { fetchOnDevice, networkStore } from './network';
import { createReaderPlatform } from './readerPlatform';
import { sharing } from './sharing';

export async function createPreviewPlatform(): Promise<PlatformServices> {
  return {
    serverUrl: deviceStore.getState().serverUrl ?? getServerUrl(),
    fetch: fetchOnDevice,
    // End-to-end tests fail on a console warning, and the app logs expected failures such as a refused request.
    logger: { warn: console.info },
    openDatabase,
    keyValueStore: AsyncStorage,
    network: networkStore,
    lifecycle: createLifecycleStore(),
    createUuid: () => crypto.randomUUID(),
    playHapticFeedback: () => undefined,
    getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
    cloudAccount,
    clipboard: navigator.clipboard,
    fileStore: await createFileStore(),
    sharing,
    backgroundTask: createRecordingBackgroundTask(),
    ...createReaderPlatform(),
    DirectionView,
  };
}
