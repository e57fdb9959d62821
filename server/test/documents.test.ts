import { addExpense, finalInvoice, logTime, newTime, pay } from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';
import { range } from 'es-toolkit';
import { expect } from 'vitest';

import { test } from './fixtures.ts';
import { readPreview, readWord, textOf } from './read-documents.ts';
import { readPages, readText } from './read-pdf.ts';

const READERS = {
  PDF: readText,
  Word: async (admin, invoice) => textOf((await readWord(admin, invoice)).body),
  preview: async (admin, invoice) => textOf((await readPreview(admin, invoice)).html),
};

test('the PDF, the Word file and the preview say the same', async ({
  admin,
  timekeeper,
  caseId,
}) => {
  await accepted(admin.patch('/firm', { name: 'Hale', paymentInstructions: 'Account 4471' }));
  await logTime(admin, { caseId });
  await logTime(timekeeper, { caseId, minutes: 50 });
  await addExpense(admin, { caseId });
  const invoice = await finalInvoice(admin, { caseId, discount: 500, taxPct: 10, notes: 'Thanks' });
  await pay(admin, invoice, { amount: 1_000 });
  const preview = await READERS.preview(admin, invoice);

  expect(preview).toContain('Summary by timekeeper');
  expect(await READERS.Word(admin, invoice)).toBe(preview);
  expect(await READERS.PDF(admin, invoice)).toBe(
    `${preview} Hale · Invoice ${invoice.number} Page 1 of 1`,
  );
});

test.for(Object.keys(READERS))(
  'the %s text of a long and awkward invoice is whole',
  async (format, { admin, matter, caseId }) => {
    const client = { name: 'Nguyễn & Łukasz <LLP>', address: 'Pier 4\nGdańsk\n§ € ₹ Иванов' };
    await accepted(admin.patch(`/clients/${matter.clientId}`, client));
    const descriptions = range(120).map(
      (index) => `Task ${'clause '.repeat(index === 60 ? 700 : 0)}`,
    );
    const changes = descriptions.map((description) => newTime({ caseId, description }));
    await accepted(admin.post('/sync', { changes }));
    const text = await READERS[format](admin, await finalInvoice(admin, { caseId }));

    expect(text).toContain('Nguyễn & Łukasz <LLP> Pier 4 Gdańsk § € ₹ Иванов');
    expect(text.match(/Task/g)).toHaveLength(120);
    expect(text.match(/clause/g)).toHaveLength(700);
    expect(text.match(/Total services|Subtotal/g)).toEqual(['Total services', 'Subtotal']);
  },
);

test.for([
  ['America/Chicago', 'USD', 612, 'Mar 4, 2099'],
  ['America/Toronto', 'CAD', 612, 'Mar 4, 2099'],
  ['America/Mexico_City', 'MXN', 612, '4 Mar 2099'],
  ['America/Sao_Paulo', 'BRL', 595.3, '4 Mar 2099'],
  ['Asia/Calcutta', 'USD', 595.3, '4 Mar 2099'],
  ['UTC', 'EUR', 595.3, '4 Mar 2099'],
])(
  'a firm in %s that bills in %s gets its paper and dates',
  async ([timeZone, currency, width, due], { admin }) => {
    await accepted(admin.patch('/firm', { timeZone, currency }));
    const invoice = await finalInvoice(admin, { dueDate: '2099-03-04' });

    expect(await readPages(admin, invoice)).toMatchObject([
      { width, text: expect.stringContaining(due) },
    ]);
    expect((await readWord(admin, invoice)).body).toContain(`<w:pgSz w:w="${width * 20}"`);
  },
);

test('a final invoice keeps its paper when the firm moves', async ({ admin }) => {
  const invoice = await finalInvoice(admin);
  await accepted(admin.patch('/firm', { timeZone: 'Europe/London' }));

  expect(await readPages(admin, invoice)).toMatchObject([{ width: 612 }]);
});
