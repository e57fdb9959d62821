import { addExpense, finalInvoice, logTime, newTime } from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';
import { range } from 'es-toolkit';
import { expect } from 'vitest';

import { test } from './fixtures.ts';
import { readPages, readText } from './read-pdf.ts';

const RIGHT_MARGIN = 563;

function logLines(admin, caseId, count) {
  const changes = range(count).map((index) => newTime({ caseId, description: `Task ${index}` }));
  return accepted(admin.post('/sync', { changes }));
}

function overlapping({ boxes }) {
  return boxes.filter((box) => boxes.some((other) => other !== box && overlap(box, other)));
}

function overlap(first, second) {
  const width = Math.min(first.right, second.right) - Math.max(first.left, second.left);
  const height = Math.min(first.top, second.top) - Math.max(first.bottom, second.bottom);
  return width > 1 && height > 1;
}

test('120 lines all print, each page under its headings', async ({ admin, caseId }) => {
  await logLines(admin, caseId, 120);
  const pages = await readPages(admin, await finalInvoice(admin, { caseId }));

  const headed = pages.filter(({ text }) => text.includes('Date Description Timekeeper'));
  expect(headed.flatMap(({ text }) => text.match(/Task \d+/g) ?? [])).toHaveLength(120);
});

test.for([' ', '\n'])(
  'a line longer than a page, split by %j, prints whole',
  async (gap, { admin, caseId }) => {
    await logTime(admin, { caseId, description: `clause${gap}`.repeat(700) });
    const pages = await readPages(admin, await finalInvoice(admin, { caseId }));

    expect(pages.flatMap(({ text }) => text.match(/clause/g) ?? [])).toHaveLength(700);
    expect(pages.flatMap(overlapping)).toEqual([]);
  },
);

test('notes longer than a page print whole', async ({ admin }) => {
  const invoice = await finalInvoice(admin, { notes: 'term\n'.repeat(200) });

  expect((await readText(admin, invoice)).match(/term/g)).toHaveLength(200);
});

test('a long unbroken word pushes nothing off the page', async ({ admin, matter, caseId }) => {
  const word = 'W'.repeat(200);
  await accepted(admin.patch('/firm', { name: word, paymentInstructions: word }));
  await accepted(admin.patch(`/clients/${matter.clientId}`, { name: word, address: word }));
  await addExpense(admin, { caseId, description: word, category: word });
  const pages = await readPages(admin, await finalInvoice(admin, { caseId }));

  expect(pages.map((page) => page.text).join()).toContain('1 $45.00 $45.00');
  expect(pages.flatMap((page) => page.boxes).filter((box) => box.right > RIGHT_MARGIN)).toEqual([]);
});

// These counts move the end of the first page through each part that follows the time lines.
test.for(range(8, 26))(
  'the page breaks cleanly after %d lines',
  async (count, { admin, caseId }) => {
    await admin.patch('/firm', { paymentInstructions: 'Account 4471' });
    await logLines(admin, caseId, count);
    await addExpense(admin, { caseId });
    const pages = await readPages(admin, await finalInvoice(admin, { caseId, notes: 'Thank you' }));
    const pagesWith = (text) =>
      range(pages.length).filter((index) => pages[index].text.match(text));

    expect(pagesWith(/Subtotal \S+ Total \S+ Balance due \$/)).toEqual([pages.length - 1]);
    expect(pagesWith('Expenses')).toEqual(pagesWith(/Filing fee|Total expenses/));
    expect(pagesWith('Professional services')).toEqual(pagesWith(/Task|Total services/));
    expect(pagesWith('Task')).toContain(pagesWith('Total services')[0]);
    expect(pagesWith('Filing fee')).toEqual(pagesWith('Total expenses'));
    expect(pagesWith('Notes')).toEqual(pagesWith('Thank you'));
    expect(pagesWith('How to pay')).toEqual(pagesWith('Account 4471'));
    expect(pages.flatMap(overlapping)).toEqual([]);
  },
);
