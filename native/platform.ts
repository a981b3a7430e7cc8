import AsyncStorage from '@react-native-async-storage/async-storage';
import { fetch } from 'expo/fetch';
import { randomUUID } from 'expo-crypto';

import type { PlatformServices } from '@/lib/platform/platformServices';

import { openDatabase } from './database';
import { DirectionView } from './DirectionView';
import { playHapticFeedback } from './haptics';
import { createLifecycleStore } from './lifecycle';
import { createNetworkStore } from './network';
import { getServerUrl } from './serverUrl';

export function createNativePlatform(): PlatformServices {
  return {
    serverUrl: getServerUrl(),
    fetch,
    logger: console,
    openDatabase,
    keyValueStore: AsyncStorage,
    network: createNetworkStore(),
    lifecycle: createLifecycleStore(),
    createUuid: randomUUID,
    playHapticFeedback,
    DirectionView,
  };
}
