import {
  addCase,
  editEntry,
  finalInvoice,
  logTime,
  newTime,
  push,
} from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';
import { expect } from 'vitest';

import { test } from './fixtures.ts';
import { pulledCopy } from './pulls.ts';

const raiseRate = (admin, caseId, repriceUnbilled) =>
  accepted(admin.patch(`/cases/${caseId}`, { hourlyRate: 30_000, repriceUnbilled }));

test('prices time itself, whatever the phone sends', async ({ timekeeper, caseId }) => {
  const entry = await logTime(timekeeper, { caseId, minutes: 90, rate: 1, amount: 1 });

  expect(entry).toMatchObject({ rate: 20_000, amount: 30_000 });
});

test('a person’s rate on a case applies to them alone', async ({ admin, timekeeper, caseId }) => {
  await admin.patch(`/cases/${caseId}`, { rates: [{ userId: timekeeper.id, rate: 0 }] });

  expect((await logTime(timekeeper, { caseId })).rate).toBe(0);
  expect((await logTime(admin, { caseId })).rate).toBe(20_000);
});

test('the default rate applies on a case without one', async ({ admin }) => {
  await admin.patch('/me', { defaultRate: 35_000 });
  const matter = await addCase(admin, { hourlyRate: null });

  expect((await logTime(admin, { caseId: matter.id })).rate).toBe(35_000);
});

test('an edit keeps the rate that the entry was saved with', async ({ admin, caseId }) => {
  const entry = await logTime(admin, { caseId });
  await raiseRate(admin, caseId, false);

  expect((await editEntry(admin, entry, { minutes: 60 })).amount).toBe(20_000);
});

test('an entry that an admin moves takes its owner’s rate there', async ({
  admin,
  timekeeper,
  caseId,
}) => {
  const entry = await logTime(timekeeper, { caseId });
  const other = await addCase(admin, { rates: [{ userId: timekeeper.id, rate: 12_000 }] });

  expect(await editEntry(admin, entry, { caseId: other.id })).toMatchObject({
    userId: timekeeper.id,
    rate: 12_000,
  });
});

test('a timekeeper cannot override a rate', async ({ timekeeper, caseId }) => {
  const result = await push(timekeeper, newTime({ caseId, rateOverride: 90_000 }));

  expect(result).toMatchObject({ outcome: 'refused', message: 'Only an admin can set a rate.' });
});

test('a timekeeper’s edit keeps an admin’s override', async ({ admin, timekeeper, caseId }) => {
  const entry = await editEntry(admin, await logTime(timekeeper, { caseId }), {
    rateOverride: 500,
  });

  expect((await editEntry(timekeeper, entry, { minutes: 60, rateOverride: null })).amount).toBe(
    500,
  );
});

test('repricing gives unbilled time the new rate', async ({ admin, caseId }) => {
  const entry = await logTime(admin, { caseId });
  await raiseRate(admin, caseId, true);

  expect(await pulledCopy(admin, entry)).toMatchObject({ rate: 30_000, amount: 15_000 });
});

test('repricing spares an override', async ({ admin, caseId }) => {
  const entry = await logTime(admin, { caseId, rateOverride: 500 });
  await raiseRate(admin, caseId, true);

  expect(await pulledCopy(admin, entry)).toEqual(entry);
});

test('repricing spares invoiced time', async ({ admin, caseId }) => {
  const entry = await logTime(admin, { caseId });
  await finalInvoice(admin, { caseId });
  await raiseRate(admin, caseId, true);

  expect((await pulledCopy(admin, entry)).rate).toBe(20_000);
});
