import type { StoreApi } from 'zustand/vanilla';

/** A service's store as other code sees it. Components read it with zustand's `useStore`. */
export type ReadonlyStore<State> = Omit<StoreApi<State>, 'setState'>;

export type Unsubscribe = () => void;
