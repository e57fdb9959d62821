import { z } from 'zod';

/** What a record is called today, and what it belongs to. */
const entitySchema = z.object({
  name: z.string().nullable(),
  parentType: z.enum(['firm', 'user', 'client', 'case', 'invoice']),
  parentId: z.string().nullable(),
  parentName: z.string().nullable(),
});
export type Entity = z.infer<typeof entitySchema>;

export const activitySchema = z.object({
  id: z.string(),
  /** Null where a client, a provider or the server itself acted. */
  userId: z.string().nullable(),
  userName: z.string().nullable(),
  action: z.enum([
    'created',
    'updated',
    'deleted',
    'closed',
    'reopened',
    'finalized',
    'sent',
    'voided',
    'invited',
    'refunded',
    'disputed',
    'connected',
    'disconnected',
    'cancelled',
    'declined',
    'erased',
    'completed',
  ]),
  entityType: z.enum([
    'firm',
    'user',
    'client',
    'case',
    'timeEntry',
    'expense',
    'invoice',
    'payment',
    'message',
    'integration',
    'deletionRequest',
    'task',
    'event',
  ]),
  entityId: z.string(),
  /** Null once the record is deleted, or out of this person's view. */
  entity: entitySchema.nullable(),
  at: z.string(),
});
export type Activity = z.infer<typeof activitySchema>;
