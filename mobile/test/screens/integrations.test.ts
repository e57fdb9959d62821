import { connectStripe } from '@feenote/dev/testing/online-payments';

import { openAt } from '../support/app';
import { fill, see, tap } from '../support/gestures';
import { newFirm } from '../support/server';

let admin;
beforeEach(async () => {
  ({ admin } = await newFirm());
});

const openIntegrations = () => openAt(admin, '/settings/integrations');

async function connectWith(key) {
  await openIntegrations();
  await tap('Connect Stripe');
  await fill('Restricted key', key);
  await tap('Connect');
}

test('a pasted key connects Stripe, in the server’s test mode', async () => {
  await connectWith(' rk_test_pasted ');

  await see('Connected');
  await see('Test mode');
});

test('a refused key keeps the form open, with the reason', async () => {
  await connectWith('rk_live_real');

  await see(/takes test keys only/);
  await see('Restricted key');
});

test('Sync now shows when it ran', async () => {
  await connectStripe(admin);
  await openIntegrations();
  await tap('Sync now');

  await see('Up to date with Stripe');
  await see('Just now');
});

test('disconnecting asks first', async () => {
  await connectStripe(admin);
  const { device } = await openIntegrations();
  await tap('Disconnect');

  await see('Connect Stripe');
  expect(device.confirm.mock.lastCall[0].title).toBe('Disconnect Stripe?');
});
