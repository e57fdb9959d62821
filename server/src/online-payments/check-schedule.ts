import { uniq } from 'es-toolkit';

import type { FirmContext, Parts } from '../context.ts';
import { type Checkout, OF_CONNECTED_ACCOUNT, SELECT_CHECKOUTS } from './checkout-queries.ts';
import { retryAt } from '../jobs/back-off.ts';

// When Stripe is next asked about each checkout. To flag one is to make it due now.

const FLAG = 'UPDATE checkouts SET checkAt = :now, checks = 0';
const THIS_CHECKOUT = 'firmId = :firmId AND sessionId = :sessionId';

export function flagCheckout({ database, clock, firmId }: FirmContext, sessionId: string): void {
  database.run(`${FLAG} WHERE ${THIS_CHECKOUT}`, { firmId, sessionId, now: clock().toISOString() });
}

/** Call it in the transaction that changes a balance. The check expires a page for the old sum. */
export function flagOpenCheckout(
  { database, clock, firmId }: FirmContext,
  invoiceId: string,
): void {
  const sql = `${FLAG} WHERE firmId = :firmId AND invoiceId = :invoiceId AND status = 'open'`;
  database.run(sql, { firmId, invoiceId, now: clock().toISOString() });
}

/** Books the next check before this one is made, so that no failure or crash can lose it. */
export function bookNextCheck({ database, clock, firmId }: FirmContext, sessionId: string): void {
  const { checks } = database.one<{ checks: number }>(
    `SELECT checks FROM checkouts WHERE ${THIS_CHECKOUT}`,
    { firmId, sessionId },
  );
  database.run(
    `UPDATE checkouts SET checkAt = :checkAt, checks = checks + 1 WHERE ${THIS_CHECKOUT}`,
    { firmId, sessionId, checkAt: retryAt(clock(), checks) },
  );
}

/** Leaves a checkout due if it was flagged again while Stripe was being asked. */
export function cancelNextCheck({ database, firmId }: FirmContext, sessionId: string): void {
  const sql = `UPDATE checkouts SET checkAt = NULL WHERE ${THIS_CHECKOUT} AND checks > 0`;
  database.run(sql, { firmId, sessionId });
}

export function listDueCheckouts({ database, clock, firmId }: FirmContext): Checkout[] {
  return database.all<Checkout>(
    `${SELECT_CHECKOUTS} INDEXED BY checkouts_due
     WHERE checkAt <= :now AND ${OF_CONNECTED_ACCOUNT} ORDER BY checkAt`,
    { firmId, now: clock().toISOString() },
  );
}

/** Runs every second, and reads only the due ends of two indexes. */
export function listFirmsToCheck({ database, clock, stripe }: Parts): string[] {
  const rows = database.all<{ firmId: string }>(
    `SELECT firmId FROM integrations
     WHERE kind = 'payments' AND syncAt <= :now AND testMode = :testMode
     UNION ALL
     SELECT firmId FROM checkouts CROSS JOIN integrations USING (firmId, accountId)
     WHERE checkAt <= :now AND kind = 'payments' AND testMode = :testMode AND blocked = 0`,
    { now: clock().toISOString(), testMode: Number(stripe.testMode) },
  );
  return uniq(rows.map((row) => row.firmId));
}
