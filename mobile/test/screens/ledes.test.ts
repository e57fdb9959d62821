import { addCase, addExpense, finalInvoice, logTime } from '@feenote/dev/testing/builders';
import { setUpLedes } from '@feenote/dev/testing/ledes';
import { accepted } from '@feenote/dev/testing/people';
import { screen, waitFor } from '@testing-library/react-native';

import { openAt } from '../support/app';
import { fill, see, seeNo, tap, tapThrough } from '../support/gestures';
import { newFirm } from '../support/server';

let admin, caseId;
beforeEach(async () => {
  ({ admin } = await newFirm());
  caseId = (await addCase(admin)).id;
});

async function tryToExport() {
  const { id } = await finalInvoice(admin, { caseId });
  const phone = await openAt(admin, `/(invoices)/invoices/${id}`);
  await tapThrough('Export', 'LEDES');
  await see('Not ready for LEDES');
  return phone;
}

function seeShared({ device }, name) {
  return waitFor(() =>
    expect(device.shareFile).toHaveBeenCalledWith(expect.objectContaining({ name })),
  );
}

test('LEDES lists the line without a task code, and the PDF still exports', async () => {
  await setUpLedes(admin);
  await logTime(admin, { caseId, description: 'Call with the landlord' });
  const phone = await tryToExport();

  await see('No task code');
  await see('Call with the landlord');
  expect(phone.device.shareFile).not.toHaveBeenCalled();

  await tapThrough('Back', 'Export', 'PDF');
  await seeShared(phone, 'INV-1.pdf');
});

test('every gap of a final invoice is mended on one screen, which then exports', async () => {
  await logTime(admin, { caseId });
  await logTime(admin, { caseId });
  await addExpense(admin, { caseId });
  const phone = await tryToExport();

  for (const label of ['LEDES firm ID', 'Timekeeper ID']) {
    await tap(label);
    await fill(label, '1234');
    await tap('Save');
    await seeNo(label);
  }
  await tapThrough('Title', 'Partner');
  await tapThrough('Set task code for 2 lines', /^L120/, 'Code each by its category');
  await tap('Export LEDES');

  await seeShared(phone, 'INV-1.txt');
});

test('a code’s button is busy while the code is saved', async () => {
  const { id } = await finalInvoice(admin);
  const phone = await openAt(admin, `/(invoices)/invoices/${id}/ledes`);
  const held = phone.signal.hold(`PATCH /invoices/${id}/line-codes`);
  await tapThrough('Set task code for 1 line', /^L120/);
  await held;

  expect(screen.getByLabelText('Set task code for 1 line')).toBeBusy();
});

test('a firm without a LEDES ID is asked for no codes', async () => {
  await openAt(admin, '/time-form');

  await see('Billable');
  await seeNo('Task code');
});

describe('in a firm with a LEDES ID', () => {
  beforeEach(() => setUpLedes(admin));

  test.each([
    ['dispositive', 'L240 Dispositive Motions', 'L240'],
    [' nm-7 ', 'Use “NM-7”', 'NM-7'],
  ])('a search for %j offers %s, which time is saved with', async (search, choice, taskCode) => {
    await openAt(admin, '/time-form');
    await tapThrough('+1 h', 'Task code');
    await fill('Search', search);
    await tapThrough(choice, 'Activity code', 'A102 Research');
    await fill('Description', 'Draft reply');
    await tap('Save');

    await waitFor(async () => {
      const { timeEntries } = await accepted(admin.get(`/cases/${caseId}/unbilled`));
      expect(timeEntries).toMatchObject([{ taskCode, activityCode: 'A102' }]);
    });
  });

  test('each case remembers its last code', async () => {
    const other = await addCase(admin, { title: 'Estate plan' });
    await logTime(admin, { caseId: other.id, taskCode: 'C300' });
    await logTime(admin, { caseId, taskCode: 'L330' });
    await openAt(admin, '/time-form');
    await see('L330 Depositions');
    await tapThrough('Case', 'Estate plan');

    await see('C300 Analysis and Advice');
  });

  test('a category suggests its code, until another is chosen', async () => {
    await openAt(admin, '/expense-form');
    await tapThrough('Category', 'Meals', 'E111 Meals', 'E101 Copying');
    await tapThrough('Category', 'Travel');

    await see('E101 Copying');
  });
});
