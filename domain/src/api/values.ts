import { z } from 'zod';

import { LIMITS } from '../limits.ts';
import { hasAtMostDecimals } from '../typing/typed-numbers.ts';

export const idSchema = z.guid('That is not a valid id.').toLowerCase();

export const caseChoiceSchema = z.guid('Choose a case.').toLowerCase();

export const daySchema = z.iso
  .date({ error: 'Choose a date.', abort: true })
  .refine((day) => day >= '1970' && day < '2100', 'Choose a date from 1970 to 2099.');

export const amountSchema = z
  .number('Enter an amount.')
  .min(0, 'The amount cannot be negative.')
  .max(LIMITS.amount, 'That amount is too large.')
  .int('An amount is a whole number of the currency’s smallest unit.');

export const rateSchema = amountSchema.max(LIMITS.rate, 'That rate is too large.');

export const taxPctSchema = z
  .number('Enter the tax as a percentage.')
  .min(0, 'Tax must be from 0 to 100%.')
  .max(100, 'Tax must be from 0 to 100%.')
  .refine((taxPct) => hasAtMostDecimals(taxPct, 3), 'Use at most 3 decimals.');
