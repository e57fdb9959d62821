import { finalInvoice } from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';

import { COLORS } from '@/theme/colors';

import { killAndReopen, openAt, seeHome } from '../support/app';
import { fill, see, tap } from '../support/gestures';
import { newFirm } from '../support/server';

let admin, phone;
beforeEach(async () => {
  ({ admin } = await newFirm());
  phone = await openAt(admin, '/(more)/settings');
});

test('an admin changes their default rate', async () => {
  await tap('Default rate');
  await fill('Default rate', '325');
  await tap('Save');

  await see('$325.00 / h');
});

test('a new name does not undo a rate that was set elsewhere', async () => {
  await tap(admin.name);
  await fill('Name', 'Dana Hale');
  await accepted(admin.patch('/me', { defaultRate: 41_000 }));
  await tap('Save');
  await see('Profile saved');

  expect(await accepted(admin.get('/me'))).toMatchObject({
    name: 'Dana Hale',
    defaultRate: 41_000,
  });
});

test('a wrong current password is refused under its field', async () => {
  await tap('Change password');
  await fill('Current password', 'not the password');
  await fill('New password', 'four plain words here');
  await tap('Save');

  await see('That is not your current password.');
});

test('the chosen appearance outlasts a restart', async () => {
  await tap('Dark');
  killAndReopen(phone);

  expect(await seeHome()).toHaveStyle({ color: COLORS.dark.text });
});

test('the letterhead keeps the lines of an address', async () => {
  await tap('Letterhead');
  await fill('Address', '410 Harbor Street\nPortland ');
  await tap('Save');
  await see('Letterhead saved');

  expect((await accepted(admin.get('/firm'))).address).toBe('410 Harbor Street\nPortland');
});

test('billing settings save even though an invoice took a number meanwhile', async () => {
  await tap('Billing');
  await fill('Default tax', '8.875');
  await finalInvoice(admin);
  await tap('Save');
  await see('Billing settings saved');

  expect(await accepted(admin.get('/firm'))).toMatchObject({
    defaultTaxPct: 8.875,
    nextInvoiceNo: 2,
  });
});
