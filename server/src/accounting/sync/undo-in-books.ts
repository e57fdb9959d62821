import type { Payment } from '@feenote/domain/api/payments';
import { totalAmount } from '@feenote/domain/billing/amounts';

import type { Pair, Standing, SyncContext } from './context.ts';
import { listPaymentLinks, type PaymentLink, unlinkPayment } from './links.ts';
import { listPaymentsOfInvoice } from '../../payments/queries.ts';
import type { Finding } from '../problems/causes.ts';
import { voidBlocked, voidRefused } from '../problems/invoice-findings.ts';
import { deletionRefused } from '../problems/payment-findings.ts';
import { keepRefusal } from '../providers/books-error.ts';

export function hasSomethingToUndo(context: SyncContext, standing: Standing): boolean {
  return needsVoid(standing) || listUnwanted(context, standing).length > 0;
}

/** Deletes the payments that were deleted here or entered twice, and then voids what is void here. */
export async function undoInBooks(context: SyncContext, before: Standing): Promise<Standing> {
  let standing = before;
  for (const link of listUnwanted(context, standing)) {
    standing = await deletePayment(context, standing, link);
  }
  return needsVoid(standing) ? voidInvoice(context, standing) : standing;
}

function needsVoid({ ours, theirs }: Pair): boolean {
  return ours.status === 'void' && theirs.state === 'live';
}

/** Only what we sent, and only while it still pays this invoice. */
function listUnwanted(context: SyncContext, { ours, theirPayments }: Standing): PaymentLink[] {
  const links = listPaymentLinks(context, ours.id).filter(({ booksId }) =>
    theirPayments.some(({ id }) => id === booksId),
  );
  const wantedIds = listPaymentsOfInvoice(context, ours.id)
    .filter((payment) => !links.some((link) => isBookkeepersCopy(link, payment)))
    .map(({ id }) => id);
  return links.filter(
    (link) => link.enteredIn === 'feenote' && !wantedIds.includes(link.paymentId),
  );
}

function isBookkeepersCopy(link: PaymentLink, { id, amount }: Payment): boolean {
  return link.enteredIn === 'both' && link.paymentId === id && link.amount === amount;
}

async function deletePayment(
  context: SyncContext,
  standing: Standing,
  link: PaymentLink,
): Promise<Standing> {
  const refusal = await context.company.deletePayment(link.booksId).catch(keepRefusal);
  if (refusal) return withFinding(standing, deletionRefused(context, link, refusal));

  unlinkPayment(context, link);
  const { theirs, theirPayments } = standing;
  const freed = totalAmount(theirPayments.filter(({ id }) => id === link.booksId));
  return { ...standing, theirs: { ...theirs, balance: theirs.balance + freed } };
}

/** Never takes a receipt or a credit off an invoice to force its void. */
async function voidInvoice(context: SyncContext, standing: Standing): Promise<Standing> {
  const { id, total, balance } = standing.theirs;
  if (balance < total) return withFinding(standing, voidBlocked(context, total - balance));
  const refusal = await context.company.voidInvoice(id).catch(keepRefusal);
  return refusal ? withFinding(standing, voidRefused(context, refusal)) : standing;
}

function withFinding(standing: Standing, finding: Finding): Standing {
  return { ...standing, findings: [...standing.findings, finding] };
}
