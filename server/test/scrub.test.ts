import { newTime } from '@feenote/dev/testing/builders';
import { describe, expect, vi } from 'vitest';

import { diskTest } from './erasure-fixtures.ts';
import { test as serverTest } from './fixtures.ts';
import { requestFor, ROUTES } from './route-table.ts';
import { queueMail } from '../src/mail/queue.ts';

function feignScrub({ parts: { database } }) {
  vi.spyOn(database, 'isScrubbing').mockReturnValue(true);
  // Fails a write, which during a real scrub would stop the server.
  database.run('PRAGMA query_only = ON');
}

diskTest('the server knows while a scrub runs', async ({ server }) => {
  const { scrub, isScrubbing } = server.parts.database;
  const ended = scrub();
  expect(isScrubbing()).toBe(true);

  await ended;
  expect(isScrubbing()).toBe(false);
});

serverTest('every read of the API is answered during a scrub', async ({ server, admin }) => {
  const requests = [];
  for (const row of ROUTES.filter(({ route }) => route.startsWith('GET'))) {
    requests.push(await requestFor(row, admin, server));
  }
  feignScrub(server);
  const replies = await Promise.all(requests.map((request) => admin.request(request)));

  expect(replies.filter(({ status }) => status >= 500).map(({ config }) => config.url)).toEqual([]);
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

serverTest('no job starts during a scrub', async ({ server, admin }) => {
  const letter = { to: admin.email, subject: 'Hello', paragraphs: [] };
  queueMail({ ...server.parts, firmId: admin.firmId }, {}, letter);
  vi.spyOn(server.parts.database, 'isScrubbing').mockReturnValue(true);
  await server.runJobs();

  expect(server.mailbox.received).toEqual([]);
});
