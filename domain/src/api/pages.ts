import { z } from 'zod';

import { LIMITS } from '../limits.ts';
import { line } from './text.ts';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item>(item: z.ZodType<Item, Item>): z.ZodType<Page<Item>, Page<Item>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export const pageQuerySchema = z.object({
  cursor: z.string().max(LIMITS.cursor, 'That cursor is not valid.').optional(),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export const searchQuerySchema = pageQuerySchema.extend({ search: line(LIMITS.name).optional() });
export type SearchQuery = z.infer<typeof searchQuerySchema>;
