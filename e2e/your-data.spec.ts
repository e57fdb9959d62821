import { addClient, finalInvoice, logTime } from '@feenote/dev/testing/builders';
import { deletionLinks, newDeletionLink } from '@feenote/dev/testing/deletion-page';
import { newFirm } from '@feenote/dev/testing/people';
import { invite } from '@feenote/dev/testing/portal';
import { expect, test } from '@playwright/test';

import { expectAccessible } from './accessibility.ts';
import { SERVER_URL } from './addresses.ts';
import { billedClient, enter, press } from './portal-steps.ts';

function follow(page, name) {
  return page.getByRole('link', { name }).click();
}

async function expectZip(page, linkName) {
  const [download] = await Promise.all([page.waitForEvent('download'), follow(page, linkName)]);
  expect(download.suggestedFilename()).toMatch(/\.zip$/);
  expect(await download.failure()).toBeNull();
}

test('a client downloads their data in the portal, asks for deletion and withdraws', async ({
  page,
}) => {
  const { admin, client } = await billedClient();
  await enter(page, await invite(admin, client.id));
  await follow(page, 'Your data');
  await expectAccessible(page, 'Get a copy');
  await expectZip(page, 'Download my data');

  await follow(page, 'Ask for deletion');
  await expectAccessible(page, 'What is kept');

  await press(page, 'Request deletion');
  await expectAccessible(page, 'Your request is with the firm');

  await press(page, 'Withdraw my request');
  await expectAccessible(page, 'The request was withdrawn');
});

test('a person without the app asks for deletion, and changes their mind', async ({ page }) => {
  const { admin, timekeeper } = await newFirm(SERVER_URL);
  await logTime(timekeeper, { caseId: (await finalInvoice(admin)).caseId });
  await page.goto(`${SERVER_URL}/delete-account`);
  await expectAccessible(page, 'Delete your Feenote account');

  await page.getByLabel('E-mail').fill(timekeeper.email);
  await press(page, 'Send me a link');
  await expectAccessible(page, 'Check your e-mail');

  const [link] = await deletionLinks(SERVER_URL, timekeeper.email);
  await page.goto(link.slice(0, -9));
  await expectAccessible(page, 'Nothing was changed');

  await page.goto(link);
  await expectAccessible(page, 'Delete your account');

  await press(page, 'Request deletion');
  await expectAccessible(page, 'Request received');

  await press(page, 'Keep my account');
  await expect(page.getByText('Nothing was erased.')).toBeVisible();
});

test('a locked-out sole admin downloads the firm and closes it', async ({ page }) => {
  const { admin } = await newFirm(SERVER_URL);
  await page.goto(await newDeletionLink(SERVER_URL, admin.email));
  await expectAccessible(page, 'only admin');
  await expectZip(page, 'Download the firm’s data');

  await press(page, 'Close the firm');
  await expectAccessible(page, 'The firm is closing');
});

test('a client without the portal asks for deletion', async ({ page }) => {
  const { admin, client } = await billedClient();
  await addClient(admin, { name: 'Norvik Holdings', email: client.email });
  await page.goto(await newDeletionLink(SERVER_URL, client.email));
  await expectAccessible(page, 'Also at your e-mail address');

  await press(page, 'Request deletion');
  await expectAccessible(page, 'Your request is with the firm');
});
