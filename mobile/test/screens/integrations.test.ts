import { closeBooks, connectBooks, consent, revokeBooks } from '@feenote/dev/testing/accounting';
import { finalInvoice } from '@feenote/dev/testing/builders';
import { connectStripe } from '@feenote/dev/testing/online-payments';
import { accepted } from '@feenote/dev/testing/people';
import { BOOKS_NAMES, CONSENT_RETURN_URL } from '@feenote/domain/api/accounting';
import { waitFor } from '@testing-library/react-native';

import { redirectSystemPath } from '@/navigation/system-links';

import { launch, openAt, phoneOf } from '../support/app';
import { controlIntervals, passSeconds } from '../support/clock';
import { fill, pickDay, see, seeNo, tap, tapThrough } from '../support/gestures';
import { newFirm, runServerJobs } from '../support/server';
import { answerOf } from '../support/signal';

let admin;
beforeEach(async () => {
  ({ admin } = await newFirm());
});

async function openIntegrations(openBrowserSheet) {
  const phone = await phoneOf(admin, { openBrowserSheet: jest.fn(openBrowserSheet) });
  launch(phone, '/(more)/settings/integrations');
  return phone;
}

async function openIntegrationsIn(state) {
  const accounting = await accepted(admin.get('/integrations/accounting'));
  const phone = await phoneOf(admin);
  phone.signal.befall('GET /integrations/accounting', answerOf({ ...accounting, ...state }));
  launch(phone, '/(more)/settings/integrations');
  return phone;
}

test('a server with no provider says whom to ask', async () => {
  await openIntegrationsIn({ offered: [] });

  await see(/Ask whoever runs it/);
  await seeNo('Connect Xero');
});

test.each(['quickbooks', 'xero'])('allowing %s leads on to the set-up', async (provider) => {
  const { device } = await openIntegrations(() => consent(admin, provider, 'allow'));
  await tap(`Connect ${BOOKS_NAMES[provider]}`);

  await see('Set up the sync');
  expect(device.openBrowserSheet).toHaveBeenCalledWith(
    expect.stringContaining(provider),
    CONSENT_RETURN_URL,
  );
});

test('a denied consent says so', async () => {
  await openIntegrations(() => consent(admin, 'xero', 'deny'));
  await tap('Connect Xero');

  await see('Your books did not connect');
});

describe('the link back from the browser sheet', () => {
  test('opens no screen in a running app', () => {
    expect(redirectSystemPath({ path: CONSENT_RETURN_URL, initial: false })).toBeNull();
  });

  test('starts a closed app on Integrations, under More', async () => {
    launch(await phoneOf(admin), redirectSystemPath({ path: CONSENT_RETURN_URL, initial: true }));
    await see('Connect Xero');
    await tap('Back');

    await see('Timesheet');
  });
});

test('one of several organizations is chosen', async () => {
  await consent(admin, 'xero', 'allow');
  const companies = ['Hale LLP', 'Hale Holdings'].map((name) => ({ id: name, name }));
  const { signal } = await openIntegrationsIn({ step: 'chooseCompany', companies });
  await tapThrough('Organization', 'Hale Holdings', 'Continue');

  await waitFor(() => expect(signal.count('POST /integrations/accounting/company')).toBe(1));
});

test('the set-up shows the books’ warnings', async () => {
  await consent(admin, 'quickbooks', 'allow');
  await closeBooks(admin, '2020-12-31');
  await openIntegrations();
  await tap('Set up the sync');

  await see(/closed/);
});

test('the prefilled set-up needs only a tap', async () => {
  await consent(admin, 'quickbooks', 'allow');
  await openIntegrations();
  await tapThrough('Set up the sync', 'Start syncing');

  await see('Connected');
});

test('Settings changes the date to sync from, and the tax code', async () => {
  await connectBooks(admin, 'xero');
  await openIntegrations();
  await see('Sync now');
  await tap('Settings');
  await pickDay('Sync from', '2020-03-01');
  await tapThrough('Tax code', 'We charge no tax', 'Save');
  await see('Sync settings saved');

  const { values } = await accepted(admin.get('/integrations/accounting/setup'));
  expect(values).toMatchObject({ syncFrom: '2020-03-01', taxCodeId: null });
});

test('Sync now counts what is in the books', async () => {
  await connectBooks(admin, 'xero');
  await finalInvoice(admin);
  await openIntegrations();
  await tap('Sync now');

  await see('2 records');
  await see('Just now');
});

test('Settings leads to a connection that has ended', async () => {
  await connectBooks(admin, 'xero');
  await revokeBooks(admin);
  await admin.post('/integrations/accounting/sync');
  await openAt(admin, '/(more)/settings');
  await tap('A connection needs attention');

  await see('Reconnect');
});

test('Reconnect sends what waited', async () => {
  await connectBooks(admin, 'xero');
  await revokeBooks(admin);
  await finalInvoice(admin);
  await runServerJobs();
  controlIntervals();
  await openIntegrations(() => consent(admin, 'xero', 'allow'));
  await tap('Reconnect');
  await see('Connected');
  await runServerJobs();
  passSeconds(2);

  await see('2 records');
});

test('disconnecting asks first', async () => {
  await connectBooks(admin, 'xero');
  const { device } = await openIntegrations();
  await tap('Disconnect');

  await see('Connect Xero');
  expect(device.confirm.mock.lastCall[0].title).toBe('Disconnect Xero?');
});

describe('Stripe', () => {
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
});
