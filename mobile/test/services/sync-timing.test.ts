import { setTimeout as sleep } from 'node:timers/promises';

import { addCase } from '@feenote/dev/testing/builders';

import { newPhone } from '../support/phone';
import { newFirm } from '../support/server';
import { capture, entriesOnServer, signInOn } from '../support/services';
import { stopTimers, until } from '../support/timers';

let admin, caseId, phone, account;
beforeEach(async () => {
  ({ admin } = await newFirm());
  caseId = (await addCase(admin)).id;
  phone = await newPhone();
  ({ account } = await signInOn(phone, admin));
  stopTimers();
});

async function passTime(milliseconds) {
  await jest.advanceTimersByTimeAsync(milliseconds);
  await until(() => account.sync.status() !== 'running');
}

async function secondsToNextPush() {
  const pushesBefore = phone.signal.count('POST /sync');
  for (let seconds = 1; seconds <= 120; seconds++) {
    await passTime(1_000);
    if (phone.signal.count('POST /sync') > pushesBefore) return seconds;
  }
  return Infinity;
}

async function failToPush(fate = 'loseRequest') {
  phone.signal.befall('POST /sync', fate);
  capture(account, { caseId });
  await passTime(0);
}

test('a save is pushed at once', async () => {
  capture(account, { caseId });
  await passTime(0);

  expect(await entriesOnServer(admin, caseId)).toHaveLength(1);
});

test.each([
  ['on reconnecting', () => phone.setConnected(true)],
  ['on a return to the foreground', () => phone.bringToFront()],
])('unsent work is pushed %s, without waiting for a retry', async (_name, giveChance) => {
  await failToPush();
  phone.signal.befall('POST /sync', 'pass');
  giveChance();
  await passTime(0);

  expect(await entriesOnServer(admin, caseId)).toHaveLength(1);
});

test.each(['loseRequest', 'serverError'])('retries after %s slow to one a minute', async (fate) => {
  await failToPush(fate);
  const waits = [];
  while (waits.length < 7) waits.push(await secondsToNextPush());

  expect(waits).toEqual([2, 4, 8, 16, 32, 60, 60]);
});

test('a success makes retries quick again', async () => {
  await failToPush();
  await secondsToNextPush();
  phone.signal.befall('POST /sync', 'pass');
  await secondsToNextPush();
  await failToPush();

  expect(await secondsToNextPush()).toBe(2);
});

test('a request is given up after 20 seconds, and no sooner', async () => {
  const onFailure = jest.fn();
  account.sync.now().catch(onFailure);
  await phone.signal.hold('GET /sync');

  jest.advanceTimersByTime(19_999);
  await sleep(50);
  expect(onFailure).not.toHaveBeenCalled();

  jest.advanceTimersByTime(1);
  await until(() => onFailure.mock.lastCall);
  expect(onFailure.mock.lastCall[0].message).toMatch(/^The server took too long/);
});

test('a push that timed out is tried again', async () => {
  const entry = capture(account, { caseId });
  await phone.signal.hold('POST /sync');
  await passTime(20_000);
  await passTime(2_000);

  expect(entry.state()).toBe('synced');
});
