import { addCase, addClient, draftInvoice, finalInvoice, pay } from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';
import { range } from 'es-toolkit';
import { expect } from 'vitest';

import { tablesHolding } from './erasure-fixtures.ts';
import { test } from './fixtures.ts';

const find = async (admin, path, search) =>
  (await accepted(admin.get(path, { params: { search } }))).items;

test.for(['muller', ' MÜLL ', 'bau müller', 'mb-7'])(
  '%j finds Müller Bau',
  async (search, { admin }) => {
    const client = await addClient(admin, { name: 'Müller Bau', code: 'MB-7' });
    await addClient(admin);

    expect(await find(admin, '/clients', search)).toEqual([client]);
  },
);

test.for(['%', '_', '"', "' OR 1=1 --", '\\'])(
  '%j is searched as text',
  async (search, { admin }) => {
    await addClient(admin);

    expect(await find(admin, '/clients', search)).toEqual([]);
  },
);

test.for(['*', '"', 'a OR z', 'NEAR(a e)', '^le', 'terms:le', '-z'])(
  '%j is no operator in a search of cases',
  async (search, { admin }) => {
    await addCase(admin);

    expect(await find(admin, '/cases', search)).toEqual([]);
  },
);

test.for(['"a"', '&', "o'b", '(50%)', 'a\\b', '𠮷', '田商', '𠮷田商事'])(
  '%j finds the case whose title holds it',
  async (search, { admin }) => {
    const { id } = await addCase(admin, { title: `"A" & O’Brien (50%) a\\b 𠮷田商事` });
    await addCase(admin);

    expect(await find(admin, '/cases', search)).toMatchObject([{ id }]);
  },
);

test('does not find a word whose parts stand apart', async ({ admin }) => {
  await addCase(admin, { title: 'Pet in a car' });

  expect(await find(admin, '/cases', 'carpet')).toEqual([]);
});

test.for([' ', '\u0301'])(
  'a search of %j, with no word, lists all',
  async (search, { admin, matter }) => {
    expect(await find(admin, '/cases', search)).toEqual([matter]);
  },
);

test('takes as many words as fit in a search', async ({ admin, matter }) => {
  expect(await find(admin, '/cases', 'e '.repeat(100))).toEqual([matter]);
});

test('sorts clients without regard to case or accents', async ({ admin }) => {
  for (const name of ['Zane', 'Émile', 'de Vries']) await addClient(admin, { name });

  expect((await find(admin, '/clients')).map((client) => client.name)).toEqual([
    'de Vries',
    'Émile',
    'Zane',
  ]);
});

test('finds a case by words of its title and its client', async ({ admin, matter }) => {
  await addCase(admin, { clientId: matter.clientId, title: 'Will' });
  await addCase(admin, { clientId: (await addClient(admin, { name: 'Okafor' })).id });

  expect(await find(admin, '/cases', 'norvik lease')).toEqual([matter]);
});

test('finds a case by its new title', async ({ admin, caseId }) => {
  await admin.patch(`/cases/${caseId}`, { title: 'Appeal' });

  expect(await find(admin, '/cases', 'appeal')).toMatchObject([{ id: caseId }]);
});

test('finds a case that has moved to another client', async ({ admin, caseId }) => {
  await admin.patch(`/cases/${caseId}`, { clientId: (await addClient(admin)).id });

  expect(await find(admin, '/cases', 'lease')).toMatchObject([{ id: caseId }]);
});

test('keeps no word of a deleted case', async ({ server, admin, caseId }) => {
  await admin.delete(`/cases/${caseId}`);

  expect(tablesHolding(server, 'lease dispute')).toEqual([]);
});

test('finds an invoice by a number that has an accent', async ({ admin }) => {
  await finalInvoice(admin);
  await admin.patch('/firm', { invoicePrefix: 'RÉF-' });
  const { id } = await finalInvoice(admin);

  expect(await find(admin, '/invoices', 'réf-2')).toMatchObject([{ id }]);
});

test('finds a draft by its client’s present name', async ({ admin }) => {
  const { id, clientId } = await draftInvoice(admin);
  await draftInvoice(admin);
  await admin.patch(`/clients/${clientId}`, { name: 'Okafor' });

  expect(await find(admin, '/invoices', 'okafor')).toMatchObject([{ id }]);
});

test('searches among one client’s cases', async ({ admin, matter }) => {
  await addCase(admin);

  expect(await find(admin, `/cases?clientId=${matter.clientId}`, 'lease')).toEqual([matter]);
});

test.for(['clientId', 'caseId'])(
  'searches among the invoices of one %s',
  async (key, { admin }) => {
    const invoice = await finalInvoice(admin);
    await finalInvoice(admin);

    const found = await find(admin, `/invoices?${key}=${invoice[key]}`, 'inv');

    expect(found).toMatchObject([{ id: invoice.id }]);
  },
);

test('finds an invoice under the status that a payment gave it', async ({ admin }) => {
  const invoice = await finalInvoice(admin);
  await finalInvoice(admin);
  await pay(admin, invoice, { amount: 1 });

  const found = await find(admin, '/invoices?status=partially_paid', 'inv');

  expect(found).toMatchObject([{ id: invoice.id }]);
});

test('finds an invoice that holds an excess', async ({ admin }) => {
  const invoice = await finalInvoice(admin);
  await pay(admin, invoice, { amount: 1 });
  await pay(admin, await finalInvoice(admin));
  await admin.post(`/invoices/${invoice.id}/void`);

  expect(await find(admin, '/invoices?status=excess', 'inv')).toMatchObject([{ id: invoice.id }]);
});

test('answers a search that spells out to hundreds of words', async ({ admin }) => {
  expect(await find(admin, '/cases', '\ufdfa'.repeat(200))).toEqual([]);
});

test.for([
  ['finds', 'appeal', 1],
  ['leaves out', 'zoning', 0],
])('%s “%s” in a title that spells out past 700 letters', async ([, word, count], { admin }) => {
  await addCase(admin, { title: `Appeal ${'\ufdfa'.repeat(40)} zoning` });

  expect(await find(admin, '/cases', word)).toHaveLength(count);
});

test('a short first page is followed by the rest', async ({ admin, matter }) => {
  await Promise.all(range(40).map(() => addCase(admin, { clientId: matter.clientId })));

  const { items, nextCursor: cursor } = await accepted(admin.get('/cases?search=lease'));
  const rest = await accepted(admin.get('/cases?search=lease', { params: { cursor } }));

  expect([items.length, rest.items.length]).toEqual([15, 26]);
});

test.for([
  ['a list', 'a search', {}, { search: 'lease' }],
  ['a search', 'a list', { search: 'lease' }, {}],
])('the cursor of %s is refused in %s', async ([, , first, second], { admin, matter }) => {
  await Promise.all(range(50).map(() => addCase(admin, { clientId: matter.clientId })));
  const { nextCursor: cursor } = await accepted(admin.get('/cases', { params: first }));

  const reply = await admin.get('/cases', { params: { ...second, cursor } });

  expect(reply).toMatchObject({ status: 400, data: { message: 'That cursor is not valid.' } });
});
