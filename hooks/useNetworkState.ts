import { useStore } from 'zustand';

import type { NetworkState } from '@/lib/platform/deviceState';

import { useServices } from './useServices';

export function useNetworkState(): NetworkState {
  return useStore(useServices().network);
}
