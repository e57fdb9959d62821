import { setImmediate as nextTurn } from 'node:timers/promises';

import axios from 'axios';

const sendOverHttp = axios.getAdapter('http');

/**
 * A network on which nothing moves until it is told to, so that a history repeats exactly.
 * `onPush` sees the server's results even where the phone never does.
 */
export function createWire(onPush) {
  const calls = [];
  const lostRequests = [];

  async function reachServer(request) {
    const reply = await sendOverHttp({ ...request, signal: undefined });
    const { results } = JSON.parse(reply.data || '{}');
    if (results) onPush(JSON.parse(request.data).changes, results);
    return reply;
  }

  /** Moves the oldest call one leg: to the server, or back to the phone. */
  async function carry() {
    const [call] = calls;
    if (call?.reply) calls.shift().resolve(call.reply);
    else if (call) call.reply = await reachServer(call.request);
    await nextTurn();
  }

  async function carryAll() {
    await nextTurn();
    while (calls.length > 0) await carry();
  }

  /** Fails the oldest call, on whichever leg it is. */
  async function lose() {
    const call = calls.shift();
    if (call && !call.reply) lostRequests.push(call.request);
    call?.reject(new Error('No signal'));
    await nextTurn();
  }

  /** A request that the phone gave up on reaches the server after all. */
  async function deliverLate() {
    if (lostRequests.length > 0) await reachServer(lostRequests.shift());
  }

  const adapter = (request) =>
    new Promise((resolve, reject) => calls.push({ request, resolve, reject }));

  return { adapter, carry, carryAll, lose, deliverLate };
}
