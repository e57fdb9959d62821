import { existsSync, readdirSync } from 'node:fs';

import { startDevServer } from '@feenote/dev/server/dev-server';
import {
  addExpense,
  addReceipt,
  changeOf,
  editEntry,
  finalInvoice,
  newReceiptUrl,
  photo,
  push,
} from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';
import { LIMITS } from '@feenote/domain/limits';
import sharp from 'sharp';
import { expect } from 'vitest';

import { test as serverTest } from './fixtures.ts';
import { pulledCopy } from './pulls.ts';

const test = serverTest.extend('expense', ({ timekeeper, caseId }) =>
  addExpense(timekeeper, { caseId }),
);

const filesOf = ({ parts }) =>
  readdirSync(parts.receiptsFolder, { recursive: true }).filter((name) => name.endsWith('.jpg'));

test('an admin gets a colleague’s PNG as a JPEG', async ({ admin, timekeeper, expense }) => {
  const { receiptUrl } = await addReceipt(timekeeper, expense);
  const served = await accepted(admin.get(receiptUrl, { responseType: 'arraybuffer' }));
  expect((await sharp(served).metadata()).format).toBe('jpeg');
});

test('no cache may keep a receipt', async ({ timekeeper, expense }) => {
  const { receiptUrl } = await addReceipt(timekeeper, expense);
  expect(await timekeeper.get(receiptUrl)).toMatchObject({
    status: 200,
    headers: { 'cache-control': 'no-store' },
  });
});

test.for(['<html>Receipt</html>', ''])(
  'refuses %j labelled as a JPEG',
  async (text, { admin, expense }) => {
    const headers = { 'content-type': 'image/jpeg' };
    expect((await admin.put(newReceiptUrl(expense), Buffer.from(text), { headers })).status).toBe(
      422,
    );
  },
);

test('refuses a file over the size limit', async ({ server, admin, expense }) => {
  const reply = await server.app.inject({
    method: 'PUT',
    url: newReceiptUrl(expense),
    headers: { authorization: `Bearer ${admin.tokens.accessToken}` },
    body: Buffer.alloc(LIMITS.receiptBytes + 1),
  });

  expect(reply.statusCode).toBe(413);
});

test('keeps the file in the folder of its firm', async ({ server, admin, expense }) => {
  const firm = await accepted(admin.get('/firm'));
  await addReceipt(admin, expense);

  expect(filesOf(server)).toEqual([expect.stringMatching(`^${firm.id}`)]);
});

test.for([
  ['replacing the receipt', addReceipt],
  ['removing the receipt', (admin, saved) => accepted(admin.delete(saved.receiptUrl))],
  ['deleting the expense', (admin, saved) => editEntry(admin, saved, null)],
])('%s erases the photo', async ([, change], { server, admin, expense }) => {
  const saved = await addReceipt(admin, expense);
  const [file] = filesOf(server);
  await change(admin, saved);

  expect(filesOf(server)).not.toContain(file);
  expect((await admin.get(saved.receiptUrl)).status).toBe(404);
});

test('an edit from before the receipt is no conflict, and keeps it', async ({
  admin,
  timekeeper,
  expense,
}) => {
  const { receiptUrl } = await addReceipt(admin, expense);

  expect(await push(timekeeper, changeOf(expense, { quantity: 2 }))).toMatchObject({
    outcome: 'saved',
    record: { receiptUrl },
  });
});

test.for(['put', 'delete'])(
  'a late %s of a replaced photo leaves the new one',
  async (method, { timekeeper, expense }) => {
    const first = await addReceipt(timekeeper, expense);
    const second = await addReceipt(timekeeper, expense);
    await accepted(timekeeper.request({ method, url: first.receiptUrl, data: photo() }));

    expect(await pulledCopy(timekeeper, expense)).toEqual(second);
  },
);

test('an invoiced expense still takes its first receipt', async ({
  admin,
  timekeeper,
  expense,
  caseId,
}) => {
  await finalInvoice(admin, { caseId });

  expect((await timekeeper.put(newReceiptUrl(expense), photo())).status).toBe(200);
});

test('the receipt of an invoiced expense cannot change', async ({ admin, expense, caseId }) => {
  const { receiptUrl } = await addReceipt(admin, expense);
  await finalInvoice(admin, { caseId });

  expect((await admin.put(newReceiptUrl(expense), photo())).status).toBe(409);
  expect((await admin.delete(receiptUrl)).status).toBe(409);
});

test('a dev server without a data folder keeps no receipts', async () => {
  const { parts, stop } = await startDevServer();
  await stop();

  expect(existsSync(parts.receiptsFolder)).toBe(false);
});
