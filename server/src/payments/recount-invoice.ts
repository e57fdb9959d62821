import { totalAmount } from '@feenote/domain/billing/amounts';
import { issuedStatus } from '@feenote/domain/billing/invoice-state';

import { queueInvoice } from '../accounting/queue/enqueue.ts';
import type { FirmContext } from '../context.ts';
import { listPaymentsOfInvoice } from './queries.ts';
import { getInvoiceSummary } from '../invoices/queries.ts';
import { updateStanding } from '../invoices/write-queries.ts';
import { flagOpenCheckout } from '../online-payments/check-schedule.ts';

/** Brings an invoice's paid sum and status in step with its payments. A void one stays void. */
export function recountInvoice(context: FirmContext, id: string): void {
  const invoice = getInvoiceSummary(context, id);
  const paid = totalAmount(listPaymentsOfInvoice(context, id));
  const status = invoice.status === 'void' ? 'void' : issuedStatus(invoice.total, paid);
  updateStanding(context, { id, paid, status });
  flagOpenCheckout(context, id);
  queueInvoice(context, id);
}
