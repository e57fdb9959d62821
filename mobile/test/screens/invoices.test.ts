import {
  addCase,
  draftInvoice,
  editEntry,
  finalInvoice,
  logTime,
  pay,
  today,
} from '@feenote/dev/testing/builders';
import { plusDays } from '@feenote/domain/days';
import { range } from 'es-toolkit/math';

import { openAt } from '../support/app';
import { fill, pickDay, see, seeNo, tap, tapThrough } from '../support/gestures';
import { newFirm, withRestorableServer } from '../support/server';

let admin;
beforeEach(async () => {
  ({ admin } = await newFirm());
});

const openInvoice = ({ id }) => openAt(admin, `/(invoices)/invoices/${id}`);

describe('the builder', () => {
  let caseId, entry;
  beforeEach(async () => {
    caseId = (await addCase(admin)).id;
    entry = await logTime(admin, { caseId, date: plusDays(today(), -20) });
  });

  function openBuilder() {
    return openAt(admin, `/invoice-builder?caseId=${caseId}`);
  }

  test('offers only the cases that have unbilled work', async () => {
    await addCase(admin, { title: 'Nothing logged' });
    await openAt(admin, '/invoice-builder');

    await see('Lease dispute');
    await seeNo('Nothing logged');
  });

  test('drops the entries that a later start leaves out', async () => {
    await logTime(admin, { caseId });
    await openBuilder();
    await see('2 of 2 entries');
    await pickDay('From', today());

    await see('1 of 1 entry');
  });

  test('finds an entry of a long list by searching, to untick it', async () => {
    await Promise.all(range(10).map(() => logTime(admin, { caseId })));
    await logTime(admin, { caseId, description: 'Courtesy call' });
    await openBuilder();

    await tap('See all');
    await fill('Search', 'courtesy');
    await tapThrough('Courtesy call', 'Done');

    await see('11 of 12 entries');
  });

  test('marks an entry that another draft holds', async () => {
    await draftInvoice(admin, { caseId });
    await openBuilder();

    await see('In another draft');
  });

  test('cautions while time priced at 0 is ticked', async () => {
    await logTime(admin, { caseId, description: 'Research', rateOverride: 0 });
    await openBuilder();
    await see('1 time entry priced at $0.00');
    await tap('Research');

    await seeNo('1 time entry priced at $0.00');
  });

  test('refuses a discount above the subtotal', async () => {
    await openBuilder();
    await fill('Discount', '100.01');
    await tap('Save draft');

    await see('The discount cannot be more than the subtotal.');
  });

  test('stops at a draft when its total is no longer the one agreed to', async () => {
    await openBuilder();
    await see('1 of 1 entry');
    await editEntry(admin, entry, { minutes: 90 });
    await tap('Finalize');

    await see('Draft');
    await see('$300.00');
  });
});

test('finalizing a draft whose entry was deleted shows the corrected draft', async () => {
  const { id: caseId } = await addCase(admin);
  await logTime(admin, { caseId });
  const second = await logTime(admin, { caseId });
  const draft = await draftInvoice(admin, { caseId });
  await editEntry(admin, second, null);
  await openInvoice(draft);

  await tap('Finalize');

  await see(/Check it again/);
  await see('$100.00');
});

test('the list filters by status', async () => {
  await finalInvoice(admin);
  await pay(admin, await finalInvoice(admin));
  await openAt(admin, '/(invoices)/invoices');
  await see(/^INV-2/);

  await tap('Unpaid');

  await see(/^INV-1/);
  await seeNo(/^INV-2/);
});

test('voiding a partly paid invoice flags the money received', async () => {
  const invoice = await finalInvoice(admin);
  await pay(admin, invoice, { amount: 10_000 });
  await openInvoice(invoice);

  await tapThrough('More actions', 'Void invoice');

  await see('$100.00 is not owed');
});

describe('after a restore', () => {
  const { backUp, restore } = withRestorableServer();

  test('an admin confirms the next number, and then finalizes under it', async () => {
    const draft = await draftInvoice(admin);
    await restore(await backUp());
    await openInvoice(draft);
    await tap('Finalize');
    await see('Confirm the next invoice number first.');

    await tap('Confirm the next number');
    await fill('Next number', '12');
    await tap(/^Confirm$/);
    await see('The next invoice is INV-12');
    await tap('Finalize');

    await see('INV-12 is final');
  });
});
