import { addCase, addClient, draftInvoice, finalInvoice, pay } from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';
import { range } from 'es-toolkit';
import { expect } from 'vitest';

import { test } from './fixtures.ts';
import { addUser } from '../src/accounts/add-user.ts';

async function idsOnEveryPage(admin, path, cursor) {
  const { items, nextCursor } = await accepted(admin.get(path, { params: { cursor } }));
  const later = nextCursor ? await idsOnEveryPage(admin, path, nextCursor) : [];
  return [...items.map((item) => item.id), ...later];
}

const ADD_TO_LIST = {
  clients: (admin) => addClient(admin),
  cases: (admin, { clientId }) => addCase(admin, { clientId }),
  invoices: (admin, { caseId }) => draftInvoice(admin, { caseId }),
  payments: (admin, invoice) => pay(admin, invoice, { amount: 1 }),
  activity: (admin) => addClient(admin),
};

test.for(Object.keys(ADD_TO_LIST))(
  'the pages of /%s hold each record once',
  async (table, { server, admin }) => {
    const invoice = await finalInvoice(admin);
    await Promise.all(range(51).map(() => ADD_TO_LIST[table](admin, invoice)));
    const stored = server.parts.database.all(`SELECT id FROM ${table} ORDER BY id`);

    expect((await idsOnEveryPage(admin, `/${table}`)).sort()).toEqual(stored.map((row) => row.id));
  },
);

test('the pages of /users hold each namesake once', async ({ server, admin, timekeeper }) => {
  const context = { ...server.parts, firmId: admin.firmId };
  const hired = range(51).map((index) =>
    addUser(context, { ...timekeeper, email: `${index}@firm.example` }),
  );

  const ids = [admin, timekeeper, ...hired].map((user) => user.id);
  expect(await idsOnEveryPage(admin, '/users')).toEqual(ids);
});

test('a list that just fills a page has no next one', async ({ admin }) => {
  await Promise.all(range(50).map(() => addClient(admin)));

  expect((await accepted(admin.get('/clients'))).nextCursor).toBeNull();
});

test('refuses a cursor that it did not give', async ({ admin }) => {
  expect((await admin.get('/clients?cursor=page2')).status).toBe(400);
});
