import { setImmediate as yieldToOthers } from 'node:timers/promises';

import type { FirmContext } from '../context.ts';
import { allOf } from '../database/conditions.ts';

/** Which records of one table an export holds, and how to read them in short steps. */
export interface Listing {
  table: string;
  /** Named one by one, so that a new column is never exported unasked. */
  columns: string;
  /** Further fields, each with the SQL that makes it. */
  derived?: Record<string, string>;
  /** A condition that an index narrows the walk by. */
  within?: string;
  /** That index's remaining columns, which never change. The default is `id`. */
  key?: string;
  /** Checked on each row walked, so a step stays short however few rows meet it. */
  only?: string;
  rowsInStep?: number;
}

/** `subjectId` is the user, client or firm whose export it is. */
export interface ExportContext extends FirmContext {
  subjectId: string;
}

interface WalkedRow {
  cursor: string;
  json: string | null;
}

const ROWS_IN_STEP = 500;
const FLAGS = [
  'active',
  'allDay',
  'billable',
  'done',
  'hidden',
  'holdsFlatFee',
  'portalEnabled',
  'showHours',
];

/** Yields the records as JSON texts. Between steps it holds no lock, and other requests run. */
export async function* walk(context: ExportContext, listing: Listing): AsyncGenerator<string[]> {
  const { database, firmId, subjectId } = context;
  let after: string | undefined;
  do {
    const rows = database.all<WalkedRow>(selectStep(listing, after), { firmId, subjectId, after });
    const records = rows.map((row) => row.json).filter((json) => json !== null);
    if (records.length > 0) yield records;
    after = rows.at(-1)?.cursor;
    await yieldToOthers();
  } while (after);
}

export function namesIn(columns: string): string[] {
  return columns.split(/,\s*/);
}

function selectStep(listing: Listing, after: string | undefined): string {
  const { table, within = 'true', key = 'id', only, rowsInStep = ROWS_IN_STEP } = listing;
  const lastKey = namesIn(key).map((_name, index) => `:after ->> ${index}`);
  return `
    SELECT json_array(${key}) AS cursor,
      iif(${allOf('firmId = :firmId', only)}, ${jsonObject(listing)}, NULL) AS json
    FROM ${table} WHERE ${allOf(within, after && `(${key}) > (${lastKey.join(', ')})`)}
    ORDER BY ${key} LIMIT ${rowsInStep}`;
}

/** The SQL for a row as a JSON object. */
export function jsonObject({ columns, derived }: Pick<Listing, 'columns' | 'derived'>): string {
  const stored = namesIn(columns).map((name) => `'${name}', ${jsonValue(name)}`);
  const further = Object.entries(derived ?? {}).map(([name, sql]) => `'${name}', ${sql}`);
  return `json_object(${[...stored, ...further].join(', ')})`;
}

function jsonValue(column: string): string {
  return FLAGS.includes(column) ? `json(iif(${column}, 'true', 'false'))` : column;
}
