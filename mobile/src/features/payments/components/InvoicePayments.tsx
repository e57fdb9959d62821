import type { Invoice } from '@feenote/domain/api/invoices';
import { type Payment, paymentName } from '@feenote/domain/api/payments';
import { type ReactNode, useState } from 'react';

import { joinDetails } from '@/components/join-details';
import { Group } from '@/components/layout/Group';
import { ListRow } from '@/components/layout/ListRow';
import { Section } from '@/components/layout/Section';
import { useFormats } from '@/services/useFormats';

import { disputeBadge } from '../dispute-badge';
import { PaymentMenu } from './PaymentMenu';
import { PaymentTile } from './PaymentTile';

export function InvoicePayments({ invoice }: { invoice: Invoice }): ReactNode {
  const { money, shortDay } = useFormats();
  const [chosen, setChosen] = useState<Payment | null>(null);
  if (invoice.payments.length === 0) return null;
  return (
    <Section title="Payments">
      <Group>
        {invoice.payments.map((payment) => (
          <ListRow
            key={payment.id}
            leading={<PaymentTile payment={payment} />}
            title={paymentName(payment)}
            subtitle={joinDetails(shortDay(payment.date), sourceOf(payment))}
            amount={money(payment.amount)}
            badge={disputeBadge(payment)}
            onPress={payment.reversal ? undefined : () => setChosen(payment)}
          />
        ))}
      </Group>
      {chosen && <PaymentMenu payment={chosen} onClose={() => setChosen(null)} />}
    </Section>
  );
}

function sourceOf({ origin, reversal, reference }: Payment): string {
  if (origin === 'manual') return reference;
  if (origin === 'books') return joinDetails(reference, 'from your books');
  return reversal ? 'back to the card' : 'through the portal';
}
