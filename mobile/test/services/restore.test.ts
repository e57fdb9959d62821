import { addCase, addReceipt, editEntry, logTime } from '@feenote/dev/testing/builders';
import { signIn } from '@feenote/dev/testing/people';

import { fromServer, serverRecord } from '@/storage/local-record';
import { listUnsent } from '@/storage/records';

import { newPhone } from '../support/phone';
import { newFirm, server, withRestorableServer } from '../support/server';
import { capture, entriesOnServer, entryOn, relaunch, signInOn } from '../support/services';

describe('after a restore has ended the session, and the person signs in again', () => {
  const { backUp, restore } = withRestorableServer();

  let admin, timekeeper, caseId, kept, backup, phone, account;
  beforeEach(async () => {
    ({ admin, timekeeper } = await newFirm());
    caseId = (await addCase(admin)).id;
    kept = await logTime(timekeeper, { caseId, minutes: 30 });
    backup = await backUp();
    phone = await newPhone();
    ({ account } = await signInOn(phone, timekeeper));
  });

  async function onServer() {
    const { email, password } = admin;
    return entriesOnServer(await signIn(server.url, { email, password }), caseId);
  }

  const minutesOnServer = async () => (await onServer()).map(({ minutes }) => minutes).sort();

  async function meetEndOfSession(onPhone) {
    onPhone.signal.fate = () => 'pass';
    const { catchUp, records } = await relaunch(onPhone);
    await catchUp();
    expect(records.me.get()).toBeNull();
  }

  async function comeBack(onPhone = phone, person = timekeeper) {
    await meetEndOfSession(onPhone);
    return (await signInOn(onPhone, person)).account;
  }

  async function restoreAndComeBack() {
    phone.setConnected(false);
    await restore(backup);
    account = await comeBack();
  }

  async function saveAndSync(fields, onAccount = account) {
    entryOn(onAccount, kept.id).save(fields);
    await onAccount.sync.now();
  }

  test('the phone sends its edit and its new entry again', async () => {
    capture(account, { caseId, minutes: 10 });
    await saveAndSync({ minutes: 45 });
    await restoreAndComeBack();

    expect(await minutesOnServer()).toEqual([10, 45]);
    expect(listUnsent(account.records)).toEqual([]);
  });

  test('it deletes again what it had deleted', async () => {
    entryOn(account, kept.id).remove();
    await account.sync.now();
    await restoreAndComeBack();

    expect(await onServer()).toEqual([]);
  });

  test('it brings back an admin’s correction, without the rate', async () => {
    await editEntry(admin, kept, { minutes: 20, rateOverride: 5_000 });
    await account.sync.now();
    await restoreAndComeBack();

    expect(await onServer()).toMatchObject([{ minutes: 20, rateOverride: null }]);
  });

  test('an entry that an admin’s phone brings back stays its author’s', async () => {
    const entry = await logTime(timekeeper, { caseId });
    const adminPhone = await newPhone();
    const { account: adminAccount } = await signInOn(adminPhone, admin);
    entryOn(adminAccount, entry.id).save({ minutes: 20 }, fromServer('timeEntry', entry));
    await adminAccount.sync.now();
    await restore(backup);
    await comeBack(adminPhone, admin);

    expect(await onServer()).toContainEqual(
      expect.objectContaining({ minutes: 20, userId: timekeeper.id }),
    );
  });

  test('unsent work on a lost version is saved', async () => {
    await saveAndSync({ minutes: 45 });
    phone.setConnected(false);
    entryOn(account, kept.id).save({ minutes: 60 });
    await restoreAndComeBack();

    expect(await minutesOnServer()).toEqual([60]);
  });

  test('a conflict with a lost version is still the person’s to decide', async () => {
    await editEntry(admin, kept, { minutes: 20 });
    await saveAndSync({ minutes: 45 });
    await restoreAndComeBack();

    expect(entryOn(account, kept.id).state()).toBe('conflict');
    expect(await minutesOnServer()).toEqual([20]);
  });

  test('an entry whose case was lost shows as refused', async () => {
    const { id } = capture(account, { caseId: (await addCase(admin)).id, minutes: 10 });
    await account.sync.now();
    await restoreAndComeBack();

    expect(entryOn(account, id).state()).toBe('refused');
    expect(entryOn(account, id).shown().minutes).toBe(10);
    expect(account.records.cases.all()).toMatchObject([{ id: caseId }]);
  });

  async function captureWithReceipt() {
    const captured = capture(account, { caseId }, 'expense');
    await account.sync.now();
    const expense = await addReceipt(timekeeper, captured);
    await account.sync.now();
    return expense;
  }

  test('a receipt comes back with its expense', async () => {
    const { id, receiptUrl } = await captureWithReceipt();
    await restoreAndComeBack();

    expect(listUnsent(account.records)).toEqual([]);
    expect(serverRecord(account.records.editable.expense.get(id)).receiptUrl).toBe(receiptUrl);
  });

  test('a receipt that the server no longer has is asked for again', async () => {
    const expense = await captureWithReceipt();
    phone.setConnected(false);
    await timekeeper.delete(expense.receiptUrl);
    await restoreAndComeBack();

    expect(account.records.receipts.get(expense.id).refusal).toContain('Attach it again');
  });

  test('work survives two restores in a row', async () => {
    await saveAndSync({ minutes: 45 });
    await restoreAndComeBack();
    await restoreAndComeBack();

    expect(await minutesOnServer()).toEqual([45]);
  });

  test('work survives a second restore, of a backup made after the first', async () => {
    await saveAndSync({ minutes: 45 });
    await restore(backup);
    backup = await backUp();
    await restoreAndComeBack();

    expect(await minutesOnServer()).toEqual([45]);
  });

  describe.each([
    ['older', (phones) => phones],
    ['newer', (phones) => phones.toReversed()],
  ])('with two phones, of which the %s version comes back first', (_first, inOrder) => {
    let otherPhone, entryId, other;
    beforeEach(async () => {
      entryId = capture(account, { caseId, minutes: 10 }).id;
      await account.sync.now();
      otherPhone = await newPhone();
      ({ account: other } = await signInOn(otherPhone, timekeeper));
    });

    test.each([
      ['edit', (entry) => entry.save({ minutes: 15 }), [15, 30]],
      ['delete', (entry) => entry.remove(), [30]],
    ])('the later %s stands, with no conflict', async (_change, change, minutes) => {
      change(entryOn(other, entryId));
      await other.sync.now();
      await restore(backup);

      for (const each of inOrder([phone, otherPhone])) {
        expect(listUnsent((await comeBack(each)).records)).toEqual([]);
      }
      expect(await minutesOnServer()).toEqual(minutes);
    });
  });

  /** Fails every write to the store after this many, counted from when it learns of the restore. */
  function dieAfterWrites(count) {
    const openStorage = phone.device.openStorage.getMockImplementation();
    let writes = 0;
    const mortal =
      (write) =>
      (...values) => {
        if (phone.signal.count('GET /sync/epoch') > 0 && writes++ >= count)
          throw new Error('Killed');
        write(...values);
      };
    phone.device.openStorage.mockImplementation((...names) => {
      const storage = openStorage(...names);
      return { ...storage, set: mortal(storage.set), remove: mortal(storage.remove) };
    });
    return () => phone.device.openStorage.mockImplementation(openStorage);
  }

  test.each([1, 3, 5, 6, 9])('being killed after %i writes loses nothing', async (count) => {
    capture(account, { caseId, minutes: 10 });
    await saveAndSync({ minutes: 45 });
    phone.setConnected(false);
    entryOn(account, kept.id).save({ minutes: 60 });
    await restore(backup);
    await meetEndOfSession(phone);
    const mend = dieAfterWrites(count);
    await expect(signInOn(phone, timekeeper)).rejects.toThrow('Killed');
    mend();
    await (await relaunch(phone)).sync.now();

    expect(await minutesOnServer()).toEqual([10, 60]);
  });
});
