import type { PeriodQuery } from '@feenote/domain/api/entries';

import { allOf } from '../database/conditions.ts';

/** A time entry or an expense as SQLite holds it, which has no booleans. */
export type EntryRow<Entry> = Omit<Entry, 'billable'> & { billable: number };

export function toEntry<Row extends { billable: number }>(
  row: Row,
): Omit<Row, 'billable'> & { billable: boolean } {
  return { ...row, billable: row.billable === 1 };
}

/** The condition for the unbilled entries of `:caseId`, from `:from` to `:to` where given. */
export function unbilledIn({ from, to }: PeriodQuery): string {
  return allOf(
    'caseId = :caseId AND invoiceId IS NULL AND billable = 1',
    from && 'date >= :from',
    to && 'date <= :to',
  );
}
