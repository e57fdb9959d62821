import type { Day } from '@feenote/domain/days';

import { withId } from './errors.ts';
import { amountDue } from './invoices.ts';
import type { Contact, Invoice, Organisation, Payment } from './state.ts';

/** A record as the API shows it. */
export type Shown = Record<string, unknown>;

export function envelope(now: number, contents: object): object {
  const DateTimeUTC = `/Date(${now})/`;
  return {
    Id: crypto.randomUUID(),
    Status: 'OK',
    ProviderName: 'Feenote',
    DateTimeUTC,
    ...contents,
  };
}

export function showOrganisation({ id, name, currency, lockDate }: Organisation): Shown {
  return {
    OrganisationID: id,
    Name: name,
    BaseCurrency: currency,
    CountryCode: 'US',
    IsDemoCompany: false,
    ...(lockDate && { PeriodLockDate: wireDate(lockDate) }),
  };
}

export function showContact({ id, updatedAt, ...fields }: Contact): Shown {
  return {
    ContactID: id,
    EmailAddress: '',
    ...fields,
    UpdatedDateUTC: wireDate(updatedAt),
    HasValidationErrors: false,
  };
}

export function showInvoice(invoice: Invoice, { contacts, payments }: Organisation): Shown {
  const { date, dueDate } = invoice;
  return {
    InvoiceID: invoice.id,
    Type: invoice.type,
    Status: invoice.status,
    InvoiceNumber: invoice.number,
    Reference: invoice.reference,
    Contact: { ContactID: invoice.contactId, Name: withId(contacts, invoice.contactId).Name },
    Date: wireDate(date),
    DateString: `${date}T00:00:00`,
    ...(dueDate && { DueDate: wireDate(dueDate), DueDateString: `${dueDate}T00:00:00` }),
    LineAmountTypes: invoice.lineAmountTypes,
    LineItems: invoice.lines.map(({ amount, tax, ...line }) => ({
      ...line,
      LineAmount: amount / 100,
      TaxAmount: tax / 100,
    })),
    SubTotal: (invoice.total - invoice.tax) / 100,
    TotalTax: invoice.tax / 100,
    Total: invoice.total / 100,
    AmountDue: amountDue(invoice) / 100,
    AmountPaid: invoice.paid / 100,
    AmountCredited: invoice.credited / 100,
    Payments: payments
      .filter(({ invoiceId, status }) => invoiceId === invoice.id && status === 'AUTHORISED')
      .map(briefPayment),
    UpdatedDateUTC: wireDate(invoice.updatedAt),
    HasErrors: false,
  };
}

export function showPayment(payment: Payment, { invoices }: Organisation): Shown {
  const invoice = withId(invoices, payment.invoiceId);
  return {
    ...briefPayment(payment),
    BatchPaymentID: payment.batchId,
    PaymentType: `${invoice.type}PAYMENT`,
    Status: payment.status,
    BankAmount: payment.amount / 100,
    Reference: payment.reference,
    IsReconciled: false,
    Account: { AccountID: payment.accountId },
    Invoice: { InvoiceID: invoice.id, Type: invoice.type, InvoiceNumber: invoice.number },
    UpdatedDateUTC: wireDate(payment.updatedAt),
    HasValidationErrors: false,
  };
}

function briefPayment({ id, date, amount }: Payment): Shown {
  return { PaymentID: id, Date: wireDate(date), Amount: amount / 100 };
}

function wireDate(dayOrInstant: Day | number): string {
  return `/Date(${new Date(dayOrInstant).getTime()}+0000)/`;
}
