import { searchable, searchWords } from '@feenote/domain/search';
import { range } from 'es-toolkit';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { listCaseBasics } from '../src/cases/queries.ts';
import { addCase } from '../src/cases/save-case.ts';
import { addClient } from '../src/clients/save-client.ts';
import { openDatabase } from '../src/database/database.ts';
import { insertFirm } from '../src/firm/queries.ts';
import { finalizeInvoice } from '../src/invoices/finalize-invoice.ts';
import { listInvoices } from '../src/invoices/list-queries.ts';
import { addDraft } from '../src/invoices/save-draft.ts';

// A search takes another way once more than 300 clients match.
const CLIENT_COUNT = 350;
const SEARCHES = ['e', 'norvik', 'inv-', 'e inv-', 'lease', '7', 'okafor 2', 'inv-12', 'quill'];
const DAYS = { periodStart: '2026-01-01', periodEnd: '2026-01-01', dueDate: '2026-12-31' };

const firm = { database: openDatabase(':memory:'), firmId: 'firm', clock: () => new Date() };

/** Ten clients are billed a day. The last day's invoices stay drafts. */
function addBilledClient(index) {
  const context = { ...firm, clock: () => new Date(Date.UTC(2026, 0, 1 + index / 10, index % 3)) };
  const name = `${index % 25 === 0 ? 'Okafor' : 'Norvik Marine'} #${index}`;
  const client = addClient(context, { name, code: `#${index}` });
  const matter = { title: 'Lease', matterNo: `M${index * 3}`, billingType: 'flat', flatFee: 100 };
  const { id: caseId } = addCase(context, { ...matter, clientId: client.id });
  const { id } = addDraft(context, { ...DAYS, caseId, timeEntryIds: [], expenseIds: [] });
  if (index < CLIENT_COUNT - 10) finalizeInvoice(context, id);
}

function everyPage(list, query) {
  const { items, nextCursor } = list(firm, query);
  return nextCursor ? [...items, ...everyPage(list, { ...query, cursor: nextCursor })] : items;
}

function holdsWords(texts, search) {
  return searchWords(search).every((word) => searchable(...texts).includes(word));
}

beforeAll(() => {
  insertFirm(firm, { name: 'Tate', currency: 'USD', timeZone: 'UTC' });
  range(CLIENT_COUNT).forEach(addBilledClient);
});

afterAll(() => firm.database.close());

test.for(SEARCHES)('%j finds every case that holds it, in order', (search) => {
  const expected = everyPage(listCaseBasics, {}).filter(({ title, matterNo, clientName }) =>
    holdsWords([title, matterNo, clientName], search),
  );

  expect(everyPage(listCaseBasics, { search })).toEqual(expected);
});

test.for([
  ...SEARCHES.map((search) => ({ search })),
  { search: 'norvik', status: 'draft' },
  { search: 'okafor', status: 'unpaid' },
])('%j finds every invoice that holds it, in order', ({ search, status }) => {
  const expected = everyPage(listInvoices, { status }).filter(({ number, clientName }) =>
    holdsWords([number, clientName], search),
  );

  expect(everyPage(listInvoices, { search, status })).toEqual(expected);
});
