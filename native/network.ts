import * as Network from 'expo-network';
import { AppState } from 'react-native';
import { shallow } from 'zustand/shallow';
import { createStore } from 'zustand/vanilla';

import type { NetworkState } from '@/lib/platform/deviceState';
import type { ReadonlyStore } from '@/lib/platform/readonlyStore';

/** Until the system answers, assume mobile data: requests can start, but nothing that is meant for Wi-Fi does. */
const INITIAL_STATE: NetworkState = { isConnected: true, isCellular: true };

export function createNetworkStore(): ReadonlyStore<NetworkState> {
  const store = createStore(() => INITIAL_STATE);

  function updateState({ isConnected, type }: Network.NetworkState) {
    const state = { isConnected: isConnected !== false, isCellular: type === Network.NetworkStateType.CELLULAR };
    if (!shallow(state, store.getState())) store.setState(state);
  }
  const refreshState = () => void Network.getNetworkStateAsync().then(updateState);

  Network.addNetworkStateListener(updateState);
  // A suspended app misses change events.
  AppState.addEventListener('change', refreshState);
  refreshState();
  return store;
}
