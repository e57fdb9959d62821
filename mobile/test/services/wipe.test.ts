import { addCase, newReceiptUrl, photo } from '@feenote/dev/testing/builders';
import { visitor } from '@feenote/dev/testing/people';
import { waitFor } from '@testing-library/react-native';

import { listUnsent } from '@/storage/records';

import { eraseElsewhere } from '../support/deletion';
import { newPhone } from '../support/phone';
import { advanceServerClock, newFirm, server } from '../support/server';
import { capture, relaunch, signInOn, startSession } from '../support/services';

let admin, timekeeper, caseId, phone, session, account;
beforeEach(async () => {
  ({ admin, timekeeper } = await newFirm());
  caseId = (await addCase(admin)).id;
  phone = await newPhone();
  ({ session, account } = await signInOn(phone, timekeeper));
  phone.setConnected(false);
  const expense = capture(account, { caseId, description: 'Unsent taxi' }, 'expense');
  account.receipts.save(expense.stored(), { url: newReceiptUrl(expense), bytes: photo() });
});

const seeWiped = ({ id }) => waitFor(() => expect(phone.contents()).not.toContain(id));

function fail() {
  throw new Error('Killed');
}

test.each([
  ['their account', () => eraseElsewhere(timekeeper)],
  ['their firm', () => eraseElsewhere(admin, '/firm')],
])('once %s is erased, a person’s phone keeps nothing', async (_name, erase) => {
  await erase();
  phone.setConnected(true);
  await seeWiped(timekeeper);

  expect(phone.contents()).not.toMatch(/Unsent taxi|Norvik/);
  expect([phone.keychain.size, phone.fileNames()]).toEqual([0, []]);
  expect(phone.device.clearCaches).toHaveBeenCalled();
});

test.each([
  ['the receipts', ({ eraseFolder }) => eraseFolder],
  ['the store', ({ eraseStorages }) => eraseStorages],
  ['the key', ({ secrets }) => secrets.remove],
  ['the caches', ({ clearCaches }) => clearCaches],
])('a wipe that stops at %s is finished by the next launch, offline', async (_name, stepOf) => {
  stepOf(phone.device).mockImplementationOnce(fail);
  await session.endErased(timekeeper.id);
  expect(phone.contents()).toContain(timekeeper.id);

  const { state } = await startSession(phone);
  expect(phone.contents()).not.toContain(timekeeper.id);
  expect(state.getState().ended.wasErased).toBe(true);
});

test('a wipe that keeps failing never opens the account again', async () => {
  phone.device.eraseFolder.mockImplementation(fail);
  await session.endErased(timekeeper.id);

  expect(await relaunch(phone)).toBeUndefined();
});

describe('after signing out with unsent work', () => {
  let refreshToken;
  beforeEach(async () => {
    ({ refreshToken } = JSON.parse(phone.keychain.get('session')));
    await session.signOut(account);
    await waitFor(() => expect(phone.signal.requests).toContain('POST /auth/logout'));
    session.close();
    phone.setConnected(true);
  });

  test('the phone still learns of the erasure', async () => {
    await eraseElsewhere(timekeeper);
    const { state } = await startSession(phone);
    await seeWiped(timekeeper);

    expect(state.getState().ended.wasErased).toBe(true);
  });

  test('the token that the phone kept is revoked once it connects', async () => {
    await startSession(phone);
    await waitFor(() => expect(phone.signal.requests).toContain('POST /auth/refresh'));

    expect((await visitor(server.url).post('/auth/refresh', { refreshToken })).status).toBe(401);
    expect(phone.contents()).toContain('Unsent taxi');
  });

  test('the wipe leaves the next person signed in', async () => {
    phone.signal.befall('POST /auth/logout', 'loseRequest');
    await signInOn(phone, admin);
    await eraseElsewhere(timekeeper);
    phone.setConnected(true);
    await waitFor(() => expect(phone.keychain.has(`old-token.${timekeeper.id}`)).toBe(false));

    expect(phone.contents()).not.toContain('Unsent taxi');
    expect((await relaunch(phone)).userId).toBe(admin.id);
  });

  test('another person’s erasure leaves that work alone', async () => {
    const stranger = (await newFirm()).timekeeper;
    await signInOn(phone, stranger);
    await eraseElsewhere(stranger);
    phone.bringToFront();
    await seeWiped(stranger);

    expect(phone.contents()).toContain('Unsent taxi');
    expect(phone.fileNames()).toHaveLength(1);
    expect(phone.keychain.has(`storage-key.${timekeeper.id}`)).toBe(true);
  });
});

test('a hotel’s 401 wipes nothing', async () => {
  phone.signal.fate = () => 'hotelSignIn';
  await account.catchUp();

  expect(listUnsent((await relaunch(phone)).records)).toHaveLength(1);
});

test('a phone that was off for a month after the erasure is wiped at its launch', async () => {
  session.close();
  await eraseElsewhere(timekeeper);
  await advanceServerClock(30);
  phone.setConnected(true);
  await relaunch(phone);
  await seeWiped(timekeeper);

  expect(phone.keychain.size).toBe(0);
});
