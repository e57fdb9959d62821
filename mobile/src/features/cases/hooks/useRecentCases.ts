import type { CaseBasics } from '@feenote/domain/api/cases';
import { compact, uniq } from 'es-toolkit/array';
import { useStore } from 'zustand';

import { useMyEntries } from '@/features/entries/hooks/useMyEntries';
import { useAccount } from '@/services/session/useAccount';

/** The open cases that this person has worked on, the latest first. */
export function useRecentCases(): CaseBasics[] {
  const { records } = useAccount();
  const cases = useStore(records.cases.store);
  const lastCaseId = useStore(records.lastCaseId.store);
  const time = useMyEntries('timeEntry');
  const expenses = useMyEntries('expense');

  const ids = uniq(compact([lastCaseId, ...[...time, ...expenses].map((entry) => entry.caseId)]));
  return compact(ids.map((id) => cases.get(id))).filter(isOpen);
}

/** The case that a new entry starts on: the one asked for, the last used, or the only one. */
export function useLikelyCaseId(requestedId: string | undefined): string {
  const cases = useStore(useAccount().records.cases.store);
  const [latest] = useRecentCases();
  const [firstOpen, secondOpen] = [...cases.values()].filter(isOpen);
  const onlyOpen = secondOpen ? undefined : firstOpen;
  return requestedId ?? latest?.id ?? onlyOpen?.id ?? '';
}

function isOpen(matter: CaseBasics): boolean {
  return matter.status === 'open';
}
