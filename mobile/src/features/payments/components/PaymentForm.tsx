import type { Invoice } from '@feenote/domain/api/invoices';
import type { PaymentMethod } from '@feenote/domain/api/payments';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { DateField } from '@/components/form/DateField';
import { FormBody } from '@/components/form/FormBody';
import { MoneyField } from '@/components/form/MoneyField';
import { SegmentField } from '@/components/form/SegmentField';
import { TextField } from '@/components/form/TextField';
import { joinDetails } from '@/components/join-details';
import { Card } from '@/components/layout/Card';
import { Figure } from '@/components/layout/Figure';
import type { Segment } from '@/components/layout/Segments';
import { useFormats } from '@/services/useFormats';

import { FirstTryStands } from './FirstTryStands';
import { usePaymentForm } from '../hooks/usePaymentForm';

const METHODS: Segment<PaymentMethod>[] = [
  { value: 'check', label: 'Check' },
  { value: 'bank', label: 'Bank' },
  { value: 'card', label: 'Card' },
  { value: 'cash', label: 'Cash' },
  { value: 'online', label: 'Online' },
];

export function PaymentForm({ invoice }: { invoice: Invoice }): ReactNode {
  const { money } = useFormats();
  const { control, save, earlierTry, close } = usePaymentForm(invoice);
  if (earlierTry) {
    return (
      <FirstTryStands
        title={`${money(earlierTry.amount)} was already recorded`}
        advice={`What you changed since was not saved. To correct the payment, delete it on ${invoice.number} and record it again.`}
        onClose={close}
      />
    );
  }

  return (
    <FormBody control={control} footer={<Button label="Save" onPress={save} />}>
      <Card>
        <Figure
          label="Balance due"
          value={money(invoice.balance)}
          note={joinDetails(invoice.number, invoice.clientName)}
        />
      </Card>
      <MoneyField control={control} name="amount" label="Amount" />
      <DateField control={control} name="date" label="Received on" />
      <SegmentField control={control} name="method" label="Method" segments={METHODS} />
      <TextField
        control={control}
        name="reference"
        label="Reference"
        placeholder="Check or transfer number"
        autoCorrect={false}
      />
    </FormBody>
  );
}
