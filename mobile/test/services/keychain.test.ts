import { addCase } from '@feenote/dev/testing/builders';
import { delay } from 'es-toolkit/promise';

import { listUnsent } from '@/storage/records';

import { newPhone } from '../support/phone';
import { newFirm } from '../support/server';
import { capture, signInOn, startSession } from '../support/services';
import { stopTimers } from '../support/timers';

let admin, phone;
beforeEach(async () => {
  ({ admin } = await newFirm());
  const caseId = (await addCase(admin)).id;
  phone = await newPhone();
  const { session, account } = await signInOn(phone, admin);
  phone.setConnected(false);
  for (const minutes of [10, 20, 30]) capture(account, { caseId, minutes });
  session.close();
  phone.device.openStorage.mockClear();
});

const unsentIn = (session) => listUnsent(session.state.getState().account.records);
const failToRead = () => Promise.reject(new Error('User interaction is not allowed.'));

/** Returns the mock through which the keychain hands over the store's key. */
function mockKeyRead() {
  const readKey = jest.fn(async (key) => key);
  phone.device.secrets.get.mockImplementation(async (name) => {
    const value = phone.keychain.get(name) ?? null;
    return name.startsWith('storage-key') ? readKey(value) : value;
  });
  return readKey;
}

test('a read that throws once is tried again', async () => {
  mockKeyRead().mockImplementationOnce(failToRead);

  expect(unsentIn(await startSession(phone))).toHaveLength(3);
});

test('a read that keeps throwing never replaces the key', async () => {
  const readKey = mockKeyRead().mockImplementation(failToRead);
  const session = await startSession(phone);
  expect(session.state.getState().status).toBe('unreadable');

  readKey.mockImplementation(async (key) => key);
  await session.restore();
  expect(unsentIn(session)).toHaveLength(3);
});

test.each([
  ['the whole keychain', () => phone.keychain.clear()],
  ['the store’s key', () => phone.keychain.delete(`storage-key.${admin.id}`)],
  ['the store', () => phone.stores.clear()],
])('losing %s leads to Sign in, which works', async (_name, lose) => {
  lose();
  expect((await startSession(phone)).state.getState().status).toBe('signedOut');

  phone.setConnected(true);
  expect((await signInOn(phone, admin)).account.records.cases.all()).toHaveLength(1);
});

test('the store stays shut until a late key arrives, and then opens whole', async () => {
  stopTimers();
  mockKeyRead().mockImplementation((key) => delay(2_000).then(() => key));
  const starting = startSession(phone);
  await jest.advanceTimersByTimeAsync(1_999);
  expect(phone.device.openStorage.mock.calls.join()).not.toContain(admin.id);

  await jest.advanceTimersByTimeAsync(1);
  expect(unsentIn(await starting)).toHaveLength(3);
});
