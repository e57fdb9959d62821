import {
  addCase,
  addClient,
  changeOf,
  draftInvoice,
  finalInvoice,
  logTime,
  newTime,
  pay,
  push,
} from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';
import { expect } from 'vitest';

import { test } from './fixtures.ts';

// The ids that travel in a body or a query. Those in a path are in route-access.test.ts.

test.for([
  ['client', addClient],
  ['case', addCase],
  ['draft', draftInvoice],
  ['payment', async (admin, fields) => pay(admin, await finalInvoice(admin), fields)],
])('a new %s cannot take another firm’s id', async ([, add], { admin, otherFirm }) => {
  const { id } = await add(otherFirm.admin);

  await expect(add(admin, { id })).rejects.toThrow('answered 404');
});

test('a case cannot move to another firm’s client', async ({ admin, otherFirm, caseId }) => {
  const client = await addClient(otherFirm.admin);

  expect((await admin.patch(`/cases/${caseId}`, { clientId: client.id })).status).toBe(404);
});

test('a case has no rate for another firm’s person', async ({ admin, otherFirm, caseId }) => {
  const rates = [{ userId: otherFirm.admin.id, rate: 100 }];

  expect((await admin.patch(`/cases/${caseId}`, { rates })).status).toBe(404);
});

test('a draft cannot bill another firm’s entry', async ({ admin, otherFirm }) => {
  const { timeEntryIds } = await draftInvoice(otherFirm.admin);

  await expect(draftInvoice(admin, { timeEntryIds })).rejects.toThrow('answered 404');
});

test('time cannot be logged on another firm’s case', async ({ otherFirm, caseId }) => {
  expect((await push(otherFirm.admin, newTime({ caseId }))).outcome).toBe('refused');
});

test.for([{}, { minutes: 5 }, null])(
  'a push of %j to another firm’s entry learns nothing',
  async (fields, { admin, otherFirm, caseId }) => {
    const result = await push(otherFirm.admin, changeOf(await logTime(admin, { caseId }), fields));

    expect(result).toMatchObject({ outcome: 'refused', record: null, updatedAt: null });
  },
);

test.for([
  ['/cases', 'clientId'],
  ['/invoices', 'clientId'],
  ['/invoices', 'caseId'],
])('%s lists nothing for another firm’s %s', async ([path, field], { admin, otherFirm }) => {
  const invoice = await finalInvoice(otherFirm.admin);

  expect((await accepted(admin.get(`${path}?${field}=${invoice[field]}`))).items).toEqual([]);
});
