import type { Invoice } from '@feenote/domain/api/invoices';
import { canVoid } from '@feenote/domain/billing/invoice-state';

import { queueInvoice } from '../accounting/queue/enqueue.ts';
import { logActivity } from '../activity/queries.ts';
import type { UserContext } from '../context.ts';
import { getInvoice, getInvoiceSummary } from './queries.ts';
import { updateStanding } from './write-queries.ts';
import { freeEntries } from '../entries/invoice-links.ts';
import { wrongState } from '../http/refusal.ts';
import { flagOpenCheckout } from '../online-payments/check-schedule.ts';

/** Keeps the number, and frees the entries and any flat fee to be billed again. */
export function voidInvoice(context: UserContext, id: string): Invoice {
  return context.database.transaction(() => {
    const invoice = getInvoiceSummary(context, id);
    if (invoice.status === 'void') return getInvoice(context, id);
    if (invoice.status === 'draft') {
      throw wrongState('draft', 'A draft cannot be voided. Delete it instead.');
    }
    if (!canVoid(invoice)) {
      throw wrongState('paid', 'Delete or refund this invoice’s payments before you void it.');
    }

    updateStanding(context, { ...invoice, status: 'void' });
    freeEntries(context, id);
    flagOpenCheckout(context, id);
    queueInvoice(context, id);
    logActivity(context, 'voided', 'invoice', id);
    return getInvoice(context, id);
  });
}
