import { addClient } from '@feenote/dev/testing/builders';
import { newDeletionLink } from '@feenote/dev/testing/deletion-page';
import { accepted } from '@feenote/dev/testing/people';
import { expect } from 'vitest';

import { test as pageTest } from './deletion-page-fixtures.ts';
import { readZip } from './read-zip.ts';

const test = pageTest.extend('follow', ({ server, guest }) => async ({ email }) => {
  const link = await newDeletionLink(server.url, email);
  const urlOf = (step) => link.replace('/confirm?', `/${step}?`);
  return {
    read: () => accepted(guest.get(link)),
    press: (step) => guest.post(urlOf(step)),
    download: (step) => readZip(guest, urlOf(step)),
  };
});

const requestsOn = ({ parts }) => parts.database.all('SELECT * FROM deletion_requests');

function change({ parts }, { id }, assignment) {
  parts.database.run(`UPDATE users SET ${assignment} WHERE id = :id`, { id });
}

test('opening the link neither confirms nor spends it', async ({ server, timekeeper, follow }) => {
  const page = await follow(timekeeper);
  await page.read();

  expect(requestsOn(server)).toEqual([]);
  expect((await page.press('confirm')).data).toContain('Request received');
});

test.for([
  ['an active', 'active = 1'],
  ['a deactivated', 'active = 0'],
  ['a never-activated', 'passwordHash = NULL'],
])(
  '%s user is erased a week after confirming',
  async ([, state], { server, timekeeper, follow }) => {
    change(server, timekeeper, state);
    await (await follow(timekeeper)).press('confirm');
    server.clock.advanceDays(8);
    await server.runJobs();

    expect(server.parts.database.all('SELECT email FROM users')).not.toContainEqual({
      email: timekeeper.email,
    });
  },
);

test('a later link cancels the request', async ({ server, timekeeper, follow }) => {
  await (await follow(timekeeper)).press('confirm');
  server.clock.advanceDays(3);
  await (await follow(timekeeper)).press('cancel');

  expect(requestsOn(server)).toMatchObject([{ status: 'cancelled' }]);
});

test('a deactivated user downloads their account, and nothing of clients', async ({
  server,
  timekeeper,
  follow,
}) => {
  change(server, timekeeper, 'active = 0');
  const files = await (await follow(timekeeper)).download('export');

  expect(Object.keys(files)).toEqual(['account.json']);
});

test('a locked-out sole admin is offered a way back in', async ({ admin, guest, follow }) => {
  const [, path] = /href="([^"]+)"[^>]*>Recover access/.exec(await (await follow(admin)).read());

  expect((await guest.get(path)).status).toBe(200);
});

test('a locked-out sole admin downloads the firm', async ({ admin, client, follow }) => {
  const files = await (await follow(admin)).download('firm-export');

  expect(files['clients.json']).toMatchObject([{ id: client.id }]);
});

test('a locked-out sole admin closes the firm', async ({ server, admin, follow }) => {
  await (await follow(admin)).press('close-firm');
  server.clock.advanceDays(8);
  // One round shuts the firm, and the next empties it.
  await server.runJobs();
  await server.runJobs();

  expect(server.parts.database.all('SELECT id FROM firms')).toEqual([]);
});

test('a sole admin cannot leave the firm without one', async ({ server, admin, follow }) => {
  await (await follow(admin)).press('confirm');

  expect(requestsOn(server)).toEqual([]);
});

test('an admin calls the closing off', async ({ server, admin, follow }) => {
  const page = await follow(admin);
  await page.press('close-firm');
  await page.press('keep-firm');

  expect(requestsOn(server)).toMatchObject([{ kind: 'firm', status: 'cancelled' }]);
});

test('one of two admins cannot close the firm here', async ({
  server,
  admin,
  timekeeper,
  follow,
}) => {
  change(server, timekeeper, `role = 'admin'`);

  expect((await (await follow(admin)).press('close-firm')).status).toBe(403);
});

test.for([
  ['a timekeeper', `role = 'timekeeper'`],
  ['a deactivated admin', `role = 'admin', active = 0`],
])('%s cannot act for the firm', async ([, state], { server, timekeeper, follow }) => {
  change(server, timekeeper, state);
  const page = await follow(timekeeper);

  expect((await page.press('close-firm')).status).toBe(403);
  expect((await page.press('keep-firm')).status).toBe(403);
  await expect(page.download('firm-export')).rejects.toThrow('answered 403');
});

test('a client with no portal asks, and withdraws', async ({ server, client, follow }) => {
  const page = await follow(client);
  await page.press('confirm');
  await page.press('cancel');

  expect(requestsOn(server)).toMatchObject([{ subjectId: client.id, status: 'cancelled' }]);
});

test('an address that was never invited cannot download a client’s data', async ({
  client,
  follow,
}) => {
  await expect((await follow(client)).download('export')).rejects.toThrow('answered 403');
});

test('a client with a portal downloads the same here', async ({ client, portal, follow }) => {
  const files = await (await follow(client)).download('export');

  expect(files).toEqual(await readZip(portal, '/data/export'));
});

test('the page leads to the firm’s other clients at the address', async ({
  admin,
  client,
  follow,
}) => {
  const other = await addClient(admin, { email: client.email });

  expect(await (await follow(client)).read()).toContain(`/clients/${other.id}/confirm`);
});
