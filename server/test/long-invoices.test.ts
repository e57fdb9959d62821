import { addCase, finalInvoice, logTime, newTime } from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';
import { expect } from 'vitest';

import { test } from './fixtures.ts';

test('an invoice of 501 lines prints each one, once and in order', async ({ admin }) => {
  const { id: caseId } = await addCase(admin);
  const descriptions = Array.from({ length: 500 }, (_, index) => `Item-${index}`);
  const changes = descriptions.map((description) => newTime({ caseId, description }));
  await accepted(admin.post('/sync', { changes }));
  await logTime(admin, { caseId, description: 'Item-500' });
  const invoice = await finalInvoice(admin, { caseId });

  const { html } = await accepted(admin.get(`/invoices/${invoice.id}/preview`));
  expect(html.match(/Item-\d+/g)).toEqual([...descriptions, 'Item-500']);
});
