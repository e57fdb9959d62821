import { setUpLedes } from '@feenote/dev/testing/ledes';
import { accepted } from '@feenote/dev/testing/people';
import { zipObject } from 'es-toolkit';
import { expect } from 'vitest';

import { test as serverTest } from './fixtures.ts';

/** The firm and its admin are ready for LEDES. */
export const test = serverTest.extend('admin', async ({ firm }) => {
  await setUpLedes(firm.admin);
  return firm.admin;
});

export function exportLedes(admin, { id }) {
  return admin.post(`/invoices/${id}/export?format=ledes`);
}

export function setCodes(admin, { id, lines }, codes = { taskCode: 'L110', expenseCode: 'E112' }) {
  const lineIds = lines.map((line) => line.id);
  return admin.patch(`/invoices/${id}/line-codes`, { lineIds, ...codes });
}

/** The file's rows by field name, once it is seen to be ASCII with 24 fields on every line. */
export async function readLedes(admin, invoice) {
  const text = await accepted(exportLedes(admin, invoice));
  expect(text).toMatch(/^LEDES1998B\[\]\r\n([ -Z\\^-~]+\[\]\r\n)+$/);

  const lines = text
    .split('[]\r\n')
    .slice(1, -1)
    .map((line) => line.split('|'));
  expect(lines.filter((fields) => fields.length !== 24)).toEqual([]);
  const [names, ...rows] = lines;
  return rows.map((fields) => zipObject(names, fields));
}
