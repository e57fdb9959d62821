import { addClient, addExpense, finalInvoice, logTime, today } from '@feenote/dev/testing/builders';
import { connectStripe } from '@feenote/dev/testing/online-payments';
import { accepted } from '@feenote/dev/testing/people';
import { plusDays } from '@feenote/domain/days';
import { range } from 'es-toolkit';
import { describe, expect } from 'vitest';

import {
  ask,
  eraseNow,
  FIRM,
  logRequest,
  makeAdmin,
  OWN,
  requestsSeenBy,
  statusOf,
  test,
  waitDays,
} from './erasure-fixtures.ts';

const outlookOf = (person) => accepted(person.get('/me/deletion'));

test('the outlook counts the person’s own work', async ({ admin, timekeeper, caseId }) => {
  await logTime(admin, { caseId });
  await addExpense(admin, { caseId });
  await logTime(timekeeper, { caseId });
  await finalInvoice(admin, { caseId });

  const { counts } = await outlookOf(admin);
  expect(counts).toEqual({
    timeEntries: 1,
    expenses: 1,
    invoices: 1,
    messages: 0,
    tasksAndEvents: 0,
  });
});

test('a timekeeper learns of no invoice or service', async ({ admin, timekeeper, caseId }) => {
  await logTime(timekeeper, { caseId });
  const before = await outlookOf(timekeeper);
  await connectStripe(admin);
  await finalInvoice(admin, { caseId });

  expect(await outlookOf(timekeeper)).toEqual(before);
});

test('a request is set for seven days on', async ({ timekeeper }) => {
  expect(await ask(timekeeper)).toMatchObject({
    status: 'received',
    eraseOn: plusDays(today(), 7),
  });
});

test('a repeated request is the same one, with one mail', async ({ timekeeper, subjectsTo }) => {
  const [first, second] = await Promise.all([ask(timekeeper), ask(timekeeper)]);

  expect(second).toEqual(first);
  expect(await subjectsTo(timekeeper)).toEqual([expect.stringContaining('will be erased on')]);
});

test('the admins are told of a request', async ({ admin, timekeeper, subjectsTo }) => {
  await ask(timekeeper);

  expect(await subjectsTo(admin)).toEqual(['A member of your team asked to be deleted']);
});

test.for([OWN, FIRM, `${OWN}/erase-now`, `${FIRM}/erase-now`])(
  '%s takes a sign-in and the password',
  async (route, { admin, guest }) => {
    const reply = await admin.post(route, { password: 'not-the-password' });

    expect(reply.data.fields).toEqual({ password: 'That is not your password.' });
    expect((await guest.post(route, { password: admin.password })).status).toBe(401);
  },
);

test('erasing now takes an open request', async ({ timekeeper }) => {
  await expect(ask(timekeeper, `${OWN}/erase-now`)).rejects.toThrow('answered 409');
});

test('nothing is erased before the day', async ({ server, timekeeper }) => {
  const request = await ask(timekeeper);
  server.clock.moveTo(new Date(`${plusDays(request.eraseOn, -1)}T23:59`));
  await server.runJobs();

  expect(statusOf(server, request)).toBe('received');
});

test('a cancelled request erases nothing', async ({ server, admin, timekeeper }) => {
  await ask(timekeeper);
  await timekeeper.delete(OWN);
  await waitDays(server, 40);

  expect(await requestsSeenBy(server, admin)).toMatchObject([
    { status: 'cancelled', subjectName: timekeeper.name, isOverdue: false },
  ]);
});

test('a person can ask again after cancelling', async ({ timekeeper }) => {
  const first = await ask(timekeeper);
  await timekeeper.delete(OWN);

  expect((await ask(timekeeper)).id).not.toBe(first.id);
});

describe('the last admin', () => {
  test('is told so, and refused', async ({ admin }) => {
    expect((await outlookOf(admin)).isLastAdmin).toBe(true);
    await expect(ask(admin)).rejects.toThrow('last_admin');
  });

  test('can leave after handing over', async ({ server, admin, timekeeper }) => {
    await makeAdmin(admin, timekeeper);

    expect(statusOf(server, await eraseNow(admin))).toBe('erased');
  });

  test('has no successor in an admin who is leaving', async ({ admin, timekeeper }) => {
    await makeAdmin(admin, timekeeper);
    await ask(timekeeper);

    await expect(ask(admin)).rejects.toThrow('last_admin');
  });

  test('has no successor in an admin who has not joined', async ({ admin }) => {
    const invited = { name: 'Sam Roe', email: 'sam@roe.example', role: 'admin', defaultRate: 0 };
    await accepted(admin.post('/users', invited));

    await expect(ask(admin)).rejects.toThrow('last_admin');
  });

  test('is not erased if the successor has gone since', async ({ server, admin, timekeeper }) => {
    await makeAdmin(admin, timekeeper);
    const request = await ask(admin);
    server.parts.database.run('UPDATE users SET active = 0 WHERE id = :id', timekeeper);
    await waitDays(server, 8);

    expect(statusOf(server, request)).toBe('received');
  });
});

describe('the list', () => {
  test('has the overdue first and the closed last', async ({
    server,
    admin,
    timekeeper,
    client,
  }) => {
    await ask(timekeeper);
    await timekeeper.delete(OWN);
    await ask(timekeeper);
    await logRequest(admin, client, plusDays(today(), -40));

    expect(await requestsSeenBy(server, admin)).toMatchObject([
      { kind: 'client', isOverdue: true },
      { status: 'received', isOverdue: false },
      { status: 'cancelled' },
    ]);
  });

  test('names nobody who was erased', async ({ server, admin, timekeeper }) => {
    await eraseNow(timekeeper);

    expect(await requestsSeenBy(server, admin)).toMatchObject([{ subjectName: null }]);
  });

  test('goes on over pages', async ({ admin }) => {
    await Promise.all(range(51).map(async () => logRequest(admin, await addClient(admin))));
    const first = await accepted(admin.get('/deletion-requests'));
    const second = await accepted(admin.get(`/deletion-requests?cursor=${first.nextCursor}`));

    expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(51);
  });
});
