import { accepted } from '@feenote/dev/testing/people';
import { invite, mailTo } from '@feenote/dev/testing/portal';
import { expect, test } from '@playwright/test';

import { SERVER_URL } from './addresses.ts';
import { billedClient, enter, payAtCheckout, write } from './portal-steps.ts';

test.use({ javaScriptEnabled: false });

const invoiceNow = ({ admin, invoice }) => accepted(admin.get(`/invoices/${invoice.id}`));

test('a client goes from the mailed link to a paid invoice', async ({ page }) => {
  const { admin, client, invoice } = await billedClient();
  await invite(admin, client.id);
  const [{ link }] = await mailTo(SERVER_URL, client.email);

  await enter(page, link);
  await payAtCheckout(page);

  await expect(page.getByText(`${invoice.number} is paid in full.`)).toBeVisible();
  expect(await invoiceNow({ admin, invoice })).toMatchObject({
    status: 'paid',
    payments: [{ method: 'online', amount: 19_800, providerId: expect.any(String) }],
  });
});

test('a client of two firms pays the one whose page they are on', async ({ page, context }) => {
  const first = await billedClient();
  const second = await billedClient({ email: first.client.email });
  await enter(page, await invite(first.admin, first.client.id));
  await enter(await context.newPage(), await invite(second.admin, second.client.id));

  await payAtCheckout(page);
  await page.getByText('paid in full').waitFor();

  expect((await invoiceNow(first)).status).toBe('paid');
  expect((await invoiceNow(second)).status).toBe('final');
});

test('markup in a name or a message stays text', async ({ page }) => {
  const markup = '<script>alert("hi")</script>';
  const { admin, client } = await billedClient({ name: markup });
  await admin.patch('/firm', { name: `</title>${markup}` });
  await enter(page, await invite(admin, client.id));
  await page.getByRole('link', { name: 'Messages' }).click();
  await write(page, markup);

  await expect(page.getByRole('listitem').getByText(markup, { exact: true })).toBeVisible();
  await expect(page.getByText(`Client portal · ${markup}`)).toBeVisible();
  await expect(page.locator('script')).toHaveCount(0);
});

test('a long name and a large sum fit the narrowest phone', async ({ page }) => {
  const { admin, client } = await billedClient({ name: 'W'.repeat(200), total: 9_999_999_999 });
  await page.setViewportSize({ width: 320, height: 568 });
  await enter(page, await invite(admin, client.id));

  await expect(page.locator('html')).toHaveJSProperty('scrollWidth', 320);
});
