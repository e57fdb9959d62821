import { addClient } from '@feenote/dev/testing/builders';
import { openPortal, writeAsClient, writeAsFirm } from '@feenote/dev/testing/portal';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';
import { FlatList } from 'react-native';

import { killAndReopen, openAt } from '../support/app';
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
  const phone = await openAt(admin, `/thread?clientId=${client.id}`);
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
  await openAt(admin, '/(more)/more');
  await tapThrough('1 unread', 'Norvik Marine');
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

test('a message left unsent shows in the inbox as a draft', async () => {
  await openAt(admin, '/(more)/messages');
  await tap('Norvik Marine');
  await fill('Message', 'Yes, at');

  await tap('Back');

  await see('Draft: Yes, at');
});

test('a message whose answer was lost outlasts the app, and still arrives once', async () => {
  const phone = await typeReply('Yes, at ten.');
  await sendAndLoseReply(phone);

  killAndReopen(phone, `/thread?clientId=${client.id}`);
  await screen.findByDisplayValue('Yes, at ten.');
  await tap('Send');

  expect(await repliesOnceSent()).toEqual(['Yes, at ten.']);
});

test('a long thread loads its oldest messages once it is scrolled to the top', async () => {
  await Promise.all(range(50).map(() => writeAsFirm(admin, client.id, 'An update')));
  await openAt(admin, `/thread?clientId=${client.id}`);
  await see('An update');
  const oldestLoaded = () => screen.UNSAFE_getByType(FlatList).props.data.at(-1).body;
  expect(oldestLoaded()).toBe('An update');

  await fireEventAsync(screen.getAllByText('An update')[0], 'endReached');

  await waitFor(() => expect(oldestLoaded()).toBe('Is the hearing still on?'));
});

test('the thread says when the client cannot read it', async () => {
  await admin.patch(`/clients/${client.id}`, { portalEnabled: false });
  await openAt(admin, `/(clients)/clients/${client.id}`);

  await tap('Messages');

  await see(/cannot read messages until you invite them/);
});
