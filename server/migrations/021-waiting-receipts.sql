-- Set for a receipt whose expense a restore lost. It is spared until then, for a phone to send that.
ALTER TABLE loose_receipts ADD COLUMN waitsUntil TEXT;
