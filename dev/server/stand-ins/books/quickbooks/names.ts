import { z } from 'zod';

import { Fault, readFields } from './faults.ts';
import type { Ledger, Rows } from './state.ts';
import {
  change,
  getCurrent,
  getReferenced,
  getRow,
  insert,
  referenceSchema,
  rowsOf,
  versionSchema,
} from './tables.ts';

const INACTIVE_SUFFIX = ' (deleted)';

const customerSchema = z.strictObject({
  DisplayName: z.string().trim().min(1).max(100),
  PrimaryEmailAddr: z.object({ Address: z.string().includes('@').max(100) }).optional(),
  PrimaryPhone: z.object({ FreeFormNumber: z.string().max(21) }).optional(),
  BillAddr: z.record(z.string(), z.string().max(500)).optional(),
  Notes: z.string().max(1_024).optional(),
});

const customerChangeSchema = customerSchema
  .partial()
  .extend({ ...versionSchema.shape, sparse: z.boolean().optional() });

const BLANK_CUSTOMER = {
  PrimaryEmailAddr: undefined,
  PrimaryPhone: undefined,
  BillAddr: undefined,
  Notes: undefined,
};

const itemSchema = z.strictObject({
  Name: z.string().min(1).max(100),
  Type: z.literal('Service'),
  IncomeAccountRef: referenceSchema,
});

export function createCustomer(ledger: Ledger, body: unknown): Rows['Customer'] {
  const fields = readFields(customerSchema, body);
  requireFreeName(fields.DisplayName, partyNames(ledger));
  return insert(ledger, 'Customer', { ...fields, Active: true });
}

/** Unless it is sparse, an update blanks the fields that it leaves out. */
export function updateCustomer(ledger: Ledger, body: unknown): Rows['Customer'] {
  const { sparse, ...fields } = readFields(customerChangeSchema, body);
  const customer = getCurrent(ledger, 'Customer', body);
  if (fields.DisplayName) requireFreeName(fields.DisplayName, partyNames(ledger, customer.Id));
  return change(ledger, customer, sparse ? fields : { ...BLANK_CUSTOMER, ...fields });
}

export function archiveCustomer(ledger: Ledger, id: string): void {
  const customer = getRow(ledger, 'Customer', id);
  change(ledger, customer, { Active: false, DisplayName: customer.DisplayName + INACTIVE_SUFFIX });
}

export function restoreCustomer(ledger: Ledger, id: string): void {
  const customer = getRow(ledger, 'Customer', id);
  const DisplayName = customer.DisplayName.replace(INACTIVE_SUFFIX, '');
  change(ledger, customer, { Active: true, DisplayName });
}

export function mergeCustomer(ledger: Ledger, id: string, intoId: string): void {
  for (const row of [...rowsOf(ledger, 'Invoice'), ...rowsOf(ledger, 'Payment')]) {
    if (row.CustomerRef.value === id) change(ledger, row, { CustomerRef: { value: intoId } });
  }
  archiveCustomer(ledger, id);
}

export function createItem(ledger: Ledger, body: unknown): Rows['Item'] {
  const fields = readFields(itemSchema, body);
  const takenNames = rowsOf(ledger, 'Item').map((item) => item.Name);
  requireFreeName(fields.Name, takenNames);
  getReferenced(ledger, 'Account', fields.IncomeAccountRef);
  return insert(ledger, 'Item', { ...fields, Active: true });
}

/** Customers and vendors share one list of names. */
function partyNames(ledger: Ledger, exceptId?: string): string[] {
  return [...rowsOf(ledger, 'Customer'), ...rowsOf(ledger, 'Vendor')]
    .filter((party) => party.Id !== exceptId)
    .map((party) => party.DisplayName);
}

function requireFreeName(name: string, takenNames: string[]): void {
  if (/[:\t\n]/.test(name)) throw new Fault(2040, `Element contains invalid characters. ${name}`);
  if (takenNames.some((taken) => taken.toLowerCase() === name.toLowerCase())) {
    throw new Fault(6240, 'The name supplied already exists.');
  }
}
