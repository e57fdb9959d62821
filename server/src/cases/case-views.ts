import type { Case, CaseBasics, CaseQuery } from '@feenote/domain/api/cases';
import type { PeriodQuery, Unbilled } from '@feenote/domain/api/entries';
import type { Page } from '@feenote/domain/api/pages';
import { groupBy } from 'es-toolkit';

import type { FirmContext, UserContext } from '../context.ts';
import { withBilling } from './billing-queries.ts';
import { listCases } from './list-queries.ts';
import { getCaseBasics } from './queries.ts';
import { mapPage } from '../database/paging.ts';
import { listUnbilledExpenses } from '../entries/expense-queries.ts';
import { listUnbilledTime } from '../entries/time-queries.ts';
import { notAllowed } from '../http/refusal.ts';
import { listDraftedEntries } from '../invoices/line-queries.ts';

type Marked<Entry> = Entry & { draftIds: string[] };

export function getCase(context: FirmContext, id: string): Case {
  return withBilling(context, getCaseBasics(context, id));
}

export function viewCase(context: UserContext, basics: CaseBasics): Case | CaseBasics {
  return context.user.role === 'admin' ? withBilling(context, basics) : basics;
}

export function viewCases(context: UserContext, query: CaseQuery): Page<Case | CaseBasics> {
  // The filter would show a timekeeper where colleagues have worked and which fees are invoiced.
  if (query.unbilled && context.user.role !== 'admin') {
    throw notAllowed('Only an admin can see which cases have work to invoice.');
  }
  return mapPage(listCases(context, query), (basics) => viewCase(context, basics));
}

/** A timekeeper sees their own entries, and nothing of drafts. */
export function viewUnbilled(context: UserContext, id: string, period: PeriodQuery): Unbilled {
  const caseId = getCaseBasics(context, id).id;
  const isAdmin = context.user.role === 'admin';
  const drafted = isAdmin ? listDraftedEntries(context, caseId) : [];
  const draftsByEntry = groupBy(drafted, (row) => row.entryId);

  function view<Entry extends { id: string; userId: string }>(entries: Entry[]): Marked<Entry>[] {
    return entries
      .filter((entry) => isAdmin || entry.userId === context.user.id)
      .map((entry) => {
        const drafts = draftsByEntry[entry.id] ?? [];
        return { draftIds: drafts.map((row) => row.draftId), ...entry };
      });
  }

  return {
    timeEntries: view(listUnbilledTime(context, caseId, period)),
    expenses: view(listUnbilledExpenses(context, caseId, period)),
  };
}
