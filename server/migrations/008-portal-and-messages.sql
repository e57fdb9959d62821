ALTER TABLE clients ADD COLUMN portalEnabled INTEGER NOT NULL DEFAULT 0
  CHECK (portalEnabled = 0 OR (portalEnabled = 1 AND email IS NOT NULL));

-- A link is kept after it is spent or has expired, so that it can offer a fresh one.
CREATE TABLE portal_links (
  tokenHash TEXT PRIMARY KEY,
  firmId TEXT NOT NULL REFERENCES firms,
  clientId TEXT NOT NULL REFERENCES clients ON DELETE CASCADE,
  purpose TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  expiresAt TEXT NOT NULL,
  spentAt TEXT
) STRICT;
CREATE INDEX portal_links_by_client ON portal_links (clientId, purpose, createdAt);

-- One row for each browser that a client is signed in on.
CREATE TABLE portal_sessions (
  tokenHash TEXT PRIMARY KEY,
  firmId TEXT NOT NULL REFERENCES firms,
  clientId TEXT NOT NULL REFERENCES clients ON DELETE CASCADE,
  expiresAt TEXT NOT NULL
) STRICT;
CREATE INDEX portal_sessions_by_client ON portal_sessions (clientId);

-- The portal's order, read backwards: unpaid before the rest, and the newest of each first.
CREATE INDEX invoices_in_portal
  ON invoices (clientId, firmId, ((status IN ('final', 'partially_paid')) || issueDate), id)
  WHERE status <> 'draft';

CREATE TABLE messages (
  id TEXT PRIMARY KEY,
  firmId TEXT NOT NULL REFERENCES firms,
  clientId TEXT NOT NULL REFERENCES clients ON DELETE CASCADE,
  sender TEXT NOT NULL CHECK (sender IN ('firm', 'client')),
  userId TEXT REFERENCES users,
  body TEXT NOT NULL,
  sentAt TEXT NOT NULL,
  readAt TEXT,
  -- Whether the other side was mailed a notice of it.
  announced INTEGER NOT NULL CHECK (announced IN (0, 1)),
  CHECK (sender = 'firm' OR userId IS NULL)
) STRICT;
CREATE INDEX messages_by_client ON messages (clientId, firmId, sentAt, id);
CREATE INDEX messages_unread ON messages (firmId, sender, clientId, sentAt, id)
  WHERE readAt IS NULL;

-- Each client's latest message, which orders the inbox.
CREATE TABLE message_threads (
  clientId TEXT PRIMARY KEY REFERENCES clients ON DELETE CASCADE,
  firmId TEXT NOT NULL REFERENCES firms,
  lastMessageId TEXT NOT NULL UNIQUE REFERENCES messages ON DELETE CASCADE,
  lastSentAt TEXT NOT NULL
) STRICT;
CREATE INDEX message_threads_by_time ON message_threads (firmId, lastSentAt, clientId);
