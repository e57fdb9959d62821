import { addCase } from '@feenote/dev/testing/builders';
import { screen, waitFor } from '@testing-library/react-native';

import { openAs } from '../support/app';
import { fill, tap, tapThrough } from '../support/gestures';
import { newFirm } from '../support/server';
import { entriesOnServer } from '../support/services';

let admin;
beforeEach(async () => {
  ({ admin } = await newFirm());
});

test('mileage at a fraction of a cent reaches the server, rounded once', async () => {
  const matter = await addCase(admin);
  await openAs(admin);
  await tapThrough('Add', 'Expense', 'Category', 'Mileage');
  await fill('Amount', '0.725');
  await fill('Quantity', '35');
  await tap('Save');

  await waitFor(async () => {
    expect(await entriesOnServer(admin, matter.id)).toMatchObject([
      { category: 'Mileage', unitCost: 72.5, amount: 2_538 },
    ]);
  });
});

test.each([
  [{ locale: 'en-US', decimalMark: '.' }, '1500.00'],
  [{ locale: 'en-DE', decimalMark: ',' }, '1,50'],
])('the amount field shows how %j understood 1,500', async (region, understood) => {
  await openAs(admin, { region });
  await tap('Add expense');
  await fill('Amount', '1,500');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue(understood);
});
