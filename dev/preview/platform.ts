import AsyncStorage from '@react-native-async-storage/async-storage';

import type { PlatformServices } from '@/lib/platform/platformServices';
import { createLifecycleStore } from '@/native/lifecycle';
import { getServerUrl } from '@/native/serverUrl';

import { openDatabase } from './database';
import { deviceStore } from './deviceStore';
import { DirectionView } from './DirectionView';
import { fetchOnDevice, networkStore } from './network';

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
    DirectionView,
  };
}
