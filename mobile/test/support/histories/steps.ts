import { setImmediate as nextTurn } from 'node:timers/promises';

import fc from 'fast-check';

import { choose } from './actor';

const CLOCK_ERRORS_IN_DAYS = [400, -400, 1];

const ACTIONS = {
  add: (actor, choice) => actor.add(choice),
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
  setCaseStatus: ({ history }, choice) => history.setCaseStatus(choose(['open', 'closed'], choice)),
};
const WEIGHTS = { edit: 6, carry: 4, syncBehindForm: 4, decide: 3, sync: 2 };

const anyAction = fc.oneof(
  ...Object.keys(ACTIONS).map((name) => ({
    arbitrary: fc.constant(name),
    weight: WEIGHTS[name] ?? 1,
  })),
);

/** A step is which of the two phones acts, how, and a number that settles any choice in that. */
export function anySteps(maxLength) {
  return fc.array(fc.tuple(fc.nat(1), anyAction, fc.nat(11)), { maxLength, size: 'max' });
}

export async function act(actor, action, choice) {
  actor.takeTurn();
  await ACTIONS[action](actor, choice);
  await nextTurn();
}

function submitForm(actor, choice, { isDelete }) {
  actor.open(choice);
  actor.submit({ isDelete });
}
