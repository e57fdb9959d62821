import type { Invoice } from '@feenote/domain/api/invoices';
import type { LineCodes } from '@feenote/domain/api/ledes';
import { CODES_OF_LINE } from '@feenote/domain/ledes/utbms';
import { isSubset, pick } from 'es-toolkit';

import { logActivity } from '../activity/queries.ts';
import type { UserContext } from '../context.ts';
import { recodeEntry } from '../entries/recode-entry.ts';
import { wrongState } from '../http/refusal.ts';
import { listChosenLines, listLineIds, updateLineCodes } from '../invoices/line-queries.ts';
import { inLinesTurn } from '../invoices/lines-turn.ts';
import { getInvoiceSummary } from '../invoices/queries.ts';
import { readInvoiceInSteps } from '../invoices/read-in-steps.ts';
import { inSteps } from '../jobs/in-steps.ts';

/** Many lines take several transactions. If one fails, repeating the call finishes the work. */
export async function setLineCodes(
  context: UserContext,
  id: string,
  given: LineCodes,
): Promise<Invoice> {
  await inLinesTurn(id, () => codeInSteps(context, id, given));
  return readInvoiceInSteps(context, id);
}

async function codeInSteps(context: UserContext, id: string, given: LineCodes): Promise<void> {
  const { status } = getInvoiceSummary(context, id);
  if (status === 'void') throw wrongState('void', 'This invoice is void.');
  if (!isSubset(listLineIds(context, id), given.lineIds)) {
    throw wrongState('lines_changed', 'This invoice’s lines have changed. Choose them again.');
  }

  await inSteps(given.lineIds, (lineIds, start) =>
    context.database.transaction(() => {
      codeLines(context, id, { ...given, lineIds });
      if (start === 0) logActivity(context, 'updated', 'invoice', id);
    }),
  );
}

/** Each line takes the codes that suit its kind. So does its entry, in case it is billed anew. */
function codeLines(context: UserContext, invoiceId: string, given: LineCodes): void {
  for (const line of listChosenLines(context, invoiceId, given.lineIds)) {
    const codes = pick(given, CODES_OF_LINE[line.kind]);
    updateLineCodes(context, { ...line, ...codes });
    if (line.sourceId) recodeEntry(context, { id: line.sourceId, invoiceId }, codes);
  }
}
