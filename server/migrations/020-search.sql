-- A search matches inside words, which no index can look up. These summaries, each the searchText
-- of many rows joined by spaces, tell it which rows it can pass over. Triggers keep them current.

ALTER TABLE clients ADD COLUMN caseSearchText TEXT;
ALTER TABLE clients ADD COLUMN invoiceSearchText TEXT;

-- The numbers of the invoices that were drafted on one day, in UTC.
CREATE TABLE invoice_days (
  firmId TEXT NOT NULL REFERENCES firms ON DELETE CASCADE,
  day TEXT NOT NULL,
  searchText TEXT NOT NULL,
  PRIMARY KEY (firmId, day)
) STRICT;

-- The added columns let a search and a balance leave the invoices themselves unread.
DROP INDEX invoices_by_client;
CREATE INDEX invoices_by_client
  ON invoices (clientId, firmId, createdAt, id, searchText, status, total, paid);
DROP INDEX invoices_by_case;
CREATE INDEX invoices_by_case ON invoices (caseId, firmId, createdAt, id, status, total, paid);

UPDATE clients SET
  caseSearchText = (SELECT group_concat(searchText, ' ') FROM cases WHERE clientId = clients.id),
  invoiceSearchText =
    (SELECT group_concat(searchText, ' ') FROM invoices WHERE clientId = clients.id);

-- These keep each firm's summaries side by side, to be read in one pass.
CREATE INDEX clients_for_case_search ON clients (firmId, id, searchText, caseSearchText);
CREATE INDEX clients_for_invoice_search ON clients (firmId, id, searchText, invoiceSearchText);

INSERT INTO invoice_days (firmId, day, searchText)
SELECT firmId, date(createdAt) AS day, group_concat(searchText, ' ') FROM invoices
GROUP BY firmId, day;

CREATE TRIGGER case_added AFTER INSERT ON cases BEGIN
  UPDATE clients SET caseSearchText = concat_ws(' ', caseSearchText, new.searchText)
  WHERE id = new.clientId;
END;

CREATE TRIGGER case_edited AFTER UPDATE OF searchText, clientId ON cases BEGIN
  UPDATE clients SET caseSearchText =
    (SELECT group_concat(searchText, ' ') FROM cases WHERE clientId = clients.id)
  WHERE id IN (old.clientId, new.clientId);
END;

CREATE TRIGGER case_deleted AFTER DELETE ON cases BEGIN
  UPDATE clients SET caseSearchText =
    (SELECT group_concat(searchText, ' ') FROM cases WHERE clientId = clients.id)
  WHERE id = old.clientId;
END;

CREATE TRIGGER invoice_drafted AFTER INSERT ON invoices BEGIN
  INSERT INTO invoice_days (firmId, day, searchText) VALUES (new.firmId, date(new.createdAt), '')
  ON CONFLICT DO NOTHING;
END;

-- A numbered invoice keeps its number and its client, and goes only with its firm.
CREATE TRIGGER invoice_numbered AFTER UPDATE OF searchText ON invoices BEGIN
  UPDATE clients SET invoiceSearchText = concat_ws(' ', invoiceSearchText, new.searchText)
  WHERE id = new.clientId;
  UPDATE invoice_days SET searchText = concat_ws(' ', searchText, new.searchText)
  WHERE firmId = new.firmId AND day = date(new.createdAt);
END;
