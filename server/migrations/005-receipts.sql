ALTER TABLE expenses ADD COLUMN receiptId TEXT;

-- Files that may be on disk, but that no expense holds. A file cannot be part of a transaction, so
-- it is listed here and erased after the commit.
CREATE TABLE loose_receipts (
  firmId TEXT NOT NULL REFERENCES firms,
  expenseId TEXT NOT NULL,
  receiptId TEXT NOT NULL,
  PRIMARY KEY (firmId, expenseId, receiptId)
) STRICT, WITHOUT ROWID;
