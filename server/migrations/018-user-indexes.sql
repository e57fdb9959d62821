-- Deleting a user makes SQLite look for the rows that refer to them. Without an index that starts
-- with that column, erasing a firm reads every other firm's work once for each of its members.

-- `invoiceId` lets a person's invoices be counted without reading their entries.
DROP INDEX time_entries_by_user;
CREATE INDEX time_entries_by_user ON time_entries (userId, firmId, id, invoiceId);

DROP INDEX expenses_by_user;
CREATE INDEX expenses_by_user ON expenses (userId, firmId, id, invoiceId);

DROP INDEX record_versions_for_pull;
CREATE INDEX record_versions_for_pull ON record_versions (ownerId, firmId, updatedAt);

CREATE INDEX invoice_lines_by_user ON invoice_lines (userId);
CREATE INDEX case_rates_by_user ON case_rates (userId);
