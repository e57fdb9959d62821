import { addCase, editEntry, logTime } from '@feenote/dev/testing/builders';

import { openAs, seeHome, signInAs } from '../support/app';
import { goOffline, goOnline, see, seeNo, tap, tapThrough } from '../support/gestures';
import { newFirm, setSwitches } from '../support/server';
import { entriesOnServer } from '../support/services';

let admin, caseId, entry, phone;
beforeEach(async () => {
  ({ admin } = await newFirm());
  caseId = (await addCase(admin)).id;
  entry = await logTime(admin, { caseId, description: 'Draft brief', minutes: 30 });
  phone = await openAs(admin);
});
afterEach(() => setSwitches({ rejectRefresh: false }));

const addQuarterHour = () => tapThrough('Draft brief', '+15 min', 'Save');

test('an offline edit is Pending, and counted in the banner, until the phone reconnects', async () => {
  await goOffline(phone);
  await addQuarterHour();
  await see('Pending');
  await see('Offline · 1 change saved on this phone');

  await goOnline(phone);
  await seeNo(/^(Pending|Offline)/);
});

test('invoices are "Online only", and load by themselves on reconnecting', async () => {
  await goOffline(phone);
  await tap('Invoices');
  await see('Online only');

  await goOnline(phone);
  await see('No invoices yet');
});

test.each([
  ['Keep mine', 45, '$150.00'],
  ['Keep server', 120, '$400.00'],
])('a conflict shows both versions, and "%s" settles it', async (choice, minutes, amount) => {
  await goOffline(phone);
  await editEntry(admin, entry, { minutes: 120 });
  await addQuarterHour();
  await goOnline(phone);
  await tap('Conflict');
  await see('0.75 h');
  await see('2 h');

  await tap(choice);
  await seeNo(/^(Conflict|Pending)$/);
  await see(amount);
  expect(await entriesOnServer(admin, caseId)).toMatchObject([{ minutes }]);
});

test('a refused edit gives its reason, and can be tried again', async () => {
  await tapThrough('Draft brief', '+15 min');
  await admin.patch(`/cases/${caseId}`, { status: 'closed' });
  await tapThrough('Save', 'Not accepted');
  await see('This case is closed. An admin can reopen it.');

  await admin.patch(`/cases/${caseId}`, { status: 'open' });
  await tap('Try again');
  await seeNo(/^(Not accepted|Pending)$/);
  expect(await entriesOnServer(admin, caseId)).toMatchObject([{ minutes: 45 }]);
});

test('a refused refresh returns to Sign in, and the edit goes up afterwards', async () => {
  await tapThrough('Draft brief', '+15 min');
  await phone.signal.holdAllDuring(async () => {
    await setSwitches({ expireTokens: true, rejectRefresh: true });
    await tap('Save');
  });
  await see('Sign in again to send the 1 change saved on this phone.');

  await signInAs(admin);
  await seeHome();
  await see('$150.00');
  await seeNo('Pending');
});
