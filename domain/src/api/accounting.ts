import { z } from 'zod';

import { LIMITS } from '../limits.ts';
import { line } from './text.ts';
import { daySchema } from './values.ts';

export const booksProviderSchema = z.enum(['quickbooks', 'xero'], 'Choose QuickBooks or Xero.');
export type BooksProviderId = z.infer<typeof booksProviderSchema>;

export const BOOKS_NAMES: Record<BooksProviderId, string> = {
  quickbooks: 'QuickBooks Online',
  xero: 'Xero',
};

export const booksConnectSchema = z.object({ provider: booksProviderSchema });

export const consentSchema = z.object({ authorizeUrl: z.string() });

/** Where the browser sheet hands back to the app. */
export const CONSENT_RETURN_URL = 'feenote://settings/integrations';

const choiceSchema = z.object({ id: z.string(), name: z.string() });
export type Choice = z.infer<typeof choiceSchema>;

export const accountingSchema = z.object({
  /** The providers whose app credentials the operator has set. */
  offered: z.array(booksProviderSchema),
  /** What the admin does next. Nothing is sent before `syncing`. */
  step: z.enum(['connect', 'chooseCompany', 'setUp', 'syncing', 'reconnect']),
  /** What to choose from, at `chooseCompany`. */
  companies: z.array(choiceSchema),
  syncedCount: z.number(),
  waitingCount: z.number(),
  failedCount: z.number(),
  /** Set while the provider has asked for a pause, or cannot be reached. */
  nextAttemptAt: z.string().nullable(),
});
export type Accounting = z.infer<typeof accountingSchema>;

export const companyChoiceSchema = z.object({ companyId: line(LIMITS.name) });

const accountIdSchema = line(LIMITS.name).min(1, 'Choose an account.');

export const booksSetupSchema = z.object({
  feesAccountId: accountIdSchema,
  expensesAccountId: accountIdSchema,
  depositAccountId: accountIdSchema,
  /** Null for a firm that charges no tax. */
  taxCodeId: line(LIMITS.name).nullable(),
  /** Invoices issued before this day stay out of the books. */
  syncFrom: daySchema,
});
export type BooksSetup = z.infer<typeof booksSetupSchema>;

export const setupFormSchema = z.object({
  incomeAccounts: z.array(choiceSchema),
  depositAccounts: z.array(choiceSchema),
  taxCodes: z.array(choiceSchema.extend({ percent: z.number() })),
  /** Settings in the books that the admin should know of. */
  warnings: z.array(z.string()),
  /** What is confirmed, or else the likely choices. An account with none is left out. */
  values: booksSetupSchema.partial({
    feesAccountId: true,
    expensesAccountId: true,
    depositAccountId: true,
  }),
});
export type SetupForm = z.infer<typeof setupFormSchema>;

/**
 * `retry` tries again as it is. `sendAgain` makes anew what was deleted in the books. `same` and
 * `different` answer a doubtful match. `done` ticks off what the bookkeeper has dealt with.
 */
const remedySchema = z.enum(['retry', 'sendAgain', 'same', 'different', 'done']);
export type Remedy = z.infer<typeof remedySchema>;

export const remedyChoiceSchema = z.object({ remedy: remedySchema });

/** Something about the books that waits for a person. */
export const booksProblemSchema = z.object({
  id: z.string(),
  /** A record that did not sync, or something for the bookkeeper to enter, such as a refund. */
  kind: z.enum(['failed', 'bookkeeper']),
  title: z.string(),
  reason: z.string(),
  amount: z.number().nullable(),
  clientId: z.string(),
  invoiceId: z.string().nullable(),
  remedies: z.array(remedySchema),
});
export type BooksProblem = z.infer<typeof booksProblemSchema>;

export const invoiceInBooksSchema = z.object({
  /** Null where the firm does not sync. */
  provider: booksProviderSchema.nullable(),
  /** `left` is a draft, or an invoice from before the date to sync from. */
  state: z.enum(['left', 'waiting', 'synced', 'failed']),
  problems: z.array(booksProblemSchema),
});
export type InvoiceInBooks = z.infer<typeof invoiceInBooksSchema>;
