import type { Listing } from './listing.ts';

export const TIME_ENTRIES: Listing = {
  table: 'time_entries',
  columns: `id, caseId, userId, date, minutes, description, billable, rateOverride, rate, amount,
    taskCode, activityCode, invoiceId`,
};

export const EXPENSES: Listing = {
  table: 'expenses',
  columns: `id, caseId, userId, date, category, description, unitCost, quantity, billable, amount,
    expenseCode, invoiceId`,
  derived: { receipt: `iif(receiptId IS NULL, NULL, 'receipts/' || id || '.jpg')` },
};

export const TASKS: Listing = {
  table: 'tasks',
  columns: 'id, caseId, userId, title, assigneeId, dueDate, priority, done, doneAt',
};

export const EVENTS: Listing = {
  table: 'events',
  columns: 'id, caseId, userId, title, allDay, start, end, location, reminderMin',
};

export const CASE_RATES: Listing = {
  table: 'case_rates',
  columns: 'caseId, userId, rate',
  key: 'caseId, userId',
};

export const ACTIVITY: Listing = {
  table: 'activity',
  columns: 'id, userId, action, entityType, entityId, at',
};

// A task or an event with no case is private, from admins too, and so is what was done to it.
const IS_ON_CASE = 'caseId IS NOT NULL';
const IS_FIRMS_ACTIVITY = 'privateToId IS NULL';

/** A table that is not here is declared as left out in `firm-export.test.ts`. */
export const FIRM_TABLES: Listing[] = [
  {
    table: 'users',
    columns: 'id, name, email, role, defaultRate, active, timekeeperId, timekeeperTitle, erasedAt',
  },
  {
    table: 'clients',
    columns: `id, name, code, email, phone, address, portalEnabled, accountingRef, createdAt,
      erasedAt`,
  },
  {
    table: 'cases',
    columns: `id, clientId, title, matterNo, clientMatterId, billingType, hourlyRate, flatFee,
      status, createdAt, closedAt`,
  },
  CASE_RATES,
  TIME_ENTRIES,
  EXPENSES,
  { ...TASKS, only: IS_ON_CASE },
  { ...EVENTS, only: IS_ON_CASE },
  {
    table: 'invoices',
    columns: `id, clientId, caseId, status, number, issueDate, dueDate, periodStart, periodEnd,
      subtotal, discount, taxPct, tax, total, paid, notes, showHours, holdsFlatFee, accountingRef,
      createdAt`,
    derived: { particulars: 'json(particulars)' },
  },
  {
    table: 'invoice_lines',
    columns: `id, invoiceId, position, kind, sourceId, hidden, date, description, quantity, minutes,
      rate, amount, userId, timekeeper, category, taskCode, activityCode, expenseCode`,
    key: 'invoiceId, position',
  },
  {
    table: 'invoice_sendings',
    columns: 'id, invoiceId, clientId, userId, recipient, createdAt, sentAt, setback',
    derived: { formats: 'json(formats)' },
  },
  {
    table: 'payments',
    columns: `id, invoiceId, amount, date, method, reference, origin, providerId, reversesId,
      reversal, dispute`,
  },
  { table: 'messages', columns: 'id, clientId, sender, userId, body, sentAt, readAt' },
  { ...ACTIVITY, only: IS_FIRMS_ACTIVITY },
  {
    table: 'deletion_requests',
    columns: 'id, kind, subjectId, status, requestedAt, eraseOn, dueOn, changedAt',
  },
];
