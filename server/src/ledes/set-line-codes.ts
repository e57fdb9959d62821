import type { Invoice } from '@feenote/domain/api/invoices';
import type { LineCodes } from '@feenote/domain/api/ledes';
import { CODES_OF_LINE } from '@feenote/domain/ledes/utbms';
import { isSubset, pick } from 'es-toolkit';

import { logActivity } from '../activity/queries.ts';
import type { UserContext } from '../context.ts';
import { recodeEntry } from '../entries/recode-entry.ts';
import { type Refusal, wrongState } from '../http/refusal.ts';
import { listChosenLines, listLineIds, updateLineCodes } from '../invoices/line-queries.ts';
import { getInvoiceSummary } from '../invoices/queries.ts';
import { readInvoiceInSteps } from '../invoices/read-in-steps.ts';
import { inSteps } from '../jobs/in-steps.ts';

/** Many lines take several transactions. If one fails, repeating the call finishes the work. */
export async function setLineCodes(
  context: UserContext,
  id: string,
  given: LineCodes,
): Promise<Invoice> {
  checkIsNotVoid(context, id);
  if (!isSubset(listLineIds(context, id), given.lineIds)) throw linesChanged();

  await inSteps(given.lineIds, (lineIds, start) =>
    context.database.transaction(() => {
      codeLines(context, id, { ...given, lineIds });
      if (start === 0) logActivity(context, 'updated', 'invoice', id);
    }),
  );
  return readInvoiceInSteps(context, id);
}

/** Each line takes the codes that suit its kind. So does its entry, in case it is billed anew. */
function codeLines(context: UserContext, invoiceId: string, given: LineCodes): void {
  // Someone may have voided or edited the invoice since the last step.
  checkIsNotVoid(context, invoiceId);
  const lines = listChosenLines(context, invoiceId, given.lineIds);
  if (lines.length < given.lineIds.length) throw linesChanged();

  for (const line of lines) {
    const codes = pick(given, CODES_OF_LINE[line.kind]);
    updateLineCodes(context, { ...line, ...codes });
    if (line.sourceId) recodeEntry(context, { id: line.sourceId, invoiceId }, codes);
  }
}

function checkIsNotVoid(context: UserContext, id: string): void {
  const { status } = getInvoiceSummary(context, id);
  if (status === 'void') throw wrongState('void', 'This invoice is void.');
}

function linesChanged(): Refusal {
  return wrongState('lines_changed', 'This invoice’s lines have changed. Choose them again.');
}
