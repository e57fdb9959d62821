import type { Invoice } from '@feenote/domain/api/invoices';
import type { ReactNode } from 'react';

import { Notice } from '@/components/feedback/Notice';
import { useFormats } from '@/services/useFormats';

export function ExcessNotice({ invoice }: { invoice: Invoice }): ReactNode {
  const { money } = useFormats();
  if (invoice.excess === 0) return null;
  return (
    <Notice
      tone="caution"
      title={`${money(invoice.excess)} is not owed`}
      message="Return it to the client or record it on another invoice, then delete the payment here."
    />
  );
}
