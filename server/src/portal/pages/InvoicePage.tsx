import { paymentName } from '@feenote/domain/api/payments';
import type { ComponentChildren, VNode } from 'preact';

import { InvoiceActions } from './InvoiceActions.tsx';
import { CardFootnote, HowToPay } from './PaymentWays.tsx';
import { PortalPage } from './PortalPage.tsx';
import { StatusBadge } from './StatusBadge.tsx';
import { TestMode } from './TestMode.tsx';
import { Icon } from '../../pages/Icon.tsx';
import { listPaymentsOfInvoice } from '../../payments/queries.ts';
import { invoicesPath } from '../paths.ts';
import type { PortalInvoice } from '../queries.ts';
import type { Visit } from '../visit.ts';

interface Props {
  visit: Visit;
  invoice: PortalInvoice;
  /** A notice of what has just happened. */
  children?: ComponentChildren;
}

export function InvoicePage({ visit, invoice, children }: Props): VNode {
  return (
    <PortalPage visit={visit} tab="Invoices" title={`Invoice ${invoice.number}`}>
      {visit.stripe.testMode && <TestMode />}
      {children}
      <section class="card stack">
        <div>
          <div class="row">
            <h2 class="label">Balance of {invoice.number}</h2>
            <StatusBadge invoice={invoice} />
          </div>
          <p class="figure">{visit.formats.money(invoice.balance)}</p>
          <p class="detail">{invoice.caseTitle}</p>
        </div>
        <Facts visit={visit} invoice={invoice} />
        <InvoiceActions visit={visit} invoice={invoice} />
      </section>
      <HowToPay visit={visit} invoices={[invoice]} />
      <CardFootnote visit={visit} invoices={[invoice]} />
      <a class="button outlined" href={invoicesPath(visit.client.id)}>
        <Icon name="back" />
        All invoices
      </a>
    </PortalPage>
  );
}

function Facts({ visit, invoice }: Props): VNode {
  const { day, money, shortDay } = visit.formats;
  return (
    <dl class="facts">
      {invoice.issueDate && <Fact label="Issued" value={day(invoice.issueDate)} />}
      {invoice.status !== 'void' && <Fact label="Due" value={day(invoice.dueDate)} />}
      <Fact label="Total" value={money(invoice.total)} />
      {listPaymentsOfInvoice(visit, invoice.id).map((payment) => (
        <Fact
          key={payment.id}
          label={`${paymentName(payment)}, ${shortDay(payment.date)}`}
          value={money(-payment.amount)}
        />
      ))}
      {invoice.excess > 0 && <Fact label="Owed to you" value={money(invoice.excess)} />}
    </dl>
  );
}

function Fact({ label, value }: { label: string; value: string }): VNode {
  return (
    <div class="row">
      <dt class="quiet">{label}</dt>
      <dd class="row-end">{value}</dd>
    </div>
  );
}
