import { createStore } from 'zustand/vanilla';

import type { FetchFunction } from '@/lib/api/httpClient';
import type { NetworkState } from '@/lib/platform/deviceState';

import { deviceStore } from './deviceStore';

function getNetworkState(): NetworkState {
  const { connection } = deviceStore.getState();
  return { isConnected: connection !== 'offline', isCellular: connection === 'cellular' };
}

export const networkStore = createStore(getNetworkState);

let connectionController = new AbortController();

deviceStore.subscribe(({ connection }, previousSettings) => {
  if (connection === previousSettings.connection) return;
  networkStore.setState(getNetworkState());
  connectionController.abort(new TypeError('The simulated connection changed'));
  connectionController = new AbortController();
});

/** Fails while the simulated device is offline, and drops running requests when its connection changes. */
export const fetchOnDevice: FetchFunction = async (url, { signal, ...options }) => {
  if (!networkStore.getState().isConnected) throw new TypeError('The simulated device is offline');
  const signals = signal ? [signal, connectionController.signal] : [connectionController.signal];
  // The browser's HTTP cache would answer Range and conditional requests in place of the server.
  return fetch(url, { ...options, cache: 'no-store', signal: AbortSignal.any(signals) });
};
