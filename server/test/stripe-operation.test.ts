import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { finalInvoice } from '@feenote/dev/testing/builders';
import {
  completeCheckout,
  connectStripe,
  payOnline,
  stripeKeyOf,
} from '@feenote/dev/testing/online-payments';
import { accepted, signIn } from '@feenote/dev/testing/people';
import { expect } from 'vitest';

import { syncNow, test, waitMinutes } from './stripe-fixtures.ts';
import { temporaryDataFolder } from './temporary-folder.ts';

const onDisk = test.extend('serverOptions', () => ({
  dataFolder: temporaryDataFolder(),
  logLevel: 'info',
}));

const ticking = test.extend('serverOptions', () => ({ startsJobs: true }));

const paymentsOf = async (admin) => (await accepted(admin.get('/payments'))).items;

function readRawDatabase(folder) {
  const names = readdirSync(folder).filter((name) => name.includes('.sqlite'));
  return names.map((name) => readFileSync(path.join(folder, name), 'latin1')).join();
}

test('the periodic check makes no call while nothing is due', async ({ server, checkoutUrl }) => {
  await completeCheckout(checkoutUrl);
  const { length } = server.stripe.faults.calls;
  await waitMinutes(server, 55);

  expect(server.stripe.faults.calls).toHaveLength(length);
});

test('the hourly sync asks nothing about settled payments', async ({ server, checkoutUrl }) => {
  await completeCheckout(checkoutUrl);
  const { length } = server.stripe.faults.calls;
  await waitMinutes(server, 61);

  expect(server.stripe.faults.calls).toHaveLength(length + 3);
});

ticking(
  'one firm’s hung call stalls no other firm',
  async ({ server, stripe, admin, otherFirm }) => {
    await stripe.webhooks.setMode('drop');
    await Promise.all([connectStripe(admin), connectStripe(otherFirm.admin)]);
    stripe.faults.cause('hang', { apiKey: stripeKeyOf(admin), call: /GET/ });
    for (const payee of [admin, otherFirm.admin]) {
      await payOnline(payee, await finalInvoice(payee));
      server.clock.advanceDays(0.001);
      await expect
        .poll(() => JSON.stringify(stripe.faults.calls), { timeout: 7_000 })
        .toContain(stripe.state.sessions[0].id);
    }

    await expect.poll(() => paymentsOf(otherFirm.admin), { timeout: 7_000 }).toHaveLength(1);
    expect(await paymentsOf(admin)).toEqual([]);
  },
);

onDisk(
  'a payment made just before a restart is found after it',
  async ({ server, serverOptions, admin, checkoutUrl }) => {
    await server.stripe.webhooks.setMode('drop');
    await completeCheckout(checkoutUrl);
    await server.restart(serverOptions);
    await waitMinutes(server, 1);

    expect(await paymentsOf(await signIn(server.url, admin))).toHaveLength(1);
  },
);

onDisk(
  'neither secret is in the database or the log',
  async ({ stripe, serverOptions, log, admin, payment }) => {
    stripe.state.revokedKeys.push(stripeKeyOf(admin));
    await syncNow(admin);
    const stored = readRawDatabase(serverOptions.dataFolder) + log.join();
    const texts = [payment.providerId, stripeKeyOf(admin), stripe.state.endpoints[0].secret];

    expect(texts.filter((text) => stored.includes(text))).toEqual([payment.providerId]);
  },
);

test('a former admin’s activity shows no integration', async ({ server, admin }) => {
  await connectStripe(admin);
  server.parts.database.run(`UPDATE users SET role = 'timekeeper'`);
  const { items } = await accepted(admin.get('/activity'));

  expect(items.map((row) => row.entityType)).not.toContain('integration');
});
