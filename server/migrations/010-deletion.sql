-- An erased user is a nameless placeholder, which their entries still point at.
ALTER TABLE users ADD COLUMN erasedAt TEXT
  CHECK (erasedAt IS NULL OR (active = 0 AND passwordHash IS NULL));
-- Set until the firm enters contact details for the client again.
ALTER TABLE clients ADD COLUMN erasedAt TEXT;

-- Ids and dates only. No foreign keys: a request outlives its subject, and its firm too.
CREATE TABLE deletion_requests (
  id TEXT PRIMARY KEY,
  firmId TEXT NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('user', 'client', 'firm')),
  subjectId TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('received', 'erased', 'done', 'cancelled', 'declined')),
  requestedAt TEXT NOT NULL,
  eraseOn TEXT CHECK ((eraseOn IS NULL) = (kind = 'client')),
  dueOn TEXT NOT NULL,
  -- When it came to its status.
  changedAt TEXT NOT NULL,
  -- When to erase, to remind the admins or to scrub.
  nextStepAt TEXT CHECK ((nextStepAt IS NOT NULL) = (status IN ('received', 'erased'))),
  failures INTEGER NOT NULL DEFAULT 0,
  -- The unfinished by due date, which puts the overdue first. Then the rest, newest first.
  sortKey TEXT NOT NULL AS
    (iif(nextStepAt IS NULL, 'z' || (99999999999 - unixepoch(requestedAt)), dueOn))
) STRICT;
CREATE UNIQUE INDEX deletion_requests_open ON deletion_requests (subjectId, kind, firmId)
  WHERE status = 'received';
CREATE INDEX deletion_requests_in_order ON deletion_requests (firmId, sortKey, id);
CREATE INDEX deletion_requests_due ON deletion_requests (status, nextStepAt);

-- An ended session keeps its token hashes, so that its phone can still hear of an erasure.
ALTER TABLE sessions ADD COLUMN ended INTEGER NOT NULL DEFAULT 0 CHECK (ended IN (0, 1));

-- The refresh tokens of erased accounts, so that their phones can be told to wipe themselves.
CREATE TABLE erased_tokens (
  refreshHash TEXT PRIMARY KEY,
  requestId TEXT NOT NULL REFERENCES deletion_requests
) STRICT, WITHOUT ROWID;
CREATE INDEX erased_tokens_by_request ON erased_tokens (requestId);

-- The mail that confirms an erasure belongs to the request alone, so that it outlives the rest.
ALTER TABLE mail_queue ADD COLUMN requestId TEXT REFERENCES deletion_requests;

CREATE INDEX time_entries_by_user ON time_entries (firmId, userId, id);
CREATE INDEX expenses_by_user ON expenses (firmId, userId, id);
CREATE INDEX messages_by_user ON messages (userId, id) WHERE userId IS NOT NULL;
