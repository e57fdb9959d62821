-- JSON: the companies that a consent covers, until the admin has chosen one.
ALTER TABLE integrations ADD COLUMN companies TEXT NOT NULL DEFAULT '[]';
-- No call is made before this, because of the provider's rate limits.
ALTER TABLE integrations ADD COLUMN pausedUntil TEXT;

-- A record's id in the books of the company that books_setups names.
ALTER TABLE invoices ADD COLUMN accountingRef TEXT;
ALTER TABLE clients ADD COLUMN accountingRef TEXT;
-- A hash of the client's details as they were last sent.
ALTER TABLE clients ADD COLUMN accountingDigest TEXT;
CREATE UNIQUE INDEX invoices_in_books ON invoices (firmId, accountingRef)
  WHERE accountingRef IS NOT NULL;
CREATE UNIQUE INDEX clients_in_books ON clients (firmId, accountingRef)
  WHERE accountingRef IS NOT NULL;

-- A consent that an admin has begun, and the browser has not yet come back from.
CREATE TABLE books_consents (
  stateHash TEXT PRIMARY KEY,
  firmId TEXT NOT NULL REFERENCES firms,
  userId TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  provider TEXT NOT NULL,
  expiresAt TEXT NOT NULL
) STRICT;

-- It outlives the connection, so that connecting the same company again keeps every link.
CREATE TABLE books_setups (
  firmId TEXT PRIMARY KEY REFERENCES firms,
  provider TEXT NOT NULL,
  accountId TEXT NOT NULL,
  feesAccountId TEXT NOT NULL,
  expensesAccountId TEXT NOT NULL,
  depositAccountId TEXT NOT NULL,
  taxCodeId TEXT,
  syncFrom TEXT NOT NULL,
  -- JSON, the provider's own. Null after a disconnect, until the admin confirms the set-up again.
  mapping TEXT,
  -- Changes that the books made up to this time have been queued.
  pulledAt TEXT NOT NULL
) STRICT;

-- The records that may differ from the books. An invoice stands for its payments and void too.
CREATE TABLE books_queue (
  recordId TEXT PRIMARY KEY,
  firmId TEXT NOT NULL REFERENCES firms,
  kind TEXT NOT NULL CHECK (kind IN ('client', 'invoice')),
  -- Null while an invoice waits for its client.
  dueAt TEXT,
  -- Stored before anything is sent, so that a retry repeats the same requests under the same ids.
  batchId TEXT,
  failures INTEGER NOT NULL DEFAULT 0,
  -- Whether it stays in the queue once its batch is through.
  goesAgain INTEGER NOT NULL DEFAULT 0 CHECK (goesAgain IN (0, 1))
) STRICT;
CREATE INDEX books_queue_due ON books_queue (firmId, kind, dueAt);
CREATE INDEX books_queue_by_batch ON books_queue (firmId, batchId) WHERE batchId IS NOT NULL;
CREATE INDEX books_queue_failing ON books_queue (firmId, dueAt) WHERE failures > 0;

-- Every payment that was ever about to be sent, so that one is known as ours after a lost reply,
-- even if it has been deleted here since.
CREATE TABLE books_attempts (
  firmId TEXT NOT NULL REFERENCES firms,
  invoiceId TEXT NOT NULL REFERENCES invoices ON DELETE CASCADE,
  paymentId TEXT NOT NULL,
  PRIMARY KEY (invoiceId, paymentId)
) STRICT;

-- Ties a payment here to one in the books. It outlives either, which is how a deletion is noticed.
CREATE TABLE books_payments (
  firmId TEXT NOT NULL REFERENCES firms,
  invoiceId TEXT NOT NULL REFERENCES invoices ON DELETE CASCADE,
  booksId TEXT NOT NULL,
  paymentId TEXT NOT NULL,
  amount INTEGER NOT NULL,
  enteredIn TEXT NOT NULL CHECK (enteredIn IN ('feenote', 'books', 'both')),
  PRIMARY KEY (invoiceId, firmId, booksId)
) STRICT;
CREATE INDEX books_payments_by_books_id ON books_payments (firmId, booksId);

-- What waits for a person. An answered row is kept, so that the question is not asked again.
CREATE TABLE books_problems (
  id TEXT PRIMARY KEY,
  firmId TEXT NOT NULL REFERENCES firms,
  clientId TEXT NOT NULL REFERENCES clients ON DELETE CASCADE,
  invoiceId TEXT REFERENCES invoices ON DELETE CASCADE,
  recordId TEXT NOT NULL AS (coalesce(invoiceId, clientId)),
  cause TEXT NOT NULL,
  -- Tells a record's problems of one cause apart, such as by a payment's id.
  subject TEXT NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('failed', 'bookkeeper')),
  reason TEXT NOT NULL,
  amount INTEGER,
  answer TEXT CHECK (answer IN ('sendAgain', 'same', 'different', 'done')),
  UNIQUE (recordId, firmId, cause, subject)
) STRICT;
CREATE INDEX books_problems_open ON books_problems (firmId, kind, id) WHERE answer IS NULL;
CREATE INDEX books_problems_by_client ON books_problems (clientId);
CREATE INDEX books_problems_by_invoice ON books_problems (invoiceId);
