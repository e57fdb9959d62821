import { z } from 'zod';

/** How an invoice names its payments, and a payment's line its invoice. */
export const linksSchema = z
  .array(z.object({ TxnId: z.string(), TxnType: z.string() }))
  .default([]);

export function linkedIds(
  links: z.infer<typeof linksSchema>,
  type: 'Invoice' | 'Payment',
): string[] {
  return links.filter((link) => link.TxnType === type).map((link) => link.TxnId);
}
