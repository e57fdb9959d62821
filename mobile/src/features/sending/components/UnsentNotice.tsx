import type { Invoice } from '@feenote/domain/api/invoices';
import { isUnpaid } from '@feenote/domain/billing/invoice-state';
import type { ReactNode } from 'react';

import { Notice } from '@/components/feedback/Notice';

import { openSendForm } from '../open-send-form';

/** A failed mail needs attention until the invoice is sent again, paid or voided. */
export function UnsentNotice({ invoice }: { invoice: Invoice }): ReactNode {
  const [last] = invoice.sendings;
  if (last?.status !== 'failed' || last.reason === null || !isUnpaid(invoice)) return null;
  return (
    <Notice
      tone="bad"
      title={`Not sent to ${last.to}`}
      message={last.reason}
      onPress={() => openSendForm(invoice.id)}
    />
  );
}
