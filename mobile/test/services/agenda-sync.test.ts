import { addEvent, addTask } from '@feenote/dev/testing/agenda';
import { addCase, changeOf, editEntry, push, today } from '@feenote/dev/testing/builders';
import { accepted, signIn } from '@feenote/dev/testing/people';
import { taskFieldsSchema } from '@feenote/domain/api/tasks';
import { plusDays } from '@feenote/domain/days';
import { addDays } from 'date-fns/addDays';

import { forgetAllButUnsent, forgetOldRecords } from '@/storage/forget-records';
import { serverRecord } from '@/storage/local-record';
import { listUnsent } from '@/storage/records';

import { newPhone } from '../support/phone';
import { newFirm, server, withRestorableServer } from '../support/server';
import { relaunch, signInOn } from '../support/services';
import { stopTimers } from '../support/timers';

let admin, timekeeper, caseId, phone, account;

async function signInTimekeeper() {
  ({ admin, timekeeper } = await newFirm());
  caseId = (await addCase(admin)).id;
  phone = await newPhone();
  ({ account } = await signInOn(phone, timekeeper));
}

const held = (kind) => account.records.editable[kind].all().map(serverRecord);

async function tickOff(task) {
  await account.sync.now();
  const opened = account.records.editable.task.get(task.id);
  account.editor.save(opened, taskFieldsSchema.parse({ ...task, done: true }));
  await account.sync.now();
}

describe('a phone', () => {
  beforeEach(signInTimekeeper);

  test('holds a colleague’s task on a case, and can change it', async () => {
    await tickOff(await addTask(admin, { caseId }));

    expect(held('task')).toMatchObject([{ userId: admin.id, done: true }]);
  });

  test('keeps no wording of a task that has left its view', async () => {
    await tickOff(await addTask(admin, { caseId }));
    await editEntry(admin, held('task')[0], { caseId: null });
    await account.sync.now();

    expect([...held('task'), ...account.records.savedVersions.all()]).toEqual([]);
  });

  test('keeps only open tasks and coming events past 90 days', async () => {
    const open = await addTask(timekeeper, { dueDate: today() });
    const coming = await addEvent(timekeeper, { allDay: true, start: plusDays(today(), 400) });
    await addTask(timekeeper, { done: true });
    await addEvent(timekeeper);
    await account.sync.now();

    stopTimers();
    jest.setSystemTime(addDays(Date.now(), 92));
    forgetOldRecords(account.records);

    expect([...held('task'), ...held('event')]).toEqual([open, coming]);
  });

  test('remembers its device calendar’s copies through a sign-out', () => {
    const copy = { deviceEventId: '17', copied: 'Status conference' };
    account.records.deviceEvents.write([['event', copy]]);
    forgetAllButUnsent(account.records);

    expect(account.records.deviceEvents.all()).toEqual([copy]);
  });
});

describe('after a restore', () => {
  const { backUp, restore } = withRestorableServer();
  beforeEach(signInTimekeeper);

  async function restoreAndSignIn(backup) {
    await restore(backup);
    await (await relaunch(phone)).catchUp();
    ({ account } = await signInOn(phone, timekeeper));
    admin = await signIn(server.url, { email: admin.email, password: admin.password });
  }

  test('a phone sends back the tasks and events that were lost', async () => {
    const backup = await backUp();
    const event = await addEvent(timekeeper);
    await tickOff(await addTask(admin, { caseId }));

    await restoreAndSignIn(backup);

    expect(listUnsent(account.records)).toEqual([]);
    expect(held('task')).toMatchObject([{ userId: admin.id, done: true }]);
    expect(held('event')).toMatchObject([{ id: event.id }]);
  });

  test('an old copy that is refused and retried gives way to a colleague’s later one', async () => {
    const setStatus = (status) => accepted(admin.patch(`/cases/${caseId}`, { status }));
    await setStatus('closed');
    const backup = await backUp();
    await setStatus('open');
    const task = await addTask(admin, { caseId });
    await account.sync.now();
    const later = await editEntry(admin, task, { title: 'Later title' });
    const lostEpoch = account.records.epoch.get();

    await restoreAndSignIn(backup);
    await setStatus('open');
    await push(admin, { ...changeOf(later, {}), lostEpoch });
    account.editor.keepMine(account.records.editable.task.get(task.id));
    await account.sync.now();

    expect(listUnsent(account.records)).toEqual([]);
    expect(held('task')).toMatchObject([{ title: 'Later title' }]);
  });
});
