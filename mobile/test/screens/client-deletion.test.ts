import { addClient, finalInvoice, today } from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';
import { mailTo } from '@feenote/dev/testing/portal';
import { plusDays } from '@feenote/domain/days';
import { waitFor } from '@testing-library/react-native';

import { launch, phoneOf } from '../support/app';
import { fill, pickDay, see, seeNo, tap, tapThrough } from '../support/gestures';
import { newFirm, server } from '../support/server';
import { answerOf } from '../support/signal';

let admin, client, phone;
beforeEach(async () => {
  ({ admin } = await newFirm());
  client = await addClient(admin, { name: 'Ines Okafor', email: `${admin.id}@client.example` });
  phone = await phoneOf(admin);
});

function logRequest(clientId) {
  const receivedOn = plusDays(today(), -2);
  return accepted(admin.post(`/clients/${clientId}/deletion-request`, { receivedOn }));
}

function openDeletion() {
  launch(phone, `/(clients)/client-deletion/${client.id}`);
}

test('a request that is logged late is overdue at once', async () => {
  openDeletion();
  await pickDay('Request received on', plusDays(today(), -40));
  await tap('Log the request');

  await see(/^Your answer was due on/);
});

test('a client’s data goes to the share sheet', async () => {
  openDeletion();
  await tap('Download their data');

  const zip = expect.objectContaining({ type: 'application/zip' });
  await waitFor(() => expect(phone.device.shareFile).toHaveBeenCalledWith(zip));
});

test('the services that also hold the client are named', async () => {
  const url = `/clients/${client.id}/deletion`;
  const outlook = await accepted(admin.get(url));
  phone.signal.befall(`GET ${url}`, answerOf({ ...outlook, alsoHeldBy: ['Xero', 'Stripe'] }));
  openDeletion();

  await see('Also held by Xero and Stripe');
});

test('a client with no records is erased whole, and their screen closes', async () => {
  await logRequest(client.id);
  launch(phone, '/(clients)/clients');
  await tapThrough('Ines Okafor', 'Data and deletion');
  await see('The whole client');
  await tap('Approve and erase');

  await see('No clients yet');
  await seeNo('Ines Okafor');
});

test('a billed client’s request is approved from the list', async () => {
  await logRequest((await finalInvoice(admin)).clientId);
  launch(phone, '/(more)/settings');
  await tapThrough('A client awaits your answer', 'To decide');
  await see('1 invoice');
  await tap('Approve and erase');

  await see('Finishing');
});

test('declining needs a reason', async () => {
  await logRequest(client.id);
  openDeletion();
  await tapThrough('Decline', 'Decline the request');

  await see('Tell the client why.');
});

test('the reason for declining is mailed to the client', async () => {
  await logRequest(client.id);
  launch(phone, '/(more)/settings/requests');
  await tapThrough('To decide', 'Decline');
  await fill('Reason for declining', 'The appeal is still open.');
  await tap('Decline the request');
  await see('Declined');

  const mail = () => mailTo(server.url, client.email);
  await waitFor(async () => expect((await mail()).at(-1).text).toContain('appeal is still open'));
});
