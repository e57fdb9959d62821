import type { Page } from '@feenote/domain/api/pages';

import { malformed, type Refusal } from '../http/refusal.ts';

export const PAGE_SIZE = 50;
const CURSOR = /^(?<cursorId>[\da-f-]{36})(?<cursorKey>.*)$/s;

/** One row more than a page, which shows whether another page follows. */
export function pageLimit(size: number): string {
  return `LIMIT ${size + 1}`;
}

export const PAGE_LIMIT = pageLimit(PAGE_SIZE);

/** The sort key and id of the previous page's last row, as `:cursorKey` and `:cursorId`. */
export function cursorParameters(cursor: string | undefined): object {
  if (!cursor) return {};
  const position = CURSOR.exec(Buffer.from(cursor, 'base64url').toString())?.groups;
  if (!position) throw invalidCursor();
  return position;
}

export function invalidCursor(): Refusal {
  return malformed('That cursor is not valid.');
}

export function toPage<Key extends string, Row extends Record<Key | 'id', string>>(
  rows: Row[],
  sortKey: Key,
  size = PAGE_SIZE,
): Page<Row> {
  return cutPage(rows, size, (last) =>
    Buffer.from(`${last.id}${last[sortKey]}`).toString('base64url'),
  );
}

/** Takes rows that were read with `pageLimit`. */
export function cutPage<Row>(
  rows: Row[],
  size: number,
  cursorAfter: (last: Row) => string,
): Page<Row> {
  const items = rows.slice(0, size);
  const last = items.at(-1);
  if (!last || rows.length <= size) return { items, nextCursor: null };
  return { items, nextCursor: cursorAfter(last) };
}

export function mapPage<Row, Item>(page: Page<Row>, toItem: (row: Row) => Item): Page<Item> {
  return { items: page.items.map(toItem), nextCursor: page.nextCursor };
}
