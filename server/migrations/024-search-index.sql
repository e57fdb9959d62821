-- A full-text index finds cases and invoices, so the summaries and the lists' extra columns go.

DROP TRIGGER case_added;
DROP TRIGGER case_edited;
DROP TRIGGER case_deleted;
DROP TRIGGER invoice_drafted;
DROP TRIGGER invoice_numbered;
DROP INDEX clients_for_case_search;
DROP INDEX clients_for_invoice_search;
ALTER TABLE clients DROP COLUMN caseSearchText;
ALTER TABLE clients DROP COLUMN invoiceSearchText;
DROP TABLE invoice_days;

DROP INDEX cases_by_title;
CREATE INDEX cases_by_title ON cases (firmId, searchText, id);
DROP INDEX cases_by_status;
CREATE INDEX cases_by_status ON cases (firmId, status, searchText, id);
DROP INDEX invoices_by_firm;
CREATE INDEX invoices_by_firm ON invoices (firmId, createdAt, id);
DROP INDEX invoices_by_status;
CREATE INDEX invoices_by_status ON invoices (firmId, status, createdAt, id);
DROP INDEX invoices_by_client;
CREATE INDEX invoices_by_client ON invoices (clientId, firmId, createdAt, id, status, total, paid);
DROP INDEX invoices_unpaid;
CREATE INDEX invoices_unpaid ON invoices (firmId, createdAt, id)
  WHERE status IN ('final', 'partially_paid');

-- With the amount, a list finds each invoice's last payment and leaves the payments unread.
DROP INDEX payments_by_invoice;
CREATE INDEX payments_by_invoice ON payments (invoiceId, firmId, date, id, amount);

-- A person searches `words`. `tags` name the record's list, and each filter that it passes.
-- 700 is past any real name. Ligatures can spell out to thousands of letters, too slow to index.
CREATE VIEW search_sources (id, createdAt, words, tags) AS
SELECT cases.id, cases.createdAt,
  concat_ws(' ', substr(cases.searchText, 1, 700), substr(clients.searchText, 1, 700)),
  concat_ws(' ', 'cases:' || cases.firmId, clientId, status)
FROM cases JOIN clients ON clients.id = clientId
UNION ALL
SELECT invoices.id, invoices.createdAt,
  concat_ws(' ', invoices.searchText, substr(clients.searchText, 1, 700)),
  concat_ws(' ', 'invoices:' || invoices.firmId, clientId, caseId, status,
    iif(status IN ('final', 'partially_paid'), 'unpaid', NULL),
    iif(paid > iif(status = 'void', 0, total), 'excess', NULL))
FROM invoices JOIN clients ON clients.id = clientId;

-- The index knows a record by its `position`. The newer the record, the higher that is.
CREATE TABLE search_entries (
  position INTEGER PRIMARY KEY,
  recordId TEXT NOT NULL UNIQUE,
  words TEXT NOT NULL,
  tags TEXT NOT NULL
) STRICT;

-- The tags, and each run of one to three characters in the words, so that a search can match inside
-- a word. FTS5's own trigram tokenizer would find nothing shorter than three.
CREATE VIEW search_terms (position, terms) AS
SELECT position, tags || ' ' || (
  WITH RECURSIVE starts (start) AS (
    SELECT 1 UNION ALL SELECT start + 1 FROM starts WHERE start < length(words))
  SELECT group_concat(
    concat_ws(' ', substr(words, start, 1), substr(words, start, 2), substr(words, start, 3)), ' ')
  FROM starts)
FROM search_entries;

CREATE VIRTUAL TABLE search_index USING fts5 (
  terms, content = '', contentless_delete = 1, detail = none,
  tokenize = "ascii tokenchars '!""#$%&''()*+,-./:;<=>?@[\]^_`{|}~'"
);

-- A search skips through a common term's records a page at a time, so small pages spare it reading.
INSERT INTO search_index (search_index, rank) VALUES ('pgsz', 500);

CREATE TRIGGER search_entry_added AFTER INSERT ON search_entries BEGIN
  INSERT INTO search_index (rowid, terms) SELECT * FROM search_terms WHERE position = new.position;
END;

CREATE TRIGGER search_entry_changed AFTER UPDATE ON search_entries
WHEN (new.words, new.tags) <> (old.words, old.tags) BEGIN
  DELETE FROM search_index WHERE rowid = old.position;
  INSERT INTO search_index (rowid, terms) SELECT * FROM search_terms WHERE position = new.position;
END;

CREATE TRIGGER search_entry_deleted AFTER DELETE ON search_entries BEGIN
  DELETE FROM search_index WHERE rowid = old.position;
END;

INSERT INTO search_entries (recordId, words, tags)
SELECT id, words, tags FROM search_sources ORDER BY createdAt, id;

-- Or later changes would have to do this merging, a part at a time.
INSERT INTO search_index (search_index) VALUES ('optimize');

CREATE TRIGGER case_added AFTER INSERT ON cases BEGIN
  INSERT INTO search_entries (recordId, words, tags)
  SELECT id, words, tags FROM search_sources WHERE id = new.id;
END;

CREATE TRIGGER case_changed AFTER UPDATE OF searchText, clientId, status ON cases BEGIN
  UPDATE search_entries
  SET (words, tags) = (SELECT words, tags FROM search_sources WHERE id = recordId)
  WHERE recordId = new.id;
END;

CREATE TRIGGER case_deleted AFTER DELETE ON cases BEGIN
  DELETE FROM search_entries WHERE recordId = old.id;
END;

CREATE TRIGGER invoice_added AFTER INSERT ON invoices BEGIN
  INSERT INTO search_entries (recordId, words, tags)
  SELECT id, words, tags FROM search_sources WHERE id = new.id;
END;

CREATE TRIGGER invoice_changed AFTER UPDATE OF searchText, status, total, paid ON invoices BEGIN
  UPDATE search_entries
  SET (words, tags) = (SELECT words, tags FROM search_sources WHERE id = recordId)
  WHERE recordId = new.id;
END;

CREATE TRIGGER invoice_deleted AFTER DELETE ON invoices BEGIN
  DELETE FROM search_entries WHERE recordId = old.id;
END;

CREATE TRIGGER client_renamed AFTER UPDATE OF searchText ON clients
WHEN new.searchText <> old.searchText BEGIN
  UPDATE search_entries
  SET (words, tags) = (SELECT words, tags FROM search_sources WHERE id = recordId)
  WHERE recordId IN (
    SELECT id FROM cases WHERE firmId = new.firmId AND clientId = new.id
    UNION ALL SELECT id FROM invoices WHERE clientId = new.id);
END;
