import type { CaseBasics } from '@feenote/domain/api/cases';
import { compact, orderBy, uniq } from 'es-toolkit/array';
import { useStore } from 'zustand';

import { useAccount, useMe } from '@/services/session/useAccount';

import { latestCaseUses } from '../case-uses';

/** The open cases that this person has worked on, the latest first. */
export function useRecentCases(): CaseBasics[] {
  const { records } = useAccount();
  const cases = useStore(records.cases.store);
  const lastCaseId = useStore(records.lastCaseId.store);
  const me = useMe();
  const time = latestCaseUses(useStore(records.editable.timeEntry.store), me.id);
  const expenses = latestCaseUses(useStore(records.editable.expense.store), me.id);

  const latest = orderBy([...time, ...expenses], ['date', 'entryId'], ['desc', 'desc']);
  const ids = uniq(compact([lastCaseId, ...latest.map(({ caseId }) => caseId)]));
  return compact(ids.map((id) => cases.get(id))).filter(isOpen);
}

/** The case that a new entry starts on: the one asked for, the last used, or the only one. */
export function useLikelyCaseId(requestedId?: string): string {
  const cases = useStore(useAccount().records.cases.store);
  const [latest] = useRecentCases();
  const [firstOpen, secondOpen] = [...cases.values()].filter(isOpen);
  const onlyOpen = secondOpen ? undefined : firstOpen;
  return requestedId ?? latest?.id ?? onlyOpen?.id ?? '';
}

function isOpen(matter: CaseBasics): boolean {
  return matter.status === 'open';
}
