import { accepted } from '@feenote/dev/testing/people';
import { addAdmin, editMember, inviteColleague } from '@feenote/dev/testing/team';
import { waitFor } from '@testing-library/react-native';

import { launch, openAt } from '../support/app';
import { fill, goOffline, see, seeNo, tap, tapThrough } from '../support/gestures';
import { newPhone } from '../support/phone';
import { newFirm } from '../support/server';

let admin, timekeeper;
beforeEach(async () => {
  ({ admin, timekeeper } = await newFirm());
});

const openTeam = () => openAt(admin, '/(more)/settings/team');

async function openMember({ id }, ...taps) {
  const phone = await openAt(admin, `/(more)/settings/team/${id}`);
  await tapThrough(...taps);
  return phone;
}

test('a search narrows the team', async () => {
  await openTeam();
  await see(admin.name);
  await fill('Search name or e-mail', 'toni');

  await seeNo(admin.name);
  await see('Toni Tate');
});

test('an invitation needs a rate to be typed', async () => {
  await openTeam();
  await tapThrough('Invite', 'Send invitation');

  await see('Enter an amount.');
});

test('an invitation’s link goes to the share sheet', async () => {
  const invitee = await inviteColleague(admin);
  const { device } = await openMember(invitee, 'Share link');

  await waitFor(() =>
    expect(device.shareText).toHaveBeenCalledWith(expect.stringContaining('/set-password/')),
  );
});

test('a mistyped address can be mended', async () => {
  const invitee = await inviteColleague(admin);
  await openMember(invitee, 'Edit');
  await fill('E-mail', `noor.${admin.email}`);
  await tap('Save');

  await see('Invitation sent to the new address');
  await see(`noor.${admin.email}`);
});

test('a new rate does not undo another admin’s change of role', async () => {
  await openMember(timekeeper, 'Edit');
  await fill('Default rate', '175');
  await editMember(admin, timekeeper, { role: 'admin' });
  await tap('Save');
  await see('$175.00 / h');

  expect((await accepted(timekeeper.get('/me'))).role).toBe('admin');
});

test('a colleague can be deactivated, and reactivated', async () => {
  await openTeam();
  await tapThrough(timekeeper.name, 'Deactivate');
  await see('Deactivated');
  await tap('Reactivate');

  await see('Toni Tate can sign in again');
});

test('the last admin is told to hand over first', async () => {
  await openMember(admin, 'Edit', 'Timekeeper', 'Save');

  await see(/Make someone else an admin first/);
});

test('an admin who steps down gets a timekeeper’s tabs', async () => {
  await addAdmin(admin);
  await openMember(admin, 'Edit', 'Timekeeper', 'Save');

  await see('Calendar');
  await seeNo('Team member');
});

test('offline, the team says that it is online only', async () => {
  await goOffline(await openAt(admin, '/(more)/settings'));
  await tap('Team');

  await see('Online only');
});

test('Forgot password opens the server’s page', async () => {
  const phone = await newPhone();
  launch(phone);
  await tap('Forgot password');

  const { openBrowserSheet, apiUrl } = phone.device;
  expect(openBrowserSheet).toHaveBeenCalledWith(`${apiUrl}/forgot-password`, 'feenote://');
});
