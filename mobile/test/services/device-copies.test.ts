import { addEvent } from '@feenote/dev/testing/agenda';
import { addCase, editEntry } from '@feenote/dev/testing/builders';
import { delay } from 'es-toolkit/promise';

import { passMinutes, stopClock } from '../support/clock';
import { newPhone } from '../support/phone';
import { newFirm } from '../support/server';
import { signInOn } from '../support/services';

let admin, timekeeper, event, phone, session, account;
beforeEach(async () => {
  ({ admin, timekeeper } = await newFirm());
  event = await addEvent(admin, { caseId: (await addCase(admin)).id });
  phone = await newPhone();
  ({ session, account } = await signInOn(phone, timekeeper));
  await account.deviceCopies.add(event.id);
});

async function titlesAfterSync() {
  await account.sync.now();
  // The sync does not wait for the calendar.
  await delay(0);
  return phone.calendarEvents().map(({ title }) => title);
}

test('the copy follows a colleague’s edit', async () => {
  await editEntry(admin, event, { title: 'Pretrial' });

  expect(await titlesAfterSync()).toEqual(['Pretrial']);
});

test('the copy follows a colleague’s delete', async () => {
  await editEntry(admin, event, null);

  expect(await titlesAfterSync()).toEqual([]);
});

test('an unchanged event is not written again', async () => {
  await titlesAfterSync();

  expect(phone.device.calendar.save).toHaveBeenCalledTimes(1);
});

test('an edit made while access was withdrawn is copied once that is back', async () => {
  phone.allowed.calendar = false;
  await editEntry(admin, event, { title: 'Pretrial' });
  await titlesAfterSync();
  phone.allowed.calendar = true;

  expect(await titlesAfterSync()).toEqual(['Pretrial']);
});

test('the copy outlasts a sign-out, and catches up on the next sign-in', async () => {
  await session.signOut(account);
  await editEntry(admin, event, { title: 'Pretrial' });
  ({ account } = await signInOn(phone, timekeeper));

  expect(await titlesAfterSync()).toEqual(['Pretrial']);
});

test('the copy stays when its event grows too old for the phone', async () => {
  stopClock();
  passMinutes(91 * 24 * 60);
  account.records.editable.event.clear();

  expect(await titlesAfterSync()).toEqual(['Status conference']);
});
