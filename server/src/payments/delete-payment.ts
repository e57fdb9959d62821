import { logActivity } from '../activity/queries.ts';
import type { UserContext } from '../context.ts';
import { deletePaymentRow, getPayment } from './queries.ts';
import { recountInvoice } from './recount-invoice.ts';
import { wrongState } from '../http/refusal.ts';

export function deletePayment(context: UserContext, id: string): void {
  context.database.transaction(() => {
    const { invoiceId, origin } = getPayment(context, id);
    if (origin !== 'manual') {
      throw wrongState('not_manual', 'Only a payment that was typed in can be deleted.');
    }
    deletePaymentRow(context, id);
    recountInvoice(context, invoiceId);
    logActivity(context, 'deleted', 'payment', id);
  });
}
