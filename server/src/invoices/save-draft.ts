import type { Case } from '@feenote/domain/api/cases';
import type { UnsavedDraft } from '@feenote/domain/api/documents';
import type { DraftFields, Invoice, NewDraft } from '@feenote/domain/api/invoices';
import { invoiceTotals, totalAmount } from '@feenote/domain/billing/amounts';
import { draftProblem } from '@feenote/domain/billing/draft-rules';

import { logActivity } from '../activity/queries.ts';
import { getCase } from '../cases/case-views.ts';
import type { UserContext } from '../context.ts';
import { buildLines, keepCodes } from './draft-lines.ts';
import { type DraftLine, listLines, replaceLines } from './line-queries.ts';
import { getInvoice, getInvoiceSummary } from './queries.ts';
import { deleteInvoiceRow, upsertDraft } from './write-queries.ts';
import { isRepeatedCreate, newId } from '../database/ids.ts';
import { findExpense } from '../entries/expense-queries.ts';
import { findTimeEntry } from '../entries/time-queries.ts';
import { getFirm } from '../firm/queries.ts';
import { brokenRule, notFound, wrongState } from '../http/refusal.ts';

type CaseDraft = DraftFields & { caseId: string };
type Draft = CaseDraft & { id: string };

export function addDraft(context: UserContext, { id = newId(), ...given }: NewDraft): Invoice {
  return context.database.transaction(() => {
    if (!isRepeatedCreate(context, 'invoices', id)) {
      const draft = { id, ...withDefaults(context, given) };
      const { matter, lines } = checkDraft(context, draft, given);
      storeDraft(context, matter, draft, lines);
      logActivity(context, 'created', 'invoice', id);
    }
    return getInvoice(context, id);
  });
}

export function editDraft(
  context: UserContext,
  id: string,
  changes: Partial<DraftFields>,
): Invoice {
  return context.database.transaction(() => {
    checkIsDraft(context, id);
    const storedLines = listLines(context, id);
    const draft = { ...getInvoice(context, id, storedLines), ...changes };
    const { matter, lines } = checkDraft(context, draft, changes);
    storeDraft(context, matter, draft, keepCodes(lines, storedLines));
    logActivity(context, 'updated', 'invoice', id);
    return getInvoice(context, id);
  });
}

export function deleteDraft(context: UserContext, id: string): void {
  context.database.transaction(() => {
    checkIsDraft(context, id);
    deleteInvoiceRow(context, id);
    logActivity(context, 'deleted', 'invoice', id);
  });
}

export function storeDraft(
  context: UserContext,
  matter: Case,
  draft: Draft,
  lines: DraftLine[],
): void {
  upsertDraft(context, {
    ...draft,
    ...invoiceTotals(totalAmount(lines), draft.discount, draft.taxPct),
    clientId: matter.clientId,
    holdsFlatFee: lines.some((line) => line.kind === 'flat'),
  });
  replaceLines(context, draft.id, lines);
}

export function withDefaults(context: UserContext, given: UnsavedDraft): CaseDraft {
  const taxPct = getFirm(context).defaultTaxPct;
  return { discount: 0, taxPct, notes: '', showHours: false, ...given };
}

/** The case and lines of a draft that may be saved. Any other is refused. */
export function checkDraft(
  context: UserContext,
  draft: CaseDraft,
  given: Partial<DraftFields>,
): { matter: Case; lines: DraftLine[] } {
  const matter = getCase(context, draft.caseId);
  const lines = buildLines(context, matter, draft);
  checkEveryChoiceHasLine(context, given, lines);
  const problem = draftProblem(draft, totalAmount(lines));
  if (problem) throw brokenRule(problem.field, problem.message);
  return { matter, lines };
}

function checkIsDraft(context: UserContext, id: string): void {
  if (getInvoiceSummary(context, id).status !== 'draft') {
    throw wrongState('not_a_draft', 'Only a draft can be edited or deleted.');
  }
}

function checkEveryChoiceHasLine(
  context: UserContext,
  { timeEntryIds = [], expenseIds = [] }: Partial<DraftFields>,
  lines: DraftLine[],
): void {
  const billedIds = new Set(lines.map((line) => line.sourceId));
  const missingId = [...timeEntryIds, ...expenseIds].find((id) => !billedIds.has(id));
  if (missingId === undefined) return;

  const entry = findTimeEntry(context, missingId) ?? findExpense(context, missingId);
  if (!entry) throw notFound('entry');
  if (entry.invoiceId) throw wrongState('invoiced', 'One of these entries is already invoiced.');
  throw brokenRule('entries', 'An invoice takes only billable entries of its own case and period.');
}
