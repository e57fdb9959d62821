import type { Case, CaseBasics } from '@feenote/domain/api/cases';
import { type ReactNode, useState } from 'react';

import { GroupListPage } from '@/components/layout/GroupListPage';
import { Segments } from '@/components/layout/Segments';
import { CaseEvents } from '@/features/calendar/components/CaseEvents';
import { InvoiceGroup } from '@/features/invoices/components/InvoiceGroup';
import { CaseTasks } from '@/features/tasks/components/CaseTasks';
import { useIsAdmin } from '@/services/session/useAccount';

import { CaseActions } from './CaseActions';
import { CaseHeading } from './CaseHeading';
import { UnbilledFigures } from './UnbilledFigures';
import { UnbilledRow } from './UnbilledRow';
import { UnbilledStatus } from './UnbilledStatus';
import { useUnbilledEntries } from '../hooks/useUnbilledEntries';

const LISTS = [
  { value: 'unbilled', label: 'Unbilled' },
  { value: 'invoices', label: 'Invoices' },
  { value: 'tasks', label: 'Tasks' },
  { value: 'events', label: 'Events' },
] as const;

export function CaseDetail({ matter }: { matter: Case | CaseBasics }): ReactNode {
  const isAdmin = useIsAdmin();
  const unbilled = useUnbilledEntries(matter.id);
  const [chosen, setChosen] = useState<(typeof LISTS)[number]['value']>('unbilled');
  const lists = LISTS.filter(({ value }) => isAdmin || value !== 'invoices');
  // A change of role can take the chosen list away.
  const list = lists.some(({ value }) => value === chosen) ? chosen : 'unbilled';
  const header = (
    <>
      <CaseHeading matter={matter} />
      <UnbilledFigures matter={matter} unbilled={unbilled} />
      <CaseActions matter={matter} />
      <Segments segments={lists} value={list} onChange={setChosen} />
      {list === 'unbilled' && <UnbilledStatus matter={matter} unbilled={unbilled} />}
      {list === 'invoices' && <InvoiceGroup owner={matter.title} filter={{ caseId: matter.id }} />}
      {list === 'tasks' && <CaseTasks matter={matter} />}
      {list === 'events' && <CaseEvents matter={matter} />}
    </>
  );
  return (
    <GroupListPage
      header={header}
      items={list === 'unbilled' ? unbilled.entries : []}
      renderRow={(entry) => <UnbilledRow entry={entry} />}
    />
  );
}
