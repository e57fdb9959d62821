-- Mail that has not gone out yet. A row is deleted once it has.
CREATE TABLE mail_queue (
  id TEXT PRIMARY KEY,
  firmId TEXT REFERENCES firms,
  -- Whom it concerns, so that it goes when they do.
  userId TEXT REFERENCES users,
  clientId TEXT REFERENCES clients ON DELETE CASCADE,
  -- Sealed JSON, because a mail can hold a link that signs someone in.
  letter TEXT NOT NULL,
  attempts INTEGER NOT NULL DEFAULT 0,
  dueAt TEXT NOT NULL
) STRICT;
CREATE INDEX mail_queue_by_time ON mail_queue (dueAt);
