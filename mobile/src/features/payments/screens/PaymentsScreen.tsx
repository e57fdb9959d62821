import { type Payment, paymentName, paymentSchema } from '@feenote/domain/api/payments';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { joinDetails } from '@/components/join-details';
import { Header } from '@/components/layout/Header';
import { ListRow } from '@/components/layout/ListRow';
import { NewButton } from '@/components/layout/NewButton';
import { OnlineListPage } from '@/components/layout/OnlineListPage';
import { Screen } from '@/components/layout/Screen';
import { useOnlineList } from '@/services/queries/useOnlineList';
import { useFormats } from '@/services/useFormats';

import { PaymentTile } from '../components/PaymentTile';
import { disputeBadge } from '../dispute-badge';

export function PaymentsScreen(): ReactNode {
  const payments = useOnlineList('/payments', paymentSchema);
  return (
    <Screen>
      <Header title="Payments" action={<NewButton href="/payment-form" />} />
      <OnlineListPage
        list={payments}
        renderRow={(payment) => <PaymentRow payment={payment} />}
        empty={
          <EmptyState
            icon="cash-outline"
            title="No payments yet"
            message="Tap New when a client pays an invoice. Payments made in the portal appear by themselves."
          />
        }
      />
    </Screen>
  );
}

function PaymentRow({ payment }: { payment: Payment }): ReactNode {
  const { money, shortDay } = useFormats();
  return (
    <ListRow
      leading={<PaymentTile payment={payment} />}
      title={payment.clientName}
      subtitle={joinDetails(
        payment.invoiceNumber,
        paymentName(payment),
        payment.origin === 'books' && 'from your books',
      )}
      amount={money(payment.amount)}
      value={shortDay(payment.date)}
      badge={disputeBadge(payment)}
      onPress={() => router.navigate(`/invoices/${payment.invoiceId}`)}
    />
  );
}
