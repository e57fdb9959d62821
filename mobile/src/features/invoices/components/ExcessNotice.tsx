import type { Invoice } from '@feenote/domain/api/invoices';
import type { Payment } from '@feenote/domain/api/payments';
import { maxBy } from 'es-toolkit/array';
import { type ReactNode, useState } from 'react';

import { Notice } from '@/components/feedback/Notice';
import { PaymentMenu } from '@/features/payments/components/PaymentMenu';
import { openRefundForm } from '@/features/payments/open-refund-form';
import { useFormats } from '@/services/useFormats';

export function ExcessNotice({ invoice }: { invoice: Invoice }): ReactNode {
  const { money } = useFormats();
  const [chosen, setChosen] = useState<Payment | null>(null);
  if (invoice.excess === 0) return null;
  return (
    <>
      <Notice
        tone="caution"
        title={`${money(invoice.excess)} is not owed`}
        {...remedyFor(invoice, setChosen)}
      />
      {chosen && <PaymentMenu payment={chosen} onClose={() => setChosen(null)} />}
    </>
  );
}

function remedyFor(
  { payments, excess }: Invoice,
  openMenu: (payment: Payment) => void,
): { message: string; onPress?: () => void } {
  const online = maxBy(payments, ({ refundable }) => refundable);
  if (online?.refundable) {
    return { message: 'Refund it to the client’s card.', onPress: () => openRefundForm(online) };
  }
  const typedIn = payments.find(({ origin, amount }) => origin === 'manual' && amount <= excess);
  if (!typedIn && payments.some(({ origin }) => origin === 'books')) {
    return { message: 'Move it or refund it in your books, where it was entered.' };
  }
  if (!typedIn) return { message: 'Return it to the client from where it was paid.' };
  return {
    message:
      'Return it to the client or record it on another invoice, then delete the payment here.',
    onPress: () => openMenu(typedIn),
  };
}
