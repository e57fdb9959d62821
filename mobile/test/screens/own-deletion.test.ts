import { addEvent, addTask } from '@feenote/dev/testing/agenda';
import { addCase, addExpense, logTime } from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';
import { createFormats } from '@feenote/domain/formats';
import { waitFor } from '@testing-library/react-native';

import { launch, openAs, openAt } from '../support/app';
import { requestErasure } from '../support/deletion';
import { fill, see, tap, tapThrough } from '../support/gestures';
import { newPhone } from '../support/phone';
import { newFirm } from '../support/server';
import { capture, signInOn } from '../support/services';

const { dayOfWeek } = createFormats('en-US', 'USD');

let admin, timekeeper, caseId, phone;
beforeEach(async () => {
  ({ admin, timekeeper } = await newFirm());
  caseId = (await addCase(admin)).id;
});

const outlookOf = (person) => accepted(person.get('/me/deletion'));

async function openDeletion(person) {
  phone = await openAt(person, '/delete-my-data');
}

async function openClosing() {
  phone = await openAt(admin, '/(more)/settings/close-firm');
}

async function requestWith(password) {
  await fill('Confirm with your password', password);
  await tap('Request deletion');
}

async function eraseNowAs({ password }) {
  await fill('Your password', password);
  await tap('Erase now');
}

test('a person sees that their tasks and events with no case are erased', async () => {
  await Promise.all([addTask(timekeeper), addEvent(timekeeper), addTask(timekeeper, { caseId })]);
  await openDeletion(timekeeper);

  await see('2 tasks and events');
});

test('a person sees what the firm keeps of their work', async () => {
  await Promise.all([logTime(timekeeper, { caseId }), addExpense(timekeeper, { caseId })]);
  await openDeletion(timekeeper);

  await see('1 time entry, 1 expense');
});

test('a person’s data goes to the share sheet', async () => {
  await openDeletion(timekeeper);
  await tap('Download my data first');

  const zip = expect.objectContaining({ name: 'my-feenote-data.zip', type: 'application/zip' });
  await waitFor(() => expect(phone.device.shareFile).toHaveBeenCalledWith(zip));
});

test('unsent work and a running timer are warned of', async () => {
  phone = await newPhone();
  const { session, account } = await signInOn(phone, timekeeper);
  phone.signal.befall('POST /sync', 'serverError');
  capture(account, { caseId });
  session.close();
  launch(phone);
  await tapThrough('Start timer', 'Settings', 'Delete my data');

  await see('1 change has not reached the firm');
  await see('Your timer holds unsaved time');
});

test('a wrong password requests nothing', async () => {
  await openDeletion(timekeeper);
  await requestWith('not the password');

  await see('That is not your password.');
  expect((await outlookOf(timekeeper)).request).toBeNull();
});

test('a request that fails is tried again, and confirmed with its date', async () => {
  await openDeletion(timekeeper);
  phone.signal.befall('POST /me/deletion-request', 'serverError');
  await requestWith(timekeeper.password);
  await see(/^The server is not answering/);
  phone.signal.fate = () => 'pass';
  await tap('Request deletion');
  await see('Deletion requested');

  const { request } = await outlookOf(timekeeper);
  await see(new RegExp(`will be erased on ${dayOfWeek(request.eraseOn)}`));
});

test('a person changes their mind', async () => {
  await requestErasure(timekeeper);
  await openAt(timekeeper, '/(more)/settings');
  await tapThrough(/^To be erased on/, 'Keep my account');
  await see('Deletion canceled');

  expect((await outlookOf(timekeeper)).request).toBeNull();
});

test.each(['pass', 'loseReply'])('erasing now wipes the phone (%s)', async (fate) => {
  await requestErasure(timekeeper);
  await openDeletion(timekeeper);
  phone.signal.befall('POST /me/deletion-request/erase-now', fate);
  await eraseNowAs(timekeeper);

  await see('Your account has been erased');
  expect(phone.contents()).not.toContain(timekeeper.id);
});

test.each([
  ['Choose another admin', () => timekeeper.name],
  ['Close the firm', () => 'Export everything first'],
])('the last admin is led on by “%s”', async (button, sight) => {
  await openDeletion(admin);
  await see('You are the last admin');
  await tap(button);

  await see(sight());
});

describe('closing the firm', () => {
  test('the whole export opens in the browser', async () => {
    phone = await openAt(admin, '/(more)/settings');
    await tapThrough('Close the firm', 'Export everything first');

    const link = expect.stringContaining('export');
    await waitFor(() => expect(phone.device.openLink).toHaveBeenCalledWith(link));
  });

  test('an admin closes it, and then keeps it open', async () => {
    await openClosing();
    await fill('Confirm with your password', admin.password);
    await tapThrough('Close the firm', 'Keep the firm open');
    await see('The firm stays open');

    expect((await outlookOf(admin)).firmClosesOn).toBeNull();
  });

  test('a timekeeper sees the date on Home', async () => {
    const { eraseOn } = await requestErasure(admin, '/firm');
    await openAs(timekeeper);

    await see(`All its data, your account too, will be erased on ${dayOfWeek(eraseOn)}.`);
  });

  test('erasing it now wipes the admin’s phone', async () => {
    await requestErasure(admin, '/firm');
    await openClosing();
    await eraseNowAs(admin);

    await see('Your account has been erased');
    expect(phone.contents()).not.toContain('Norvik');
  });
});
