import {
  addCase,
  addClient,
  addExpense,
  addFlatCase,
  addReceipt,
  draftInvoice,
  finalInvoice,
  logTime,
  newTime,
  pay,
} from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';
import { writeAsClient, writeAsFirm } from '@feenote/dev/testing/portal';
import { expect } from 'vitest';

import { test } from './portal-fixtures.ts';
import { readZip } from './read-zip.ts';

const ownExport = (person) => readZip(person, '/me/export');
const clientExport = (admin, { id }) => readZip(admin, `/clients/${id}/export`);

test('a person’s export holds their account and their work', async ({ timekeeper, caseId }) => {
  const description = 'Zoë’s "brief" \\ 契約\nsecond line';
  await logTime(timekeeper, { caseId, description });

  expect(await ownExport(timekeeper)).toMatchObject({
    'account.json': { email: timekeeper.email, firm: { currency: 'USD' } },
    'time_entries.json': [{ description, billable: true, caseTitle: 'Lease dispute' }],
    'expenses.json': [],
  });
});

test('an exported expense names its receipt’s file', async ({ timekeeper, caseId }) => {
  const { receiptUrl } = await addReceipt(timekeeper, await addExpense(timekeeper, { caseId }));
  const photo = await accepted(timekeeper.get(receiptUrl, { responseType: 'arraybuffer' }));
  const files = await ownExport(timekeeper);

  expect(files[files['expenses.json'][0].receipt]).toEqual(photo);
});

test('a long list is exported whole, each record once', async ({ timekeeper, caseId }) => {
  const pushes = [500, 500, 1].map((length) => Array.from({ length }, () => newTime({ caseId })));
  for (const changes of pushes) await timekeeper.post('/sync', { changes });
  const entries = (await ownExport(timekeeper))['time_entries.json'];

  expect(entries.map(({ id }) => id)).toEqual(pushes.flat().map(({ id }) => id));
});

test('a person’s export has no colleague’s work, receipt or rate', async ({
  admin,
  timekeeper,
}) => {
  const before = await ownExport(timekeeper);
  const { id: caseId } = await addCase(admin, { rates: [{ userId: admin.id, rate: 100 }] });
  await logTime(admin, { caseId });
  await addReceipt(admin, await addExpense(admin, { caseId }));

  expect(await ownExport(timekeeper)).toEqual(before);
});

test('an admin’s export has the messages that they wrote', async ({ admin, client, portal }) => {
  await writeAsClient(portal, 'When?');
  await writeAsFirm(admin, client.id, 'Monday.');

  expect((await ownExport(admin))['messages.json']).toMatchObject([{ body: 'Monday.' }]);
});

test('a former admin’s export has no invoice or message', async ({ server, admin, invoice }) => {
  await writeAsFirm(admin, invoice.clientId, 'Monday.');
  server.parts.database.run(`UPDATE users SET role = 'timekeeper'`);

  expect(JSON.stringify(await ownExport(admin))).not.toMatch(/"invoice"|"message"|Monday/);
});

test('a client’s export holds their details, invoices and messages', async ({
  admin,
  client,
  invoice,
}) => {
  await pay(admin, invoice, { amount: 5_000 });
  await writeAsFirm(admin, client.id, 'Thank you.');

  expect(await clientExport(admin, client)).toMatchObject({
    'client.json': { name: client.name, email: client.email },
    'invoices.json': [
      {
        number: invoice.number,
        particulars: { client: { name: client.name } },
        lines: [{ amount: 19_800 }],
        payments: [{ amount: 5_000 }],
      },
    ],
    'messages.json': [{ sender: 'firm', body: 'Thank you.' }],
  });
});

test('a client’s export has no draft or unbilled work', async ({ admin, client }) => {
  const before = await clientExport(admin, client);
  await draftInvoice(admin, { clientId: client.id });

  expect(await clientExport(admin, client)).toEqual(before);
});

test('a client’s export has nothing of another client', async ({ admin, client }) => {
  const before = await clientExport(admin, client);
  const other = await addClient(admin);
  await finalInvoice(admin, { clientId: other.id });
  await writeAsFirm(admin, other.id, 'Hello');

  expect(await clientExport(admin, client)).toEqual(before);
});

test('a client’s export leaves out the hours that their invoice hid', async ({ admin, client }) => {
  const { id: caseId } = await addFlatCase(admin, { clientId: client.id });
  await logTime(admin, { caseId });
  await finalInvoice(admin, { caseId, showHours: false });
  const [{ lines }] = (await clientExport(admin, client))['invoices.json'];

  expect(lines.map((line) => line.kind)).toEqual(['flat']);
});

test('the client downloads what the admin does', async ({ admin, client, portal }) => {
  await finalInvoice(admin, { clientId: client.id });

  expect(await readZip(portal, '/data/export')).toEqual(await clientExport(admin, client));
});
