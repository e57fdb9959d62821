import { searchable, searchWords } from '@feenote/domain/search';
import { addHours } from 'date-fns/addHours';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { deleteCase } from '../src/cases/delete-case.ts';
import { listCases } from '../src/cases/list-queries.ts';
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
import { createVault } from '../src/vault.ts';

const FIRM_IDS = ['ours', 'theirs'];
const NAMES = ['Norvik Marine', 'Müller', 'Okafor Estate'];
const TITLES = ['Lease', 'Estate plan', 'Øresund claim'];
const SEARCHES = ['e', 'estate', 'muller lease', 'oresund e', 'inv-1', 'inv- e', 'e 2', 'm1'];
const DAYS = { periodStart: '2026-01-01', periodEnd: '2026-01-01', dueDate: '2027-12-31' };

const numbers = fc.sample(fc.noBias(fc.nat()), { seed: 20, numRuns: 5_000 });
const pick = (options) => options[numbers.pop() % options.length];

const database = openDatabase(':memory:');
const vault = createVault('key');
const firmAt = (firmId, hour) => ({
  database,
  vault,
  firmId,
  clock: () => addHours('2026-01-01', hour),
});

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

function everyId(list, query) {
  const { items, nextCursor } = list(firmAt('ours', 0), query);
  const ids = items.map(({ id }) => id);
  return nextCursor ? [...ids, ...everyId(list, { ...query, cursor: nextCursor })] : ids;
}

/** What a search should find, worked out without the index. */
function holdingWords(table, ids, search) {
  const newestFirst = database.all(
    `SELECT *, ${table}.id FROM ${table} JOIN clients ON clients.id = clientId
     ORDER BY ${table}.createdAt DESC`,
  );
  return newestFirst
    .filter(({ id, title, matterNo, number, name, code }) => {
      const text = searchable(title, matterNo, number, name, code);
      return ids.includes(id) && searchWords(search).every((word) => text.includes(word));
    })
    .map(({ id }) => id);
}

beforeAll(() => {
  for (const firmId of FIRM_IDS) {
    insertFirm(firmAt(firmId, 0), { name: firmId, currency: 'USD', timeZone: 'UTC' });
  }
  for (const hour of range(1_000)) takeStep(firmAt(pick(FIRM_IDS), hour));
});
afterAll(() => database.close());

test.for([
  ['cases', {}, listCases],
  ['cases', { status: 'open' }, listCases],
  ['cases', { unbilled: true }, listCases],
  ['invoices', {}, listInvoices],
  ['invoices', { status: 'draft' }, listInvoices],
  ['invoices', { status: 'unpaid' }, listInvoices],
  ['invoices', { status: 'void' }, listInvoices],
])('after a random history, a search finds the %s listed by %j', ([table, filter, list]) => {
  const listed = everyId(list, filter);

  const found = SEARCHES.map((search) => everyId(list, { ...filter, search }));

  expect(found).toEqual(SEARCHES.map((search) => holdingWords(table, listed, search)));
});

test('after a random history, the entries are just those of today’s records', () => {
  expect(
    database.all('SELECT recordId AS id, words, tags FROM search_entries ORDER BY id'),
  ).toEqual(database.all('SELECT id, words, tags FROM search_sources ORDER BY id'));
});
