import { type Invoice, invoiceSchema } from '@feenote/domain/api/invoices';
import { type NewRefund, newRefundSchema, type Payment } from '@feenote/domain/api/payments';
import { balanceOf } from '@feenote/domain/billing/invoice-state';
import { differenceBy } from 'es-toolkit/array';
import { useState } from 'react';

import type { FormControl } from '@/components/form/field-props';
import { useModalForm } from '@/components/form/useModalForm';
import type { Question } from '@/device/device';
import { useDevice } from '@/device/useDevice';
import { ApiError } from '@/services/api/errors';
import { useOnlineChange } from '@/services/queries/useOnlineChange';
import { type ScreenFormats, useFormats } from '@/services/useFormats';
import { useNewId } from '@/services/useNewId';

export interface Refundable {
  invoice: Invoice;
  payment: Payment;
}

interface RefundForm {
  control: FormControl<{ amount: string }>;
  refund: () => Promise<void>;
  /** The refund that an earlier try made, where the last one asked for another amount. */
  earlierTry: Payment | undefined;
  close: () => void;
}

export function useRefundForm(latest: Refundable): RefundForm {
  const { confirm } = useDevice();
  const { money, typed } = useFormats();
  const change = useOnlineChange();
  const id = useNewId();
  const [beforeFirstTry, setBeforeFirstTry] = useState<Refundable>();
  const [earlierTry, setEarlierTry] = useState<Payment>();
  // A try whose answer was lost may have moved the figures, and its retry is the same refund.
  const { invoice, payment } = beforeFirstTry ?? latest;
  const { refundable } = payment;

  const amountSchema = newRefundSchema.shape.amount.max(
    refundable,
    `At most ${money(refundable)} can be refunded.`,
  );
  const likelyAmount = invoice.excess > 0 ? Math.min(invoice.excess, refundable) : refundable;
  const form = useModalForm(newRefundSchema.extend({ amount: typed.money.pipe(amountSchema) }), {
    amount: typed.money.encode(likelyAmount),
  });

  async function refund({ amount }: NewRefund): Promise<void> {
    if (!(await confirm(refundQuestion(invoice, amount, money)))) return;
    setBeforeFirstTry({ invoice, payment });
    const { payments } = await change((api) =>
      api.post(`/payments/${payment.id}/refund`, invoiceSchema, { id, amount }),
    ).catch(followOtherRefund);

    const added = differenceBy(payments, invoice.payments, (row) => row.id);
    const refunds = added.filter((row) => row.reversesId === payment.id);
    const isAsAsked = refunds.some((row) => row.amount === -amount);
    if (isAsAsked) form.finish(`${money(amount)} refunded`);
    else setEarlierTry(refunds[0]);
  }

  /** A refusal because someone else's refund came first means that no try of ours was made. */
  function followOtherRefund(error: unknown): never {
    if (error instanceof ApiError && error.body.code === 'changed') setBeforeFirstTry(undefined);
    throw error;
  }

  return {
    control: form.control,
    refund: () => form.submit(refund),
    earlierTry,
    close: () => form.finish(),
  };
}

function refundQuestion(invoice: Invoice, amount: number, money: ScreenFormats['money']): Question {
  const balance = balanceOf({ ...invoice, paid: invoice.paid - amount });
  const due = balance > 0 ? money(balance) : 'nothing';
  return {
    title: `Refund ${money(amount)} to ${invoice.clientName}?`,
    message: `${invoice.number} will have ${due} due. This cannot be undone.`,
    confirmLabel: 'Refund',
    isDestructive: true,
  };
}
