import {
  addExpense,
  addFlatCase,
  changeOf,
  draftInvoice,
  finalInvoice,
  logTime,
  newTime,
  pay,
  push,
} from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';
import { expect } from 'vitest';

import { test } from './fixtures.ts';
import { ROUTES } from './route-table.ts';

const READS = ROUTES.filter((row) => row.role === 'anyone' && row.route.startsWith('GET'));
const SECRET_AMOUNT = 77_777;
const SECRETS = /:77777\b|Secret|"(flatFee|balance|unbilled|rates|invoice|payment)"|INV-/;

/** A case that has one of each thing that a timekeeper may not see. */
async function caseWithSecrets(admin) {
  await accepted(admin.patch('/me', { defaultRate: SECRET_AMOUNT }));
  const rates = [{ userId: admin.id, rate: SECRET_AMOUNT }];
  const matter = await addFlatCase(admin, { flatFee: SECRET_AMOUNT, rates });
  await pay(admin, await finalInvoice(admin, { caseId: matter.id }), { amount: 100 });
  await logTime(admin, { caseId: matter.id, description: 'Secret' });
  await addExpense(admin, { caseId: matter.id, description: 'Secret' });
  return matter;
}

test.for(READS)(
  '$route holds no fee, balance, invoice or colleague’s work',
  async ({ route }, { admin, timekeeper }) => {
    const matter = await caseWithSecrets(admin);
    const path = route
      .replace('GET ', '')
      .replace('clients/:id', `clients/${matter.clientId}`)
      .replace('cases/:id', `cases/${matter.id}`);

    expect(JSON.stringify(await accepted(timekeeper.get(path)))).not.toMatch(SECRETS);
  },
);

test('sees their own rate on a case', async ({ admin, timekeeper, caseId }) => {
  await admin.patch(`/cases/${caseId}`, { rates: [{ userId: timekeeper.id, rate: 12_000 }] });

  expect((await accepted(timekeeper.get(`/cases/${caseId}`))).myRate).toBe(12_000);
});

test('sees their own unbilled time, but not its drafts', async ({ admin, timekeeper, caseId }) => {
  const entry = await logTime(timekeeper, { caseId });
  await draftInvoice(admin, { caseId });

  const { timeEntries } = await accepted(timekeeper.get(`/cases/${caseId}/unbilled`));
  expect(timeEntries).toEqual([{ ...entry, draftIds: [] }]);
});

test('cannot list the cases that have work to invoice', async ({ timekeeper }) => {
  expect((await timekeeper.get('/cases?unbilled=true')).status).toBe(403);
});

test.for([{}, { minutes: 5 }, null])(
  'a push of %j to a colleague’s entry learns nothing',
  async (fields, { admin, timekeeper, caseId }) => {
    const result = await push(timekeeper, changeOf(await logTime(admin, { caseId }), fields));

    expect(result).toMatchObject({ outcome: 'refused', record: null, updatedAt: null });
  },
);

test('a reused change id does not fetch a colleague’s entry', async ({
  admin,
  timekeeper,
  caseId,
}) => {
  const change = newTime({ caseId });
  await push(timekeeper, change);
  const { id } = await logTime(admin, { caseId });

  expect((await push(timekeeper, { ...change, id })).record).toBeNull();
});
