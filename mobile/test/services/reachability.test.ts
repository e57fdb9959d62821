import { addCase } from '@feenote/dev/testing/builders';
import { userSchema } from '@feenote/domain/api/accounts';
import { QueryObserver } from '@tanstack/react-query';

import { newPhone } from '../support/phone';
import { newFirm } from '../support/server';
import { capture, signInOn } from '../support/services';
import { until } from '../support/timers';

let caseId, phone, account;
beforeEach(async () => {
  const { admin } = await newFirm();
  caseId = (await addCase(admin)).id;
  phone = await newPhone();
  ({ account } = await signInOn(phone, admin));
});

const readMe = () => account.api.get('/me', userSchema);

test.each([
  ['loseRequest', 'Online only'],
  ['hotelPage', 'Online only'],
  ['hotelSignIn', 'Online only'],
  ['badGateway', 'The server is not answering'],
  ['serverError', 'The server is not answering'],
])('%s means offline, and says "%s"', async (fate, words) => {
  phone.signal.fate = () => fate;

  await expect(readMe()).rejects.toThrow(words);
  expect(account.isOnline.getState()).toBe(false);
});

describe('a full disk', () => {
  beforeEach(async () => {
    phone.signal.fate = () => 'diskFull';
    capture(account, { caseId });
    await account.catchUp();
  });

  test('gives its own error, and is not offline', async () => {
    await expect(readMe()).rejects.toThrow('disk is full');
    expect(account.isOnline.getState()).toBe(true);
  });

  test('is named as what holds up the sync, until there is room', async () => {
    expect(account.sync.holdup.getState()).toContain('disk is full');

    phone.signal.fate = () => 'pass';
    await account.sync.now();
    expect(account.sync.holdup.getState()).toBeNull();
  });
});

test('a read that keeps failing while the sync works is not repeated in a loop', async () => {
  const { queries, sync, isOnline } = account;
  phone.signal.befall('GET /me', 'serverError');

  new QueryObserver(queries, { queryKey: ['/me'], queryFn: readMe }).subscribe(() => {});
  await until(() => !queries.isFetching() && sync.status() === 'idle' && isOnline.getState());

  expect(phone.signal.count('GET /me')).toBe(2);
});
