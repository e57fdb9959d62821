import type { InvoiceSummary } from '@feenote/domain/api/invoices';

import type { SyncContext } from './context.ts';
import { saveAccountingRef } from './links.ts';
import { listPaymentsOfInvoice } from '../../payments/queries.ts';
import type { Finding } from '../problems/causes.ts';
import { answerTo, listAnswered, saveFindings } from '../problems/findings.ts';
import { moneyReturned, reversal } from '../problems/payment-findings.ts';
import { dequeue } from '../queue/batches.ts';
import { queueInvoice } from '../queue/enqueue.ts';

/** Ends this look at an invoice: what was found replaces its problems, and it leaves the queue. */
export function concludeInvoice(
  context: SyncContext,
  { id, clientId }: InvoiceSummary,
  findings: Finding[],
): void {
  context.database.transaction(() => {
    const problems = [...findings, ...findReversals(context, id)];
    saveFindings(context, { clientId, invoiceId: id }, problems);
    if (isToBeSentAgain(context, id, findings)) {
      // A new batch means a new request id, so the books cannot replay their first reply.
      queueInvoice(context, id);
      saveAccountingRef(context, id, null);
    }
    dequeue(context, id);
  });
}

function isToBeSentAgain(context: SyncContext, invoiceId: string, findings: Finding[]): boolean {
  const deletion = findings.find(({ cause }) => cause === 'invoiceDeleted');
  return deletion !== undefined && answerTo(context, invoiceId, deletion) === 'sendAgain';
}

/** How money that went back is booked is the bookkeeper's choice, so it is listed and not sent. */
function findReversals(context: SyncContext, invoiceId: string): Finding[] {
  const standing = listPaymentsOfInvoice(context, invoiceId).flatMap((row) =>
    row.reversal ? reversal(context, row.reversal, row) : [],
  );
  const undone = listAnswered(context, invoiceId)
    .filter(({ cause }) => cause === 'refund' || cause === 'dispute')
    .filter((tickedOff) => !standing.some(({ subject }) => subject === tickedOff.subject))
    .map(({ subject, amount }) => moneyReturned(context, subject, amount));
  return [...standing, ...undone];
}
