import type { PeriodQuery, TimeEntry } from '@feenote/domain/api/entries';

import type { FirmContext } from '../context.ts';
import { type EntryRow, toEntry, unbilledIn } from './entry-rows.ts';

const SELECT_TIME = `
  SELECT entries.id, caseId, userId, date, minutes, description, billable, rateOverride, rate,
    amount, taskCode, activityCode, invoiceId, updatedAt
  FROM time_entries AS entries
  JOIN record_versions AS versions ON kind = 'timeEntry' AND versions.id = entries.id
  WHERE entries.firmId = :firmId`;

export function findTimeEntry({ database, firmId }: FirmContext, id: string): TimeEntry | null {
  const sql = `${SELECT_TIME} AND entries.id = :id`;
  const row = database.get<EntryRow<TimeEntry>>(sql, { firmId, id });
  return row ? toEntry(row) : null;
}

export function listUnbilledTime(
  { database, firmId }: FirmContext,
  caseId: string,
  period: PeriodQuery,
): TimeEntry[] {
  const sql = `${SELECT_TIME} AND ${unbilledIn(period)} ORDER BY date, entries.id`;
  return database.all<EntryRow<TimeEntry>>(sql, { ...period, firmId, caseId }).map(toEntry);
}

export function upsertTimeEntry(
  { database, firmId }: FirmContext,
  entry: Omit<TimeEntry, 'invoiceId' | 'updatedAt'>,
): void {
  database.run(
    `INSERT INTO time_entries (id, firmId, caseId, userId, date, minutes, description, billable,
       rateOverride, rate, amount, taskCode, activityCode)
     VALUES (:id, :firmId, :caseId, :userId, :date, :minutes, :description, :billable,
       :rateOverride, :rate, :amount, :taskCode, :activityCode)
     ON CONFLICT (id) DO UPDATE SET caseId = :caseId, date = :date, minutes = :minutes,
       description = :description, billable = :billable, rateOverride = :rateOverride,
       rate = :rate, amount = :amount, taskCode = :taskCode, activityCode = :activityCode
     WHERE firmId = :firmId`,
    { ...entry, firmId, billable: Number(entry.billable) },
  );
}

export function deleteTimeEntry({ database, firmId }: FirmContext, id: string): void {
  database.run('DELETE FROM time_entries WHERE firmId = :firmId AND id = :id', { firmId, id });
}
