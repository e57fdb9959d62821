import { receiptUrl } from '@feenote/domain/api/receipts';
import { localDay, plusDays } from '@feenote/domain/days';
import { v7 as newId } from 'uuid';

import { accepted } from './people.ts';

// Each builder makes one record through the API, along with whatever that record needs.

export function today() {
  return localDay(new Date());
}

export function addClient(admin, fields = {}) {
  const client = { name: 'Norvik Marine', code: newId().slice(-8), ...fields };
  return accepted(admin.post('/clients', client));
}

/** An hourly case at 200.00, unless told otherwise. */
export async function addCase(admin, fields = {}) {
  const clientId = fields.clientId ?? (await addClient(admin)).id;
  const matter = { title: 'Lease dispute', matterNo: newId().slice(-8), clientId };
  const billing = { billingType: 'hourly', hourlyRate: 20_000 };
  return accepted(admin.post('/cases', { ...matter, ...billing, ...fields }));
}

export function addFlatCase(admin, fields = {}) {
  return addCase(admin, { billingType: 'flat', flatFee: 150_000, hourlyRate: null, ...fields });
}

/** A change that makes a time entry: half an hour, so 100.00 on the usual case. */
export function newTime(fields) {
  const record = { date: today(), minutes: 30, description: 'Draft brief', billable: true };
  return newRecord('timeEntry', { ...record, ...fields });
}

/** A change that makes an expense of 45.00. */
export function newExpense(fields) {
  const record = { date: today(), category: 'Court fees', description: 'Filing fee' };
  const cost = { unitCost: 4_500, quantity: 1, billable: true };
  return newRecord('expense', { ...record, ...cost, ...fields });
}

/** A change to a saved entry, task or event, based on the version given. Null fields delete it. */
export function changeOf(entry, fields) {
  const kind = kindOf(entry);
  const record = fields && { ...entry, ...fields };
  return { changeId: newId(), kind, id: entry.id, updatedAt: entry.updatedAt, record };
}

/** Pushes one change, and returns its result whatever the outcome. */
export async function push(person, change) {
  const { data } = await person.post('/sync', { changes: [change] });
  return data.results[0];
}

export function logTime(person, fields) {
  return save(person, newTime(fields));
}

export function addExpense(person, fields) {
  return save(person, newExpense(fields));
}

export function editEntry(person, entry, fields) {
  return save(person, changeOf(entry, fields));
}

/** A real image of one white pixel. */
export function photo() {
  const png =
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAADElEQVQImWP4//8/AAX+Av5Y8msOAAAAAElFTkSuQmCC';
  return Uint8Array.from(Buffer.from(png, 'base64'));
}

export function newReceiptUrl(expense) {
  return receiptUrl(expense.id, newId());
}

/** Returns the expense, with its new `receiptUrl`. */
export function addReceipt(person, expense, file = photo()) {
  return accepted(person.put(newReceiptUrl(expense), file));
}

/** The body of a draft that bills all of a case's unbilled work. */
export async function draftBody(admin, { caseId, ...fields }) {
  const { timeEntries, expenses } = await accepted(admin.get(`/cases/${caseId}/unbilled`));
  return {
    caseId,
    periodStart: plusDays(today(), -30),
    periodEnd: today(),
    dueDate: plusDays(today(), 30),
    timeEntryIds: timeEntries.map((entry) => entry.id),
    expenseIds: expenses.map((expense) => expense.id),
    ...fields,
  };
}

/** A draft of a case's unbilled work, or without a `caseId`, of one hour that costs `total`. */
export async function draftInvoice(admin, { total = 19_800, ...fields } = {}) {
  const caseId = fields.caseId ?? (await caseWithOneHour(admin, total, fields.clientId)).id;
  return accepted(admin.post('/invoices', await draftBody(admin, { ...fields, caseId })));
}

export async function finalInvoice(admin, fields = {}) {
  const draft = await draftInvoice(admin, fields);
  return accepted(admin.post(`/invoices/${draft.id}/finalize`));
}

export function paymentBody(fields) {
  return { date: today(), method: 'check', ...fields };
}

/** Pays the whole balance, unless told otherwise. */
export function pay(admin, invoice, fields = {}) {
  const payment = paymentBody({ amount: invoice.balance, ...fields });
  return accepted(admin.post(`/invoices/${invoice.id}/payments`, payment));
}

async function caseWithOneHour(admin, hourlyRate, clientId) {
  const matter = await addCase(admin, { hourlyRate, ...(clientId && { clientId }) });
  await logTime(admin, { caseId: matter.id, minutes: 60 });
  return matter;
}

function kindOf(record) {
  if ('assigneeId' in record) return 'task';
  if ('allDay' in record) return 'event';
  return 'minutes' in record ? 'timeEntry' : 'expense';
}

export function newRecord(kind, record) {
  return { changeId: newId(), kind, id: newId(), updatedAt: null, record };
}

export async function save(person, change) {
  const { outcome, message, record } = await push(person, change);
  if (outcome !== 'saved') throw new Error(`The change ended as ${outcome}: ${message}`);
  return record;
}
