import { writeAsClient, writeAsFirm } from '@feenote/dev/testing/portal';
import { expect } from 'vitest';

import { test as portalTest } from './portal-fixtures.ts';

const test = portalTest.extend('noticesOf', ({ mailOf }) => async (person) => {
  return (await mailOf(person)).filter((mail) => mail.subject.startsWith('New message'));
});

test('an admin is told of a message, without its text', async ({ admin, portal, noticesOf }) => {
  await writeAsClient(portal, 'We would settle');

  expect(await noticesOf(admin)).toMatchObject([
    { subject: 'New message from Norvik Marine', text: expect.not.stringContaining('settle') },
  ]);
});

test('a timekeeper is not told', async ({ timekeeper, portal, noticesOf }) => {
  await writeAsClient(portal, 'Hello');

  expect(await noticesOf(timekeeper)).toEqual([]);
});

test('a client is told of a message, without its text', async ({ admin, client, noticesOf }) => {
  await admin.patch(`/clients/${client.id}`, { portalEnabled: true });
  await writeAsFirm(admin, client.id, 'They would settle');

  expect(await noticesOf(client)).toMatchObject([{ text: expect.not.stringContaining('settle') }]);
});

test('the link in a notice leads to the thread', async ({ admin, guest, client, noticesOf }) => {
  await admin.patch(`/clients/${client.id}`, { portalEnabled: true });
  await writeAsFirm(admin, client.id, 'Hello');
  const [{ link }] = await noticesOf(client);

  const { headers } = await guest.post(link, undefined, { maxRedirects: 0 });
  expect(headers.location).toBe(`/portal/${client.id}/messages#latest`);
});

test('a client whose portal is off is sent nothing', async ({ admin, client, mailOf }) => {
  await writeAsFirm(admin, client.id, 'Hello');

  expect(await mailOf(client)).toEqual([]);
});

test('a run of unread messages sends one notice', async ({ admin, portal, noticesOf }) => {
  for (const body of ['One', 'Two', 'Three']) await writeAsClient(portal, body);

  expect(await noticesOf(admin)).toHaveLength(1);
});

test('once they are read, the next sends another', async ({ admin, client, portal, noticesOf }) => {
  await writeAsFirm(admin, client.id, 'One');
  await portal.get('/messages');
  await writeAsFirm(admin, client.id, 'Two');

  expect(await noticesOf(client)).toHaveLength(2);
});

test('a day after an unheeded notice, the next message sends another', async ({
  server,
  admin,
  portal,
  noticesOf,
}) => {
  await writeAsClient(portal, 'One');
  server.clock.advanceDays(1.1);
  await writeAsClient(portal, 'Two');

  expect(await noticesOf(admin)).toHaveLength(2);
});
