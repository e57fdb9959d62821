import type { Page, PageQuery } from '@feenote/domain/api/pages';
import type { Payment } from '@feenote/domain/api/payments';

import type { FirmContext } from '../context.ts';
import { allOf } from '../database/conditions.ts';
import { cursorParameters, PAGE_LIMIT, toPage } from '../database/paging.ts';
import { notFound } from '../http/refusal.ts';

const SELECT_PAYMENTS = `
  SELECT payments.id, invoiceId, number AS invoiceNumber, clients.name AS clientName, amount, date,
    method, reference
  FROM payments
  JOIN invoices ON invoices.id = invoiceId
  JOIN clients ON clients.id = invoices.clientId`;

export function getPayment({ database, firmId }: FirmContext, id: string): Payment {
  const sql = `${SELECT_PAYMENTS} WHERE payments.firmId = :firmId AND payments.id = :id`;
  const payment = database.get<Payment>(sql, { firmId, id });
  if (!payment) throw notFound('payment');
  return payment;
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

export function insertPayment(
  { database, firmId }: FirmContext,
  payment: Omit<Payment, 'invoiceNumber' | 'clientName'>,
): void {
  database.run(
    `INSERT INTO payments (id, firmId, invoiceId, amount, date, method, reference)
     VALUES (:id, :firmId, :invoiceId, :amount, :date, :method, :reference)`,
    { ...payment, firmId },
  );
}

export function deletePaymentRow({ database, firmId }: FirmContext, id: string): void {
  database.run('DELETE FROM payments WHERE firmId = :firmId AND id = :id', { firmId, id });
}
