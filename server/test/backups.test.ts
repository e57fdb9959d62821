import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';

import { addClient, addExpense, addReceipt, photo } from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';
import { receiptUrl } from '@feenote/domain/api/receipts';
import Sqlite from 'better-sqlite3';
import { v7 as newId } from 'uuid';
import { expect, vi } from 'vitest';

import { test } from './restore-fixtures.ts';
import { temporaryFolder } from './temporary-folder.ts';
import { backUp } from '../src/backups/back-up.ts';
import { listBackups } from '../src/backups/shelf.ts';
import { attachReceipt } from '../src/receipts/expense-receipts.ts';

const foldersOf = (server) => listBackups(server.folders).map(({ folder }) => folder);

/** Acts at the moment when the next backup has copied the database, and no receipt yet. */
function midway(action) {
  const close = vi.spyOn(Sqlite.prototype, 'close').mockImplementation(function () {
    close.mockRestore();
    this.close();
    action();
  });
}

test('holds no byte of what was deleted', async ({ server, admin }) => {
  const client = await addClient(admin, { name: 'Quillfeather' });
  await accepted(admin.delete(`/clients/${client.id}`));
  const bytes = readFileSync(path.join(await server.backUp(), 'feenote.sqlite'));

  expect(bytes.includes('Quillfeather')).toBe(false);
});

test('follows a receipt that is replaced meanwhile', async ({ server, admin, caseId, restore }) => {
  const { id: expenseId } = await addReceipt(admin, await addExpense(admin, { caseId }));
  const context = { ...server.parts, firmId: admin.firmId, user: admin };
  const receiptId = newId();
  midway(() => attachReceipt(context, { expenseId, receiptId }, photo()));
  const restored = await restore(await server.backUp());

  expect((await restored.get(receiptUrl(expenseId, receiptId))).status).toBe(200);
});

test('names a receipt that the data folder has lost', async ({ server, admin, caseId }) => {
  const expense = await addReceipt(admin, await addExpense(admin, { caseId }));
  rmSync(server.parts.receiptsFolder, { recursive: true });

  const { missing } = await backUp(server.folders, new Date());
  expect(missing).toEqual([expect.stringContaining(expense.id)]);
});

test('takes the database of a server that is not upgraded yet', async ({ server }) => {
  server.parts.database.run('ALTER TABLE loose_receipts DROP COLUMN waitsUntil');
  const backup = await server.backUp();

  expect(foldersOf(server)).toEqual([backup]);
});

test('removes the backups over 21 days old', async ({ server }) => {
  await server.backUp();
  server.clock.advanceDays(2);
  const second = await server.backUp();
  server.clock.advanceDays(20);
  const third = await server.backUp();

  expect(foldersOf(server)).toEqual([second, third]);
});

test('removes nothing else that the folder holds', async ({ server }) => {
  const notes = path.join(server.folders.backups, '2001-01-01');
  mkdirSync(notes, { recursive: true });
  await server.backUp();

  expect(existsSync(notes)).toBe(true);
});

test('a failure leaves only the last whole backup, however old', async ({ server }) => {
  const whole = await server.backUp();
  server.clock.advanceDays(30);
  midway(() => {
    throw new Error('The disk is full');
  });

  await expect(server.backUp()).rejects.toThrow('full');
  expect(readdirSync(server.folders.backups)).toEqual([path.basename(whole), 'backups.lock']);
});

test('one that was killed midway is not offered, and goes at the next', async ({ server }) => {
  const backup = await server.backUp();
  renameSync(backup, `${backup}.partial`);
  expect(foldersOf(server)).toEqual([]);

  await server.backUp();
  expect(existsSync(`${backup}.partial`)).toBe(false);
});

test('two never run at once', async ({ server }) => {
  const first = server.backUp();

  await expect(server.backUp()).rejects.toThrow('Another backup');
  await first;
});

test('refuses a data folder without a database', async () => {
  const folders = { data: temporaryFolder(), backups: temporaryFolder() };

  await expect(backUp(folders, new Date())).rejects.toThrow('Check DATA_DIR');
});
