import { addClient } from '@feenote/dev/testing/builders';
import { askForLink, deletionLinks, newDeletionLink } from '@feenote/dev/testing/deletion-page';
import { expect } from 'vitest';

import { test } from './deletion-page-fixtures.ts';
import { LINKED_ROUTES } from './routes/exports.ts';

async function statusesOf(server, emails) {
  const replies = await Promise.all(emails.map((email) => askForLink(server.url, email)));
  return replies.map(({ status }) => status).sort();
}

test('a known and an unknown address get the same page', async ({ server, admin, stranger }) => {
  const known = await askForLink(server.url, admin.email);

  expect(await askForLink(server.url, stranger)).toMatchObject({ status: 200, data: known.data });
});

test('an unknown address is sent nothing', async ({ server, stranger }) => {
  expect(await newDeletionLink(server.url, stranger)).toBeUndefined();
});

test('an address is found whatever its case and stray spaces', async ({ server, admin }) => {
  await askForLink(server.url, ` ${admin.email.toUpperCase()} `);

  expect(await deletionLinks(server.url, admin.email)).toHaveLength(1);
});

test('a mistyped address stays in the form, with the cause', async ({ server }) => {
  const { data } = await askForLink(server.url, 'dana.example');

  expect(data).toMatch(/value="dana.example".*Enter an e-mail address/);
});

test('known and unknown addresses alike get five asks an hour', async ({
  server,
  admin,
  stranger,
}) => {
  for (const email of [admin.email, stranger]) {
    const spellings = [...Array(5).fill(email), email.toUpperCase()];
    expect(await statusesOf(server, spellings)).toEqual([200, 200, 200, 200, 200, 429]);
  }
});

test('one network gets thirty asks an hour', async ({ server, stranger }) => {
  const emails = Array.from({ length: 31 }, (_, index) => `${index}${stranger}`);

  expect((await statusesOf(server, emails)).slice(-2)).toEqual([200, 429]);
});

test('an address gets one mail from each firm whose client it is', async ({
  server,
  admin,
  otherFirm,
  client,
}) => {
  await addClient(admin, { email: client.email });
  await addClient(otherFirm.admin, { email: client.email });
  await askForLink(server.url, client.email);

  expect(await deletionLinks(server.url, client.email)).toHaveLength(2);
});

test.for(LINKED_ROUTES)('%s needs a mailed link', async (route, { guest, client }) => {
  const [method, url] = route.replace(':id', client.id).split(' ');

  expect((await guest.request({ method, url })).status).toBe(410);
});

test('after an hour a link offers to start again', async ({ server, timekeeper, guest }) => {
  const link = await newDeletionLink(server.url, timekeeper.email);
  server.clock.advanceDays(1.01 / 24);

  expect(await guest.get(link)).toMatchObject({
    status: 410,
    data: expect.stringContaining('Start again'),
  });
});

test('a new password ends a link', async ({ server, timekeeper, guest }) => {
  const link = await newDeletionLink(server.url, timekeeper.email);
  server.parts.database.run(`UPDATE users SET passwordHash = 'another'`);

  expect((await guest.post(link)).status).toBe(410);
});

test('a new address ends a client’s link', async ({ server, admin, client, guest }) => {
  const link = await newDeletionLink(server.url, client.email);
  await admin.patch(`/clients/${client.id}`, { email: 'new@norvik.example' });

  expect((await guest.post(link)).status).toBe(410);
});

test('a client’s link does not serve a client at another address', async ({
  server,
  admin,
  client,
  guest,
}) => {
  const other = await addClient(admin, { email: 'other@norvik.example' });
  const link = await newDeletionLink(server.url, client.email);

  expect((await guest.get(link.replace(client.id, other.id))).status).toBe(410);
});

test('a deletion link’s token does not open the firm’s export link', async ({
  server,
  admin,
  guest,
}) => {
  const { search } = new URL(await newDeletionLink(server.url, admin.email));

  expect((await guest.get(`/firm-export${search}`)).status).toBe(410);
});
