import AsyncStorage from '@react-native-async-storage/async-storage';
import { fetch } from 'expo/fetch';
import { randomUUID } from 'expo-crypto';

import type { PlatformServices } from '@/lib/platform/platformServices';

import { createBackgroundTask } from './backgroundTask';
import { clipboard } from './clipboard';
import { createCloudAccount } from './cloudAccount';
import { createDatabaseOpener } from './database';
import { DirectionView } from './DirectionView';
import { createFileStore } from './fileStore';
import { playHapticFeedback } from './haptics';
import { createLifecycleStore } from './lifecycle';
import { createNetworkStore } from './network';
import { getRandomBytes } from './randomBytes';
import { createReaderPlatform } from './readerPlatform';
import { getServerUrl } from './serverUrl';
import { createSharing } from './sharing';

export function createNativePlatform(): PlatformServices {
  return {
    serverUrl: getServerUrl(),
    fetch,
    logger: console,
    openDatabase: createDatabaseOpener(),
    keyValueStore: AsyncStorage,
    network: createNetworkStore(),
    lifecycle: createLifecycleStore(),
    createUuid: randomUUID,
    playHapticFeedback,
    getRandomBytes,
    cloudAccount: createCloudAccount(),
    clipboard,
    fileStore: createFileStore(),
    sharing: createSharing(),
    backgroundTask: createBackgroundTask(),
    ...createReaderPlatform(),
    DirectionView,
  };
}
