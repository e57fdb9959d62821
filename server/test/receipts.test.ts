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

const picture = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'white' } });

const filesOf = ({ parts }) =>
  readdirSync(parts.receiptsFolder, { recursive: true }).filter((name) => name.endsWith('.jpg'));

async function servedPhoto(person, { receiptUrl }) {
  return sharp(await accepted(person.get(receiptUrl, { responseType: 'arraybuffer' }))).metadata();
}

test.for(['jpeg', 'png', 'webp'])(
  'serves a %s back as a JPEG',
  async (format, { timekeeper, expense }) => {
    const saved = await addReceipt(
      timekeeper,
      expense,
      await picture(30, 40).toFormat(format).toBuffer(),
    );

    expect(await servedPhoto(timekeeper, saved)).toMatchObject({
      format: 'jpeg',
      width: 30,
      height: 40,
    });
  },
);

test('an admin sees a colleague’s receipt, which no cache may keep', async ({
  admin,
  timekeeper,
  expense,
}) => {
  const { receiptUrl } = await addReceipt(timekeeper, expense);

  expect(await admin.get(receiptUrl)).toMatchObject({
    status: 200,
    headers: { 'cache-control': 'no-store' },
  });
});

test('turns a photo upright, and drops its metadata', async ({ admin, expense }) => {
  const sideways = await picture(40, 30).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const { width, exif } = await servedPhoto(admin, await addReceipt(admin, expense, sideways));

  expect({ width, exif }).toEqual({ width: 30, exif: undefined });
});

test.for([
  ['a page', () => Buffer.from('<html>Receipt</html>')],
  [
    'a drawing',
    () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  ],
  ['an empty file', () => Buffer.alloc(0)],
  ['half a photo', async () => (await picture(900, 900).jpeg().toBuffer()).subarray(0, 2_000)],
  ['too many pixels', () => picture(5_001, 5_000).jpeg().toBuffer()],
])('refuses %s labelled as a JPEG', async ([, file], { admin, expense }) => {
  const headers = { 'content-type': 'image/jpeg' };

  expect((await admin.put(newReceiptUrl(expense), await file(), { headers })).status).toBe(422);
});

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
