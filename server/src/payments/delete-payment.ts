import { logActivity } from '../activity/queries.ts';
import type { UserContext } from '../context.ts';
import { deletePaymentRow, getPayment } from './queries.ts';
import { recountInvoice } from './recount-invoice.ts';

export function deletePayment(context: UserContext, id: string): void {
  context.database.transaction(() => {
    const { invoiceId } = getPayment(context, id);
    deletePaymentRow(context, id);
    recountInvoice(context, invoiceId);
    logActivity(context, 'deleted', 'payment', id);
  });
}
