import { addCase } from '@feenote/dev/testing/builders';
import { screen } from '@testing-library/react-native';

import { killAndReopen, launch, openAs, phoneOf, seeHome, signInAs } from '../support/app';
import { see, tap, tapThrough } from '../support/gestures';
import { newPhone } from '../support/phone';
import { newFirm } from '../support/server';
import { capture, signInOn } from '../support/services';

let admin, timekeeper;
beforeEach(async () => {
  ({ admin, timekeeper } = await newFirm());
});

const tabNames = (filter) =>
  screen.getAllByRole('tab', filter).map((tab) => tab.props.accessibilityLabel);

test('signing in leads to Home, however the address is typed', async () => {
  launch(await newPhone());
  await signInAs({ ...admin, email: ` ${admin.email.toUpperCase()} ` });

  await see('Add your first client');
});

test('a wrong password gets a message in the form', async () => {
  launch(await newPhone());
  await signInAs({ ...admin, password: 'not the password' });

  await see('The e-mail or password is not right.');
});

test('without a connection it says "Connect to sign in"', async () => {
  const phone = await newPhone();
  phone.setConnected(false);
  launch(phone);
  await signInAs(admin);

  await see('Connect to sign in');
});

test('a server that is down is not blamed on the connection', async () => {
  const phone = await newPhone();
  phone.signal.fate = () => 'serverError';
  launch(phone);
  await signInAs(admin);

  await see('The server is not answering. Try again shortly.');
});

test('a stored session opens on Home without a connection', async () => {
  const phone = await phoneOf(timekeeper);
  phone.setConnected(false);
  launch(phone);
  await seeHome();

  expect(tabNames({ selected: true })).toEqual(['Home']);
});

test('an admin gets the tabs for billing', async () => {
  await openAs(admin);

  expect(tabNames()).toEqual(['Home', 'Clients', 'Invoices', 'More']);
});

test('a timekeeper gets the tabs for their own work', async () => {
  await openAs(timekeeper);

  expect(tabNames()).toEqual(['Home', 'Cases', 'Calendar', 'More']);
});

test('after signing out, the app reopens on Sign in', async () => {
  const phone = await openAs(admin);
  await tapThrough('Settings', 'Sign out');
  await see('Sign in');
  killAndReopen(phone);

  await see('Sign in');
});

test('signing out warns with the count of unsent changes', async () => {
  const { id: caseId } = await addCase(admin);
  const phone = await newPhone();
  const { session, account } = await signInOn(phone, admin);
  phone.setConnected(false);
  capture(account, { caseId });
  session.close();
  launch(phone, '/(more)/settings');
  await tap('Sign out');
  await see('Sign in');

  expect(phone.device.confirm.mock.lastCall[0].message).toMatch(/^1 change has not reached/);
});
