import { toFaceValue, toMinorUnits } from '@feenote/domain/currency';
import { uniq } from 'es-toolkit';
import { z } from 'zod';

import type { Company, QuickBooksApi } from './api.ts';
import { createAll } from './create-all.ts';
import { retryIfStale } from './faults.ts';
import { linkedIds, linksSchema } from './links.ts';
import { readMapping } from './mapping.ts';
import { selectIn } from './query.ts';
import { markerIn, noteFor, shorten } from './text.ts';
import { BooksError } from '../books-error.ts';
import type { Mapping, Outcomes } from '../provider.ts';
import type { BooksInvoice, BooksPayment, OurPayment } from '../records.ts';

const LONGEST_REFERENCE = 21;

const PAYMENT = {
  name: 'Payment',
  schema: z.object({
    Id: z.string(),
    SyncToken: z.string(),
    TxnDate: z.iso.date(),
    TotalAmt: z.number(),
    UnappliedAmt: z.number().default(0),
    PaymentRefNum: z.string().default(''),
    PrivateNote: z.string().optional(),
    Line: z.array(z.object({ Amount: z.number(), LinkedTxn: linksSchema })).default([]),
  }),
};
type Row = z.infer<typeof PAYMENT.schema>;

const DELETED_PAYMENT = { name: 'Payment', schema: z.object({ status: z.literal('Deleted') }) };

export async function readPayments(
  { api, currency }: Company,
  invoices: BooksInvoice[],
): Promise<BooksPayment[]> {
  const invoiceIds = new Set(invoices.map((invoice) => invoice.id));
  const paymentIds = uniq(invoices.flatMap((invoice) => invoice.paymentIds));
  const rows = await selectIn(api, PAYMENT, 'Id', paymentIds);
  return rows.flatMap((row) =>
    [...cashByInvoice(row, currency)]
      .filter(([invoiceId, amount]) => invoiceIds.has(invoiceId) && amount > 0)
      .map(([invoiceId, amount]) => readPayment(row, invoiceId, amount)),
  );
}

export async function createPayments(
  { api, currency }: Company,
  payments: OurPayment[],
  stored: Mapping,
  requestId: string,
): Outcomes<BooksPayment> {
  const { depositAccountId } = readMapping(stored);
  return createAll(api, payments, requestId, {
    entity: PAYMENT,
    write: (payment) => writePayment(payment, depositAccountId, currency),
    read: (row, { invoiceId }) =>
      readPayment(row, invoiceId, cashByInvoice(row, currency).get(invoiceId) ?? 0),
  });
}

export function deletePayment(api: QuickBooksApi, id: string): Promise<void> {
  return retryIfStale(async () => {
    const [current] = await selectIn(api, PAYMENT, 'Id', [id]);
    if (!current) return;
    if (current.Line.length > 1) {
      throw new BooksError(
        'person',
        'It now covers more than this invoice. Take it off this one there.',
      );
    }
    const body = { Id: id, SyncToken: current.SyncToken };
    await api.save(DELETED_PAYMENT, body, { operation: 'delete' });
  });
}

function writePayment(payment: OurPayment, depositAccountId: string, currency: string): object {
  const amount = toFaceValue(payment.amount, currency);
  return {
    CustomerRef: { value: payment.customerId },
    CurrencyRef: { value: currency },
    DepositToAccountRef: { value: depositAccountId },
    TxnDate: payment.date,
    TotalAmt: amount,
    PaymentRefNum: shorten(payment.reference, LONGEST_REFERENCE),
    PrivateNote: `${noteFor(payment.marker)} ${payment.reference}`.trim(),
    Line: [{ Amount: amount, LinkedTxn: [{ TxnId: payment.invoiceId, TxnType: 'Invoice' }] }],
  };
}

/** A payment also applies credit memos, so its lines count only as far as its cash reaches. */
function cashByInvoice(row: Row, currency: string): Map<string, number> {
  const cash = new Map<string, number>();
  let left = toMinorUnits(row.TotalAmt, currency) - toMinorUnits(row.UnappliedAmt, currency);
  for (const line of row.Line) {
    const [invoiceId] = linkedIds(line.LinkedTxn, 'Invoice');
    if (!invoiceId) continue;
    const amount = Math.min(left, toMinorUnits(line.Amount, currency));
    cash.set(invoiceId, (cash.get(invoiceId) ?? 0) + amount);
    left -= amount;
  }
  return cash;
}

function readPayment(row: Row, invoiceId: string, amount: number): BooksPayment {
  const marker = markerIn(row.PrivateNote);
  return { id: row.Id, marker, invoiceId, amount, date: row.TxnDate, reference: row.PaymentRefNum };
}
