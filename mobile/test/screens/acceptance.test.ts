import { addCase, addFlatCase, finalInvoice, logTime, pay } from '@feenote/dev/testing/builders';
import { screen } from '@testing-library/react-native';

import { killAndReopen, openAs, seeHome } from '../support/app';
import { fill, see, seeNo, tap, tapThrough } from '../support/gestures';
import { newFirm } from '../support/server';

jest.unmock('react-native-gifted-charts');

let admin, timekeeper;
beforeEach(async () => {
  ({ admin, timekeeper } = await newFirm());
});

test('a new firm logs 90 minutes at 200 an hour as $300.00 and 1.5 billable hours', async () => {
  await openAs(admin);
  await tap('Add client');
  await fill('Name', 'Norvik Marine');
  await tapThrough('Save', 'Add case');
  await fill('Title', 'Lease dispute');
  await fill('Matter number', '1014');
  await fill('Hourly rate', '200');
  await tapThrough('Save', 'Log time');
  await fill('Minutes', '90');
  await fill('Description', 'Draft reply brief');
  await tapThrough('Save', 'Back', 'Back');

  await see('1.5 h billable');
  await seeNo('Pending');
  await see('$300.00');
});

test('the invoice builder leaves out non-billable time', async () => {
  const { id: caseId } = await addCase(admin);
  await logTime(admin, { caseId, description: 'Draft brief' });
  await logTime(admin, { caseId, description: 'Team meeting', minutes: 60, billable: false });
  await openAs(admin);
  await tapThrough('Invoices', 'New', 'Lease dispute');

  await see('1 of 1 entry');
  await seeNo('Team meeting');
});

describe('two entries of 100, finalized with a discount of 20 and 10% tax', () => {
  beforeEach(async () => {
    const { id: caseId } = await addCase(admin);
    await logTime(admin, { caseId, description: 'Call with client' });
    await logTime(admin, { caseId, description: 'Draft brief' });
    await openAs(admin);
    await tapThrough('Invoices', 'New', 'Lease dispute');
    await fill('Discount', '20');
    await fill('Tax', '10');
    await tap('Finalize');
    await see('Record payment');
  });

  test('make a numbered invoice of $198.00', async () => {
    await see('INV-1');
    await see('$198.00');
  });

  test('become read-only', async () => {
    await tap('Home');
    await see('Invoiced');
    await tap('Draft brief');

    await see('This entry is on a final invoice, so it cannot change.');
    await seeNo('Save');
  });
});

describe('on a final invoice of 198', () => {
  async function recordPayment(amount) {
    await openAs(admin);
    await tapThrough('Invoices', 'Norvik Marine', 'Record payment');
    await fill('Amount', amount);
    await tap('Save');
  }

  test('a payment of 100 leaves it partially paid, with 98 due', async () => {
    await finalInvoice(admin, { total: 19_800 });
    await recordPayment('100');

    await see('Partially paid');
    await see('$98.00');
  });

  test('a further payment of 120 is rejected', async () => {
    await pay(admin, await finalInvoice(admin, { total: 19_800 }), { amount: 10_000 });
    await recordPayment('120');

    await see('That is more than the balance of $98.00.');
  });
});

test('the first invoice of a flat-fee case has one line, for the fee', async () => {
  await addFlatCase(admin, { title: 'Estate plan', flatFee: 150_000 });
  await openAs(admin);
  await tapThrough('Invoices', 'New', 'Estate plan', 'Save draft', '1 line');

  await see('Flat fee: Estate plan');
  await see('$1,500.00');
});

describe('a timekeeper', () => {
  test('sees no colleague’s entry on a shared case', async () => {
    const { id: caseId } = await addCase(admin);
    await logTime(admin, { caseId, description: 'Partner’s strategy memo' });
    await openAs(timekeeper);
    await tapThrough('Cases', 'Lease dispute');

    await see('There is no unbilled work on this case.');
  });

  test('cannot open a colleague’s entry by a link', async () => {
    const entry = await logTime(admin, { caseId: (await addCase(admin)).id });
    killAndReopen(await openAs(timekeeper), `/time-form?id=${entry.id}`);

    await see('This entry is not available');
  });

  test('cannot edit their default rate', async () => {
    await openAs(timekeeper);
    await tapThrough('Settings', timekeeper.name);
    await screen.findByLabelText('Name');

    expect(screen.queryByLabelText('Default rate')).toBeNull();
  });

  test('cannot open a case’s rates by a link', async () => {
    const matter = await addCase(admin);
    killAndReopen(await openAs(timekeeper), `/case-form?id=${matter.id}`);

    await seeHome();
    await seeNo('Hourly rate');
  });
});
