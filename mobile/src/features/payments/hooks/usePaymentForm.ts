import type { Invoice } from '@feenote/domain/api/invoices';
import {
  type NewPayment,
  newPaymentSchema,
  type Payment,
  paymentSchema,
} from '@feenote/domain/api/payments';
import { matchesRecord } from '@feenote/domain/api/sync';
import { useState } from 'react';

import type { FormControl } from '@/components/form/field-props';
import { useModalForm } from '@/components/form/useModalForm';
import { invoiceUrl } from '@/features/invoices/queries';
import { useOnlineChange } from '@/services/queries/useOnlineChange';
import { useFormats } from '@/services/useFormats';
import { useNewId } from '@/services/useNewId';
import { useToday } from '@/services/useNow';

interface PaymentValues extends Omit<NewPayment, 'id' | 'amount'> {
  amount: string;
}

interface PaymentForm {
  control: FormControl<PaymentValues>;
  save: () => Promise<void>;
  /** The payment that an earlier try recorded, where the last one was typed differently. */
  earlierTry: Payment | undefined;
  close: () => void;
}

export function usePaymentForm(invoice: Invoice): PaymentForm {
  const { money, typed } = useFormats();
  const change = useOnlineChange();
  const id = useNewId();
  const date = useToday();
  const [earlierTry, setEarlierTry] = useState<Payment>();
  const likely: PaymentValues = {
    amount: typed.money.encode(invoice.balance),
    date,
    method: 'check',
    reference: '',
  };
  const form = useModalForm(
    newPaymentSchema.extend({ amount: typed.money.pipe(newPaymentSchema.shape.amount) }),
    likely,
  );

  async function save(fields: NewPayment): Promise<void> {
    const url = `${invoiceUrl(invoice.id)}/payments`;
    const asked = { ...fields, id };
    const payment = await change((api) => api.post(url, paymentSchema, asked));

    if (matchesRecord(asked, payment)) form.finish(`Payment of ${money(payment.amount)} recorded`);
    else setEarlierTry(payment);
  }

  return {
    control: form.control,
    save: () => form.submit(save),
    earlierTry,
    close: () => form.finish(),
  };
}
