import { addCase, editEntry, finalInvoice, logTime, today } from '@feenote/dev/testing/builders';
import { plusDays } from '@feenote/domain/days';

import { serverRecord } from '@/storage/local-record';

import { newPhone } from '../support/phone';
import { newFirm } from '../support/server';
import { capture, entriesOnServer, entryOn, signInOn } from '../support/services';

let admin, timekeeper, caseId, phone, account, entry;
beforeEach(async () => {
  ({ admin, timekeeper } = await newFirm());
  caseId = (await addCase(admin)).id;
  const { id } = await logTime(timekeeper, { caseId, minutes: 30 });
  phone = await newPhone();
  ({ account } = await signInOn(phone, timekeeper));
  entry = entryOn(account, id);
});

const onServer = () => entriesOnServer(admin, caseId);

async function editElsewhere(fields) {
  const [saved] = await onServer();
  await editEntry(admin, saved, fields);
}

async function saveAndSync(fields, opened) {
  entry.save(fields, opened);
  await account.sync.now();
}

describe('a conflict', () => {
  test('keeps both versions', async () => {
    await editElsewhere({ minutes: 60 });
    await saveAndSync({ minutes: 45 });

    expect(entry.state()).toBe('conflict');
    expect([entry.shown().minutes, serverRecord(entry.stored()).minutes]).toEqual([45, 60]);
  });

  test.each([
    ['keepMine', 45],
    ['keepServer', 60],
  ])('ends with one version on both sides after %s', async (choice, minutes) => {
    await editElsewhere({ minutes: 60 });
    await saveAndSync({ minutes: 45 });
    account.editor[choice](entry.stored());
    await account.sync.now();

    expect(entry.shown().minutes).toBe(minutes);
    expect(await onServer()).toEqual([entry.shown()]);
  });

  test('with a delete lets "Keep mine" bring the entry back', async () => {
    await editElsewhere(null);
    await saveAndSync({ minutes: 45 });
    account.editor.keepMine(entry.stored());
    await account.sync.now();

    expect(await onServer()).toMatchObject([{ id: entry.id, minutes: 45 }]);
  });

  test('comes of an edit that was pulled while the form was open', async () => {
    const opened = entry.stored();
    await editElsewhere({ minutes: 60 });
    await account.sync.now();
    await saveAndSync({ minutes: 45 }, opened);

    expect(entry.state()).toBe('conflict');
  });

  test('does not come of this phone’s own edit being answered while the form was open', async () => {
    entry.save({ minutes: 40 });
    const opened = entry.stored();
    await account.sync.now();
    await saveAndSync({ minutes: 45 }, opened);

    expect(await onServer()).toMatchObject([{ minutes: 45 }]);
  });

  test('shows an entry that was dated far back elsewhere, and not a delete', async () => {
    phone.setConnected(false);
    entry.remove();
    const date = plusDays(today(), -200);
    await editElsewhere({ date });
    phone.setConnected(true);
    await account.sync.now();

    expect(entry.state()).toBe('conflict');
    expect(serverRecord(entry.stored())).toMatchObject({ date });
  });
});

describe('a refused change', () => {
  test('stays with its reason, and holds up no other', async () => {
    const closed = await addCase(admin, { status: 'closed' });
    const entries = [caseId, closed.id, caseId].map((id) => capture(account, { caseId: id }));
    await account.sync.now();

    expect(entries.map(({ state }) => state())).toEqual(['synced', 'refused', 'synced']);
    expect(entries[1].stored().setback.message).toMatch(/^This case is closed/);
  });

  test('goes up once it is edited to be right', async () => {
    const refused = capture(account, { caseId: (await addCase(admin, { status: 'closed' })).id });
    await account.sync.now();
    refused.save({ caseId });
    await account.sync.now();

    expect(await onServer()).toContainEqual(refused.shown());
  });

  test('shows again if it was a delete', async () => {
    await finalInvoice(admin, { caseId });
    entry.remove();
    await account.sync.now();

    expect(entry.state()).toBe('refused');
    expect(entry.shown()).toMatchObject({ minutes: 30 });
  });
});
