import { addCase, addFlatCase, finalInvoice, logTime } from '@feenote/dev/testing/builders';
import { waitFor } from '@testing-library/react-native';

import { openAs, openAt } from '../support/app';
import { fill, see, seeNo, tap, tapThrough, toggle } from '../support/gestures';
import { newFirm } from '../support/server';
import { entriesOnServer } from '../support/services';

let admin, timekeeper, caseId;
beforeEach(async () => {
  ({ admin, timekeeper } = await newFirm());
  caseId = (await addCase(admin, { hourlyRate: 20_000 })).id;
});

function expectOnServer(entries) {
  return waitFor(async () => expect(await entriesOnServer(admin, caseId)).toMatchObject(entries));
}

test('the amount follows an admin’s rate override as it is typed', async () => {
  await openAt(admin, '/time-form');
  await tap('Rate');
  await fill('Minutes', '69');
  await fill('Rate for this entry', '187,50');

  await see('$215.63');
});

test('the form shows its rounding before it saves', async () => {
  await admin.patch('/firm', { billingIncrement: 6 });
  await openAt(admin, '/time-form');
  await fill('Minutes', '7');

  await see('Rounded up to 0.2 h: the firm bills in steps of 6 minutes.');
});

test('billable time needs a description', async () => {
  await openAt(admin, '/time-form');
  await tapThrough('+1 h', 'Save');

  await see('Describe the work, as the client will read it.');
});

test('non-billable time counts apart on Home', async () => {
  await openAt(admin, '/time-form');
  await tap('+30 min');
  await toggle('Billable');
  await tap('Save');

  await see('0.5 h non-billable');
});

test('time on a flat-fee case shows no amount', async () => {
  await addFlatCase(admin, { title: 'Estate plan' });
  await openAt(timekeeper, '/time-form');
  await tapThrough('Case', 'Estate plan', '+1 h');

  await see('Flat fee');
  await seeNo(/\$/);
});

test('closing the form keeps what was typed unless the person discards it', async () => {
  const phone = await openAt(admin, '/time-form', { confirm: jest.fn(async () => false) });
  await tapThrough('+1 h', 'Close');

  expect(phone.device.confirm).toHaveBeenCalledTimes(1);
  await see('1 h × $200.00');
});

test('an entry deleted in the Timesheet leaves the server', async () => {
  await logTime(admin, { caseId, description: 'Draft brief' });
  await openAt(admin, '/(more)/more');
  await tapThrough('Timesheet', 'Draft brief', 'Delete entry');

  await expectOnServer([]);
});

test('an invoiced entry leads an admin to its invoice', async () => {
  await logTime(admin, { caseId, description: 'Draft brief' });
  await finalInvoice(admin, { caseId });
  await openAs(admin);

  await tapThrough('Draft brief', 'Open invoice');

  await see('Record payment');
});

test('an admin corrects a colleague’s entry from its case', async () => {
  await logTime(timekeeper, { caseId, description: 'Draft brief', minutes: 30 });
  await openAt(admin, '/(more)/more');
  await tapThrough('Cases', 'Lease dispute', 'Draft brief', '+15 min', 'Save');

  await expectOnServer([{ userId: timekeeper.id, minutes: 45 }]);
});
