import { accepted } from '@feenote/dev/testing/people';
import {
  addAdmin,
  editMember,
  invitationBody,
  inviteColleague,
  joinBy,
  sharedLink,
} from '@feenote/dev/testing/team';
import { range } from 'es-toolkit';
import { expect } from 'vitest';

import { test as serverTest } from './fixtures.ts';
import { linksMailedTo } from './password-mail.ts';
import { queueMailToAdmins } from '../src/mail/queue.ts';

const test = serverTest.extend('invitee', ({ admin }) => inviteColleague(admin));

test('the mailed link lets a colleague in, with their role and rate', async ({
  server,
  admin,
  invitee,
}) => {
  const [link] = await linksMailedTo(server, invitee.email);

  expect(await joinBy(link, invitee)).toMatchObject({
    firmId: admin.firmId,
    role: 'timekeeper',
    defaultRate: 18_000,
  });
});

test('so does a shared link', async ({ admin, invitee }) => {
  await joinBy(await sharedLink(admin, invitee), invitee);

  expect((await accepted(admin.get(`/users/${invitee.id}`))).hasJoined).toBe(true);
});

test('an address is cleaned of capitals and spaces', async ({ admin }) => {
  expect((await inviteColleague(admin, { email: ' Noor@Firm.Example ' })).email).toBe(
    'noor@firm.example',
  );
});

test('an address with an account is refused, under its field', async ({ admin, timekeeper }) => {
  const { data } = await admin.post('/users', invitationBody({ email: timekeeper.email }));

  expect(data.fields).toEqual({ email: 'That address already has an account.' });
});

test('a repeated invitation sends one mail', async ({ server, admin, invitee }) => {
  await inviteColleague(admin, invitee);

  expect(await linksMailedTo(server, invitee.email)).toHaveLength(1);
});

test('an invitation cannot take another firm’s id', async ({ admin, otherFirm }) => {
  await expect(inviteColleague(admin, { id: otherFirm.admin.id })).rejects.toThrow('answered 404');
});

test('sending again stops at three mails in a quarter of an hour', async ({
  server,
  admin,
  invitee,
}) => {
  const replies = await Promise.all(range(3).map(() => admin.post(`/users/${invitee.id}/invite`)));

  expect(replies.map((reply) => reply.status).sort()).toEqual([204, 204, 429]);
  expect(await linksMailedTo(server, invitee.email)).toHaveLength(3);
});

test.for(['invite', 'invite-link'])(
  '%s is refused for a colleague who has a password',
  async (action, { admin, timekeeper }) => {
    const reply = await admin.post(`/users/${timekeeper.id}/${action}`);

    expect(reply).toMatchObject({ status: 409, data: { code: 'already_joined' } });
  },
);

test('a link that the admin kept ends when the colleague joins', async ({
  server,
  admin,
  guest,
  invitee,
}) => {
  const kept = await sharedLink(admin, invitee);
  const [mailed] = await linksMailedTo(server, invitee.email);
  await joinBy(mailed, invitee);

  expect((await guest.get(kept)).status).toBe(404);
});

test.for([{ role: 'timekeeper' }, { active: false }])(
  'a shared link ends when its admin is changed to %j',
  async (changes, { admin, guest, invitee }) => {
    const partner = await addAdmin(admin);
    const kept = await sharedLink(partner, invitee);
    await editMember(admin, partner, changes);

    expect((await guest.get(kept)).status).toBe(404);
  },
);

test('mending the address ends the link that a stranger was sent', async ({
  server,
  admin,
  guest,
  invitee,
}) => {
  const [stray] = await linksMailedTo(server, invitee.email);
  await editMember(admin, invitee, { email: 'noor@firm.example' });

  expect((await guest.get(stray)).status).toBe(404);
});

test('mending the address sends a waiting invitation there instead', async ({
  server,
  admin,
  invitee,
}) => {
  await editMember(admin, invitee, { email: 'noor@firm.example' });
  await server.runJobs();

  expect(server.mailbox.received.map((mail) => mail.to)).toEqual(['noor@firm.example']);
});

test('an address cannot be mended to one with an account', async ({ admin, invitee }) => {
  await expect(editMember(admin, invitee, { email: admin.email })).rejects.toThrow('answered 422');
});

test('the address of a colleague who has joined cannot change', async ({ admin, timekeeper }) => {
  await expect(editMember(admin, timekeeper, { email: 'mine@firm.example' })).rejects.toThrow(
    'answered 422',
  );
});

test('a deactivated invitee gets no link', async ({ admin, invitee }) => {
  await editMember(admin, invitee, { active: false });

  await expect(sharedLink(admin, invitee)).rejects.toThrow('answered 409');
});

test('reactivating an invitee replaces their link', async ({ server, admin, guest, invitee }) => {
  await server.runJobs();
  await editMember(admin, invitee, { active: false });
  await editMember(admin, invitee, { active: true });
  const [first, second] = await linksMailedTo(server, invitee.email);

  expect((await guest.get(first)).status).toBe(404);
  expect((await guest.get(second)).status).toBe(200);
});

test('an admin who has not joined is sent none of the firm’s notices', async ({
  server,
  admin,
}) => {
  await inviteColleague(admin, { role: 'admin' });
  const notice = { subject: 'Notice', paragraphs: [] };
  queueMailToAdmins({ ...server.parts, firmId: admin.firmId }, {}, notice);
  await server.runJobs();

  const notices = server.mailbox.received.filter((mail) => mail.subject === notice.subject);
  expect(notices.map((mail) => mail.to)).toEqual([admin.email]);
});
