import { z } from 'zod';

import { UNIT_COST_EXTRA_DECIMALS } from '../currency.ts';
import { LIMITS } from '../limits.ts';
import { billingCodeSchema } from './ledes.ts';
import { line, paragraphs } from './text.ts';
import { caseChoiceSchema, daySchema, rateSchema } from './values.ts';
import { hasAtMostDecimals } from '../typing/typed-numbers.ts';

const entryCodeSchema = billingCodeSchema.default(null);

const entryFieldsSchema = z.object({
  caseId: caseChoiceSchema,
  date: daySchema,
  description: paragraphs(LIMITS.description).default(''),
  billable: z.boolean('Say whether this is billable.'),
});

export const timeEntryFieldsSchema = entryFieldsSchema
  .extend({
    minutes: z
      .int('Enter the time in whole minutes.')
      .min(1, 'Enter at least 1 minute.')
      .max(LIMITS.minutes, 'An entry cannot be over 24 hours.'),
    rateOverride: rateSchema.nullable().default(null),
    taskCode: entryCodeSchema,
    activityCode: entryCodeSchema,
  })
  .refine((entry) => !entry.billable || entry.description !== '', {
    path: ['description'],
    error: 'Describe the work, as the client will read it.',
  });
export type TimeEntryFields = z.infer<typeof timeEntryFieldsSchema>;

export const expenseFieldsSchema = entryFieldsSchema
  .extend({
    category: line(LIMITS.name).min(1, 'Choose a category.'),
    unitCost: z
      .number('Enter an amount.')
      .positive('Enter an amount above zero.')
      .max(LIMITS.amount, 'That amount is too large.')
      .refine((cost) => hasAtMostDecimals(cost, UNIT_COST_EXTRA_DECIMALS), 'Use fewer decimals.'),
    quantity: z
      .number('Enter a quantity.')
      .positive('Enter a quantity above zero.')
      .max(LIMITS.quantity, 'That quantity is too large.')
      .refine((quantity) => hasAtMostDecimals(quantity, 3), 'Use at most 3 decimals.'),
    expenseCode: entryCodeSchema,
  })
  .refine((expense) => expense.unitCost * expense.quantity <= LIMITS.amount, {
    path: ['unitCost'],
    error: 'That amount is too large.',
  });
export type ExpenseFields = z.infer<typeof expenseFieldsSchema>;

const entrySchema = z.object({
  id: z.string(),
  caseId: z.string(),
  userId: z.string(),
  date: z.string(),
  description: z.string(),
  billable: z.boolean(),
  amount: z.number(),
  invoiceId: z.string().nullable(),
  updatedAt: z.number(),
});

export const timeEntrySchema = entrySchema.extend({
  minutes: z.number(),
  rate: z.number(),
  rateOverride: z.number().nullable(),
  taskCode: z.string().nullable(),
  activityCode: z.string().nullable(),
});
export type TimeEntry = z.infer<typeof timeEntrySchema>;

export const expenseSchema = entrySchema.extend({
  category: z.string(),
  unitCost: z.number(),
  quantity: z.number(),
  expenseCode: z.string().nullable(),
  /** Relative to the API's address, and read with the same token. */
  receiptUrl: z.string().nullable(),
});
export type Expense = z.infer<typeof expenseSchema>;

/** The draft invoices that hold an entry. */
const heldByDrafts = { draftIds: z.array(z.string()) };

export const unbilledSchema = z.object({
  timeEntries: z.array(timeEntrySchema.extend(heldByDrafts)),
  expenses: z.array(expenseSchema.extend(heldByDrafts)),
});
export type Unbilled = z.infer<typeof unbilledSchema>;

export const periodQuerySchema = z.object({ from: z.iso.date(), to: z.iso.date() }).partial();
export type PeriodQuery = z.infer<typeof periodQuerySchema>;
