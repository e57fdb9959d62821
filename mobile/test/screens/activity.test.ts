import { addCase, finalInvoice, logTime, pay } from '@feenote/dev/testing/builders';
import { screen } from '@testing-library/react-native';

import { openAt } from '../support/app';
import { see, tap } from '../support/gestures';
import { newFirm } from '../support/server';

let admin, timekeeper;
beforeEach(async () => {
  ({ admin, timekeeper } = await newFirm());
});

const openActivity = () => openAt(admin, '/(more)/activity');

test('an item opens a colleague’s entry, which is not on the phone', async () => {
  const matter = await addCase(admin);
  await logTime(timekeeper, { caseId: matter.id, description: 'Draft brief' });
  await openActivity();
  await tap(/logged a time entry on/);

  expect(await screen.findByDisplayValue('Draft brief')).toBeOnTheScreen();
});

test('a payment opens its invoice', async () => {
  const invoice = await finalInvoice(admin);
  await pay(admin, invoice, { amount: 100 });
  await openActivity();
  await tap(`You recorded a payment on ${invoice.number}`);

  await see('Record payment');
});

test('a deleted record has nothing to open', async () => {
  await admin.delete(`/cases/${(await addCase(admin)).id}`);
  await openAt(admin, '/(more)/more');
  await tap('Activity');

  await see('You deleted a case');
  expect(screen.queryByRole('button', { name: /You deleted a case/ })).toBeNull();
});
