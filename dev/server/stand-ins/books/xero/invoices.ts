import { sumBy } from 'es-toolkit';
import { z } from 'zod';

import { activeContactNamed, createContact } from './contacts.ts';
import { ensure, ensureUnlocked, validated } from './errors.ts';
import { ensureLiveAccount, lineSchema, priceLine } from './lines.ts';
import type { Contact, Invoice, Ledger } from './state.ts';

const NOT_MODIFIABLE = 'Invoice not of valid status for modification';

const fieldsSchema = z.object({
  Type: z.enum(['ACCREC', 'ACCPAY']),
  Status: z.enum(['DRAFT', 'SUBMITTED', 'AUTHORISED']).default('DRAFT'),
  Contact: z.object({ ContactID: z.guid().optional(), Name: z.string().optional() }),
  InvoiceNumber: z.string().max(255).optional(),
  Reference: z.string().max(255).default(''),
  Date: z.iso.date().optional(),
  DueDate: z.iso.date().optional(),
  CurrencyCode: z.string().optional(),
  LineAmountTypes: z.enum(['Exclusive', 'Inclusive', 'NoTax']).default('Exclusive'),
  LineItems: z.array(lineSchema).min(1),
});
type Fields = z.infer<typeof fieldsSchema>;

const endingSchema = z.object({ Status: z.enum(['VOIDED', 'DELETED']) });

export function amountDue({ status, total, paid, credited }: Invoice): number {
  return ['VOIDED', 'DELETED'].includes(status) ? 0 : total - paid - credited;
}

export function createInvoice(ledger: Ledger, given: unknown, unitPlaces = 2): Invoice {
  const fields = validated(fieldsSchema, given);
  const isTaken = fields.Type === 'ACCREC' && salesInvoiceNumbered(ledger, fields.InvoiceNumber);
  ensure(!isTaken, 'Invoice # must be unique.');
  const invoice = { id: crypto.randomUUID(), ...invoiceFrom(ledger, fields, unitPlaces) };
  ledger.organisation.invoices.push(invoice);
  return invoice;
}

/** Ends an invoice, or replaces it whole. */
export function updateInvoice(
  ledger: Ledger,
  invoice: Invoice,
  given: unknown,
  unitPlaces = 2,
): Invoice {
  ensure(!['PAID', 'VOIDED', 'DELETED'].includes(invoice.status), NOT_MODIFIABLE);
  ensure(
    invoice.paid === 0 && invoice.credited === 0,
    'This document cannot be edited as it has a payment or credit note allocated to it.',
  );
  ensureUnlocked(ledger, invoice.date);

  const status = endingSchema.safeParse(given).data?.Status;
  if (!status) {
    return Object.assign(invoice, invoiceFrom(ledger, validated(fieldsSchema, given), unitPlaces));
  }
  ensure(status === (invoice.status === 'AUTHORISED' ? 'VOIDED' : 'DELETED'), NOT_MODIFIABLE);
  return Object.assign(invoice, { status, updatedAt: ledger.now });
}

/** Puts cash or credit on an invoice. A negative amount takes it off. */
export function allocate(
  { now }: Ledger,
  invoice: Invoice,
  kind: 'paid' | 'credited',
  amount: number,
): void {
  ensure(
    amount <= amountDue(invoice),
    'Payment amount exceeds the amount outstanding on this document',
  );
  invoice[kind] += amount;
  invoice.status = amountDue(invoice) === 0 ? 'PAID' : 'AUTHORISED';
  invoice.updatedAt = now;
}

export function salesInvoiceNumbered(ledger: Ledger, wanted: unknown): Invoice | undefined {
  return ledger.organisation.invoices.find(
    ({ number, type, status }) => number === wanted && type === 'ACCREC' && status !== 'DELETED',
  );
}

function invoiceFrom(ledger: Ledger, fields: Fields, unitPlaces: number): Omit<Invoice, 'id'> {
  const { LineItems, LineAmountTypes: lineAmountTypes } = fields;
  const lines = LineItems.map((line) => priceLine(line, lineAmountTypes, unitPlaces));
  const tax = sumBy(lines, (line) => line.tax);
  const total = sumBy(lines, (line) => line.amount) + (lineAmountTypes === 'Exclusive' ? tax : 0);
  const date = fields.Date ?? new Date(ledger.now).toISOString().slice(0, 10);
  const { currency, invoices } = ledger.organisation;
  const { CurrencyCode = currency } = fields;

  ensure(CurrencyCode === currency, `Organisation is not subscribed to currency ${CurrencyCode}`);
  ensure(total >= 0, 'The Total for this document must be greater than or equal to zero.');
  if (fields.Status === 'AUTHORISED') {
    ensure(fields.DueDate, 'The document DueDate field must be specified.');
    ensureUnlocked(ledger, date);
    lines.forEach(ensureLiveAccount);
  }
  const contact = contactOf(ledger, fields.Contact);
  contact[fields.Type === 'ACCREC' ? 'IsCustomer' : 'IsSupplier'] = true;

  return {
    updatedAt: ledger.now,
    type: fields.Type,
    status: fields.Status,
    contactId: contact.id,
    number: fields.InvoiceNumber ?? `XERO-${invoices.length + 1}`,
    reference: fields.Reference,
    date,
    dueDate: fields.DueDate,
    lineAmountTypes,
    lines,
    tax,
    total,
    paid: 0,
    credited: 0,
  };
}

function contactOf(ledger: Ledger, { ContactID, Name }: Fields['Contact']): Contact {
  const { contacts } = ledger.organisation;
  if (!ContactID) return activeContactNamed(contacts, Name) ?? createContact(ledger, { Name });
  const contact = contacts.find(({ id }) => id === ContactID);
  ensure(contact, 'A Contact with the specified ContactID could not be found');
  ensure(
    contact.ContactStatus === 'ACTIVE',
    'The contact with the specified contact details has been archived.',
  );
  return contact;
}
