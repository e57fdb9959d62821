import { addClient, draftInvoice, finalInvoice, pay } from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';
import { extractText } from 'unpdf';
import { v7 as newId } from 'uuid';
import { describe, expect } from 'vitest';

import { eraseClient, tablesHolding } from './erasure-fixtures.ts';
import { test as baseTest } from './fixtures.ts';

const ADDRESS = 'ap@norvik.example';

const test = baseTest
  .extend('client', ({ admin }) => addClient(admin, { email: ADDRESS }))
  .extend('invoice', ({ admin, client }) => finalInvoice(admin, { clientId: client.id }))
  .extend('send', ({ server, admin, invoice }) => async (body) => {
    const answer = await admin.post(`/invoices/${invoice.id}/send`, body);
    await server.runJobs();
    return { ...answer, mail: server.mailbox.received.at(-1) };
  })
  .extend('sendings', ({ admin, invoice }) => async () => {
    return (await accepted(admin.get(`/invoices/${invoice.id}`))).sendings;
  });

/** Tries the queue again without moving the clock, which would end the admin's session. */
function retry(server, { refuseWith = null, attempts = 1 } = {}) {
  server.mailbox.refuseWith = refuseWith;
  server.parts.database.run(`UPDATE mail_queue SET dueAt = '', attempts = :attempts`, { attempts });
  return server.runJobs();
}

const fileNames = (mail) => mail.attachments.map((file) => file.filename);
const failed = (words) => ({ status: 'failed', reason: expect.stringContaining(words) });

test('by default, mails the PDF and the balance to the client', async ({ send }) => {
  expect((await send()).mail).toMatchObject({
    to: ADDRESS,
    subject: 'Invoice INV-1 from Ashby & Tate LLP',
    text: expect.stringContaining('The balance of $198.00 is due on'),
    attachments: [{ filename: 'INV-1.pdf', contentType: 'application/pdf' }],
  });
});

test('a paid invoice asks for nothing', async ({ admin, invoice, send }) => {
  await pay(admin, invoice);

  expect((await send()).mail.text).toContain('Nothing is due.');
});

test('a case’s later title stays within the firm', async ({ admin, invoice, send }) => {
  await accepted(admin.patch(`/cases/${invoice.caseId}`, { title: 'Slow payer' }));
  expect((await send()).mail.text).toContain('for Lease dispute');
});

test('takes another address as people type it', async ({ send }) => {
  expect((await send({ to: ' CFO@Norvik.example ' })).mail.to).toBe('cfo@norvik.example');
});

test('the sender’s message stays text, with its line breaks', async ({ send }) => {
  expect((await send({ message: '<b>Hello\nDana' })).mail.html).toContain('&lt;b>Hello<br/>Dana');
});

test('attaches each chosen format once', async ({ send }) => {
  const { mail } = await send({ formats: ['docx', 'pdf', 'docx'] });

  expect(fileNames(mail)).toEqual(['INV-1.docx', 'INV-1.pdf']);
});

test('a repeated id mails once, even side by side', async ({ server, send }) => {
  const id = newId();
  const answers = [...(await Promise.all([send({ id }), send({ id })])), await send({ id })];

  expect(answers.map(({ data }) => data.id)).toEqual([id, id, id]);
  expect(server.mailbox.received).toHaveLength(1);
});

test('the invoice lists its mails, newest first', async ({ send, sendings }) => {
  await send();
  await send({ to: 'cfo@norvik.example' });

  expect(await sendings()).toMatchObject([
    { to: 'cfo@norvik.example', status: 'sent', sentAt: expect.any(String) },
    { to: ADDRESS },
  ]);
});

test('the invoice shows that an address was refused', async ({ server, send, sendings }) => {
  server.mailbox.refuseWith = 550;
  await send();

  expect(await sendings()).toMatchObject([failed('address was refused')]);
});

describe('the portal', () => {
  test('is left out while it is off', async ({ send }) => {
    expect((await send()).mail.text).not.toContain('http');
  });

  test('is linked by its plain address alone', async ({ server, admin, client, send }) => {
    await accepted(admin.patch(`/clients/${client.id}`, { portalEnabled: true }));
    const links = (await send()).mail.text.match(/http\S+/g);

    expect(links).toEqual([`${server.parts.publicUrl}/portal/${client.id}`]);
  });
});

describe('refuses', () => {
  test('a draft', async ({ admin }) => {
    const { id } = await draftInvoice(admin);

    expect((await admin.post(`/invoices/${id}/send`, { to: ADDRESS })).status).toBe(409);
  });

  test('a void invoice', async ({ admin, invoice, send }) => {
    await admin.post(`/invoices/${invoice.id}/void`);

    expect(await send()).toMatchObject({ status: 409, mail: undefined });
  });

  test('a client with no address', async ({ admin, client, send }) => {
    await admin.patch(`/clients/${client.id}`, { email: null });

    expect((await send()).data.fields).toEqual({ to: expect.stringContaining('no e-mail') });
  });

  test('a LEDES gap at once', async ({ send, sendings }) => {
    const { status, data } = await send({ formats: ['pdf', 'ledes'] });

    expect([status, data.code, await sendings()]).toEqual([422, 'ledes_incomplete', []]);
  });

  test('an eleventh mail in an hour', async ({ send }) => {
    for (let count = 0; count < 10; count++) await accepted(send());

    expect((await send()).status).toBe(429);
  });
});

describe('a mail that is held up', () => {
  test.beforeEach(async ({ server, send }) => {
    server.mailbox.refuseWith = 451;
    await accepted(send());
  });

  test('shows as waiting', async ({ sendings }) => {
    expect(await sendings()).toMatchObject([{ status: 'waiting', sentAt: null }]);
  });

  test('holds the invoice as it stood', async ({ server, admin, invoice }) => {
    await pay(admin, invoice, { amount: 1_234 });
    await retry(server);

    const [{ content }] = server.mailbox.received[0].attachments;
    const { text } = await extractText(new Uint8Array(content), { mergePages: true });
    expect(text).toContain('198.00');
    expect(text).not.toContain('12.34');
  });

  test('is stopped by a void', async ({ server, admin, invoice, sendings }) => {
    await admin.post(`/invoices/${invoice.id}/void`);
    await retry(server);

    expect(server.mailbox.received).toEqual([]);
    expect(await sendings()).toMatchObject([failed('voided')]);
  });

  test('is given up in the end', async ({ server, sendings }) => {
    await retry(server, { refuseWith: 451, attempts: 480 });

    expect(await sendings()).toMatchObject([failed('five days')]);
  });

  test('waits no longer once a restore empties the queue', async ({ server, sendings }) => {
    server.parts.database.run('DELETE FROM mail_queue');

    expect(await sendings()).toMatchObject([failed('restored')]);
  });

  test('is erased with its client', async ({ server, admin, client }) => {
    await eraseClient(admin, client);
    await retry(server);

    expect(server.mailbox.received.flatMap(fileNames)).toEqual([]);
    expect(tablesHolding(server, ADDRESS)).toEqual([]);
  });
});
