/**
 * Everything that an invoice prints, already worded and formatted. A renderer only lays it out, so
 * the formats of one invoice cannot disagree.
 */
export interface InvoiceDocument {
  /** `Invoice INV-12`, for the footer and the file's properties. */
  name: string;
  mark: 'DRAFT' | 'VOID' | null;
  firm: Party;
  client: Party;
  matter: Party;
  facts: Figure[];
  amountDue: Figure;
  tables: DocumentTable[];
  totals: Figure[];
  notes: { title: string; text: string }[];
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
