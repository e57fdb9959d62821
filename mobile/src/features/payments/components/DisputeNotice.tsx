import type { Invoice } from '@feenote/domain/api/invoices';
import type { ReactNode } from 'react';

import { Notice } from '@/components/feedback/Notice';
import { useOpenLink } from '@/components/useOpenLink';

const DISPUTES_PAGE = 'https://dashboard.stripe.com/disputes';

export function DisputeNotice({ invoice }: { invoice: Invoice }): ReactNode {
  const openLink = useOpenLink();
  if (!invoice.payments.some(({ dispute }) => dispute === 'open')) return null;
  return (
    <Notice
      tone="bad"
      title="A card payment is disputed"
      message="Answer it at Stripe before the deadline. If it is lost, the money goes back."
      onPress={() => openLink(DISPUTES_PAGE)}
    />
  );
}
