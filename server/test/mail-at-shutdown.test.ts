import { expect } from 'vitest';

import { test } from './fixtures.ts';
import { deliverMail } from '../src/mail/deliver-mail.ts';
import { queueMail } from '../src/mail/queue.ts';

const LETTER = { to: 'client@mail.example', subject: 'Hello', paragraphs: ['Good day'] };

test('a server that is stopping leaves the rest of the mail queued', async ({ server, admin }) => {
  const context = { ...server.parts, firmId: admin.firmId };
  queueMail(context, {}, LETTER);
  queueMail(context, {}, LETTER);
  const stopping = new AbortController();
  const mailer = async () => stopping.abort();

  await deliverMail({ ...context, mailer }, server.app.log, stopping.signal);
  expect(context.database.all('SELECT id FROM mail_queue')).toHaveLength(1);
});
