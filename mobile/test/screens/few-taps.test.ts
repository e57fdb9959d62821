import { addCase, addClient, logTime, today } from '@feenote/dev/testing/builders';
import { plusDays } from '@feenote/domain/days';
import { screen, within } from '@testing-library/react-native';

import { openAs } from '../support/app';
import { fill, see, tap, tapThrough } from '../support/gestures';
import { newFirm } from '../support/server';

beforeEach(async () => {
  const { admin, timekeeper } = await newFirm();
  const reyes = await addClient(admin, { name: 'Alma Reyes' });
  await addCase(admin, { title: 'Estate plan', matterNo: '2026-031', clientId: reyes.id });
  const earlier = await addCase(admin, { title: 'Lease dispute' });
  const last = await addCase(admin, { title: 'Zoning appeal' });
  await logTime(timekeeper, { caseId: last.id, billable: false });
  await logTime(timekeeper, { caseId: earlier.id, date: plusDays(today(), -10) });
  await openAs(timekeeper);
});

async function offeredCases() {
  const rows = await screen.findAllByRole('radio');
  return rows.map((row) => within(row).getAllByText(/./)[0].props.children);
}

test('one tap on Home starts a timer on the last case', async () => {
  await tap('Start timer');

  await see('Norvik Marine · Zoning appeal');
  await see(/^0:00:\d\d$/);
});

test('two taps from another tab start a timer on a recent case', async () => {
  await tap('More');
  await tapThrough('Add', 'Lease dispute');

  await tap('Home');
  await see('Norvik Marine · Lease dispute');
});

test('a timer started without a case asks for one when it stops', async () => {
  await tapThrough('Add', 'Choose the case later', 'Stop timer');

  await see('Choose a case');
});

test('three taps and the description log time on the last case', async () => {
  await tapThrough('Add time', '+1 h');
  await fill('Description', 'Hearing');
  await tap('Save');

  await see('Zoning appeal · 1 h');
});

test('the case picker lists recent cases first', async () => {
  await tapThrough('Add time', 'Case');

  expect(await offeredCases()).toEqual(['Zoning appeal', 'Lease dispute', 'Estate plan']);
});

test('the case picker searches client, title and matter number', async () => {
  await tapThrough('Add time', 'Case');
  await fill('Search', ' REYES estate 031');

  expect(await offeredCases()).toEqual(['Estate plan']);
});
