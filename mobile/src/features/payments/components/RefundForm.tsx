import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { FormBody } from '@/components/form/FormBody';
import { MoneyField } from '@/components/form/MoneyField';
import { joinDetails } from '@/components/join-details';
import { Card } from '@/components/layout/Card';
import { Figure } from '@/components/layout/Figure';
import { useFormats } from '@/services/useFormats';

import { FirstTryStands } from './FirstTryStands';
import { type Refundable, useRefundForm } from '../hooks/useRefundForm';

export function RefundForm({ invoice, payment }: Refundable): ReactNode {
  const { money } = useFormats();
  const { control, refund, earlierTry, close } = useRefundForm({ invoice, payment });
  if (earlierTry) {
    return (
      <FirstTryStands
        title={`${money(-earlierTry.amount)} was already refunded`}
        advice="The amount that you typed since was not refunded. To return more, make another refund."
        onClose={close}
      />
    );
  }

  return (
    <FormBody control={control} footer={<Button label="Send refund" onPress={refund} />}>
      <Card>
        <Figure
          label="Can be refunded"
          value={money(payment.refundable)}
          note={joinDetails(invoice.number, invoice.clientName)}
        />
      </Card>
      <MoneyField
        control={control}
        name="amount"
        label="Amount"
        hint="It goes back to the card that paid. Stripe does not return its fee."
      />
    </FormBody>
  );
}
