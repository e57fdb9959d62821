CREATE TABLE invoices (
  id TEXT PRIMARY KEY,
  firmId TEXT NOT NULL REFERENCES firms,
  clientId TEXT NOT NULL REFERENCES clients,
  caseId TEXT NOT NULL REFERENCES cases,
  status TEXT NOT NULL DEFAULT 'draft'
    CHECK (status IN ('draft', 'final', 'partially_paid', 'paid', 'void')),
  number TEXT,
  -- The number without case or accents.
  searchText TEXT NOT NULL DEFAULT '',
  issueDate TEXT,
  dueDate TEXT NOT NULL,
  periodStart TEXT NOT NULL,
  periodEnd TEXT NOT NULL CHECK (periodEnd >= periodStart),
  subtotal INTEGER NOT NULL,
  discount INTEGER NOT NULL CHECK (discount BETWEEN 0 AND subtotal),
  taxPct REAL NOT NULL CHECK (taxPct BETWEEN 0 AND 100),
  tax INTEGER NOT NULL CHECK (tax >= 0),
  total INTEGER NOT NULL CHECK (total = subtotal - discount + tax),
  paid INTEGER NOT NULL DEFAULT 0,
  notes TEXT NOT NULL,
  showHours INTEGER NOT NULL CHECK (showHours IN (0, 1)),
  holdsFlatFee INTEGER NOT NULL CHECK (holdsFlatFee IN (0, 1)),
  -- JSON: the letterhead, client, matter and currency as they stood when it was finalized.
  particulars TEXT,
  createdAt TEXT NOT NULL,
  UNIQUE (firmId, number),
  CHECK ((status = 'draft') = (number IS NULL)),
  CHECK ((status = 'draft') = (issueDate IS NULL)),
  CHECK ((status = 'draft') = (particulars IS NULL))
) STRICT;
-- A search walks a list's index, so the long lists' indexes hold all that it compares.
CREATE INDEX invoices_by_firm ON invoices (firmId, createdAt, id, searchText, clientId);
CREATE INDEX invoices_by_status ON invoices (firmId, status, createdAt, id, searchText, clientId);
CREATE INDEX invoices_by_client ON invoices (clientId, firmId, createdAt, id);
CREATE INDEX invoices_by_case ON invoices (caseId, firmId, createdAt, id);
CREATE INDEX invoices_unpaid ON invoices (firmId, createdAt, id, searchText, clientId)
  WHERE status IN ('final', 'partially_paid');
CREATE INDEX invoices_receivable ON invoices (firmId, dueDate, total, paid, status)
  WHERE status IN ('final', 'partially_paid');
CREATE INDEX invoices_with_excess ON invoices (firmId, createdAt, id)
  WHERE paid > iif(status = 'void', 0, total);
CREATE UNIQUE INDEX invoices_holding_flat_fee ON invoices (caseId)
  WHERE holdsFlatFee = 1 AND status NOT IN ('draft', 'void');

CREATE TABLE invoice_lines (
  id TEXT PRIMARY KEY,
  firmId TEXT NOT NULL REFERENCES firms,
  invoiceId TEXT NOT NULL REFERENCES invoices ON DELETE CASCADE,
  position INTEGER NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('time', 'expense', 'flat')),
  -- No foreign key: an entry that only a draft or a void invoice lists can be deleted.
  sourceId TEXT,
  -- Time that a flat fee covers is billed, but printed only when the invoice shows hours.
  hidden INTEGER NOT NULL CHECK (hidden IN (0, 1)),
  date TEXT NOT NULL,
  description TEXT NOT NULL,
  quantity REAL NOT NULL,
  minutes INTEGER NOT NULL,
  rate REAL NOT NULL,
  amount INTEGER NOT NULL CHECK (amount >= 0),
  userId TEXT REFERENCES users,
  -- The person's name as it stood when the invoice was finalized.
  timekeeper TEXT,
  category TEXT,
  taskCode TEXT,
  activityCode TEXT,
  expenseCode TEXT,
  UNIQUE (invoiceId, position),
  CHECK ((kind = 'flat') = (sourceId IS NULL))
) STRICT;
CREATE INDEX invoice_lines_by_source ON invoice_lines (sourceId);

CREATE TABLE payments (
  id TEXT PRIMARY KEY,
  firmId TEXT NOT NULL REFERENCES firms,
  invoiceId TEXT NOT NULL REFERENCES invoices,
  amount INTEGER NOT NULL CHECK (amount <> 0),
  date TEXT NOT NULL,
  method TEXT NOT NULL CHECK (method IN ('cash', 'check', 'card', 'bank', 'online')),
  reference TEXT NOT NULL
) STRICT;
CREATE INDEX payments_by_date ON payments (firmId, date, id);
CREATE INDEX payments_by_invoice ON payments (invoiceId, firmId, date, id);
