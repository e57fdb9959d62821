import type { Page, PageQuery } from '@feenote/domain/api/pages';
import type { Payment } from '@feenote/domain/api/payments';

import type { FirmContext } from '../context.ts';
import { allOf } from '../database/conditions.ts';
import { cursorParameters, PAGE_LIMIT, toPage } from '../database/paging.ts';
import { notFound } from '../http/refusal.ts';

type NewRow = Pick<
  Payment,
  'id' | 'invoiceId' | 'amount' | 'date' | 'method' | 'reference' | 'origin'
> &
  Partial<Pick<Payment, 'providerId' | 'reversesId' | 'reversal'>>;

// Only the account that took a payment can refund it, and not while the bank holds the money.
const CAN_REFUND = `origin = 'stripe' AND (dispute IS NULL OR dispute = 'won') AND EXISTS (
  SELECT 1 FROM checkouts JOIN integrations USING (firmId, accountId)
  WHERE checkouts.firmId = payments.firmId AND paymentIntentId = payments.providerId)`;

const AMOUNT_KEPT = `payments.amount +
  (SELECT total(amount) FROM payments AS reversals WHERE reversals.reversesId = payments.id)`;

const SELECT_PAYMENTS = `
  SELECT payments.id, invoiceId, number AS invoiceNumber, clients.name AS clientName, amount, date,
    method, reference, origin, providerId, reversesId, reversal, dispute,
    iif(${CAN_REFUND}, ${AMOUNT_KEPT}, 0) AS refundable
  FROM payments
  JOIN invoices ON invoices.id = invoiceId
  JOIN clients ON clients.id = invoices.clientId`;

export function getPayment({ database, firmId }: FirmContext, id: string): Payment {
  const sql = `${SELECT_PAYMENTS} WHERE payments.firmId = :firmId AND payments.id = :id`;
  const payment = database.get<Payment>(sql, { firmId, id });
  if (!payment) throw notFound('payment');
  return payment;
}

export function findProviderPayment(
  { database, firmId }: FirmContext,
  providerId: string,
): Payment | undefined {
  const sql = `${SELECT_PAYMENTS} WHERE payments.firmId = :firmId AND providerId = :providerId`;
  return database.get<Payment>(sql, { firmId, providerId });
}

export function listPayments(
  { database, firmId }: FirmContext,
  { cursor }: PageQuery,
): Page<Payment> {
  const where = allOf(
    'payments.firmId = :firmId',
    cursor && '(date, payments.id) < (:cursorKey, :cursorId)',
  );
  const rows = database.all<Payment>(
    `${SELECT_PAYMENTS} WHERE ${where} ORDER BY date DESC, payments.id DESC ${PAGE_LIMIT}`,
    { firmId, ...cursorParameters(cursor) },
  );
  return toPage(rows, 'date');
}

export function listPaymentsOfInvoice(
  { database, firmId }: FirmContext,
  invoiceId: string,
): Payment[] {
  return database.all<Payment>(
    `${SELECT_PAYMENTS} WHERE payments.firmId = :firmId AND invoiceId = :invoiceId
     ORDER BY date, payments.id`,
    { firmId, invoiceId },
  );
}

export function insertPayment({ database, firmId }: FirmContext, payment: NewRow): void {
  database.run(
    `INSERT INTO payments (id, firmId, invoiceId, amount, date, method, reference, origin,
       providerId, reversesId, reversal)
     VALUES (:id, :firmId, :invoiceId, :amount, :date, :method, :reference, :origin,
       :providerId, :reversesId, :reversal)`,
    { providerId: null, reversesId: null, reversal: null, ...payment, firmId },
  );
}

export function updateDispute(
  { database, firmId }: FirmContext,
  { id, dispute }: Pick<Payment, 'id' | 'dispute'>,
): void {
  const sql = 'UPDATE payments SET dispute = :dispute WHERE firmId = :firmId AND id = :id';
  database.run(sql, { firmId, id, dispute });
}

export function deletePaymentRow({ database, firmId }: FirmContext, id: string): void {
  database.run('DELETE FROM payments WHERE firmId = :firmId AND id = :id', { firmId, id });
}
