import { z } from 'zod';

import { TIMEKEEPER_TITLES } from '../ledes/timekeeper-titles.ts';
import { LIMITS } from '../limits.ts';
import { line, orBlank } from './text.ts';
import { idSchema } from './values.ts';

export const LEDES_INCOMPLETE = 'ledes_incomplete';

export const LEDES_ID_LENGTH = 20;

/** A receiver matches ids exactly, so one that the file cannot hold is refused, not rewritten. */
export const ledesIdSchema = line(LEDES_ID_LENGTH)
  .overwrite((text) => text.replace(/\p{Pd}/gu, '-'))
  .min(1, 'Enter an ID.')
  .regex(/^[ -~]*$/, 'Use only unaccented Latin letters, digits and punctuation.')
  .regex(/^[^|[\]]*$/, 'LEDES does not allow | or square brackets.');

export const billingCodeSchema = orBlank(ledesIdSchema.toUpperCase());

export const timekeeperTitleSchema = line(LIMITS.code)
  .toUpperCase()
  .refine((title) => title in TIMEKEEPER_TITLES, 'Choose a title from the list.');

const ledesGapSchema = z.object({
  field: z.enum(['ledesFirmId', 'code', 'matterNo', 'timekeeperId', 'timekeeperTitle']),
  /** The id and name of the firm, client, case or person that has this field. */
  id: z.string(),
  name: z.string(),
  value: z.string().nullable(),
  message: z.string(),
});
export type LedesGap = z.infer<typeof ledesGapSchema>;

export const ledesGapsSchema = z.object({
  /** The ids of the lines without a task or expense code. */
  missing: z.array(z.string()),
  gaps: z.array(ledesGapSchema),
});
export type LedesGaps = z.infer<typeof ledesGapsSchema>;

export const lineCodesSchema = z.object({
  // The most time, the most expenses, and a flat fee.
  lineIds: z
    .array(idSchema)
    .min(1, 'Choose at least one line.')
    .max(2 * LIMITS.entriesInInvoice + 1, 'No invoice has that many lines.'),
  taskCode: billingCodeSchema.optional(),
  activityCode: billingCodeSchema.optional(),
  expenseCode: billingCodeSchema.optional(),
});
export type LineCodes = z.infer<typeof lineCodesSchema>;

export function hasGaps({ missing, gaps }: LedesGaps): boolean {
  return missing.length > 0 || gaps.length > 0;
}
