import { accepted } from '@feenote/dev/testing/people';
import { addAdmin, editMember } from '@feenote/dev/testing/team';

import { newPhone } from '../support/phone';
import { newFirm } from '../support/server';
import { signInOn } from '../support/services';

let admin, session, account;
beforeEach(async () => {
  ({ admin } = await newFirm());
  ({ session, account } = await signInOn(await newPhone(), admin));
  account.records.recentActivity.set((await accepted(admin.get('/activity'))).items);
});

test('signing out drops the stored activity', async () => {
  await session.signOut(account);

  expect(account.records.recentActivity.get()).toBeNull();
});

test('a new role drops the stored activity', async () => {
  await editMember(await addAdmin(admin), admin, { role: 'timekeeper' });
  await account.sync.now();

  expect(account.records.recentActivity.get()).toBeNull();
});

test('a new name keeps the stored activity', async () => {
  await admin.patch('/me', { name: 'Dana Hale' });
  await account.sync.now();

  expect(account.records.recentActivity.get()).not.toBeNull();
});
