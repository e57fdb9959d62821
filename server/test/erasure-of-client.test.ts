import {
  addCase,
  addClient,
  finalInvoice,
  logTime,
  pay,
  today,
} from '@feenote/dev/testing/builders';
import { connectStripe, payOnline } from '@feenote/dev/testing/online-payments';
import { accepted } from '@feenote/dev/testing/people';
import { invite, mailTo, openPortal, writeAsClient } from '@feenote/dev/testing/portal';
import { plusDays } from '@feenote/domain/days';
import { expect } from 'vitest';

import { amountsPaidIn, problemsOf, withEachProvider } from './books-fixtures.ts';
import { ask, CONTACT, eraseClient, logRequest, tablesHolding, test } from './erasure-fixtures.ts';
import { pulledCopy } from './pulls.ts';

const outlookOf = (admin, client) => accepted(admin.get(`/clients/${client.id}/deletion`));
const answer = (admin, { id }, how) =>
  admin.post(`/deletion-requests/${id}/${how}`, { reason: 'The case is still in court.' });

test.for([
  ['2025-01-01', '2025-01-31'],
  ['2025-02-01', '2025-03-01'],
])('a request that came on %s is due on %s', async ([receivedOn, dueOn], { admin, client }) => {
  expect(await logRequest(admin, client, receivedOn)).toMatchObject({ dueOn, eraseOn: null });
});

test('a request cannot have come tomorrow', async ({ admin, client }) => {
  await expect(logRequest(admin, client, plusDays(today(), 1))).rejects.toThrow('answered 422');
});

test('admins are reminded until they answer', async ({ server, admin, client, subjectsTo }) => {
  const { dueOn } = await logRequest(admin, client);
  for (let day = -10; day <= 2; day += 1) {
    server.clock.moveTo(new Date(`${plusDays(dueOn, day)}T12:00`));
    await server.runJobs();
  }

  expect(await subjectsTo(admin)).toEqual([
    'Norvik Marine asked to be deleted',
    'Reminder: Norvik Marine asked to be deleted',
    'Reminder: Norvik Marine asked to be deleted',
    'Overdue: Norvik Marine asked to be deleted',
  ]);
});

test('the reason for declining is mailed, and not kept', async ({ server, admin, client }) => {
  await answer(admin, await logRequest(admin, client), 'decline');
  await server.runJobs();

  expect((await mailTo(server.url, client.email)).at(-1).text).toContain('still in court');
  expect(tablesHolding(server, 'still in court')).toEqual([]);
});

test.for([
  ['approve', 'approve', 200],
  ['decline', 'decline', 200],
  ['approve', 'decline', 409],
  ['decline', 'approve', 409],
])('%s and then %s is a %d', async ([first, second, status], { admin, client }) => {
  const request = await logRequest(admin, client);
  await answer(admin, request, first);

  expect((await answer(admin, request, second)).status).toBe(status);
});

test.for(['approve', 'decline'])(
  'an admin cannot %s a colleague’s request',
  async (how, { admin, timekeeper }) => {
    expect((await answer(admin, await ask(timekeeper), how)).status).toBe(409);
  },
);

test('a client who is owed an answer cannot just be deleted', async ({ admin, client }) => {
  await logRequest(admin, client);

  expect((await admin.delete(`/clients/${client.id}`)).data.code).toBe('has_deletion_request');
});

test('a client with no entries or invoices goes whole', async ({ server, admin, client }) => {
  const matter = await addCase(admin, { clientId: client.id });
  await eraseClient(admin, client);

  expect(tablesHolding(server, client.name)).toEqual([]);
  expect([await pulledCopy(admin, client), await pulledCopy(admin, matter)]).toEqual([null, null]);
});

test('one entry is enough to keep the records', async ({ admin, client }) => {
  await logTime(admin, { caseId: (await addCase(admin, { clientId: client.id })).id });

  expect((await outlookOf(admin, client)).keepsRecords).toBe(true);
});

test('a billed client keeps its name and balance', async ({ admin, client }) => {
  const { total } = await finalInvoice(admin, { clientId: client.id });
  await eraseClient(admin, client);

  const blanked = { ...client, email: null, phone: null, address: null, balance: total };
  expect(await accepted(admin.get(`/clients/${client.id}`))).toEqual(blanked);
});

test('messages and portal access go', async ({ server, admin, client, guest }) => {
  await finalInvoice(admin, { clientId: client.id });
  const portal = await openPortal(admin, client.id);
  const link = await invite(admin, client.id);
  await writeAsClient(portal, 'About my divorce');
  await eraseClient(admin, client);

  expect(tablesHolding(server, 'About my divorce')).toEqual([]);
  expect([(await portal.get('')).status, (await guest.get(link)).status]).toEqual([404, 404]);
});

test('a last mail confirms it', async ({ admin, client, subjectsTo }) => {
  await eraseClient(admin, client);

  expect(await subjectsTo(client)).toEqual(['Your data has been erased']);
});

test('the admin is told that Stripe holds a client who paid there', async ({ admin, client }) => {
  await connectStripe(admin);
  await payOnline(admin, await finalInvoice(admin, { clientId: client.id }));

  expect((await outlookOf(admin, client)).alsoHeldBy).toEqual(['Stripe']);
  expect((await outlookOf(admin, await addClient(admin))).alsoHeldBy).toEqual([]);
});

withEachProvider((booksTest) => {
  const test = booksTest.extend('client', async ({ admin, invoice, sync }) => {
    const client = await accepted(admin.patch(`/clients/${invoice.clientId}`, CONTACT));
    await sync();
    return client;
  });

  test('the admin is told that the books hold the client', async ({ admin, client }) => {
    const { alsoHeldBy } = await outlookOf(admin, client);

    expect(alsoHeldBy).toEqual([expect.stringMatching(/QuickBooks|Xero/)]);
  });

  test('no blanks reach the books, even after an edit', async ({
    admin,
    client,
    company,
    sync,
  }) => {
    await eraseClient(admin, client);
    await admin.patch(`/clients/${client.id}`, { code: 'GONE' });
    await sync();

    expect(company.customers()).toMatchObject([{ email: CONTACT.email }]);
  });

  test('new contact details reach the books again', async ({ admin, client, company, sync }) => {
    await eraseClient(admin, client);
    await admin.patch(`/clients/${client.id}`, { email: 'back@norvik.example' });
    await sync();

    expect(company.customers()).toMatchObject([{ email: 'back@norvik.example' }]);
  });

  test('an erased client’s payments still sync', async ({
    admin,
    client,
    invoice,
    company,
    sync,
  }) => {
    await eraseClient(admin, client);
    await pay(admin, invoice);
    await sync();

    expect(amountsPaidIn(company)).toEqual([invoice.total]);
  });

  test('a doubt about an erased client quotes no address', async ({
    server,
    admin,
    company,
    sync,
  }) => {
    company.addCustomer({ name: 'Acme LLC', email: 'home@acme.example' });
    const client = await addClient(admin, { ...CONTACT, name: 'Acme LLC' });
    await finalInvoice(admin, { clientId: client.id });
    await sync();
    await eraseClient(admin, client);
    await sync();

    expect(await problemsOf(admin)).toMatchObject([
      { reason: expect.stringContaining('same one') },
    ]);
    expect(tablesHolding(server, 'home@acme.example')).toEqual([]);
  });
});
