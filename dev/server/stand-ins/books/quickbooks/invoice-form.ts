import { z } from 'zod';

import { amountSchema } from './money.ts';
import { referenceSchema } from './tables.ts';

const salesLineSchema = z.strictObject({
  DetailType: z.literal('SalesItemLineDetail'),
  Amount: amountSchema,
  Description: z.string().max(4_000).optional(),
  SalesItemLineDetail: z.strictObject({
    ItemRef: referenceSchema,
    Qty: z.number().optional(),
    UnitPrice: z.number().optional(),
    TaxCodeRef: referenceSchema.optional(),
    ServiceDate: z.iso.date().optional(),
  }),
});
export type SalesLine = z.infer<typeof salesLineSchema>;

const discountLineSchema = z.strictObject({
  DetailType: z.literal('DiscountLineDetail'),
  Amount: z.number().positive().pipe(amountSchema),
  DiscountLineDetail: z.object({ PercentBased: z.literal(false) }),
});

const taxLineSchema = z.strictObject({
  DetailType: z.literal('TaxLineDetail'),
  Amount: amountSchema,
  TaxLineDetail: z.strictObject({
    TaxRateRef: referenceSchema,
    PercentBased: z.literal(true),
    TaxPercent: z.number(),
    NetAmountTaxable: amountSchema,
  }),
});

export const invoiceFormSchema = z.strictObject({
  CustomerRef: referenceSchema,
  Line: z.array(z.discriminatedUnion('DetailType', [salesLineSchema, discountLineSchema])),
  DocNumber: z.string().max(21).optional(),
  TxnDate: z.iso.date().optional(),
  DueDate: z.iso.date().optional(),
  CurrencyRef: referenceSchema.optional(),
  PrivateNote: z.string().max(4_000).optional(),
  CustomerMemo: z.object({ value: z.string().max(1_000) }).optional(),
  AllowOnlineCreditCardPayment: z.boolean().optional(),
  AllowOnlineACHPayment: z.boolean().optional(),
  ApplyTaxAfterDiscount: z.boolean().optional(),
  GlobalTaxCalculation: z.literal('TaxExcluded').optional(),
  TxnTaxDetail: z
    .strictObject({
      TxnTaxCodeRef: referenceSchema,
      TotalTax: amountSchema,
      TaxLine: z.array(taxLineSchema),
    })
    .partial()
    .optional(),
});
export type InvoiceForm = z.infer<typeof invoiceFormSchema>;

export function salesLinesOf({ Line }: InvoiceForm): SalesLine[] {
  return Line.filter((line) => line.DetailType === 'SalesItemLineDetail');
}

export function discountsOf({ Line }: InvoiceForm): number[] {
  return Line.filter((line) => line.DetailType === 'DiscountLineDetail').map((line) => line.Amount);
}
