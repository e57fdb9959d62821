import { paymentName } from '@feenote/domain/api/payments';
import { totalAmount } from '@feenote/domain/billing/amounts';
import { excessOf } from '@feenote/domain/billing/invoice-state';
import { createFormats, type Formats } from '@feenote/domain/formats';
import { compact } from 'es-toolkit';

import type {
  DocumentSource,
  Figure,
  InvoiceDocument,
  Note,
  Party,
  PrintedInvoice,
} from './document-model.ts';
import { documentTables } from './document-tables.ts';
import type { Particulars } from '../invoices/particulars.ts';

export function buildDocument({ invoice, particulars }: DocumentSource): InvoiceDocument {
  const { firm, client, matter, region } = particulars;
  const formats = createFormats(region.locale, firm.currency);
  const period = `${formats.day(invoice.periodStart)} – ${formats.day(invoice.periodEnd)}`;

  return {
    name: invoice.number ? `Invoice ${invoice.number}` : 'Draft invoice',
    ...headingOf(invoice),
    paper: region.paper,
    firm: letterhead(firm),
    client: { label: 'Bill to', name: client.name, details: compact([client.address]) },
    matter: { label: 'Matter', name: matter.title, details: [`No. ${matter.matterNo}`, period] },
    facts: compact([
      { label: 'Number', value: invoice.number ?? 'Draft' },
      invoice.issueDate && { label: 'Issued', value: formats.day(invoice.issueDate) },
      { label: 'Due', value: formats.day(invoice.dueDate) },
    ]),
    amountDue: { label: `Balance due (${firm.currency})`, value: formats.money(invoice.balance) },
    tables: documentTables(invoice.lines, formats),
    totals: totalsOf(invoice, formats),
    notes: notesOf(invoice, firm),
  };
}

/** The title says it too, since a photocopy loses the faint mark. */
function headingOf({ status }: PrintedInvoice): Pick<InvoiceDocument, 'title' | 'mark'> {
  if (status === 'draft') return { title: 'Draft invoice', mark: 'DRAFT' };
  if (status === 'void') return { title: 'Void invoice', mark: 'VOID' };
  return { title: 'Invoice', mark: null };
}

function notesOf({ notes, balance }: PrintedInvoice, firm: Particulars['firm']): Note[] {
  const howToPay = balance > 0 && firm.paymentInstructions;
  return compact([
    notes && { title: 'Notes', text: notes },
    howToPay && { title: 'How to pay', text: howToPay },
  ]);
}

function letterhead(firm: Particulars['firm']): Party {
  const contact = compact([firm.phone, firm.email]).join(' · ');
  return {
    name: firm.name,
    details: compact([firm.address, contact, firm.taxId && `Tax ID ${firm.taxId}`]),
  };
}

function totalsOf(invoice: PrintedInvoice, { day, money, number }: Formats): Figure[] {
  const payments = invoice.payments.map((payment) => ({
    label: `${paymentName(payment)}, ${day(payment.date)}`,
    value: money(-payment.amount),
  }));
  const excess = excessOf({ ...invoice, paid: totalAmount(invoice.payments) });
  return compact([
    { label: 'Subtotal', value: money(invoice.subtotal) },
    invoice.discount > 0 && { label: 'Discount', value: money(-invoice.discount) },
    invoice.taxPct > 0 && { label: `Tax ${number(invoice.taxPct)}%`, value: money(invoice.tax) },
    { label: 'Total', value: money(invoice.total), strong: true },
    invoice.status === 'void' && { label: 'Voided', value: money(-invoice.total) },
    ...payments,
    excess > 0 && { label: 'Owed to you', value: money(excess) },
    { label: 'Balance due', value: money(invoice.balance), strong: true },
  ]);
}
