import { addClient, today } from '@feenote/dev/testing/builders';
import { keyBy } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object';
import fc from 'fast-check';

import { serverRecord } from '@/storage/local-record';
import { listUnsent } from '@/storage/records';

import { History } from '../support/histories/history';
import { anySteps } from '../support/histories/steps';
import { wordingOf } from '../support/histories/witness';
import { newPhone } from '../support/phone';
import { newFirm, server, withRestorableServer } from '../support/server';
import { signInOn } from '../support/services';
import { stopTimers } from '../support/timers';

const HISTORIES = Number(process.env.SYNC_HISTORIES ?? 60);
const SEED = Number(process.env.SYNC_SEED ?? 1);

const CASTS = [
  {
    name: 'one person’s entries',
    roles: ['timekeeper', 'timekeeper'],
    kinds: ['timeEntry', 'expense'],
    seed: SEED,
  },
  {
    name: 'two colleagues’ tasks and events',
    roles: ['timekeeper', 'admin'],
    kinds: ['task', 'event'],
    seed: -SEED,
  },
];
const RUNS_BY_CAST = Math.ceil(HISTORIES / CASTS.length);
const RUNS_WITH_RESTORE = Math.ceil(RUNS_BY_CAST / 10);

jest.setTimeout(60_000 + HISTORIES * 2_000);

describe('whatever befalls two phones, no edit is lost or doubled, and all end in step', () => {
  test.each(CASTS)('for $name', async (cast) => {
    await expectEveryHistorySound(cast, {
      numRuns: RUNS_BY_CAST - RUNS_WITH_RESTORE,
      anyPlot: anySteps(50),
      play: (history, steps) => history.play(steps),
    });
  });

  describe('through a restore', () => {
    const backups = withRestorableServer();

    test.each(CASTS)('for $name', async (cast) => {
      await expectEveryHistorySound(cast, {
        numRuns: RUNS_WITH_RESTORE,
        anyPlot: fc.record({ kept: anySteps(10), lost: anySteps(30), later: anySteps(30) }),
        play: async (history, { kept, lost, later }) => {
          await history.play(kept);
          await history.playAndLose(lost, backups);
          await history.play(later);
        },
      });
    });
  });
});

async function expectEveryHistorySound({ roles, kinds, seed }, { numRuns, anyPlot, play }) {
  const stage = await setStage(roles, kinds);
  stopTimers();
  const anyHistory = fc.record({
    firstKind: fc.nat(1),
    plot: anyPlot,
    keepsMine: fc.tuple(fc.boolean(), fc.boolean()),
  });
  const property = fc.asyncProperty(anyHistory, async ({ firstKind, plot, keepsMine }) => {
    const history = new History(stage);
    try {
      await history.begin(firstKind);
      await play(history, plot);
      await history.settle(keepsMine);
      await expectNothingAmiss(history);
    } finally {
      history.end();
    }
  });
  await fc.assert(property, { numRuns, seed, includeErrorInReport: true });
}

async function expectNothingAmiss(history) {
  const { actors, witness } = history;
  const byId = (records) => keyBy(records, (record) => record.id);
  const onServer = byId(await history.recordsOnServer());

  expect(witness.faults).toEqual([]);
  expect(witness.lostEdits(mapValues(onServer, wordingOf))).toEqual([]);
  for (const { account, records } of actors) {
    expect(listUnsent(account.records)).toEqual([]);
    expect(byId(records.map(serverRecord))).toEqual(onServer);
  }
}

async function setStage(roles, kinds) {
  const firm = await newFirm();
  const holders = await Promise.all(roles.map((role) => withSignedInPhone(firm[role])));
  const clientId = (await addClient(firm.admin)).id;
  return { admin: firm.admin, holders, kinds, clientId, date: today() };
}

async function withSignedInPhone(person) {
  const phone = await newPhone({ apiUrl: server.url });
  const { session } = await signInOn(phone, person);
  session.close();
  return { person, phone };
}
