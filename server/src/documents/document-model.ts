import type { Invoice, InvoiceLine } from '@feenote/domain/api/invoices';

import type { Paper } from './regions.ts';
import type { Particulars } from '../invoices/particulars.ts';

/** What a document is built from. The invoice need not be saved. */
export interface DocumentSource {
  invoice: PrintedInvoice;
  particulars: Particulars;
}

type Dates = 'issueDate' | 'dueDate' | 'periodStart' | 'periodEnd';
type Sums = 'subtotal' | 'discount' | 'taxPct' | 'tax' | 'total' | 'payments' | 'balance';
export type PrintedInvoice = Pick<Invoice, 'status' | 'number' | 'notes' | Dates | Sums> & {
  lines: PrintedLine[];
};

type Wording = 'kind' | 'date' | 'description' | 'userId' | 'timekeeper' | 'category';
export type PrintedLine = Pick<InvoiceLine, Wording | 'minutes' | 'quantity' | 'rate' | 'amount'>;

/**
 * Everything that an invoice prints, already worded and formatted. A renderer only lays it out, so
 * the formats of one invoice cannot disagree.
 */
export interface InvoiceDocument {
  /** `Invoice INV-12`, for the footer and the file's properties. */
  name: string;
  title: string;
  paper: Paper;
  mark: 'DRAFT' | 'VOID' | null;
  firm: Party;
  client: Party & { label: string };
  matter: Party & { label: string };
  facts: Figure[];
  amountDue: Figure;
  tables: DocumentTable[];
  totals: Figure[];
  notes: Note[];
}

export interface Note {
  title: string;
  text: string;
}

export interface Party {
  name: string;
  details: string[];
}

export interface Figure {
  label: string;
  value: string;
  strong?: boolean;
}

export interface DocumentTable {
  title: string;
  columns: DocumentColumn[];
  rows: string[][];
  /** A closing row, with a cell for each column. */
  total: string[] | null;
}

export interface DocumentColumn {
  heading: string;
  /** `text` takes the width that the others leave. A `figure` aligns right and never wraps. */
  kind: 'day' | 'name' | 'text' | 'figure';
}
