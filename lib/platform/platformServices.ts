import type { ComponentType } from 'react';
import type { ViewProps } from 'react-native';

import type { FetchFunction } from '@/lib/api/httpClient';
import type { DatabaseName, SqlConnection } from '@/lib/database/sqlConnection';
import type { BackgroundTask } from '@/lib/downloads/backgroundTask';
import type { FileStore } from '@/lib/downloads/fileStore';
import type { Sharing } from '@/lib/downloads/sharing';
import type { Direction } from '@/lib/i18n/languages';
import type { ReaderPlatform } from '@/lib/reading/readerPlatform';
import type { CloudAccount } from '@/lib/sync/cloudAccount';

import type { Clipboard } from './clipboard';
import type { LifecycleState, NetworkState } from './deviceState';
import type { KeyValueStore } from './keyValueStore';
import type { Logger } from './logger';
import type { ReadonlyStore } from './readonlyStore';

export interface DirectionViewProps extends ViewProps {
  direction: Direction;
}

/** Everything that the app needs from the device. Each entry point supplies its own implementations. */
export interface PlatformServices extends ReaderPlatform {
  /** Origin of the Pijom server, without a trailing slash. */
  serverUrl: string;
  fetch: FetchFunction;
  logger: Logger;
  openDatabase(name: DatabaseName): Promise<SqlConnection>;
  keyValueStore: KeyValueStore;
  network: ReadonlyStore<NetworkState>;
  lifecycle: ReadonlyStore<LifecycleState>;
  createUuid(): string;
  /** A light tick that confirms a toggle. */
  playHapticFeedback(): void;
  /** Cryptographically secure. */
  getRandomBytes(byteCount: number): Uint8Array<ArrayBuffer>;
  cloudAccount: CloudAccount;
  clipboard: Clipboard;
  fileStore: FileStore;
  sharing: Sharing;
  backgroundTask: BackgroundTask;
  /** A `View` that sets the layout direction of its descendants. */
  DirectionView: ComponentType<DirectionViewProps>;
}
