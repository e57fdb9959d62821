import { addCase, draftInvoice, newTime } from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';
import { range, uniq } from 'es-toolkit';
import { expect } from 'vitest';

import { setCodes, test as ledesTest } from './ledes-fixtures.ts';

// One more than is coded in a step.
const LINE_COUNT = 101;

const test = ledesTest
  .extend('draft', async ({ admin }) => {
    const { id: caseId } = await addCase(admin);
    const changes = range(LINE_COUNT).map(() => newTime({ caseId }));
    await accepted(admin.post('/sync', { changes }));
    return draftInvoice(admin, { caseId });
  })
  .extend('invoice', ({ admin, draft }) => accepted(admin.post(`/invoices/${draft.id}/finalize`)))
  // With no network between, a second call is sure to arrive before the first one's next step.
  .extend('call', ({ server, admin, draft }) => (method, path, payload) => {
    const headers = { authorization: `Bearer ${admin.tokens.accessToken}` };
    return server.app.inject({ method, url: `/invoices/${draft.id}${path}`, headers, payload });
  })
  .extend(
    'code',
    ({ call }) =>
      (lines, taskCode) =>
        call('PATCH', '/line-codes', { lineIds: lines.map(({ id }) => id), taskCode }),
  )
  .extend(
    'codesOfEntries',
    ({ server }) =>
      () =>
        server.parts.database.all('SELECT DISTINCT taskCode FROM time_entries'),
  );

test('a void leaves no coding half done', async ({ invoice, call, code, codesOfEntries }) => {
  await Promise.all([code(invoice.lines, 'L110'), call('POST', '/void', {})]);

  expect(codesOfEntries()).toHaveLength(1);
});

test('a draft’s edit leaves no coding half done', async ({ draft, call, code, codesOfEntries }) => {
  await Promise.all([code(draft.lines, 'L110'), call('PATCH', '', { notes: 'Thank you' })]);

  expect(codesOfEntries()).toHaveLength(1);
});

test('of two codings at once, one wins every line', async ({ draft, code, codesOfEntries }) => {
  await Promise.all([code(draft.lines, 'L110'), code(draft.lines.toReversed(), 'L120')]);

  expect(codesOfEntries()).toHaveLength(1);
});

test('a LEDES file never mixes old and new codes', async ({ admin, invoice, call, code }) => {
  await setCodes(admin, invoice);

  const [, file] = await Promise.all([
    code(invoice.lines.toReversed(), 'L120'),
    call('POST', '/export?format=ledes', {}),
  ]);

  expect(uniq(file.body.match(/\|L1\d0\|/g))).toHaveLength(1);
});
