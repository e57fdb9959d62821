import { z } from 'zod';

import { LIMITS } from '../limits.ts';
import { plainText } from '../typing/plain-text.ts';

const LINE_BREAKS = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;
// Pasted text can carry these. They show as nothing, and Word refuses a file that holds one.
const CONTROLS = /[^\P{Cc}\n\t]|[\p{Cs}\ufffe\uffff]/gu;
// These hide in a word, where they defeat a search, or reverse the text that follows them.
const HIDDEN_FORMATTING = /[\u00ad\u200b\u202a-\u202e\u2060-\u2069\ufeff]/g;
// No script puts over 30 marks on a letter, and normalizing a long run of them takes seconds.
// A run goes piece by piece, since matching it whole could overflow the stack.
const PILED_MARKS = /\p{M}{31,1000}/gu;
const VISIBLE = /[^\s\p{Cc}\p{Cf}]/u;
// Zod's pattern refuses smith&jones@. Signs that can reroute mail, such as % and !, stay out.
const ADDRESS =
  /^[\w&'+=#-]+(\.[\w&'+=#-]+)*@([A-Za-z\d][A-Za-z\d-]*\.)+([A-Za-z]{2,}|xn--[a-z\d-]+)$/;

/** Text that may run over several lines. */
export function paragraphs(limit: number): z.ZodString {
  return limitedText(limit, clean);
}

export function line(limit: number): z.ZodString {
  return limitedText(limit, (text) => clean(text).replace(/\s+/g, ' '));
}

/** Text that may be left blank, which is stored as null. */
export function orBlank(schema: z.ZodString): z.ZodType<string | null, string | null> {
  return z
    .string()
    .nullable()
    .transform((text) => (text && VISIBLE.test(text) ? text : null))
    .pipe(schema.nullable());
}

export const emailSchema = line(LIMITS.email)
  .overwrite(bareAddress)
  .refine((text) => !/@.*@/.test(text), 'Enter only one e-mail address.')
  .refine((text) => !text.includes(' '), 'Enter an e-mail address without spaces.')
  .refine((text) => /^[ -~]*$/.test(text), 'Use only the letters a to z, without accents.')
  .regex(ADDRESS, 'Enter an e-mail address, such as name@example.com.');

function limitedText(limit: number, tidy: (text: string) => string): z.ZodString {
  const error = `Use at most ${limit.toLocaleString('en-US')} characters.`;
  return z.string('Enter some text.').overwrite(tidy).max(limit, { error, abort: true });
}

function clean(text: string): string {
  if (!VISIBLE.test(text)) return '';
  return text
    .replace(LINE_BREAKS, '\n')
    .replace(CONTROLS, '')
    .replace(HIDDEN_FORMATTING, '')
    .replace(PILED_MARKS, '')
    .normalize('NFC')
    .trim();
}

/** Unwraps what is copied from a mail program, a link or the end of a sentence. */
function bareAddress(text: string): string {
  return plainText(text)
    .toLowerCase()
    .replaceAll('’', "'")
    .replace(/[.,;]$/, '')
    .replace(/^[^@<]*<([^<>]*)>$/, '$1')
    .replace(/^mailto:([^?]*).*/, '$1')
    .trim();
}
