/** @jest-environment @feenote/mobile/test/support/zone-environment.js */
import { addEvent, newEvent } from '@feenote/dev/testing/agenda';
import { addCase, editEntry } from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';
import { range } from 'es-toolkit/math';

import { passMinutes, stopClock } from '../support/clock';
import { newPhone } from '../support/phone';
import { newFirm } from '../support/server';
import { relaunch, signInOn } from '../support/services';

let admin, timekeeper, phone, session, account;
beforeEach(async () => {
  ({ admin, timekeeper } = await newFirm());
  phone = await newPhone();
  ({ session, account } = await signInOn(phone, timekeeper));
});

const inHours = (hours) => new Date(Date.now() + hours * 3_600_000).toISOString();
const titles = () => phone.scheduledReminders().map(({ title }) => title);

async function addReminded(person, fields) {
  const event = await addEvent(person, { start: inHours(5), reminderMin: 15, ...fields });
  await account.sync.now();
  return event;
}

describe('of 100 reminders', () => {
  beforeEach(async () => {
    const changes = range(100, 0, -1).map((hours) =>
      newEvent({ title: String(hours), start: inHours(hours), reminderMin: 15 }),
    );
    await accepted(timekeeper.post('/sync', { changes }));
    await account.sync.now();
  });

  test('the soonest 60 are scheduled', () => {
    expect(titles()).toEqual(range(1, 61).map(String));
  });

  test.each([
    ['a sync', () => account.sync.now()],
    ['a launch', () => relaunch(phone)],
    ['a return to the app', () => phone.bringToFront()],
  ])('%s tops them up', async (_chance, take) => {
    stopClock();
    passMinutes(10 * 60);
    await take();

    expect(titles()).toEqual(range(11, 71).map(String));
  });
});

test('only the creator is reminded', async () => {
  await addReminded(admin, { caseId: (await addCase(admin)).id });

  expect(titles()).toEqual([]);
});

describe('a colleague’s change', () => {
  let event;
  beforeEach(async () => {
    event = await addReminded(timekeeper, { caseId: (await addCase(admin)).id });
  });

  test('moves the reminder', async () => {
    const start = inHours(3);
    await editEntry(admin, event, { start });
    await account.sync.now();

    expect(phone.scheduledReminders()).toMatchObject([{ at: Date.parse(start) - 15 * 60_000 }]);
  });

  test('takes it back, if that is a delete', async () => {
    await editEntry(admin, event, null);
    await account.sync.now();

    expect(titles()).toEqual([]);
  });
});

test.each([
  ['Australia/Sydney', '2037-03-07T09:00+11:00'],
  // The clocks go forward between the reminder and the event.
  ['America/Los_Angeles', '2037-03-07T09:00-08:00'],
])('in %s, an all-day event reminds at 9:00 a week before', async (zone, instant) => {
  globalThis.setTimeZone(zone);
  await addReminded(timekeeper, { allDay: true, start: '2037-03-14', reminderMin: 7 * 24 * 60 });

  expect(phone.scheduledReminders()).toMatchObject([
    { at: Date.parse(instant), body: 'Sat, Mar 14' },
  ]);
});

test('notifications that are allowed later take effect on the return to the app', async () => {
  phone.allowed.reminders = false;
  await addReminded(timekeeper);
  phone.allowed.reminders = true;
  phone.bringToFront();

  expect(titles()).toEqual(['Status conference']);
});

test.each([
  ['signing out', () => session.signOut(account)],
  ['an erasure', () => session.endErased(timekeeper.id)],
])('%s takes the reminders back', async (_ending, end) => {
  await addReminded(timekeeper);
  await end();

  expect(titles()).toEqual([]);
});
