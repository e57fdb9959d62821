import type { VNode } from 'preact';

import { Form } from './Form.tsx';
import { Icon } from '../../pages/Icon.tsx';
import { invoicePath } from '../paths.ts';
import type { PortalInvoice } from '../queries.ts';
import type { Visit } from '../visit.ts';

export function InvoiceActions({
  visit,
  invoice,
}: {
  visit: Visit;
  invoice: PortalInvoice;
}): VNode {
  const path = invoicePath(invoice);
  const pay = `Pay ${visit.formats.money(invoice.balance)} by card`;
  return (
    <div class="actions">
      <a class="button outlined" href={`${path}/pdf`} aria-label={`PDF of ${invoice.number}`}>
        <Icon name="download" />
        PDF
      </a>
      {invoice.card === 'payable' && (
        <Form visit={visit} action={`${path}/pay`}>
          <button class="button" aria-label={`${pay} for ${invoice.number}`}>
            {pay}
          </button>
        </Form>
      )}
      {invoice.card === 'processing' && <p class="waiting tone-accent">Payment processing</p>}
    </div>
  );
}
