import { addCase, addClient, editEntry, logTime, newTime } from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';
import { addDays } from 'date-fns/addDays';

import { newPhone } from '../support/phone';
import { newFirm } from '../support/server';
import { capture, entriesOnServer, entryOn, relaunch, signInOn } from '../support/services';
import { stopTimers } from '../support/timers';

let admin, timekeeper, caseId, phone, account;
beforeEach(async () => {
  ({ admin, timekeeper } = await newFirm());
  caseId = (await addCase(admin)).id;
  phone = await newPhone();
  ({ account } = await signInOn(phone, timekeeper));
});

const onServer = () => entriesOnServer(admin, caseId);

async function loseReplyToPush() {
  phone.signal.befall('POST /sync', 'loseReply');
  await expect(account.sync.now()).rejects.toThrow('Online only');
}

function reconnect() {
  phone.setConnected(true);
  return account.sync.now();
}

async function logManyElsewhere() {
  for (const length of [500, 500, 100]) {
    const changes = Array.from({ length }, () => newTime({ caseId }));
    await accepted(timekeeper.post('/sync', { changes }));
  }
}

test('an expense whose reply was lost is saved once, with no conflict', async () => {
  const expense = capture(account, { caseId, unitCost: 4_500 }, 'expense');
  await loseReplyToPush();
  await reconnect();

  const { items } = await accepted(admin.get('/activity'));
  expect(expense.state()).toBe('synced');
  expect(await onServer()).toMatchObject([{ amount: 4_500 }]);
  expect(items.filter((row) => row.entityId === expense.id)).toHaveLength(1);
});

test('a reply does not erase an edit made while the push was under way', async () => {
  const entry = capture(account, { caseId, minutes: 30 });
  const letThrough = await phone.signal.hold('POST /sync');
  entry.save({ minutes: 45 });
  letThrough();
  await account.sync.now();

  expect(entry.shown().minutes).toBe(45);
  expect(await onServer()).toMatchObject([{ minutes: 45 }]);
});

test('an entry deleted after its reply was lost leaves the server', async () => {
  const entry = capture(account, { caseId });
  await loseReplyToPush();
  entry.remove();
  await reconnect();

  expect(await onServer()).toEqual([]);
});

test('an entry made and deleted offline is never sent', async () => {
  phone.setConnected(false);
  capture(account, { caseId }).remove();
  await reconnect();

  expect(phone.signal.count('POST /sync')).toBe(0);
});

test('work saved offline outlives a kill, and goes up on the next launch', async () => {
  phone.setConnected(false);
  capture(account, { caseId, minutes: 20 });
  account = await relaunch(phone);
  await reconnect();

  expect(await onServer()).toMatchObject([{ minutes: 20 }]);
});

test('more unsent entries than one push may carry all go up', async () => {
  phone.setConnected(false);
  for (let count = 0; count < 501; count++) capture(account, { caseId });
  await reconnect();

  expect(await onServer()).toHaveLength(501);
});

test('an entry deleted elsewhere leaves the phone', async () => {
  const saved = await logTime(timekeeper, { caseId });
  await account.sync.now();
  await editEntry(admin, saved, null);
  await account.sync.now();

  expect(account.records.editable.timeEntry.all()).toEqual([]);
});

test('a message typed to a client leaves the phone with that client', async () => {
  const [kept, deleted] = [await addClient(admin), await addClient(admin)];
  const { messageDrafts } = account.records;
  messageDrafts.write([kept, deleted].map(({ id }) => [id, { text: id, unanswered: null }]));
  await accepted(admin.delete(`/clients/${deleted.id}`));

  await account.sync.now();

  expect(messageDrafts.all()).toMatchObject([{ text: kept.id }]);
});

test('a pull that is cut off goes on from the page that it reached', async () => {
  await logManyElsewhere();
  const fates = ['pass', 'loseReply'];
  phone.signal.fate = () => fates.shift() ?? 'pass';
  await expect(account.sync.now()).rejects.toThrow('Online only');
  expect(account.records.editable.timeEntry.all()).toHaveLength(1_000);

  await account.sync.now();
  expect(account.records.editable.timeEntry.all()).toHaveLength(1_100);
});

test('a clock set a year ahead takes no entry off the phone', async () => {
  const { id } = capture(account, { caseId });
  await account.sync.now();
  stopTimers();
  jest.setSystemTime(addDays(Date.now(), 365));

  expect(entryOn(await relaunch(phone), id).shown()).not.toBeNull();
});
