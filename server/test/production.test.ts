import { trustedCertificateIn } from '@feenote/dev/server/certificate';
import { DEMO_EMAILS, TEST_PASSWORD } from '@feenote/dev/server/test-logins';
import { accepted } from '@feenote/dev/testing/people';
import { expect, test as baseTest } from 'vitest';

import { productionFirm } from './production-firm.ts';
import { runScript, startProduction } from './scripts.ts';
import { temporaryFolder } from './temporary-folder.ts';
import { openDatabaseIn } from '../src/database/data-folder.ts';

const LOGIN = { email: 'avery@tate.example', password: 'four plain words here' };

const test = baseTest.extend('settings', () => ({
  DATA_DIR: temporaryFolder(),
  BACKUP_DIR: temporaryFolder(),
}));

function createFirm(settings, adminEmail) {
  return runScript('create-firm', settings, [
    '--name=Tate LLP',
    '--time-zone=America/Chicago',
    '--admin-name=Avery Ashby',
    `--admin-email=${adminEmail}`,
  ]);
}

function readAdminEmails(dataFolder) {
  const database = openDatabaseIn(dataFolder);
  const admins = database.all(`SELECT email FROM users WHERE role = 'admin'`);
  database.close();
  return admins.map(({ email }) => email);
}

async function backUp(settings) {
  const { output } = await runScript('backup', settings);
  return /Backed up to (.+)/.exec(output)[1];
}

test('the production server has no dev routes or demo data', async ({ settings }) => {
  const guest = await startProduction(settings);
  const demoLogin = { email: DEMO_EMAILS.admin, password: TEST_PASSWORD };

  expect((await guest.get('/health')).status).toBe(200);
  expect((await guest.post('/dev/firms')).status).toBe(404);
  expect((await guest.post('/auth/login', demoLogin)).status).toBe(401);
});

test('the production server names every setting that stops it', async ({ settings }) => {
  const wrong = { PUBLIC_URL: 'http://billing.example', SECRET_KEY: undefined, TRUSTED_PROXY: '' };
  const { exitCode, errors } = await runScript('start', { ...settings, ...wrong });

  expect(exitCode).toBe(1);
  for (const name of Object.keys(wrong)) expect(errors).toContain(name);
});

test('it serves TLS itself, with HSTS', async ({ settings }) => {
  const certificate = await trustedCertificateIn(temporaryFolder());
  const guest = await startProduction({ ...settings, ...certificate, TRUSTED_PROXY: '' }, {});

  expect(await guest.get('/health')).toMatchObject({
    status: 200,
    headers: { 'strict-transport-security': expect.stringContaining('max-age=31536000') },
  });
});

test('restore refuses while the server runs, which backup does not', async ({ settings }) => {
  await startProduction(settings);
  const { errors } = await runScript('restore', settings, [await backUp(settings)]);

  expect(errors).toContain('Stop it first');
});

test('restore brings a firm back onto an empty disk', async ({ settings }) => {
  const { dataFolder, adminEmail } = await productionFirm();
  const backup = await backUp({ ...settings, DATA_DIR: dataFolder });
  await runScript('restore', settings, [backup]);

  expect(readAdminEmails(settings.DATA_DIR)).toEqual([adminEmail]);
});

test('create-firm prints a link that lets the first admin in', async ({ settings }) => {
  const { output } = await createFirm(settings, LOGIN.email);
  const guest = await startProduction(settings);
  const [, linkPath] = /https:\/\/billing\.example(\/\S+)/.exec(output);
  await guest.post(linkPath, new URLSearchParams(LOGIN));

  expect((await accepted(guest.post('/auth/login', LOGIN))).user.role).toBe('admin');
});

test('create-firm refuses an address that has an account', async ({ settings }) => {
  const { dataFolder, adminEmail } = await productionFirm();
  const { errors } = await createFirm({ ...settings, DATA_DIR: dataFolder }, adminEmail);

  expect(errors).toContain('already has an account');
});

test('create-firm names the options that are mistyped or missing', async ({ settings }) => {
  const { exitCode, errors } = await runScript('create-firm', settings, ['--timezone=UTC']);

  expect(exitCode).toBe(1);
  expect(errors).toMatch(/"timezone".*Choose a time zone/s);
});
