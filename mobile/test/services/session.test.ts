import { addCase } from '@feenote/dev/testing/builders';
import { userSchema } from '@feenote/domain/api/accounts';

import { newPhone } from '../support/phone';
import { advanceServerClock, newFirm, setSwitches } from '../support/server';
import { capture, entriesOnServer, entryOn, relaunch, signInOn } from '../support/services';

let admin, timekeeper, caseId, phone, session, account;
beforeEach(async () => {
  ({ admin, timekeeper } = await newFirm());
  caseId = (await addCase(admin)).id;
  phone = await newPhone();
  ({ session, account } = await signInOn(phone, timekeeper));
});
afterEach(() => setSwitches({ rejectRefresh: false }));

const status = () => session.state.getState().status;
const readMe = () => account.api.get('/me', userSchema);

async function captureAsRefreshIsRefused() {
  await setSwitches({ expireTokens: true, rejectRefresh: true });
  const entry = capture(account, { caseId });
  await account.catchUp();
  return entry;
}

async function captureOfflineAndSignOut(fields) {
  phone.setConnected(false);
  capture(account, { caseId, ...fields });
  await session.signOut(account);
  phone.setConnected(true);
}

test('calls that meet an expired token share one silent refresh', async () => {
  await setSwitches({ expireTokens: true });
  await Promise.all([readMe(), readMe(), readMe(), account.sync.now()]);

  expect(phone.signal.count('POST /auth/refresh')).toBe(1);
});

test('refreshed tokens outlive a kill', async () => {
  for (let launches = 0; launches < 3; launches++) {
    await setSwitches({ expireTokens: true });
    await readMe();
    account = await relaunch(phone);
  }

  expect(await readMe()).toMatchObject({ id: timekeeper.id });
});

test('a refresh whose reply was lost works again an hour later', async () => {
  await setSwitches({ expireTokens: true });
  phone.signal.befall('POST /auth/refresh', 'loseReply');
  const entry = capture(account, { caseId });
  await account.catchUp();
  await advanceServerClock(1 / 24);
  phone.setConnected(true);
  await account.sync.now();

  expect([status(), entry.state()]).toEqual(['signedIn', 'synced']);
});

test.each(['loseRequest', 'hotelPage', 'hotelSignIn', 'badGateway', 'serverError'])(
  'a refresh that meets %s signs nobody out',
  async (fate) => {
    await setSwitches({ expireTokens: true });
    phone.signal.befall('POST /auth/refresh', fate);
    await account.catchUp();

    expect(phone.signal.requests).toContain('POST /auth/refresh');
    expect(status()).toBe('signedIn');
  },
);

test('a hotel’s page in answer to a push means offline, not saved', async () => {
  phone.signal.fate = () => 'hotelPage';
  const entry = capture(account, { caseId });
  await account.catchUp();

  expect([account.isOnline.getState(), entry.state()]).toEqual([false, 'pending']);
});

test('a refused refresh signs out, and counts the unsent work', async () => {
  await captureAsRefreshIsRefused();

  const ended = { email: timekeeper.email, unsentCount: 1 };
  expect(session.state.getState()).toEqual({ status: 'signedOut', ended });
});

test('work kept after a refused refresh goes up when its author signs in', async () => {
  const { id } = await captureAsRefreshIsRefused();
  ({ account } = await signInOn(phone, timekeeper));

  expect(entryOn(account, id).stored().server.record.userId).toBe(timekeeper.id);
});

test('unsent work goes up under its author, and never under another person', async () => {
  await captureOfflineAndSignOut();
  const other = await signInOn(phone, admin);
  expect(other.account.records.editable.timeEntry.all()).toEqual([]);
  expect(await entriesOnServer(admin, caseId)).toEqual([]);

  await other.session.signOut(other.account);
  await signInOn(phone, timekeeper);
  expect(await entriesOnServer(admin, caseId)).toMatchObject([{ userId: timekeeper.id }]);
});

test('signing out keeps unsent work, and clears the rest', async () => {
  capture(account, { caseId, description: 'Already sent' });
  await account.sync.now();
  await captureOfflineAndSignOut({ description: 'Still unsent' });

  const stored = [...phone.stores.values()].flatMap((store) => [...store.values()]).join();
  expect(stored).toContain('Still unsent');
  expect(stored).not.toMatch(/Already sent|Norvik|Lease dispute|Tate/);
  expect(phone.keychain.has('session')).toBe(false);
});

test('a pull that is answered after signing out stores nothing', async () => {
  await addCase(admin);
  const round = account.catchUp();
  const letThrough = await phone.signal.hold('GET /sync');
  await session.signOut(account);
  letThrough();
  await round;

  expect(account.records.cases.all()).toEqual([]);
});
