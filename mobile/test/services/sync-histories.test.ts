import { setImmediate as nextTurn } from 'node:timers/promises';

import { addCase, addClient, today } from '@feenote/dev/testing/builders';
import { accepted } from '@feenote/dev/testing/people';
import { keyBy } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object';
import fc from 'fast-check';

import { serverRecord } from '@/storage/local-record';
import { listUnsent } from '@/storage/records';

import { Actor, choose } from '../support/histories/actor';
import { Witness } from '../support/histories/witness';
import { newPhone } from '../support/phone';
import { newFirm, server } from '../support/server';
import { entriesOnServer, signInOn } from '../support/services';
import { stopTimers } from '../support/timers';

const HISTORIES = Number(process.env.SYNC_HISTORIES ?? 60);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const ROUNDS_TO_SETTLE = 6;
const CLOCK_ERRORS_IN_DAYS = [400, -400, 1];

jest.setTimeout(60_000 + HISTORIES * 2_000);

const ACTIONS = {
  add: (actor, choice) => actor.add(choose(['timeEntry', 'expense'], choice)),
  openForm: (actor, choice) => actor.open(choice),
  syncBehindForm: (actor, choice) => {
    actor.open(choice);
    return actor.sync();
  },
  edit: (actor, choice) => submitForm(actor, choice, { isDelete: false }),
  delete: (actor, choice) => submitForm(actor, choice, { isDelete: true }),
  decide: (actor, choice) => actor.decide({ keepsMine: choose([true, false], choice) }),
  sync: (actor) => actor.sync(),
  carry: (actor) => actor.wire.carry(),
  lose: (actor) => actor.wire.lose(),
  carryThenLose: (actor) => actor.wire.carry().then(actor.wire.lose),
  deliverLate: (actor) => actor.wire.deliverLate(),
  restart: (actor) => actor.restart(),
  setClock: (actor, choice) => actor.setClock(choose(CLOCK_ERRORS_IN_DAYS, choice)),
  restartAtWrongTime: (actor, choice) => {
    actor.setClock(choose(CLOCK_ERRORS_IN_DAYS, choice));
    return actor.restart();
  },
  setCaseStatus: ({ caseId }, choice) => setStatus(caseId, choose(['open', 'closed'], choice)),
};
const WEIGHTS = { edit: 6, carry: 4, syncBehindForm: 4, decide: 3, sync: 2 };

const anyAction = fc.oneof(
  ...Object.keys(ACTIONS).map((name) => ({
    arbitrary: fc.constant(name),
    weight: WEIGHTS[name] ?? 1,
  })),
);
const anyHistory = fc.record({
  steps: fc.array(fc.tuple(fc.nat(1), anyAction, fc.nat(11)), { maxLength: 50, size: 'max' }),
  keepsMine: fc.tuple(fc.boolean(), fc.boolean()),
});

let admin, timekeeper, clientId, date;
beforeEach(async () => {
  ({ admin, timekeeper } = await newFirm());
  clientId = (await addClient(admin)).id;
  date = today();
});

test('whatever befalls two phones, no edit is lost or doubled, and all end in step', async () => {
  const phones = [await signedInPhone(), await signedInPhone()];
  stopTimers();

  const property = fc.asyncProperty(anyHistory, async ({ steps, keepsMine }) => {
    const world = { witness: new Witness(), caseId: (await addCase(admin, { clientId })).id, date };
    const actors = phones.map((phone, index) => new Actor(`phone ${index}`, phone, world));
    try {
      await beginWithSharedEntry(actors);
      for (const [index, action, choice] of steps) await act(actors[index], action, choice);
      await setStatus(world.caseId, 'open');
      await settle(actors, keepsMine);
      await expectNothingAmiss(actors, world);
    } finally {
      for (const actor of actors) actor.session?.close();
    }
  });
  await fc.assert(property, { numRuns: HISTORIES, seed: SEED, includeErrorInReport: true });
});

async function expectNothingAmiss(actors, { witness, caseId }) {
  const onServer = keyBy(await entriesOnServer(admin, caseId), (entry) => entry.id);

  expect(witness.faults).toEqual([]);
  expect(witness.lostEdits(mapValues(onServer, (entry) => entry.description))).toEqual([]);
  for (const { account, entries } of actors) {
    expect(listUnsent(account.records)).toEqual([]);
    expect(keyBy(entries.map(serverRecord), (entry) => entry.id)).toEqual(onServer);
  }
}

async function signedInPhone() {
  const phone = await newPhone({ apiUrl: server.url });
  const { session } = await signInOn(phone, timekeeper);
  session.close();
  return phone;
}

/** Signing in is slow by design, so each history empties the same phones instead. */
async function beginWithSharedEntry(actors) {
  for (const actor of actors) {
    await act(actor, 'restart');
    const { cases, editable } = actor.account.records;
    for (const table of [cases, ...Object.values(editable)]) table.clear();
  }
  await act(actors[0], 'add', 0);
  for (const actor of actors) await actor.wire.carryAll();
}

async function act(actor, action, choice) {
  actor.takeTurn();
  await ACTIONS[action](actor, choice);
  await nextTurn();
}

async function settle(actors, keepsMine) {
  const hasUnsent = ({ account }) => listUnsent(account.records).length > 0;
  for (const [index, actor] of actors.entries()) {
    for (let round = 0; round < ROUNDS_TO_SETTLE && hasUnsent(actor); round++) {
      actor.decide({ keepsMine: keepsMine[index] });
      await act(actor, 'sync');
    }
  }
  for (const actor of actors) await act(actor, 'sync');
}

function submitForm(actor, choice, { isDelete }) {
  actor.open(choice);
  actor.submit({ isDelete });
}

function setStatus(caseId, status) {
  return accepted(admin.patch(`/cases/${caseId}`, { status }));
}
