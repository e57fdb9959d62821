ALTER TABLE payments ADD COLUMN origin TEXT NOT NULL DEFAULT 'manual'
  CHECK (origin IN ('manual', 'stripe', 'books'));
ALTER TABLE payments ADD COLUMN providerId TEXT CHECK ((providerId IS NULL) = (origin = 'manual'));
-- Money that went back is a negative row, which points at its payment and says why.
ALTER TABLE payments ADD COLUMN reversesId TEXT REFERENCES payments
  CHECK ((reversesId IS NULL) = (amount > 0));
ALTER TABLE payments ADD COLUMN reversal TEXT
  CHECK (reversal IN ('refund', 'dispute')) CHECK ((reversal IS NULL) = (amount > 0));
ALTER TABLE payments ADD COLUMN dispute TEXT CHECK (dispute IN ('open', 'won', 'lost'));
CREATE UNIQUE INDEX payments_by_provider ON payments (firmId, providerId)
  WHERE providerId IS NOT NULL;
CREATE INDEX payments_reversed ON payments (reversesId) WHERE reversesId IS NOT NULL;

-- A row without a connectionId only remembers why the provider refused to connect.
CREATE TABLE integrations (
  firmId TEXT NOT NULL REFERENCES firms,
  kind TEXT NOT NULL CHECK (kind IN ('accounting', 'payments')),
  -- New each time that the firm connects, so a late answer cannot mark its successor.
  connectionId TEXT,
  provider TEXT,
  accountId TEXT,
  accountName TEXT,
  testMode INTEGER CHECK (testMode IN (0, 1)),
  -- Sealed by the vault.
  credentials TEXT,
  lastSyncAt TEXT,
  lastError TEXT,
  -- Whether the provider turns the connection away until a person mends something.
  blocked INTEGER NOT NULL DEFAULT 0 CHECK (blocked IN (0, 1)),
  failures INTEGER NOT NULL DEFAULT 0,
  syncAt TEXT,
  PRIMARY KEY (firmId, kind),
  CHECK ((connectionId IS NULL) = (credentials IS NULL))
) STRICT;
CREATE INDEX integrations_due ON integrations (kind, syncAt);

-- Every Stripe Checkout Session whose address a client was given. Rows are kept for good.
CREATE TABLE checkouts (
  sessionId TEXT PRIMARY KEY,
  firmId TEXT NOT NULL REFERENCES firms,
  invoiceId TEXT NOT NULL REFERENCES invoices,
  accountId TEXT NOT NULL,
  amount INTEGER NOT NULL CHECK (amount > 0),
  status TEXT NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'processing', 'paid', 'closed')),
  paymentIntentId TEXT,
  expiresAt TEXT NOT NULL,
  -- When to ask Stripe about it next. Null while nothing more is expected.
  checkAt TEXT,
  -- How often Stripe was asked since the last sign of a change.
  checks INTEGER NOT NULL DEFAULT 0,
  CHECK (status <> 'paid' OR paymentIntentId IS NOT NULL)
) STRICT;
CREATE INDEX checkouts_by_invoice ON checkouts (invoiceId, firmId);
CREATE UNIQUE INDEX checkouts_by_payment ON checkouts (firmId, paymentIntentId);
CREATE UNIQUE INDEX checkouts_under_way ON checkouts (firmId, accountId, invoiceId)
  WHERE status IN ('open', 'processing');
CREATE INDEX checkouts_due ON checkouts (checkAt) WHERE checkAt IS NOT NULL;
