import { type Invoice, invoiceSchema } from '@feenote/domain/api/invoices';
import { type NewRefund, newRefundSchema, type Payment } from '@feenote/domain/api/payments';
import { balanceOf } from '@feenote/domain/billing/invoice-state';
import { useState } from 'react';

import type { FormControl } from '@/components/form/field-props';
import { useModalForm } from '@/components/form/useModalForm';
import type { Question } from '@/device/device';
import { useDevice } from '@/device/useDevice';
import { useOnlineChange } from '@/services/queries/useOnlineChange';
import { useFormats } from '@/services/useFormats';
import { useNewId } from '@/services/useNewId';

interface RefundForm {
  control: FormControl<{ amount: string }>;
  refund: () => Promise<void>;
}

export function useRefundForm(invoice: Invoice, payment: Payment): RefundForm {
  const { confirm } = useDevice();
  const { money, typed } = useFormats();
  const change = useOnlineChange();
  const id = useNewId();
  const latest = { refundable: payment.refundable, paid: invoice.paid };
  const [atFirstTry, setAtFirstTry] = useState<typeof latest | null>(null);
  // A try whose answer was lost may have moved these figures, and its retry is the same refund.
  const { refundable, paid } = atFirstTry ?? latest;
  const amountSchema = newRefundSchema.shape.amount.max(
    refundable,
    `At most ${money(refundable)} can be refunded.`,
  );
  const likelyAmount = invoice.excess > 0 ? Math.min(invoice.excess, refundable) : refundable;
  const form = useModalForm(newRefundSchema.extend({ amount: typed.money.pipe(amountSchema) }), {
    amount: typed.money.encode(likelyAmount),
  });

  function questionFor(amount: number): Question {
    const balance = balanceOf({ ...invoice, paid: paid - amount });
    return {
      title: `Refund ${money(amount)} to ${invoice.clientName}?`,
      message: `${invoice.number} will have ${balance > 0 ? money(balance) : 'nothing'} due. This cannot be undone.`,
      confirmLabel: 'Refund',
      isDestructive: true,
    };
  }

  async function refund({ amount }: NewRefund): Promise<void> {
    if (!(await confirm(questionFor(amount)))) return;
    setAtFirstTry({ refundable, paid });
    const { payments } = await change((api) =>
      api.post(`/payments/${payment.id}/refund`, invoiceSchema, { id, amount }),
    );
    // If an earlier try went through, its amount stands, whatever has been typed since.
    const left = payments.find((other) => other.id === payment.id)?.refundable ?? 0;
    form.finish(`${money(payment.amount - left)} of ${money(payment.amount)} refunded`);
  }

  return { control: form.control, refund: () => form.submit(refund) };
}
