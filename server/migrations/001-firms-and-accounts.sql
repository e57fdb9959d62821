-- One row. Restoring a backup replaces the epoch, which tells phones to pull afresh.
CREATE TABLE server_state (
  epoch TEXT NOT NULL
) STRICT;
INSERT INTO server_state (epoch) VALUES (lower(hex(randomblob(16))));

CREATE TABLE firms (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  address TEXT,
  phone TEXT,
  email TEXT,
  taxId TEXT,
  paymentInstructions TEXT,
  currency TEXT NOT NULL,
  timeZone TEXT NOT NULL,
  invoicePrefix TEXT NOT NULL DEFAULT 'INV-',
  nextInvoiceNo INTEGER NOT NULL DEFAULT 1 CHECK (nextInvoiceNo > 0),
  termsDays INTEGER NOT NULL DEFAULT 30 CHECK (termsDays >= 0),
  defaultTaxPct REAL NOT NULL DEFAULT 0 CHECK (defaultTaxPct BETWEEN 0 AND 100),
  billingIncrement INTEGER NOT NULL DEFAULT 1 CHECK (billingIncrement IN (1, 6, 15)),
  ledesFirmId TEXT,
  lastStamp INTEGER NOT NULL DEFAULT 0
) STRICT;

CREATE TABLE users (
  id TEXT PRIMARY KEY,
  firmId TEXT NOT NULL REFERENCES firms,
  name TEXT NOT NULL,
  email TEXT NOT NULL,
  role TEXT NOT NULL CHECK (role IN ('admin', 'timekeeper')),
  defaultRate INTEGER NOT NULL CHECK (defaultRate >= 0),
  active INTEGER NOT NULL DEFAULT 1 CHECK (active IN (0, 1)),
  passwordHash TEXT
) STRICT;
CREATE UNIQUE INDEX users_by_email ON users (email);
CREATE INDEX users_by_name ON users (firmId, name, id);

-- One row for each signed-in phone.
CREATE TABLE sessions (
  id TEXT PRIMARY KEY,
  userId TEXT NOT NULL REFERENCES users
) STRICT;
CREATE INDEX sessions_by_user ON sessions (userId);

-- Each sign-in or refresh issues a pair. parentHash names the refresh token that was exchanged.
CREATE TABLE session_tokens (
  refreshHash TEXT PRIMARY KEY,
  accessHash TEXT NOT NULL UNIQUE,
  parentHash TEXT,
  sessionId TEXT NOT NULL REFERENCES sessions ON DELETE CASCADE,
  accessExpiresAt TEXT NOT NULL,
  refreshExpiresAt TEXT NOT NULL
) STRICT;
CREATE INDEX session_tokens_by_session ON session_tokens (sessionId);

CREATE TABLE password_links (
  tokenHash TEXT PRIMARY KEY,
  userId TEXT NOT NULL REFERENCES users,
  expiresAt TEXT NOT NULL
) STRICT;
CREATE INDEX password_links_by_user ON password_links (userId);

CREATE TABLE password_attempts (
  emailHash TEXT NOT NULL,
  at TEXT NOT NULL
) STRICT;
CREATE INDEX password_attempts_by_email ON password_attempts (emailHash);
CREATE INDEX password_attempts_by_time ON password_attempts (at);

-- userId is null where no member of the firm acted.
CREATE TABLE activity (
  id TEXT PRIMARY KEY,
  firmId TEXT NOT NULL REFERENCES firms,
  userId TEXT REFERENCES users,
  action TEXT NOT NULL,
  entityType TEXT NOT NULL,
  entityId TEXT NOT NULL,
  at TEXT NOT NULL
) STRICT;
CREATE INDEX activity_by_firm ON activity (firmId, at, id);
CREATE INDEX activity_by_user ON activity (userId, firmId, at, id);
