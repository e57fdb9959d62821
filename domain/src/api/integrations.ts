import { z } from 'zod';

import { LIMITS } from '../limits.ts';
import { booksProviderSchema } from './accounting.ts';
import { line } from './text.ts';

export const integrationKindSchema = z.enum(['accounting', 'payments']);
export type IntegrationKind = z.infer<typeof integrationKindSchema>;

export const integrationSchema = z.object({
  kind: integrationKindSchema,
  status: z.enum(['disconnected', 'connected', 'error']),
  /** Null unless the firm has a connection, working or not. */
  provider: z.enum(['stripe', ...booksProviderSchema.options]).nullable(),
  accountName: z.string().nullable(),
  /** Whether the server's operator has set this kind to use test accounts. */
  testMode: z.boolean(),
  lastSyncAt: z.string().nullable(),
  lastError: z.string().nullable(),
});
export type Integration = z.infer<typeof integrationSchema>;

export const stripeKeySchema = z.object({
  apiKey: line(LIMITS.apiKey).regex(/^rk_\w+$/, 'Paste a restricted key. It starts with rk_.'),
});
