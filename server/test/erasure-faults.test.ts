import { appendFileSync, existsSync, mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { finalInvoice } from '@feenote/dev/testing/builders';
import { accepted, newFirm } from '@feenote/dev/testing/people';
import Sqlite from 'better-sqlite3';
import { describe, expect, onTestFinished } from 'vitest';

import {
  ask,
  diskTest as test,
  eraseClient,
  eraseNow,
  FIRM,
  makeAdmin,
  requestsSeenBy,
  statusOf,
  tablesHolding,
  tablesOf,
  waitDays,
} from './erasure-fixtures.ts';
import { temporaryFolder } from './temporary-folder.ts';
import { refreshSession } from '../src/accounts/sessions.ts';
import { openDatabase } from '../src/database/database.ts';
import { eraseAgainFromLedger } from '../src/deletion/ledger.ts';

async function statusAt(server, request, time) {
  server.clock.moveTo(new Date(`${request.eraseOn}T${time}`));
  await server.runJobs();
  return statusOf(server, request);
}

/** Copies the database as it is now. Returns a function that opens the copy as a restore would. */
function backUp(server) {
  const file = path.join(temporaryFolder(), 'backup.sqlite');
  server.parts.database.run('VACUUM INTO :file', { file });
  return async () => {
    const parts = { ...server.parts, database: openDatabase(file) };
    onTestFinished(parts.database.close);
    await eraseAgainFromLedger(parts);
    return { parts };
  };
}

test('erases as the day begins, and scrubs at the quiet hour', async ({ server, timekeeper }) => {
  const request = await ask(timekeeper);

  expect(await statusAt(server, request, '02:59')).toBe('erased');
  expect(await statusAt(server, request, '03:01')).toBe('done');
});

test('a server that was off on the day catches up at once', async ({
  server,
  serverOptions,
  timekeeper,
}) => {
  const request = await ask(timekeeper);
  await server.restart(serverOptions);
  await waitDays(server, 12);

  expect(statusOf(server, request)).toBe('done');
  expect(server.mailbox.received.at(-1).subject).toBe('Your data has been erased');
});

test('a dead mail server holds a request up for two days at most', async ({
  server,
  timekeeper,
}) => {
  server.mailbox.refuseWith = 451;
  const request = await eraseNow(timekeeper);

  await waitDays(server, 1.5);
  expect(statusOf(server, request)).toBe('erased');
  await waitDays(server, 1);
  expect(statusOf(server, request)).toBe('done');
});

test('is not done while a reader keeps the log from emptying', async ({
  server,
  serverOptions,
  timekeeper,
}) => {
  const request = await eraseNow(timekeeper);
  const reader = new Sqlite(path.join(serverOptions.dataFolder, 'feenote.sqlite'));
  reader.exec('BEGIN; SELECT * FROM users');

  await waitDays(server, 2);
  expect(statusOf(server, request)).toBe('erased');
  reader.close();
  await waitDays(server, 1);
  expect(statusOf(server, request)).toBe('done');
});

test('files that a crash left behind go before it is done', async ({ server, admin }) => {
  const folder = path.join(server.parts.receiptsFolder, admin.firmId);
  await eraseNow(admin, FIRM);
  mkdirSync(folder);
  await waitDays(server, 2);

  expect(existsSync(folder)).toBe(false);
});

test('a file that will not go holds up no other scrub', async ({
  server,
  timekeeper,
  otherFirm,
}) => {
  const requests = [await eraseNow(timekeeper), await eraseNow(otherFirm.timekeeper)];
  const { database, receiptsFolder } = server.parts;
  database.run(`INSERT INTO loose_receipts VALUES (:firmId, 'a', 'folder', NULL)`, timekeeper);
  mkdirSync(path.join(receiptsFolder, timekeeper.firmId, 'a.folder.jpg'), { recursive: true });
  await waitDays(server, 2);

  expect(requests.map((request) => statusOf(server, request))).toEqual(['erased', 'done']);
});

describe('an erasure that keeps failing', () => {
  const failing = test.extend('request', { auto: true }, ({ server, timekeeper }) => {
    server.parts.database.run(
      `CREATE TRIGGER fault BEFORE UPDATE ON users WHEN old.id = '${timekeeper.id}'
       BEGIN SELECT raise(ABORT, 'A fault'); END`,
    );
    return ask(timekeeper);
  });

  failing('stops no other', async ({ server, otherFirm }) => {
    const other = await ask(otherFirm.timekeeper);
    await waitDays(server, 8);

    expect(statusOf(server, other)).toBe('done');
  });

  failing('is shown to the admins as overdue', async ({ server, admin }) => {
    await waitDays(server, 32);

    expect(await requestsSeenBy(server, admin)).toMatchObject([{ isOverdue: true }]);
  });

  failing('is confirmed only when it works', async ({ server, timekeeper, subjectsTo }) => {
    await waitDays(server, 8);
    expect(await subjectsTo(timekeeper)).not.toContain('Your data has been erased');

    server.parts.database.run('DROP TRIGGER fault');
    await waitDays(server, 1);
    expect(await subjectsTo(timekeeper)).toContain('Your data has been erased');
  });
});

describe('the ledger', () => {
  test('names nobody', async ({ server, timekeeper }) => {
    await eraseNow(timekeeper);

    expect(readFileSync(server.parts.ledgerFile, 'utf8')).not.toMatch(/Toni Tate|Ashby|@/);
  });

  test('erases a user again, without mailing', async ({ server, timekeeper }) => {
    const restore = backUp(server);
    await eraseNow(timekeeper);
    const restored = await restore();

    expect(tablesHolding(restored, timekeeper.email)).toEqual([]);
    expect(tablesOf(restored).mail_queue).toEqual([]);
  });

  test('erases a client and a firm again', async ({ server, admin, client, otherFirm }) => {
    const restore = backUp(server);
    await eraseClient(admin, client);
    await eraseNow(otherFirm.admin, FIRM);

    expect(tablesOf(await restore())).toMatchObject({ clients: [], firms: [{ id: admin.firmId }] });
  });

  test('tells the phone of one who came and went since', async ({ server }) => {
    const restore = backUp(server);
    const { timekeeper } = await newFirm(server.url);
    await eraseNow(timekeeper);
    const { parts } = await restore();

    expect(() => refreshSession(parts, timekeeper.tokens.refreshToken)).toThrow('has been erased');
  });

  test('keeps a request that was made since', async ({ server, timekeeper }) => {
    const restore = backUp(server);
    const request = await ask(timekeeper);

    expect(statusOf(await restore(), request)).toBe('received');
  });

  test('does not revive a closing that was cancelled since', async ({ server, admin }) => {
    const request = await ask(admin, FIRM);
    const restore = backUp(server);
    await admin.delete(FIRM);

    expect(statusOf(await restore(), request)).toBe('cancelled');
  });

  test('repeats a handover, so that the firm keeps an admin', async ({
    server,
    admin,
    timekeeper,
  }) => {
    const restore = backUp(server);
    await makeAdmin(admin, timekeeper);
    await eraseNow(admin);
    const { users } = tablesOf(await restore());

    expect(users.filter(({ role }) => role === 'admin')).toMatchObject([{ id: timekeeper.id }]);
  });

  test('spares details that a client gave after their erasure', async ({
    server,
    admin,
    client,
  }) => {
    await finalInvoice(admin, { clientId: client.id });
    await eraseClient(admin, client);
    await accepted(admin.patch(`/clients/${client.id}`, { email: 'back@norvik.example' }));
    const restore = backUp(server);

    expect(tablesHolding(await restore(), 'back@norvik.example')).toEqual(['clients']);
  });

  test('is read past a line that a crash cut short', async ({ server, timekeeper }) => {
    const restore = backUp(server);
    appendFileSync(server.parts.ledgerFile, '\n{"id":"0198');
    const request = await eraseNow(timekeeper);

    expect(statusOf(await restore(), request)).toBe('done');
  });
});
