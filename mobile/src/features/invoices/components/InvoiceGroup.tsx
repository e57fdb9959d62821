import type { ReactNode } from 'react';

import { EmptyNote } from '@/components/feedback/EmptyNote';
import { ListExcerpt } from '@/components/layout/ListExcerpt';

import { useInvoices } from '../queries';
import { InvoiceRow } from './InvoiceRow';

interface Props {
  /** The name of the client or case. */
  owner: string;
  filter: { clientId: string } | { caseId: string };
}

/** The latest invoices of one client or one case. */
export function InvoiceGroup({ owner, filter }: Props): ReactNode {
  const invoices = useInvoices(filter);
  return (
    <ListExcerpt
      list={invoices}
      renderRow={(invoice) => <InvoiceRow invoice={invoice} hidesClient />}
      empty={<EmptyNote>No invoices yet.</EmptyNote>}
      wholeList={{ pathname: '/invoices', params: { ...filter, owner } }}
    />
  );
}
