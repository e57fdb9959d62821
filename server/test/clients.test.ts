import {
  addCase,
  addClient,
  draftInvoice,
  finalInvoice,
  logTime,
  pay,
} from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';
import { expect } from 'vitest';

import { test } from './fixtures.ts';

test('cleans what was typed', async ({ admin }) => {
  const client = await addClient(admin, {
    name: ' Norvik  AS ',
    email: 'AP@Norvik.example ',
    phone: '',
  });

  expect(client).toMatchObject({ name: 'Norvik AS', email: 'ap@norvik.example', phone: null });
});

test('names each field at fault', async ({ admin }) => {
  const reply = await admin.post('/clients', { name: ' ', code: '', email: 'norvik' });

  expect(reply.status).toBe(400);
  expect(Object.keys(reply.data.fields)).toEqual(['name', 'code', 'email']);
});

test('refuses a code that is taken, in any letter case', async ({ admin }) => {
  await addClient(admin, { code: 'NOR' });
  const reply = await admin.post('/clients', { name: 'Norton', code: 'nor' });

  expect(reply.data.fields).toEqual({ code: 'Another client already has this code.' });
});

test('two firms can use one code', async ({ admin, otherFirm }) => {
  await addClient(otherFirm.admin, { code: 'NOR' });

  expect((await addClient(admin, { code: 'NOR' })).code).toBe('NOR');
});

test('a repeated create returns the first client', async ({ admin }) => {
  const first = await addClient(admin);

  expect(await addClient(admin, { id: first.id, name: 'Another' })).toEqual(first);
});

test('an edit keeps the fields that it leaves out', async ({ admin }) => {
  const client = await addClient(admin, { phone: '555 0100' });
  await admin.patch(`/clients/${client.id}`, { name: 'Norvik AS' });

  expect(await accepted(admin.get(`/clients/${client.id}`))).toEqual({
    ...client,
    name: 'Norvik AS',
  });
});

test('the balance leaves out payments, drafts and void invoices', async ({ admin }) => {
  const invoice = await finalInvoice(admin, { total: 19_800 });
  const { clientId } = invoice;
  await pay(admin, invoice, { amount: 10_000 });
  await draftInvoice(admin, { clientId });
  await admin.post(`/invoices/${(await finalInvoice(admin, { clientId })).id}/void`);

  expect((await accepted(admin.get(`/clients/${clientId}`))).balance).toBe(9_800);
});

test('deleting a client takes its empty cases with it', async ({ admin }) => {
  const matter = await addCase(admin);
  await admin.delete(`/clients/${matter.clientId}`);

  expect((await admin.get(`/clients/${matter.clientId}`)).status).toBe(404);
  expect((await admin.get(`/cases/${matter.id}`)).status).toBe(404);
});

test('refuses to delete a client with entries', async ({ admin, matter }) => {
  await logTime(admin, { caseId: matter.id, billable: false });
  const reply = await admin.delete(`/clients/${matter.clientId}`);

  expect(reply).toMatchObject({ status: 409, data: { code: 'has_entries' } });
});

test('refuses to delete a client with invoices', async ({ admin }) => {
  const { clientId } = await finalInvoice(admin);
  const reply = await admin.delete(`/clients/${clientId}`);

  expect(reply).toMatchObject({ status: 409, data: { code: 'has_invoices' } });
});
