import type { InvoiceQuery } from '@feenote/domain/api/invoices';
import type { ReactNode } from 'react';

import { EmptyNote } from '@/components/feedback/EmptyNote';
import { OnlineGroup } from '@/components/layout/OnlineGroup';

import { useInvoices } from '../queries';
import { InvoiceRow } from './InvoiceRow';

/** The invoices of one client or one case. */
export function InvoiceGroup({ filter }: { filter: InvoiceQuery }): ReactNode {
  const invoices = useInvoices(filter);
  return (
    <OnlineGroup
      list={invoices}
      renderRow={(invoice) => <InvoiceRow invoice={invoice} hidesClient />}
      empty={<EmptyNote>No invoices yet.</EmptyNote>}
    />
  );
}
