import { z } from 'zod';

// What Feenote reads of Stripe's objects. Statuses are plain text, since Stripe adds new ones.

const accountName = z.string().nullish();

export const accountSchema = z
  .object({
    id: z.string(),
    charges_enabled: z.boolean(),
    business_profile: z.object({ name: accountName }).nullish(),
    settings: z.object({ dashboard: z.object({ display_name: accountName }) }).nullish(),
  })
  .transform((account) => ({
    id: account.id,
    name: account.settings?.dashboard.display_name ?? account.business_profile?.name ?? account.id,
    canCharge: account.charges_enabled,
  }));
export type Account = z.infer<typeof accountSchema>;

export const newSessionSchema = z.object({ id: z.string(), url: z.url() });
export type NewSession = z.infer<typeof newSessionSchema>;

export const sessionSchema = z.object({
  url: z.url().nullable(),
  status: z.string(),
  payment_status: z.string(),
  amount_total: z.int(),
  currency: z.string(),
  livemode: z.boolean(),
  payment_intent: z.object({ id: z.string(), status: z.string(), created: z.int() }).nullable(),
});
export type Session = z.infer<typeof sessionSchema>;

const movementSchema = z.object({
  id: z.string(),
  amount: z.int().positive(),
  status: z.string(),
  created: z.int(),
  payment_intent: z.string().nullable(),
});

export const refundSchema = movementSchema.extend({
  metadata: z.object({ feenote_refund: z.string().optional() }).nullable(),
});
export type Refund = z.infer<typeof refundSchema>;

export const disputeSchema = movementSchema.extend({
  balance_transactions: z.array(z.object({ amount: z.int() })),
});
export type Dispute = z.infer<typeof disputeSchema>;

export const endpointSchema = z.object({ id: z.string(), url: z.string() });

/** Only which object an event is about. What became of it is always asked afresh. */
export const eventSchema = z.object({
  data: z.object({
    object: z.object({ id: z.string().nullish(), payment_intent: z.string().nullish() }),
  }),
});
export type EventSubject = z.infer<typeof eventSchema>['data']['object'];
