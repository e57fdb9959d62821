import { z } from 'zod';

export const receiptUrlSchema = z.templateLiteral(['/expenses/', z.guid(), '/receipts/', z.guid()]);

/** Each photo has an id of its own, so what is at one address never changes. */
export function receiptUrl(expenseId: string, receiptId: string): string {
  return `/expenses/${expenseId}/receipts/${receiptId}`;
}
