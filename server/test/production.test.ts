import { DEMO_EMAILS, TEST_PASSWORD } from '@feenote/dev/server/test-logins';
import { accepted } from '@feenote/dev/testing/people';
import { expect, test as baseTest } from 'vitest';

import { runScript, startProduction } from './scripts.ts';
import { temporaryFolder } from './temporary-folder.ts';

const LOGIN = { email: 'avery@tate.example', password: 'four plain words here' };
const FIRM = [
  '--name=Tate LLP',
  '--time-zone=America/Chicago',
  '--admin-name=Avery Ashby',
  `--admin-email=${LOGIN.email}`,
];

const test = baseTest.extend('settings', () => ({ DATA_DIR: temporaryFolder() }));

test('the production server has no dev routes or demo data', async ({ settings }) => {
  const guest = await startProduction(settings);
  const demoLogin = { email: DEMO_EMAILS.admin, password: TEST_PASSWORD };

  expect((await guest.get('/health')).status).toBe(200);
  expect((await guest.post('/dev/firms')).status).toBe(404);
  expect((await guest.post('/auth/login', demoLogin)).status).toBe(401);
});

test('the production server needs an HTTPS address', async ({ settings }) => {
  const result = await runScript('start', { ...settings, PUBLIC_URL: 'http://billing.example' });

  expect(result).toMatchObject({ exitCode: 1, errors: expect.stringContaining('HTTPS address') });
});

test('create-firm prints a link that lets the first admin in', async ({ settings }) => {
  const { output } = await runScript('create-firm', settings, FIRM);
  const guest = await startProduction(settings);
  const [, linkPath] = /https:\/\/billing\.example(\/\S+)/.exec(output);
  await guest.post(linkPath, new URLSearchParams(LOGIN));

  expect((await accepted(guest.post('/auth/login', LOGIN))).user.role).toBe('admin');
});

test('create-firm refuses an address that has an account', async ({ settings }) => {
  await runScript('create-firm', settings, FIRM);

  expect((await runScript('create-firm', settings, FIRM)).errors).toContain(
    'already has an account',
  );
});

test('create-firm names the options that are mistyped or missing', async ({ settings }) => {
  const { exitCode, errors } = await runScript('create-firm', settings, ['--timezone=UTC']);

  expect(exitCode).toBe(1);
  expect(errors).toMatch(/"timezone".*Choose a time zone/s);
});
