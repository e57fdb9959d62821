import { newTime } from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';
import { LIMITS } from '@feenote/domain/limits';
import { createJobRunner } from '@feenote/server/jobs/runner';
import { queueMail } from '@feenote/server/mail/queue';
import { range } from 'es-toolkit';
import { describe, expect, onTestFinished, vi } from 'vitest';

import { test as baseTest } from './fixtures.ts';

const test = baseTest
  .extend('changes', ({ caseId }) =>
    range(20).map(() => newTime({ caseId, description: 'x'.repeat(LIMITS.description) })),
  )
  .extend('saved', ({ admin, caseId }) => async () => {
    return (await accepted(admin.get(`/cases/${caseId}/unbilled`))).timeEntries;
  })
  .extend('refusal', ({ server, admin, changes }) => {
    // SQLite raises this to the pages that are in use.
    server.parts.database.get('PRAGMA max_page_count = 1');
    return admin.post('/sync', { changes });
  });

describe('a push onto a full disk', () => {
  test('is refused with the cause', ({ refusal }) => {
    expect(refusal).toMatchObject({ status: 507, data: { code: 'disk_full' } });
  });

  test('saves no part of itself', async ({ refusal, saved }) => {
    expect([refusal.status, await saved()]).toEqual([507, []]);
  });

  test('is saved once there is room', async ({ server, admin, refusal, changes, saved }) => {
    server.parts.database.get('PRAGMA max_page_count = 100000');
    await admin.request(refusal.config);

    expect(await saved()).toHaveLength(changes.length);
  });
});

test('a mail goes out once, however long nothing could be written', async ({ server, admin }) => {
  const letter = { to: 'client@mail.example', subject: 'Hello', paragraphs: [] };
  queueMail({ ...server.parts, firmId: admin.firmId }, {}, letter);
  server.parts.database.run('PRAGMA query_only = ON');
  await server.runJobs();
  await server.runJobs();
  server.parts.database.run('PRAGMA query_only = OFF');
  await server.runJobs();

  expect(server.mailbox.received).toHaveLength(1);
});

test('a task that fails is tried again after a rest, not every second', async () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const run = vi.fn().mockRejectedValue(new Error('database or disk is full'));
  const parts = { database: { isScrubbing: () => false } };
  createJobRunner([() => [{ name: 'sync', run }]], parts, { error: vi.fn() }).start();
  await vi.advanceTimersByTimeAsync(45_000);

  expect(run).toHaveBeenCalledTimes(2);
});
