import { photo } from '@feenote/dev/testing/builders';
import { minutesToLog } from '@feenote/domain/timer';

import { shownFields } from '@/storage/local-record';
import { listUnsent } from '@/storage/records';

import { newPhone } from '../support/phone';
import { relaunch } from '../support/services';
// Phones hold this as the first release wrote it. A new format needs a migration, not an edit here.
import released from '../support/store-format-1.json';

async function offlinePhoneWith({ secrets, store, receiptFile }) {
  const phone = await newPhone();
  const { id, key } = secrets[`storage-key.${secrets.session.userId}`];
  writeAsJson(phone.keychain, secrets);
  writeAsJson(phone.device.openStorage(id, key), store);
  phone.device.openFolder(receiptFile.folder).write(receiptFile.name, photo());
  phone.setConnected(false);
  return phone;
}

function writeAsJson(storage, values) {
  for (const [name, value] of Object.entries(values)) storage.set(name, JSON.stringify(value));
}

test('a store of format 1 opens whole', async () => {
  const { records, receipts } = await relaunch(await offlinePhoneWith(released));
  const [receipt] = records.receipts.all();

  expect(listUnsent(records).map(shownFields)).toMatchObject([
    { description: 'Drafted the reply', date: '2027-01-07', minutes: 90 },
    { description: 'Filing fee', unitCost: 40_200, quantity: 1 },
  ]);
  expect(await receipts.read(receipt.photo.url)).toEqual(photo());
  expect(minutesToLog(records.timer.get(), new Date('2027-01-08T01:42:00Z'))).toBe(42);
  expect(records.cases.get(records.lastCaseId.get()).title).toBe('Lease dispute');
  expect(records.cursor.get()).toEqual(released.store.cursor);
  expect(records.epoch.get()).toBe(released.store.epoch);
});
