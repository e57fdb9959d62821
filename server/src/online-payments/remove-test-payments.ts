import type { Payment } from '@feenote/domain/api/payments';

import { removeCharge } from './ledger.ts';
import { mailTestPaymentsRemoved } from './letters.ts';
import type { FirmContext, Parts } from '../context.ts';
import { findProviderPayment } from '../payments/queries.ts';

const IN_TEST_MODE = `accountId GLOB '* test'`;

/** The firms that tried card payments out before the server went live. */
export function listFirmsGoneLive({ database, stripe }: Parts): string[] {
  if (stripe.testMode) return [];
  const sql = `SELECT DISTINCT firmId FROM checkouts INDEXED BY checkouts_in_test_mode
    WHERE ${IN_TEST_MODE}`;
  return database.all<{ firmId: string }>(sql).map((row) => row.firmId);
}

/** They moved no money, so their invoices are owed again, here and in the books. */
export function removeTestPayments(context: FirmContext): void {
  const { database, firmId } = context;
  database.transaction(() => {
    const payments = listTestPayments(context);
    for (const payment of payments) removeCharge(context, payment);
    database.run(`DELETE FROM checkouts WHERE firmId = :firmId AND ${IN_TEST_MODE}`, { firmId });
    if (payments.length > 0) mailTestPaymentsRemoved(context, payments);
  });
}

function listTestPayments(context: FirmContext): Payment[] {
  const paid = context.database.all<{ paymentIntentId: string }>(
    `SELECT paymentIntentId FROM checkouts
     WHERE firmId = :firmId AND ${IN_TEST_MODE} AND status = 'paid'`,
    { firmId: context.firmId },
  );
  return paid.flatMap(({ paymentIntentId }) => findProviderPayment(context, paymentIntentId) ?? []);
}
