import { addEvent, addTask, newEvent, newTask } from '@feenote/dev/testing/agenda';
import { editEntry, push, today } from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';
import { editMember } from '@feenote/dev/testing/team';
import { plusDays } from '@feenote/domain/days';
import { expect } from 'vitest';

import { test } from './fixtures.ts';
import { pull, pulledCopy } from './pulls.ts';
import { signInAgain } from './restore-fixtures.ts';

const close = (admin, caseId) => accepted(admin.patch(`/cases/${caseId}`, { status: 'closed' }));

function afterDays(server, days, person) {
  server.clock.advanceDays(days);
  return signInAgain(server, person);
}

test('a task keeps the time that it was done until it is reopened', async ({ admin }) => {
  const done = await editEntry(admin, await addTask(admin), { done: true });
  const renamed = await editEntry(admin, done, { title: 'Filed' });
  const reopened = await editEntry(admin, renamed, { done: false });

  expect(done.doneAt).toEqual(expect.any(String));
  expect([renamed.doneAt, reopened.doneAt]).toEqual([done.doneAt, null]);
});

test('a task cannot go to another firm’s person', async ({ admin, otherFirm }) => {
  const { message } = await push(admin, newTask({ assigneeId: otherFirm.admin.id }));

  expect(message).toContain('not in the team');
});

test('a deactivated person keeps their tasks, and gets no more', async ({ admin, timekeeper }) => {
  const task = await addTask(admin, { assigneeId: timekeeper.id });
  await editMember(admin, timekeeper, { active: false });

  expect((await editEntry(admin, task, { title: 'Later' })).title).toBe('Later');
  expect((await push(admin, newTask({ assigneeId: timekeeper.id }))).outcome).toBe('refused');
});

test.for([
  [{ start: '2027-01-07T15:00:00Z', end: '2027-01-07T14:00:00Z' }, 'cannot end before'],
  [{ start: '2027-01-07', end: '2027-01-07' }, 'takes times'],
  [{ start: '9999-12-31T23:00:00-12:00' }, 'Choose a date'],
  [{ title: ' ' }, 'Enter a title'],
])('an event of %j is refused', async ([fields, reason], { admin }) => {
  expect((await push(admin, newEvent(fields))).message).toContain(reason);
});

test('an event cannot be on another firm’s case', async ({ otherFirm, caseId }) => {
  expect((await push(otherFirm.admin, newEvent({ caseId }))).outcome).toBe('refused');
});

test('a closed case takes nothing new', async ({ admin, caseId }) => {
  await close(admin, caseId);

  await expect(addTask(admin, { caseId })).rejects.toThrow('This case is closed');
  await expect(addEvent(admin, { caseId })).rejects.toThrow('This case is closed');
});

test('a closed case’s task can still be ticked off', async ({ admin, caseId }) => {
  const task = await addTask(admin, { caseId });
  await close(admin, caseId);

  expect((await editEntry(admin, task, { done: true })).done).toBe(true);
});

test.for([
  ['a task', addTask],
  ['an event', addEvent],
])('%s keeps its case and client from being deleted', async ([, add], { admin, matter }) => {
  const item = await add(admin, { caseId: matter.id });

  expect((await admin.delete(`/cases/${matter.id}`)).data.code).toBe('has_tasks_or_events');
  expect((await admin.delete(`/clients/${matter.clientId}`)).data.code).toBe('has_tasks_or_events');

  await editEntry(admin, item, null);
  expect((await admin.delete(`/clients/${matter.clientId}`)).status).toBe(204);
});

test('after 90 days a phone gets a task only if it is open', async ({ server, admin }) => {
  const open = await addTask(admin, { dueDate: today() });
  const done = await addTask(admin, { done: true });
  const later = await afterDays(server, 92, admin);

  expect([await pulledCopy(later, open), await pulledCopy(later, done)]).toEqual([open, null]);
});

test('a phone gets an event until 90 days after its end', async ({ admin }) => {
  const start = plusDays(today(), -200);
  const ended = await addEvent(admin, { allDay: true, start, end: plusDays(today(), -91) });
  const recent = await addEvent(admin, { allDay: true, start, end: plusDays(today(), -90) });

  expect([await pulledCopy(admin, ended), await pulledCopy(admin, recent)]).toEqual([null, recent]);
});

test('a phone gets a long-closed case that has an open task', async ({ server, admin, matter }) => {
  await addTask(admin, { caseId: matter.id });
  await close(admin, matter.id);

  expect(await pulledCopy(await afterDays(server, 92, admin), matter)).toMatchObject({
    status: 'closed',
  });
});

test('an old event that is moved ahead brings its case back', async ({ server, admin, caseId }) => {
  const event = await addEvent(admin, { caseId, allDay: true });
  await close(admin, caseId);
  const later = await afterDays(server, 92, admin);
  const { since } = await pull(later);

  await editEntry(later, event, { end: plusDays(today(), 100) });

  expect((await pull(later, since)).changes.at(-1).record).toMatchObject({ id: caseId });
});
