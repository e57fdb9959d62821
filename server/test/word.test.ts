import { addClient, draftInvoice, finalInvoice, logTime } from '@feenote/dev/testing/builders';
import { difference } from 'es-toolkit';
import { expect } from 'vitest';

import { test } from './fixtures.ts';
import { readWord, textOf } from './read-documents.ts';
import { exportAs } from './read-pdf.ts';

const rowWith = (body, text) => body.match(/<w:tr>.*?<\/w:tr>/gs).find((row) => row.includes(text));

test('downloads under the invoice’s number', async ({ admin }) => {
  const invoice = await finalInvoice(admin);

  expect((await exportAs('docx', admin, invoice)).headers).toMatchObject({
    'content-type': 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
    'content-disposition': `attachment; filename="${invoice.number}.docx"`,
  });
});

test('keeps the line breaks of an address', async ({ admin }) => {
  const client = await addClient(admin, { address: 'Pier 4\nGdańsk' });
  const { body } = await readWord(admin, await finalInvoice(admin, { clientId: client.id }));

  expect(textOf(body.replaceAll('<w:br/>', '↵'))).toContain('Pier 4 ↵ Gdańsk');
});

test('repeats a table’s headings on each page', async ({ admin }) => {
  const { body } = await readWord(admin, await finalInvoice(admin));

  expect(rowWith(body, 'Description')).toContain('<w:tblHeader/>');
});

test('lets only a long row run over a page', async ({ admin, caseId }) => {
  await logTime(admin, { caseId, description: 'Call' });
  await logTime(admin, { caseId, description: 'clause\n'.repeat(70) });
  const { body } = await readWord(admin, await finalInvoice(admin, { caseId }));

  expect(rowWith(body, 'Call')).toContain('<w:cantSplit/>');
  expect(rowWith(body, 'clause')).not.toContain('<w:cantSplit/>');
});

test('numbers its pages', async ({ admin }) => {
  const { footer } = await readWord(admin, await finalInvoice(admin));

  expect(textOf(footer)).toContain('Page PAGE of NUMPAGES');
});

test('defines every style that it uses', async ({ admin }) => {
  const { body, styles } = await readWord(admin, await finalInvoice(admin, { notes: 'Thanks' }));

  const used = body.match(/(?<=pStyle w:val=")\w+/g);
  expect(difference(used, styles.match(/(?<=styleId=")\w+/g))).toEqual([]);
});

test('marks a draft', async ({ admin }) => {
  expect((await readWord(admin, await draftInvoice(admin))).header).toContain('DRAFT');
});

test('marks a void invoice', async ({ admin }) => {
  const invoice = await finalInvoice(admin);
  await admin.post(`/invoices/${invoice.id}/void`);

  expect((await readWord(admin, invoice)).header).toContain('VOID');
});
