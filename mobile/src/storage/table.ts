import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/device/device';

/**
 * A view of a table's rows. Each write makes a new one, by which screens notice it.
 * An old view reads the new rows too, so keep what was read from it, never the view.
 */
export type Rows<Row> = Pick<
  ReadonlyMap<string, Row>,
  'size' | 'get' | 'has' | 'keys' | 'values' | typeof Symbol.iterator
>;

type RowChange<Row> = [id: string, row: Row | null];

/** Rows by id, each under a storage key of its own, so that a save writes only what changed. */
export interface Table<Row> {
  store: StoreApi<Rows<Row>>;
  get: (id: string) => Row | undefined;
  all: () => Row[];
  /** Stores each row, or removes it where it is null, and then tells the screens once. */
  write: (changes: RowChange<Row>[]) => void;
  clear: () => void;
}

/** Listing a large store's keys is slow, so tables that open together can share one list. */
export function openTable<Row>(
  storage: KeyValueStorage,
  name: string,
  storedKeys = storage.getAllKeys(),
): Table<Row> {
  const prefix = `${name}/`;
  const rows = readRows<Row>(storage, prefix, storedKeys);
  const store = createStore(() => viewOf(rows));

  function write(wanted: RowChange<Row>[]): void {
    const lastById = [...new Map(wanted)];
    const changes = lastById.filter(([id, row]) => row !== (rows.get(id) ?? null));
    if (changes.length === 0) return;

    // Storage first, so that the screens never show a row that could not be stored.
    for (const [id, row] of changes) {
      if (row === null) storage.remove(prefix + id);
      else storage.set(prefix + id, JSON.stringify(row));
    }
    for (const [id, row] of changes) {
      if (row === null) rows.delete(id);
      else rows.set(id, row);
    }
    store.setState(viewOf(rows), true);
  }

  return {
    store,
    get: (id) => rows.get(id),
    all: () => [...rows.values()],
    write,
    clear: () => write([...rows.keys()].map((id) => [id, null])),
  };
}

/** A view and not a copy, so that a write costs the same however many rows there are. */
function viewOf<Row>(rows: Map<string, Row>): Rows<Row> {
  return {
    size: rows.size,
    get: (id) => rows.get(id),
    has: (id) => rows.has(id),
    keys: () => rows.keys(),
    values: () => rows.values(),
    [Symbol.iterator]: () => rows.entries(),
  };
}

function readRows<Row>(storage: KeyValueStorage, prefix: string, keys: string[]): Map<string, Row> {
  const rows = new Map<string, Row>();
  for (const key of keys) {
    const json = key.startsWith(prefix) && storage.getString(key);
    if (json) rows.set(key.slice(prefix.length), JSON.parse(json) as Row);
  }
  return rows;
}
