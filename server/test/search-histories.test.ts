import { searchable, searchWords } from '@feenote/domain/search';
import { addHours } from 'date-fns/addHours';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { deleteCase } from '../src/cases/delete-case.ts';
import { listCaseBasics } from '../src/cases/queries.ts';
import { addCase, editCase } from '../src/cases/save-case.ts';
import { deleteClient } from '../src/clients/delete-client.ts';
import { addClient, editClient } from '../src/clients/save-client.ts';
import { openDatabase } from '../src/database/database.ts';
import { insertFirm } from '../src/firm/queries.ts';
import { Refusal } from '../src/http/refusal.ts';
import { finalizeInvoice } from '../src/invoices/finalize-invoice.ts';
import { listInvoices } from '../src/invoices/list-queries.ts';
import { addDraft, deleteDraft } from '../src/invoices/save-draft.ts';
import { voidInvoice } from '../src/invoices/void-invoice.ts';

// A search takes another way once more than 300 clients match.
const CLIENT_COUNTS = { large: 350, small: 10 };
const NAMES = ['Norvik Marine', 'Müller', 'Okafor Estate'];
const TITLES = ['Lease', 'Estate plan', 'Øresund claim'];
const SEARCHES = ['e', 'estate', 'muller lease', 'oresund e', 'inv-1', 'inv- e', 'e 2'];
const DAYS = { periodStart: '2026-01-01', periodEnd: '2026-01-01', dueDate: '2027-12-31' };

const numbers = fc.sample(fc.noBias(fc.nat()), { seed: 20, numRuns: 5_000 });
const pick = (options) => options[numbers.pop() % options.length];

const database = openDatabase(':memory:');
const firmAt = (firmId, hour) => ({ database, firmId, clock: () => addHours('2026-01-01', hour) });

/** One of the newest, so that the same records meet many steps. */
function anyOf(firm, table) {
  const sql = `SELECT id FROM ${table} WHERE firmId = :firmId ORDER BY rowid DESC LIMIT 6`;
  return pick(database.all(sql, firm))?.id ?? 'none';
}

const newClient = (firm) => addClient(firm, { name: pick(NAMES), code: `#${numbers.pop()}` });
const newDraft = (firm) =>
  addDraft(firm, { ...DAYS, caseId: newCase(firm).id, timeEntryIds: [], expenseIds: [] });

function newCase(firm) {
  const matter = { title: pick(TITLES), matterNo: `M${pick(range(100))}`, flatFee: 100 };
  return addCase(firm, { ...matter, billingType: 'flat', clientId: anyOf(firm, 'clients') });
}

const STEPS = [
  newClient,
  (firm) => editClient(firm, anyOf(firm, 'clients'), { name: pick(NAMES) }),
  (firm) => deleteClient(firm, anyOf(firm, 'clients')),
  newCase,
  (firm) => editCase(firm, anyOf(firm, 'cases'), { title: pick(TITLES) }),
  (firm) => editCase(firm, anyOf(firm, 'cases'), { status: 'closed' }),
  (firm) => editCase(firm, anyOf(firm, 'cases'), { clientId: anyOf(firm, 'clients') }),
  (firm) => deleteCase(firm, anyOf(firm, 'cases')),
  newDraft,
  newDraft,
  (firm) => deleteDraft(firm, anyOf(firm, 'invoices')),
  (firm) => finalizeInvoice(firm, anyOf(firm, 'invoices')),
  (firm) => voidInvoice(firm, anyOf(firm, 'invoices')),
];

function takeStep(firm) {
  try {
    pick(STEPS)(firm);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
  }
}

function everyId(list, firmId, query) {
  const { items, nextCursor } = list(firmAt(firmId, 0), query);
  const ids = items.map(({ id }) => id);
  return nextCursor ? [...ids, ...everyId(list, firmId, { ...query, cursor: nextCursor })] : ids;
}

function holdsWords(table, id, search) {
  const sql = `SELECT * FROM ${table} JOIN clients ON clients.id = clientId WHERE ${table}.id = :id`;
  const { title, matterNo, number, name, code } = database.one(sql, { id });
  const text = searchable(title, matterNo, number, name, code);
  return searchWords(search).every((word) => text.includes(word));
}

beforeAll(() => {
  for (const [firmId, count] of Object.entries(CLIENT_COUNTS)) {
    insertFirm(firmAt(firmId, 0), { name: firmId, currency: 'USD', timeZone: 'UTC' });
    range(count).forEach(() => newClient(firmAt(firmId, 0)));
  }
  for (const hour of range(1_000)) takeStep(firmAt(pick(['large', 'small']), hour));
});
afterAll(() => database.close());

test.for([
  ['cases', 'large', {}, listCaseBasics],
  ['cases', 'small', { status: 'open' }, listCaseBasics],
  ['invoices', 'large', {}, listInvoices],
  ['invoices', 'large', { status: 'unpaid' }, listInvoices],
  ['invoices', 'small', {}, listInvoices],
])('after a random history, search finds the %s of a %s firm, with %j', (row) => {
  const [table, firmId, filter, list] = row;
  const listed = everyId(list, firmId, filter);

  const found = SEARCHES.map((search) => everyId(list, firmId, { ...filter, search }));

  expect(found).toEqual(
    SEARCHES.map((search) => listed.filter((id) => holdsWords(table, id, search))),
  );
});

test('no word of a deleted, moved or renamed case stays with its client', () => {
  const clients = database.all(
    `SELECT caseSearchText AS stored,
       (SELECT group_concat(searchText, ' ') FROM cases WHERE clientId = clients.id) AS current
     FROM clients`,
  );
  const wordsIn = (column) => clients.map((client) => searchWords(client[column] ?? '').sort());

  expect(wordsIn('stored')).toEqual(wordsIn('current'));
});
