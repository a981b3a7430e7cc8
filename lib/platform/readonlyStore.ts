import type { StoreApi } from 'zustand/vanilla';

/** Observable state that only its owner can change. Components read it with zustand's `useStore`. */
export type ReadonlyStore<State> = Omit<StoreApi<State>, 'setState'>;
