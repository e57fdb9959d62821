import {
  addExpense,
  addFlatCase,
  draftBody,
  finalInvoice,
  logTime,
} from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';
import { expect } from 'vitest';

import { test } from './fixtures.ts';
import { readPreview, textOf } from './read-documents.ts';
import { pagesOf, readPages } from './read-pdf.ts';

const previewOf = (admin, body) => accepted(admin.post('/invoice-previews', body));
const save = (admin, body) => accepted(admin.post('/invoices', body));

test('users’ text stays text', async ({ admin }) => {
  const { html } = await readPreview(admin, await finalInvoice(admin, { notes: '<b>Net</b> 30' }));

  expect(textOf(html)).toContain('Notes <b>Net</b> 30');
});

test('loads nothing and runs nothing', async ({ admin }) => {
  const { html } = await readPreview(admin, await finalInvoice(admin));

  expect(html).not.toMatch(/<script|src=|href=|url\(|@import/);
});

test('names the characters that the PDF cannot print', async ({ admin }) => {
  const { warning } = await readPreview(admin, await finalInvoice(admin, { notes: '김 & 김 🙂' }));

  expect(warning).toContain('The PDF cannot print 김 🙂,');
});

test('has no warning for scripts that the PDF prints', async ({ admin }) => {
  const invoice = await finalInvoice(admin, { notes: 'Łukasz Ωμέγα Иванов 北京 さくら' });

  expect((await readPreview(admin, invoice)).warning).toBeNull();
});

test('an unsaved draft looks as it will once saved', async ({ admin, timekeeper, caseId }) => {
  await accepted(admin.patch('/firm', { defaultTaxPct: 20 }));
  await logTime(timekeeper, { caseId });
  await addExpense(admin, { caseId });
  const body = await draftBody(admin, { caseId, discount: 500 });
  const preview = await previewOf(admin, body);

  expect(textOf(preview.html)).toMatch(/^DRAFT .* Total \$168.00/);
  expect(await readPreview(admin, await save(admin, body))).toEqual(preview);
});

test('an unsaved draft prints as it will once saved', async ({ admin, caseId }) => {
  await logTime(admin, { caseId });
  const body = await draftBody(admin, { caseId });
  const asFile = { responseType: 'arraybuffer' };
  const pages = await pagesOf(await accepted(admin.post('/invoice-previews/pdf', body, asFile)));

  expect(await readPages(admin, await save(admin, body))).toEqual(pages);
});

test('an unsaved flat fee hides the time that it covers', async ({ admin }) => {
  const { id: caseId } = await addFlatCase(admin);
  await logTime(admin, { caseId, description: 'Covered work' });

  expect((await previewOf(admin, await draftBody(admin, { caseId }))).html).not.toContain(
    'Covered',
  );
});

test('previewing stores nothing', async ({ admin, caseId }) => {
  await logTime(admin, { caseId });
  await previewOf(admin, await draftBody(admin, { caseId }));

  expect((await accepted(admin.get('/invoices'))).items).toEqual([]);
});

test('refuses what saving would refuse', async ({ admin, caseId }) => {
  await logTime(admin, { caseId });
  const body = await draftBody(admin, { caseId, discount: 999_999 });
  const { status, data } = await admin.post('/invoice-previews', body);

  expect(status).toBe(422);
  expect(data).toEqual((await admin.post('/invoices', body)).data);
});
