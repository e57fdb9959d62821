-- A row in every table, as the first release stored it. Never edit it to suit a later schema.

INSERT INTO firms (id, name, address, currency, timeZone, nextInvoiceNo, ledesFirmId, lastStamp)
VALUES ('firm', 'Tate', '1 Bay Street', 'USD', 'UTC', 2, '12-3456789', 9);
INSERT INTO users (id, firmId, name, email, role, defaultRate, passwordHash, timekeeperId)
VALUES ('ana', 'firm', 'Ana Tate', 'ana@tate.example', 'admin', 20000, 'hash', 'TK1');
INSERT INTO sessions (id, userId) VALUES ('session', 'ana');
INSERT INTO session_tokens (refreshHash, accessHash, sessionId, accessExpiresAt, refreshExpiresAt)
VALUES ('refresh', 'access', 'session', '2026-03-09T11:00:00.000Z', '2026-06-07T10:00:00.000Z');
INSERT INTO password_links (tokenHash, userId, expiresAt, sharedById)
VALUES ('link', 'ana', '2026-03-10T10:00:00.000Z', 'ana');
INSERT INTO password_attempts (emailHash, at) VALUES ('email', '2026-03-09T10:00:00.000Z');
INSERT INTO activity (id, firmId, userId, action, entityType, entityId, at, privateToId)
VALUES ('activity', 'firm', 'ana', 'created', 'event', 'event', '2026-03-09T10:00:00.000Z', 'ana');

INSERT INTO clients (id, firmId, name, code, email, searchText, createdAt, portalEnabled,
  accountingRef)
VALUES ('client', 'firm', 'Müller Bau', 'MB', 'ap@muller.example', 'muller bau mb',
  '2026-03-01T10:00:00.000Z', 1, 'customer');
INSERT INTO cases (id, firmId, clientId, title, matterNo, billingType, hourlyRate, status,
  searchText, createdAt)
VALUES ('case', 'firm', 'client', 'Lease', '14', 'hourly', 20000, 'open', 'lease 14',
  '2026-03-01T10:00:00.000Z');
INSERT INTO case_rates (caseId, userId, firmId, rate) VALUES ('case', 'ana', 'firm', 20000);

INSERT INTO invoices (id, firmId, clientId, caseId, status, number, searchText, issueDate, dueDate,
  periodStart, periodEnd, subtotal, discount, taxPct, tax, total, paid, notes, showHours,
  holdsFlatFee, particulars, createdAt, accountingRef)
VALUES
  ('invoice', 'firm', 'client', 'case', 'partially_paid', 'INV-1', 'inv-1', '2026-03-09',
    '2026-04-08', '2026-03-01', '2026-03-09', 10000, 1000, 10, 900, 9900, 9800, 'Thank you', 0, 0,
    '{"firm":{"name":"Tate","currency":"USD"},"client":{"name":"Müller Bau","code":"MB"}}',
    '2026-03-09T10:00:00.000Z', 'sale'),
  ('draft', 'firm', 'client', 'case', 'draft', NULL, '', NULL, '2026-04-09', '2026-03-10',
    '2026-03-10', 0, 0, 0, 0, 0, 0, '', 0, 0, NULL, '2026-03-10T10:00:00.000Z', NULL);
INSERT INTO invoice_lines (id, firmId, invoiceId, position, kind, sourceId, hidden, date,
  description, quantity, minutes, rate, amount, userId, timekeeper, taskCode)
VALUES ('line', 'firm', 'invoice', 0, 'time', 'time', 0, '2026-03-02', 'Draft brief', 0.5, 30,
  20000, 10000, 'ana', 'Ana Tate', 'L110');
INSERT INTO invoice_sendings (id, firmId, invoiceId, clientId, userId, recipient, formats, createdAt)
VALUES ('sending', 'firm', 'invoice', 'client', 'ana', 'ap@muller.example', '["pdf"]',
  '2026-03-09T10:00:00.000Z');
INSERT INTO payments (id, firmId, invoiceId, amount, date, method, reference, origin, providerId,
  reversesId, reversal)
VALUES
  ('payment', 'firm', 'invoice', 9900, '2026-03-09', 'online', '', 'stripe', 'pi_1', NULL, NULL),
  ('refund', 'firm', 'invoice', -100, '2026-03-10', 'online', '', 'stripe', 're_1', 'payment',
    'refund');

INSERT INTO time_entries (id, firmId, caseId, userId, date, minutes, description, billable, rate,
  amount, taskCode, invoiceId)
VALUES ('time', 'firm', 'case', 'ana', '2026-03-02', 30, 'Draft brief', 1, 20000, 10000, 'L110',
  'invoice');
