import { type ReactNode, useState } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { NoMatches } from '@/components/feedback/NoMatches';
import { SearchInput } from '@/components/form/SearchInput';
import { OnlineListPage } from '@/components/layout/OnlineListPage';
import { Text } from '@/components/Text';
import { CaseRow } from '@/features/cases/components/CaseRow';
import { useCases } from '@/features/cases/queries';

export function CasesToBill({ onPick }: { onPick: (caseId: string) => void }): ReactNode {
  const [search, setSearch] = useState('');
  const cases = useCases({ search, unbilled: true });
  const allBilled = (
    <EmptyState
      icon="checkmark-done-outline"
      tone="good"
      title="Nothing to bill"
      message="A case shows here once it has unbilled time, expenses or a flat fee."
    />
  );
  return (
    <OnlineListPage
      header={
        <>
          <SearchInput label="Search case, client or number" value={search} onChange={setSearch} />
          <Text variant="overline" color="quiet" role="heading">
            Cases with unbilled work
          </Text>
        </>
      }
      list={cases}
      renderRow={(matter) => <CaseRow matter={matter} onPress={() => onPick(matter.id)} />}
      empty={search === '' ? allBilled : <NoMatches />}
    />
  );
}
