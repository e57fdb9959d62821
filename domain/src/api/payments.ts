import { z } from 'zod';

import { LIMITS } from '../limits.ts';
import { line } from './text.ts';
import { amountSchema, daySchema, idSchema } from './values.ts';

const PAYMENT_METHODS = ['check', 'bank', 'card', 'cash', 'online'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

const PAYMENT_METHOD_NAMES: Record<PaymentMethod, string> = {
  check: 'Check',
  bank: 'Bank transfer',
  card: 'Card',
  cash: 'Cash',
  online: 'Paid online',
};

export const paymentSchema = z.object({
  id: z.string(),
  invoiceId: z.string(),
  invoiceNumber: z.string(),
  clientName: z.string(),
  /** Negative where money went back: see `reversal`. */
  amount: z.number(),
  date: z.string(),
  method: z.enum(PAYMENT_METHODS),
  reference: z.string(),
  /** Who recorded it. Only a manual payment can be deleted. */
  origin: z.enum(['manual', 'stripe', 'books']),
  providerId: z.string().nullable(),
  /** The payment that this negative one takes money back from. */
  reversesId: z.string().nullable(),
  reversal: z.enum(['refund', 'dispute']).nullable(),
  /** What may still be refunded from the app. */
  refundable: z.number(),
  dispute: z.enum(['open', 'won', 'lost']).nullable(),
});
export type Payment = z.infer<typeof paymentSchema>;

export const newPaymentSchema = z.object({
  id: idSchema.optional(),
  amount: amountSchema.positive('Enter an amount above zero.'),
  date: daySchema,
  method: z.enum(PAYMENT_METHODS, 'Choose how it was paid.'),
  reference: line(LIMITS.name).default(''),
});
export type NewPayment = z.infer<typeof newPaymentSchema>;

export const newRefundSchema = newPaymentSchema.pick({ id: true, amount: true });
export type NewRefund = z.infer<typeof newRefundSchema>;

const REVERSAL_NAMES = { refund: 'Refund', dispute: 'Chargeback' };

/** What a row of payments is called, in the app, the portal and documents. */
export function paymentName(payment: Pick<Payment, 'method' | 'reversal' | 'origin'>): string {
  if (payment.reversal) return REVERSAL_NAMES[payment.reversal];
  // The books do not say how it was paid.
  return payment.origin === 'books' ? 'Payment' : PAYMENT_METHOD_NAMES[payment.method];
}
