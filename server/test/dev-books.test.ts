import { addDemoFirmOnce } from '@feenote/dev/server/demo/demo-firm';
import { DEMO_EMAILS, TEST_PASSWORD } from '@feenote/dev/server/test-logins';
import { closeBooks, connectBooks, consent, revokeBooks } from '@feenote/dev/testing/accounting';
import { finalInvoice, today } from '@feenote/dev/testing/builders';
import { accepted, signIn } from '@feenote/dev/testing/people';
import { describe, expect } from 'vitest';

import { test } from './fixtures.ts';

const statusOf = (admin) => accepted(admin.get('/integrations/accounting'));

test('the demo firm starts in step with QuickBooks', async ({ server }) => {
  await addDemoFirmOnce(server);
  const dana = await signIn(server.url, { email: DEMO_EMAILS.admin, password: TEST_PASSWORD });
  expect(await statusOf(dana)).toMatchObject({ step: 'syncing', waitingCount: 0, failedCount: 0 });
  expect(server.books.quickbooks.companies()[0].invoices()).not.toEqual([]);
});

describe.for(['quickbooks', 'xero'])('the %s stand-in', (provider) => {
  test('takes a payment on the dev page', async ({ server, admin, guest }) => {
    await connectBooks(admin, provider);
    await finalInvoice(admin);
    await server.runJobs();
    const [company] = server.books[provider].companies();
    const form = { invoiceId: company.invoices()[0].id, dollars: '50.10' };
    const page = await accepted(
      guest.post(`/dev/forms/books/${provider}/${company.id}/payments`, form),
    );
    expect(page).toContain('$147.90 due of $198.00');
  });

  test('fails when the dev page says so', async ({ server, admin, guest }) => {
    await connectBooks(admin, provider);
    await guest.post(`/dev/forms/books/${provider}/fate`, { fate: 'fail' });
    await finalInvoice(admin);
    await server.runJobs();
    expect(server.books[provider].calls.at(-1).status).toBeGreaterThanOrEqual(500);
  });

  test('closes a firm’s books over HTTP', async ({ server, admin }) => {
    await connectBooks(admin, provider);
    await closeBooks(admin, today());
    await finalInvoice(admin);
    await server.runJobs();
    expect(await statusOf(admin)).toMatchObject({ failedCount: 1 });
  });

  test('reconnects the company whose access was revoked', async ({ server, admin }) => {
    await connectBooks(admin, provider);
    const [company] = server.books[provider].companies();
    await revokeBooks(admin);
    expect(company.isConnected()).toBe(false);
    await consent(admin, provider);
    expect(company.isConnected()).toBe(true);
  });
});
