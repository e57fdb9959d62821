import { addEvent, addTask } from '@feenote/dev/testing/agenda';
import { addCase, logTime } from '@feenote/dev/testing/builders';
import { inviteColleague } from '@feenote/dev/testing/team';
import { range } from 'es-toolkit/math';

import { openAs, openAt } from '../support/app';
import { see, seeNo, tap } from '../support/gestures';
import { newFirm } from '../support/server';

let admin, timekeeper;
beforeEach(async () => {
  ({ admin, timekeeper } = await newFirm());
  await addEvent(timekeeper, { title: 'Own meeting', allDay: true });
  await addColleaguesEvent('Colleague’s hearing');
});

async function addColleaguesEvent(title) {
  const { id: caseId } = await addCase(admin);
  await addEvent(admin, { title, caseId, allDay: true });
  return { caseId };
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
