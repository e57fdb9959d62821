import type { NextNumber, Numbering } from '@feenote/domain/api/firm';

import { editFirm } from './edit-firm.ts';
import { getFirm } from './queries.ts';
import { findUnfinishedSince, finishFollowUp } from '../backups/follow-ups.ts';
import type { FirmContext, UserContext } from '../context.ts';
import { wrongState } from '../http/refusal.ts';

export function getNumbering(context: FirmContext): Numbering {
  const { invoicePrefix, nextInvoiceNo } = getFirm(context);
  const unconfirmedSince = findUnfinishedSince(context, 'numberConfirmed');
  return { invoicePrefix, nextInvoiceNo, unconfirmedSince };
}

export function confirmNextNumber(context: UserContext, next: NextNumber): Numbering {
  return context.database.transaction(() => {
    editFirm(context, next);
    finishFollowUp(context, 'numberConfirmed');
    return getNumbering(context);
  });
}

/** Clients may hold invoices that a restore lost, and only a person can know their numbers. */
export function checkNumberConfirmed(context: FirmContext): void {
  if (findUnfinishedSince(context, 'numberConfirmed')) {
    throw wrongState('number_unconfirmed', 'Confirm the next invoice number first.');
  }
}
