import { addTask } from '@feenote/dev/testing/agenda';
import { addCase, logTime, today } from '@feenote/dev/testing/builders';
import { plusDays } from '@feenote/domain/days';
import { screen } from '@testing-library/react-native';

import { killAndReopen, launch, openAs, seeHome, signInAs } from '../support/app';
import { goOffline, goOnline, see, seeNo } from '../support/gestures';
import { newPhone } from '../support/phone';
import { newFirm } from '../support/server';

test('the week’s chart tells a screen reader its hours', async () => {
  const { admin } = await newFirm();
  const { id: caseId } = await addCase(admin);
  await logTime(admin, { caseId, minutes: 90 });
  await logTime(admin, { caseId, minutes: 30, billable: false });
  await openAs(admin);

  expect(screen.getByRole('img', { name: /^This week/ })).toHaveAccessibleName(
    /: 1\.5 h billable, 0\.5 h non-billable\./,
  );
});

test('Home lists one’s own open tasks for today, and counts the overdue', async () => {
  const { admin, timekeeper } = await newFirm();
  await addTask(admin, { title: 'Serve notice', dueDate: today() });
  await addTask(admin, { dueDate: today(), done: true });
  await addTask(admin, { dueDate: today(), assigneeId: timekeeper.id });
  await addTask(admin, { dueDate: plusDays(today(), -1) });
  await openAs(admin);

  expect(screen.getByRole('checkbox')).toHaveAccessibleName('Done: Serve notice');
  await see('1 task is overdue');
});

test('the last 10 activity items are still there after a restart with no signal', async () => {
  const { admin } = await newFirm();
  for (let count = 0; count < 11; count += 1) await addTask(admin);
  const phone = await openAs(admin);
  await see('Recent activity');
  await goOffline(phone);
  killAndReopen(phone);
  await seeHome();

  expect(screen.getAllByText(/^You added the task/)).toHaveLength(10);
});

test('a new phone says that it is loading, until its first pull is done', async () => {
  const { admin } = await newFirm();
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
  const { admin } = await newFirm();
  const phone = await openAs(admin);
  await see('First steps');
  await goOffline(phone);
  await addTask(admin, { title: 'Serve notice', dueDate: today() });
  await goOnline(phone);
  await see('Serve notice');

  expect(phone.signal.count('GET /me/deletion')).toBe(1);
});
