import { searchable, searchWords } from '@feenote/domain/search';
import { chunk, sortBy } from 'es-toolkit/array';
import { delay } from 'es-toolkit/promise';
import type { StoreApi } from 'zustand/vanilla';

import { memoizeWeakly } from './memoize-weakly';
import type { Rows } from './table';

const ROWS_IN_STEP = 500;

interface RowSearch<Row> {
  /** The rows that hold every word of the search, sorted. */
  find: (rows: Rows<Row>, search: string) => Row[];
  /** Does the slow part of the first `find` ahead of it, in short steps. Stops if the rows change. */
  prepare: (store: StoreApi<Rows<Row>>) => Promise<void>;
}

export function createRowSearch<Row extends object>(
  textsOf: (row: Row) => string[],
): RowSearch<Row> {
  const withText = memoizeWeakly((row: Row) => ({ row, text: searchable(...textsOf(row)) }));
  const indexOf = memoizeWeakly((rows: Rows<Row>) =>
    sortBy([...rows.values()].map(withText), ['text']),
  );

  return {
    find(rows, search) {
      let matches = indexOf(rows);
      for (const word of searchWords(search)) {
        matches = matches.filter(({ text }) => text.includes(word));
      }
      return matches.map(({ row }) => row);
    },

    async prepare(store) {
      const rows = store.getState();
      for (const step of chunk([...rows.values()], ROWS_IN_STEP)) {
        for (const row of step) withText(row);
        await delay(0);
        if (store.getState() !== rows) return;
      }
      indexOf(rows);
    },
  };
}
