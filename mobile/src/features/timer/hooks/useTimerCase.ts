import type { CaseBasics } from '@feenote/domain/api/cases';
import type { RunningTimer } from '@feenote/domain/timer';
import { useStore } from 'zustand';

import { useAccount } from '@/services/session/useAccount';

/** The timer's case, unless it has none or that case can no longer take time. */
export function useTimerCase({ caseId }: RunningTimer): CaseBasics | undefined {
  const cases = useStore(useAccount().records.cases.store);
  const matter = caseId ? cases.get(caseId) : undefined;
  return matter?.status === 'open' ? matter : undefined;
}
