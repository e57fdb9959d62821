import { z } from 'zod';

import { LIMITS } from '../limits.ts';

// Pasted text can carry these. They show as nothing, and Word refuses a file that holds one.
const INVISIBLE_CONTROLS = /[^\P{Cc}\n\t]|[\p{Cs}\u200b\ufeff\ufffe\uffff]/gu;
const LINE_BREAKS = /\r\n|[\r\v\f\u2028\u2029]/g;

/** Text that may run over several lines. */
export function paragraphs(limit: number): z.ZodString {
  return z
    .string('Enter some text.')
    .overwrite((text) => text.replace(LINE_BREAKS, '\n').replace(INVISIBLE_CONTROLS, ''))
    .normalize('NFC')
    .trim()
    .max(limit, `Use at most ${limit.toLocaleString('en-US')} characters.`);
}

export function line(limit: number): z.ZodString {
  return paragraphs(limit).overwrite((text) => text.replace(/\s+/g, ' '));
}

/** Text that may be left blank, which is stored as null. */
export function orBlank(schema: z.ZodString): z.ZodType<string | null, string | null> {
  return z
    .string()
    .nullable()
    .transform((text) => (text?.trim() ? text : null))
    .pipe(schema.nullable());
}

export const emailSchema = line(LIMITS.email)
  .toLowerCase()
  .regex(z.regexes.email, 'Enter an e-mail address, such as name@example.com.');
