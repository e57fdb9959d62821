import {
  addCase,
  addExpense,
  addReceipt,
  draftInvoice,
  finalInvoice,
  logTime,
  newTime,
  pay,
} from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';
import { ACCOUNT_ERASED } from '@feenote/domain/api/deletion';
import { expect } from 'vitest';

import { eraseNow, tablesHolding, test, waitDays } from './erasure-fixtures.ts';
import { pull } from './pulls.ts';
import { createPasswordLink } from '../src/accounts/password-links.ts';
import { repriceUnbilledTime } from '../src/entries/reprice-time.ts';

const PLACEHOLDER = 'Former team member';

test('their name stays on issued invoices alone', async ({ server, admin, timekeeper, caseId }) => {
  await logTime(timekeeper, { caseId });
  await finalInvoice(admin, { caseId });
  await eraseNow(timekeeper);

  expect(tablesHolding(server, timekeeper.name)).toEqual(['invoice_lines']);
  expect(tablesHolding(server, timekeeper.email)).toEqual([]);
});

test('totals, balances and hours stay the same', async ({ admin, timekeeper, matter, caseId }) => {
  await logTime(timekeeper, { caseId });
  await addExpense(timekeeper, { caseId });
  const invoice = await finalInvoice(admin, { caseId });
  await pay(admin, invoice, { amount: 5_000 });
  await logTime(timekeeper, { caseId, minutes: 50 });
  const routes = [
    `/invoices/${invoice.id}`,
    `/clients/${matter.clientId}`,
    `/cases/${caseId}`,
    `/cases/${caseId}/unbilled`,
  ];
  const readBooks = () => Promise.all(routes.map((route) => accepted(admin.get(route))));
  const before = await readBooks();
  await eraseNow(timekeeper);

  expect(await readBooks()).toEqual(before);
});

test('a draft of their work is issued without their name', async ({
  admin,
  timekeeper,
  caseId,
}) => {
  await logTime(timekeeper, { caseId });
  const draft = await draftInvoice(admin, { caseId });
  await eraseNow(timekeeper);

  expect(await accepted(admin.post(`/invoices/${draft.id}/finalize`))).toMatchObject({
    total: draft.total,
    lines: [{ timekeeper: PLACEHOLDER }],
  });
});

test('their time keeps its worth when repriced', async ({ server, admin, timekeeper }) => {
  await admin.patch(`/users/${timekeeper.id}`, { defaultRate: 30_000 });
  const { id: caseId } = await addCase(admin, { hourlyRate: null });
  await logTime(timekeeper, { caseId, minutes: 60 });
  await eraseNow(timekeeper);
  repriceUnbilledTime({ ...server.parts, firmId: admin.firmId }, caseId);

  expect((await draftInvoice(admin, { caseId })).total).toBe(30_000);
});

test('the firm keeps their expenses’ receipts', async ({ admin, timekeeper, caseId }) => {
  const { receiptUrl } = await addReceipt(timekeeper, await addExpense(timekeeper, { caseId }));
  await eraseNow(timekeeper);

  expect((await admin.get(receiptUrl)).status).toBe(200);
});

test('their token, password and links all die', async ({ server, timekeeper, guest, caseId }) => {
  const link = createPasswordLink(server.parts, timekeeper.id);
  await eraseNow(timekeeper);
  const replies = await Promise.all([
    timekeeper.post('/sync', { changes: [newTime({ caseId })] }),
    guest.post('/auth/login', { email: timekeeper.email, password: timekeeper.password }),
    guest.get(link),
  ]);

  expect(replies.map((reply) => reply.status)).toEqual([401, 401, 404]);
});

test('a phone that had signed out is told too', async ({ timekeeper, guest }) => {
  const otherPhone = await accepted(guest.post('/auth/login', timekeeper));
  await guest.post('/auth/logout', otherPhone);
  await eraseNow(timekeeper);

  expect((await guest.post('/auth/refresh', otherPhone)).data.code).toBe(ACCOUNT_ERASED);
});

test.for([0, 400])(
  'their phone is told after %d days',
  async (days, { server, timekeeper, guest }) => {
    await eraseNow(timekeeper);
    await waitDays(server, days);

    expect(await guest.post('/auth/refresh', timekeeper.tokens)).toMatchObject({
      status: 401,
      data: { code: ACCOUNT_ERASED },
    });
  },
);

test('an expired session is not taken for an erasure', async ({
  server,
  admin,
  timekeeper,
  guest,
}) => {
  await eraseNow(timekeeper);
  await waitDays(server, 400);

  expect((await guest.post('/auth/refresh', admin.tokens)).data.code).toBe('not_signed_in');
});

test('colleagues’ phones replace the name', async ({ admin, timekeeper }) => {
  const { since } = await pull(admin);
  await eraseNow(timekeeper);

  expect((await pull(admin, since)).changes).toMatchObject([
    { id: timekeeper.id, record: { name: PLACEHOLDER, active: false } },
  ]);
});

test('their queued mail goes, and a last one confirms it', async ({ timekeeper, subjectsTo }) => {
  await eraseNow(timekeeper);

  expect(await subjectsTo(timekeeper)).toEqual(['Your data has been erased']);
});

test('their address can be invited afresh', async ({ admin, timekeeper }) => {
  await eraseNow(timekeeper);
  const { name, email, role } = timekeeper;

  expect((await admin.post('/users', { name, email, role, defaultRate: 0 })).status).toBe(200);
});
