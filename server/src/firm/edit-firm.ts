import type { Firm, FirmChanges } from '@feenote/domain/api/firm';
import { decimalsOf } from '@feenote/domain/currency';

import { logActivity } from '../activity/queries.ts';
import type { UserContext } from '../context.ts';
import { getFirm, hasIssuedInvoices, hasStoredAmounts, updateFirm } from './queries.ts';
import { brokenRule } from '../http/refusal.ts';
import { findConnection } from '../integrations/queries.ts';
import { stampEdit } from '../sync/versions.ts';

export function editFirm(context: UserContext, changes: FirmChanges): Firm {
  return context.database.transaction(() => {
    const saved = getFirm(context);
    const firm = { ...saved, ...changes };
    if (firm.currency !== saved.currency) checkCurrencyChange(context, saved, firm);
    if (firm.nextInvoiceNo < saved.nextInvoiceNo) {
      const message = `The next number can only be raised. It is ${saved.nextInvoiceNo} now.`;
      throw brokenRule('nextInvoiceNo', message);
    }

    updateFirm(context, firm);
    stampEdit(context, 'firm', firm.id);
    logActivity(context, 'updated', 'firm', firm.id);
    return firm;
  });
}

function checkCurrencyChange(context: UserContext, saved: Firm, firm: Firm): void {
  if (hasIssuedInvoices(context)) {
    throw brokenRule('currency', 'The currency cannot change once an invoice is final.');
  }
  if (findConnection(context, 'accounting')) {
    throw brokenRule(
      'currency',
      `Your books are kept in ${saved.currency}. Disconnect them first.`,
    );
  }
  // Amounts are stored in the smallest unit, so other decimals would change their face value.
  if (decimalsOf(firm.currency) !== decimalsOf(saved.currency) && hasStoredAmounts(context)) {
    throw brokenRule(
      'currency',
      `${firm.currency} has other decimals than ${saved.currency}, so the rates and amounts ` +
        'that you have entered would change.',
    );
  }
}
