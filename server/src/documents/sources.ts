import { setTimeout as pause } from 'node:timers/promises';

import type { UnsavedDraft } from '@feenote/domain/api/documents';
import { invoiceTotals, totalAmount } from '@feenote/domain/billing/amounts';
import { memoize } from 'es-toolkit';

import type { DocumentSource } from './document-model.ts';
import { getUser } from '../accounts/queries.ts';
import type { FirmContext, UserContext } from '../context.ts';
import { listLines, type StoredLine } from '../invoices/line-queries.ts';
import { currentParticulars, getParticulars } from '../invoices/particulars.ts';
import { getInvoice, getInvoiceSummary } from '../invoices/queries.ts';
import { checkDraft, withDefaults } from '../invoices/save-draft.ts';

const LINES_IN_STEP = 500;

export async function savedSource(context: FirmContext, id: string): Promise<DocumentSource> {
  // A draft is read at once, since it could be edited between two steps.
  const isDraft = getInvoiceSummary(context, id).status === 'draft';
  const lines = isDraft ? listLines(context, id) : await listLinesInSteps(context, id);
  const invoice = getInvoice(context, id, lines);
  return { invoice, particulars: getParticulars(context, invoice) };
}

/** Lets other requests through while a long invoice is read. */
async function listLinesInSteps(context: FirmContext, id: string): Promise<StoredLine[]> {
  const lines: StoredLine[] = [];
  for (let start = 0; start === lines.length; start += LINES_IN_STEP) {
    if (start > 0) await pause(1);
    lines.push(...listLines(context, id, { start, end: start + LINES_IN_STEP }));
  }
  return lines;
}

/** What a draft would print if it were saved. Refuses whatever saving would, and stores nothing. */
export function unsavedSource(context: UserContext, given: UnsavedDraft): DocumentSource {
  const draft = withDefaults(context, given);
  const { matter, lines } = checkDraft(context, draft, given);
  const totals = invoiceTotals(totalAmount(lines), draft.discount, draft.taxPct);
  const nameOf = memoize((userId: string) => getUser(context, userId).name);
  return {
    invoice: {
      ...draft,
      ...totals,
      status: 'draft',
      number: null,
      issueDate: null,
      balance: totals.total,
      payments: [],
      lines: lines
        .filter((line) => !line.hidden)
        .map((line) => ({ ...line, timekeeper: line.userId && nameOf(line.userId) })),
    },
    particulars: currentParticulars(context, { clientId: matter.clientId, caseId: matter.id }),
  };
}
