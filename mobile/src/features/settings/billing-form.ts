import {
  type Firm,
  type FirmChanges,
  firmChangesSchema,
  firmFieldsSchema,
} from '@feenote/domain/api/firm';
import type { TypedNumbers } from '@feenote/domain/typing/typed-numbers';
import type { z } from 'zod';

export interface BillingValues extends Pick<
  Firm,
  'currency' | 'timeZone' | 'invoicePrefix' | 'billingIncrement'
> {
  nextInvoiceNo: string;
  termsDays: string;
  defaultTaxPct: string;
  ledesFirmId: string;
}

export function billingFormSchema({
  number,
  percent,
}: TypedNumbers): z.ZodType<FirmChanges, object> {
  const { nextInvoiceNo, termsDays, defaultTaxPct } = firmFieldsSchema.shape;
  return firmChangesSchema.extend({
    nextInvoiceNo: number.pipe(nextInvoiceNo),
    termsDays: number.pipe(termsDays),
    defaultTaxPct: percent.transform((share) => share ?? 0).pipe(defaultTaxPct),
  });
}

export function toBillingValues(firm: Firm, { number, percent }: TypedNumbers): BillingValues {
  return {
    currency: firm.currency,
    timeZone: firm.timeZone,
    invoicePrefix: firm.invoicePrefix,
    billingIncrement: firm.billingIncrement,
    nextInvoiceNo: number.encode(firm.nextInvoiceNo),
    termsDays: number.encode(firm.termsDays),
    defaultTaxPct: percent.encode(firm.defaultTaxPct),
    ledesFirmId: firm.ledesFirmId ?? '',
  };
}
