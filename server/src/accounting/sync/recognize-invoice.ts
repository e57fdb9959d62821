import type { InvoiceSummary } from '@feenote/domain/api/invoices';
import { uniq } from 'es-toolkit';

import type { SyncContext } from './context.ts';
import { listLostIds } from './lost-invoices.ts';
import type { Finding } from '../problems/causes.ts';
import { answerTo } from '../problems/findings.ts';
import { invoiceInDoubt, lostInvoiceInDoubt, numberTaken } from '../problems/invoice-findings.ts';
import type { BooksInvoice } from '../providers/records.ts';

/** What the books hold that some invoices could double. */
interface Suspects {
  underTheirNumbers: BooksInvoice[];
  lostInRestore: BooksInvoice[];
}

type Verdict = { theirs: BooksInvoice } | { doubt: Finding };

export async function readSuspects(
  context: SyncContext,
  invoices: InvoiceSummary[],
): Promise<Suspects> {
  const { company } = context;
  const lostIds = uniq(invoices.flatMap((ours) => listLostIds(context, ours)));
  return {
    underTheirNumbers: await company.findInvoices(invoices.flatMap(({ number }) => number ?? [])),
    lostInRestore: await company.readInvoices(lostIds),
  };
}

/**
 * A number alone never proves that an invoice is ours. Our marker does, or an admin's word. There
 * is no verdict where the books hold nothing like it.
 */
export function recognizeInvoice(
  context: SyncContext,
  ours: InvoiceSummary,
  { underTheirNumbers, lostInRestore }: Suspects,
): Verdict | undefined {
  const namesakes = underTheirNumbers
    .filter(({ state }) => state !== 'deleted')
    .filter(({ number }) => number.toLowerCase() === ours.number?.toLowerCase());
  const marked = namesakes.find(({ marker }) => marker === ours.id);
  if (marked) return { theirs: marked };

  return judgeLost(context, ours, lostInRestore) ?? judgeNamesakes(context, ours, namesakes);
}

function judgeLost(
  context: SyncContext,
  ours: InvoiceSummary,
  lost: BooksInvoice[],
): Verdict | undefined {
  const answerOn = (theirs: BooksInvoice): string | undefined =>
    answerTo(context, ours.id, lostInvoiceInDoubt(context, ours, theirs));
  const lostIds = listLostIds(context, ours);
  const doubtful = lost
    .filter(({ id, state }) => state === 'live' && lostIds.includes(id))
    .filter((theirs) => answerOn(theirs) !== 'different');

  const theirs = doubtful.find(({ total }) => total === ours.total) ?? doubtful[0];
  if (!theirs) return undefined;
  if (answerOn(theirs) === 'same') return { theirs };
  return { doubt: lostInvoiceInDoubt(context, ours, theirs) };
}

function judgeNamesakes(
  context: SyncContext,
  ours: InvoiceSummary,
  namesakes: BooksInvoice[],
): Verdict | undefined {
  if (namesakes.length === 0) return undefined;

  const twin = namesakes.find(
    ({ marker, state, total }) => marker === null && state === 'live' && total === ours.total,
  );
  if (!twin) return { doubt: numberTaken(context) };

  const doubt = invoiceInDoubt(context, twin);
  return answerTo(context, ours.id, doubt) === 'same' ? { theirs: twin } : { doubt };
}
