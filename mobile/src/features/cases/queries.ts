import {
  type Case,
  type CaseBasics,
  caseOrBasicsSchema,
  type CaseQuery,
} from '@feenote/domain/api/cases';
import { type Unbilled, unbilledSchema } from '@feenote/domain/api/entries';
import type { UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { type OnlineList, useOnlineList, withOfflineCopy } from '@/services/queries/useOnlineList';
import { useOnlineRecord } from '@/services/queries/useOnlineRecord';
import { useAccount } from '@/services/session/useAccount';

import { type CaseFilter, listCases } from './case-search';

/** Only an admin who is online gets a case's billing. */
export function hasBilling(matter: Case | CaseBasics): matter is Case {
  return 'unbilled' in matter;
}

export function useCases(filter: CaseQuery): OnlineList<Case | CaseBasics> {
  return useOnlineList('/cases', caseOrBasicsSchema, filter);
}

export function useCasesOrCopy(filter: CaseFilter): OnlineList<Case | CaseBasics> {
  const copy = useStore(useAccount().records.cases.store);
  return withOfflineCopy(useCases(filter), () => listCases(copy, filter));
}

export function useCase(id: string): UseQueryResult<Case | CaseBasics> {
  return useOnlineRecord(caseUrl(id), caseOrBasicsSchema);
}

export function useUnbilled(caseId: string): UseQueryResult<Unbilled> {
  return useOnlineRecord(`${caseUrl(caseId)}/unbilled`, unbilledSchema);
}

export function caseUrl(id: string): string {
  return `/cases/${encodeURIComponent(id)}`;
}
