import { addCase, today } from '@feenote/dev/testing/builders';
import { plusDays } from '@feenote/domain/days';
import { addDays } from 'date-fns/addDays';

import { newPhone } from '../support/phone';
import { advanceServerClock, newFirm } from '../support/server';
import { capture, relaunch, signInOn } from '../support/services';
import { stopTimers } from '../support/timers';

test('an entry leaves the phone once it is over 90 days old', async () => {
  const { admin } = await newFirm();
  const caseId = (await addCase(admin)).id;
  const phone = await newPhone();
  const { account } = await signInOn(phone, admin);
  capture(account, { caseId, date: plusDays(today(), -89) });
  await account.sync.now();

  await advanceServerClock(2);
  stopTimers();
  jest.setSystemTime(addDays(Date.now(), 2));
  const { id } = capture(account, { caseId });
  await account.sync.now();

  const { records } = await relaunch(phone);
  expect(records.editable.timeEntry.all()).toMatchObject([{ id }]);
});
