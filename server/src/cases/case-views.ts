import type { Case, CaseBasics } from '@feenote/domain/api/cases';
import type { PeriodQuery, Unbilled } from '@feenote/domain/api/entries';

import type { FirmContext, UserContext } from '../context.ts';
import { withBilling } from './billing-queries.ts';
import { getCaseBasics } from './queries.ts';
import { listUnbilledExpenses } from '../entries/expense-queries.ts';
import { listUnbilledTime } from '../entries/time-queries.ts';
import { listDraftIdsHolding } from '../invoices/line-queries.ts';

export function getCase(context: FirmContext, id: string): Case {
  return withBilling(context, getCaseBasics(context, id));
}

export function viewCase(context: UserContext, basics: CaseBasics): Case | CaseBasics {
  return context.user.role === 'admin' ? withBilling(context, basics) : basics;
}

export function viewUnbilled(context: UserContext, id: string, period: PeriodQuery): Unbilled {
  const caseId = getCaseBasics(context, id).id;
  return {
    timeEntries: viewEntries(context, listUnbilledTime(context, caseId, period)),
    expenses: viewEntries(context, listUnbilledExpenses(context, caseId, period)),
  };
}

/** A timekeeper sees their own entries, and nothing of drafts. */
function viewEntries<Entry extends { id: string; userId: string }>(
  context: UserContext,
  entries: Entry[],
): (Entry & { draftIds: string[] })[] {
  if (context.user.role === 'admin') {
    return entries.map((entry) => ({ ...entry, draftIds: listDraftIdsHolding(context, entry.id) }));
  }
  return entries
    .filter((entry) => entry.userId === context.user.id)
    .map((entry) => ({ ...entry, draftIds: [] }));
}
