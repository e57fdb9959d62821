import { addClient } from '@feenote/dev/testing/builders';
import { writeAsFirm } from '@feenote/dev/testing/portal';
import { difference, range } from 'es-toolkit';
import { expect } from 'vitest';

import { useEveryFeature } from './busy-firm.ts';
import {
  CONTACT,
  diskTest,
  eraseClient,
  eraseNow,
  FIRM,
  makeAdmin,
  tablesHolding,
  tablesOf,
  test,
  waitDays,
} from './erasure-fixtures.ts';
import { addUser } from '../src/accounts/add-user.ts';
import { updateUser } from '../src/accounts/queries.ts';
import { upsertClient } from '../src/clients/queries.ts';
import { addClient as saveClient } from '../src/clients/save-client.ts';
import { FATES } from '../src/deletion/fates.ts';

/** 4,000 edits that change rows' sizes, which moves rows between pages and leaves copies behind. */
function wearIn({ parts }, admin) {
  const context = { ...parts, firmId: admin.firmId, user: admin };
  parts.database.transaction(() => {
    const rows = range(200).map((number) => ({
      client: saveClient(context, { name: 'Client', code: `C${number}` }),
      user: addUser(context, {
        name: 'Colleague',
        email: `${number}@colleagues.example`,
        role: 'timekeeper',
        defaultRate: 0,
      }),
    }));
    for (const edit of range(2_000)) {
      const { client, user } = rows[(edit * 37) % rows.length];
      const name = `${edit} `.repeat(1 + (edit % 23));
      upsertClient(context, client.id, { ...client, name });
      updateUser(context, { ...user, name });
    }
    // Or each of them would be mailed when the firm closes.
    parts.database.run('UPDATE users SET active = 0 WHERE passwordHash IS NULL');
  });
}

test('every table has a declared fate', ({ server }) => {
  expect(Object.keys(FATES).sort()).toEqual(Object.keys(tablesOf(server)).sort());
});

test('each table is erased before those that it refers to', ({ server }) => {
  const order = Object.keys(FATES);
  const references = server.parts.database.all(
    'SELECT name AS child, "table" AS parent FROM sqlite_schema, pragma_foreign_key_list(name)',
  );

  expect(
    references.filter(({ child, parent }) => order.indexOf(child) > order.indexOf(parent)),
  ).toEqual([]);
});

test('a user who did everything is in each table that refers to users', async ({
  server,
  admin,
}) => {
  await useEveryFeature(server, admin);
  const referring = server.parts.database.all(
    `SELECT name FROM sqlite_schema, pragma_foreign_key_list(name) WHERE "table" = 'users'`,
  );

  const names = referring.map(({ name }) => name);
  expect(difference(names, tablesHolding(server, admin.id))).toEqual([]);
});

diskTest('no byte is left of a user', async ({ server, admin, timekeeper, tracesOf }) => {
  const sql = 'SELECT passwordHash FROM users WHERE id = :id';
  const { passwordHash } = server.parts.database.one(sql, timekeeper);
  const texts = [timekeeper.name, timekeeper.email, passwordHash];
  wearIn(server, admin);
  expect(tracesOf(texts)).toEqual(texts);

  await eraseNow(timekeeper);
  await waitDays(server, 2);
  expect(tracesOf(texts)).toEqual([]);
});

diskTest(
  'of a user who did everything, only the invoiced name is left',
  async ({ server, admin, timekeeper, tracesOf }) => {
    await useEveryFeature(server, admin);
    await admin.patch('/me', { name: 'Avery Quillfeather' });
    await makeAdmin(admin, timekeeper);
    wearIn(server, admin);
    await eraseNow(admin);
    await waitDays(server, 2);

    expect(tracesOf([admin.name, 'Quillfeather', admin.email])).toEqual([admin.name]);
  },
);

diskTest('no byte is left of a client without billing', async ({ server, admin, tracesOf }) => {
  const client = await addClient(admin, { ...CONTACT, name: 'Ingrid Solheim' });
  await writeAsFirm(admin, client.id, 'The hearing has moved');
  const texts = [client.name, ...Object.values(CONTACT), 'The hearing has moved'];
  wearIn(server, admin);
  expect(tracesOf(texts)).toEqual(texts);

  await eraseClient(admin, client);
  await waitDays(server, 2);
  expect(tracesOf(texts)).toEqual([]);
});

diskTest(
  'of a billed client, only what the invoice prints is left',
  async ({ server, admin, tracesOf }) => {
    const client = await useEveryFeature(server, admin, CONTACT);
    wearIn(server, admin);
    await eraseClient(admin, client);
    await waitDays(server, 2);

    const texts = [client.name, ...Object.values(CONTACT), 'The hearing has moved'];
    expect(tracesOf(texts)).toEqual([client.name, CONTACT.address]);
  },
);

diskTest('no byte is left of a firm', async ({ server, admin, timekeeper, tracesOf }) => {
  const client = await useEveryFeature(server, admin, CONTACT);
  const people = [admin, timekeeper, client].flatMap(({ name, email }) => [name, email]);
  const texts = [...people, 'Ashby & Tate', CONTACT.address, 'Lease dispute', 'Draft brief'];
  wearIn(server, admin);
  expect(tracesOf(texts)).toEqual(texts);

  await eraseNow(admin, FIRM);
  await waitDays(server, 2);
  expect(tracesOf(texts)).toEqual([]);
});

diskTest.for([
  ['was sent', null],
  ['never went out', 451],
])(
  'no byte is left of a last mail that %s',
  async ([, refuseWith], { server, timekeeper, tracesOf }) => {
    server.mailbox.refuseWith = refuseWith;
    await eraseNow(timekeeper);
    const { letter } = server.parts.database.one('SELECT * FROM mail_queue WHERE firmId IS NULL');
    await waitDays(server, 3);

    expect(tracesOf([letter])).toEqual([]);
  },
);
