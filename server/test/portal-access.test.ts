import { randomUUID } from 'node:crypto';

import { addClient, draftInvoice, finalInvoice } from '@feenote/dev/testing/builders';
import { accepted, visitor } from '@feenote/dev/testing/people';
import { openPortal } from '@feenote/dev/testing/portal';
import { expect } from 'vitest';

import { test } from './portal-fixtures.ts';
import { CLIENT_ROUTES } from './routes/portal.ts';

const ABOUT_AN_INVOICE = CLIENT_ROUTES.filter((route) => route.includes('/invoices/'));
const FORMS = CLIENT_ROUTES.filter((route) => route.startsWith('POST'));

/** Calls a route at this portal's address, with its cookie and its form token. */
async function statusOf(route, { url, cookie, formToken }, invoice) {
  const [method, path] = route.replace('/portal/:clientId', '').split(' ');
  const form = new URLSearchParams({ formToken, id: randomUUID(), body: 'Hello' });
  const reply = await visitor(url, { cookie }).request({
    method,
    url: path.replace(':id', invoice.id),
    data: method === 'POST' ? form : undefined,
  });
  return reply.status;
}

test.for(CLIENT_ROUTES)('%s needs a session', async (route, { portal, invoice }) => {
  expect(await statusOf(route, { ...portal, cookie: '' }, invoice)).toBe(401);
});

test.for(FORMS)('%s needs this session’s form token', async (route, { admin, portal, invoice }) => {
  const { formToken } = await openPortal(admin, invoice.clientId);

  expect(await statusOf(route, { ...portal, formToken }, invoice)).toBe(403);
});

test.for(ABOUT_AN_INVOICE)('%s is a 404 for a draft', async (route, { admin, client, portal }) => {
  const draft = await draftInvoice(admin, { clientId: client.id });

  expect(await statusOf(route, portal, draft)).toBe(404);
});

test.for(ABOUT_AN_INVOICE)('%s is a 404 for another client’s', async (route, { admin, portal }) => {
  expect(await statusOf(route, portal, await finalInvoice(admin))).toBe(404);
});

test('one client’s session does not open another’s portal', async ({ admin, client, portal }) => {
  const other = await addClient(admin);
  const cookie = (await openPortal(admin, other.id)).cookie.replace(other.id, client.id);

  expect((await visitor(portal.url, { cookie }).get('')).status).toBe(401);
});

test.for([{ portalEnabled: false }, { email: 'new@norvik.example' }, { email: null }])(
  'a change to %j ends access for good',
  async (change, { admin, guest, client, portal, link }) => {
    await accepted(admin.patch(`/clients/${client.id}`, change));
    await accepted(admin.patch(`/clients/${client.id}`, { ...client, portalEnabled: true }));

    expect((await portal.get('')).status).toBe(401);
    expect((await guest.post(link)).status).toBe(404);
  },
);

test('a new address has no portal until it is invited', async ({ admin, client, portal }) => {
  await admin.patch(`/clients/${client.id}`, { email: 'new@norvik.example' });

  expect((await portal.submit('/link')).status).toBe(404);
});

test('saving a client with the same address keeps access', async ({ admin, client, portal }) => {
  await admin.patch(`/clients/${client.id}`, { name: 'Norvik AS', email: ' AP@norvik.example' });

  expect((await portal.get('')).status).toBe(200);
});

test('a session ends after 30 days, and offers a new link', async ({ server, portal }) => {
  server.clock.advanceDays(30.1);

  expect((await portal.get('')).data).toContain('Send me a new link');
});

test('signing out ends the session on the server', async ({ portal }) => {
  await portal.submit('/sign-out');

  expect((await portal.get('')).status).toBe(401);
});

test('the signed-out page names neither client nor address', async ({ guest, portal }) => {
  expect((await guest.get(portal.url)).data).not.toMatch(/norvik/i);
});

test('a form on another site cannot spend a link', async ({ guest, link }) => {
  const headers = { 'sec-fetch-site': 'cross-site' };

  expect((await guest.post(link, undefined, { headers })).status).toBe(403);
});

test('a page may run no script, and cannot be framed', async ({ portal }) => {
  const policy = (await portal.get('')).headers['content-security-policy'];

  expect(policy).toMatch(/default-src 'none'.*frame-ancestors 'none'/);
  expect(policy).not.toMatch(/script-src|unsafe/);
});
