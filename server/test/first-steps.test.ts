import { addCase, addFlatCase, finalInvoice, logTime } from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';
import { joinBy } from '@feenote/dev/testing/team';
import { expect } from 'vitest';

import { test } from './fixtures.ts';
import { createPasswordLink } from '../src/accounts/password-links.ts';
import { createFirm } from '../src/firm/create-firm.ts';

const firstStepsOf = (admin) => accepted(admin.get('/me/first-steps'));

test('a new firm needs a letterhead, a rate and a colleague', async ({ server }) => {
  const firm = { name: 'Solo Law', currency: 'USD', timeZone: 'UTC' };
  const user = createFirm(server.parts, firm, {
    name: 'Sam',
    email: 'sam@solo.example',
    defaultRate: 0,
  });
  const founder = await joinBy(createPasswordLink(server.parts, user.id), user);

  expect((await firstStepsOf(founder)).steps).toEqual(['letterhead', 'rate', 'colleague']);
});

test('time without a rate is pointed out in place of the invoice', async ({ admin }) => {
  const { id: caseId } = await addCase(admin, { hourlyRate: null });
  await logTime(admin, { caseId });

  expect(await firstStepsOf(admin)).toMatchObject({
    steps: ['letterhead', 'rate'],
    unpricedCaseId: caseId,
  });
});

test.for([
  ['a flat fee', addFlatCase],
  ['a rate of 0', (admin) => addCase(admin, { hourlyRate: 0 })],
])('time on a case with %s is not pointed out', async ([, add], { admin }) => {
  await logTime(admin, { caseId: (await add(admin)).id });

  expect((await firstStepsOf(admin)).unpricedCaseId).toBeNull();
});

test('the first final invoice ends the steps', async ({ admin }) => {
  await finalInvoice(admin);

  expect(await firstStepsOf(admin)).toMatchObject({ hasInvoiced: true, steps: [] });
});
