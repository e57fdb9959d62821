import { addCase, today } from '@feenote/dev/testing/builders';
import { screen, waitFor } from '@testing-library/react-native';

import { Text } from '@/components/Text';
import { useAccount } from '@/services/session/useAccount';

import { killAndReopen, launch, openAs, signInAs } from '../support/app';
import { passMinutes, stopClock } from '../support/clock';
import { fill, see, seeNo, tap, tapThrough } from '../support/gestures';
import { newFirm } from '../support/server';
import { entriesOnServer } from '../support/services';

// The real ones, with their calls recorded.
jest.mock('@/components/Text', () => ({
  Text: jest.fn(jest.requireActual('@/components/Text').Text),
}));
jest.mock('@/services/session/useAccount', () => {
  const actual = jest.requireActual('@/services/session/useAccount');
  return { ...actual, useAccount: jest.fn(actual.useAccount) };
});

let admin, timekeeper, caseId, phone, startDay;

// Each test begins on Home, with a timer that has run for 10 minutes.
beforeEach(async () => {
  ({ admin, timekeeper } = await newFirm());
  caseId = (await addCase(admin)).id;
  await admin.patch('/firm', { billingIncrement: 6 });
  phone = await openAs(admin);
  stopClock();
  startDay = today();
  await tap('Start timer');
  passMinutes(10);
  await see('0:10:00');
});

function expectOnServer(entries) {
  return waitFor(async () => expect(await entriesOnServer(admin, caseId)).toMatchObject(entries));
}

async function stopAndSave() {
  await tap('Stop timer');
  await fill('Description', 'Call with client');
  await tap('Save');
}

async function switchTo(person) {
  await tapThrough('Settings', 'Sign out');
  await signInAs(person);
}

test('a timer killed at 10 minutes shows 15 when the app opens 5 minutes later', async () => {
  screen.unmount();
  passMinutes(5);
  launch(phone);

  await see('0:15:00');
});

test('a paused timer survives a kill, and resumes from where it was', async () => {
  await tap('Pause timer');
  passMinutes(60);
  killAndReopen(phone);
  await tap('Resume timer');
  passMinutes(2);

  await see('0:12:00');
});

test('stopping saves what the timer’s screen holds, rounded to the firm’s increment', async () => {
  await tap('Open timer');
  await fill('Description', 'Call with client');
  await tapThrough('Stop', 'Save');

  await expectOnServer([{ minutes: 12, description: 'Call with client', date: startDay }]);
  await see('Start timer');
});

test('closing the form after Stop keeps the time', async () => {
  await tapThrough('Stop timer', 'Close');

  await see(/^Paused/);
  await see('0:10:00');
});

test('a kill between saving the entry and clearing the timer does not double the time', async () => {
  const store = [...phone.stores.values()].find((values) => values.has('timer'));
  const uncleared = store.get('timer');
  await stopAndSave();
  store.set('timer', uncleared);
  killAndReopen(phone);

  await see('Start timer');
  await expectOnServer([{ minutes: 12 }]);
});

test('a timer is discarded only once the person confirms', async () => {
  phone.device.confirm.mockResolvedValueOnce(false);
  await tapThrough('Open timer', 'Discard timer');
  await see('Running');

  await tap('Discard timer');
  await see('Start timer');
});

test('a stopped timer can be discarded from its form', async () => {
  await tapThrough('Stop timer', '+1 h', 'Discard timer');

  await see('Start timer');
  expect(phone.device.confirm).toHaveBeenCalledTimes(1);
});

test('a timer left for over 24 hours saves only a corrected time, on its first day', async () => {
  passMinutes(30 * 60);
  await stopAndSave();
  await see('This timer ran for over 24 hours');
  await see('Enter at least 1 minute.');

  await tapThrough('+1 h', 'Save');
  await expectOnServer([{ minutes: 60, date: startDay }]);
});

test('the add button tells that the timer is running', () => {
  expect(screen.getByLabelText('Add')).toHaveAccessibilityValue({ text: 'Timer running' });
});

test('the add button offers no second timer', async () => {
  await tap('Add');

  await see('Your timer');
  await seeNo('Start a timer');
});

test('a timer outlasts signing out, and shows only to its owner', async () => {
  await switchTo(timekeeper);
  await see('Start timer');

  await switchTo(admin);
  await see('0:10:00');
});

test('ticking redraws only the digits', async () => {
  // Every part that shows a record, the timer's card too, calls `useAccount` each time it draws.
  await tapThrough('Pause timer', 'Resume timer');
  await useAccount.mock.results[0].value.catchUp();
  await see('0:10:00');
  jest.clearAllMocks();

  passMinutes(1);
  await see('0:11:00');

  expect(Text.mock.calls.map(([props]) => props.children)).toEqual(['0:11:00']);
  expect(useAccount).not.toHaveBeenCalled();
});
