-- The day on which the books were searched for what a restore lost. Null until then.
ALTER TABLE restores ADD COLUMN booksSearchedOn TEXT;
-- JSON: the id and customerId in the books of each invoice that only they still had.
ALTER TABLE restores ADD COLUMN lostInvoices TEXT NOT NULL DEFAULT '[]';
