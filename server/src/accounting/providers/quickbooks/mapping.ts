import { z } from 'zod';

import { BooksError } from '../books-error.ts';
import type { Mapping } from '../provider.ts';

const taxCodeSchema = z.object({
  id: z.string(),
  name: z.string(),
  percent: z.number(),
  /** More than one where taxes are charged together, as GST and QST are. */
  rates: z.array(z.object({ id: z.string(), percent: z.number() })),
});
export type TaxCode = z.infer<typeof taxCodeSchema>;

const mappingSchema = z.object({
  itemIds: z.object({ fee: z.string(), expense: z.string() }),
  depositAccountId: z.string(),
  /** `automated` and `manual` are the two kinds of US sales tax, and `global` is all others. */
  taxKind: z.enum(['off', 'automated', 'manual', 'global']),
  taxCodes: z.array(taxCodeSchema),
  taxCodeId: z.string().nullable(),
});
export type QuickBooksMapping = z.infer<typeof mappingSchema>;

export function readMapping(stored: Mapping): QuickBooksMapping {
  const mapping = mappingSchema.safeParse(stored).data;
  if (!mapping) throw new BooksError('person', 'Save the QuickBooks set-up again, then retry.');
  return mapping;
}
