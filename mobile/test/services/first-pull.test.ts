import { addTask } from '@feenote/dev/testing/agenda';
import { addCase, editEntry, logTime, newTime, today } from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';
import { plusDays } from '@feenote/domain/days';

import { forgetPulls } from '@/storage/forget-records';
import { listEditable } from '@/storage/records';

import { newPhone } from '../support/phone';
import { newFirm } from '../support/server';
import { signInOn, startSession } from '../support/services';

// A recent entry, and after it over a page of entries that are too old for a phone.
let admin, entry, phone;
beforeEach(async () => {
  ({ admin } = await newFirm());
  const caseId = (await addCase(admin)).id;
  entry = await logTime(admin, { caseId });
  const date = plusDays(today(), -200);
  for (const length of [500, 500]) {
    const changes = Array.from({ length }, () => newTime({ caseId, date }));
    await accepted(admin.post('/sync', { changes }));
  }
  phone = await newPhone();
});

/** Signs in on a signal that fails after the first page. */
async function pullOnePage() {
  phone.signal.fate = () => (phone.signal.count('GET /sync') > 1 ? 'loseRequest' : 'pass');
  const session = await startSession(phone);
  await session.signIn({ email: admin.email, password: admin.password });
  const { account } = session.state.getState();
  await account.catchUp();
  phone.signal.fate = () => 'pass';
  return account;
}

test('past its first page, a new phone is sent nothing of old records', async () => {
  const { api, sync } = await pullOnePage();
  const get = jest.spyOn(api, 'get');

  await sync.now();

  expect(await get.mock.results[0].value).toMatchObject({ changes: [], hasMore: false });
});

test('a new phone drops what is deleted during its first pull', async () => {
  const { records, sync } = await pullOnePage();
  expect(listEditable(records)).toHaveLength(1);

  await editEntry(admin, entry, null);
  await sync.now();

  expect(listEditable(records)).toEqual([]);
});

test('a phone that pulls afresh drops what was deleted before that', async () => {
  const task = await addTask(admin);
  const { records, sync } = (await signInOn(phone, admin)).account;
  await editEntry(admin, task, null);

  forgetPulls(records);
  await sync.now();

  expect(listEditable(records)).toMatchObject([{ id: entry.id }]);
});
