import { newFirm, signIn } from '@feenote/dev/testing/people';
import { mailTo } from '@feenote/dev/testing/portal';
import { expect, test } from '@playwright/test';

import { expectAccessible } from './accessibility.ts';
import { SERVER_URL } from './addresses.ts';

async function askForLink(page, email) {
  await page.getByLabel('E-mail').fill(email);
  await page.getByRole('button', { name: 'Send me a link' }).click();
}

test('an expired link leads to a new one, and that to a new password', async ({ page }) => {
  const { admin } = await newFirm(SERVER_URL);
  const login = { email: admin.email, password: 'four plain words here' };
  await page.goto(`${SERVER_URL}/set-password/expired`);
  await askForLink(page, login.email);
  await expect.poll(() => mailTo(SERVER_URL, login.email)).toHaveLength(1);
  const [mail] = await mailTo(SERVER_URL, login.email);
  await page.goto(/\S+\/set-password\/\S+/.exec(mail.text)[0]);
  await page.getByLabel('New password').fill(login.password);
  await page.getByRole('button', { name: 'Save password' }).click();
  await page.getByRole('heading', { name: 'Your password is set' }).waitFor();

  expect((await signIn(SERVER_URL, login)).id).toBe(admin.id);
});

test('the forgot-password pages are accessible', async ({ page }) => {
  await page.goto(`${SERVER_URL}/forgot-password`);
  await expectAccessible(page, 'Forgot your password?');

  await askForLink(page, 'nobody@firm.example');
  await expectAccessible(page, 'Check your e-mail');
});
