import { toFaceValue } from '@feenote/domain/currency';
import { createFormats } from '@feenote/domain/formats';
import { sumBy } from 'es-toolkit';
import type { VNode } from 'preact';

import type { Company, CompanyInvoice } from '../stand-ins/books/books-stand-in.ts';

const INVOICES_SHOWN = 10;

const formats = createFormats('en-US', 'USD');

interface Props {
  company: Company;
  /** Where its forms are sent. */
  path: string;
}

export function CompanyBooks({ company, path }: Props): VNode {
  const invoices = company.invoices().toReversed();
  const receivable = formats.money(sumBy(invoices, (invoice) => invoice.balance));
  return (
    <>
      <div class="control wide">
        <div>
          <h3>{company.name}</h3>
          <p class="quiet">{`${receivable} receivable`}</p>
          <p id={`payments-${company.id}`} class="done">
            The payment is entered. Sync now brings it into Feenote.
          </p>
        </div>
      </div>
      {invoices.slice(0, INVOICES_SHOWN).map((invoice) => (
        <InvoiceRow key={invoice.id} company={company} path={path} invoice={invoice} />
      ))}
      <CloseForm company={company} path={path} />
      <RevokeForm company={company} path={path} />
    </>
  );
}

function InvoiceRow({ company, path, invoice }: Props & { invoice: CompanyInvoice }): VNode {
  const customer = company.customers().find(({ id }) => id === invoice.customerId);
  return (
    <div class="control wide">
      <div>
        <strong>{`${invoice.number} · ${customer?.name}`}</strong>
        <p class="quiet">{standingOf(invoice)}</p>
      </div>
      {invoice.balance > 0 && <PaymentForm path={path} invoice={invoice} />}
    </div>
  );
}

function standingOf({ isVoid, balance, total }: CompanyInvoice): string {
  if (isVoid) return 'Void';
  if (balance === 0) return `${formats.money(total)}, settled`;
  return `${formats.money(balance)} due of ${formats.money(total)}`;
}

function PaymentForm({ path, invoice }: { path: string; invoice: CompanyInvoice }): VNode {
  const due = toFaceValue(invoice.balance, 'USD').toFixed(2);
  return (
    <form class="control" method="post" action={`${path}/payments`}>
      <label class="field">
        <span>Dollars paid</span>
        <input name="dollars" type="number" min={0.01} step={0.01} max={due} value={due} required />
      </label>
      <button class="button plain" name="invoiceId" value={invoice.id}>
        Pay
      </button>
    </form>
  );
}

function CloseForm({ company, path }: Props): VNode {
  const fieldId = `day-${company.id}`;
  return (
    <div class="control wide">
      <label for={fieldId}>
        <strong>Close the books through</strong>
        <p class="quiet">Leave the date empty to reopen them.</p>
        <p id={`close-${company.id}`} class="done">
          The closing date has changed.
        </p>
      </label>
      <form class="control" method="post" action={`${path}/close`}>
        <div class="field">
          <input id={fieldId} name="day" type="date" />
        </div>
        <button class="button plain">Set</button>
      </form>
    </div>
  );
}

function RevokeForm({ company, path }: Props): VNode {
  const isConnected = company.isConnected();
  return (
    <form id={`revoke-${company.id}`} class="control" method="post" action={`${path}/revoke`}>
      <div>
        <strong>Feenote’s access</strong>
        <p class="quiet">
          {isConnected ? 'Revoke it, and the app asks to reconnect.' : 'It has ended.'}
        </p>
      </div>
      {isConnected && <button class="button plain">Revoke</button>}
    </form>
  );
}
