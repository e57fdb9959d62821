import type { Accounting } from '@feenote/domain/api/accounting';

import type { FirmContext, Parts } from '../../context.ts';

type Counts = Pick<Accounting, 'syncedCount' | 'waitingCount' | 'failedCount'>;

/** After a failure, a firm's queue waits for its next pull, which is due when the back-off ends. */
export function listFirmsToSync({ database, clock }: Parts): string[] {
  const firms = database.all<{ firmId: string }>(
    `SELECT firmId FROM integrations JOIN books_setups USING (firmId, provider, accountId)
     WHERE mapping IS NOT NULL AND blocked = 0 AND coalesce(pausedUntil, :now) <= :now
       AND (syncAt <= :now OR failures = 0 AND EXISTS (
         SELECT 1 FROM books_queue
         WHERE firmId = integrations.firmId AND kind IN ('client', 'invoice') AND dueAt <= :now))`,
    { now: clock().toISOString() },
  );
  return firms.map((firm) => firm.firmId);
}

export function findQueued(
  { database, firmId }: FirmContext,
  recordId: string,
): { waitsForClient: boolean } | undefined {
  const sql = 'SELECT dueAt FROM books_queue WHERE firmId = :firmId AND recordId = :recordId';
  const row = database.get<{ dueAt: string | null }>(sql, { firmId, recordId });
  return row && { waitsForClient: row.dueAt === null };
}

export function findNextRetry({ database, firmId }: FirmContext): string | null {
  const sql = 'SELECT min(dueAt) AS dueAt FROM books_queue WHERE firmId = :firmId AND failures > 0';
  return database.one<{ dueAt: string | null }>(sql, { firmId }).dueAt;
}

export function countRecords({ database, firmId }: FirmContext): Counts {
  return database.one<Counts>(
    `SELECT
       (SELECT count(*) FROM clients WHERE firmId = :firmId AND accountingRef IS NOT NULL) +
       (SELECT count(*) FROM invoices WHERE firmId = :firmId AND accountingRef IS NOT NULL) +
       (SELECT count(*) FROM books_payments WHERE firmId = :firmId) AS syncedCount,
       (SELECT count(*) FROM books_queue WHERE firmId = :firmId) AS waitingCount,
       (SELECT count(*) FROM books_problems
        WHERE firmId = :firmId AND kind = 'failed' AND answer IS NULL) AS failedCount`,
    { firmId },
  );
}
