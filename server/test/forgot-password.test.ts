import { editMember, inviteColleague, joinBy } from '@feenote/dev/testing/team';
import { range } from 'es-toolkit';
import { expect } from 'vitest';

import { test } from './fixtures.ts';
import { linksMailedTo } from './password-mail.ts';

const ask = (guest, email) => guest.post('/forgot-password', new URLSearchParams({ email }));

async function answersToFourAsks(guest, email) {
  const replies = await Promise.all(range(4).map(() => ask(guest, email)));
  return replies.map(({ status, data }) => `${status} ${data}`).sort();
}

test('the mailed link sets a new password, however the address was typed', async ({
  server,
  admin,
  guest,
}) => {
  await ask(guest, ` ${admin.email.toUpperCase()} `);
  const [link] = await linksMailedTo(server, admin.email);

  expect((await joinBy(link, admin)).id).toBe(admin.id);
});

test('the answers are the same with an account and without, past the limit too', async ({
  admin,
  guest,
}) => {
  expect(await answersToFourAsks(guest, admin.email)).toEqual(
    await answersToFourAsks(guest, 'nobody@firm.example'),
  );
});

test('an address gets three links in a quarter of an hour', async ({ server, admin, guest }) => {
  await answersToFourAsks(guest, admin.email);

  expect(await linksMailedTo(server, admin.email)).toHaveLength(3);
});

test('one address’s limit holds up no colleague', async ({ admin, timekeeper, guest }) => {
  await answersToFourAsks(guest, admin.email);

  expect((await ask(guest, timekeeper.email)).status).toBe(200);
});

test('asking again and again locks nobody out', async ({ admin, guest }) => {
  await Promise.all(range(12).map(() => ask(guest, admin.email)));

  expect((await admin.get('/me')).status).toBe(200);
  expect((await guest.post('/auth/login', admin)).status).toBe(200);
});

test('after an hour, the link offers a new one', async ({ server, admin, guest }) => {
  await ask(guest, admin.email);
  const [link] = await linksMailedTo(server, admin.email);
  server.clock.advanceDays(1 / 23);

  expect((await guest.get(link)).data).toContain('action="/forgot-password"');
});

test('it lets in a colleague whose invitation expired', async ({ server, admin, guest }) => {
  const invitee = await inviteColleague(admin);
  server.clock.advanceDays(8);
  await ask(guest, invitee.email);
  const links = await linksMailedTo(server, invitee.email);

  expect((await joinBy(links.at(-1), invitee)).id).toBe(invitee.id);
});

test('a deactivated person is sent nothing', async ({ server, admin, timekeeper, guest }) => {
  await editMember(admin, timekeeper, { active: false });
  await ask(guest, timekeeper.email);

  expect(await linksMailedTo(server, timekeeper.email)).toEqual([]);
});

test('what is not an address stays in the form, with the reason', async ({ guest }) => {
  expect((await ask(guest, 'avery@firm')).data).toMatch(
    /value="avery@firm".+Enter an e-mail address/,
  );
});
