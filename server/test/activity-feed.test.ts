import { addEvent, addTask, newTask } from '@feenote/dev/testing/agenda';
import { editEntry, finalInvoice, logTime, pay } from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';
import { addAdmin, editMember } from '@feenote/dev/testing/team';
import { expect } from 'vitest';

import { eraseNow, logRequest, test } from './erasure-fixtures.ts';

const feedOf = async (person) => (await accepted(person.get('/activity'))).items;
const about = async (person, { id }) => (await feedOf(person)).filter((row) => row.entityId === id);
const actionsOn = async (person, record) => (await about(person, record)).map((row) => row.action);

test('an item carries today’s names', async ({ admin, matter }) => {
  await admin.patch('/me', { name: 'Dana Hale' });
  await admin.patch(`/cases/${matter.id}`, { title: 'Appeal' });

  expect((await about(admin, matter)).at(-1)).toMatchObject({
    userName: 'Dana Hale',
    entity: { name: 'Appeal', parentType: 'client', parentName: matter.clientName },
  });
});

test('a payment points to its invoice', async ({ admin }) => {
  const invoice = await finalInvoice(admin);
  await pay(admin, invoice, { amount: 100 });

  const [{ entity }] = await feedOf(admin);
  expect(entity).toMatchObject({ parentId: invoice.id, parentName: invoice.number });
});

test('a deletion request names whom it is for', async ({ admin, matter }) => {
  await logRequest(admin, { id: matter.clientId });

  const [{ entity }] = await feedOf(admin);
  expect(entity).toMatchObject({ parentType: 'client', parentName: matter.clientName });
});

test('a deleted record keeps its items, without its name', async ({
  admin,
  timekeeper,
  caseId,
}) => {
  const task = await addTask(timekeeper, { caseId });
  await editEntry(timekeeper, task, null);

  expect(await about(admin, task)).toMatchObject([{ entity: null }, { entity: null }]);
});

test('an erased person is named nowhere', async ({ admin, timekeeper }) => {
  await timekeeper.patch('/me', { name: 'Zebulon Quill' });
  await eraseNow(timekeeper);

  expect(JSON.stringify(await feedOf(admin))).not.toContain('Zebulon');
});

test.for([
  ['task', addTask],
  ['event', addEvent],
])(
  'an admin sees nothing of a private %s, even once it is deleted',
  async ([, add], { admin, timekeeper }) => {
    const record = await add(timekeeper);
    await editEntry(timekeeper, record, null);

    expect(await actionsOn(admin, record)).toEqual([]);
    expect(await actionsOn(timekeeper, record)).toEqual(['deleted', 'created']);
  },
);

test.for([
  ['task', addTask],
  ['event', addEvent],
])('only its creator can open a private %s', async ([kind, add], { admin, timekeeper }) => {
  const url = `/activity/${kind}/${(await add(timekeeper)).id}`;

  expect((await admin.get(url)).status).toBe(404);
  expect((await timekeeper.get(url)).status).toBe(200);
});

test('an admin sees a private task that is assigned to them', async ({ admin, timekeeper }) => {
  const task = await addTask(timekeeper, { assigneeId: admin.id });
  await editEntry(timekeeper, task, null);

  expect(await actionsOn(admin, task)).toEqual(['deleted', 'created']);
});

test('an admin’s task for themselves is listed once', async ({ admin }) => {
  expect(await actionsOn(admin, await addTask(admin))).toEqual(['created']);
});

test('a task that leaves its case takes its history along', async ({
  admin,
  timekeeper,
  caseId,
}) => {
  const task = await addTask(timekeeper, { caseId });
  await editEntry(timekeeper, task, { caseId: null });

  expect(await actionsOn(admin, task)).toEqual([]);
});

test('a former assignee no longer sees a private task', async ({ admin, timekeeper }) => {
  const task = await addTask(admin, { assigneeId: timekeeper.id });
  await editEntry(timekeeper, task, { assigneeId: admin.id });

  expect(await actionsOn(timekeeper, task)).toEqual([]);
});

test('a former admin cannot open the colleague’s entry that they corrected', async ({
  admin,
  caseId,
}) => {
  const colleague = await addAdmin(admin);
  const entry = await logTime(admin, { caseId });
  await editEntry(colleague, entry, { minutes: 5 });
  await editMember(admin, colleague, { role: 'timekeeper' });

  expect(await about(colleague, entry)).toMatchObject([{ entity: null }]);
});

test('pages hold the firm’s items and private ones, in order, once each', async ({
  admin,
  caseId,
}) => {
  const changes = Array.from({ length: 60 }, (_, index) =>
    newTask({ assigneeId: admin.id, caseId: index % 2 ? caseId : null }),
  );
  await accepted(admin.post('/sync', { changes }));
  const first = await accepted(admin.get('/activity'));
  const second = await accepted(admin.get(`/activity?cursor=${first.nextCursor}`));

  const tasks = [...first.items, ...second.items].filter((row) => row.entityType === 'task');
  expect(tasks.map((row) => row.entityId)).toEqual(changes.map(({ id }) => id).toReversed());
});
