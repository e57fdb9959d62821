import { connectBooks, consent } from '@feenote/dev/testing/accounting';
import { finalInvoice } from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';
import { expect } from 'vitest';

import { test as baseTest } from './fixtures.ts';

const PATH = '/integrations/accounting';

// One bookkeeper looks after both organisations, so each consent covers both.
const test = baseTest
  .extend('xero', ({ server }) => server.books.xero)
  .extend('north', ({ xero }) => xero.addCompany({ name: 'North LLP' }))
  .extend('south', ({ xero }) => xero.addCompany({ name: 'South LLP' }))
  .extend('allowBoth', ({ xero, north, south }) => (admin) => {
    xero.nextConsent = [north, south];
    return consent(admin, 'xero');
  })
  .extend('connectTo', ({ allowBoth }) => async (admin, company) => {
    await allowBoth(admin);
    await accepted(admin.post(`${PATH}/company`, { companyId: company.id }));
    const { values } = await accepted(admin.get(`${PATH}/setup`));
    await accepted(admin.post(`${PATH}/setup`, { ...values, syncFrom: '2000-01-01' }));
  })
  .extend('bill', ({ server }) => async (admin) => {
    await finalInvoice(admin);
    await server.runJobs();
  });

test('invoices go only to the chosen one', async ({ admin, connectTo, bill, north, south }) => {
  await connectTo(admin, south);
  await bill(admin);
  expect(south.invoices()).toHaveLength(1);
  expect(north.invoices()).toEqual([]);
});

test("disconnecting leaves the bookkeeper's other firm syncing", async ({
  admin,
  otherFirm,
  connectTo,
  bill,
  north,
  south,
}) => {
  await connectTo(admin, north);
  await connectTo(otherFirm.admin, south);
  await accepted(admin.delete(PATH));
  await bill(otherFirm.admin);
  expect(north.isConnected()).toBe(false);
  expect(south.invoices()).toHaveLength(1);
});

test('the token is revoked with its last organisation', async ({ admin, xero }) => {
  await connectBooks(admin, 'xero');
  await accepted(admin.delete(PATH));
  expect(xero.calls.at(-1)).toMatchObject({ path: '/connect/revocation', status: 200 });
});
