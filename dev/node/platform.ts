import { randomBytes, randomUUID } from 'node:crypto';

import { createStore } from 'zustand/vanilla';

import type { DatabaseName, SqlConnection } from '@/lib/database/sqlConnection';
import type { LifecycleState, NetworkState } from '@/lib/platform/deviceState';
import type { KeyValueStore } from '@/lib/platform/keyValueStore';
import type { PlatformServices } from '@/lib/platform/platformServices';

import { createRecordingBackgroundTask } from './backgroundTask';
import { createMemoryClipboard } from './clipboard';
import { createMemoryCloudAccount } from './cloudAccount';
import { openNodeDatabase } from './database';
import { createMemoryFileStore } from './fileStore';
import { createReaderPlatform } from './readerPlatform';
import { createRecordingSharing } from './sharing';

function createMemoryKeyValueStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
  };
}

function createMemoryDatabases(): PlatformServices['openDatabase'] {
  const connections: Partial<Record<DatabaseName, SqlConnection>> = {};
  return async (name) => (connections[name] ??= openNodeDatabase());
}

/**
 * A device without a screen, for tests and benchmarks. Its storage outlives the app's services, so starting them
 * again on the same platform is a relaunch. Without a `serverUrl`, every request fails.
 */
export function createNodePlatform<Overrides extends Partial<PlatformServices>>(overrides?: Overrides) {
  const network = createStore<NetworkState>(() => ({ isConnected: true, isCellular: false }));
  const platform = {
    serverUrl: '',
    async fetch(url, options) {
      if (!network.getState().isConnected) throw new TypeError('The simulated device is offline');
      return fetch(url, options);
    },
    logger: console,
    openDatabase: createMemoryDatabases(),
    keyValueStore: createMemoryKeyValueStore(),
    network,
    lifecycle: createStore<LifecycleState>(() => ({ isForeground: true })),
    createUuid: randomUUID,
    playHapticFeedback: () => undefined,
    getRandomBytes: (byteCount) => Uint8Array.from(randomBytes(byteCount)),
    cloudAccount: createMemoryCloudAccount(),
    clipboard: createMemoryClipboard(),
    fileStore: createMemoryFileStore(),
    sharing: createRecordingSharing(),
    backgroundTask: createRecordingBackgroundTask(),
    ...createReaderPlatform(),
    DirectionView: () => null,
  } satisfies PlatformServices;
  return Object.assign(platform, overrides);
}
