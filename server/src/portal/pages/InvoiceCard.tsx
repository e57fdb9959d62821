import { invoiceTiming } from '@feenote/domain/billing/invoice-words';
import type { VNode } from 'preact';

import { InvoiceActions } from './InvoiceActions.tsx';
import { StatusBadge } from './StatusBadge.tsx';
import { invoicePath } from '../paths.ts';
import type { PortalInvoice } from '../queries.ts';
import type { Visit } from '../visit.ts';

export function InvoiceCard({ visit, invoice }: { visit: Visit; invoice: PortalInvoice }): VNode {
  const timing = invoiceTiming(invoice, visit.formats);
  return (
    <article class="card stack">
      <a class="row" href={invoicePath(invoice)}>
        <div>
          <h2>{invoice.number}</h2>
          <p class="detail">
            {invoice.caseTitle}
            {timing && ' · '}
            <span class="unbroken">{timing}</span>
          </p>
        </div>
        <div class="row-end">
          <strong>{visit.formats.money(invoice.total)}</strong>
          <StatusBadge invoice={invoice} />
        </div>
      </a>
      <InvoiceActions visit={visit} invoice={invoice} />
    </article>
  );
}
