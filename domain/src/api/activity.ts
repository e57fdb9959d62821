import { z } from 'zod';

export const activitySchema = z.object({
  id: z.string(),
  userId: z.string().nullable(),
  action: z.enum([
    'created',
    'updated',
    'deleted',
    'closed',
    'reopened',
    'finalized',
    'voided',
    'invited',
    'refunded',
    'disputed',
    'connected',
    'disconnected',
    'cancelled',
    'declined',
    'erased',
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
  ]),
  entityId: z.string(),
  at: z.string(),
});
export type Activity = z.infer<typeof activitySchema>;
