import { setImmediate as yieldToOthers } from 'node:timers/promises';

import type { DeletionOutlook } from '@feenote/domain/api/deletion';

import { AGENDA } from '../agenda/queries.ts';
import type { FirmContext } from '../context.ts';

type Counts = DeletionOutlook['counts'];

/** The invoices are the issued ones that bill this person's work. */
export function countUserRecords({ database, firmId }: FirmContext, userId: string): Counts {
  const isTheirs = 'firmId = :firmId AND userId = :userId';
  return database.one(
    `SELECT
       (SELECT count(*) FROM time_entries WHERE ${isTheirs}) AS timeEntries,
       (SELECT count(*) FROM expenses WHERE ${isTheirs}) AS expenses,
       (SELECT count(invoiceId) FROM (
          SELECT invoiceId FROM time_entries WHERE ${isTheirs}
          UNION SELECT invoiceId FROM expenses WHERE ${isTheirs})) AS invoices,
       (SELECT count(*) FROM messages WHERE ${isTheirs}) AS messages,
       (SELECT count(*) FROM ${AGENDA} WHERE userId = :userId AND caseId IS NULL) AS tasksAndEvents`,
    { firmId, userId },
  );
}

export function countClientRecords({ database, firmId }: FirmContext, clientId: string): Counts {
  const isTheirs = 'firmId = :firmId AND clientId = :clientId';
  const isOnTheirCase = `caseId IN (SELECT id FROM cases WHERE ${isTheirs})`;
  return database.one(
    `SELECT
       (SELECT count(*) FROM time_entries WHERE ${isOnTheirCase}) AS timeEntries,
       (SELECT count(*) FROM expenses WHERE ${isOnTheirCase}) AS expenses,
       (SELECT count(*) FROM invoices WHERE ${isTheirs}) AS invoices,
       (SELECT count(*) FROM messages WHERE ${isTheirs}) AS messages,
       (SELECT count(*) FROM tasks WHERE ${isOnTheirCase})
         + (SELECT count(*) FROM events WHERE ${isOnTheirCase}) AS tasksAndEvents`,
    { firmId, clientId },
  );
}

/** Counts the work of one person at a time, so that other requests run in between. */
export async function countFirmRecords({ database, firmId }: FirmContext): Promise<Counts> {
  const counts = database.one<Counts>(
    `SELECT 0 AS timeEntries, 0 AS expenses, 0 AS tasksAndEvents,
       (SELECT count(*) FROM invoices WHERE firmId = :firmId) AS invoices,
       (SELECT count(*) FROM messages
        WHERE clientId IN (SELECT id FROM clients WHERE firmId = :firmId)) AS messages`,
    { firmId },
  );
  const team = database.all<object>('SELECT id FROM users WHERE firmId = :firmId', { firmId });
  for (const user of team) {
    const work = database.one<Pick<Counts, 'timeEntries' | 'expenses' | 'tasksAndEvents'>>(
      `SELECT
         (SELECT count(*) FROM time_entries WHERE userId = :id) AS timeEntries,
         (SELECT count(*) FROM expenses WHERE userId = :id) AS expenses,
         (SELECT count(caseId) FROM ${AGENDA} WHERE userId = :id) AS tasksAndEvents`,
      user,
    );
    counts.timeEntries += work.timeEntries;
    counts.expenses += work.expenses;
    counts.tasksAndEvents += work.tasksAndEvents;
    await yieldToOthers();
  }
  return counts;
}

export function hasBilling({ timeEntries, expenses, invoices }: Counts): boolean {
  return timeEntries + expenses + invoices > 0;
}
