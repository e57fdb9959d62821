import { addCase, finalInvoice, logTime } from '@feenote/dev/testing/builders';
import { addAdmin, editMember } from '@feenote/dev/testing/team';
import { screen } from '@testing-library/react-native';

import { openAs, openAt } from '../support/app';
import { fill, goOffline, see, seeNo, tap, tapThrough } from '../support/gestures';
import { newFirm } from '../support/server';

let admin, timekeeper;
beforeEach(async () => {
  ({ admin, timekeeper } = await newFirm());
});

describe('an admin who is demoted elsewhere', () => {
  const demote = async () => editMember(await addAdmin(admin), admin, { role: 'timekeeper' });

  async function openCaseWithColleaguesEntry() {
    const { id: caseId } = await addCase(admin);
    await logTime(timekeeper, { caseId, description: 'Toni’s memo' });
    const phone = await openAt(admin, `/(more)/cases/${caseId}`);
    await see('Toni’s memo');
    return phone;
  }

  test('loses the invoices and their tab at the next request', async () => {
    await finalInvoice(admin);
    const { signal } = await openAt(admin, '/(invoices)/invoices');
    await see(/INV-1/);
    await signal.holdAllDuring(async () => {
      await demote();
      await tap('Norvik Marine');
    });

    await see('Calendar');
    await seeNo('Invoices');
    await seeNo(/INV-1/);
  });

  test('keeps no colleague’s entry, even to show offline', async () => {
    const phone = await openCaseWithColleaguesEntry();
    await tap('Back');
    await demote();
    phone.bringToFront();
    await see('You are now a timekeeper');
    await goOffline(phone);
    await tapThrough('Cases', 'Lease dispute');

    await see('Log time');
    await seeNo('Toni’s memo');
  });

  test('has a colleague’s open entry closed', async () => {
    const phone = await openCaseWithColleaguesEntry();
    await tap('Toni’s memo');
    await see('Delete entry');
    await demote();
    phone.bringToFront();

    await see('You are now a timekeeper');
    await seeNo('Delete entry');
  });
});

test('a promoted timekeeper gets the admin’s tabs at the next request', async () => {
  const { signal } = await openAs(timekeeper);
  await signal.holdAllDuring(async () => {
    await editMember(admin, timekeeper, { role: 'admin' });
    await tap('Cases');
  });

  await see('You are now an admin');
  await see('Invoices');
});

test.each([
  ['deactivation', () => editMember(admin, timekeeper, { active: false })],
  [
    'a new password',
    () =>
      timekeeper.post('/me/password', {
        currentPassword: timekeeper.password,
        newPassword: 'a new password',
      }),
  ],
])('%s signs a phone out at its next request', async (_name, change) => {
  const { signal } = await openAs(timekeeper);
  await signal.holdAllDuring(async () => {
    await change();
    await tap('Cases');
  });

  await see('You were signed out');
});

test('an entry’s form keeps what is typed when its case is closed elsewhere', async () => {
  const { id: caseId } = await addCase(admin);
  const { id } = await logTime(timekeeper, { caseId });
  const phone = await openAt(timekeeper, `/time-form?id=${id}`);
  await fill('Description', 'A long account of the hearing');
  await admin.patch(`/cases/${caseId}`, { status: 'closed', title: 'Settled' });
  phone.bringToFront();
  await see('Settled');

  expect(screen.getByDisplayValue('A long account of the hearing')).toBeOnTheScreen();
});
