import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { LifecycleState } from '@/lib/platform/deviceState';
import type { ReadonlyStore } from '@/lib/platform/readonlyStore';

/** iOS's `inactive` counts as leaving the foreground: the app switcher can kill the app from that state. */
export function createLifecycleStore(): ReadonlyStore<LifecycleState> {
  const store = createStore<LifecycleState>(() => ({ isForeground: AppState.currentState !== 'background' }));
  AppState.addEventListener('change', (status) => {
    const isForeground = status === 'active';
    if (isForeground !== store.getState().isForeground) store.setState({ isForeground });
  });
  return store;
}
