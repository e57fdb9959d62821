import { addExpense, editEntry, logTime, newExpense, push } from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';
import { expect } from 'vitest';

import { test } from './fixtures.ts';
import { requestFor, ROUTES } from './route-table.ts';

const feedOf = async (person) => (await accepted(person.get('/activity'))).items;

/** What the action adds to the feed, newest first. */
async function loggedBy(admin, action) {
  const before = await feedOf(admin);
  await action();
  const added = (await feedOf(admin)).slice(0, -before.length);
  return added.map((row) => `${row.action} ${row.entityType}`);
}

test.for(ROUTES)('$route logs what it changes', async (row, { server, admin }) => {
  const request = await requestFor(row, admin, server);

  expect(await loggedBy(admin, () => accepted(admin.request(request)))).toEqual(
    row.logs ? [row.logs] : [],
  );
});

test('logs closing and reopening a case', async ({ admin, caseId }) => {
  const setStatus = (status) => () => admin.patch(`/cases/${caseId}`, { status });

  expect(await loggedBy(admin, setStatus('closed'))).toEqual(['closed case']);
  expect(await loggedBy(admin, setStatus('open'))).toEqual(['reopened case']);
});

test.for([
  ['updated expense', { quantity: 2 }],
  ['deleted expense', null],
])('a push logs “%s”', async ([row, fields], { admin, caseId }) => {
  const expense = await addExpense(admin, { caseId });

  expect(await loggedBy(admin, () => editEntry(admin, expense, fields))).toEqual([row]);
});

test('a repeated push logs nothing more', async ({ admin, caseId }) => {
  const change = newExpense({ caseId });
  await push(admin, change);

  expect(await loggedBy(admin, () => push(admin, change))).toEqual([]);
});

test('a refused action logs nothing', async ({ admin, caseId }) => {
  await logTime(admin, { caseId });

  expect(await loggedBy(admin, () => admin.delete(`/cases/${caseId}`))).toEqual([]);
});

test('a timekeeper sees only what they did', async ({ timekeeper, caseId }) => {
  await logTime(timekeeper, { caseId });

  const actors = new Set((await feedOf(timekeeper)).map((row) => row.userId));
  expect(actors).toEqual(new Set([timekeeper.id]));
});
