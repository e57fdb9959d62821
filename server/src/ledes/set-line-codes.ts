import type { Invoice, InvoiceLine } from '@feenote/domain/api/invoices';
import type { LineCodes } from '@feenote/domain/api/ledes';
import { CODES_OF_LINE } from '@feenote/domain/ledes/utbms';
import { pick } from 'es-toolkit';

import { logActivity } from '../activity/queries.ts';
import type { UserContext } from '../context.ts';
import { recodeEntry } from '../entries/recode-entry.ts';
import { wrongState } from '../http/refusal.ts';
import { updateLineCodes } from '../invoices/line-queries.ts';
import { getInvoice } from '../invoices/queries.ts';

/** Each line takes the codes that suit its kind. So does its entry, in case it is billed anew. */
export function setLineCodes(context: UserContext, id: string, given: LineCodes): Invoice {
  return context.database.transaction(() => {
    const invoice = getInvoice(context, id);
    if (invoice.status === 'void') throw wrongState('void', 'This invoice is void.');

    for (const line of chosenLines(invoice, new Set(given.lineIds))) {
      const codes = pick(given, CODES_OF_LINE[line.kind]);
      updateLineCodes(context, { ...line, ...codes });
      if (line.sourceId) recodeEntry(context, { id: line.sourceId, invoiceId: id }, codes);
    }
    logActivity(context, 'updated', 'invoice', id);
    return getInvoice(context, id);
  });
}

function chosenLines(invoice: Invoice, ids: Set<string>): InvoiceLine[] {
  const lines = invoice.lines.filter((line) => ids.has(line.id));
  if (lines.length < ids.size) {
    throw wrongState('lines_changed', 'This invoice’s lines have changed. Choose them again.');
  }
  return lines;
}
