import { addClient, finalInvoice, pay } from '@feenote/dev/testing/builders';
import { newFirm } from '@feenote/dev/testing/people';
import { invite, writeAsFirm } from '@feenote/dev/testing/portal';
import { test } from '@playwright/test';

import { expectAccessible } from './accessibility.ts';
import { SERVER_URL } from './addresses.ts';
import { billedClient, enter, payAtCheckout, press, write } from './portal-steps.ts';

test('the ways in and out are accessible', async ({ page }) => {
  const { admin, client } = await billedClient();
  const link = await invite(admin, client.id);
  await page.goto(link);
  await expectAccessible(page, 'Welcome');

  await press(page, 'Open your portal');
  await press(page, 'Sign out');
  await expectAccessible(page, 'You are signed out');

  await page.goto(link);
  await expectAccessible(page, 'This link has expired');

  await press(page, 'Send me a new link');
  await expectAccessible(page, 'Check your e-mail');

  await page.goto(`${link}x`);
  await expectAccessible(page, 'This page is not available');
});

test('invoices in each status, and paying one, are accessible', async ({ page }) => {
  const { admin, client, invoice } = await billedClient();
  const another = () => finalInvoice(admin, { clientId: client.id });
  await pay(admin, invoice, { amount: 5_000 });
  await pay(admin, await another());
  await admin.post(`/invoices/${(await another()).id}/void`);
  await writeAsFirm(admin, client.id, 'Your invoice is ready.');
  await enter(page, await invite(admin, client.id));
  await expectAccessible(page, 'Your balance');

  await page.getByRole('heading', { name: invoice.number }).click();
  await expectAccessible(page, 'Balance of');

  await page.goto(`${page.url()}/return`);
  await expectAccessible(page, 'not confirmed yet');

  await payAtCheckout(page);
  await expectAccessible(page, 'Thank you');
});

test('a payment that cannot start is accessible', async ({ page }) => {
  const { admin, client } = await billedClient();
  await enter(page, await invite(admin, client.id));
  await admin.delete('/integrations/payments');
  await press(page, 'by card');

  await expectAccessible(page, 'No payment was started');
});

test('a new client’s empty pages, and writing, are accessible', async ({ page }) => {
  const { admin } = await newFirm(SERVER_URL);
  const client = await addClient(admin);
  await enter(page, await invite(admin, client.id));
  await expectAccessible(page, 'No invoices yet');

  await page.getByRole('link', { name: 'Messages' }).click();
  await expectAccessible(page, 'No messages yet');

  await write(page, 'When is the hearing?');
  await writeAsFirm(admin, client.id, 'On Monday.');
  await write(page, ' ');
  await page.getByText('Write a message.').waitFor();
  await expectAccessible(page, 'Messages');
});
