import { z } from 'zod';

import { ensure, validated } from './errors.ts';
import type { Contact, Ledger } from './state.ts';

const addressLine = z.string().max(500).optional();

const fieldsSchema = z
  .object({
    Name: z
      .string()
      .max(255)
      .transform((name) => name.trim().replace(/ {2,}/g, ' ')),
    ContactNumber: z.string().max(50),
    AccountNumber: z.string().max(50),
    ContactStatus: z.enum(['ACTIVE', 'ARCHIVED']),
    EmailAddress: z.string().max(255),
    Addresses: z.array(
      z.object({
        AddressType: z.enum(['POBOX', 'STREET']),
        AddressLine1: addressLine,
        AddressLine2: addressLine,
        AddressLine3: addressLine,
        AddressLine4: addressLine,
      }),
    ),
    Phones: z.array(
      z.object({
        PhoneType: z.enum(['DEFAULT', 'DDI', 'MOBILE', 'FAX', 'OFFICE']),
        PhoneNumber: z.string().max(50),
      }),
    ),
  })
  .partial();

export function createContact(ledger: Ledger, given: unknown): Contact {
  const contact: Contact = {
    id: crypto.randomUUID(),
    updatedAt: ledger.now,
    Name: '',
    ContactStatus: 'ACTIVE',
    IsCustomer: false,
    IsSupplier: false,
  };
  updateContact(ledger, contact, given);
  ledger.organisation.contacts.push(contact);
  return contact;
}

export function updateContact(ledger: Ledger, contact: Contact, given: unknown): Contact {
  const changed = { ...contact, ...validated(fieldsSchema, given), updatedAt: ledger.now };
  const { Name, EmailAddress, ContactNumber } = changed;
  const others = ledger.organisation.contacts.filter((other) => other !== contact);
  ensure(Name !== '', 'The contact name must be specified.');
  ensure(!/[<>]/.test(Name), 'The contact name cannot contain angle brackets.');
  ensure(!EmailAddress || /^[!-~]+@[!-~]+$/.test(EmailAddress), 'Email address must be valid.');
  ensure(
    !activeContactNamed(others, Name),
    `The contact name ${Name} is already assigned to another contact. The contact name must be unique across all active contacts.`,
  );
  ensure(
    !ContactNumber || others.every((other) => other.ContactNumber !== ContactNumber),
    `The contact number ${ContactNumber} is already assigned to another contact.`,
  );
  return Object.assign(contact, changed);
}

export function activeContactNamed(contacts: Contact[], name: unknown): Contact | undefined {
  const wanted = typeof name === 'string' && name.toLowerCase();
  return contacts.find(
    ({ ContactStatus, Name }) => ContactStatus === 'ACTIVE' && Name.toLowerCase() === wanted,
  );
}
