import {
  addCase,
  addExpense,
  addReceipt,
  editEntry,
  newExpense,
  newReceiptUrl,
  photo,
} from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';
import { expenseFieldsSchema } from '@feenote/domain/api/entries';
import { waitFor } from '@testing-library/react-native';

import { blankRecord, fromServer } from '@/storage/local-record';
import { listUnsent } from '@/storage/records';

import { newPhone } from '../support/phone';
import { newFirm } from '../support/server';
import { signInOn } from '../support/services';

let admin, timekeeper, caseId, expense, phone, session, account;
beforeEach(async () => {
  ({ admin, timekeeper } = await newFirm());
  caseId = (await addCase(admin)).id;
  expense = await addExpense(timekeeper, { caseId });
  phone = await newPhone();
  ({ session, account } = await signInOn(phone, timekeeper));
});

const opened = () => fromServer('expense', expense);
const onServer = async () => (await accepted(admin.get(`/cases/${caseId}/unbilled`))).expenses;
const refusal = () => account.records.receipts.get(expense.id).refusal;

function attach(local = opened(), bytes = photo()) {
  const url = newReceiptUrl(local);
  account.receipts.save(local, { url, bytes });
  return url;
}

function saveNewExpense() {
  const { id, record } = newExpense({ caseId });
  const local = blankRecord('expense', id);
  account.editor.save(local, record);
  return local;
}

async function reconnect() {
  phone.setConnected(true);
  await account.sync.now();
  await account.receipts.uploads.now();
}

function setUploadFate(fate) {
  phone.signal.fate = (call) => (call.startsWith('PUT') ? fate : 'pass');
}

describe('offline', () => {
  beforeEach(() => phone.setConnected(false));

  test('a waiting receipt counts as unsent work', () => {
    attach();

    expect(listUnsent(account.records)).toHaveLength(1);
  });

  test('a waiting receipt can be viewed', async () => {
    expect(await account.receipts.read(attach())).toEqual(photo());
  });

  test('a receipt outlives a restart, and goes up after its expense', async () => {
    const receiptUrl = attach(saveNewExpense());
    await session.restore();
    phone.setConnected(true);

    await waitFor(async () => expect(await onServer()).toMatchObject([{}, { receiptUrl }]));
  });

  test('if the photo is truly gone, the expense syncs and says so', async () => {
    expense = saveNewExpense();
    attach(expense);
    phone.loseFiles();
    await reconnect();

    expect(await onServer()).toHaveLength(2);
    expect(refusal()).toMatch('no longer on this phone');
  });

  test('a receipt waits through a sign-out, and goes up only for its author', async () => {
    const receiptUrl = attach();
    await session.signOut(account);
    phone.setConnected(true);
    ({ session, account } = await signInOn(phone, admin));
    await reconnect();
    expect(await onServer()).toMatchObject([{ receiptUrl: null }]);

    await session.signOut(account);
    ({ account } = await signInOn(phone, timekeeper));
    await reconnect();
    expect(await onServer()).toMatchObject([{ receiptUrl }]);
  });

  test.each([
    ['uploading it', reconnect],
    ['replacing it', () => attach()],
    ['removing it', () => account.receipts.save(opened(), null)],
    ['deleting the expense', () => account.editor.save(opened(), null)],
  ])('%s erases the photo from the phone', async (_, change) => {
    attach();
    const [fileName] = phone.fileNames();
    await change();

    expect(phone.fileNames()).not.toContain(fileName);
  });

  test('attaching does not conflict with an edit made elsewhere', async () => {
    account.editor.save(opened(), expenseFieldsSchema.parse(expense));
    const receiptUrl = attach();
    await editEntry(admin, expense, { quantity: 2 });
    await reconnect();

    expect(await onServer()).toMatchObject([{ quantity: 2, receiptUrl }]);
  });

  test('a receipt for an expense deleted elsewhere stays, with the reason', async () => {
    attach();
    await editEntry(admin, expense, null);
    await reconnect();

    expect(refusal()).toMatch('may have been deleted');
  });
});

test('removing a receipt removes it from the server', async () => {
  expense = await addReceipt(timekeeper, expense);
  account.receipts.save(opened(), null);
  await reconnect();

  expect(await onServer()).toMatchObject([{ receiptUrl: null }]);
});

test('a removal also takes away a photo whose reply was lost', async () => {
  setUploadFate('loseReply');
  attach();
  await expect(account.receipts.uploads.now()).rejects.toThrow();
  account.receipts.save(opened(), null);
  await reconnect();

  expect(await onServer()).toMatchObject([{ receiptUrl: null }]);
});

test('a photo that replaces one under way is the one that stays', async () => {
  let release;
  setUploadFate(new Promise((resolve) => (release = resolve)));
  const firstUrl = attach();
  await waitFor(() => expect(phone.signal.requests).toContain(`PUT ${firstUrl}`));
  const receiptUrl = attach();
  release('pass');
  await account.receipts.uploads.now();

  expect(await onServer()).toMatchObject([{ receiptUrl }]);
});

test('a stalled upload holds up no other change', async () => {
  setUploadFate(new Promise(() => {}));
  attach();
  saveNewExpense();
  await account.sync.now();

  expect(await onServer()).toHaveLength(2);
});

test('a receipt that keeps failing holds up no other receipt', async () => {
  const failingUrl = attach();
  phone.signal.fate = (call) => (call.endsWith(failingUrl) ? 'loseRequest' : 'pass');
  const receiptUrl = attach(saveNewExpense());

  await waitFor(async () => expect(await onServer()).toMatchObject([{}, { receiptUrl }]));
});

test('a hotel’s page is not taken for a finished upload', async () => {
  setUploadFate('hotelPage');
  attach();
  await expect(account.receipts.uploads.now()).rejects.toThrow();

  expect(phone.fileNames()).toHaveLength(1);
});

test('giving up a refused new expense erases its photo', async () => {
  await admin.patch(`/cases/${caseId}`, { status: 'closed' });
  const local = saveNewExpense();
  attach(local);
  await reconnect();
  account.editor.keepServer(local);

  expect(phone.fileNames()).toEqual([]);
});

test('a launch erases a photo that was left without its record', async () => {
  phone.device.openFolder(`receipts.${timekeeper.id}`).write('stray.jpg', photo());
  await session.restore();

  expect(phone.fileNames()).toEqual([]);
});

test('an address that is not a receipt’s is never requested', async () => {
  await expect(account.receipts.read(`${phone.signal.url}/health`)).rejects.toThrow();

  expect(phone.signal.requests).not.toContain('GET /health');
});

test('a receipt that was viewed is forgotten on signing out', async () => {
  account.queries.setQueryData(['receipt', newReceiptUrl(expense)], 'data:image/jpeg');
  await session.signOut(account);

  expect(account.queries.getQueryCache().getAll()).toEqual([]);
});
