import { addEvent, addTask } from '@feenote/dev/testing/agenda';
import { changeOf, editEntry, logTime, push } from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';
import { expect } from 'vitest';

import { diskTest, eraseClient, eraseNow, test, waitDays } from './erasure-fixtures.ts';
import { pull, pulledCopy } from './pulls.ts';

diskTest.for([
  ['tasks', addTask],
  ['events', addEvent],
])(
  'no wording of an erased user’s own %s is left in any file',
  async ([, add], { server, timekeeper, tracesOf }) => {
    const wordings = ['See the cardiologist', 'Second opinion', 'Interview at Brandt'];
    await editEntry(timekeeper, await add(timekeeper, { title: wordings[0] }), {
      title: wordings[1],
    });
    await editEntry(timekeeper, await add(timekeeper, { title: wordings[2] }), null);
    expect(tracesOf(wordings)).toEqual(wordings);

    await eraseNow(timekeeper);
    await server.runJobs();
    await waitDays(server, 1);

    expect(tracesOf(wordings)).toEqual([]);
  },
);

test('the outlook counts the tasks and events that will go', async ({
  admin,
  timekeeper,
  caseId,
}) => {
  await addTask(timekeeper);
  await addEvent(timekeeper);
  await addEvent(timekeeper, { caseId });
  await addTask(admin, { assigneeId: timekeeper.id });

  expect((await accepted(timekeeper.get('/me/deletion'))).counts.tasksAndEvents).toBe(2);
});

test('an assignee’s phone is told that an erased user’s task is gone', async ({
  admin,
  timekeeper,
}) => {
  const task = await addTask(timekeeper, { assigneeId: admin.id });
  await eraseNow(timekeeper);

  expect((await pull(admin, task.updatedAt)).changes[0]).toMatchObject({
    id: task.id,
    record: null,
  });
});

test('an unsent edit cannot bring an erased task back', async ({ admin, timekeeper }) => {
  const task = await addTask(timekeeper, { assigneeId: admin.id });
  await eraseNow(timekeeper);

  expect((await push(admin, changeOf(task, { done: true }))).outcome).toBe('refused');
});

test('their open tasks on cases pass to an admin', async ({ admin, timekeeper, caseId }) => {
  const task = await addTask(timekeeper, { caseId });
  await eraseNow(timekeeper);

  expect((await pull(admin, task.updatedAt)).changes[0].record).toMatchObject({
    id: task.id,
    assigneeId: admin.id,
  });
});

test('their done tasks and their events on cases stay', async ({ admin, timekeeper, caseId }) => {
  const task = await addTask(timekeeper, { caseId, done: true });
  const event = await addEvent(timekeeper, { caseId });
  await eraseNow(timekeeper);

  expect([await pulledCopy(admin, task), await pulledCopy(admin, event)]).toEqual([task, event]);
});

test('a colleague’s task with no case goes back to that colleague', async ({
  admin,
  timekeeper,
}) => {
  const task = await addTask(admin, { assigneeId: timekeeper.id });
  await eraseNow(timekeeper);

  expect((await pulledCopy(admin, task)).assigneeId).toBe(admin.id);
});

test('a client who is erased whole takes their cases’ tasks and events', async ({
  admin,
  matter,
  caseId,
}) => {
  const task = await addTask(admin, { caseId });
  const event = await addEvent(admin, { caseId });
  await eraseClient(admin, { id: matter.clientId });

  expect([await pulledCopy(admin, task), await pulledCopy(admin, event)]).toEqual([null, null]);
});

test('an erased client’s kept cases keep their tasks', async ({ admin, matter, caseId }) => {
  const task = await addTask(admin, { caseId });
  await logTime(admin, { caseId });
  await eraseClient(admin, { id: matter.clientId });

  expect(await pulledCopy(admin, task)).toEqual(task);
});
