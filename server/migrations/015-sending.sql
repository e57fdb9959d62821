-- One that is neither sent nor in the mail queue has failed.
CREATE TABLE invoice_sendings (
  id TEXT PRIMARY KEY,
  firmId TEXT NOT NULL REFERENCES firms,
  invoiceId TEXT NOT NULL REFERENCES invoices,
  clientId TEXT NOT NULL REFERENCES clients,
  userId TEXT NOT NULL REFERENCES users,
  recipient TEXT NOT NULL,
  -- A JSON list of the attachments' formats.
  formats TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  sentAt TEXT,
  -- Why the last try did not get through.
  setback TEXT
) STRICT;
CREATE INDEX invoice_sendings_by_invoice ON invoice_sendings (invoiceId, createdAt);
CREATE INDEX invoice_sendings_by_firm ON invoice_sendings (firmId, id);
CREATE INDEX invoice_sendings_by_client ON invoice_sendings (clientId);
CREATE INDEX invoice_sendings_by_user ON invoice_sendings (userId);

ALTER TABLE mail_queue ADD COLUMN sendingId TEXT REFERENCES invoice_sendings ON DELETE CASCADE;
CREATE INDEX mail_queue_by_sending ON mail_queue (sendingId) WHERE sendingId IS NOT NULL;
