import { connectBooks, revokeBooks } from '@feenote/dev/testing/accounting';
import { addEvent, addTask } from '@feenote/dev/testing/agenda';
import {
  addCase,
  addClient,
  editEntry,
  finalInvoice,
  logTime,
  today,
} from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';
import { plusDays } from '@feenote/domain/days';
import { screen } from '@testing-library/react-native';

import { withServerCopy } from '@/services/sync/transitions';
import { blankRecord, shownFields } from '@/storage/local-record';

import { killAndReopen, launch, openAs, seeHome, signInAs } from '../support/app';
import { goOffline, goOnline, see, seeNo, tap } from '../support/gestures';
import { newPhone } from '../support/phone';
import { newFirm } from '../support/server';
import { signInOn } from '../support/services';

let admin, timekeeper;
beforeEach(async () => {
  ({ admin, timekeeper } = await newFirm());
});

test('the week’s chart tells a screen reader its hours', async () => {
  const { id: caseId } = await addCase(admin);
  await logTime(admin, { caseId, minutes: 90 });
  await logTime(admin, { caseId, minutes: 30, billable: false });
  await openAs(admin);

  expect(screen.getByRole('img', { name: /^This week/ })).toHaveAccessibleName(
    /: 1\.5 h billable, 0\.5 h non-billable\./,
  );
});

test('Home lists one’s own open tasks for today, and counts the overdue', async () => {
  await addTask(admin, { title: 'Serve notice', dueDate: today() });
  await addTask(admin, { dueDate: today(), done: true });
  await addTask(admin, { dueDate: today(), assigneeId: timekeeper.id });
  await addTask(admin, { dueDate: plusDays(today(), -1) });
  await openAs(admin);

  expect(screen.getByRole('checkbox')).toHaveAccessibleName('Done: Serve notice');
  await see('1 task is overdue');
});

test('the last 10 activity items are still there after a restart with no signal', async () => {
  for (let count = 0; count < 11; count += 1) await addTask(admin);
  const phone = await openAs(admin);
  await see('Recent activity');
  await goOffline(phone);
  killAndReopen(phone);
  await seeHome();

  expect(screen.getAllByText(/^You added the task/)).toHaveLength(10);
});

test('a new phone says that it is loading, until its first pull is done', async () => {
  const phone = await newPhone();
  const heldPull = phone.signal.hold('GET /sync');
  launch(phone);
  await signInAs(admin);
  await see('Loading your firm’s records');
  const release = await heldPull;
  release();

  await seeNo('Loading your firm’s records');
});

test('catching up does not ask again whether the firm is closing', async () => {
  const phone = await openAs(admin);
  await see('First steps');
  await goOffline(phone);
  await addTask(admin, { title: 'Serve notice', dueDate: today() });
  await goOnline(phone);
  await see('Serve notice');

  expect(phone.signal.count('GET /me/deletion')).toBe(1);
});

test('Home leads an admin to a broken connection', async () => {
  await connectBooks(admin, 'xero');
  await revokeBooks(admin);
  await admin.post('/integrations/accounting/sync');
  await openAs(admin);
  await tap('Accounting needs attention');

  await see('Reconnect');
});

test('Home leads an admin to a client’s deletion request', async () => {
  const { id } = await addClient(admin);
  await accepted(admin.post(`/clients/${id}/deletion-request`, { receivedOn: today() }));
  await openAs(admin);
  await tap('Deletion request');

  await see('They have asked to be deleted');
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
