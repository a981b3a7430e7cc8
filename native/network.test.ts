import * as Network from 'expo-network';

import { waitUntil } from '@/test/support/waitUntil';

import { createNetworkStore } from './network';

jest.mock('expo-network', () => ({
  NetworkStateType: { CELLULAR: 'CELLULAR' },
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: async () => ({ type: 'WIFI', isConnected: true }),
}));

it('assumes mobile data until the system answers', () => {
  expect(createNetworkStore().getState()).toEqual({ isConnected: true, isCellular: true });
});

it.each([
  [
    { type: 'NONE', isConnected: false },
    { isConnected: false, isCellular: false },
  ],
  [
    { type: 'CELLULAR', isConnected: true },
    { isConnected: true, isCellular: true },
  ],
])('converts the event %j', async (event, expectedState) => {
  const store = createNetworkStore();
  await waitUntil(() => !store.getState().isCellular);

  Network.addNetworkStateListener.mock.lastCall[0](event);

  expect(store.getState()).toEqual(expectedState);
});
