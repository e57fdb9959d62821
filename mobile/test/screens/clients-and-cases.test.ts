import { addCase, addClient, finalInvoice, logTime } from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';
import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';

import { openAt } from '../support/app';
import { fill, goOffline, see, seeNo, tap, tapThrough } from '../support/gestures';
import { newFirm } from '../support/server';

let admin, timekeeper;
beforeEach(async () => {
  ({ admin, timekeeper } = await newFirm());
});

test('the client list shows what each one owes', async () => {
  await finalInvoice(admin, { total: 19_800 });
  await openAt(admin, '/(clients)/clients');

  await see('$198.00');
});

test('searching clients ignores case and accents', async () => {
  await addClient(admin, { name: 'Müller GmbH' });
  await addClient(admin, { name: 'Norvik Marine' });
  await openAt(admin, '/(clients)/clients');
  await see('Norvik Marine');
  await fill('Search name or code', 'MULLER ');

  await seeNo('Norvik Marine');
  await see('Müller GmbH');
});

test('saving again after a lost reply makes one client, as last typed', async () => {
  const phone = await openAt(admin, '/client-form');
  phone.signal.befall('POST /clients', 'loseReply');
  await fill('Name', 'Norvik');
  await tap('Save');
  await see('Online only. Connect and try again.');
  phone.signal.fate = () => 'pass';
  await fill('Name', 'Norvik Marine');
  await tap('Save');
  await see('Client saved');

  expect((await accepted(admin.get('/clients'))).items).toMatchObject([{ name: 'Norvik Marine' }]);
});

test('a new client opens in the tab that it was added from', async () => {
  await openAt(admin, '/(more)/more');
  await tapThrough('Clients', 'New');
  await fill('Name', 'Norvik Marine');
  await tap('Save');
  await see('Outstanding');

  expect(screen.getByRole('tab', { name: 'Clients' })).toBeSelected();
});

test('deleting a client returns to the list without it', async () => {
  const { id } = await addClient(admin);
  await openAt(admin, `/(clients)/clients/${id}`);
  await tapThrough('Edit', 'Delete client');

  await see('No clients yet');
});

test('a client’s many cases open as a list of that client’s alone', async () => {
  const { id: clientId } = await addClient(admin);
  await Promise.all(range(6).map((index) => addCase(admin, { clientId, title: `Claim ${index}` })));
  await addCase(admin, { title: 'Another client’s case' });
  await openAt(admin, `/(clients)/clients/${clientId}`);

  await tap('See all');

  await see('Claim 5');
  await seeNo('Another client’s case');
});

test('a client’s cases show without a signal', async () => {
  await addCase(admin);
  const phone = await openAt(admin, '/(clients)/clients');
  await see('Norvik Marine');
  await goOffline(phone);

  await tap('Norvik Marine');

  await see('Lease dispute');
});

test('a new case in a firm with no clients leads to the client form', async () => {
  await openAt(admin, '/(more)/cases');
  await tap('Add case');
  await see('Add a client first');

  await tap('Add client');

  await see('New client');
});

test('a case with entries says that it can only be closed', async () => {
  const { id: caseId } = await addCase(admin);
  await logTime(timekeeper, { caseId });
  await openAt(admin, `/case-form?id=${caseId}`);

  await tap('Delete case');

  await see('Lease dispute has time or expenses, so it can only be closed.');
});

test('giving one person a rate offers to reprice their unbilled time', async () => {
  await logTime(timekeeper, { caseId: (await addCase(admin)).id, minutes: 60 });
  await openAt(admin, '/(more)/cases');

  await tapThrough('Lease dispute', 'Edit');
  await tapThrough('Add a rate for one person', timekeeper.name);
  await fill(`Rate for ${timekeeper.name}`, '150');
  await tap('Save');

  await see('$150.00');
});

test('signs in a client’s address stay part of it in the mail app', async () => {
  const { id } = await addClient(admin, { email: 'smith&cc=jones@firm.example' });
  const { device } = await openAt(admin, `/(clients)/clients/${id}`);
  await tap('Send e-mail');

  expect(device.openLink).toHaveBeenCalledWith('mailto:smith%26cc%3Djones@firm.example');
});
