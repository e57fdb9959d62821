-- userId is who made it.
CREATE TABLE tasks (
  id TEXT PRIMARY KEY,
  firmId TEXT NOT NULL REFERENCES firms,
  userId TEXT NOT NULL REFERENCES users,
  title TEXT NOT NULL,
  caseId TEXT REFERENCES cases,
  assigneeId TEXT NOT NULL REFERENCES users,
  dueDate TEXT,
  priority TEXT NOT NULL CHECK (priority IN ('low', 'normal', 'high')),
  done INTEGER NOT NULL CHECK (done IN (0, 1)),
  doneAt TEXT,
  CHECK (done = (doneAt IS NOT NULL))
) STRICT;
CREATE INDEX tasks_by_user ON tasks (userId, caseId);
CREATE INDEX tasks_by_assignee ON tasks (assigneeId, done);
CREATE INDEX tasks_by_case ON tasks (caseId) WHERE caseId IS NOT NULL;

-- start and end are days, both included, for an all-day event. Otherwise they are instants in UTC.
CREATE TABLE events (
  id TEXT PRIMARY KEY,
  firmId TEXT NOT NULL REFERENCES firms,
  userId TEXT NOT NULL REFERENCES users,
  title TEXT NOT NULL,
  caseId TEXT REFERENCES cases,
  allDay INTEGER NOT NULL CHECK (allDay IN (0, 1)),
  start TEXT NOT NULL,
  end TEXT NOT NULL CHECK (end >= start),
  location TEXT,
  reminderMin INTEGER CHECK (reminderMin >= 0),
  -- Lets a search by days look back only a week for all the others.
  isOverWeek INTEGER NOT NULL AS (julianday(end) - julianday(start) > 7)
) STRICT;
CREATE INDEX events_by_start ON events (firmId, isOverWeek, start, id, end);
CREATE INDEX events_by_user ON events (userId, id);
CREATE INDEX events_by_case ON events (caseId, firmId, isOverWeek, start, id)
  WHERE caseId IS NOT NULL;

-- Who pulls a task or an event besides its owner. A row outlives its record, as its delete.
CREATE TABLE record_shares (
  kind TEXT NOT NULL,
  id TEXT NOT NULL,
  -- A user's id, or the firm's for everyone.
  audienceId TEXT NOT NULL,
  firmId TEXT NOT NULL REFERENCES firms,
  -- Once ended, it stays at the stamp that took the record out of their view.
  updatedAt INTEGER NOT NULL,
  ended INTEGER NOT NULL DEFAULT 0 CHECK (ended IN (0, 1)),
  PRIMARY KEY (kind, id, audienceId)
) STRICT, WITHOUT ROWID;
CREATE INDEX record_shares_for_pull ON record_shares (firmId, audienceId, updatedAt);
