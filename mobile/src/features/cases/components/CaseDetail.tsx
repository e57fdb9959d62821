import type { Case, CaseBasics } from '@feenote/domain/api/cases';
import { type ReactNode, useState } from 'react';

import { Segments } from '@/components/layout/Segments';
import { InvoiceGroup } from '@/features/invoices/components/InvoiceGroup';
import { useIsAdmin } from '@/services/session/useAccount';

import { CaseActions } from './CaseActions';
import { CaseHeading } from './CaseHeading';
import { UnbilledFigures } from './UnbilledFigures';
import { UnbilledList } from './UnbilledList';
import { useUnbilledEntries } from '../hooks/useUnbilledEntries';

const LISTS = [
  { value: 'unbilled', label: 'Unbilled' },
  { value: 'invoices', label: 'Invoices' },
] as const;

export function CaseDetail({ matter }: { matter: Case | CaseBasics }): ReactNode {
  const isAdmin = useIsAdmin();
  const unbilled = useUnbilledEntries(matter.id);
  const [list, setList] = useState<(typeof LISTS)[number]['value']>('unbilled');
  return (
    <>
      <CaseHeading matter={matter} />
      <UnbilledFigures matter={matter} unbilled={unbilled} />
      <CaseActions matter={matter} />
      {isAdmin && <Segments segments={LISTS} value={list} onChange={setList} />}
      {list === 'unbilled' && <UnbilledList matter={matter} unbilled={unbilled} />}
      {list === 'invoices' && <InvoiceGroup filter={{ caseId: matter.id }} />}
    </>
  );
}
