import { z } from 'zod';

import { INVOICE_STATUSES } from '../billing/invoice-state.ts';
import { LIMITS } from '../limits.ts';
import { searchQuerySchema } from './pages.ts';
import { paymentSchema } from './payments.ts';
import { paragraphs } from './text.ts';
import { amountSchema, caseChoiceSchema, daySchema, idSchema, taxPctSchema } from './values.ts';

const invoiceLineSchema = z.object({
  id: z.string(),
  kind: z.enum(['time', 'expense', 'flat']),
  sourceId: z.string().nullable(),
  date: z.string(),
  description: z.string(),
  /** Hours, on a time line. Print `minutes` instead, which is exact. */
  quantity: z.number(),
  minutes: z.number(),
  rate: z.number(),
  amount: z.number(),
  userId: z.string().nullable(),
  timekeeper: z.string().nullable(),
  category: z.string().nullable(),
  taskCode: z.string().nullable(),
  activityCode: z.string().nullable(),
  expenseCode: z.string().nullable(),
});
export type InvoiceLine = z.infer<typeof invoiceLineSchema>;

/** An invoice as lists show it, without its lines and payments. */
export const invoiceSummarySchema = z.object({
  id: z.string(),
  caseId: z.string(),
  caseTitle: z.string(),
  clientId: z.string(),
  clientName: z.string(),
  status: z.enum(INVOICE_STATUSES),
  number: z.string().nullable(),
  issueDate: z.string().nullable(),
  dueDate: z.string(),
  /** Zero unless it is unpaid and past its due date in the firm's time zone. */
  daysOverdue: z.number(),
  lastPaymentDate: z.string().nullable(),
  periodStart: z.string(),
  periodEnd: z.string(),
  subtotal: z.number(),
  discount: z.number(),
  taxPct: z.number(),
  tax: z.number(),
  total: z.number(),
  paid: z.number(),
  balance: z.number(),
  excess: z.number(),
  notes: z.string(),
  showHours: z.boolean(),
  /** Its id in the firm's books, once it is there. */
  accountingRef: z.string().nullable(),
});
export type InvoiceSummary = z.infer<typeof invoiceSummarySchema>;

/** One mailing of an invoice. */
export const sendingSchema = z.object({
  id: z.string(),
  to: z.string(),
  fileNames: z.array(z.string()),
  status: z.enum(['waiting', 'sent', 'failed']),
  createdAt: z.string(),
  /** When the mail server took it. */
  sentAt: z.string().nullable(),
  /** Why it failed or is held up, fit to show a person. */
  reason: z.string().nullable(),
});
export type Sending = z.infer<typeof sendingSchema>;

export const invoiceSchema = invoiceSummarySchema.extend({
  lines: z.array(invoiceLineSchema),
  payments: z.array(paymentSchema),
  /** Newest first. */
  sendings: z.array(sendingSchema),
  /** All the time that it bills, which on a flat fee may have no lines. */
  timeEntryIds: z.array(z.string()),
  expenseIds: z.array(z.string()),
});
export type Invoice = z.infer<typeof invoiceSchema>;

const entryIdsSchema = z
  .array(idSchema)
  .max(LIMITS.entriesInInvoice, 'That is too many entries for one invoice. Shorten the period.');

export const draftFieldsSchema = z.object({
  periodStart: daySchema,
  periodEnd: daySchema,
  dueDate: daySchema,
  timeEntryIds: entryIdsSchema,
  expenseIds: entryIdsSchema,
  discount: amountSchema,
  taxPct: taxPctSchema,
  notes: paragraphs(LIMITS.description),
  showHours: z.boolean(),
});
export type DraftFields = z.infer<typeof draftFieldsSchema>;

export const newDraftSchema = draftFieldsSchema
  .partial({ discount: true, taxPct: true, notes: true, showHours: true })
  .extend({ id: idSchema.optional(), caseId: caseChoiceSchema });
export type NewDraft = z.infer<typeof newDraftSchema>;

export const draftChangesSchema = draftFieldsSchema.partial();

/** With the total that the admin was shown, a draft that has changed since is refused. */
export const finalizeSchema = z.object({ expectedTotal: z.number().optional() }).nullish();

export const invoiceQuerySchema = searchQuerySchema.extend({
  /** `unpaid` is final or partially paid. `excess` holds money that it cannot take. */
  status: z.enum([...INVOICE_STATUSES, 'unpaid', 'excess']).optional(),
  clientId: idSchema.optional(),
  caseId: idSchema.optional(),
});
export type InvoiceQuery = z.infer<typeof invoiceQuerySchema>;

export const receivablesSchema = z.object({
  outstanding: z.number(),
  overdue: z.number(),
  excess: z.number(),
});
export type Receivables = z.infer<typeof receivablesSchema>;
