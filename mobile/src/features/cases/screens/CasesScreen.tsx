import type { CaseStatus } from '@feenote/domain/api/cases';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { NoMatches } from '@/components/feedback/NoMatches';
import { SearchInput } from '@/components/form/SearchInput';
import { Header } from '@/components/layout/Header';
import { NewButton } from '@/components/layout/NewButton';
import { OnlineListPage } from '@/components/layout/OnlineListPage';
import { RecordName } from '@/components/layout/RecordName';
import { Screen } from '@/components/layout/Screen';
import { Segments } from '@/components/layout/Segments';
import { useIsAdmin } from '@/services/session/useAccount';

import { CASE_STATUSES } from '../case-form';
import { CaseRow } from '../components/CaseRow';
import { NoCases } from '../components/NoCases';
import { useCasesOrCopy } from '../queries';

/** The firm's cases, or with an id and its `owner`'s name, those of one client. */
export function CasesScreen(): ReactNode {
  const { owner, clientId } = useLocalSearchParams<{ owner?: string; clientId?: string }>();
  const isAdmin = useIsAdmin();
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState<CaseStatus>('open');
  const cases = useCasesOrCopy({ search, status, clientId });

  const form = { pathname: '/case-form', params: { clientId } } as const;
  return (
    <Screen>
      <Header title="Cases" action={isAdmin && <NewButton href={form} />} />
      <OnlineListPage
        header={
          <>
            {owner !== undefined && <RecordName>{owner}</RecordName>}
            <SearchInput
              label="Search case, client or number"
              value={search}
              onChange={setSearch}
            />
            <Segments segments={CASE_STATUSES} value={status} onChange={setStatus} />
          </>
        }
        list={cases}
        renderRow={(matter) => <CaseRow matter={matter} hidesClient={Boolean(owner)} />}
        empty={search === '' ? <NoCases status={status} form={form} /> : <NoMatches />}
      />
    </Screen>
  );
}
