import { addCase, logTime } from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';
import { addAdmin, editMember, inviteColleague } from '@feenote/dev/testing/team';
import { expect } from 'vitest';

import { test } from './fixtures.ts';

async function namesFound(person, search) {
  const { items } = await accepted(person.get('/users', { params: { search } }));
  return items.map((member) => member.name);
}

test.for([' MULLER  zoe', 'zm@'])('“%s” finds Zoë Müller', async (search, { admin }) => {
  await inviteColleague(admin, { name: 'Zoë Müller', email: 'zm@firm.example' });

  expect(await namesFound(admin, search)).toEqual(['Zoë Müller']);
});

test('a timekeeper’s search does not look at addresses', async ({ admin, timekeeper }) => {
  expect(await namesFound(timekeeper, admin.email)).toEqual([]);
});

test('an erased person is off the team, and cannot be brought back', async ({
  server,
  admin,
  timekeeper,
}) => {
  server.parts.database.run(
    'UPDATE users SET erasedAt = datetime(), active = 0, passwordHash = NULL WHERE id = :id',
    timekeeper,
  );

  expect(await namesFound(admin)).toEqual([admin.name]);
  await expect(editMember(admin, timekeeper, { active: true })).rejects.toThrow('answered 404');
});

test('a new default rate prices new time', async ({ admin, timekeeper }) => {
  const { id: caseId } = await addCase(admin, { hourlyRate: null });
  await editMember(admin, timekeeper, { defaultRate: 30_000 });

  expect((await logTime(timekeeper, { caseId, minutes: 30 })).amount).toBe(15_000);
});

test('a promotion holds from the next request', async ({ admin, timekeeper }) => {
  await editMember(admin, timekeeper, { role: 'admin' });

  expect((await timekeeper.get('/invoices')).status).toBe(200);
});

test('a demotion holds from the next request', async ({ admin }) => {
  await editMember(await addAdmin(admin), admin, { role: 'timekeeper' });

  expect((await admin.get('/invoices')).status).toBe(403);
});

test('a deactivated person’s tokens and password stop working', async ({
  admin,
  timekeeper,
  guest,
}) => {
  await editMember(admin, timekeeper, { active: false });

  expect((await timekeeper.get('/me')).status).toBe(401);
  expect((await guest.post('/auth/refresh', timekeeper.tokens)).status).toBe(401);
  expect((await guest.post('/auth/login', timekeeper)).status).toBe(401);
});

test('reactivating brings back the password, but no session', async ({
  admin,
  timekeeper,
  guest,
}) => {
  await editMember(admin, timekeeper, { active: false });
  await editMember(admin, timekeeper, { active: true });

  expect((await guest.post('/auth/refresh', timekeeper.tokens)).status).toBe(401);
  expect((await guest.post('/auth/login', timekeeper)).status).toBe(200);
});

test.for([{ role: 'timekeeper' }, { active: false }])(
  'the only admin who can sign in cannot be changed to %j',
  async (changes, { admin }) => {
    await inviteColleague(admin, { role: 'admin' });

    await expect(editMember(admin, admin, changes)).rejects.toThrow('answered 409');
  },
);
