import { z } from 'zod';

import { BILLING_INCREMENTS } from '../billing/duration.ts';
import { isCurrency } from '../currency.ts';
import { LIMITS } from '../limits.ts';
import { ledesIdSchema } from './ledes.ts';
import { emailSchema, line, orBlank, paragraphs } from './text.ts';
import { taxPctSchema } from './values.ts';

const billingIncrementSchema = z.literal(BILLING_INCREMENTS, 'Choose 1, 6 or 15 minutes.');

/** What everyone in the firm needs in order to capture work. */
export const firmBasicsSchema = z.object({
  id: z.string(),
  name: z.string(),
  currency: z.string(),
  timeZone: z.string(),
  billingIncrement: billingIncrementSchema,
  ledesFirmId: z.string().nullable(),
});
export type FirmBasics = z.infer<typeof firmBasicsSchema>;

export const firmSchema = firmBasicsSchema.extend({
  address: z.string().nullable(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  taxId: z.string().nullable(),
  paymentInstructions: z.string().nullable(),
  invoicePrefix: z.string(),
  nextInvoiceNo: z.number(),
  termsDays: z.number(),
  defaultTaxPct: z.number(),
});
export type Firm = z.infer<typeof firmSchema>;

export const firmFieldsSchema = z.object({
  name: line(LIMITS.name).min(1, 'Enter the firm’s name.'),
  address: orBlank(paragraphs(LIMITS.address)),
  phone: orBlank(line(LIMITS.code)),
  email: orBlank(emailSchema),
  taxId: orBlank(line(LIMITS.code)),
  paymentInstructions: orBlank(paragraphs(LIMITS.description)),
  currency: line(3).toUpperCase().refine(isCurrency, 'Choose a currency, such as USD.'),
  timeZone: line(LIMITS.name)
    .overwrite(inOwnCase)
    .refine(findTimeZone, 'Choose a time zone, such as America/Chicago.'),
  invoicePrefix: line(LIMITS.invoicePrefix),
  nextInvoiceNo: z
    .int('Enter a whole number.')
    .min(1, 'Numbers start at 1.')
    .max(99_999_999, 'Use at most 8 digits.'),
  termsDays: z
    .int('Enter a whole number of days.')
    .min(0, 'Terms run from 0 to 365 days.')
    .max(365, 'Terms run from 0 to 365 days.'),
  defaultTaxPct: taxPctSchema,
  billingIncrement: billingIncrementSchema,
  ledesFirmId: orBlank(ledesIdSchema),
});

export const firmChangesSchema = firmFieldsSchema.partial();
export type FirmChanges = z.infer<typeof firmChangesSchema>;

export const numberingSchema = firmSchema
  .pick({ invoicePrefix: true, nextInvoiceNo: true })
  .extend({
    /** When the restored backup was made. Null once an admin has confirmed the next number. */
    unconfirmedSince: z.string().nullable(),
  });
export type Numbering = z.infer<typeof numberingSchema>;

export const nextNumberSchema = firmFieldsSchema.pick({ nextInvoiceNo: true });
export type NextNumber = z.infer<typeof nextNumberSchema>;

/** The lists that Settings picks from. A phone's JavaScript engine does not carry them. */
export const firmChoicesSchema = z.object({
  currencies: z.array(z.object({ code: z.string(), name: z.string() })),
  timeZones: z.array(z.string()),
});
export type FirmChoices = z.infer<typeof firmChoicesSchema>;

/** A zone's country is found only under its exact name. An alias stays as it was given. */
function inOwnCase(timeZone: string): string {
  const known = findTimeZone(timeZone);
  return known?.toLowerCase() === timeZone.toLowerCase() ? known : timeZone;
}

function findTimeZone(timeZone: string): string | null {
  try {
    return new Intl.DateTimeFormat('en-US', { timeZone }).resolvedOptions().timeZone;
  } catch {
    return null;
  }
}
