import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { NoMatches } from '@/components/feedback/NoMatches';
import { SearchInput } from '@/components/form/SearchInput';
import { Header } from '@/components/layout/Header';
import { NewButton } from '@/components/layout/NewButton';
import { OnlineListPage } from '@/components/layout/OnlineListPage';
import { RecordName } from '@/components/layout/RecordName';
import { Screen } from '@/components/layout/Screen';

import { InvoiceFilter, type StatusFilter } from '../components/InvoiceFilter';
import { InvoiceRow } from '../components/InvoiceRow';
import { NextNumberNotice } from '../components/NextNumberNotice';
import { NoInvoices } from '../components/NoInvoices';
import { ReceivablesCard } from '../components/ReceivablesCard';
import { useInvoices } from '../queries';

/** The firm's invoices, or with an id and its `owner`'s name, those of one client or case. */
export function InvoicesScreen(): ReactNode {
  const { owner, clientId, caseId } = useLocalSearchParams<{
    owner?: string;
    clientId?: string;
    caseId?: string;
  }>();
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState<StatusFilter>();
  const invoices = useInvoices({ search, status, clientId, caseId });

  const header = (
    <>
      <NextNumberNotice />
      {owner ? (
        <RecordName>{owner}</RecordName>
      ) : (
        <ReceivablesCard onShowExcess={() => setStatus('excess')} />
      )}
      <SearchInput label="Search number or client" value={search} onChange={setSearch} />
      <InvoiceFilter status={status} onChange={setStatus} />
    </>
  );
  return (
    <Screen>
      <Header title="Invoices" action={!owner && <NewButton href="/invoice-builder" />} />
      <OnlineListPage
        header={header}
        list={invoices}
        renderRow={(invoice) => <InvoiceRow invoice={invoice} hidesClient={Boolean(owner)} />}
        empty={search === '' ? <NoInvoices status={status} /> : <NoMatches />}
      />
    </Screen>
  );
}
