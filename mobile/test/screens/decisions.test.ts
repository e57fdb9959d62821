import { addEvent, addTask } from '@feenote/dev/testing/agenda';
import { addCase, editEntry, finalInvoice, logTime } from '@feenote/dev/testing/builders';

import { withServerCopy } from '@/services/sync/transitions';
import { blankRecord, shownFields } from '@/storage/local-record';

import { launch } from '../support/app';
import { see, tap } from '../support/gestures';
import { newPhone } from '../support/phone';
import { newFirm } from '../support/server';
import { signInOn } from '../support/services';

let admin, timekeeper;
beforeEach(async () => {
  ({ admin, timekeeper } = await newFirm());
});

/** Opens Home on a phone that has sent an edit to this version of the record. */
async function openAfterEditing(kind, record, fields) {
  const phone = await newPhone();
  const { session, account } = await signInOn(phone, admin);
  const opened = withServerCopy(blankRecord(kind, record.id), {
    updatedAt: record.updatedAt,
    record,
  });
  account.editor.save(opened, { ...shownFields(opened), ...fields });
  await account.sync.now();
  session.close();
  launch(phone);
}

test.each([
  ['task', addTask],
  ['event', addEvent],
])('Home leads to the %s that changed elsewhere', async (kind, add) => {
  const record = await add(admin);
  await editEntry(admin, record, { title: 'Theirs' });
  await openAfterEditing(kind, record, { title: 'Mine' });

  await tap(`1 ${kind} needs your decision`);

  await see('Needs your decision');
  await see('Conflict');
});

test('Home leads to a correction of a colleague’s entry that was invoiced meanwhile', async () => {
  const { id: caseId } = await addCase(admin);
  const entry = await logTime(timekeeper, { caseId });
  await finalInvoice(admin, { caseId });
  await openAfterEditing('timeEntry', entry, { minutes: 45 });

  await tap('1 time entry needs your decision');

  await see('Not accepted');
});
