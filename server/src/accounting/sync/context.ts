import type { InvoiceSummary } from '@feenote/domain/api/invoices';
import { NIL, v5 } from 'uuid';

import type { ConnectedContext } from '../connection/open-books.ts';
import type { Finding } from '../problems/causes.ts';
import type { Wording } from '../problems/wording.ts';
import type { Books, Mapping } from '../providers/provider.ts';
import type { BooksInvoice, BooksPayment } from '../providers/records.ts';

/** Work on the books of a firm whose set-up is confirmed. */
export interface SyncContext extends ConnectedContext, Wording {
  company: Books;
  mapping: Mapping;
  pulledAt: string;
}

export interface BatchContext extends SyncContext {
  batchId: string;
}

/** An invoice, here and in the books. */
export interface Pair {
  ours: InvoiceSummary;
  theirs: BooksInvoice;
}

/** A pair with the books' payments on it, and what has been found amiss so far. */
export interface Standing extends Pair {
  theirPayments: BooksPayment[];
  findings: Finding[];
}

/** The same whenever one batch repeats a request, so that the provider can tell it is a repeat. */
export function requestIdFor({ batchId, mapping }: BatchContext, request: object): string {
  return v5(JSON.stringify([batchId, mapping, request]), NIL);
}
