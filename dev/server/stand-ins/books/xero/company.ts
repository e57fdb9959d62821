import { localDay } from '@feenote/domain/days';

import { SALES_CODE } from './chart.ts';
import { createContact } from './contacts.ts';
import { addDeposit, deleteDeposit, listDeposits } from './deposits.ts';
import { withId } from './errors.ts';
import { allocate, amountDue, createInvoice, updateInvoice } from './invoices.ts';
import type { Invoice, Ledger, Organisation, World } from './state.ts';
import type { Company, CompanyInvoice } from '../books-stand-in.ts';

/** The bookkeeper works under the same rules as the API. */
export function companyOf({ now, save, oauth }: World, organisation: Organisation): Company {
  const { id, name, contacts, invoices } = organisation;

  function saved<Given extends unknown[], Result>(
    change: (ledger: Ledger, ...given: Given) => Result,
  ): (...given: Given) => Result {
    return (...given) => {
      const result = change({ organisation, now: now().getTime() }, ...given);
      save();
      return result;
    };
  }

  return {
    id,
    name,
    customers: () =>
      contacts
        .filter((contact) => contact.IsCustomer || !contact.IsSupplier)
        .map((each) => ({ id: each.id, name: each.Name, email: each.EmailAddress ?? null })),
    invoices: () => invoices.filter(({ status }) => status !== 'DELETED').map(toCompanyInvoice),
    payments: () => listDeposits(organisation),

    addCustomer: saved(
      (ledger, customer) =>
        createContact(ledger, { Name: customer.name, EmailAddress: customer.email }).id,
    ),
    archiveCustomer: saved((_ledger, contactId) => {
      withId(contacts, contactId).ContactStatus = 'ARCHIVED';
    }),
    restoreCustomer: saved((_ledger, contactId) => {
      withId(contacts, contactId).ContactStatus = 'ACTIVE';
    }),
    mergeCustomer: saved(mergeContact),
    addVendor: saved((ledger, Name) => {
      createContact(ledger, { Name }).IsSupplier = true;
    }),
    addInvoice: saved(addInvoice),
    addPayment: saved(addDeposit),
    deletePayment: saved(deleteDeposit),
    voidInvoice: saved(voidInvoice),
    // Xero itself deletes only drafts, so this is harsher than a bookkeeper can be.
    deleteInvoice: saved((ledger, invoiceId) => {
      voidInvoice(ledger, invoiceId).status = 'DELETED';
    }),
    creditInvoice: saved((ledger, invoiceId, amount) =>
      allocate(ledger, withId(invoices, invoiceId), 'credited', amount),
    ),
    closeThrough: saved((_ledger, day) => {
      organisation.lockDate = day;
    }),
    revokeAccess: saved(() => oauth.revokeCompany(id)),
    isConnected: () => oauth.grantsFor(id).length > 0,
  };
}

function toCompanyInvoice(invoice: Invoice): CompanyInvoice {
  const { id, contactId, number, date, status, tax, total } = invoice;
  const balance = amountDue(invoice);
  const isVoid = status === 'VOIDED';
  return { id, customerId: contactId, number, date, isVoid, tax, total, balance };
}

function mergeContact({ organisation }: Ledger, id: string, intoId: string): void {
  const contact = withId(organisation.contacts, id);
  contact.ContactStatus = 'ARCHIVED';
  contact.MergedToContactID = intoId;
  for (const invoice of organisation.invoices) {
    if (invoice.contactId === id) invoice.contactId = intoId;
  }
}

function addInvoice(ledger: Ledger, invoice: Parameters<Company['addInvoice']>[0]): string {
  return createInvoice(ledger, {
    Type: 'ACCREC',
    Status: 'AUTHORISED',
    Contact: { ContactID: invoice.customerId },
    InvoiceNumber: invoice.number,
    DueDate: localDay(new Date(ledger.now)),
    LineAmountTypes: 'NoTax',
    LineItems: [{ Description: 'Fees', UnitAmount: invoice.total / 100, AccountCode: SALES_CODE }],
  }).id;
}

function voidInvoice(ledger: Ledger, id: string): Invoice {
  return updateInvoice(ledger, withId(ledger.organisation.invoices, id), { Status: 'VOIDED' });
}
