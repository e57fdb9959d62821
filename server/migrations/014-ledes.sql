-- Only LEDES files carry these, and read them as they stand at export.
ALTER TABLE users ADD COLUMN timekeeperId TEXT COLLATE NOCASE;
ALTER TABLE users ADD COLUMN timekeeperTitle TEXT;
CREATE UNIQUE INDEX users_by_timekeeper_id ON users (firmId, timekeeperId)
  WHERE timekeeperId IS NOT NULL;

ALTER TABLE cases ADD COLUMN clientMatterId TEXT;
