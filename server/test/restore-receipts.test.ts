import { readdirSync } from 'node:fs';
import path from 'node:path';

import { addExpense, addReceipt, logTime, push } from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';
import { describe, expect } from 'vitest';

import {
  damageDatabase,
  recoveryOf,
  signInAgain,
  test as restoreTest,
} from './restore-fixtures.ts';

/** The backup holds `kept` and its receipt, but neither `lost` nor its receipt. */
const test = restoreTest
  .extend('kept', async ({ admin, caseId }) =>
    addReceipt(admin, await addExpense(admin, { caseId })),
  )
  .extend('backup', ({ server, kept: _kept }) => server.backUp())
  .extend('lost', async ({ admin, caseId, backup: _backup }) =>
    addReceipt(admin, await addExpense(admin, { caseId })),
  )
  .extend(
    'listFiles',
    ({ server, admin }) =>
      () =>
        readdirSync(path.join(server.parts.receiptsFolder, admin.firmId)),
  );

test('a receipt that was removed since comes back', async ({ admin, kept, backup, restore }) => {
  await accepted(admin.delete(kept.receiptUrl));
  const restored = await restore(backup);

  expect((await restored.get(kept.receiptUrl)).status).toBe(200);
});

test('a later receipt replaces the backup’s', async ({
  admin,
  kept,
  backup,
  restore,
  listFiles,
}) => {
  const { receiptUrl } = await addReceipt(admin, kept);
  const restored = await restore(backup);

  expect((await restored.get(receiptUrl)).status).toBe(200);
  expect(listFiles()).toHaveLength(1);
});

describe('the receipt of an expense that was lost', () => {
  test('comes back with it', async ({ caseId, lost, backup, restore }) => {
    const admin = await restore(backup);
    await logTime(admin, { caseId });
    await push(admin, recoveryOf(lost));

    expect((await admin.get(lost.receiptUrl)).status).toBe(200);
  });

  test('outlasts a damaged database', async ({ server, lost, backup, listFiles }) => {
    await server.restore(backup, damageDatabase(server));

    expect(listFiles()).toContainEqual(expect.stringContaining(lost.id));
  });

  test('is in the next backup', async ({ server, admin, lost, backup }) => {
    await server.restore(backup);
    const files = readdirSync(path.join(await server.backUp(), 'receipts', admin.firmId));

    expect(files).toContainEqual(expect.stringContaining(lost.id));
  });

  test('is erased after 90 days', async ({ server, admin, caseId, lost, backup, listFiles }) => {
    await server.restore(backup);
    server.clock.advanceDays(91);
    await logTime(await signInAgain(server, admin), { caseId });

    expect(listFiles()).not.toContainEqual(expect.stringContaining(lost.id));
  });
});
