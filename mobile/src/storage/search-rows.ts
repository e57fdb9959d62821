import { searchable, searchWords } from '@feenote/domain/search';
import { sortBy } from 'es-toolkit/array';

import type { Rows } from './table';

type Search<Row> = (rows: Rows<Row>, search: string) => Row[];

/** Makes a search whose matches come sorted. Rows are prepared once, not on every keystroke. */
export function createRowSearch<Row>(textsOf: (row: Row) => string[]): Search<Row> {
  const indexes = new WeakMap<Rows<Row>, { row: Row; text: string }[]>();

  return (rows, search) => {
    let index = indexes.get(rows);
    if (!index) {
      const unsorted = [...rows.values()].map((row) => ({
        row,
        text: searchable(...textsOf(row)),
      }));
      index = sortBy(unsorted, ['text']);
      indexes.set(rows, index);
    }
    const words = searchWords(search);
    const matches = index.filter(({ text }) => words.every((word) => text.includes(word)));
    return matches.map(({ row }) => row);
  };
}
