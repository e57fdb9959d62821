import { addCase, addClient, draftInvoice, logTime } from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';

import { openAt } from '../support/app';
import { fill, see, tap } from '../support/gestures';
import { newFirm } from '../support/server';

let admin;
beforeEach(async () => {
  ({ admin } = await newFirm());
});

/** Opens a form, and then changes its record from elsewhere. */
async function changeBehindForm(form, url, changes) {
  await openAt(admin, form);
  await see(/^Save/);
  await accepted(admin.patch(url, changes));
}

test('saving a client keeps what was changed elsewhere', async () => {
  const { id } = await addClient(admin);
  await changeBehindForm(`/client-form?id=${id}`, `/clients/${id}`, { phone: '555 0100' });
  await fill('Name', 'Norvik AS');
  await tap('Save');
  await see('Client saved');

  const saved = await accepted(admin.get(`/clients/${id}`));
  expect(saved).toMatchObject({ name: 'Norvik AS', phone: '555 0100' });
});

test('a field that is put back after a lost answer is saved too', async () => {
  const { id, name } = await addClient(admin);
  const { signal } = await openAt(admin, `/client-form?id=${id}`);
  await fill('Name', 'Norvik AS');
  signal.befall(`PATCH /clients/${id}`, 'loseReply');
  await tap('Save');
  await see(/^Online only/);
  signal.befall(`PATCH /clients/${id}`, 'pass');
  await fill('Name', name);
  await tap('Save');
  await see('Client saved');

  expect((await accepted(admin.get(`/clients/${id}`))).name).toBe(name);
});

test('saving a case keeps the rates that were changed elsewhere', async () => {
  const { id } = await addCase(admin);
  const rates = [{ userId: admin.id, rate: 30_000 }];
  await changeBehindForm(`/case-form?id=${id}`, `/cases/${id}`, { rates });
  await fill('Title', 'Appeal');
  await tap('Save');
  await see('Case saved');

  expect(await accepted(admin.get(`/cases/${id}`))).toMatchObject({ title: 'Appeal', rates });
});

describe('a draft that is changed elsewhere', () => {
  let form, url, entry;
  beforeEach(async () => {
    const { id: caseId } = await addCase(admin);
    entry = await logTime(admin, { caseId });
    await logTime(admin, { caseId });
    const { id } = await draftInvoice(admin, { caseId });
    form = `/invoice-builder?id=${id}&caseId=${caseId}`;
    url = `/invoices/${id}`;
  });

  test('keeps that change when it is saved', async () => {
    const timeEntryIds = [entry.id];
    await changeBehindForm(form, url, { timeEntryIds });
    await fill('Discount', '20');
    await tap('Save draft');
    await see('Draft saved');

    expect(await accepted(admin.get(url))).toMatchObject({ discount: 2_000, timeEntryIds });
  });

  test('is not finalized with terms that the form did not show', async () => {
    await changeBehindForm(form, url, { notes: 'Hold until the hearing' });
    await tap('Finalize');
    await see(/^Someone else changed this draft/);

    expect((await accepted(admin.get(url))).status).toBe('draft');
  });
});
