import { newTime } from '@feenote/dev/testing/builders';
import { describe, expect, vi } from 'vitest';

import { booksTest, passSeconds, PATH } from './books-fixtures.ts';
import { diskTest } from './erasure-fixtures.ts';
import { test as serverTest } from './fixtures.ts';
import { requestFor, ROUTES } from './route-table.ts';
import { queueMail } from '../src/mail/queue.ts';

function feignScrub({ parts: { database } }) {
  vi.spyOn(database, 'isScrubbing').mockReturnValue(true);
  // Fails a write, which during a real scrub would stop the server.
  database.run('PRAGMA query_only = ON');
}

function queueLetterTo({ parts }, { firmId, email }) {
  queueMail({ ...parts, firmId }, {}, { to: email, subject: 'Hello', paragraphs: [] });
}

diskTest('the server knows while a scrub runs', async ({ server }) => {
  const { scrub, isScrubbing } = server.parts.database;
  const ended = scrub();
  expect(isScrubbing()).toBe(true);

  await ended;
  expect(isScrubbing()).toBe(false);
});

describe('a scrub waits for', () => {
  /** Asks for a scrub as soon as work calls this part, and tells whether it began right then. */
  function scrubOnCall(server, part, method) {
    const { database } = server.parts;
    const original = part[method];
    return new Promise((resolve) => {
      vi.spyOn(part, method).mockImplementationOnce((...given) => {
        queueMicrotask(() => {
          const ended = database.scrub();
          const beganAtOnce = database.isScrubbing();
          resolve(ended.then(() => ({ beganAtOnce })));
        });
        return original(...given);
      });
    });
  }

  diskTest('a request under way', async ({ server, admin, guest }) => {
    const scrub = scrubOnCall(server, server.parts.database, 'run');

    await guest.post('/auth/login', { email: admin.email, password: admin.password });

    expect(await scrub).toEqual({ beganAtOnce: false });
  });

  diskTest('a job under way', async ({ server, admin }) => {
    queueLetterTo(server, admin);
    const scrub = scrubOnCall(server, server.parts, 'mailer');

    await server.runJobs();

    expect(await scrub).toEqual({ beganAtOnce: false });
  });
});

serverTest('every read but one is answered during a scrub', async ({ server, admin }) => {
  const requests = [];
  for (const row of ROUTES.filter(({ route }) => route.startsWith('GET'))) {
    requests.push(await requestFor(row, admin, server));
  }
  feignScrub(server);
  const replies = await Promise.all(requests.map((request) => admin.request(request)));

  const failed = replies.filter(({ status }) => status >= 500);
  expect(failed.map(({ config }) => config.url)).toEqual([`${PATH}/setup`]);
});

describe('during a scrub', () => {
  const test = serverTest.extend('scrub', { auto: true }, ({ server, caseId: _caseId }) =>
    feignScrub(server),
  );

  test('a push is told to try again', async ({ admin, caseId }) => {
    const reply = await admin.post('/sync', { changes: [newTime({ caseId })] });

    expect(reply).toMatchObject({ status: 503, data: { code: 'maintenance' } });
  });

  test('a page says to try again', async ({ guest }) => {
    expect((await guest.get('/forgot-password')).data).toMatch(/<p.*Try again in a minute/);
  });

  test('that page has its styles', async ({ guest }) => {
    const [, styles] = /href="(\/assets\/[^"]+)"/.exec((await guest.get('/forgot-password')).data);

    expect((await guest.get(styles)).status).toBe(200);
  });
});

booksTest('xero')(
  'the books’ choices wait for a scrub, since a token may need renewing',
  async ({ server, admin, company: _company }) => {
    passSeconds(server, 45 * 60);
    feignScrub(server);

    expect((await admin.get(`${PATH}/setup`)).status).toBe(503);
  },
);

serverTest('no job starts during a scrub', async ({ server, admin }) => {
  queueLetterTo(server, admin);
  vi.spyOn(server.parts.database, 'isScrubbing').mockReturnValue(true);
  await server.runJobs();

  expect(server.mailbox.received).toEqual([]);
});
