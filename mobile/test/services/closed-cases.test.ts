import { addCase, newTime, today } from '@feenote/dev/testing/builders';
import { plusDays } from '@feenote/domain/days';

import { forgetOldRecords } from '@/storage/forget-records';
import { blankRecord } from '@/storage/local-record';

import { newPhone } from '../support/phone';
import { newFirm } from '../support/server';
import { signInOn } from '../support/services';

/** An offline phone that holds one case, closed this many days ago. */
async function phoneWithClosedCase(daysAgo) {
  const { admin } = await newFirm();
  const { id } = await addCase(admin, { status: 'closed' });
  const phone = await newPhone();
  const { account } = await signInOn(phone, admin);
  phone.setConnected(false);

  const { cases } = account.records;
  const closedAt = `${plusDays(today(), -daysAgo)}T12:00:00.000Z`;
  cases.write([[id, { ...cases.get(id), closedAt }]]);
  return { ...account, caseId: id };
}

test.each([
  [90, 1],
  [91, 0],
])('of a case closed %i days ago, the phone keeps %i', async (daysAgo, count) => {
  const { records } = await phoneWithClosedCase(daysAgo);
  forgetOldRecords(records);

  expect(records.cases.all()).toHaveLength(count);
});

test('a long-closed case stays while a stored entry uses it', async () => {
  const { records, editor, caseId } = await phoneWithClosedCase(91);
  const { id, record } = newTime({ caseId });
  editor.save(blankRecord('timeEntry', id), record);
  forgetOldRecords(records);

  expect(records.cases.all()).toHaveLength(1);
});
