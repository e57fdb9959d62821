import { finalInvoice } from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';
import { expect } from 'vitest';

import { test } from './portal-fixtures.ts';

const requestsOf = async (admin) => (await accepted(admin.get('/deletion-requests'))).items;

test('a billed client is told that their invoices stay', async ({ admin, client, portal }) => {
  await finalInvoice(admin, { clientId: client.id });

  expect(await accepted(portal.get('/data/deletion'))).toMatch(/What is kept.*Issued invoices/);
});

test('a client with no billing records is told of nothing kept', async ({ portal }) => {
  expect(await accepted(portal.get('/data/deletion'))).not.toContain('What is kept');
});

test('asking twice gives the admins one request', async ({ admin, client, portal }) => {
  await portal.submit('/data/deletion');
  await portal.submit('/data/deletion');

  expect(await requestsOf(admin)).toMatchObject([{ subjectId: client.id, status: 'received' }]);
});

test('the tab shows an open request', async ({ portal }) => {
  await portal.submit('/data/deletion');

  expect(await accepted(portal.get('/data'))).toContain('Your request is with the firm');
});

test('withdrawing cancels the request, and is safe to repeat', async ({ admin, portal }) => {
  await portal.submit('/data/deletion');
  await portal.submit('/data/withdrawal');

  expect((await portal.submit('/data/withdrawal')).status).toBe(303);
  expect(await requestsOf(admin)).toMatchObject([{ status: 'cancelled' }]);
});

test('the tab says that the firm declined', async ({ admin, portal }) => {
  await portal.submit('/data/deletion');
  const [{ id }] = await requestsOf(admin);
  await admin.post(`/deletion-requests/${id}/decline`, { reason: 'The case is still open.' });

  expect(await accepted(portal.get('/data'))).toContain('The firm declined your request');
});
