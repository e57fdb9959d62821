-- Each restore that a firm has been through.
CREATE TABLE restores (
  firmId TEXT NOT NULL REFERENCES firms ON DELETE CASCADE,
  backedUpAt TEXT NOT NULL,
  -- The stamps above the first, up to the second, were given in the history that was lost.
  lastKeptStamp INTEGER NOT NULL,
  lastLostStamp INTEGER NOT NULL CHECK (lastLostStamp > lastKeptStamp),
  numberConfirmed INTEGER NOT NULL DEFAULT 0 CHECK (numberConfirmed IN (0, 1)),
  checkoutsAdopted INTEGER NOT NULL DEFAULT 0 CHECK (checkoutsAdopted IN (0, 1)),
  PRIMARY KEY (firmId, lastLostStamp)
) STRICT, WITHOUT ROWID;

-- The lost version that a phone brought back, until the record is next edited.
ALTER TABLE record_versions ADD COLUMN recoveredStamp INTEGER;
ALTER TABLE record_versions ADD COLUMN recoveredEpoch TEXT;
