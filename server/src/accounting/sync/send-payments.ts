import type { Payment } from '@feenote/domain/api/payments';
import { totalAmount } from '@feenote/domain/billing/amounts';
import { chunk, zip } from 'es-toolkit';

import { type BatchContext, type Pair, requestIdFor, type Standing } from './context.ts';
import { linkPayment, listPaymentLinks, noteAttempt } from './links.ts';
import { referenceInBooks } from './lookalikes.ts';
import { listPaymentsOfInvoice } from '../../payments/queries.ts';
import { type Finding, rulesOf } from '../problems/causes.ts';
import { answerTo } from '../problems/findings.ts';
import { excess, paymentRefused } from '../problems/payment-findings.ts';
import { BooksError, keepRefusal } from '../providers/books-error.ts';
import type { BooksPayment, OurPayment } from '../providers/records.ts';

/** What the books lack of a payment: the part that its invoice can take there, and the rest. */
interface Share {
  pair: Pair;
  payment: Payment;
  fits: number;
  over: number;
}

type InvoiceFinding = Finding & { invoiceId: string };

/** Sends the payments that the books lack, and adds to each standing what could not go. */
export async function sendPayments(
  context: BatchContext,
  standings: Standing[],
): Promise<Standing[]> {
  const shares = standings
    .filter((standing) => !isHeld(context, standing))
    .flatMap((standing) => shareOut(context, standing));
  const found = shares.filter(({ over }) => over > 0).map((share) => excessOf(context, share));
  const fitting = shares.filter(({ fits }) => fits > 0);
  for (const some of chunk(fitting, context.provider.limits.batchSize)) {
    found.push(...(await create(context, some)));
  }
  return standings.map((standing) => {
    const own = found.filter(({ invoiceId }) => invoiceId === standing.ours.id);
    return { ...standing, findings: [...standing.findings, ...own] };
  });
}

function isHeld(context: BatchContext, { ours, findings }: Standing): boolean {
  return findings.some(
    (finding) => rulesOf(finding).holdsPayments && answerTo(context, ours.id, finding) !== 'done',
  );
}

/** The books may accept an overpayment without a word, so their balance is minded here. */
function shareOut(context: BatchContext, pair: Pair): Share[] {
  const { ours, theirs } = pair;
  const links = listPaymentLinks(context, ours.id);
  const shares: Share[] = [];
  let room = ours.status !== 'void' && theirs.state === 'live' ? Math.max(theirs.balance, 0) : 0;
  for (const payment of listPaymentsOfInvoice(context, ours.id)) {
    const sent = totalAmount(links.filter(({ paymentId }) => paymentId === payment.id));
    const unsent = payment.amount - sent;
    // An excess that was ticked off is in the books already, in the bookkeeper's own way.
    if (unsent <= 0 || answerTo(context, ours.id, excess(context, payment, unsent))) continue;
    const fits = Math.min(unsent, room);
    shares.push({ pair, payment, fits, over: unsent - fits });
    room -= fits;
  }
  return shares;
}

function excessOf(context: BatchContext, { payment, over }: Share): InvoiceFinding {
  return { ...excess(context, payment, over), invoiceId: payment.invoiceId };
}

async function create(context: BatchContext, shares: Share[]): Promise<InvoiceFinding[]> {
  const { database, company, mapping } = context;
  database.transaction(() => {
    for (const { payment } of shares) noteAttempt(context, payment.invoiceId, payment.id);
  });
  const request = shares.map(toOurPayment);
  const outcomes = await company.createPayments(request, mapping, requestIdFor(context, request));
  return database.transaction(() =>
    zip(shares, outcomes).flatMap(([share, outcome]) => noteOutcome(context, share, outcome)),
  );
}

function toOurPayment({ pair, payment, fits }: Share): OurPayment {
  return {
    marker: payment.id,
    customerId: pair.theirs.customerId,
    invoiceId: pair.theirs.id,
    amount: fits,
    date: payment.date,
    reference: referenceInBooks(payment),
  };
}

function noteOutcome(
  context: BatchContext,
  { payment: { id: paymentId, invoiceId }, fits: amount }: Share,
  outcome: BooksPayment | BooksError,
): InvoiceFinding[] {
  if (outcome instanceof BooksError) {
    return [{ ...paymentRefused(paymentId, amount, keepRefusal(outcome)), invoiceId }];
  }
  linkPayment(context, { invoiceId, paymentId, booksId: outcome.id, amount, enteredIn: 'feenote' });
  return [];
}
