import { addClient } from '@feenote/dev/testing/builders';
import { openPortal, writeAsClient } from '@feenote/dev/testing/portal';
import { screen } from '@testing-library/react-native';

import { openAs } from '../support/app';
import { fill, see, seeNo, tap, tapThrough } from '../support/gestures';
import { newFirm } from '../support/server';

let admin, client, url;
beforeEach(async () => {
  ({ admin } = await newFirm());
  client = await addClient(admin);
  url = `/clients/${client.id}/messages`;
  await writeAsClient(await openPortal(admin, client.id), 'Is the hearing still on?');
});

async function typeReply(body) {
  const phone = await openAs(admin);
  await tapThrough('Clients', 'Norvik Marine', 'Messages');
  await see('Is the hearing still on?');
  await fill('Message', body);
  return phone;
}

async function sendAndLoseReply({ signal }) {
  signal.befall(`POST ${url}`, 'loseReply');
  await tap('Send');
  await see('Online only. Connect and try again.');
  signal.befall(`POST ${url}`, 'pass');
}

async function repliesOnceSent() {
  await screen.findByDisplayValue('');
  const { data } = await admin.get(url);
  return data.items.filter(({ sender }) => sender === 'firm').map(({ body }) => body);
}

test('a message counts as unread until its thread is opened', async () => {
  await openAs(admin);
  await tapThrough('More', '1 unread', 'Norvik Marine');
  await see('Today');
  await tap('Back');

  await see('Messages');
  await seeNo('1 unread');
});

test('sending again after a lost answer doubles nothing', async () => {
  await sendAndLoseReply(await typeReply('Yes, at ten.'));
  await tap('Send');

  expect(await repliesOnceSent()).toEqual(['Yes, at ten.']);
});

test('words changed after a lost answer still arrive', async () => {
  await sendAndLoseReply(await typeReply('Yes, at ten.'));
  await fill('Message', 'Yes, at eleven.');
  await tap('Send');

  expect(await repliesOnceSent()).toContain('Yes, at eleven.');
});

test('what is typed while a message is on its way stays in the box', async () => {
  const { signal } = await typeReply('Yes.');
  const held = signal.hold(`POST ${url}`);
  await tap('Send');
  const release = await held;
  await fill('Message', 'Yes.Bring the lease');
  release();

  expect(await screen.findByDisplayValue('Bring the lease')).toBeVisible();
});

test('leaving asks before it drops a typed message', async () => {
  const { device } = await typeReply('Yes, at');
  device.confirm.mockResolvedValue(false);
  await tap('Back');

  expect(screen.getByDisplayValue('Yes, at')).toBeVisible();
});

test('the thread says when the client cannot read it', async () => {
  await admin.patch(`/clients/${client.id}`, { portalEnabled: false });
  await typeReply('Yes.');

  await see(/cannot read messages until you invite them/);
});
