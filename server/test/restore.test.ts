import { appendFileSync, mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { addClient, addExpense, addReceipt } from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';
import { invite, mailTo } from '@feenote/dev/testing/portal';
import { describe, expect } from 'vitest';

import { tablesHolding } from './erasure-fixtures.ts';
import { damageDatabase, loseDisk, test } from './restore-fixtures.ts';
import { subjectsTo } from './stripe-fixtures.ts';

const clientNames = async (admin) =>
  (await accepted(admin.get('/clients'))).items.map(({ name }) => name);

test('can be undone', async ({ server, admin, restore }) => {
  const backup = await server.backUp();
  await addClient(admin, { name: 'Later' });
  const { keptIn } = await server.restore(backup);

  expect(await clientNames(await restore(keptIn))).toEqual(['Later']);
});

test('sets a damaged database aside as it is', async ({ server }) => {
  const { keptIn } = await server.restore(await server.backUp(), damageDatabase(server));

  expect(readFileSync(path.join(keptIn, 'feenote.sqlite'), 'utf8')).toBe('Noise');
});

describe('a restore that fails', () => {
  test.for([
    ['feenote.sqlite', (file) => appendFileSync(file, 'Noise')],
    ['receipts', (folder) => rmSync(folder, { recursive: true })],
    ['checksums.json', rmSync],
  ])('on damage to %s changes nothing', async ([name, damage], { server, admin, caseId }) => {
    await addReceipt(admin, await addExpense(admin, { caseId }));
    const backup = await server.backUp();
    await addClient(admin, { name: 'Later' });
    damage(path.join(backup, name));

    await expect(server.restore(backup)).rejects.toThrow(`not whole: ${name}`);
    expect(await clientNames(admin)).toContain('Later');
  });

  test('while it moves files in loses nothing', async ({ server, admin, caseId }) => {
    const earlier = await addReceipt(admin, await addExpense(admin, { caseId }));
    const folder = path.join(server.parts.receiptsFolder, admin.firmId);
    const [earlierFile] = readdirSync(folder);
    const backup = await server.backUp();
    await accepted(admin.delete(earlier.receiptUrl));
    const expense = await addReceipt(admin, await addExpense(admin, { caseId }));
    mkdirSync(path.join(folder, earlierFile));

    await expect(server.restore(backup)).rejects.toThrow('rename');
    expect((await admin.get(expense.receiptUrl)).status).toBe(200);
  });
});

describe('someone erased since the backup', () => {
  async function erase(server, person) {
    await accepted(person.post('/me/deletion-request', { password: person.password }));
    server.clock.advanceDays(9);
    await server.runJobs();
  }

  test('is erased again', async ({ server, timekeeper }) => {
    const backup = await server.backUp();
    await erase(server, timekeeper);
    await server.restore(backup);

    const bytes = readFileSync(path.join(server.folders.data, 'feenote.sqlite'));
    expect(bytes.includes(timekeeper.email)).toBe(false);
  });

  test('is known from a later backup if the disk is lost', async ({ server, timekeeper }) => {
    const backup = await server.backUp();
    await erase(server, timekeeper);
    await server.backUp();
    await server.restore(backup, loseDisk(server));

    expect(tablesHolding(server, timekeeper.email)).toEqual([]);
  });

  test('still has their phone wiped', async ({ server, timekeeper, guest }) => {
    const backup = await server.backUp();
    await erase(server, timekeeper);
    await server.restore(backup);

    expect((await guest.post('/auth/refresh', timekeeper.tokens)).data.code).toBe('account_erased');
  });
});

test('mail that waited in the backup is not sent again', async ({ server, admin }) => {
  const { id, email } = await addClient(admin, { email: 'ap@norvik.example' });
  await invite(admin, id);
  await server.restore(await server.backUp());

  expect(await mailTo(server.url, email)).toEqual([]);
});

test('the admins are told', async ({ server, admin }) => {
  await server.restore(await server.backUp());

  expect(await subjectsTo(server, admin)).toEqual(['Feenote was restored from a backup']);
});
