import { searchable, searchWords } from '@feenote/domain/search';
import { chunk, sortBy } from 'es-toolkit/array';
import { delay } from 'es-toolkit/promise';
import type { StoreApi } from 'zustand/vanilla';

import { memoizeWeakly } from './memoize-weakly';
import type { Rows } from './table';

const ROWS_IN_STEP = 500;

interface Entry<Row> {
  row: Row;
  text: string;
}

interface Narrowing<Row> {
  isWanted?: (row: Row) => boolean;
  most?: number;
}

interface RowSearch<Row> {
  /** The rows that hold every word of the search, sorted. */
  find: (rows: Rows<Row>, search: string, narrowing?: Narrowing<Row>) => Row[];
  /** The same among a few rows, which keep their order. */
  among: (rows: Row[], search: string) => Row[];
  /** Does the slow part of the first `find` ahead of it, in short steps. Stops if the rows change. */
  prepare: (store: StoreApi<Rows<Row>>) => Promise<void>;
}

export function createRowSearch<Row extends object>(
  textsOf: (row: Row) => string[],
): RowSearch<Row> {
  const withText = memoizeWeakly((row: Row) => ({ row, text: searchable(...textsOf(row)) }));
  const sort = (rows: Row[]): Entry<Row>[] => sortBy(rows.map(withText), ['text']);
  const prepared = new WeakMap<Rows<Row>, Entry<Row>[]>();
  const sorted = memoizeWeakly((rows: Rows<Row>) => prepared.get(rows) ?? sort([...rows.values()]));

  return {
    among: (rows, search) => matching(rows.map(withText), search),
    find: (rows, search, narrowing) => matching(sorted(rows), search, narrowing),

    async prepare(store) {
      const rows = store.getState();
      let entries: Entry<Row>[] = [];
      for (const step of chunk([...rows.values()], ROWS_IN_STEP)) {
        entries = mergeSorted(entries, sort(step));
        await delay(0);
        if (store.getState() !== rows) return;
      }
      prepared.set(rows, entries);
    },
  };
}

function mergeSorted<Row>(held: Entry<Row>[], added: Entry<Row>[]): Entry<Row>[] {
  const merged = [];
  let heldCount = 0;
  for (const entry of added) {
    let next = held[heldCount];
    while (next && next.text <= entry.text) {
      merged.push(next);
      heldCount += 1;
      next = held[heldCount];
    }
    merged.push(entry);
  }
  return merged.concat(held.slice(heldCount));
}

function matching<Row>(
  entries: Entry<Row>[],
  search: string,
  { isWanted = () => true, most = Infinity }: Narrowing<Row> = {},
): Row[] {
  const words = searchWords(search);
  const matches = [];
  for (const { row, text } of entries) {
    if (words.every((word) => text.includes(word)) && isWanted(row)) matches.push(row);
    if (matches.length === most) break;
  }
  return matches;
}
