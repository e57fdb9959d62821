import { addCase, finalInvoice, newTime } from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';
import { range } from 'es-toolkit';
import { expect } from 'vitest';

import { readLedes, setCodes, test as ledesTest } from './ledes-fixtures.ts';

// One more than is read, coded or written in a step.
const DESCRIPTIONS = range(1, 102).map((position) => `Item-${position}`);

const test = ledesTest.extend('invoice', async ({ admin }) => {
  const { id: caseId } = await addCase(admin);
  const changes = DESCRIPTIONS.map((description) => newTime({ caseId, description }));
  await accepted(admin.post('/sync', { changes }));
  return finalInvoice(admin, { caseId });
});

test('a long invoice prints each line, once and in order', async ({ admin, invoice }) => {
  const { html } = await accepted(admin.get(`/invoices/${invoice.id}/preview`));

  expect(html.match(/Item-\d+/g)).toEqual(DESCRIPTIONS);
});

test('coding a long invoice reaches every line', async ({ admin, invoice }) => {
  const { lines } = await accepted(setCodes(admin, invoice));

  expect(lines).toEqual(invoice.lines.map((line) => ({ ...line, taskCode: 'L110' })));
});

test('a long LEDES file numbers its rows in order', async ({ admin, invoice }) => {
  await setCodes(admin, invoice);
  const rows = await readLedes(admin, invoice);

  expect(rows.map((row) => row.LINE_ITEM_DESCRIPTION)).toEqual(DESCRIPTIONS);
  expect(rows.map((row) => `Item-${row.LINE_ITEM_NUMBER}`)).toEqual(DESCRIPTIONS);
});
