import type { InvoiceSummary } from '@feenote/domain/api/invoices';
import type { Payment } from '@feenote/domain/api/payments';
import type { Formats } from '@feenote/domain/formats';

import { getClient } from '../clients/queries.ts';
import type { FirmContext } from '../context.ts';
import { firmFormats } from '../firm/formats.ts';
import { getInvoiceSummary } from '../invoices/queries.ts';
import { queueMail, queueMailToAdmins } from '../mail/queue.ts';

const DISPUTE_NEWS = {
  open: {
    headline: 'Payment disputed',
    detail: 'is disputed. Answer in your Stripe Dashboard before the deadline shown there.',
  },
  won: { headline: 'Dispute won', detail: 'is no longer disputed. You keep the money.' },
  lost: {
    headline: 'Dispute lost',
    detail: 'was charged back. The invoice shows what is owed now.',
  },
};

/** Just after a restore the invoice may lack other payments, so its balance is not quoted. */
export function mailReceipt(
  context: FirmContext,
  payment: Payment,
  { isAfterRestore }: { isAfterRestore: boolean },
): void {
  const invoice = getInvoiceSummary(context, payment.invoiceId);
  const { id: clientId, email } = getClient(context, invoice.clientId);
  if (!email) return;

  const formats = firmFormats(context);
  const letter = {
    to: email,
    subject: `Receipt for invoice ${payment.invoiceNumber}`,
    paragraphs: [
      `Thank you. We received your payment of ${formats.money(payment.amount)} for invoice ` +
        `${payment.invoiceNumber} on ${formats.day(payment.date)}.`,
      ...(isAfterRestore ? [] : [standingOf(invoice, formats)]),
    ],
    footnote: context.stripe.testMode
      ? 'This was a test payment. No money was moved.'
      : `Payment reference: ${payment.providerId}`,
  };
  queueMail(context, { clientId }, letter);
}

export function mailDisputeNews(
  context: FirmContext,
  payment: Payment,
  outcome: keyof typeof DISPUTE_NEWS,
): void {
  const { headline, detail } = DISPUTE_NEWS[outcome];
  const amount = firmFormats(context).money(payment.amount);
  const text = `The card payment of ${amount} for invoice ${payment.invoiceNumber} ${detail}`;
  tellAdmins(context, `${headline}: invoice ${payment.invoiceNumber}`, [text]);
}

export function mailRefundFailed(context: FirmContext, refund: Payment): void {
  const amount = firmFormats(context).money(-refund.amount);
  tellAdmins(context, `Refund failed: invoice ${refund.invoiceNumber}`, [
    `The refund of ${amount} for invoice ${refund.invoiceNumber} did not reach the client.`,
    'The money is back in your Stripe account, and the invoice counts it as paid again.',
  ]);
}

export function mailConnectionBlocked(context: FirmContext, reason: string): void {
  tellAdmins(context, 'Clients cannot pay by card', [
    reason,
    'Once that is mended, open Settings > Integrations in Feenote, and sync or connect again.',
  ]);
}

export function mailTestPaymentsRemoved(context: FirmContext, payments: Payment[]): void {
  const { money } = firmFormats(context);
  tellAdmins(context, 'Test payments were removed', [
    'Feenote now takes real card payments. These test payments moved no money, so they no ' +
      'longer count:',
    ...payments.map(({ amount, invoiceNumber }) => `${money(amount)} on invoice ${invoiceNumber}`),
    'Void any of these invoices that was itself only a test.',
  ]);
}

function tellAdmins(context: FirmContext, subject: string, paragraphs: string[]): void {
  queueMailToAdmins(context, {}, { subject, paragraphs });
}

function standingOf({ balance, excess }: InvoiceSummary, { money }: Formats): string {
  if (excess > 0) return `You have paid ${money(excess)} more than is owed on this invoice.`;
  return balance > 0 ? `${money(balance)} remains to be paid.` : 'The invoice is paid in full.';
}
