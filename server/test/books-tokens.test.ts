import { finalInvoice } from '@feenote/dev/testing/builders';
import { signIn } from '@feenote/dev/testing/people';
import { expect } from 'vitest';

import {
  consentTo,
  onNextWrite,
  passSeconds,
  PATH,
  statusOf,
  withEachProvider,
} from './books-fixtures.ts';
import { subjectsTo, waitMinutes } from './stripe-fixtures.ts';

const renewalsAt = ({ calls }) => calls.filter(({ subject }) => subject === 'token').slice(1);

/** The access token expires. So does the admin's own, so this returns them signed in again. */
function dayLater(server, admin) {
  server.clock.advanceDays(1.1);
  return signIn(server.url, admin);
}

withEachProvider((test) => {
  test('tokens are stored encrypted', async ({ server, company }) => {
    const row = server.parts.database.one('SELECT * FROM integrations');
    const { accessToken, refreshToken } = server.parts.vault.open(row.credentials);
    const texts = [company.id, accessToken, refreshToken];

    expect(texts.filter((text) => JSON.stringify(row).includes(text))).toEqual([company.id]);
  });

  test('several that find the token expired at once renew it once', async ({
    server,
    standIn,
    admin,
    company,
  }) => {
    const { get, post } = await dayLater(server, admin);
    await Promise.all([server.runJobs(), post(`${PATH}/sync`), get(`${PATH}/setup`)]);

    expect(renewalsAt(standIn)).toHaveLength(1);
    expect(company.isConnected()).toBe(true);
  });

  test('a renewed token is kept though the sync then fails', async ({
    server,
    standIn,
    admin,
    company,
  }) => {
    await finalInvoice(await dayLater(server, admin));
    standIn.fate = ({ subject }) => (subject === 'token' ? 'pass' : 'fail');
    await server.runJobs();
    standIn.fate = () => 'pass';
    await waitMinutes(server, 48 * 60);

    expect(company.invoices()).toHaveLength(1);
  });

  test.for(['fail', 'loseReply', 'throttle'])(
    'a renewal that meets “%s” is tried again',
    async (fate, { server, standIn, admin, company }) => {
      await finalInvoice(await dayLater(server, admin));
      onNextWrite(standIn, 'token', fate);
      await server.runJobs();
      await waitMinutes(server, 2);

      expect(company.invoices()).toHaveLength(1);
    },
  );

  test('an idle firm stays connected', async ({ server, admin, company }) => {
    for (let week = 0; week < 16; week++) await waitMinutes(server, 7 * 24 * 60);
    await finalInvoice(await signIn(server.url, admin));
    await waitMinutes(server, 1);

    expect(company.invoices()).toHaveLength(1);
  });

  test('a token that ends early is renewed on the 401', async ({
    server,
    standIn,
    admin,
    company,
  }) => {
    await finalInvoice(admin);
    standIn.fate = () => {
      passSeconds(server, 2 * 60 * 60);
      standIn.fate = () => 'pass';
      return 'pass';
    };
    await server.runJobs();

    expect(standIn.calls.map(({ status }) => status)).toContain(401);
    expect(company.invoices()).toHaveLength(1);
  });

  test('a dead token asks for a reconnect, and keeps the queue', async ({
    admin,
    company,
    sync,
  }) => {
    company.revokeAccess();
    await finalInvoice(admin);

    expect((await sync()).status).toBe('error');
    expect(await statusOf(admin)).toMatchObject({ step: 'reconnect', waitingCount: 2 });
  });

  test('a dead token is mailed to the admins once', async ({ server, admin, company, sync }) => {
    company.revokeAccess();
    await sync();
    await sync();
    await server.runJobs();

    expect(await subjectsTo(server, admin)).toEqual(['Your books have stopped syncing']);
  });

  test('reconnecting sends what waited', async ({
    server,
    standIn,
    admin,
    provider,
    company,
    sync,
  }) => {
    company.revokeAccess();
    await finalInvoice(admin);
    await sync();
    await consentTo({ standIn, admin, provider }, [company]);
    await server.runJobs();

    expect(company.invoices()).toHaveLength(1);
  });

  test('tokens that the server cannot read ask for a reconnect', async ({
    server,
    admin,
    company,
    sync,
  }) => {
    server.parts.database.run(
      `UPDATE integrations SET credentials = 'other' WHERE accountId = :id`,
      company,
    );
    await sync();

    expect((await statusOf(admin)).step).toBe('reconnect');
  });
});
