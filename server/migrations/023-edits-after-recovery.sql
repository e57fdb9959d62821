-- An edit no longer clears recoveredStamp, so that other phones' copies of that version are still
-- known to be old ones, and raise no conflict.
ALTER TABLE record_versions ADD COLUMN editedSinceRecovery INTEGER NOT NULL DEFAULT 0;
