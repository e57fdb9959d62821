import type { InvoiceQuery } from '@feenote/domain/api/invoices';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { NoMatches } from '@/components/feedback/NoMatches';
import { SearchInput } from '@/components/form/SearchInput';
import { Header } from '@/components/layout/Header';
import { NewButton } from '@/components/layout/NewButton';
import { OnlineListPage } from '@/components/layout/OnlineListPage';
import { Screen } from '@/components/layout/Screen';
import { type Segment, Segments } from '@/components/layout/Segments';

import { InvoiceRow } from '../components/InvoiceRow';
import { NextNumberNotice } from '../components/NextNumberNotice';
import { ReceivablesCard } from '../components/ReceivablesCard';
import { useInvoices } from '../queries';

const FILTERS: Segment<InvoiceQuery['status']>[] = [
  { value: undefined, label: 'All' },
  { value: 'draft', label: 'Draft' },
  { value: 'unpaid', label: 'Unpaid' },
  { value: 'paid', label: 'Paid' },
  { value: 'void', label: 'Void' },
];

export function InvoicesScreen(): ReactNode {
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState<InvoiceQuery['status']>();
  const invoices = useInvoices({ search, status });
  return (
    <Screen>
      <Header title="Invoices" action={<NewButton href="/invoice-builder" />} />
      <OnlineListPage
        header={
          <>
            <NextNumberNotice />
            <ReceivablesCard onShowExcess={() => setStatus('excess')} />
            <SearchInput label="Search number or client" value={search} onChange={setSearch} />
            <Segments segments={FILTERS} value={status} onChange={setStatus} />
          </>
        }
        list={invoices}
        renderRow={(invoice) => <InvoiceRow invoice={invoice} />}
        empty={search === '' && !status ? <NoInvoices /> : <NoMatches />}
      />
    </Screen>
  );
}

function NoInvoices(): ReactNode {
  return (
    <EmptyState
      icon="document-text-outline"
      title="No invoices yet"
      message="Log time or expenses on a case, then bill them here."
    >
      <Button label="New invoice" icon="add" onPress={() => router.navigate('/invoice-builder')} />
    </EmptyState>
  );
}
