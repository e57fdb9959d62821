import { addEvent, addTask } from '@feenote/dev/testing/agenda';
import { changeOf, editEntry, push } from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';
import { addAdmin } from '@feenote/dev/testing/team';
import { describe, expect } from 'vitest';

import { test as serverTest } from './fixtures.ts';
import { pull, pulledCopy } from './pulls.ts';
import { readZip } from './read-zip.ts';

const test = serverTest.extend('otherAdmin', ({ admin }) => addAdmin(admin));

const LEARNS_NOTHING = { outcome: 'refused', record: null, updatedAt: null };

describe.for([
  ['a task', addTask, 'tasks.json'],
  ['an event', addEvent, 'events.json'],
])('%s', ([, add, file]) => {
  test('on a case is pulled by everyone, once', async ({ admin, timekeeper, caseId }) => {
    const { since } = await pull(admin);
    const record = await add(admin, { caseId });

    expect((await pull(admin, since)).changes).toMatchObject([{ record }]);
    expect((await pull(timekeeper, since)).changes).toMatchObject([{ record }]);
  });

  test('stays its creator’s when a colleague edits it', async ({ admin, timekeeper, caseId }) => {
    const edited = await editEntry(timekeeper, await add(admin, { caseId }), { title: 'Moved' });

    expect(edited).toMatchObject({ title: 'Moved', userId: admin.id });
  });

  test('that was deleted conflicts with a colleague’s edit', async ({
    admin,
    timekeeper,
    caseId,
  }) => {
    const item = await add(admin, { caseId });
    await editEntry(admin, item, null);

    expect((await push(timekeeper, changeOf(item, { title: 'Moved' }))).outcome).toBe('conflict');
    expect(await pulledCopy(timekeeper, item)).toBeNull();
  });

  test('with no case leaves no trace in an admin’s pull', async ({ admin, timekeeper }) => {
    const { since } = await pull(admin);
    await add(timekeeper);

    expect((await pull(admin, since)).changes).toEqual([]);
  });

  test.for([{}, { title: 'Mine' }, null])(
    'with no case tells nothing to an admin’s push of %j',
    async (fields, { admin, timekeeper }) => {
      const change = changeOf(await add(timekeeper), fields);

      expect(await push(admin, change)).toMatchObject(LEARNS_NOTHING);
    },
  );

  test('tells nothing to another firm', async ({ admin, otherFirm, caseId }) => {
    const item = await add(admin, { caseId });

    expect(await push(otherFirm.admin, changeOf(item, {}))).toMatchObject(LEARNS_NOTHING);
    expect(await pulledCopy(otherFirm.admin, item)).toBeUndefined();
  });

  test('that leaves its case is pulled as a delete', async ({ admin, timekeeper, caseId }) => {
    const item = await add(timekeeper, { caseId });
    await editEntry(timekeeper, item, { caseId: null });

    expect((await pull(admin, item.updatedAt)).changes).toMatchObject([
      { id: item.id, record: null },
    ]);
  });

  test('that has left its case is heard of no more', async ({ admin, timekeeper, caseId }) => {
    const item = await editEntry(timekeeper, await add(timekeeper, { caseId }), { caseId: null });
    await editEntry(timekeeper, item, { title: 'Interview' });

    expect((await pull(admin, item.updatedAt)).changes).toEqual([]);
  });

  test('that has left its case is not shown to a repeated change', async ({
    admin,
    timekeeper,
    caseId,
  }) => {
    const change = changeOf(await add(timekeeper, { caseId }), { title: 'Moved' });
    await editEntry(timekeeper, (await push(admin, change)).record, { caseId: null });

    expect(await push(admin, change)).toMatchObject({ outcome: 'saved', record: null });
  });

  test('cannot be taken off its case by a bystander', async ({ admin, timekeeper, caseId }) => {
    const change = changeOf(await add(timekeeper, { caseId }), { caseId: null });

    expect((await push(admin, change)).message).toContain('Keep it on a case');
  });

  test('is in the firm’s export only if on a case', async ({ admin, timekeeper, caseId }) => {
    const shared = await add(timekeeper, { caseId });
    const hidden = await add(timekeeper);
    const files = await readZip(admin, (await accepted(admin.post('/firm/export-link'))).url);

    expect(files[file]).toMatchObject([{ id: shared.id }]);
    expect(files['activity.json'].at(-1).entityId).toBe(shared.id);
    expect(JSON.stringify(files)).not.toContain(hidden.id);
  });

  test('is in its creator’s export alone', async ({ admin, timekeeper }) => {
    const { updatedAt: _stamp, ...item } = await add(timekeeper);

    expect((await readZip(timekeeper, '/me/export'))[file]).toMatchObject([item]);
    expect((await readZip(admin, '/me/export'))[file]).toEqual([]);
  });
});

test('a task with no case follows its assignee', async ({ admin, timekeeper, otherAdmin }) => {
  const task = await addTask(admin, { assigneeId: timekeeper.id });
  expect(await pulledCopy(timekeeper, task)).toEqual(task);

  const passedOn = await editEntry(admin, task, { assigneeId: otherAdmin.id });

  expect((await pull(timekeeper, task.updatedAt)).changes).toMatchObject([{ record: null }]);
  expect(await pulledCopy(otherAdmin, task)).toEqual(passedOn);
});

test('an assignee who hands a task back sees it no more', async ({ admin, timekeeper }) => {
  const task = await addTask(admin, { assigneeId: timekeeper.id });
  const result = await push(timekeeper, changeOf(task, { assigneeId: admin.id }));

  expect(result).toMatchObject({ outcome: 'saved', record: null });
});
