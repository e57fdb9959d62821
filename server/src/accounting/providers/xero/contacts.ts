import { z } from 'zod';

import { type Api, create, list, listEveryPage, update } from './api.ts';
import { splitMarker, withMarker } from './markers.ts';
import { unreadableReply } from './replies.ts';
import { BooksError } from '../books-error.ts';
import type { BooksCustomer, OurCustomer } from '../records.ts';

const contactSchema = z.object({
  ContactID: z.guid(),
  ContactNumber: z.string().nullish(),
  ContactStatus: z.string().default('ACTIVE'),
  MergedToContactID: z.guid().nullish(),
  Name: z.string(),
  EmailAddress: z.string().nullish(),
  IsCustomer: z.boolean().nullish(),
  IsSupplier: z.boolean().nullish(),
});
type Contact = z.infer<typeof contactSchema>;

const CONTACTS = { name: 'Contacts', row: contactSchema };

export async function findContacts(api: Api, customer: OurCustomer): Promise<BooksCustomer[]> {
  // A name stays out of `where`, which has no documented way to escape a quote.
  const name = nameInXero(customer.name);
  const similar = await listEveryPage(api, CONTACTS, { query: { searchTerm: name } });
  return similar
    .filter((contact) => contact.Name.toLowerCase() === name.toLowerCase())
    .filter((contact) => contact.IsCustomer || !contact.IsSupplier)
    .map(toCustomer);
}

export async function findMarkedContact(
  api: Api,
  marker: string,
): Promise<BooksCustomer | undefined> {
  const where = `ContactNumber=="${withMarker(marker)}"`;
  const [marked] = await list(api, CONTACTS, { query: { where, includeArchived: 'true' } });
  return marked && toCustomer(marked);
}

export async function traceContact(api: Api, id: string): Promise<string | null> {
  const [contact] = await list(api, CONTACTS, { query: { IDs: id, includeArchived: 'true' } });
  if (contact?.ContactStatus === 'ACTIVE') return id;
  return contact?.MergedToContactID ?? null;
}

export async function createContact(
  api: Api,
  customer: OurCustomer,
  requestId: string,
): Promise<BooksCustomer> {
  const numbers = { ContactNumber: withMarker(customer.marker), AccountNumber: customer.code };
  const [made] = await create(api, CONTACTS, [{ ...detailsOf(customer), ...numbers }], requestId);
  if (!made) throw unreadableReply();
  if (made instanceof BooksError) throw made;
  return toCustomer(made);
}

/** Leaves the contact's numbers alone, since the bookkeeper or another app may have set them. */
export function updateContact(api: Api, id: string, customer: OurCustomer): Promise<void> {
  return update(api, CONTACTS.name, id, detailsOf(customer));
}

/** A blank is left out, so that it does not erase what the bookkeeper entered. */
function detailsOf({ name, email, phone, address }: OurCustomer): object {
  return {
    Name: nameInXero(name),
    ...(email && isAscii(email) && { EmailAddress: email }),
    ...(phone && { Phones: [{ PhoneType: 'DEFAULT', PhoneNumber: phone }] }),
    ...(address && { Addresses: [billingAddress(address)] }),
  };
}

function nameInXero(name: string): string {
  return name.replaceAll('<', '(').replaceAll('>', ')').replace(/\s+/g, ' ').trim();
}

/** Xero would refuse the whole contact over any other address. */
function isAscii(email: string): boolean {
  return /^\p{ASCII}+$/u.test(email);
}

function billingAddress(address: string): object {
  const [first, second = '', third = '', ...rest] = address.split(/\s*\n\s*/);
  return {
    AddressType: 'POBOX',
    AddressLine1: first,
    AddressLine2: second,
    AddressLine3: third,
    AddressLine4: rest.join(', '),
  };
}

function toCustomer(contact: Contact): BooksCustomer {
  return {
    id: contact.ContactID,
    marker: splitMarker(contact.ContactNumber).marker,
    name: contact.Name,
    email: contact.EmailAddress || null,
  };
}
