import type { VNode } from 'preact';

import { Notice } from '../../pages/Notice.tsx';
import { invoicePath } from '../paths.ts';
import type { PortalInvoice } from '../queries.ts';
import type { Visit } from '../visit.ts';

/** What a client is told on coming back from the checkout. */
export function PaymentOutcome({
  visit,
  invoice,
}: {
  visit: Visit;
  invoice: PortalInvoice;
}): VNode {
  if (invoice.excess > 0) {
    const text = `The firm’s records show ${visit.formats.money(invoice.excess)} owed back to you.`;
    return <Notice tone="caution" title="More was paid than was due" text={text} />;
  }
  if (invoice.status === 'paid') {
    return <Notice tone="good" title="Thank you" text={`${invoice.number} is paid in full.`} />;
  }
  if (invoice.status === 'void') {
    return <Notice tone="accent" title="This invoice is void" text="There is nothing to pay." />;
  }
  if (invoice.card === 'processing') {
    const text = 'This can take a few days. You will get a receipt by e-mail once it clears.';
    return <Notice tone="accent" title="Your payment is processing" text={text} />;
  }
  return (
    <Notice
      tone="accent"
      title="Payment not confirmed yet"
      text="If you have just paid, do not pay again. It can take a few minutes to show here."
    >
      <a class="button outlined" href={`${invoicePath(invoice)}/return`}>
        Check again
      </a>
    </Notice>
  );
}
