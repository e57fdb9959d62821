import { addCase, addExpense, addReceipt, finalInvoice } from '@feenote/dev/testing/builders';
import { screen, waitFor } from '@testing-library/react-native';

import { killAndReopen, openAs, openAt } from '../support/app';
import { fill, goOffline, goOnline, see, seeNo, tap, tapThrough } from '../support/gestures';
import { newFirm } from '../support/server';
import { entriesOnServer } from '../support/services';

const EXPENSES = '/(more)/timesheet?kind=expense';

let admin, caseId;
beforeEach(async () => {
  ({ admin } = await newFirm());
  caseId = (await addCase(admin)).id;
});

const openForm = (device) => openAt(admin, '/expense-form', device);

async function fillExpense() {
  await tapThrough('Category', 'Travel');
  await fill('Amount', '42');
}

function expectOnServer(entries) {
  return waitFor(async () => expect(await entriesOnServer(admin, caseId)).toMatchObject(entries));
}

async function expenseWithReceipt() {
  return addReceipt(admin, await addExpense(admin, { caseId }));
}

test('mileage at a fraction of a cent reaches the server, rounded once', async () => {
  await openAs(admin);
  await tapThrough('Add', 'Expense', 'Category', 'Mileage');
  await fill('Amount', '0.725');
  await fill('Quantity', '35');
  await tap('Save');

  await expectOnServer([{ category: 'Mileage', unitCost: 72.5, amount: 2_538 }]);
});

test.each([
  [{ locale: 'en-US', decimalMark: '.' }, '1500.00'],
  [{ locale: 'en-DE', decimalMark: ',' }, '1,50'],
])('the amount field shows how %j understood 1,500', async (region, understood) => {
  await openForm({ region });
  await fill('Amount', '1,500');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue(understood);
});

test('an expense added in airplane mode is pending, and syncs with its receipt on reconnecting', async () => {
  const phone = await openAs(admin);
  await goOffline(phone);
  await tap('Add expense');
  await fillExpense();
  await tapThrough('Take photo', 'Save');
  await see('Offline · 1 change saved on this phone');
  killAndReopen(phone, EXPENSES);
  await see('Pending');
  await goOnline(phone);

  await seeNo('Pending');
  await expectOnServer([{ amount: 4_200, receiptUrl: expect.any(String) }]);
});

test('a refused camera offers Settings, and the expense still saves', async () => {
  const phone = await openForm({ pickPhoto: async () => 'denied' });
  await fillExpense();
  await tapThrough('Take photo', 'Allow the camera in Settings', 'Save');

  expect(phone.device.openSettings).toHaveBeenCalled();
  await expectOnServer([{ amount: 4_200, receiptUrl: null }]);
});

test('closing a form that holds only a photo asks first', async () => {
  const phone = await openForm();
  await tapThrough('Choose photo', 'Close');

  expect(phone.device.confirm).toHaveBeenCalled();
});

test('a receipt can be replaced', async () => {
  const { receiptUrl } = await expenseWithReceipt();
  await openAt(admin, EXPENSES);
  await tapThrough('Filing fee', 'Replace or remove', 'Choose photo', 'Save');

  await expectOnServer([{ receiptUrl: expect.stringMatching(`^(?!${receiptUrl})`) }]);
});

test('the receipt of an invoiced expense opens full screen', async () => {
  await expenseWithReceipt();
  await finalInvoice(admin, { caseId });
  await openAt(admin, EXPENSES);
  await tapThrough('Filing fee', 'View receipt');

  expect(await screen.findByLabelText('Photo of the receipt')).toHaveProp('cachePolicy', 'none');
});

test('a receipt that the server refuses shows why, until it is discarded', async () => {
  const phone = await openForm({ pickPhoto: async () => Uint8Array.of(1, 2, 3) });
  await fillExpense();
  await tapThrough('Choose photo', 'Save');
  killAndReopen(phone, EXPENSES);
  await tap('Check receipt');
  await see(/must be a JPEG, PNG or WebP photo/);
  await tap('Discard my change');

  await see('Take photo');
  expect(phone.fileNames()).toEqual([]);
});
