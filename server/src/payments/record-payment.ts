import type { InvoiceSummary } from '@feenote/domain/api/invoices';
import type { NewPayment, Payment } from '@feenote/domain/api/payments';

import { logActivity } from '../activity/queries.ts';
import type { UserContext } from '../context.ts';
import { getPayment, insertPayment } from './queries.ts';
import { recountInvoice } from './recount-invoice.ts';
import { isRepeatedCreate, newId } from '../database/ids.ts';
import { firmFormats } from '../firm/formats.ts';
import { brokenRule, wrongState } from '../http/refusal.ts';
import { getInvoiceSummary } from '../invoices/queries.ts';

export function recordPayment(
  context: UserContext,
  invoiceId: string,
  { id = newId(), ...fields }: NewPayment,
): Payment {
  return context.database.transaction(() => {
    const invoice = getInvoiceSummary(context, invoiceId);
    if (!isRepeatedCreate(context, 'payments', id)) {
      checkCanTake(context, invoice, fields.amount);
      insertPayment(context, { ...fields, id, invoiceId, origin: 'manual' });
      recountInvoice(context, invoiceId);
      logActivity(context, 'created', 'payment', id);
    }
    return getPayment(context, id);
  });
}

function checkCanTake(context: UserContext, invoice: InvoiceSummary, amount: number): void {
  if (invoice.status === 'draft') throw wrongState('draft', 'Finalize this invoice first.');
  if (invoice.status === 'void') throw wrongState('void', 'This invoice is void.');
  if (amount > invoice.balance) {
    const balance = firmFormats(context).money(invoice.balance);
    throw brokenRule('amount', `That is more than the balance of ${balance}.`);
  }
}
