import { z } from 'zod';

import { LIMITS } from '../limits.ts';
import { line } from './text.ts';
import { amountSchema, daySchema, idSchema } from './values.ts';

const PAYMENT_METHODS = ['check', 'bank', 'card', 'cash', 'online'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const PAYMENT_METHOD_NAMES: Record<PaymentMethod, string> = {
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
  amount: z.number(),
  date: z.string(),
  method: z.enum(PAYMENT_METHODS),
  reference: z.string(),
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
