import { rmSync } from 'node:fs';

import { addExpense, addReceipt, finalInvoice, pay } from '@feenote/dev/testing/builders';
import { connectStripe } from '@feenote/dev/testing/online-payments';
import { accepted } from '@feenote/dev/testing/people';
import { writeAsFirm } from '@feenote/dev/testing/portal';
import { describe, expect } from 'vitest';

import { tablesOf } from './erasure-fixtures.ts';
import { test } from './portal-fixtures.ts';
import { readZip } from './read-zip.ts';
import { FIRM_TABLES } from '../src/exports/firm-tables.ts';
import { namesIn } from '../src/exports/listing.ts';

const TABLES_LEFT_OUT = {
  'hold secrets or their hashes': `sessions, session_tokens, password_links, password_attempts,
    portal_links, portal_sessions, erased_tokens, integrations, books_consents, mail_queue`,
  'keep phones and files in step': `server_state, record_versions, change_outcomes, restores,
    record_shares, loose_receipts`,
  'keep connected services in step': `checkouts, books_setups, books_queue, books_attempts,
    books_payments, books_problems`,
  'repeat what is exported': 'message_threads, search_entries, search_index',
};
const COLUMNS_LEFT_OUT = `firmId, passwordHash, searchText, receiptId, announced, accountingDigest,
  nextStepAt, failures, privateToId, sharedWithId`;

const exportLink = async (admin) => (await accepted(admin.post('/firm/export-link'))).url;
const firmExport = async (admin) => readZip(admin, await exportLink(admin));
const namesFrom = ({ parts }, sql) => parts.database.all(sql).map(({ name }) => name);

async function addRecords(admin) {
  const invoice = await finalInvoice(admin);
  await pay(admin, invoice);
  await writeAsFirm(admin, invoice.clientId, 'Thank you.');
  return addReceipt(admin, await addExpense(admin, { caseId: invoice.caseId }));
}

test('every table is exported or declared as left out', ({ server }) => {
  const tables = Object.keys(tablesOf(server));
  const exported = ['firms', ...FIRM_TABLES.map(({ table }) => table)];

  expect(tables.sort()).toEqual(
    [...exported, ...Object.values(TABLES_LEFT_OUT).flatMap(namesIn)].sort(),
  );
});

test.for(FIRM_TABLES)(
  'every column of $table is exported or declared as left out',
  (listing, { server }) => {
    const columns = namesFrom(server, `SELECT name FROM pragma_table_info('${listing.table}')`);
    const declared = [
      ...namesIn(listing.columns),
      ...Object.keys(listing.derived ?? {}),
      ...namesIn(COLUMNS_LEFT_OUT),
    ];

    expect(columns.filter((name) => !declared.includes(name))).toEqual([]);
  },
);

test('the link gives a browser the whole firm', async ({ admin, guest }) => {
  const expense = await addRecords(admin);

  expect(await readZip(guest, await exportLink(admin))).toMatchObject({
    'firm.json': { id: admin.firmId },
    'users.json': [{ active: true }, { active: true }],
    'time_entries.json': [{ minutes: 60 }],
    'invoices.json': [{ status: 'paid', particulars: { matter: { title: 'Lease dispute' } } }],
    'invoice_lines.json': [{ amount: 19_800 }],
    'payments.json': [{ amount: 19_800 }],
    'messages.json': [{ body: 'Thank you.' }],
    [`receipts/${expense.id}.jpg`]: expect.any(Buffer),
  });
});

test('the export has nothing of another firm', async ({ admin, otherFirm }) => {
  const before = await firmExport(admin);
  await addRecords(otherFirm.admin);

  expect(await firmExport(admin)).toEqual(before);
  expect(JSON.stringify(before)).not.toContain(otherFirm.admin.id);
});

test('the export has no secret or hash', async ({ server, admin }) => {
  await connectStripe(admin);
  const text = JSON.stringify(await firmExport(admin));
  const secrets = namesFrom(
    server,
    `SELECT passwordHash AS name FROM users UNION SELECT credentials FROM integrations
     UNION SELECT refreshHash FROM session_tokens`,
  );

  expect(secrets.filter((secret) => text.includes(secret))).toEqual([]);
});

test.for([
  ['after ten minutes', ({ server }) => server.clock.advanceDays(11 / 1440)],
  ['when its admin signs out', ({ admin }) => admin.post('/auth/logout', admin.tokens)],
  [
    'when its admin loses the role',
    ({ server }) => server.parts.database.run(`UPDATE users SET role = 'timekeeper'`),
  ],
  [
    'when its admin is deactivated',
    ({ server }) => server.parts.database.run('UPDATE users SET active = 0'),
  ],
])('the link dies %s', async ([, end], { server, admin, guest }) => {
  const url = await exportLink(admin);
  await end({ server, admin });

  expect((await guest.get(url)).status).toBe(410);
});

test('a link that was cut short says so', async ({ admin, guest }) => {
  const reply = await guest.get((await exportLink(admin)).slice(0, -9));

  expect(reply.data).toContain('This link no longer works');
});

describe('with a receipt missing from the disk', () => {
  test('the download fails rather than pass for whole', async ({ server, admin, guest }) => {
    await addRecords(admin);
    rmSync(server.parts.receiptsFolder, { recursive: true });

    await expect(guest.get(await exportLink(admin))).rejects.toThrow('aborted');
  });
});
