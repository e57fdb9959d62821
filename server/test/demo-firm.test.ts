import { addDemoFirmOnce } from '@feenote/dev/server/demo/demo-firm';
import { DEMO_EMAILS, TEST_PASSWORD } from '@feenote/dev/server/test-logins';
import { accepted, signIn } from '@feenote/dev/testing/people';
import { beforeAll, expect, test } from 'vitest';

import { statusOf } from './books-fixtures.ts';
import { integrationOf } from './stripe-fixtures.ts';
import { restartServer } from './test-server.ts';

// The firm takes seconds to build, so the tests share it and only read.
let server, dana;
beforeAll(async () => {
  server = await restartServer();
  await addDemoFirmOnce(server);
  dana = await signIn(server.url, { email: DEMO_EMAILS.admin, password: TEST_PASSWORD });
  return server.stopParts;
});

test('the demo firm starts in step with QuickBooks', async () => {
  expect(await statusOf(dana)).toMatchObject({ step: 'syncing', waitingCount: 0, failedCount: 0 });
  expect(server.books.quickbooks.companies()[0].invoices()).not.toEqual([]);
});

test('the demo firm starts connected to Stripe, with one online payment', async () => {
  const { items } = await accepted(dana.get('/payments'));

  expect((await integrationOf(dana)).status).toBe('connected');
  expect(items.filter((payment) => payment.origin === 'stripe')).toHaveLength(1);
});
