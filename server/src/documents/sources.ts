import type { UnsavedDraft } from '@feenote/domain/api/documents';
import { invoiceTotals, totalAmount } from '@feenote/domain/billing/amounts';
import { memoize } from 'es-toolkit';

import type { DocumentSource } from './document-model.ts';
import { getUser } from '../accounts/queries.ts';
import type { FirmContext, UserContext } from '../context.ts';
import { currentParticulars, getParticulars } from '../invoices/particulars.ts';
import { readInvoiceInSteps } from '../invoices/read-in-steps.ts';
import { checkDraft, withDefaults } from '../invoices/save-draft.ts';

export async function savedSource(context: FirmContext, id: string): Promise<DocumentSource> {
  const invoice = await readInvoiceInSteps(context, id);
  return { invoice, particulars: getParticulars(context, invoice) };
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
