import type { Page } from '@feenote/domain/api/pages';
import type { VNode } from 'preact';

import { EmptyState } from './EmptyState.tsx';
import { InvoiceCard } from './InvoiceCard.tsx';
import { CardFootnote, HowToPay } from './PaymentWays.tsx';
import { PortalPage } from './PortalPage.tsx';
import { TestMode } from './TestMode.tsx';
import { invoicesPath } from '../paths.ts';
import type { PortalInvoice } from '../queries.ts';
import type { Visit } from '../visit.ts';

export function InvoicesPage({ visit, page }: { visit: Visit; page: Page<PortalInvoice> }): VNode {
  const { client, formats, stripe } = visit;
  return (
    <PortalPage visit={visit} title="Invoices">
      {stripe.testMode && <TestMode />}
      <section class="card">
        <h2 class="label">Your balance</h2>
        <p class="figure">{formats.money(client.balance)}</p>
        {client.balance === 0 && <p class="detail">You have nothing to pay.</p>}
      </section>
      <HowToPay visit={visit} invoices={page.items} />
      {page.items.length === 0 && (
        <EmptyState
          icon="document"
          title="No invoices yet"
          text="Each invoice appears here as soon as the firm issues it."
        />
      )}
      {page.items.map((invoice) => (
        <InvoiceCard key={invoice.id} visit={visit} invoice={invoice} />
      ))}
      {page.nextCursor && (
        <a class="button outlined" href={`${invoicesPath(client.id)}?cursor=${page.nextCursor}`}>
          More invoices
        </a>
      )}
      <CardFootnote visit={visit} invoices={page.items} />
    </PortalPage>
  );
}
