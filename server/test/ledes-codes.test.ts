import {
  addExpense,
  addFlatCase,
  changeOf,
  draftInvoice,
  editEntry,
  finalInvoice,
  logTime,
  push,
} from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';
import { expect } from 'vitest';

import { test } from './fixtures.ts';
import { setCodes } from './ledes-fixtures.ts';

const codesOn = ({ lines }) => lines.map((line) => line.taskCode ?? line.expenseCode);

test('only the chosen lines’ codes change on a final invoice', async ({ admin, caseId }) => {
  await logTime(admin, { caseId, activityCode: 'A103' });
  await logTime(admin, { caseId });
  const invoice = await finalInvoice(admin, { caseId });
  const [first, second] = invoice.lines;

  expect(await accepted(setCodes(admin, { ...invoice, lines: [first] }))).toEqual({
    ...invoice,
    lines: [{ ...first, taskCode: 'L110' }, second],
  });
});

test('codes set on a draft outlast its edit and its finalize', async ({ admin }) => {
  const { id: caseId } = await addFlatCase(admin);
  await logTime(admin, { caseId });
  await addExpense(admin, { caseId });
  const draft = await draftInvoice(admin, { caseId, showHours: true });
  await setCodes(admin, draft);
  await accepted(admin.patch(`/invoices/${draft.id}`, { notes: 'Thank you' }));

  expect(codesOn(await accepted(admin.post(`/invoices/${draft.id}/finalize`)))).toEqual([
    'L110',
    'L110',
    'E112',
  ]);
});

test('work keeps its codes when it is billed again after a void', async ({ admin, caseId }) => {
  await logTime(admin, { caseId });
  await addExpense(admin, { caseId });
  const invoice = await accepted(setCodes(admin, await finalInvoice(admin, { caseId })));
  await admin.post(`/invoices/${invoice.id}/void`);

  expect(codesOn(await draftInvoice(admin, { caseId }))).toEqual(['L110', 'E112']);
});

test('a filled blank and a phone’s earlier edit are both kept', async ({
  admin,
  timekeeper,
  caseId,
}) => {
  const entry = await logTime(timekeeper, { caseId });
  const draft = await accepted(setCodes(admin, await draftInvoice(admin, { caseId })));
  await editEntry(timekeeper, entry, { minutes: 45 });
  const { lines } = await accepted(admin.patch(`/invoices/${draft.id}`, {}));

  expect(lines).toMatchObject([{ minutes: 45, taskCode: 'L110' }]);
});

test('a phone’s edit conflicts rather than undo a corrected code', async ({
  admin,
  timekeeper,
  caseId,
}) => {
  const entry = await logTime(timekeeper, { caseId, taskCode: 'L120' });
  await setCodes(admin, await draftInvoice(admin, { caseId }));

  expect((await push(timekeeper, changeOf(entry, { minutes: 45 }))).outcome).toBe('conflict');
});

test('a line of another invoice is refused, and nothing changes', async ({ admin }) => {
  const invoice = await finalInvoice(admin);
  const lines = [...invoice.lines, ...(await finalInvoice(admin)).lines];

  expect((await setCodes(admin, { ...invoice, lines })).status).toBe(409);
  expect(await accepted(admin.get(`/invoices/${invoice.id}`))).toEqual(invoice);
});
