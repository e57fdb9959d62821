import { closeBooks, consent, revokeBooks } from '@feenote/dev/testing/accounting';
import { finalInvoice, today } from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';
import { expect } from 'vitest';

import { statusOf, withEachProvider } from './books-fixtures.ts';

withEachProvider((test) => {
  test('the stand-in takes a payment on the dev page', async ({
    server,
    admin,
    guest,
    provider,
    company,
  }) => {
    await finalInvoice(admin);
    await server.runJobs();
    const form = { invoiceId: company.invoices()[0].id, dollars: '50.10' };
    const page = await accepted(
      guest.post(`/dev/forms/books/${provider}/${company.id}/payments`, form),
    );
    expect(page).toContain('$147.90 due of $198.00');
  });

  test('the stand-in fails when the dev page says so', async ({
    server,
    standIn,
    admin,
    guest,
    provider,
    company: _connected,
  }) => {
    await guest.post(`/dev/forms/books/${provider}/fate`, { fate: 'fail' });
    await finalInvoice(admin);
    await server.runJobs();
    expect(standIn.calls.at(-1).status).toBeGreaterThanOrEqual(500);
  });

  test('the stand-in closes a firm’s books over HTTP', async ({
    server,
    admin,
    company: _connected,
  }) => {
    await closeBooks(admin, today());
    await finalInvoice(admin);
    await server.runJobs();
    expect(await statusOf(admin)).toMatchObject({ failedCount: 1 });
  });

  test('the stand-in reconnects the company whose access was revoked', async ({
    admin,
    provider,
    company,
  }) => {
    await revokeBooks(admin);
    expect(company.isConnected()).toBe(false);
    await consent(admin, provider);
    expect(company.isConnected()).toBe(true);
  });
});
