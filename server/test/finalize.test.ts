import {
  draftInvoice,
  editEntry,
  finalInvoice,
  logTime,
  today,
} from '@feenote/dev/testing/builders';
import { accepted, signIn } from '@feenote/dev/testing/people';
import { plusDays } from '@feenote/domain/days';
import { expect } from 'vitest';

import { test } from './fixtures.ts';

const finalize = (admin, draft) => admin.post(`/invoices/${draft.id}/finalize`);
const reread = (admin, invoice) => accepted(admin.get(`/invoices/${invoice.id}`));

test('numbers an invoice with the firm’s prefix and next number', async ({ admin }) => {
  await admin.patch('/firm', { invoicePrefix: 'AT-', nextInvoiceNo: 1_042 });

  expect(await finalInvoice(admin)).toMatchObject({ status: 'final', number: 'AT-1042' });
});

test('twenty finalizes at once give twenty numbers in a row', async ({ admin }) => {
  const drafts = await Promise.all(Array.from({ length: 20 }, () => draftInvoice(admin)));
  const invoices = await Promise.all(drafts.map((draft) => accepted(finalize(admin, draft))));

  const numbers = new Set(invoices.map((invoice) => invoice.number));
  expect(numbers).toEqual(new Set(drafts.map((_, index) => `INV-${index + 1}`)));
});

test('finalizing twice uses one number', async ({ admin }) => {
  const invoice = await finalInvoice(admin);

  expect(await accepted(finalize(admin, invoice))).toEqual(invoice);
  expect((await finalInvoice(admin)).number).toBe('INV-2');
});

test('each firm counts its own numbers', async ({ admin, otherFirm }) => {
  await finalInvoice(otherFirm.admin);

  expect((await finalInvoice(admin)).number).toBe('INV-1');
});

test('refuses a number that another prefix already spelled', async ({ admin }) => {
  await admin.patch('/firm', { invoicePrefix: 'A1' });
  await finalInvoice(admin);
  await admin.patch('/firm', { invoicePrefix: 'A', nextInvoiceNo: 11 });

  expect((await finalize(admin, await draftInvoice(admin))).data.code).toBe('number_used');
});

test('two drafts cannot both bill one entry', async ({ admin }) => {
  const first = await draftInvoice(admin);
  const second = await draftInvoice(admin, { caseId: first.caseId });
  const replies = await Promise.all([finalize(admin, first), finalize(admin, second)]);

  expect(replies.map((reply) => reply.status).sort()).toEqual([200, 409]);
});

test.for([
  ['deleted', null, 10_000],
  ['lengthened', { minutes: 60 }, 30_000],
  ['reworded', { description: 'Call' }, 20_000],
  ['made non-billable', { billable: false }, 10_000],
])(
  'refuses once, and corrects the draft, if an entry was %s',
  async ([, fields, total], { admin, caseId }) => {
    await logTime(admin, { caseId });
    const entry = await logTime(admin, { caseId });
    const draft = await draftInvoice(admin, { caseId });
    await editEntry(admin, entry, fields);

    expect((await finalize(admin, draft)).data.code).toBe('draft_changed');
    expect(await accepted(finalize(admin, draft))).toMatchObject({ number: 'INV-1', total });
  },
);

test('a correction keeps the discount within the subtotal', async ({ admin, caseId }) => {
  const entry = await logTime(admin, { caseId });
  const draft = await draftInvoice(admin, { caseId, discount: 8_000 });
  await editEntry(admin, entry, { minutes: 15 });
  await finalize(admin, draft);

  expect(await reread(admin, draft)).toMatchObject({ status: 'draft', discount: 5_000 });
});

test('work logged after the draft stays off it', async ({ admin }) => {
  const draft = await draftInvoice(admin);
  await logTime(admin, { caseId: draft.caseId });

  expect((await accepted(finalize(admin, draft))).total).toBe(draft.total);
});

test('refuses an invoice with no lines', async ({ admin, caseId }) => {
  expect((await finalize(admin, await draftInvoice(admin, { caseId }))).status).toBe(422);
});

test('an invoice with a total of 0 is paid', async ({ admin }) => {
  expect((await finalInvoice(admin, { total: 5_000, discount: 5_000 })).status).toBe('paid');
});

test('a closed case can still be invoiced', async ({ admin, caseId }) => {
  await logTime(admin, { caseId });
  await accepted(admin.patch(`/cases/${caseId}`, { status: 'closed' }));

  expect((await finalInvoice(admin, { caseId })).status).toBe('final');
});

test('dates an invoice by the firm’s time zone', async ({ server, admin }) => {
  await admin.patch('/firm', { timeZone: 'America/Los_Angeles' });
  server.clock.moveTo(new Date('2027-02-01T05:00Z'));

  expect((await finalInvoice(await signIn(server.url, admin))).issueDate).toBe('2027-01-31');
});

test('a due date that has passed gives way to the firm’s terms', async ({ admin }) => {
  await admin.patch('/firm', { termsDays: 14 });
  const invoice = await finalInvoice(admin, { dueDate: plusDays(today(), -1) });

  expect(invoice.dueDate).toBe(plusDays(today(), 14));
});

test('an invoice can be due on the day that it is issued', async ({ admin }) => {
  expect((await finalInvoice(admin, { dueDate: today() })).dueDate).toBe(today());
});
