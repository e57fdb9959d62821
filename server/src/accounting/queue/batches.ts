import type { RecordKind } from './enqueue.ts';
import type { FirmContext } from '../../context.ts';
import { newId } from '../../database/ids.ts';
import { retryAt } from '../../jobs/back-off.ts';

/** Records of one kind that are sent together, and stay together until they are through. */
export interface Batch {
  batchId: string;
  kind: RecordKind;
  failures: number;
  recordIds: string[];
}

/** After this many, the fault may lie with one of a batch's records. */
const FAILURES_BEFORE_SPLIT = 3;

const IN_BATCH = 'firmId = :firmId AND batchId = :batchId';
const THIS_RECORD = 'firmId = :firmId AND recordId = :recordId';
const WAITS_FOR_CLIENT = `firmId = :firmId AND kind = 'invoice' AND dueAt IS NULL
  AND (SELECT clientId FROM invoices WHERE id = recordId) = :clientId`;

/** Invoices go before clients, since an invoice brings its own client along. */
export function takeBatch(context: FirmContext, size: number): Batch | undefined {
  return (
    findDueBatch(context) ??
    formBatch(context, 'invoice', size) ??
    formBatch(context, 'client', size)
  );
}

/** A retry may get a replay of an old reply, so such a record gets one more look afterwards. */
export function postponeBatch(context: FirmContext, batch: Batch): void {
  const { database, clock, firmId } = context;
  database.run(
    `UPDATE books_queue SET failures = failures + 1, dueAt = :dueAt, goesAgain = 1
     WHERE ${IN_BATCH}`,
    { firmId, batchId: batch.batchId, dueAt: retryAt(clock(), batch.failures) },
  );
  if (batch.failures + 1 >= FAILURES_BEFORE_SPLIT) splitBatch(context, batch);
}

/** Gives each record a batch of its own, so that a bad one holds up no other. */
export function splitBatch({ database, firmId }: FirmContext, { batchId }: Batch): void {
  const sql = `UPDATE books_queue SET batchId = :prefix || recordId WHERE ${IN_BATCH}`;
  database.run(sql, { firmId, batchId, prefix: newId() });
}

/** A record that was queued again while its batch was under way stays, for a new batch. */
export function dequeue({ database, firmId }: FirmContext, recordId: string): void {
  const record = { firmId, recordId };
  database.run(`DELETE FROM books_queue WHERE ${THIS_RECORD} AND goesAgain = 0`, record);
  database.run(`UPDATE books_queue SET batchId = NULL, failures = 0 WHERE ${THIS_RECORD}`, record);
}

export function waitForClient({ database, firmId }: FirmContext, recordId: string): void {
  database.run(
    `UPDATE books_queue SET dueAt = NULL, batchId = NULL, failures = 0 WHERE ${THIS_RECORD}`,
    { firmId, recordId },
  );
}

export function hasWaitingInvoices({ database, firmId }: FirmContext, clientId: string): boolean {
  const sql = `SELECT 1 FROM books_queue WHERE ${WAITS_FOR_CLIENT}`;
  return database.exists(sql, { firmId, clientId });
}

export function wakeInvoicesOf({ database, clock, firmId }: FirmContext, clientId: string): void {
  const sql = `UPDATE books_queue SET dueAt = :now WHERE ${WAITS_FOR_CLIENT}`;
  database.run(sql, { firmId, clientId, now: clock().toISOString() });
}

export function endBackOff({ database, clock, firmId }: FirmContext): void {
  const sql = 'UPDATE books_queue SET dueAt = :now WHERE firmId = :firmId AND failures > 0';
  database.run(sql, { firmId, now: clock().toISOString() });
}

function findDueBatch({ database, clock, firmId }: FirmContext): Batch | undefined {
  const batch = database.get<Omit<Batch, 'recordIds'>>(
    `SELECT batchId, kind, failures FROM books_queue
     WHERE firmId = :firmId AND batchId IS NOT NULL AND dueAt <= :now ORDER BY failures LIMIT 1`,
    { firmId, now: clock().toISOString() },
  );
  if (!batch) return undefined;
  const rows = database.all<{ recordId: string }>(
    `SELECT recordId FROM books_queue WHERE ${IN_BATCH} ORDER BY recordId`,
    { ...batch, firmId },
  );
  return { ...batch, recordIds: rows.map((row) => row.recordId) };
}

function formBatch(context: FirmContext, kind: RecordKind, size: number): Batch | undefined {
  const { database, clock, firmId } = context;
  database.run(
    `UPDATE books_queue SET batchId = :batchId, goesAgain = 0 WHERE recordId IN (
       SELECT recordId FROM books_queue
       WHERE firmId = :firmId AND kind = :kind AND dueAt <= :now AND batchId IS NULL
       ORDER BY dueAt LIMIT :size)`,
    { firmId, kind, size, batchId: newId(), now: clock().toISOString() },
  );
  return findDueBatch(context);
}
