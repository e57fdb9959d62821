import type { CaseBasics } from '@feenote/domain/api/cases';
import type { EventFields } from '@feenote/domain/api/events';
import { useStore } from 'zustand';

import { useAccount } from '@/services/session/useAccount';

export function useCaseOf(event: EventFields | null): CaseBasics | undefined {
  const { cases } = useAccount().records;
  return useStore(cases.store, (rows) => (event?.caseId ? rows.get(event.caseId) : undefined));
}