INSERT INTO expenses (id, firmId, caseId, userId, date, category, description, unitCost, quantity,
  billable, amount, receiptId)
VALUES ('expense', 'firm', 'case', 'ana', '2026-03-03', 'Travel', 'Mileage', 72.5, 35, 1, 2538,
  'receipt');
INSERT INTO loose_receipts (firmId, expenseId, receiptId) VALUES ('firm', 'expense', 'replaced');
INSERT INTO tasks (id, firmId, userId, title, caseId, assigneeId, dueDate, priority, done)
VALUES ('task', 'firm', 'ana', 'File the reply', 'case', 'ana', '2026-03-20', 'high', 0);
INSERT INTO events (id, firmId, userId, title, allDay, start, end, reminderMin)
VALUES ('event', 'firm', 'ana', 'Conference', 1, '2026-03-23', '2026-03-24', 60);

INSERT INTO record_versions (kind, id, firmId, ownerId, updatedAt, editedAt)
VALUES ('timeEntry', 'time', 'firm', 'ana', 8, 7);
INSERT INTO record_shares (kind, id, audienceId, firmId, updatedAt)
VALUES ('task', 'task', 'firm', 'firm', 9);
INSERT INTO change_outcomes (userId, changeId, outcome, updatedAt)
VALUES ('ana', 'change', 'saved', 7);
INSERT INTO restores (firmId, backedUpAt, lastKeptStamp, lastLostStamp)
VALUES ('firm', '2026-03-01T03:00:00.000Z', 2, 5);

INSERT INTO portal_links (tokenHash, firmId, clientId, purpose, createdAt, expiresAt)
VALUES ('link', 'firm', 'client', 'invite', '2026-03-09T10:00:00.000Z', '2026-03-16T10:00:00.000Z');
INSERT INTO portal_sessions (tokenHash, firmId, clientId, expiresAt)
VALUES ('visit', 'firm', 'client', '2026-04-08T10:00:00.000Z');
INSERT INTO messages (id, firmId, clientId, sender, userId, body, sentAt, announced)
VALUES ('message', 'firm', 'client', 'firm', 'ana', 'Thank you.', '2026-03-09T10:00:00.000Z', 1);
INSERT INTO message_threads (clientId, firmId, lastMessageId, lastSentAt)
VALUES ('client', 'firm', 'message', '2026-03-09T10:00:00.000Z');
INSERT INTO mail_queue (id, firmId, clientId, letter, dueAt, sendingId)
VALUES ('mail', 'firm', 'client', 'sealed', '2026-03-09T10:00:00.000Z', 'sending');

INSERT INTO integrations (firmId, kind, connectionId, provider, accountId, testMode, credentials)
VALUES ('firm', 'payments', 'connection', 'stripe', 'acct_1', 0, 'sealed');
INSERT INTO checkouts (sessionId, firmId, invoiceId, accountId, amount, status, paymentIntentId,
  expiresAt)
VALUES ('cs_1', 'firm', 'invoice', 'acct_1', 9900, 'paid', 'pi_1', '2026-03-09T11:00:00.000Z');
INSERT INTO books_consents (stateHash, firmId, userId, provider, expiresAt)
VALUES ('state', 'firm', 'ana', 'xero', '2026-03-09T10:10:00.000Z');
INSERT INTO books_setups (firmId, provider, accountId, feesAccountId, expensesAccountId,
  depositAccountId, syncFrom, mapping, pulledAt)
VALUES ('firm', 'xero', 'company', '200', '210', '090', '2026-01-01', '{}',
  '2026-03-09T10:00:00.000Z');
INSERT INTO books_queue (recordId, firmId, kind, dueAt, batchId)
VALUES ('invoice', 'firm', 'invoice', '2026-03-10T10:00:00.000Z', 'batch');
INSERT INTO books_attempts (firmId, invoiceId, paymentId) VALUES ('firm', 'invoice', 'payment');
INSERT INTO books_payments (firmId, invoiceId, booksId, paymentId, amount, enteredIn)
VALUES ('firm', 'invoice', 'deposit', 'payment', 9900, 'feenote');
INSERT INTO books_problems (id, firmId, clientId, invoiceId, cause, subject, kind, reason, amount)
VALUES ('problem', 'firm', 'client', 'invoice', 'refund', 'refund', 'bookkeeper',
  'Enter the refund.', 100);

INSERT INTO deletion_requests (id, firmId, kind, subjectId, status, requestedAt, eraseOn, dueOn,
  changedAt)
VALUES ('request', 'firm', 'user', 'former', 'done', '2026-02-01T10:00:00.000Z', '2026-02-15',
  '2026-03-01', '2026-02-16T03:00:00.000Z');
INSERT INTO erased_tokens (refreshHash, requestId) VALUES ('erased', 'request');
