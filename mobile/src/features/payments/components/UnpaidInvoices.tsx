import { type ReactNode, useState } from 'react';

import { NoMatches } from '@/components/feedback/NoMatches';
import { SearchInput } from '@/components/form/SearchInput';
import { OnlineListPage } from '@/components/layout/OnlineListPage';
import { Text } from '@/components/Text';
import { InvoiceRow } from '@/features/invoices/components/InvoiceRow';
import { NoInvoices } from '@/features/invoices/components/NoInvoices';
import { useInvoices } from '@/features/invoices/queries';

export function UnpaidInvoices({ onPick }: { onPick: (invoiceId: string) => void }): ReactNode {
  const [search, setSearch] = useState('');
  const invoices = useInvoices({ search, status: 'unpaid' });
  return (
    <OnlineListPage
      header={
        <>
          <SearchInput label="Search number or client" value={search} onChange={setSearch} />
          <Text variant="overline" color="quiet" role="heading">
            Balances due
          </Text>
        </>
      }
      list={invoices}
      renderRow={(invoice) => (
        <InvoiceRow invoice={invoice} amount={invoice.balance} onPress={() => onPick(invoice.id)} />
      )}
      empty={search === '' ? <NoInvoices status="unpaid" /> : <NoMatches />}
    />
  );
}
