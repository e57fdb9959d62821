import { setTimeout as sleep } from 'node:timers/promises';

import { range, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createBiller } from './billing-through-kills.ts';
import { productionFirm } from './production-firm.ts';
import { openDatabaseIn } from '../src/database/data-folder.ts';

const KILLS = Number(process.env.KILLS ?? 3);
const SEED = Number(process.env.KILL_SEED ?? 1);
const BILLERS = 4;
const LIFETIMES_MS = fc.sample(fc.noBias(fc.nat(200)), { seed: SEED, numRuns: KILLS });

test(
  `${KILLS} kills leave exactly what was acknowledged, numbered without a gap`,
  { timeout: (KILLS + 2) * 60_000 },
  async ({ annotate }) => {
    const firm = await productionFirm();
    const { entryIds, invoices, paymentIds } = await billThroughKills(firm);
    const numbers = invoices.map(({ number }) => Number(/\d+$/.exec(number)[0]));
    await annotate(`${entryIds.length} entries on ${invoices.length} paid invoices`);

    expect(numbers.sort((first, second) => first - second)).toEqual(range(1, numbers.length + 1));
    expect(readStored(firm.dataFolder)).toEqual({
      integrity: ['ok'],
      brokenReferences: [],
      entryIds: entryIds.sort(),
      invoices: sortBy(invoices, ['id']),
      paymentIds: paymentIds.sort(),
    });
  },
);

async function billThroughKills({ caseId, start }) {
  const acknowledged = { entryIds: [], invoices: [], paymentIds: [] };
  const billers = range(BILLERS).map(() => createBiller(caseId, acknowledged));

  for (const lifetime of LIFETIMES_MS) {
    const { admin, stop } = await start();
    // Without a first round, a slow machine would spend each lifetime warming up.
    await billers[0].finishRound(admin);
    const killed = sleep(lifetime).then(() => stop('SIGKILL'));
    await Promise.all([killed, ...billers.map((biller) => biller.workUntilCutOff(admin))]);
  }

  const { admin, stop } = await start();
  await Promise.all(billers.map((biller) => biller.finishRound(admin)));
  await stop('SIGTERM');
  return acknowledged;
}

function readStored(dataFolder) {
  const database = openDatabaseIn(dataFolder);
  const column = (sql) => database.all(sql).flatMap(Object.values);
  const stored = {
    integrity: column('PRAGMA integrity_check'),
    brokenReferences: column('PRAGMA foreign_key_check'),
    entryIds: column('SELECT id FROM time_entries ORDER BY id'),
    invoices: database.all('SELECT id, number, paid FROM invoices ORDER BY id'),
    paymentIds: column('SELECT id FROM payments ORDER BY id'),
  };
  database.close();
  return stored;
}
