import { addClient } from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';
import { enterPortal } from '@feenote/dev/testing/portal';
import { LIMITS } from '@feenote/domain/limits';
import { expect } from 'vitest';

import { test } from './portal-fixtures.ts';
import { buildApp } from '../src/app.ts';

const askForLink = (guest, client) => guest.post(`/portal/${client.id}/link`);

test('an invite mails the link that it answers with', async ({ client, link, mailOf }) => {
  expect(await mailOf(client)).toMatchObject([{ link }]);
});

test('an invite turns the portal on', async ({ admin, client }) => {
  await admin.post(`/clients/${client.id}/portal-invite`);

  expect(client.portalEnabled).toBe(false);
  expect((await accepted(admin.get(`/clients/${client.id}`))).portalEnabled).toBe(true);
});

test('a client with no e-mail address cannot be invited', async ({ admin }) => {
  const reply = await admin.post(`/clients/${(await addClient(admin)).id}/portal-invite`);

  expect(reply).toMatchObject({ status: 422, data: { fields: { email: expect.any(String) } } });
});

test('a mail scanner’s visits do not spend the link', async ({ guest, link }) => {
  await Promise.all([guest.head(link), guest.head(link), guest.get(link), guest.get(link)]);
  const portal = await enterPortal(link);

  expect(await accepted(portal.get(''))).toContain('Your balance');
});

test('a spent link signs nobody in, and offers a fresh one', async ({ guest, link }) => {
  await enterPortal(link);
  const reply = await guest.post(link);

  expect(reply.headers['set-cookie']).toBeUndefined();
  expect(reply).toMatchObject({ status: 410, data: expect.stringContaining('Send me a new link') });
});

test('a link expires after a week', async ({ server, guest, link }) => {
  server.clock.advanceDays(7.1);

  expect((await guest.post(link)).data).toContain('This link has expired');
});

test('a spent link still leads its own browser to the portal', async ({ link }) => {
  const portal = await enterPortal(link);

  expect((await portal.get(link)).headers.location).toBe(new URL(portal.url).pathname);
});

test('a fresh link comes by mail alone, and works', async ({ guest, client, portal, mailOf }) => {
  const page = await accepted(askForLink(guest, client));
  const [, { link }] = await mailOf(client);

  expect(page).not.toContain('/invite/');
  expect((await enterPortal(link)).url).toBe(portal.url);
});

test('fresh links are limited by the hour', async ({ server, admin, guest, client }) => {
  await admin.patch(`/clients/${client.id}`, { portalEnabled: true });
  for (let sent = 0; sent < LIMITS.portalLinksInHour; sent++) {
    await accepted(askForLink(guest, client));
  }

  expect((await askForLink(guest, client)).status).toBe(429);
  server.clock.advanceDays(1 / 24);
  expect((await askForLink(guest, client)).status).toBe(200);
});

test('a client who was never invited cannot ask for a link', async ({ guest, client }) => {
  expect((await askForLink(guest, client)).status).toBe(404);
});

test('the invite’s page offers to open in the app', async ({ guest, link }) => {
  expect(await accepted(guest.get(link))).toContain(`href="feenote:/${new URL(link).pathname}"`);
});

test('a mangled link gets a page that says what to do', async ({ guest, link }) => {
  expect((await guest.get(`${link}/a/b`)).data).toContain('Ask the firm for a new one.');
});

test('a browser at the bare address is told how to find its portal', async ({ guest }) => {
  expect(await guest.get('/', { headers: { accept: 'text/html' } })).toMatchObject({
    status: 404,
    data: expect.stringContaining('Clients open their portal from a link'),
  });
});

test('the database holds neither the link’s token nor the cookie’s', async ({ server, link }) => {
  const { cookie } = await enterPortal(link);
  const stored = ['portal_links', 'portal_sessions'].flatMap((table) =>
    Object.values(server.parts.database.one(`SELECT * FROM ${table}`)),
  );

  expect(stored).not.toContain(link.split('/').at(-1));
  expect(stored).not.toContain(cookie.split('=').at(-1));
});

test('over HTTPS the cookie is secure, and hidden from scripts', async ({ server, link }) => {
  const parts = { ...server.parts, publicUrl: 'https://billing.example' };
  const reply = await buildApp(parts, { level: 'silent' }).inject().post(new URL(link).pathname);

  expect(reply.cookies).toMatchObject([
    { name: expect.stringMatching(/^__Host-/), secure: true, httpOnly: true, sameSite: 'Lax' },
  ]);
});

test('the app can learn where the portal may lead', async ({ server, guest }) => {
  const { origins } = await accepted(guest.get('/portal/origins'));

  expect(new Set(origins)).toEqual(new Set([server.url, server.parts.stripe.checkoutOrigin]));
});
