import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';

import { PRODUCTION_SETTINGS } from '@feenote/dev/server/production-settings';
import { signIn } from '@feenote/dev/testing/people';
import { expect, test } from '@playwright/test';

import { expectAccessible } from './accessibility.ts';
import { DATA_FOLDER, SERVER_URL } from './addresses.ts';

function createFirm(email) {
  const firm = ['--name', 'Ashby & Tate LLP', '--time-zone', 'America/Chicago'];
  const admin = ['--admin-name', 'Avery Ashby', '--admin-email', email];
  const env = { ...process.env, ...PRODUCTION_SETTINGS, DATA_DIR: DATA_FOLDER };
  const output = execFileSync('npm', ['run', 'create-firm', '--', ...firm, ...admin], { env });
  return SERVER_URL + /\/set-password\/\S+/.exec(output.toString())[0];
}

test('a new firm’s admin sets a password on the hosted page, and can sign in', async ({ page }) => {
  const login = { email: `${randomUUID()}@firm.example`, password: 'four plain words here' };
  await page.goto(createFirm(login.email));
  await page.getByLabel('New password').fill(login.password);
  await page.getByRole('button', { name: 'Save password' }).click();
  await page.getByRole('heading', { name: 'Your password is set' }).waitFor();

  expect((await signIn(SERVER_URL, login)).role).toBe('admin');
});

test('the set-password pages are accessible', async ({ page }) => {
  await page.goto(createFirm(`${randomUUID()}@firm.example`));
  await expectAccessible(page, 'Set your password');

  await page.getByLabel('New password').fill('four plain words here');
  await page.getByRole('button', { name: 'Save password' }).click();
  await expectAccessible(page, 'Your password is set');
});
