import { queueMail } from '@feenote/server/mail/queue';
import { expect } from 'vitest';

import { test as baseTest } from './fixtures.ts';

const test = baseTest.extend('send', ({ server, admin }) => async (letter) => {
  const usual = { to: 'client@mail.example', subject: 'Hello', paragraphs: ['Good day'] };
  queueMail({ ...server.parts, firmId: admin.firmId }, {}, { ...usual, ...letter });
  await server.runJobs();
  return server.mailbox.received.at(-1);
});

async function waitADay(server) {
  server.mailbox.refuseWith = null;
  server.clock.advanceDays(1);
  await server.runJobs();
}

test('mail goes out under the firm’s name', async ({ send }) => {
  expect((await send()).from.value[0].name).toBe('Ashby & Tate LLP');
});

test('a firm’s name that looks like an address stays a name', async ({ admin, send }) => {
  const name = 'Tate, "Sons" <tate@mail.example>';
  await admin.patch('/firm', { name });
  expect((await send()).from.value).toMatchObject([{ name }]);
});

test('signs in an address reach the header as they are', async ({ send }) => {
  const address = "o'neil&jones+bills=#1@mail.example";
  const { headers } = await send({ to: address });

  expect(headers.get('to').value).toEqual([{ name: '', address }]);
});

test('replies go to the firm’s own address', async ({ admin, send }) => {
  await admin.patch('/firm', { email: 'billing@ashby.example' });

  expect((await send()).replyTo.text).toBe('billing@ashby.example');
});

test('a link is in both the text and the HTML', async ({ send }) => {
  const url = 'https://billing.example/go';
  const mail = await send({ action: { label: 'Open', url } });

  expect(mail).toMatchObject({
    text: expect.stringContaining(url),
    html: expect.stringContaining(url),
  });
});

test('markup in a mail stays text', async ({ send }) => {
  expect((await send({ paragraphs: ['<script>x</script>'] })).html).toContain('&lt;script>');
});

test('a line break in a subject adds no header', async ({ send }) => {
  const mail = await send({ subject: 'Hello\r\nX-Added: yes' });

  expect(mail.headers.has('x-added')).toBe(false);
});

test('a mail that was turned away for now is sent later, once', async ({ server, send }) => {
  server.mailbox.refuseWith = 451;
  await send();
  await waitADay(server);
  await waitADay(server);

  expect(server.mailbox.received).toHaveLength(1);
});

test('a mail that was refused for good is not tried again', async ({ server, send }) => {
  server.mailbox.refuseWith = 550;
  await send();
  await waitADay(server);

  expect(server.mailbox.received).toHaveLength(0);
});

test('a waiting mail cannot be read from the database', async ({ server, send }) => {
  server.mailbox.refuseWith = 451;
  await send();

  const { letter } = server.parts.database.one('SELECT letter FROM mail_queue');
  expect(letter + Buffer.from(letter, 'base64url')).not.toContain('client@mail.example');
});
