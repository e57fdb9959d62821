import { execFileSync } from 'node:child_process';
import path from 'node:path';

import staticFiles from '@fastify/static';
import { addCase } from '@feenote/dev/testing/builders';
import { newFirm } from '@feenote/dev/testing/people';
import { expect, test } from '@playwright/test';
import Fastify from 'fastify';

import { SERVER_URL } from './addresses.ts';

const EXPORT_MS = 600_000;
const folder = path.resolve('dev/preview');
const host = Fastify({ forceCloseConnections: true });

test.beforeAll(async () => {
  test.setTimeout(EXPORT_MS);
  const env = { ...process.env, EXPO_PUBLIC_API_URL: SERVER_URL, EXPO_OFFLINE: '1' };
  execFileSync('npx', ['expo', 'export', '--no-minify'], { cwd: folder, env, stdio: 'pipe' });
  await host.register(staticFiles, { root: path.join(folder, 'dist') });
  await host.listen({ host: '127.0.0.1', port: 0 });
});

test.afterAll(() => host.close());

test('the preview goes from signing in to a paid invoice', async ({ page }) => {
  const { admin } = await newFirm(SERVER_URL);
  await addCase(admin);
  const tap = (name) => page.getByRole('button', { name, exact: true }).click();

  page.on('dialog', (question) => question.accept());
  await page.goto(host.listeningOrigin);
  await page.getByLabel('E-mail').fill(admin.email);
  await page.getByLabel('Password', { exact: true }).fill(admin.password);
  for (const name of ['Sign in', 'Add time', '+1 h']) await tap(name);
  await page.getByLabel('Description').fill('Draft reply brief');
  await tap('Save');
  await page.getByRole('tab', { name: 'Invoices' }).click();
  for (const name of ['New', /^Lease dispute/, 'Preview']) await tap(name);
  await expect(page.frameLocator('iframe').getByText('Draft reply brief')).toBeVisible();
  for (const name of ['Close', 'Finalize', 'Record payment', 'Save']) await tap(name);

  await expect(page.getByText('$200.00 paid of $200.00')).toBeVisible();
});
