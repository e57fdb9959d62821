import {
  answerConsent,
  connectBooks,
  consent,
  followCallback,
} from '@feenote/dev/testing/accounting';
import { finalInvoice, pay } from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';
import { CONSENT_RETURN_URL } from '@feenote/domain/api/accounting';
import { describe, expect } from 'vitest';

import {
  amountsPaidIn,
  booksTest,
  consentTo,
  enterCheck,
  integrationOf,
  passSeconds,
  PATH,
  reread,
  saying,
  statusOf,
  withEachProvider,
} from './books-fixtures.ts';

async function callbackUrl(admin, provider) {
  const { authorizeUrl } = await accepted(admin.post(`${PATH}/connect`, { provider }));
  return answerConsent(authorizeUrl);
}

withEachProvider((test) => {
  test('a consent leads back to the app, and on to the set-up', async ({ admin, provider }) => {
    expect(await consent(admin, provider)).toBe(CONSENT_RETURN_URL);
    expect((await statusOf(admin)).step).toBe('setUp');
  });

  test('shows the company’s name', async ({ admin, provider, company }) => {
    expect(await integrationOf(admin)).toMatchObject({
      status: 'connected',
      provider,
      accountName: company.name,
    });
  });

  test('is not offered without app credentials', async ({ server, admin, provider }) => {
    delete server.parts.books[provider];

    expect((await statusOf(admin)).offered).not.toContain(provider);
    expect((await admin.post(`${PATH}/connect`, { provider })).status).toBe(422);
  });

  test('a denial ends as the last error', async ({ admin, provider }) => {
    await consent(admin, provider, 'deny');

    expect(await integrationOf(admin)).toMatchObject({
      provider: null,
      lastError: saying('denied'),
    });
  });

  test('a denial spoils no connection', async ({ server, admin, provider, company }) => {
    await consent(admin, provider, 'deny');
    await finalInvoice(admin);
    await server.runJobs();

    expect(company.invoices()).toHaveLength(1);
  });

  test('refuses books in another currency', async ({ standIn, admin, provider }) => {
    const canadian = standIn.addCompany({ currency: 'CAD' });
    await consentTo({ standIn, admin, provider }, [canadian]);

    expect(await integrationOf(admin)).toMatchObject({
      provider: null,
      lastError: saying('in CAD'),
    });
    expect(canadian.isConnected()).toBe(false);
  });

  test('the firm’s currency cannot change while it is connected', async ({ admin, provider }) => {
    await consent(admin, provider);

    expect((await admin.patch('/firm', { currency: 'EUR' })).status).toBe(422);
  });

  test('a state works once', async ({ admin, provider, guest }) => {
    const url = await callbackUrl(admin, provider);
    await followCallback(url);

    expect(await guest.get(url)).toMatchObject({ status: 400, data: saying('used already') });
  });

  test('a state expires', async ({ server, admin, provider, guest }) => {
    const url = await callbackUrl(admin, provider);
    passSeconds(server, 31 * 60);

    expect((await guest.get(url)).status).toBe(400);
  });

  test('a state ends with its admin’s role', async ({ server, admin, provider, guest }) => {
    const url = await callbackUrl(admin, provider);
    server.parts.database.run(`UPDATE users SET role = 'timekeeper'`);

    expect((await guest.get(url)).status).toBe(400);
  });

  test('disconnecting revokes the tokens', async ({ admin, company }) => {
    await admin.delete(PATH);

    expect(company.isConnected()).toBe(false);
    expect((await statusOf(admin)).step).toBe('connect');
  });

  test('disconnects in an outage too', async ({ standIn, admin, provider }) => {
    await consent(admin, provider);
    standIn.fate = () => 'fail';
    await admin.delete(PATH);

    expect((await integrationOf(admin)).status).toBe('disconnected');
  });

  test('revokes nothing that another firm uses', async ({
    standIn,
    otherFirm,
    provider,
    company,
  }) => {
    await consentTo({ standIn, admin: otherFirm.admin, provider }, [company]);
    const { length } = standIn.calls;
    await otherFirm.admin.delete(PATH);

    expect(standIn.calls).toHaveLength(length);
  });

  test('the same company, connected again, catches up on its links', async ({
    standIn,
    admin,
    provider,
    company,
    invoice,
    sync,
  }) => {
    await admin.delete(PATH);
    await pay(admin, invoice, { amount: 5_000 });
    enterCheck(company, invoice, { amount: 14_800 });
    standIn.nextConsent = [company];
    await connectBooks(admin, provider);
    await sync();

    expect(company.invoices()).toMatchObject([{ id: invoice.accountingRef, balance: 0 }]);
    expect((await reread(admin, invoice)).balance).toBe(0);
  });

  test('another company gets everything afresh', async ({
    standIn,
    admin,
    provider,
    company,
    invoice,
    sync,
  }) => {
    enterCheck(company, invoice, { amount: 5_000 });
    await sync();
    await connectBooks(admin, provider);
    await sync();

    expect(amountsPaidIn(standIn.companies()[1])).toEqual([5_000]);
    expect(company.isConnected()).toBe(false);
  });
});

describe('a consent that covers several companies', () => {
  const test = booksTest('xero').extend('choices', async ({ standIn, admin, provider }) => {
    const choices = ['CAD', 'USD'].map((currency) =>
      standIn.addCompany({ name: `Tate ${currency}`, currency }),
    );
    await consentTo({ standIn, admin, provider }, choices);
    return choices.map(({ id, name }) => ({ id, name }));
  });
  const choose = (admin, companyId) => admin.post(`${PATH}/company`, { companyId });

  test('waits for the admin to choose', async ({ admin, choices }) => {
    expect(await statusOf(admin)).toMatchObject({ step: 'chooseCompany', companies: choices });
  });

  test('connects the chosen one', async ({ admin, choices }) => {
    expect((await choose(admin, choices[1].id)).data.step).toBe('setUp');
    expect((await integrationOf(admin)).accountName).toBe('Tate USD');
  });

  test('refuses one in another currency, and keeps the choice open', async ({ admin, choices }) => {
    expect((await choose(admin, choices[0].id)).data.message).toContain('in CAD');
    expect((await statusOf(admin)).companies).toEqual(choices);
  });

  test('refuses one that it does not cover', async ({ admin, choices }) => {
    expect((await choose(admin, `${choices[1].id}0`)).status).toBe(422);
  });
});
