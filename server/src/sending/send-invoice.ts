import type { InvoiceSummary, Sending } from '@feenote/domain/api/invoices';
import type { NewSending } from '@feenote/domain/api/sending';
import { subHours } from 'date-fns/subHours';
import { uniq } from 'es-toolkit';

import { attachInvoice, writeCoverLetter } from './letters.ts';
import { countSendingsSince, getSending, insertSending } from './queries.ts';
import { logActivity } from '../activity/queries.ts';
import type { UserContext } from '../context.ts';
import { isRepeatedCreate, newId } from '../database/ids.ts';
import { tooOften, wrongState } from '../http/refusal.ts';
import { getInvoiceSummary } from '../invoices/queries.ts';
import { queueMail } from '../mail/queue.ts';

const MOST_IN_HOUR = 10;

/** The files are drawn now, so a mail that has to wait still holds the invoice as it was sent. */
export async function sendInvoice(
  context: UserContext,
  invoiceId: string,
  { id = newId(), formats: chosen = ['pdf'], ...wording }: NewSending,
): Promise<Sending> {
  const isRepeated = (): boolean => isRepeatedCreate(context, 'invoice_sendings', id);
  if (isRepeated()) return getSending(context, invoiceId, id);
  const { clientId } = getSendable(context, invoiceId);
  const formats = uniq(chosen);
  const attachments = await attachInvoice(context, invoiceId, formats);

  // A retry or a void may have arrived while the files were drawn.
  context.database.transaction(() => {
    if (isRepeated()) return;
    const letter = writeCoverLetter(context, getSendable(context, invoiceId), wording);
    insertSending(context, { id, invoiceId, clientId, to: letter.to, formats });
    queueMail(context, { clientId, sendingId: id }, { ...letter, attachments });
    logActivity(context, 'sent', 'invoice', invoiceId);
  });
  return getSending(context, invoiceId, id);
}

function getSendable(context: UserContext, id: string): InvoiceSummary {
  const invoice = getInvoiceSummary(context, id);
  if (invoice.status === 'draft') throw wrongState('draft', 'Finalize this draft to send it.');
  if (invoice.status === 'void') throw wrongState('void', 'A void invoice cannot be sent.');
  if (countSendingsSince(context, id, subHours(context.clock(), 1)) >= MOST_IN_HOUR) {
    const message = `An invoice can be mailed ${MOST_IN_HOUR} times an hour. Try again later.`;
    throw tooOften('too_many_sendings', message);
  }
  return invoice;
}
