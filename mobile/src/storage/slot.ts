import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/device/device';

/** One stored value, which is null until it is set. */
export interface Slot<Value> {
  store: StoreApi<Value | null>;
  get: () => Value | null;
  set: (value: Value | null) => void;
}

export function openSlot<Value>(storage: KeyValueStorage, key: string): Slot<Value> {
  const store = createStore(() => JSON.parse(storage.getString(key) ?? 'null') as Value | null);
  return {
    store,
    get: store.getState,
    set: (value) => {
      storage.set(key, JSON.stringify(value));
      store.setState(value, true);
    },
  };
}
