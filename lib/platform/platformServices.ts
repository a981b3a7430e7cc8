import type { ComponentType } from 'react';
import type { ViewProps } from 'react-native';

import type { FetchFunction } from '@/lib/api/httpClient';
import type { DatabaseName, SqlConnection } from '@/lib/database/sqlConnection';
import type { Direction } from '@/lib/i18n/languages';

import type { LifecycleState, NetworkState } from './deviceState';
import type { KeyValueStore } from './keyValueStore';
import type { Logger } from './logger';
import type { ReadonlyStore } from './readonlyStore';

export interface DirectionViewProps extends ViewProps {
  direction: Direction;
}

/** Everything that the app needs from the device. Each entry point supplies its own implementations. */
export interface PlatformServices {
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
  /** A `View` that sets the layout direction of its descendants. */
  DirectionView: ComponentType<DirectionViewProps>;
}
