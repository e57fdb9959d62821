import type { CaseStatus } from '@feenote/domain/api/cases';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import { EmptyState } from '@/components/feedback/EmptyState';
import { NoMatches } from '@/components/feedback/NoMatches';
import { SearchInput } from '@/components/form/SearchInput';
import { Header } from '@/components/layout/Header';
import { NewButton } from '@/components/layout/NewButton';
import { OnlineListPage } from '@/components/layout/OnlineListPage';
import { Screen } from '@/components/layout/Screen';
import { Segments } from '@/components/layout/Segments';
import { withOfflineCopy } from '@/services/queries/useOnlineList';
import { useAccount, useIsAdmin } from '@/services/session/useAccount';

import { CASE_STATUSES } from '../case-form';
import { caseSearch } from '../case-search';
import { CaseRow } from '../components/CaseRow';
import { useCases } from '../queries';

const EMPTY_MESSAGES: Record<CaseStatus, string> = {
  open: 'An admin opens a case for each matter that the firm takes on.',
  closed: 'A closed case keeps its history, and takes no new time or expenses.',
};

export function CasesScreen(): ReactNode {
  const isAdmin = useIsAdmin();
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState<CaseStatus>('open');
  const copy = useStore(useAccount().records.cases.store);
  const cases = withOfflineCopy(useCases({ search, status }), () =>
    caseSearch.find(copy, search).filter((matter) => matter.status === status),
  );

  const noCases = (
    <EmptyState
      icon="briefcase-outline"
      title={`No ${status} cases`}
      message={EMPTY_MESSAGES[status]}
    />
  );
  return (
    <Screen>
      <Header title="Cases" action={isAdmin && <NewButton href="/case-form" />} />
      <OnlineListPage
        header={
          <>
            <SearchInput
              label="Search case, client or number"
              value={search}
              onChange={setSearch}
            />
            <Segments segments={CASE_STATUSES} value={status} onChange={setStatus} />
          </>
        }
        list={cases}
        renderRow={(matter) => <CaseRow matter={matter} />}
        empty={search === '' ? noCases : <NoMatches />}
      />
    </Screen>
  );
}
