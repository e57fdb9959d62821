CREATE TABLE time_entries (
  id TEXT PRIMARY KEY,
  firmId TEXT NOT NULL REFERENCES firms,
  caseId TEXT NOT NULL REFERENCES cases,
  userId TEXT NOT NULL REFERENCES users,
  date TEXT NOT NULL,
  minutes INTEGER NOT NULL CHECK (minutes BETWEEN 1 AND 1440),
  description TEXT NOT NULL,
  billable INTEGER NOT NULL CHECK (billable IN (0, 1)),
  rateOverride INTEGER,
  rate INTEGER NOT NULL CHECK (rate >= 0),
  amount INTEGER NOT NULL CHECK (amount >= 0),
  taskCode TEXT,
  activityCode TEXT,
  invoiceId TEXT REFERENCES invoices,
  CHECK (billable = 1 OR (amount = 0 AND invoiceId IS NULL))
) STRICT;
CREATE INDEX time_entries_by_case
  ON time_entries (caseId, invoiceId, billable, date, minutes, amount);
CREATE INDEX time_entries_by_invoice ON time_entries (invoiceId) WHERE invoiceId IS NOT NULL;

CREATE TABLE expenses (
  id TEXT PRIMARY KEY,
  firmId TEXT NOT NULL REFERENCES firms,
  caseId TEXT NOT NULL REFERENCES cases,
  userId TEXT NOT NULL REFERENCES users,
  date TEXT NOT NULL,
  category TEXT NOT NULL,
  description TEXT NOT NULL,
  unitCost REAL NOT NULL CHECK (unitCost > 0),
  quantity REAL NOT NULL CHECK (quantity > 0),
  billable INTEGER NOT NULL CHECK (billable IN (0, 1)),
  amount INTEGER NOT NULL CHECK (amount >= 0),
  expenseCode TEXT,
  invoiceId TEXT REFERENCES invoices,
  CHECK (billable = 1 OR (amount = 0 AND invoiceId IS NULL))
) STRICT;
CREATE INDEX expenses_by_case ON expenses (caseId, invoiceId, billable, date, amount);
CREATE INDEX expenses_by_invoice ON expenses (invoiceId) WHERE invoiceId IS NOT NULL;

-- The latest stamps of every record that phones copy. A row outlives its record, as its delete.
CREATE TABLE record_versions (
  kind TEXT NOT NULL,
  id TEXT NOT NULL,
  firmId TEXT NOT NULL REFERENCES firms,
  -- Whose phones pull it. Null for everyone's.
  ownerId TEXT REFERENCES users,
  updatedAt INTEGER NOT NULL,
  -- When the form's fields last changed, which repricing and invoicing do not.
  editedAt INTEGER NOT NULL,
  PRIMARY KEY (kind, id)
) STRICT, WITHOUT ROWID;
CREATE INDEX record_versions_for_pull ON record_versions (firmId, ownerId, updatedAt);

-- The first answer to each pushed change, given again if the phone repeats it.
CREATE TABLE change_outcomes (
  userId TEXT NOT NULL REFERENCES users,
  changeId TEXT NOT NULL,
  outcome TEXT NOT NULL CHECK (outcome IN ('saved', 'conflict', 'refused')),
  updatedAt INTEGER,
  message TEXT,
  PRIMARY KEY (userId, changeId)
) STRICT, WITHOUT ROWID;
