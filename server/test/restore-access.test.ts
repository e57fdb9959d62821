import { addClient } from '@feenote/dev/testing/builders';
import { accepted, visitor } from '@feenote/dev/testing/people';
import { invite, mailTo } from '@feenote/dev/testing/portal';
import {
  addAdmin,
  editMember,
  inviteColleague,
  joinBy,
  sharedLink,
} from '@feenote/dev/testing/team';
import { describe, expect } from 'vitest';

import { eraseNow, makeAdmin, tablesHolding } from './erasure-fixtures.ts';
import { damageDatabase, loseDisk, signInAgain, test } from './restore-fixtures.ts';
import { createPasswordLink } from '../src/accounts/password-links.ts';

const NEW_PASSWORD = 'four other plain words';

describe('nothing that lets a person in comes back', () => {
  test('a phone’s session', async ({ server, admin, guest }) => {
    await server.restore(await server.backUp());

    expect((await guest.post('/auth/refresh', admin.tokens)).status).toBe(401);
  });

  test('a password link', async ({ server, admin }) => {
    const link = createPasswordLink(server.parts, admin.id);
    await server.restore(await server.backUp());

    expect((await visitor(link).get('')).status).toBe(404);
  });

  test('a portal session', async ({ server, portal }) => {
    await server.restore(await server.backUp());

    expect((await portal.get('')).status).toBe(401);
  });

  test('a portal link', async ({ server, admin, matter }) => {
    const link = await invite(admin, matter.clientId);
    await server.restore(await server.backUp());

    expect((await visitor(link).get('')).status).toBe(410);
  });
});

describe('a change to the team since the backup is kept', () => {
  test('a deactivation', async ({ server, admin, timekeeper }) => {
    const backup = await server.backUp();
    await editMember(admin, timekeeper, { active: false });
    await server.restore(backup);

    await expect(signInAgain(server, timekeeper)).rejects.toThrow('401');
  });

  test('a demotion', async ({ server, admin, timekeeper }) => {
    await makeAdmin(admin, timekeeper);
    const backup = await server.backUp();
    await editMember(admin, timekeeper, { role: 'timekeeper' });
    await server.restore(backup);

    expect((await signInAgain(server, timekeeper)).role).toBe('timekeeper');
  });

  test('a new password', async ({ server, admin }) => {
    const backup = await server.backUp();
    const change = { currentPassword: admin.password, newPassword: NEW_PASSWORD };
    await accepted(admin.post('/me/password', change));
    await server.restore(backup);

    expect((await signInAgain(server, { ...admin, password: NEW_PASSWORD })).id).toBe(admin.id);
  });

  test('a handover to someone new', async ({ server, admin }) => {
    const backup = await server.backUp();
    const successor = await addAdmin(admin);
    await eraseNow(admin);
    await server.restore(backup);

    expect((await signInAgain(server, successor)).role).toBe('admin');
  });

  test('a new account at an erased person’s address', async ({ server, admin, timekeeper }) => {
    const backup = await server.backUp();
    await eraseNow(timekeeper);
    const invitee = await inviteColleague(admin, { email: timekeeper.email });
    const newcomer = await joinBy(await sharedLink(admin, invitee), invitee);
    await server.restore(backup);

    expect((await signInAgain(server, newcomer)).id).toBe(newcomer.id);
  });
});

describe('a portal that was on in the backup', () => {
  const portalTest = test
    .extend('clientUrl', async ({ admin }) => {
      const { id } = await addClient(admin, { email: 'mistyped@norvik.example' });
      await invite(admin, id);
      return `/clients/${id}`;
    })
    .extend('backup', ({ server, clientUrl: _clientUrl }) => server.backUp());

  portalTest.for([
    ['was turned off', { method: 'PATCH', data: { portalEnabled: false } }],
    ['lost its address', { method: 'PATCH', data: { email: 'ap@norvik.example' } }],
    ['went with its client', { method: 'DELETE' }],
  ])('stays off if it %s', async ([, change], { admin, clientUrl, backup, restore }) => {
    await accepted(admin.request({ ...change, url: clientUrl }));
    const restored = await restore(backup);

    expect((await accepted(restored.get(clientUrl))).portalEnabled).toBe(false);
  });

  portalTest('follows a new address', async ({ admin, clientUrl, backup, restore }) => {
    const portal = { email: 'ap@norvik.example', portalEnabled: true };
    await accepted(admin.patch(clientUrl, portal));
    const restored = await restore(backup);

    expect(await accepted(restored.get(clientUrl))).toMatchObject(portal);
  });
});

describe('when the replaced data is unreadable', () => {
  test('no old password works', async ({ server, admin }) => {
    await server.restore(await server.backUp(), loseDisk(server));

    await expect(signInAgain(server, admin)).rejects.toThrow('401');
  });

  test('the admins are told how to get in', async ({ server, admin }) => {
    await server.restore(await server.backUp(), damageDatabase(server));

    expect((await mailTo(server.url, admin.email))[0].text).toContain('Forgot password');
  });

  test('a later backup tells who was deactivated', async ({ server, admin, timekeeper }) => {
    const backup = await server.backUp();
    await editMember(admin, timekeeper, { active: false });
    await server.backUp();
    await server.restore(backup, loseDisk(server));

    const active = server.parts.database.all('SELECT id FROM users WHERE active = 1');
    expect(active).toEqual([{ id: admin.id }]);
  });

  test('a later backup brings back nobody who was erased', async ({ server, admin }) => {
    const backup = await server.backUp();
    const newcomer = await addAdmin(admin);
    await server.backUp();
    await eraseNow(newcomer);
    await server.restore(backup, damageDatabase(server));

    expect(tablesHolding(server, newcomer.email)).toEqual([]);
  });

  test('a firm that is left without an admin is named', async ({ server, admin }) => {
    const backup = await server.backUp();
    await addAdmin(admin);
    await eraseNow(admin);
    const { firmsWithoutAdmin } = await server.restore(backup, damageDatabase(server));

    expect(firmsWithoutAdmin).toMatchObject([{ id: admin.firmId }]);
  });
});
