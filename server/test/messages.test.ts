import { randomUUID } from 'node:crypto';

import { addClient } from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';
import { openPortal, writeAsClient, writeAsFirm } from '@feenote/dev/testing/portal';
import { LIMITS } from '@feenote/domain/limits';
import { expect } from 'vitest';

import { test } from './portal-fixtures.ts';

const unreadOf = async (admin) => (await accepted(admin.get('/messages/unread'))).unreadCount;
const inboxOf = async (admin) => (await accepted(admin.get('/messages'))).items;

async function threadOf(admin, client) {
  return (await accepted(admin.get(`/clients/${client.id}/messages`))).items;
}

test('a thread holds both sides, newest first', async ({ admin, client, portal }) => {
  await writeAsClient(portal, ' When is\r\nthe hearing? ');
  await writeAsFirm(admin, client.id, 'On Monday');

  expect(await threadOf(admin, client)).toMatchObject([
    { sender: 'firm', userId: admin.id, body: 'On Monday' },
    { sender: 'client', userId: null, body: 'When is\nthe hearing?' },
  ]);
});

test('the inbox has a row for each client, latest first', async ({ admin, client, portal }) => {
  const other = await addClient(admin);
  await writeAsClient(portal, 'First');
  await writeAsFirm(admin, other.id, 'Second');
  await writeAsClient(portal, 'Third');

  expect(await inboxOf(admin)).toMatchObject([
    { id: client.id, unreadCount: 2, lastMessage: { body: 'Third' } },
    { id: other.id, unreadCount: 0, lastMessage: { body: 'Second' } },
  ]);
});

test('the inbox pages past 50 clients', async ({ admin, client }) => {
  await writeAsFirm(admin, client.id, 'Oldest');
  const writeToAnother = async () => writeAsFirm(admin, (await addClient(admin)).id, 'Hello');
  await Promise.all(Array.from({ length: 50 }, writeToAnother));
  const { nextCursor } = await accepted(admin.get('/messages'));

  const { items } = await accepted(admin.get(`/messages?cursor=${nextCursor}`));
  expect(items).toMatchObject([{ id: client.id }]);
});

test('another firm sees none of it', async ({ otherFirm, portal }) => {
  await writeAsClient(portal, 'Hello');

  expect([await inboxOf(otherFirm.admin), await unreadOf(otherFirm.admin)]).toEqual([[], 0]);
});

test('another client sees none of it', async ({ admin, portal }) => {
  await writeAsClient(portal, 'In confidence');
  const other = await openPortal(admin, (await addClient(admin)).id);

  expect(await accepted(other.get('/messages'))).not.toContain('In confidence');
});

test('a message later than the one on the screen stays unread', async ({
  admin,
  client,
  portal,
}) => {
  await writeAsClient(portal, 'Seen');
  const [seen] = await threadOf(admin, client);
  await writeAsClient(portal, 'Not seen');
  await admin.post(`/clients/${client.id}/messages/read`, { upToId: seen.id });

  expect(await unreadOf(admin)).toBe(1);
});

test('the portal counts unread messages until they are opened', async ({
  admin,
  client,
  portal,
}) => {
  await writeAsFirm(admin, client.id, 'Hello');

  expect(await accepted(portal.get(''))).toContain('unread');
  await portal.get('/messages');
  expect(await accepted(portal.get(''))).not.toContain('unread');
});

test('a client’s own visit does not read their message for the firm', async ({ admin, portal }) => {
  await writeAsClient(portal, 'Hello');
  await portal.get('/messages');

  expect(await unreadOf(admin)).toBe(1);
});

test('a repeated call sends one message', async ({ admin, client }) => {
  const message = { id: randomUUID(), body: 'Hello' };
  const send = () => accepted(admin.post(`/clients/${client.id}/messages`, message));
  await Promise.all([send(), send()]);

  expect(await threadOf(admin, client)).toHaveLength(1);
});

test.for([
  ['unchanged', 'Hello', 1],
  ['reworded', 'Hello again', 2],
])(
  'a form sent again %s loses and doubles nothing',
  async ([, body, count], { admin, client, portal }) => {
    const id = randomUUID();
    await portal.submit('/messages', { id, body: 'Hello' });
    await portal.submit('/messages', { id, body });

    expect(await threadOf(admin, client)).toHaveLength(count);
  },
);

test('a blank message is refused', async ({ portal }) => {
  await expect(writeAsClient(portal, ' \n ')).rejects.toThrow('Write a message.');
});

test('an overlong message comes back whole, with the reason', async ({ portal }) => {
  const body = 'x'.repeat(LIMITS.description + 1);
  const { data } = await portal.submit('/messages', { id: randomUUID(), body });

  expect(data).toContain(`${body}</textarea>`);
  expect(data).toContain('Use at most 5,000 characters.');
});

test('a message written as the session ended is shown, to copy', async ({ server, portal }) => {
  server.clock.advanceDays(31);

  await expect(writeAsClient(portal, 'My long account')).rejects.toThrow('My long account');
});

test('a message sent from an out-of-date page is shown, to copy', async ({ portal }) => {
  const form = { formToken: 'earlier', id: randomUUID(), body: 'My long account' };
  expect(await portal.submit('/messages', form)).toMatchObject({
    status: 403,
    data: expect.stringContaining('My long account'),
  });
});

test('a client’s messages are limited by the hour', async ({ portal }) => {
  const write = () => writeAsClient(portal, 'Hello');
  await Promise.all(Array.from({ length: LIMITS.portalMessagesInHour }, write));

  await expect(write()).rejects.toThrow('answered 429');
});

test('a deleted client leaves the inbox', async ({ admin, client, portal }) => {
  await writeAsClient(portal, 'Hello');
  await accepted(admin.delete(`/clients/${client.id}`));

  expect(await inboxOf(admin)).toEqual([]);
});
