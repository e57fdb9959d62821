import {
  type Case,
  type CaseBasics,
  caseOrBasicsSchema,
  type CaseQuery,
} from '@feenote/domain/api/cases';
import { type Unbilled, unbilledSchema } from '@feenote/domain/api/entries';
import type { UseQueryResult } from '@tanstack/react-query';

import { type OnlineList, useOnlineList } from '@/services/queries/useOnlineList';
import { useOnlineRecord } from '@/services/queries/useOnlineRecord';

/** Only an admin who is online gets a case's billing. */
export function hasBilling(matter: Case | CaseBasics): matter is Case {
  return 'unbilled' in matter;
}

export function useCases(filter: CaseQuery): OnlineList<Case | CaseBasics> {
  return useOnlineList('/cases', caseOrBasicsSchema, filter);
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
