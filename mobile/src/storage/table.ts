import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/device/device';

export type Rows<Row> = ReadonlyMap<string, Row>;

/** Rows by id, each under a storage key of its own, so that a save writes only what changed. */
export interface Table<Row> {
  store: StoreApi<Rows<Row>>;
  get: (id: string) => Row | undefined;
  all: () => Row[];
  /** Stores each row, or removes it where it is null, and then tells the screens once. */
  write: (changes: [id: string, row: Row | null][]) => void;
  clear: () => void;
}

export function openTable<Row>(storage: KeyValueStorage, name: string): Table<Row> {
  const prefix = `${name}/`;
  const store = createStore<Rows<Row>>(() => readRows(storage, prefix));

  function write(changes: [string, Row | null][]): void {
    if (changes.length === 0) return;
    const rows = new Map(store.getState());
    for (const [id, row] of changes) {
      if (row !== null) {
        storage.set(prefix + id, JSON.stringify(row));
        rows.set(id, row);
      } else if (rows.delete(id)) {
        storage.remove(prefix + id);
      }
    }
    store.setState(rows, true);
  }

  return {
    store,
    get: (id) => store.getState().get(id),
    all: () => [...store.getState().values()],
    write,
    clear: () => write([...store.getState().keys()].map((id) => [id, null])),
  };
}

function readRows<Row>(storage: KeyValueStorage, prefix: string): Rows<Row> {
  const rows = new Map<string, Row>();
  for (const key of storage.getAllKeys()) {
    const json = key.startsWith(prefix) && storage.getString(key);
    if (json) rows.set(key.slice(prefix.length), JSON.parse(json) as Row);
  }
  return rows;
}
