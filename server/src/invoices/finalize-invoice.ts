import type { Invoice } from '@feenote/domain/api/invoices';
import { matchesRecord } from '@feenote/domain/api/sync';
import { totalAmount } from '@feenote/domain/billing/amounts';
import { issuedStatus } from '@feenote/domain/billing/invoice-state';
import { plusDays } from '@feenote/domain/days';

import { buildLines, keepCodes } from './draft-lines.ts';
import { type DraftLine, freezeTimekeepers, listLines } from './line-queries.ts';
import { queueInvoice } from '../accounting/queue/enqueue.ts';
import { logActivity } from '../activity/queries.ts';
import { getCase } from '../cases/case-views.ts';
import type { UserContext } from '../context.ts';
import { getParticulars } from './particulars.ts';
import { getInvoice, getInvoiceSummary, isNumberUsed } from './queries.ts';
import { storeDraft } from './save-draft.ts';
import { type IssueDates, markIssued } from './write-queries.ts';
import { lockEntries } from '../entries/invoice-links.ts';
import { checkNumberConfirmed } from '../firm/numbering.ts';
import { getFirm, updateFirm } from '../firm/queries.ts';
import { firmToday } from '../firm/today.ts';
import { brokenRule, wrongState } from '../http/refusal.ts';

/** Issues a draft under the firm's next number. Repeating the call changes nothing. */
export function finalizeInvoice(context: UserContext, id: string, expectedTotal?: number): Invoice {
  const invoice = context.database.transaction(() => {
    const storedLines = listLines(context, id);
    const saved = getInvoice(context, id, storedLines);
    const isAsExpected = expectedTotal === undefined || expectedTotal === saved.total;
    if (saved.status !== 'draft' || !isAsExpected) return saved;
    issueOrCorrect(context, saved, storedLines);
    return { ...saved, ...getInvoiceSummary(context, id) };
  });

  // Refused only now that the transaction has committed, so that the correction is kept.
  if (invoice.status === 'draft') {
    const message = 'Work on this draft was changed, deleted or billed since. Check it again.';
    throw wrongState('draft_changed', message);
  }
  if (invoice.status === 'void') throw wrongState('void', 'This invoice is void.');
  return invoice;
}

function issueOrCorrect(context: UserContext, draft: Invoice, storedLines: DraftLine[]): void {
  const matter = getCase(context, draft.caseId);
  const lines = keepCodes(buildLines(context, matter, draft), storedLines);
  if (areSame(lines, storedLines)) {
    issue(context, draft);
  } else {
    const discount = Math.min(draft.discount, totalAmount(lines));
    storeDraft(context, matter, { ...draft, discount }, lines);
    logActivity(context, 'updated', 'invoice', draft.id);
  }
}

function areSame(lines: DraftLine[], stored: DraftLine[]): boolean {
  if (lines.length !== stored.length) return false;
  return lines.every((line, position) => matchesRecord(line, stored[position] ?? null));
}

function issue(context: UserContext, draft: Invoice): void {
  if (draft.lines.length === 0) throw brokenRule('entries', 'An invoice needs at least one line.');
  markIssued(context, {
    id: draft.id,
    status: issuedStatus(draft.total, 0),
    number: takeNextNumber(context),
    ...datesAtIssue(context, draft),
    particulars: getParticulars(context, draft),
  });
  freezeTimekeepers(context, draft.id);
  lockEntries(context, draft.id);
  queueInvoice(context, draft.id);
  logActivity(context, 'finalized', 'invoice', draft.id);
}

/** No invoice starts overdue, so a due date that has passed gives way to the firm's terms. */
function datesAtIssue(context: UserContext, { dueDate }: Invoice): IssueDates {
  const issueDate = firmToday(context);
  if (dueDate >= issueDate) return { issueDate, dueDate };
  return { issueDate, dueDate: plusDays(issueDate, getFirm(context).termsDays) };
}

function takeNextNumber(context: UserContext): string {
  checkNumberConfirmed(context);
  const firm = getFirm(context);
  const number = `${firm.invoicePrefix}${firm.nextInvoiceNo}`;
  // A prefix that ended in a digit can have spelled this number before.
  if (isNumberUsed(context, number)) {
    const message = `${number} is already used. Change the prefix or next number in Settings.`;
    throw wrongState('number_used', message);
  }
  updateFirm(context, { ...firm, nextInvoiceNo: firm.nextInvoiceNo + 1 });
  return number;
}
