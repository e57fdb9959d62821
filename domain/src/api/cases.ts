import { z } from 'zod';

import { LIMITS } from '../limits.ts';
import { ledesIdSchema } from './ledes.ts';
import { searchQuerySchema } from './pages.ts';
import { line, orBlank } from './text.ts';
import { amountSchema, idSchema, rateSchema } from './values.ts';

const billingTypeSchema = z.enum(['hourly', 'flat'], 'Choose hourly or flat billing.');

const caseStatusSchema = z.enum(['open', 'closed'], 'Choose open or closed.');
export type CaseStatus = z.infer<typeof caseStatusSchema>;

/** What a timekeeper, and every phone's offline copy, holds of a case. */
export const caseBasicsSchema = z.object({
  id: z.string(),
  clientId: z.string(),
  clientName: z.string(),
  title: z.string(),
  matterNo: z.string(),
  billingType: billingTypeSchema,
  status: caseStatusSchema,
  closedAt: z.string().nullable(),
  /** The reader's own rate on this case. Null where their default rate applies. */
  myRate: z.number().nullable(),
});
export type CaseBasics = z.infer<typeof caseBasicsSchema>;

const unbilledTotalsSchema = z.object({
  timeEntryCount: z.number(),
  minutes: z.number(),
  /** Zero on a flat-fee case, where time carries no charge. */
  timeAmount: z.number(),
  expenseCount: z.number(),
  expenseAmount: z.number(),
  /** Null unless the case has a flat fee that no issued invoice holds. */
  flatFee: z.number().nullable(),
  total: z.number(),
});
export type UnbilledTotals = z.infer<typeof unbilledTotalsSchema>;

export const caseSchema = caseBasicsSchema.extend({
  /** The client's own id for this matter, for LEDES. */
  clientMatterId: z.string().nullable(),
  hourlyRate: z.number().nullable(),
  flatFee: z.number().nullable(),
  rates: z.array(z.object({ userId: z.string(), rate: z.number() })),
  balance: z.number(),
  unbilled: unbilledTotalsSchema,
  createdAt: z.string(),
});
export type Case = z.infer<typeof caseSchema>;

export const caseOrBasicsSchema = z.union([caseSchema, caseBasicsSchema]);

export const caseFieldsSchema = z.object({
  clientId: z.guid('Choose a client.').toLowerCase(),
  title: line(LIMITS.name).min(1, 'Enter a title.'),
  matterNo: line(LIMITS.code).min(1, 'Enter a matter number.'),
  clientMatterId: orBlank(ledesIdSchema),
  billingType: billingTypeSchema,
  hourlyRate: rateSchema.nullable(),
  flatFee: amountSchema.nullable(),
  rates: z
    .array(z.object({ userId: idSchema, rate: rateSchema }))
    .max(LIMITS.ratesInCase, `A case holds at most ${LIMITS.ratesInCase} rates.`)
    .refine(hasOneRateEach, 'Give each person one rate.'),
  status: caseStatusSchema,
});
export type CaseFields = z.infer<typeof caseFieldsSchema>;

export const newCaseSchema = caseFieldsSchema
  .partial({ clientMatterId: true, hourlyRate: true, flatFee: true, rates: true, status: true })
  .extend({ id: idSchema.optional() });
export type NewCase = z.infer<typeof newCaseSchema>;

export const caseChangesSchema = caseFieldsSchema.partial().extend({
  /** Applies the case's rates to its unbilled time, apart from entries with an override. */
  repriceUnbilled: z.boolean().optional(),
});
export type CaseChanges = z.infer<typeof caseChangesSchema>;

export const caseQuerySchema = searchQuerySchema.extend({
  status: caseStatusSchema.optional(),
  clientId: idSchema.optional(),
  /** Only the cases that have work to invoice. */
  unbilled: z.stringbool().optional(),
});
export type CaseQuery = z.infer<typeof caseQuerySchema>;

export function flatFeeProblem(fields: Pick<CaseFields, 'billingType' | 'flatFee'>): string | null {
  return fields.billingType === 'flat' && fields.flatFee === null ? 'Enter the flat fee.' : null;
}

function hasOneRateEach(rates: { userId: string }[]): boolean {
  return new Set(rates.map((rate) => rate.userId)).size === rates.length;
}
