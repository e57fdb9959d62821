import { isUnpaid } from '@feenote/domain/billing/invoice-state';
import type { VNode } from 'preact';

import { Icon } from '../../pages/Icon.tsx';
import type { PortalInvoice } from '../queries.ts';
import type { Visit } from '../visit.ts';

interface Props {
  visit: Visit;
  /** Those on the page. */
  invoices: PortalInvoice[];
}

/** Shown where an invoice cannot be paid by card. */
export function HowToPay({ visit, invoices }: Props): VNode | null {
  if (!invoices.some(needsAnotherWay)) return null;
  const text = visit.firm.paymentInstructions ?? 'Send the firm a message to arrange payment.';
  return <Instructions title="How to pay" text={text} />;
}

/** Shown where one can. */
export function CardFootnote({ visit, invoices }: Props): VNode | null {
  if (!invoices.some((invoice) => invoice.card === 'payable')) return null;
  const { paymentInstructions } = visit.firm;
  return (
    <>
      <p class="footnote">
        <Icon name="lock" /> Card details go to Stripe, never to the firm.
      </p>
      {paymentInstructions && !invoices.some(needsAnotherWay) && (
        <Instructions title="Other ways to pay" text={paymentInstructions} />
      )}
    </>
  );
}

function Instructions({ title, text }: { title: string; text: string }): VNode {
  return (
    <section class="card">
      <h2 class="label">{title}</h2>
      <p class="written">{text}</p>
    </section>
  );
}

function needsAnotherWay(invoice: PortalInvoice): boolean {
  return isUnpaid(invoice) && invoice.card === 'unavailable';
}
