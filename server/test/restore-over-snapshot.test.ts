import { cpSync, rmSync } from 'node:fs';

import { addExpense, addReceipt } from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';
import { expect } from 'vitest';

import { eraseNow, tablesHolding } from './erasure-fixtures.ts';
import { signInAgain, test } from './restore-fixtures.ts';

/** Backs up, has the host roll the disk back to an earlier snapshot, and restores over that. */
async function restoreOver(server, snapshot) {
  await server.restore(await server.backUp(), () => {
    rmSync(server.folders.data, { recursive: true });
    cpSync(snapshot, server.folders.data, { recursive: true });
  });
}

test('a person who was erased after the snapshot stays erased', async ({ server, timekeeper }) => {
  const snapshot = await server.backUp();
  await eraseNow(timekeeper);

  await restoreOver(server, snapshot);

  expect(tablesHolding(server, timekeeper.email)).toEqual([]);
});

test('the snapshot’s password does not come back', async ({ server, admin }) => {
  const snapshot = await server.backUp();
  const change = { currentPassword: admin.password, newPassword: 'four other plain words' };
  await accepted(admin.post('/me/password', change));

  await restoreOver(server, snapshot);

  await expect(signInAgain(server, admin)).rejects.toThrow('401');
});

test('the snapshot’s receipt does not replace a later one', async ({ server, admin, caseId }) => {
  const expense = await addReceipt(admin, await addExpense(admin, { caseId }));
  const snapshot = await server.backUp();
  const { receiptUrl } = await addReceipt(admin, expense);

  await restoreOver(server, snapshot);

  const { receiptId } = server.parts.database.one('SELECT receiptId FROM expenses');
  expect(receiptUrl).toContain(receiptId);
});
