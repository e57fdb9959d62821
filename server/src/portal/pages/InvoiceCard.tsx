import { invoiceTiming } from '@feenote/domain/billing/invoice-words';
import type { VNode } from 'preact';

import { InvoiceActions } from './InvoiceActions.tsx';
import { StatusBadge } from './StatusBadge.tsx';
import { invoicePath } from '../paths.ts';
import type { PortalInvoice } from '../queries.ts';
import type { Visit } from '../visit.ts';

export function InvoiceCard({ visit, invoice }: { visit: Visit; invoice: PortalInvoice }): VNode {
  const timing = timingForClient(invoice, visit);
  return (
    <article class="card stack">
      <a class="summary" href={invoicePath(invoice)}>
        <div class="row">
          <h2>{invoice.number}</h2>
          <strong class="row-end">{visit.formats.money(invoice.total)}</strong>
        </div>
        <div class="row">
          <p class="dotted">
            <span>{invoice.caseTitle}</span> {timing && <span>{timing}</span>}
          </p>
          <StatusBadge invoice={invoice} />
        </div>
      </a>
      <InvoiceActions visit={visit} invoice={invoice} />
    </article>
  );
}

/** The firm's words for an excess, "to return", would read as the client's duty. */
function timingForClient(invoice: PortalInvoice, { formats }: Visit): string | null {
  if (invoice.excess > 0) return `${formats.money(invoice.excess)} owed to you`;
  return invoiceTiming(invoice, formats);
}
