import { addEvent, addTask } from '@feenote/dev/testing/agenda';
import { addCase, editEntry, logTime, today } from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';
import { inviteColleague } from '@feenote/dev/testing/team';
import { localDay, plusDays } from '@feenote/domain/days';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subMonths } from 'date-fns/subMonths';
import { range } from 'es-toolkit/math';

import { launch, openAs, openAt, phoneOf, seeHome } from '../support/app';
import {
  fill,
  goOffline,
  goOnline,
  pickDay,
  see,
  seeNo,
  tap,
  tapThrough,
  toggle,
} from '../support/gestures';
import { newFirm } from '../support/server';
import { entriesOnServer } from '../support/services';

let admin, timekeeper, caseId;
beforeEach(async () => {
  ({ admin, timekeeper } = await newFirm());
  caseId = (await addCase(admin)).id;
});

const inDays = (days, time = '14:00') =>
  new Date(`${plusDays(today(), days)}T${time}`).toISOString();

async function openCalendar(...taps) {
  const phone = await openAt(timekeeper, '/(calendar)/calendar');
  await tapThrough(...taps);
  return phone;
}

async function startEvent() {
  const phone = await openCalendar('New');
  await fill('Title', 'Deposition');
  return phone;
}

async function pickTime(label, time) {
  await tap(label);
  await fireEventAsync.changeText(screen.getByLabelText('Time picker'), time);
}

function seeOnServer(events) {
  return waitFor(async () => {
    expect((await accepted(timekeeper.get('/events'))).items).toMatchObject(events);
  });
}

describe('the device calendar', () => {
  test('with the permission denied, the event is saved in the app and a notice is shown', async () => {
    const phone = await startEvent();
    phone.allowed.calendar = false;
    await toggle('Add to device calendar');
    await see('Allow the calendar in Settings');
    await tap('Save');

    await see('Saved in Feenote only. It has no access to your calendar.');
    await see('Deposition');
    await seeOnServer([{ title: 'Deposition' }]);
    expect(phone.calendarEvents()).toEqual([]);
  });

  test('gains the event, and loses it again when the switch is turned off', async () => {
    const phone = await startEvent();
    await toggle('Add to device calendar');
    await tapThrough('Save', 'Deposition');
    expect(phone.calendarEvents()).toMatchObject([{ title: 'Deposition' }]);

    await toggle('Add to device calendar');
    await tap('Save');
    expect(phone.calendarEvents()).toEqual([]);
  });
});

describe('the form', () => {
  test('keeps an event’s length when its start moves', async () => {
    await startEvent();
    await pickDay('Start date', plusDays(today(), 3));
    await pickTime('Start time', '09:30');
    await tap('Save');

    await seeOnServer([{ start: inDays(3, '09:30'), end: inDays(3, '10:30') }]);
  });

  test('refuses an end before the start', async () => {
    await startEvent();
    await pickDay('End date', plusDays(today(), -1));
    await tap('Save');

    await see('It cannot end before it starts.');
  });

  test('saves offline as Pending, until the phone reconnects', async () => {
    const phone = await startEvent();
    await goOffline(phone);
    await toggle('All day');
    await tap('Save');
    await see('Pending');

    await goOnline(phone);
    await seeNo('Pending');
    await seeOnServer([{ allDay: true, start: today(), end: today() }]);
  });

  test('deletes an event', async () => {
    await addEvent(timekeeper);
    await openCalendar('Status conference', 'Delete event');

    await seeNo('Status conference');
    await seeOnServer([]);
  });
});

test('a conflict shows the colleague’s version, and "Keep mine" settles it', async () => {
  const event = await addEvent(admin, { caseId });
  const phone = await openCalendar('Status conference');
  await goOffline(phone);
  await editEntry(admin, event, { location: 'Courtroom 9' });
  await fill('Location', 'Chambers');
  await tap('Save');
  await goOnline(phone);
  await tap('Conflict');
  await see('Courtroom 9');
  await tap('Keep mine');

  await seeOnServer([{ location: 'Chambers' }]);
});

test('"Log time" brings the event’s case, day, length and title', async () => {
  await addEvent(admin, { caseId, start: inDays(0), end: inDays(0, '15:30') });
  await openCalendar('Log time', 'Save');

  await waitFor(async () => {
    expect(await entriesOnServer(admin, caseId)).toMatchObject([
      { date: today(), minutes: 90, description: 'Status conference' },
    ]);
  });
});

test('the agenda lists a trial on each of its days', async () => {
  await addEvent(timekeeper, { title: 'Trial', start: inDays(1), end: inDays(3) });
  await openAt(timekeeper, '/(more)/more');
  await tapThrough('Calendar', 'Agenda');

  await see(/^From/);
  await see('All day');
  await see(/^Until/);
});

describe('a month older than the phone’s copy', () => {
  const turnBack = () => tapThrough(...Array(5).fill('Previous month'));

  test('is read from the server', async () => {
    const start = localDay(startOfMonth(subMonths(new Date(), 5)));
    await addEvent(timekeeper, { allDay: true, start });
    await openCalendar();
    await turnBack();

    await see('Status conference');
  });

  test('is "Online only" without a signal', async () => {
    await goOffline(await openCalendar());
    await turnBack();

    await see('Online only');
  });
});

describe('a reminder', () => {
  const addReminded = () => addEvent(timekeeper, { start: inDays(2), reminderMin: 15 });

  test('opens its event', async () => {
    await addReminded();
    const phone = await openAs(timekeeper);
    await act(async () => phone.tapReminder(phone.scheduledReminders()[0]));

    expect(await screen.findByDisplayValue('Status conference')).toBeOnTheScreen();
  });

  test('opens its event from a closed app, with Home beneath it', async () => {
    await addReminded();
    const phone = await phoneOf(timekeeper);
    phone.tapReminder(phone.scheduledReminders()[0]);
    launch(phone);

    expect(await screen.findByDisplayValue('Status conference')).toBeOnTheScreen();
    await tap('Close');
    await seeHome();
  });

  test('offers Settings where notifications are refused', async () => {
    const phone = await startEvent();
    phone.allowed.reminders = false;
    await tapThrough('Reminder', '15 minutes before', 'Allow notifications in Settings');

    expect(phone.device.openSettings).toHaveBeenCalled();
  });
});

describe('among colleagues’ events', () => {
  beforeEach(async () => {
    await addEvent(timekeeper, { title: 'Own meeting', allDay: true });
    await addColleaguesEvent('Colleague’s hearing');
  });

  async function addColleaguesEvent(title) {
    const onItsCase = { caseId: (await addCase(admin)).id };
    await addEvent(admin, { title, allDay: true, ...onItsCase });
    return onItsCase;
  }

  test('“Mine” holds one’s own events, and those of cases with one’s work or task', async () => {
    await logTime(timekeeper, await addColleaguesEvent('On a case with my time'));
    await addTask(timekeeper, await addColleaguesEvent('On a case with my task'));
    await openAt(timekeeper, '/(calendar)/calendar?view=agenda');
    await tap('Mine');

    await seeNo('Colleague’s hearing');
    await see('Own meeting');
    await see('On a case with my time');
    await see('On a case with my task');
  });

  test('Home shows a colleague’s hearing in a small firm', async () => {
    await openAs(timekeeper);

    await see('Colleague’s hearing');
  });

  test('Home shows only one’s own events in a firm of over ten', async () => {
    await Promise.all(range(9).map(() => inviteColleague(admin)));
    await openAs(timekeeper);

    await see('Own meeting');
    await seeNo('Colleague’s hearing');
  });
});
